package report

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
	"classtally/server/internal/report/document"
	"classtally/server/internal/statement"
)

var statementColumns = []document.Column{
	{Title: "Date", Kind: document.KindDate},
	{Title: "Entry", Kind: document.KindText},
	{Title: "Details", Kind: document.KindText},
	amountColumn,
	{Title: "Balance", Kind: document.KindAmount},
}

var adjustmentLabels = map[api.ChargeAdjustmentKind]string{
	api.ChargeAdjustmentKindManual:           "adjusted",
	api.ChargeAdjustmentKindWriteOff:         "written off",
	api.ChargeAdjustmentKindFreeze:           "frozen",
	api.ChargeAdjustmentKindUnfreeze:         "unfrozen",
	api.ChargeAdjustmentKindEnrollmentChange: "recalculated for new dates",
	api.ChargeAdjustmentKindFeeChange:        "recalculated for a new fee",
	api.ChargeAdjustmentKindDiscountChange:   "recalculated for a new discount",
}

// ExportStatement returns the statement of studentID. Only an admin may call it.
func (s *Service) ExportStatement(ctx context.Context, studentID uuid.UUID, options api.DocumentInput) (File, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return File{}, err
	}
	return s.exportStatement(ctx, admin.Course, studentID, options)
}

// ExportPortalStatement returns the statement of a student who is linked to the caller's code.
func (s *Service) ExportPortalStatement(ctx context.Context, studentID uuid.UUID, options api.DocumentInput) (File, error) {
	code, err := access.RequireCodeForStudent(ctx, studentID)
	if err != nil {
		return File{}, err
	}
	return s.exportStatement(ctx, code.Course, studentID, options)
}

// exportStatement leaves out notes and reasons for every caller, since the file is for the family.
func (s *Service) exportStatement(ctx context.Context, course access.Course, studentID uuid.UUID, options api.DocumentInput) (File, error) {
	return s.exportDocument(ctx, options, func(queries *store.Queries) (document.Document, error) {
		ledger, err := statement.Load(ctx, queries, course.ID, studentID)
		if err != nil {
			return document.Document{}, err
		}
		today := course.DateOf(s.clock.Now())
		doc := s.newDocument(course, "Statement", ledger.Student.Name, "Up to "+today.Format(document.DateLayout))
		doc.Name = joinNonEmpty(" - ", doc.Title, ledger.Student.Name, today.String())
		doc.Figures = []document.Figure{
			buildSignedFigure(ledger.BalanceMinor, "Balance due", "Credit"),
			{Label: "Charged", Value: document.Amount(ledger.ChargedMinor)},
			{Label: "Paid", Value: document.Amount(ledger.PaidMinor)},
		}
		if ledger.RefundedMinor > 0 {
			doc.Figures = append(doc.Figures, document.Figure{Label: "Refunded", Value: document.Amount(ledger.RefundedMinor)})
		}
		slices.Reverse(ledger.Entries)
		doc.Tables = []document.Table{document.WithRows(document.Table{
			Title:        "Charges and payments",
			Columns:      statementColumns,
			Totals:       buildTotals(statementColumns, document.Amount(ledger.BalanceMinor), document.Value{}),
			EmptyMessage: "No charges or payments yet.",
		}, ledger.Entries, func(entry api.StatementEntry) document.Row { return buildStatementRow(entry, course.Currency) })}
		doc.Notes = []string{"A positive balance is owed, and a negative balance is credit. A voided entry does not change the balance."}
		return doc, nil
	})
}

func buildStatementRow(entry api.StatementEntry, currencyCode string) document.Row {
	title, details := describeEntry(entry, currencyCode)
	amount, balance := document.Amount(entry.AmountMinor), document.Amount(entry.BalanceMinor)
	switch {
	case entry.IsVoided:
		details = joinNonEmpty(" · ", details, "Voided, was "+money.Format(max(entry.AmountMinor, -entry.AmountMinor), currencyCode))
		amount, balance = document.Value{}, document.Value{}
	case entry.AmountMinor < 0:
		amount = amount.WithTone(document.ToneSuccess)
	}
	return document.Row{
		Values:   []document.Value{document.Date(entry.Date), document.Text(title), document.Text(details), amount, balance},
		IsVoided: entry.IsVoided,
	}
}

func describeEntry(entry api.StatementEntry, currencyCode string) (title, details string) {
	switch entry.Kind {
	case api.StatementEntryKindCharge:
		return describeCharge(entry, currencyCode)
	case api.StatementEntryKindAdjustment:
		title, details = describeCharge(entry, currencyCode)
		change := money.Format(entry.Adjustment.AmountBeforeMinor, currencyCode) + " to " + money.Format(entry.Adjustment.AmountAfterMinor, currencyCode)
		return title + ", " + adjustmentLabels[entry.Adjustment.Kind], joinNonEmpty(" · ", details, change)
	case api.StatementEntryKindPayment:
		return methodLabels[string(*entry.Method)] + " payment", fmt.Sprintf("Receipt %d", *entry.ReceiptNumber)
	case api.StatementEntryKindRefund:
		return methodLabels[string(*entry.Method)] + " refund", ""
	case api.StatementEntryKindFreeze:
		return entry.Month.Format(document.MonthLayout) + " frozen", joinNonEmpty(" · ", entry.Title, "No charge")
	default:
		return "Opening credit", ""
	}
}

// describeCharge names the charge that a charge or adjustment entry is about.
func describeCharge(entry api.StatementEntry, currencyCode string) (title, details string) {
	if *entry.ChargeKind != api.ChargeKindMonthly {
		return entry.Title, ""
	}
	return entry.Month.Format(document.MonthLayout) + " fee", joinNonEmpty(" · ", entry.Title, describeBreakdown(entry.Breakdown, currencyCode))
}

// describeBreakdown returns a text such as "$100.00 less 10%, 3 of 9 lessons".
func describeBreakdown(breakdown *api.ChargeBreakdown, currencyCode string) string {
	if breakdown == nil {
		return ""
	}
	if breakdown.IsOverridden {
		return "Agreed amount"
	}
	if breakdown.DiscountBasisPoints == 0 && breakdown.Proration == nil {
		return "Full fee"
	}
	text := money.Format(breakdown.FeeMinor, currencyCode)
	if breakdown.DiscountBasisPoints > 0 {
		text += " less " + money.FormatPercent(breakdown.DiscountBasisPoints)
	}
	if proration := breakdown.Proration; proration != nil {
		text += fmt.Sprintf(", %d of %d %s", proration.Count, proration.Total, proration.Unit)
	}
	return text
}
