package billing

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"strings"

	"github.com/jackc/pgx/v5"

	"classtally/server/api"
	"classtally/server/internal/audit"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/idempotency"
	"classtally/server/internal/money"
	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
)

const paymentKindOpeningCredit = "openingCredit"

// RecordPayment saves a payment once, however often the same request arrives.
func (s *Service) RecordPayment(ctx context.Context, input api.PaymentInput) (api.PaymentRecord, error) {
	// A retry after a new preview is still the same payment.
	ledgerVersion := input.LedgerVersion
	input.LedgerVersion = nil
	requestHash, err := idempotency.HashRequest(input)
	if err != nil {
		return api.PaymentRecord{}, err
	}
	return runOnLedger(ctx, s, false, func(ledger *Ledger) (api.PaymentRecord, error) {
		payment, err := ledger.getPaymentByClientID(ctx, input.ClientID)
		if err == nil {
			return toPaymentRecord(payment), idempotency.CheckRepeat(input.ClientID, payment.RequestHash, requestHash)
		}
		if !errors.Is(err, pgx.ErrNoRows) {
			return api.PaymentRecord{}, err
		}
		if err := ledger.CheckVersion(ctx, input.StudentID, ledgerVersion); err != nil {
			return api.PaymentRecord{}, err
		}
		if payment, err = ledger.insertPayment(ctx, input, requestHash); err != nil {
			return api.PaymentRecord{}, err
		}
		return toPaymentRecord(payment), ledger.Finish(ctx)
	})
}

// FindPayment looks a payment up by its client id. It takes the ledger's lock, so that it waits for
// a save that is still running instead of reporting it as lost.
func (s *Service) FindPayment(ctx context.Context, clientID string) (api.PaymentRecord, error) {
	return runOnLedger(ctx, s, false, func(ledger *Ledger) (api.PaymentRecord, error) {
		payment, err := ledger.getPaymentByClientID(ctx, clientID)
		return toPaymentRecord(payment), problem.NotFoundIfNoRows(err, "payment")
	})
}

func (l *Ledger) getPaymentByClientID(ctx context.Context, clientID string) (store.Payment, error) {
	return l.queries.GetLedgerPaymentByClientID(ctx, store.GetLedgerPaymentByClientIDParams{CourseID: l.course.ID, ClientID: clientID})
}

// insertPayment leaves nothing to settle: a student with an unpaid charge has no other credit.
func (l *Ledger) insertPayment(ctx context.Context, input api.PaymentInput, requestHash []byte) (store.Payment, error) {
	paidOn, err := l.resolvePastDate(input.PaidOn, "paidOn")
	if err != nil {
		return store.Payment{}, err
	}
	plan, err := l.planPayment(ctx, input.StudentID, input.AmountMinor, input.FirstChargeID)
	if err != nil {
		return store.Payment{}, err
	}
	split, isManual, err := l.chooseSplit(ctx, input, plan.defaultSplit)
	if err != nil {
		return store.Payment{}, err
	}

	payment, err := l.queries.InsertPayment(ctx, store.InsertPaymentParams{
		CourseID: l.course.ID, ClientID: input.ClientID, RequestHash: requestHash, StudentID: input.StudentID,
		AmountMinor: input.AmountMinor, Method: string(input.Method), PaidOn: paidOn, Note: strings.TrimSpace(optional.GetOrZero(input.Note)),
		ReceivedBy: *l.actorID, IsSplitManual: isManual, CreatedAt: l.now,
	})
	if err != nil {
		return store.Payment{}, err
	}
	l.pending.totals.addPayment(payment, recordedSign)
	for index := range plan.allocations {
		plan.allocations[index].paymentID = payment.ID
	}
	if err := l.insertAllocations(ctx, plan.allocations); err != nil {
		return store.Payment{}, err
	}
	if err := l.insertSplitEntries(ctx, splitEntries{paymentID: payment.ID, kind: entryKindPayment, date: paidOn, amounts: split}); err != nil {
		return store.Payment{}, err
	}

	changes := describeMoneyRecord(payment.AmountMinor, payment.Method, paidOn)
	if isManual {
		splitChanges, err := l.describeSplitChange(ctx, plan.defaultSplit, split)
		if err != nil {
			return store.Payment{}, err
		}
		changes = append(changes, splitChanges...)
	}
	l.AddAuditEntry(audit.Entry{Action: "payment.record", Summary: "Took a payment, " + describePayment(payment), Changes: changes, StudentID: &payment.StudentID})
	return payment, nil
}

// chooseSplit treats typed lines that equal the default split as the default split.
func (l *Ledger) chooseSplit(ctx context.Context, input api.PaymentInput, defaultSplit money.Split) (split money.Split, isManual bool, err error) {
	if input.Splits == nil {
		return defaultSplit, false, nil
	}
	lines, err := l.resolveSplitLines(ctx, *input.Splits, input.AmountMinor)
	if err != nil || maps.Equal(lines, defaultSplit.SumByRecipient()) {
		return defaultSplit, false, err
	}
	return money.ComputeManualSplit(lines, defaultSplit), true, nil
}

// resolvePastDate returns today when date is nil.
func (l *Ledger) resolvePastDate(date *calendar.Date, field string) (calendar.Date, error) {
	if date != nil && date.After(l.today) {
		return calendar.Date{}, problem.Invalid(field, "The date can't be in the future", fmt.Sprintf("%s %s is after today, %s", field, date, l.today))
	}
	return optional.GetOr(date, l.today), nil
}

func describeMoneyRecord(amountMinor int64, method string, date calendar.Date) []audit.Change {
	return []audit.Change{
		{Label: "Amount", After: audit.Amount(amountMinor)},
		{Label: "Method", After: audit.Text(strings.ToUpper(method[:1]) + method[1:])},
		{Label: "Date", After: audit.Date(date)},
	}
}

func describePayment(payment store.Payment) string {
	if payment.ReceiptNumber == nil {
		return "the opening credit"
	}
	return fmt.Sprintf("receipt %d", *payment.ReceiptNumber)
}

func toPaymentRecord(payment store.Payment) api.PaymentRecord {
	return api.PaymentRecord{
		ID:            payment.ID,
		ReceiptNumber: optional.GetOrZero(payment.ReceiptNumber),
		StudentID:     payment.StudentID,
		AmountMinor:   payment.AmountMinor,
		Method:        api.PaymentMethod(payment.Method),
		PaidOn:        payment.PaidOn,
		Manual:        payment.IsSplitManual,
	}
}
