package teacher

import (
	"context"
	"fmt"
	"slices"

	"classtally/server/api"
	"classtally/server/internal/audit"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
	"classtally/server/internal/salary"
)

// changeSalaryTerms replaces the terms of change.FromMonth and of every later month.
func (e editor) changeSalaryTerms(ctx context.Context, member store.Membership, change api.TeacherSalaryChange) error {
	terms, err := normalizeTerms(change.Terms, "salaryChange.terms")
	if err != nil {
		return err
	}
	histories, err := salary.ListTermsByMember(ctx, e.queries, member.CourseID, &member.ID)
	if err != nil {
		return err
	}
	history := histories[member.ID]
	before := salary.FindTerms(history, change.FromMonth)
	hasLaterTerms := slices.ContainsFunc(history, func(row store.SalaryTerm) bool { return row.Month.After(change.FromMonth) })
	if terms == before && !hasLaterTerms {
		return nil
	}

	err = e.queries.DeleteSalaryTermsFrom(ctx, store.DeleteSalaryTermsFromParams{
		CourseID: member.CourseID, MembershipID: member.ID, Month: change.FromMonth,
	})
	if err != nil {
		return err
	}
	if terms != salary.FindTerms(history, change.FromMonth.AddMonths(-1)) {
		if err := e.createSalaryTerms(ctx, member, change.FromMonth, terms); err != nil {
			return err
		}
	}

	changes := []audit.Change{
		{Label: "Salary", Before: e.describeTerms(before), After: e.describeTerms(terms)},
		{Label: "Applies from", After: audit.Month(change.FromMonth)},
	}
	for _, row := range history {
		if row.Month.After(change.FromMonth) {
			label := "Salary from " + row.Month.Format("January 2006")
			changes = append(changes, audit.Change{Label: label, Before: e.describeTerms(salary.ToTerms(row)), After: e.describeTerms(terms)})
		}
	}
	return e.recordAudit(ctx, member.ID, "salaryTerms.change", "Changed the salary of "+member.DisplayName, changes...)
}

func (e editor) createSalaryTerms(ctx context.Context, member store.Membership, month calendar.Month, terms api.SalaryTerms) error {
	return e.queries.CreateSalaryTerms(ctx, store.CreateSalaryTermsParams{
		CourseID: member.CourseID, MembershipID: member.ID, Month: month,
		Mode: string(terms.Mode), RateBasisPoints: terms.RateBasisPoints, RateMinor: terms.RateMinor,
	})
}

func (e editor) describeTerms(terms api.SalaryTerms) *audit.Value {
	return audit.Text(salary.DescribeTerms(terms, e.admin.Course.Currency))
}

// normalizeTerms refuses a rate of the other mode, and turns a rate of zero into salary.NoTerms.
func normalizeTerms(terms api.SalaryTerms, field string) (api.SalaryTerms, error) {
	isPercent := terms.Mode == api.SalaryModePercent
	if (isPercent && terms.RateMinor != 0) || (!isPercent && terms.RateBasisPoints != 0) {
		return terms, problem.Invalid(field, "Enter either a percentage or an amount per lesson",
			fmt.Sprintf("mode %s has rateBasisPoints %d and rateMinor %d", terms.Mode, terms.RateBasisPoints, terms.RateMinor))
	}
	if terms.RateMinor == 0 && terms.RateBasisPoints == 0 {
		return salary.NoTerms, nil
	}
	return terms, nil
}
