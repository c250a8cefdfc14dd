package group

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
	"classtally/server/internal/problem"
	"classtally/server/internal/schedule"
)

// setup is who teaches a group and when.
type setup struct {
	teachers []api.GroupTeacher
	slots    []schedule.Slot
}

func (s setup) describeSlots() []api.GroupSlot {
	slots := make([]api.GroupSlot, len(s.slots))
	for index, slot := range s.slots {
		slots[index] = api.GroupSlot{
			Weekday: slot.Weekday, StartTime: schedule.FormatTime(slot.StartMinute), DurationMinutes: slot.DurationMinutes,
		}
	}
	return slots
}

// describeShares returns text such as "Nora Hale 70%, Omar Reyes 30%".
func (s setup) describeShares() string {
	parts := make([]string, len(s.teachers))
	for index, teacher := range s.teachers {
		parts[index] = teacher.DisplayName + " " + money.FormatPercent(teacher.ShareBasisPoints)
	}
	return strings.Join(parts, ", ")
}

func (s setup) listTeacherIDs() []uuid.UUID {
	teacherIDs := make([]uuid.UUID, len(s.teachers))
	for index, teacher := range s.teachers {
		teacherIDs[index] = teacher.MembershipID
	}
	return teacherIDs
}

// haveSameElements compares slices without duplicates, in any order.
func haveSameElements[Element comparable](a, b []Element) bool {
	return len(a) == len(b) && !slices.ContainsFunc(a, func(element Element) bool { return !slices.Contains(b, element) })
}

// parseSetup validates the teachers and slots of input, and locks the teachers.
func parseSetup(ctx context.Context, queries *store.Queries, courseID uuid.UUID, input api.GroupInput) (setup, error) {
	if err := validateShares(input.Teachers); err != nil {
		return setup{}, err
	}
	slots, err := parseSlots(input.Slots)
	if err != nil {
		return setup{}, err
	}
	parsed := setup{slots: slots}
	for _, share := range input.Teachers {
		parsed.teachers = append(parsed.teachers, api.GroupTeacher{MembershipID: share.MembershipID, ShareBasisPoints: share.ShareBasisPoints})
	}

	members, err := lockTeachers(ctx, queries, courseID, parsed)
	if err != nil {
		return setup{}, err
	}
	for index, teacher := range parsed.teachers {
		member, isFound := members[teacher.MembershipID]
		if !isFound {
			return setup{}, problem.NotFound("teacher")
		}
		if !member.Active {
			return setup{}, problem.Invalid("teachers", member.DisplayName+" is deactivated. Choose another teacher.",
				fmt.Sprintf("membership %s is not active", member.ID))
		}
		parsed.teachers[index].DisplayName = member.DisplayName
	}
	return parsed, nil
}

func lockTeachers(
	ctx context.Context, queries *store.Queries, courseID uuid.UUID, groupSetup setup,
) (map[uuid.UUID]store.LockGroupTeachersRow, error) {
	rows, err := queries.LockGroupTeachers(ctx, store.LockGroupTeachersParams{CourseID: courseID, MembershipIds: groupSetup.listTeacherIDs()})
	members := make(map[uuid.UUID]store.LockGroupTeachersRow, len(rows))
	for _, row := range rows {
		members[row.ID] = row
	}
	return members, err
}

func validateShares(shares []api.GroupShare) error {
	isListed := make(map[uuid.UUID]bool, len(shares))
	sumBasisPoints := 0
	for _, share := range shares {
		if isListed[share.MembershipID] {
			return problem.Invalid("teachers", "Add each teacher only once", fmt.Sprintf("membershipId %s is repeated", share.MembershipID))
		}
		isListed[share.MembershipID] = true
		sumBasisPoints += share.ShareBasisPoints
	}
	if sumBasisPoints != money.WholeBasisPoints {
		return problem.Invalid("teachers",
			fmt.Sprintf("Shares must total 100. Now %s.", strings.TrimSuffix(money.FormatPercent(sumBasisPoints), "%")),
			fmt.Sprintf("shareBasisPoints total %d does not equal %d", sumBasisPoints, money.WholeBasisPoints))
	}
	return nil
}

func parseSlots(inputs []api.GroupSlot) ([]schedule.Slot, error) {
	slots := make([]schedule.Slot, len(inputs))
	for index, input := range inputs {
		startMinute, err := schedule.ParseTime(input.StartTime)
		if err != nil {
			return nil, problem.Invalid("slots", "Enter a time such as 09:30", err.Error())
		}
		slots[index] = schedule.Slot{Weekday: input.Weekday, StartMinute: startMinute, DurationMinutes: input.DurationMinutes}
	}
	if firstIndex, secondIndex, isFound := schedule.FindOverlap(slots); isFound {
		return nil, problem.Invalid("slots",
			fmt.Sprintf("%s overlaps %s.", describeSlot(slots[firstIndex]), describeSlot(slots[secondIndex])),
			fmt.Sprintf("slots %d and %d overlap", firstIndex, secondIndex))
	}
	return slots, nil
}

// describeSlot returns text such as "Tuesday 09:00 to 10:30".
func describeSlot(slot schedule.Slot) string {
	return fmt.Sprintf("%s %s to %s", time.Weekday(slot.Weekday%calendar.DaysPerWeek),
		schedule.FormatTime(slot.StartMinute), schedule.FormatTime(slot.StartMinute+slot.DurationMinutes))
}
