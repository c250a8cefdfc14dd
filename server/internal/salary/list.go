package salary

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
)

// ListSalaries returns every teacher's salary for month. Only an admin may call it.
func (s *Service) ListSalaries(ctx context.Context, month calendar.Month) (list api.SalaryList, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return list, err
	}
	err = s.db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		list, err = loadSalaryList(ctx, queries, admin.Course.ID, month)
		return err
	})
	return list, err
}

// GetOutstandingTotal returns what the course owes its teachers over all months. It does not
// authorize.
func GetOutstandingTotal(ctx context.Context, queries *store.Queries, courseID uuid.UUID) (api.SalaryOutstanding, error) {
	// Running totals are the same in the list of any month.
	list, err := loadSalaryList(ctx, queries, courseID, FirstMonth)
	return list.Outstanding, err
}

func loadSalaryList(ctx context.Context, queries *store.Queries, courseID uuid.UUID, month calendar.Month) (api.SalaryList, error) {
	members, err := queries.ListSalaryFigures(ctx, store.ListSalaryFiguresParams{CourseID: courseID, Month: month})
	if err != nil {
		return api.SalaryList{}, err
	}
	bases, err := queries.ListSalaryBases(ctx, courseID)
	if err != nil {
		return api.SalaryList{}, err
	}
	histories := make(map[uuid.UUID][]store.SalaryTerm, len(members))
	totalEarnedMinor := make(map[uuid.UUID]int64, len(members))
	for _, basis := range bases {
		membershipID := basis.SalaryTerm.MembershipID
		histories[membershipID] = append(histories[membershipID], basis.SalaryTerm)
		totalEarnedMinor[membershipID] += sumEarnedMinor(basis)
	}

	list := api.SalaryList{Items: make([]api.Salary, 0, len(members))}
	for _, member := range members {
		terms := FindTerms(histories[member.ID], month)
		salary := MonthlySalary{
			MembershipID:   member.ID,
			DisplayName:    member.DisplayName,
			Month:          month,
			Terms:          terms,
			LessonCount:    member.LessonCount,
			CollectedMinor: member.CollectedMinor,
			EarnedMinor:    ComputeEarnedMinor(terms, member.CollectedMinor, member.LessonCount),
			PaidMinor:      member.PaidMinor,
		}.toSalary(member.Active, totalEarnedMinor[member.ID]-member.TotalPaidMinor)
		if isListed(salary, api.Role(member.Role)) {
			addToList(&list, salary)
		}
	}
	return list, nil
}

// sumEarnedMinor returns what one row of salary terms earned over all of its months.
func sumEarnedMinor(basis store.ListSalaryBasesRow) int64 {
	terms := ToTerms(basis.SalaryTerm)
	earnedMinor := ComputeEarnedMinor(terms, 0, basis.LessonCount)
	for _, collectedMinor := range basis.MonthlyCollectedMinor {
		earnedMinor += ComputeEarnedMinor(terms, collectedMinor, 0)
	}
	return earnedMinor
}

// isListed leaves out deactivated members, and admins without a salary, unless they have figures.
func isListed(salary api.Salary, role api.Role) bool {
	hasFigures := salary.RunningTotalMinor != 0 || *salary.CollectedMinor != 0 || salary.LessonCount > 0 || salary.PaidMinor > 0
	isOnPayroll := salary.IsActive && (role == api.RoleTeacher || salary.Terms != NoTerms)
	return hasFigures || isOnPayroll
}

func addToList(list *api.SalaryList, salary api.Salary) {
	list.Items = append(list.Items, salary)
	list.EarnedMinor += salary.EarnedMinor
	list.PaidMinor += salary.PaidMinor
	list.RemainingMinor += max(0, salary.RemainingMinor)
	if salary.RunningTotalMinor > 0 {
		list.Outstanding.AmountMinor += salary.RunningTotalMinor
		list.Outstanding.TeacherCount++
	}
}
