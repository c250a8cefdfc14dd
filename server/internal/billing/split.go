package billing

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
	"classtally/server/internal/optional"
)

// The values of payment_splits.kind.
const (
	entryKindPayment      = "payment"
	entryKindReallocation = "reallocation"
	entryKindRefund       = "refund"
)

// splitEntries are the entries that one event appends to a payment.
type splitEntries struct {
	paymentID uuid.UUID
	kind      string
	refundID  uuid.UUID
	date      calendar.Date
	amounts   money.Split
}

func (l *Ledger) markSplitStale(paymentID uuid.UUID) {
	if _, isStale := l.pending.staleSplits[paymentID]; !isStale {
		l.pending.staleSplits[paymentID] = nil
	}
}

// updateStaleSplits appends the difference between each stale split and what it should be now.
func (l *Ledger) updateStaleSplits(ctx context.Context) error {
	if len(l.pending.staleSplits) == 0 {
		return nil
	}
	paymentIDs := slices.Collect(maps.Keys(l.pending.staleSplits))
	payments, err := l.queries.ListLedgerPayments(ctx, store.ListLedgerPaymentsParams{CourseID: l.course.ID, Ids: paymentIDs})
	if err != nil {
		return err
	}
	payments = slices.DeleteFunc(payments, func(payment store.Payment) bool { return payment.VoidedAt != nil })
	currentSplits, err := l.loadCurrentSplits(ctx, paymentIDs)
	if err != nil {
		return err
	}
	defaultSplits, err := l.loadDefaultSplits(ctx, payments)
	if err != nil {
		return err
	}

	var events []splitEntries
	for index, payment := range payments {
		current, target := currentSplits[payment.ID], defaultSplits[index]
		if payment.IsSplitManual {
			target = current.Scale(payment.AmountMinor - payment.RefundedMinor)
		}
		difference := target.Subtract(current)
		// A refund's entries only take its amount back. Money that moves between teachers at the
		// same time is a reallocation, which is never backdated and outlives a void of the refund.
		if refund := l.pending.staleSplits[payment.ID]; refund != nil {
			reduction := current.ComputeReduction(target)
			events = append(events, splitEntries{
				paymentID: payment.ID, kind: entryKindRefund, refundID: refund.ID, date: refund.RefundedOn, amounts: reduction,
			})
			difference = difference.Subtract(reduction)
		}
		events = append(events, splitEntries{paymentID: payment.ID, kind: entryKindReallocation, date: l.today, amounts: difference})
	}
	return l.insertSplitEntries(ctx, events...)
}

// loadCurrentSplits returns the sum of each payment's active entries.
func (l *Ledger) loadCurrentSplits(ctx context.Context, paymentIDs []uuid.UUID) (map[uuid.UUID]money.Split, error) {
	entries, err := l.queries.ListActiveSplitEntries(ctx, store.ListActiveSplitEntriesParams{CourseID: l.course.ID, PaymentIds: paymentIDs})
	splits := map[uuid.UUID]money.Split{}
	for _, entry := range entries {
		if splits[entry.PaymentID] == nil {
			splits[entry.PaymentID] = money.Split{}
		}
		recipient := money.Recipient{MembershipID: optional.GetOrZero(entry.MembershipID), SequenceNumber: entry.SequenceNumber}
		splits[entry.PaymentID][money.SplitKey{Recipient: recipient, GroupID: optional.GetOrZero(entry.GroupID)}] += entry.AmountMinor
	}
	return splits, err
}

func (l *Ledger) insertSplitEntries(ctx context.Context, events ...splitEntries) error {
	params := store.InsertSplitEntriesParams{CourseID: l.course.ID}
	for _, event := range events {
		for _, key := range event.amounts.SortKeys() {
			l.pending.totals.addCollected(key.Recipient.MembershipID, key.GroupID, event.date, event.amounts[key])
			params.PaymentIds = append(params.PaymentIds, event.paymentID)
			params.Kinds = append(params.Kinds, event.kind)
			params.RefundIds = append(params.RefundIds, event.refundID)
			params.MembershipIds = append(params.MembershipIds, key.Recipient.MembershipID)
			params.GroupIds = append(params.GroupIds, key.GroupID)
			params.EntryDates = append(params.EntryDates, event.date)
			params.Amounts = append(params.Amounts, event.amounts[key])
		}
	}
	if len(params.PaymentIds) == 0 {
		return nil
	}
	return l.queries.InsertSplitEntries(ctx, params)
}

// deactivateSplit excludes all of a payment's entries from every period.
func (l *Ledger) deactivateSplit(ctx context.Context, paymentID uuid.UUID) error {
	entries, err := l.queries.DeactivatePaymentSplitEntries(ctx, store.DeactivatePaymentSplitEntriesParams{CourseID: l.course.ID, PaymentID: paymentID})
	l.subtractSplitEntries(entries)
	return err
}

func (l *Ledger) subtractSplitEntries(entries []store.PaymentSplit) {
	for _, entry := range entries {
		l.pending.totals.addCollected(optional.GetOrZero(entry.MembershipID), optional.GetOrZero(entry.GroupID), entry.EntryDate, -entry.AmountMinor)
	}
}
