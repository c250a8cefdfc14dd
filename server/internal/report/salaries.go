package report

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"classtally/server/internal/database/store"
	"classtally/server/internal/report/document"
	"classtally/server/internal/salary"
)

var (
	earningColumns = []document.Column{
		{Title: "Month", Kind: document.KindMonth, Preview: document.PreviewDetail},
		{Title: "Teacher", Kind: document.KindText, Preview: document.PreviewTitle},
		{Title: "Terms", Kind: document.KindText},
		{Title: "Lessons", Kind: document.KindCount, IsSummed: true, Preview: document.PreviewDetail},
		{Title: "Collected", Kind: document.KindAmount, IsSummed: true},
		{Title: "Earned", Kind: document.KindAmount, IsSummed: true, Preview: document.PreviewResult},
	}
	// One teacher's overpayment does not lower what is left to pay the others, so it has its own column.
	settlementColumns = []document.Column{
		{Title: "Paid", Kind: document.KindAmount, IsSummed: true},
		{Title: "Left", Kind: document.KindAmount, IsSummed: true},
		{Title: "Overpaid", Kind: document.KindAmount, IsSummed: true},
	}
	payoutColumns = []document.Column{
		{Title: "Date", Kind: document.KindDate, Preview: document.PreviewDetail},
		{Title: "Teacher", Kind: document.KindText, Preview: document.PreviewTitle},
		{Title: "For", Kind: document.KindMonth},
		{Title: "Method", Kind: document.KindText, Preview: document.PreviewDetail},
		{Title: "Handled by", Kind: document.KindText},
		{Title: "Note", Kind: document.KindText},
		voidedColumn,
		amountColumn,
	}
)

type salaryTotals struct {
	lessonCount                                                           int
	collectedMinor, earnedMinor, paidMinor, remainingMinor, overpaidMinor int64
}

func sumSalaries(salaries ...salary.MonthlySalary) salaryTotals {
	var totals salaryTotals
	for _, month := range salaries {
		totals.lessonCount += month.LessonCount
		totals.collectedMinor += month.CollectedMinor
		totals.earnedMinor += month.EarnedMinor
		totals.paidMinor += month.PaidMinor
		totals.remainingMinor += max(0, month.RemainingMinor())
		totals.overpaidMinor += max(0, -month.RemainingMinor())
	}
	return totals
}

// buildValues returns the numbers of earningColumns and settlementColumns.
func (t salaryTotals) buildValues() []document.Value {
	return []document.Value{
		document.Count(t.lessonCount), document.Amount(t.collectedMinor), document.Amount(t.earnedMinor),
		document.Amount(t.paidMinor), document.Amount(t.remainingMinor), document.Amount(t.overpaidMinor),
	}
}

func summarizeSalaries(ctx context.Context, queries *store.Queries, scope scope) (summary, error) {
	if scope.group != nil {
		return summarizeGroupSalaries(ctx, queries, scope)
	}
	firstMonth, lastMonth := scope.period.first.Month(), scope.period.last.Month()
	salaries, err := salary.ListMonthlySalaries(ctx, queries, scope.course.ID, firstMonth, lastMonth)
	if err != nil {
		return summary{}, err
	}
	totals := sumSalaries(salaries...)

	loadTables := func(ctx context.Context, _ int) ([]document.Table, error) {
		payouts, err := queries.ListSalaryReportPayouts(ctx, store.ListSalaryReportPayoutsParams{
			CourseID: scope.course.ID, FirstMonth: firstMonth, LastMonth: lastMonth,
		})
		if err != nil {
			return nil, fmt.Errorf("list payouts: %w", err)
		}
		return []document.Table{
			buildSalaryTable(slices.Concat(earningColumns, settlementColumns), salaries, scope.course.Currency),
			buildPayoutTable(payouts, totals.paidMinor),
		}, nil
	}
	return summary{
		figures: []document.Figure{
			{Label: "Earned", Value: document.Amount(totals.earnedMinor)},
			{Label: "Paid out", Value: document.Amount(totals.paidMinor).WithTone(document.ToneSuccess)},
			{Label: "To pay", Value: document.Amount(totals.remainingMinor).WithTone(document.ToneWarning)},
			{Label: "Lessons", Value: document.Count(totals.lessonCount)},
		},
		chart:      buildSalaryChart(salaries),
		notes:      []string{"A payout counts in the month that it pays for. Voided payouts are struck through and are not counted."},
		rowCount:   len(salaries),
		loadTables: loadTables,
	}, nil
}

