package salary

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
	"classtally/server/internal/schedule"
)

// GetOwnSalary returns the salary of the admin or teacher who calls.
func (s *Service) GetOwnSalary(ctx context.Context, month calendar.Month) (statement api.SalaryStatement, err error) {
	member, err := access.RequireStaff(ctx)
	if err != nil {
		return statement, err
	}
	err = s.db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		statement, err = GetStatement(ctx, queries, member.Course.ID, member.ID, month)
		return err
	})
	return statement, err
}

// GetBreakdown returns a teacher's month with its lessons and payouts. Only an admin may call it.
func (s *Service) GetBreakdown(ctx context.Context, membershipID uuid.UUID, month calendar.Month) (breakdown api.SalaryBreakdown, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return breakdown, err
	}
	err = s.db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		if breakdown, err = loadBreakdown(ctx, queries, admin.Course.ID, membershipID, month); err != nil {
			return err
		}
		breakdown.Lessons, err = listLessons(ctx, queries, admin.Course.ID, membershipID, month)
		return err
	})
	return breakdown, err
}

// GetStatement returns what a teacher may see of their month. It does not authorize.
func GetStatement(
	ctx context.Context, queries *store.Queries, courseID, membershipID uuid.UUID, month calendar.Month,
) (api.SalaryStatement, error) {
	breakdown, err := loadBreakdown(ctx, queries, courseID, membershipID, month)
	payouts := []api.SalaryStatementPayout{}
	for _, payout := range breakdown.Payouts {
		if payout.VoidReason == nil {
			payouts = append(payouts, api.SalaryStatementPayout{
				ID: payout.ID, AmountMinor: payout.AmountMinor, Method: payout.Method, PaidOn: payout.PaidOn,
			})
		}
	}
	statement := api.SalaryStatement{Salary: breakdown.Salary, Groups: breakdown.Groups, Payouts: payouts, OpenMonths: breakdown.OpenMonths}
	if statement.Salary.Terms.RateBasisPoints == 0 {
		removeCollectedAmounts(&statement)
	}
	return statement, err
}

// removeCollectedAmounts is for a salary that does not depend on what students pay.
func removeCollectedAmounts(statement *api.SalaryStatement) {
	statement.Salary.CollectedMinor = nil
	statement.Groups = slices.DeleteFunc(statement.Groups, func(total api.SalaryGroupTotal) bool { return total.LessonCount == 0 })
	for index := range statement.Groups {
		statement.Groups[index].CollectedMinor = nil
	}
}

// loadBreakdown loads everything but the lessons.
func loadBreakdown(
	ctx context.Context, queries *store.Queries, courseID, membershipID uuid.UUID, month calendar.Month,
) (breakdown api.SalaryBreakdown, err error) {
	if breakdown.Salary, breakdown.OpenMonths, err = loadSalary(ctx, queries, courseID, membershipID, month); err != nil {
		return breakdown, err
	}
	if breakdown.Groups, err = listGroupTotals(ctx, queries, courseID, breakdown.Salary); err != nil {
		return breakdown, err
	}
	breakdown.Payouts, err = listPayouts(ctx, queries, courseID, membershipID, month)
	return breakdown, err
}

// loadSalary returns a member's salary for month, and their other months that are not settled.
func loadSalary(
	ctx context.Context, queries *store.Queries, courseID, membershipID uuid.UUID, month calendar.Month,
) (api.Salary, []api.SalaryOpenMonth, error) {
	member, err := queries.GetTeacher(ctx, store.GetTeacherParams{CourseID: courseID, ID: membershipID})
	if err != nil {
		return api.Salary{}, nil, problem.NotFoundIfNoRows(err, "teacher")
	}
	histories, err := ListTermsByMember(ctx, queries, courseID, &membershipID)
	if err != nil {
		return api.Salary{}, nil, err
	}
	rows, err := queries.ListSalaryMonths(ctx, store.ListSalaryMonthsParams{
		CourseID: courseID, MembershipID: &membershipID, FirstDate: FirstMonth.FirstDay(), LastDate: lastMonth.LastDay(),
	})
	if err != nil {
		return api.Salary{}, nil, err
	}

	requested := MonthlySalary{
		MembershipID: member.ID, DisplayName: member.DisplayName, Month: month, Terms: FindTerms(histories[member.ID], month),
	}
	openMonths := []api.SalaryOpenMonth{}
	var runningTotalMinor int64
	for _, monthly := range slices.Backward(toMonthlySalaries(rows, histories)) {
		runningTotalMinor += monthly.RemainingMinor()
		if monthly.Month == month {
			requested = monthly
		} else if monthly.RemainingMinor() != 0 {
			openMonths = append(openMonths, api.SalaryOpenMonth{Month: monthly.Month, RemainingMinor: monthly.RemainingMinor()})
		}
	}
	return requested.toSalary(member.Active, runningTotalMinor), openMonths, nil
}

func listGroupTotals(ctx context.Context, queries *store.Queries, courseID uuid.UUID, salary api.Salary) ([]api.SalaryGroupTotal, error) {
	rows, err := queries.ListSalaryGroupTotals(ctx, store.ListSalaryGroupTotalsParams{
		CourseID: courseID, MembershipID: salary.Teacher.ID, FirstDate: salary.Month.FirstDay(), LastDate: salary.Month.LastDay(),
	})
	return toGroupTotals(rows, salary.Terms), err
}

// toGroupTotals rounds the cumulative amount and not each group's, so that the groups add up to
// the salary, which is rounded once.
func toGroupTotals(rows []store.ListSalaryGroupTotalsRow, terms api.SalaryTerms) []api.SalaryGroupTotal {
	totals := make([]api.SalaryGroupTotal, len(rows))
	var cumulative MonthlySalary
	for index, row := range rows {
		cumulative.CollectedMinor += row.CollectedMinor
		cumulative.LessonCount += row.LessonCount
		earnedMinor := ComputeEarnedMinor(terms, cumulative.CollectedMinor, cumulative.LessonCount) - cumulative.EarnedMinor
		cumulative.EarnedMinor += earnedMinor

		totals[index] = api.SalaryGroupTotal{LessonCount: row.LessonCount, CollectedMinor: &row.CollectedMinor, EarnedMinor: earnedMinor}
		if row.GroupID != nil {
			totals[index].Group = &api.NamedReference{ID: *row.GroupID, Name: *row.GroupName}
		}
	}
	return totals
}

func listLessons(
	ctx context.Context, queries *store.Queries, courseID, membershipID uuid.UUID, month calendar.Month,
) ([]api.SalaryLesson, error) {
	rows, err := queries.ListSalaryLessons(ctx, store.ListSalaryLessonsParams{
		CourseID: courseID, MembershipID: membershipID, FirstDate: month.FirstDay(), LastDate: month.LastDay(),
	})
	lessons := make([]api.SalaryLesson, len(rows))
	for index, row := range rows {
		lessons[index] = api.SalaryLesson{
			ID: row.ID, GroupName: row.GroupName, Date: row.LessonDate,
			StartTime: schedule.FormatTime(row.StartMinute), IsSubstitution: row.HasSubstitute,
		}
	}
	return lessons, err
}
