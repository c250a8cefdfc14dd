package salary

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
)

// ListGroupSalaries returns the part of each salary from first to last that groupID earned, as the
// teacher's statement shows it, by month and then by name. PaidMinor is 0, since a payout belongs
// to no group. It does not authorize.
func ListGroupSalaries(
	ctx context.Context, queries *store.Queries, courseID, groupID uuid.UUID, first, last calendar.Month,
) ([]MonthlySalary, error) {
	salaries, err := ListMonthlySalaries(ctx, queries, courseID, first, last)
	if err != nil {
		return nil, err
	}
	rows, err := queries.ListGroupTeachersTotals(ctx, store.ListGroupTeachersTotalsParams{
		CourseID: courseID, GroupID: groupID, FirstDate: first.FirstDay(), LastDate: last.LastDay(),
	})
	if err != nil {
		return nil, err
	}
	type teacherMonth struct {
		membershipID uuid.UUID
		month        calendar.Month
	}
	rowsByTeacherMonth := map[teacherMonth][]store.ListSalaryGroupTotalsRow{}
	for _, row := range rows {
		key := teacherMonth{row.MembershipID, row.FirstDay.Month()}
		rowsByTeacherMonth[key] = append(rowsByTeacherMonth[key], store.ListSalaryGroupTotalsRow{
			GroupID: row.GroupID, GroupName: row.GroupName, CollectedMinor: row.CollectedMinor, LessonCount: row.LessonCount,
		})
	}

	var parts []MonthlySalary
	for _, salary := range salaries {
		for _, total := range toGroupTotals(rowsByTeacherMonth[teacherMonth{salary.MembershipID, salary.Month}], salary.Terms) {
			if total.Group != nil && total.Group.ID == groupID {
				salary.LessonCount, salary.CollectedMinor = total.LessonCount, *total.CollectedMinor
				salary.EarnedMinor, salary.PaidMinor = total.EarnedMinor, 0
				parts = append(parts, salary)
			}
		}
	}
	return parts, nil
}