func summarizeGroupSalaries(ctx context.Context, queries *store.Queries, scope scope) (summary, error) {
	salaries, err := salary.ListGroupSalaries(ctx, queries, scope.course.ID, scope.group.ID, scope.period.first.Month(), scope.period.last.Month())
	if err != nil {
		return summary{}, err
	}
	totals := sumSalaries(salaries...)
	return summary{
		figures: []document.Figure{
			{Label: "Earned", Value: document.Amount(totals.earnedMinor)},
			{Label: "Collected", Value: document.Amount(totals.collectedMinor)},
			{Label: "Lessons", Value: document.Count(totals.lessonCount)},
		},
		chart:    buildSalaryChart(salaries),
		notes:    []string{"Each amount is this group's part of a salary. Payouts belong to no group, so they are in the report for all groups."},
		rowCount: len(salaries),
		loadTables: func(context.Context, int) ([]document.Table, error) {
			return []document.Table{buildSalaryTable(earningColumns, salaries, scope.course.Currency)}, nil
		},
	}, nil
}

// buildSalaryTable takes earningColumns, with or without settlementColumns after them.
func buildSalaryTable(columns []document.Column, salaries []salary.MonthlySalary, currencyCode string) document.Table {
	buildValues := func(totals salaryTotals, month, teacher, terms document.Value) []document.Value {
		return append([]document.Value{month, teacher, terms}, totals.buildValues()...)[:len(columns)]
	}
	return document.WithRows(document.Table{
		Title:        "Salaries",
		Columns:      columns,
		Totals:       buildValues(sumSalaries(salaries...), document.Text("Total"), document.Value{}, document.Value{}),
		EmptyMessage: "No salaries in this period.",
	}, salaries, func(month salary.MonthlySalary) document.Row {
		terms := document.Text(salary.DescribeTerms(month.Terms, currencyCode))
		return document.NewRow(buildValues(sumSalaries(month), document.Month(month.Month), document.Text(month.DisplayName), terms)...)
	})
}

func buildPayoutTable(payouts []store.ListSalaryReportPayoutsRow, paidMinor int64) document.Table {
	return document.WithRows(document.Table{
		Title:        "Payouts",
		Columns:      payoutColumns,
		Totals:       buildTotals(payoutColumns, document.Amount(paidMinor)),
		EmptyMessage: "No payouts for this period.",
	}, payouts, func(payout store.ListSalaryReportPayoutsRow) document.Row {
		return buildCashRow(payout.Note, payout.VoidReason, payout.AmountMinor,
			document.Date(payout.PaidOn), document.Text(payout.TeacherName), document.Month(payout.Month),
			document.Text(methodLabels[payout.Method]), document.Text(payout.StaffName),
		)
	})
}

// buildSalaryChart has a bar for each of the teachers who earned most.
func buildSalaryChart(salaries []salary.MonthlySalary) document.Chart {
	const maxBarCount = 8
	var bars []document.Figure
	barIndexes := map[uuid.UUID]int{}
	for _, month := range salaries {
		if _, hasBar := barIndexes[month.MembershipID]; !hasBar {
			barIndexes[month.MembershipID] = len(bars)
			bars = append(bars, document.Figure{Label: month.DisplayName, Value: document.Amount(0)})
		}
		bars[barIndexes[month.MembershipID]].Value.Number += month.EarnedMinor
	}
	slices.SortStableFunc(bars, func(a, b document.Figure) int { return cmp.Compare(b.Value.Number, a.Value.Number) })
	if len(bars) > maxBarCount {
		return document.Chart{Title: "Highest earnings", IsRanking: true, Bars: bars[:maxBarCount]}
	}
	return document.Chart{Title: "Earned by teacher", IsRanking: true, Bars: bars}
}
