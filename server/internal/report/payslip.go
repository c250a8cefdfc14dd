package report

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
	"classtally/server/internal/report/document"
	"classtally/server/internal/salary"
)

var (
	payslipGroupColumns = []document.Column{
		groupColumn,
		{Title: "Lessons", Kind: document.KindCount, IsSummed: true},
		{Title: "Collected", Kind: document.KindAmount, IsSummed: true},
		{Title: "Earned", Kind: document.KindAmount, IsSummed: true},
	}
	payslipPayoutColumns = []document.Column{
		{Title: "Date", Kind: document.KindDate},
		{Title: "Method", Kind: document.KindText},
		amountColumn,
	}
)

// ExportPayslip returns a teacher's month with totals per group, and no student or payment. An
// admin may export anyone's, and a teacher their own.
func (s *Service) ExportPayslip(ctx context.Context, membershipID uuid.UUID, input api.PayslipInput) (File, error) {
	member, err := access.RequireStaff(ctx)
	if err != nil {
		return File{}, err
	}
	if !member.IsAdmin() && member.ID != membershipID {
		return File{}, problem.NotFound("teacher")
	}
	options := api.DocumentInput{Format: input.Format, Locale: input.Locale}
	return s.exportDocument(ctx, options, func(queries *store.Queries) (document.Document, error) {
		statement, err := salary.GetStatement(ctx, queries, member.Course.ID, membershipID, input.Month)
		if err != nil {
			return document.Document{}, err
		}
		month := statement.Salary
		doc := s.newDocument(member.Course, "Payslip", month.Teacher.Name, input.Month.Format(document.MonthLayout))
		doc.Name = joinNonEmpty(" - ", doc.Title, month.Teacher.Name, input.Month.String())
		doc.Figures = []document.Figure{
			{Label: "Earned", Value: document.Amount(month.EarnedMinor)},
			{Label: "Paid", Value: document.Amount(month.PaidMinor)},
			buildSignedFigure(month.RemainingMinor, "Left", "Overpaid"),
			buildSignedFigure(month.RunningTotalMinor, "Left, all months", "Overpaid, all months"),
		}
		doc.Tables = []document.Table{buildPayslipGroupTable(statement, member.Course.Currency), buildPayslipPayoutTable(statement)}
		if month.CollectedMinor != nil {
			doc.Notes = []string{"Collected is the teacher's share of the fees that were paid in this month."}
		}
		return doc, nil
	})
}

func buildPayslipGroupTable(statement api.SalaryStatement, currencyCode string) document.Table {
	month := statement.Salary
	columns := slices.DeleteFunc(slices.Clone(payslipGroupColumns), func(column document.Column) bool {
		return column.Title == "Collected" && month.CollectedMinor == nil
	})
	return document.WithRows(document.Table{
		Title:        "Earnings",
		Caption:      salary.DescribeTerms(month.Terms, currencyCode),
		Columns:      columns,
		Totals:       buildTotals(columns, listEarningValues(month.LessonCount, month.CollectedMinor, month.EarnedMinor)...),
		EmptyMessage: "No lessons or collected fees in this month.",
	}, statement.Groups, func(total api.SalaryGroupTotal) document.Row {
		groupName := "Other"
		if total.Group != nil {
			groupName = total.Group.Name
		}
		values := listEarningValues(total.LessonCount, total.CollectedMinor, total.EarnedMinor)
		return document.NewRow(slices.Insert(values, 0, document.Text(groupName))...)
	})
}

// listEarningValues takes a nil collectedMinor for a salary that is not a percentage of it.
func listEarningValues(lessonCount int, collectedMinor *int64, earnedMinor int64) []document.Value {
	if collectedMinor == nil {
		return []document.Value{document.Count(lessonCount), document.Amount(earnedMinor)}
	}
	return []document.Value{document.Count(lessonCount), document.Amount(*collectedMinor), document.Amount(earnedMinor)}
}

func buildPayslipPayoutTable(statement api.SalaryStatement) document.Table {
	slices.Reverse(statement.Payouts)
	return document.WithRows(document.Table{
		Title:        "Payouts",
		Columns:      payslipPayoutColumns,
		Totals:       buildTotals(payslipPayoutColumns, document.Amount(statement.Salary.PaidMinor)),
		EmptyMessage: "Nothing has been paid for this month yet.",
	}, statement.Payouts, func(payout api.SalaryStatementPayout) document.Row {
		return document.NewRow(document.Date(payout.PaidOn), document.Text(methodLabels[string(payout.Method)]), document.Amount(payout.AmountMinor))
	})
}
