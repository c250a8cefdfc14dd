package report

import (
	"cmp"
	"context"
	"fmt"

	"classtally/server/internal/database/store"
	"classtally/server/internal/report/document"
)

var debtColumns = []document.Column{
	{Title: "Month", Kind: document.KindMonth, Preview: document.PreviewDetail},
	{Title: "Student", Kind: document.KindText, Preview: document.PreviewTitle},
	{Title: "Phone", Kind: document.KindText},
	{Title: "Parent's phone", Kind: document.KindText},
	{Title: "For", Kind: document.KindText, Preview: document.PreviewDetail},
	{Title: "Credited to", Kind: document.KindText},
	{Title: "Charged", Kind: document.KindAmount, IsSummed: true},
	{Title: "Paid", Kind: document.KindAmount, IsSummed: true},
	{Title: "Owed", Kind: document.KindAmount, IsSummed: true, Preview: document.PreviewResult},
}

// debtSection is one of the report's two tables, with its totals.
type debtSection struct {
	title, emptyMessage    string
	isCarried              bool
	chargeCount            int
	amountMinor, paidMinor int64
}

func (s debtSection) owed() document.Value { return document.Amount(s.amountMinor - s.paidMinor) }

func summarizeDebts(ctx context.Context, queries *store.Queries, scope scope) (summary, error) {
	sums, err := queries.SumDebtReportCharges(ctx, store.SumDebtReportChargesParams{
		CourseID: scope.course.ID, GroupID: scope.getGroupID(),
		FirstMonth: scope.period.first.Month(), LastMonth: scope.period.last.Month(),
	})
	if err != nil {
		return summary{}, fmt.Errorf("sum unpaid charges: %w", err)
	}
	regular := debtSection{title: "Debts by month", emptyMessage: "No debts in this period."}
	carried := debtSection{title: "Carried from frozen months", emptyMessage: "Nothing is carried from frozen months.", isCarried: true}
	studentCount := 0
	for _, sum := range sums {
		section := &regular
		if sum.CarriedFromFrozen {
			section = &carried
		}
		section.chargeCount += sum.ChargeCount
		section.amountMinor += sum.AmountMinor
		section.paidMinor += sum.PaidMinor
		studentCount = sum.StudentCount
	}

	loadTables := func(ctx context.Context, rowLimit int) ([]document.Table, error) {
		var tables []document.Table
		for _, section := range []debtSection{regular, carried} {
			table, err := loadDebtTable(ctx, queries, scope, section, rowLimit)
			if err != nil {
				return nil, err
			}
			tables = append(tables, table)
		}
		return tables, nil
	}
	return summary{
		figures: []document.Figure{
			{Label: "Total debt", Value: document.Amount(regular.owed().Number + carried.owed().Number)},
			{Label: "By month", Value: regular.owed()},
			{Label: "Carried", Value: carried.owed()},
			{Label: "Students", Value: document.Count(studentCount)},
		},
		chart:      buildDebtChart(sums),
		notes:      []string{"The report lists the charges of these months that are unpaid on the day it was created. A carried charge appears in its own section only."},
		rowCount:   regular.chargeCount + carried.chargeCount,
		loadTables: loadTables,
	}, nil
}

// buildDebtChart has one bar per month of sums, which are ordered by month. The oldest months
// share a bar when there are too many.
func buildDebtChart(sums []store.SumDebtReportChargesRow) document.Chart {
	const maxBarCount = 12
	var bars []document.Figure
	for index, sum := range sums {
		if index == 0 || sums[index-1].Month != sum.Month {
			bars = append(bars, document.Figure{Label: sum.Month.Format("Jan ’06"), Value: document.Amount(0)})
		}
		bars[len(bars)-1].Value.Number += sum.AmountMinor - sum.PaidMinor
	}
	for ; len(bars) > maxBarCount; bars = bars[1:] {
		bars[1] = document.Figure{Label: "Earlier", Value: document.Amount(bars[0].Value.Number + bars[1].Value.Number)}
	}
	return document.Chart{Title: "Owed for each month", Bars: bars}
}

func loadDebtTable(ctx context.Context, queries *store.Queries, scope scope, section debtSection, rowLimit int) (document.Table, error) {
	charges, err := queries.ListDebtReportCharges(ctx, store.ListDebtReportChargesParams{
		CourseID: scope.course.ID, GroupID: scope.getGroupID(), CarriedFromFrozen: section.isCarried,
		FirstMonth: scope.period.first.Month(), LastMonth: scope.period.last.Month(), RowLimit: rowLimit,
	})
	if err != nil {
		return document.Table{}, fmt.Errorf("list unpaid charges: %w", err)
	}
	return document.WithRows(document.Table{
		Title:           section.title,
		Columns:         debtColumns,
		OmittedRowCount: section.chargeCount - len(charges),
		Totals: buildTotals(debtColumns,
			document.Amount(section.amountMinor), document.Amount(section.paidMinor), section.owed()),
		EmptyMessage: section.emptyMessage,
	}, charges, buildDebtRow), nil
}

func buildDebtRow(charge store.ListDebtReportChargesRow) document.Row {
	return document.NewRow(
		document.Month(charge.Month), document.Text(charge.FullName), document.Text(charge.Phone), document.Text(charge.ParentPhone),
		document.Text(joinNonEmpty(", ", charge.Description, charge.GroupName)), document.Text(cmp.Or(charge.TeacherNames, "The course")),
		document.Amount(charge.AmountMinor), document.Amount(charge.PaidMinor), document.Amount(charge.AmountMinor-charge.PaidMinor),
	)
}
