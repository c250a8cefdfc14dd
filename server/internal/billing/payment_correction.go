package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/audit"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
	"classtally/server/internal/problem"
)

// VoidPayment excludes a wrong payment and its split from every period. Its charges are unpaid again.
func (s *Service) VoidPayment(ctx context.Context, id uuid.UUID, input api.LedgerCorrectionInput) (api.LedgerEffect, error) {
	return s.runCorrection(ctx, input.DryRun, input.LedgerVersion, func(ledger *Ledger) (uuid.UUID, error) {
		payment, err := ledger.getCorrectablePayment(ctx, id)
		if err != nil {
			return uuid.Nil, err
		}
		reason, err := requireReason(input.Reason, input.DryRun, "reason")
		if err != nil {
			return uuid.Nil, err
		}
		return payment.StudentID, ledger.voidPayment(ctx, payment, reason)
	})
}

// UpdatePaymentSplit supersedes all entries of a payment with a manual split on the payment's date.
func (s *Service) UpdatePaymentSplit(ctx context.Context, id uuid.UUID, input api.PaymentSplitInput) (api.LedgerEffect, error) {
	return s.runCorrection(ctx, input.DryRun, input.LedgerVersion, func(ledger *Ledger) (uuid.UUID, error) {
		payment, err := ledger.getCorrectablePayment(ctx, id)
		if err != nil {
			return uuid.Nil, err
		}
		return payment.StudentID, ledger.replaceSplit(ctx, payment, input.Splits)
	})
}

func (l *Ledger) getCorrectablePayment(ctx context.Context, id uuid.UUID) (store.Payment, error) {
	payment, err := l.queries.GetLedgerPayment(ctx, store.GetLedgerPaymentParams{CourseID: l.course.ID, ID: id})
	switch {
	case err != nil:
		return payment, problem.NotFoundIfNoRows(err, "payment")
	case payment.VoidedAt != nil:
		return payment, problem.Conflict("already_voided", "This payment is already voided", fmt.Sprintf("payment %s is voided", id))
	case payment.RefundedMinor > 0:
		return payment, problem.Conflict("payment_has_refund", "This payment has a refund. Void the refund first.",
			fmt.Sprintf("payment %s has refundedMinor %d", id, payment.RefundedMinor))
	}
	return payment, nil
}

func (l *Ledger) voidPayment(ctx context.Context, payment store.Payment, reason string) error {
	allocations, err := l.queries.ListAllocationsOfPayment(ctx, store.ListAllocationsOfPaymentParams{CourseID: l.course.ID, PaymentID: payment.ID})
	if err != nil {
		return err
	}
	if err := l.releaseAllocations(ctx, allocations); err != nil {
		return err
	}
	if err := l.deactivateSplit(ctx, payment.ID); err != nil {
		return err
	}
	l.pending.totals.addPayment(payment, voidedSign)
	l.AddAuditEntry(audit.Entry{
		Action: "payment.void", Summary: "Voided " + describePayment(payment), Reason: reason, StudentID: &payment.StudentID,
		Changes: []audit.Change{{Label: "Amount", Before: audit.Amount(payment.AmountMinor)}},
	})
	return l.queries.MarkPaymentVoided(ctx, store.MarkPaymentVoidedParams{CourseID: l.course.ID, ID: payment.ID, VoidedAt: l.now, VoidReason: reason})
}

func (l *Ledger) replaceSplit(ctx context.Context, payment store.Payment, inputs []api.SplitLineInput) error {
	if payment.Kind == paymentKindOpeningCredit {
		return problem.Conflict("opening_credit", "An opening credit always stays with the course",
			fmt.Sprintf("payment %s is of kind %s", payment.ID, payment.Kind))
	}
	lines, err := l.resolveSplitLines(ctx, inputs, payment.AmountMinor)
	if err != nil {
		return err
	}
	currentSplits, err := l.loadCurrentSplits(ctx, []uuid.UUID{payment.ID})
	if err != nil {
		return err
	}
	defaultSplits, err := l.loadDefaultSplits(ctx, []store.Payment{payment})
	if err != nil {
		return err
	}
	split := money.ComputeManualSplit(lines, defaultSplits[0])
	changes, err := l.describeSplitChange(ctx, currentSplits[payment.ID], split)
	if err != nil {
		return err
	}
	if !payment.IsSplitManual {
		changes = append(changes, audit.Change{Label: "Split", Before: audit.Text("Automatic"), After: audit.Text("Manual")})
	}

	if err := l.deactivateSplit(ctx, payment.ID); err != nil {
		return err
	}
	if err := l.insertSplitEntries(ctx, splitEntries{paymentID: payment.ID, kind: entryKindPayment, date: payment.PaidOn, amounts: split}); err != nil {
		return err
	}
	l.markUnsettled(payment.StudentID)
	l.AddAuditEntry(audit.Entry{Action: "payment.editSplit", Summary: "Edited the split of " + describePayment(payment), Changes: changes, StudentID: &payment.StudentID})
	return l.queries.MarkPaymentSplitManual(ctx, store.MarkPaymentSplitManualParams{CourseID: l.course.ID, ID: payment.ID})
}
