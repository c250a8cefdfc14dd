package billing

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"classtally/server/api"
	"classtally/server/internal/audit"
	"classtally/server/internal/database/store"
	"classtally/server/internal/idempotency"
	"classtally/server/internal/money"
	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
)

// RecordRefund returns credit to a student once, however often the same request arrives.
func (s *Service) RecordRefund(ctx context.Context, input api.RefundInput) (api.RefundResult, error) {
	isDryRun, ledgerVersion := optional.GetOrZero(input.DryRun), input.LedgerVersion
	input.LedgerVersion = nil
	requestHash, err := idempotency.HashRequest(input)
	if err != nil {
		return api.RefundResult{}, err
	}
	return runOnLedger(ctx, s, isDryRun, func(ledger *Ledger) (api.RefundResult, error) {
		result, err := ledger.repeatOrMakeRefund(ctx, input, requestHash, ledgerVersion)
		if err != nil {
			return api.RefundResult{}, err
		}
		if isDryRun {
			result.Refund = nil
		}
		result.Effect, err = ledger.FinishWithEffect(ctx, input.StudentID)
		return result, err
	})
}

// FindRefund looks a refund up by its client id, as FindPayment does a payment.
func (s *Service) FindRefund(ctx context.Context, clientID string) (api.RefundRecord, error) {
	return runOnLedger(ctx, s, false, func(ledger *Ledger) (api.RefundRecord, error) {
		refund, err := ledger.getRefundByClientID(ctx, clientID)
		return *toRefundRecord(refund), problem.NotFoundIfNoRows(err, "refund")
	})
}

// VoidRefund excludes a wrong refund from every period. Its payments get their credit back.
func (s *Service) VoidRefund(ctx context.Context, id uuid.UUID, input api.LedgerCorrectionInput) (api.LedgerEffect, error) {
	return s.runCorrection(ctx, input.DryRun, input.LedgerVersion, func(ledger *Ledger) (uuid.UUID, error) {
		refund, err := ledger.queries.GetLedgerRefund(ctx, store.GetLedgerRefundParams{CourseID: ledger.course.ID, ID: id})
		if err != nil {
			return uuid.Nil, problem.NotFoundIfNoRows(err, "refund")
		}
		if refund.VoidedAt != nil {
			return uuid.Nil, problem.Conflict("already_voided", "This refund is already voided", fmt.Sprintf("refund %s is voided", id))
		}
		reason, err := requireReason(input.Reason, input.DryRun, "reason")
		if err != nil {
			return uuid.Nil, err
		}
		return refund.StudentID, ledger.voidRefund(ctx, refund, reason)
	})
}

func (l *Ledger) getRefundByClientID(ctx context.Context, clientID string) (store.Refund, error) {
	return l.queries.GetLedgerRefundByClientID(ctx, store.GetLedgerRefundByClientIDParams{CourseID: l.course.ID, ClientID: clientID})
}

// repeatOrMakeRefund checks the client id before the version, and leaves the result's Effect empty.
func (l *Ledger) repeatOrMakeRefund(ctx context.Context, input api.RefundInput, requestHash []byte, ledgerVersion *int64) (api.RefundResult, error) {
	switch {
	case optional.GetOrZero(input.DryRun):
		// The row is rolled back, and the client's own id must not match an earlier refund.
		input.ClientID = new(createID().String())
	case input.ClientID == nil:
		return api.RefundResult{}, problem.Invalid("clientId", "This is required", "clientId is required unless dryRun is true")
	case input.AmountMinor == nil:
		return api.RefundResult{}, problem.Invalid("amountMinor", "Enter an amount", "amountMinor is required unless dryRun is true")
	}
	refund, err := l.getRefundByClientID(ctx, *input.ClientID)
	if err == nil {
		return api.RefundResult{Refund: toRefundRecord(refund), RefundableMinor: refund.AmountMinor},
			idempotency.CheckRepeat(refund.ClientID, refund.RequestHash, requestHash)
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return api.RefundResult{}, err
	}
	if err := l.CheckVersion(ctx, input.StudentID, ledgerVersion); err != nil {
		return api.RefundResult{}, err
	}
	if input.Adjustment != nil {
		if err := l.adjustChargeForRefund(ctx, input); err != nil {
			return api.RefundResult{}, err
		}
	}
	return l.refundCredit(ctx, input, requestHash)
}

// adjustChargeForRefund lets the released money settle other unpaid charges first, since a student
// who owes something has no credit to return.
func (l *Ledger) adjustChargeForRefund(ctx context.Context, input api.RefundInput) error {
	row, err := getCharge(ctx, l.queries, l.course.ID, input.Adjustment.ChargeID)
	if err != nil {
		return err
	}
	if row.Charge.StudentID != input.StudentID {
		return problem.NotFound("charge")
	}
	reason, err := requireReason(input.Adjustment.Reason, input.DryRun, "adjustment.reason")
	if err != nil {
		return err
	}
	if err := l.adjustCharge(ctx, row, input.Adjustment.AmountMinor, api.ChargeAdjustmentKindManual, reason); err != nil {
		return err
	}
	return l.allocateCredit(ctx)
}

