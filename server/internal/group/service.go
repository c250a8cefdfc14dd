// Package group manages groups with their teachers, fee, weekly slots and members.
package group

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
	"classtally/server/internal/schedule"
)

// Service serves groups. Only an admin may call its methods, except those for teaching.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// ListGroups returns the groups that match filter, which is GroupFilterActive when nil.
func (s *Service) ListGroups(ctx context.Context, filter *api.GroupFilter) (api.GroupList, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.GroupList{}, err
	}
	rows, err := s.db.ListGroupSummaries(ctx, store.ListGroupSummariesParams{
		CourseID: admin.Course.ID, Today: admin.Course.DateOf(s.clock.Now()),
	})
	if err != nil {
		return api.GroupList{}, err
	}
	if filter == nil {
		filter = new(api.GroupFilterActive)
	}
	rowsByFilter := groupByFilter(rows)
	items, err := describeSummaries(ctx, s.db.Queries, admin.Course.ID, rowsByFilter[*filter])
	return api.GroupList{
		Items:           items,
		ActiveCount:     len(rowsByFilter[api.GroupFilterActive]),
		NoScheduleCount: len(rowsByFilter[api.GroupFilterNoSchedule]),
		ArchivedCount:   len(rowsByFilter[api.GroupFilterArchived]),
	}, err
}

func groupByFilter(rows []store.ListGroupSummariesRow) map[api.GroupFilter][]store.ListGroupSummariesRow {
	var active, noSchedule, archived []store.ListGroupSummariesRow
	for _, row := range rows {
		if !row.Active {
			archived = append(archived, row)
			continue
		}
		active = append(active, row)
		if !row.HasSchedule {
			noSchedule = append(noSchedule, row)
		}
	}
	return map[api.GroupFilter][]store.ListGroupSummariesRow{
		api.GroupFilterActive: active, api.GroupFilterNoSchedule: noSchedule, api.GroupFilterArchived: archived,
	}
}

func describeSummaries(
	ctx context.Context, queries *store.Queries, courseID uuid.UUID, rows []store.ListGroupSummariesRow,
) ([]api.GroupSummary, error) {
	groupIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		groupIDs[index] = row.ID
	}
	setups, err := loadSetups(ctx, queries, courseID, groupIDs...)
	if err != nil {
		return nil, err
	}
	summaries := make([]api.GroupSummary, len(rows))
	for index, row := range rows {
		summaries[index] = api.GroupSummary{
			ID: row.ID, Name: row.Name, Subject: row.Subject, MonthlyFeeMinor: row.MonthlyFeeMinor,
			Teachers: setups[row.ID].teachers, Slots: setups[row.ID].describeSlots(), StudentCount: row.StudentCount,
		}
	}
	return summaries, nil
}

// GetGroup returns a group with its members and this month's totals.
func (s *Service) GetGroup(ctx context.Context, groupID uuid.UUID) (detail api.GroupDetail, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return detail, err
	}
	today := admin.Course.DateOf(s.clock.Now())
	err = s.db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		if detail, err = loadDetail(ctx, queries, admin.Course.ID, groupID, today); err != nil {
			return err
		}
		totals, err := queries.GetGroupMonthTotals(ctx, store.GetGroupMonthTotalsParams{
			CourseID: admin.Course.ID, GroupID: groupID, Month: today.Month(),
		})
		detail.Totals = api.GroupMonthTotals{
			Month: today.Month(), ChargedMinor: totals.ChargedMinor, CollectedMinor: totals.CollectedMinor, UnpaidMinor: totals.UnpaidMinor,
		}
		return err
	})
	return detail, err
}

// loadDetail loads everything but the totals.
func loadDetail(ctx context.Context, queries *store.Queries, courseID, groupID uuid.UUID, today calendar.Date) (api.GroupDetail, error) {
	stored, err := loadGroup(ctx, queries, courseID, groupID)
	if err != nil {
		return api.GroupDetail{}, err
	}
	rows, err := queries.ListGroupMembers(ctx, store.ListGroupMembersParams{CourseID: courseID, GroupID: groupID, Today: today, Month: today.Month()})
	if err != nil {
		return api.GroupDetail{}, err
	}
	members := make([]api.GroupMember, len(rows))
	for index, row := range rows {
		members[index] = api.GroupMember{
			Student:   api.NamedReference{ID: row.StudentID, Name: row.FullName},
			StartDate: row.StartDate, EndDate: row.EndDate,
			DiscountBasisPoints: row.DiscountBasisPoints, IsFrozen: row.IsFrozen, BalanceMinor: row.BalanceMinor,
		}
	}
	syllabus, err := queries.GetGroupSyllabusProgress(ctx, store.GetGroupSyllabusProgressParams{CourseID: courseID, GroupID: groupID})
	return api.GroupDetail{
		ID: groupID, Name: stored.Name, Subject: stored.Subject, MonthlyFeeMinor: stored.MonthlyFeeMinor,
		IsActive: stored.Active, Version: stored.Version,
		Teachers: stored.teachers, Slots: stored.describeSlots(), Members: members,
		Syllabus: api.GroupSyllabusProgress{TopicCount: syllabus.TopicCount, CoveredCount: syllabus.CoveredCount},
	}, err
}

// storedGroup is a row of the groups table with its teachers and slots.
type storedGroup struct {
	store.Group
	setup
}

func loadGroup(ctx context.Context, queries *store.Queries, courseID, groupID uuid.UUID) (storedGroup, error) {
	row, err := queries.GetGroupRecord(ctx, store.GetGroupRecordParams{CourseID: courseID, ID: groupID})
	if err != nil {
		return storedGroup{}, problem.NotFoundIfNoRows(err, "group")
	}
	setups, err := loadSetups(ctx, queries, courseID, groupID)
	return storedGroup{Group: row, setup: setups[groupID]}, err
}

func loadSetups(ctx context.Context, queries *store.Queries, courseID uuid.UUID, groupIDs ...uuid.UUID) (map[uuid.UUID]setup, error) {
	teachers, err := queries.ListTeachersOfGroups(ctx, store.ListTeachersOfGroupsParams{CourseID: courseID, GroupIds: groupIDs})
	if err != nil {
		return nil, err
	}
	slots, err := queries.ListSlotsOfGroups(ctx, store.ListSlotsOfGroupsParams{CourseID: courseID, GroupIds: groupIDs})
	setups := make(map[uuid.UUID]setup, len(groupIDs))
	for _, row := range teachers {
		current := setups[row.GroupID]
		current.teachers = append(current.teachers, api.GroupTeacher{
			MembershipID: row.MembershipID, DisplayName: row.DisplayName, ShareBasisPoints: row.ShareBasisPoints,
		})
		setups[row.GroupID] = current
	}
	for _, row := range slots {
		current := setups[row.GroupID]
		current.slots = append(current.slots, schedule.Slot{
			Weekday: row.Weekday, StartMinute: row.StartMinute, DurationMinutes: row.DurationMinutes,
		})
		setups[row.GroupID] = current
	}
	return setups, err
}
