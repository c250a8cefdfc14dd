package report

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"classtally/server/internal/database/store"
	"classtally/server/internal/report/document"
)

var (
	methodLabels = map[string]string{"cash": "Cash", "card": "Card", "transfer": "Transfer"}
	// entryKindLabels names the kinds of payment_report_entries.
	entryKindLabels = map[string]string{"payment": "Payment", "refund": "Refund", "reallocation": "Moved"}
)

var paymentColumns = []document.Column{
	{Title: "Date", Kind: document.KindDate, Preview: document.PreviewDetail},
	{Title: "Receipt", Kind: document.KindSerial},
	{Title: "Student", Kind: document.KindText, Preview: document.PreviewTitle},
	{Title: "Phone", Kind: document.KindText},
	{Title: "Type", Kind: document.KindText, Preview: document.PreviewDetail},
	{Title: "Method", Kind: document.KindText, Preview: document.PreviewDetail},
	{Title: "Handled by", Kind: document.KindText},
	{Title: "Note", Kind: document.KindText},
	voidedColumn,
	amountColumn,
}

// A voided amount has a column of its own, so that any sum of the Amount column is right.
var (
	voidedColumn = document.Column{Title: "Voided", Kind: document.KindAmount, Preview: document.PreviewResult}
	amountColumn = document.Column{Title: "Amount", Kind: document.KindAmount, IsSummed: true, Preview: document.PreviewResult}
)

// buildCashRow returns leadingValues followed by a note, a voidedColumn and an amountColumn.
func buildCashRow(note string, voidReason *string, amountMinor int64, leadingValues ...document.Value) document.Row {
	amount := document.Amount(amountMinor)
	if voidReason != nil {
		note = joinNonEmpty(" · ", "Voided: "+*voidReason, note)
		return document.Row{Values: append(leadingValues, document.Text(note), amount, document.Value{}), IsVoided: true}
	}
	if amountMinor < 0 {
		amount = amount.WithTone(document.ToneDanger)
	}
	return document.Row{Values: append(leadingValues, document.Text(note), document.Value{}, amount)}
}

func summarizePayments(ctx context.Context, queries *store.Queries, scope scope) (summary, error) {
	scopeGroupID, subject := uuid.Nil, "Received"
	notes := []string{"Refunds are negative and count on their own date. Voided records are struck through and are not counted."}
	if scope.group != nil {
		scopeGroupID, subject = scope.group.ID, "Collected"
		notes = append(notes, "Each amount is this group's part. “Moved” is money that followed a charge into or out of the group. A voided record shows its whole amount.")
	}
	sums, err := queries.SumPaymentReportEntries(ctx, store.SumPaymentReportEntriesParams{
		CourseID: scope.course.ID, ScopeGroupID: scopeGroupID, FirstDate: scope.period.first, LastDate: scope.period.last,
	})
	if err != nil {
		return summary{}, fmt.Errorf("sum payment entries: %w", err)
	}

	axis := scope.period.buildChartAxis()
	barsMinor, methodsMinor := make([]int64, len(axis.labels)), map[string]int64{}
	var totalMinor, refundsMinor int64
	var rowCount, paymentCount int
	for _, sum := range sums {
		rowCount += sum.EntryCount
		if sum.IsVoided {
			continue
		}
		totalMinor += sum.AmountMinor
		methodsMinor[sum.Method] += sum.AmountMinor
		barsMinor[axis.getIndex(sum.EntryDate)] += sum.AmountMinor
		switch sum.Kind {
		case "payment":
			paymentCount += sum.EntryCount
		case "refund":
			refundsMinor += sum.AmountMinor
		}
	}

	loadTables := func(ctx context.Context, rowLimit int) ([]document.Table, error) {
		entries, err := queries.ListPaymentReportEntries(ctx, store.ListPaymentReportEntriesParams{
			CourseID: scope.course.ID, ScopeGroupID: scopeGroupID,
			FirstDate: scope.period.first, LastDate: scope.period.last, RowLimit: rowLimit,
		})
		if err != nil {
			return nil, fmt.Errorf("list payment entries: %w", err)
		}
		table := document.WithRows(document.Table{
			Title:        "Payments",
			Columns:      paymentColumns,
			Totals:       buildTotals(paymentColumns, document.Amount(totalMinor)),
			EmptyMessage: "No payments in this period.",
		}, entries, buildPaymentRow)
		table.OmittedRowCount = rowCount - len(entries)
		return []document.Table{table}, nil
	}
	return summary{
		figures: []document.Figure{
			{Label: subject + ", less refunds", Value: document.Amount(totalMinor)},
			{Label: "Cash", Value: document.Amount(methodsMinor["cash"])},
			{Label: "Card", Value: document.Amount(methodsMinor["card"])},
			{Label: "Transfer", Value: document.Amount(methodsMinor["transfer"])},
			{Label: "Payments", Value: document.Count(paymentCount)},
			{Label: "Refunds", Value: document.Amount(refundsMinor)},
		},
		chart:      axis.buildChart(subject, func(index int) document.Value { return document.Amount(barsMinor[index]) }),
		notes:      notes,
		rowCount:   rowCount,
		loadTables: loadTables,
	}, nil
}

func buildPaymentRow(entry store.ListPaymentReportEntriesRow) document.Row {
	var receiptNumber document.Value
	if entry.ReceiptNumber != nil {
		receiptNumber = document.Serial(*entry.ReceiptNumber)
	}
	return buildCashRow(entry.Note, entry.VoidReason, entry.AmountMinor,
		document.Date(entry.EntryDate), receiptNumber, document.Text(entry.FullName), document.Text(entry.Phone),
		document.Text(entryKindLabels[entry.Kind]), document.Text(methodLabels[entry.Method]), document.Text(entry.StaffName),
	)
}