func (l *Ledger) refundCredit(ctx context.Context, input api.RefundInput, requestHash []byte) (api.RefundResult, error) {
	refundedOn, err := l.resolvePastDate(input.RefundedOn, "refundedOn")
	if err != nil {
		return api.RefundResult{}, err
	}
	payments, err := l.queries.ListPaymentsWithCredit(ctx, store.ListPaymentsWithCreditParams{CourseID: l.course.ID, StudentIds: []uuid.UUID{input.StudentID}})
	if err != nil {
		return api.RefundResult{}, err
	}
	var result api.RefundResult
	for _, payment := range payments {
		result.RefundableMinor += getCreditMinor(payment)
	}
	amountMinor := optional.GetOr(input.AmountMinor, min(result.RefundableMinor, money.MaxAmountMinor))
	if amountMinor > result.RefundableMinor {
		message := "Only " + money.Format(result.RefundableMinor, l.course.Currency) + " of credit can be refunded. To refund a paid month, reduce its charge."
		detail := fmt.Sprintf("amountMinor %d exceeds the credit %d", amountMinor, result.RefundableMinor)
		return result, problem.Invalid("amountMinor", message, detail).WithCode("refund_exceeds_credit")
	}
	if amountMinor == 0 {
		return result, nil
	}
	if newest := payments[len(payments)-1]; refundedOn.Before(newest.PaidOn) {
		return result, problem.Invalid("refundedOn", "A refund can't be dated before the payment that it returns",
			fmt.Sprintf("refundedOn %s is before paidOn %s of payment %s", refundedOn, newest.PaidOn, newest.ID))
	}

	refund, err := l.queries.InsertRefund(ctx, store.InsertRefundParams{
		CourseID: l.course.ID, ClientID: *input.ClientID, RequestHash: requestHash, StudentID: input.StudentID,
		AmountMinor: amountMinor, Method: string(input.Method), RefundedOn: refundedOn, Note: strings.TrimSpace(optional.GetOrZero(input.Note)),
		HandedOverBy: *l.actorID, CreatedAt: l.now,
	})
	if err != nil {
		return result, err
	}
	l.pending.totals.addRefund(refund, recordedSign)
	l.AddAuditEntry(audit.Entry{
		Action: "refund.record", Summary: "Gave a refund", StudentID: &refund.StudentID,
		Changes: describeMoneyRecord(amountMinor, refund.Method, refundedOn),
	})
	result.Refund = toRefundRecord(refund)
	return result, l.insertRefundSources(ctx, refund, payments)
}

// insertRefundSources takes the refund from the newest payment first.
func (l *Ledger) insertRefundSources(ctx context.Context, refund store.Refund, oldestFirst []store.Payment) error {
	var sources []store.InsertRefundSourcesParams
	remainingMinor := refund.AmountMinor
	for _, payment := range slices.Backward(oldestFirst) {
		if amountMinor := min(remainingMinor, getCreditMinor(payment)); amountMinor > 0 {
			remainingMinor -= amountMinor
			l.pending.staleSplits[payment.ID] = &refund
			sources = append(sources, store.InsertRefundSourcesParams{CourseID: l.course.ID, RefundID: refund.ID, PaymentID: payment.ID, AmountMinor: amountMinor})
		}
	}
	return l.queries.InsertRefundSources(ctx, sources).Close()
}

func (l *Ledger) voidRefund(ctx context.Context, refund store.Refund, reason string) error {
	paymentIDs, err := l.queries.MarkRefundVoided(ctx, store.MarkRefundVoidedParams{CourseID: l.course.ID, ID: refund.ID, VoidedAt: l.now, VoidReason: reason})
	if err != nil {
		return err
	}
	for _, paymentID := range paymentIDs {
		l.markSplitStale(paymentID)
	}
	entries, err := l.queries.DeactivateRefundSplitEntries(ctx, store.DeactivateRefundSplitEntriesParams{CourseID: l.course.ID, RefundID: refund.ID})
	if err != nil {
		return err
	}
	l.subtractSplitEntries(entries)
	l.pending.totals.addRefund(refund, voidedSign)
	l.markUnsettled(refund.StudentID)
	l.AddAuditEntry(audit.Entry{
		Action: "refund.void", Summary: "Voided a refund", Reason: reason, StudentID: &refund.StudentID,
		Changes: []audit.Change{{Label: "Amount", Before: audit.Amount(refund.AmountMinor)}},
	})
	return nil
}

func toRefundRecord(refund store.Refund) *api.RefundRecord {
	return &api.RefundRecord{
		ID: refund.ID, StudentID: refund.StudentID, AmountMinor: refund.AmountMinor,
		Method: api.PaymentMethod(refund.Method), RefundedOn: refund.RefundedOn,
	}
}
