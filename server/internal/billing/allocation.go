package billing

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"classtally/server/internal/collection"
	"classtally/server/internal/database/store"
	"classtally/server/internal/optional"
)

// allocation is a part of a payment that settles a charge.
type allocation struct {
	paymentID   uuid.UUID
	charge      store.Charge
	amountMinor int64
}

func getUnpaidMinor(charge store.Charge) int64 {
	return charge.AmountMinor - charge.PaidMinor
}

func getCreditMinor(payment store.Payment) int64 {
	return payment.AmountMinor - payment.AllocatedMinor - payment.RefundedMinor
}

// planAllocations settles charges in their order with the credit of payments in their order.
func planAllocations(payments []store.Payment, charges []store.Charge) []allocation {
	var allocations []allocation
	allocatedMinor := make([]int64, len(charges))
	for _, payment := range payments {
		creditMinor := getCreditMinor(payment)
		for index, charge := range charges {
			if amountMinor := min(creditMinor, getUnpaidMinor(charge)-allocatedMinor[index]); amountMinor > 0 {
				allocations = append(allocations, allocation{paymentID: payment.ID, charge: charge, amountMinor: amountMinor})
				allocatedMinor[index] += amountMinor
				creditMinor -= amountMinor
			}
		}
	}
	return allocations
}

// allocateCredit settles the unpaid charges of the unsettled students, oldest payment first.
func (l *Ledger) allocateCredit(ctx context.Context) error {
	if len(l.pending.unsettledStudents) == 0 {
		return nil
	}
	payments, err := l.queries.ListPaymentsWithCredit(ctx, store.ListPaymentsWithCreditParams{
		CourseID: l.course.ID, StudentIds: slices.Collect(maps.Keys(l.pending.unsettledStudents)),
	})
	if err != nil || len(payments) == 0 {
		return err
	}
	studentIDs := collection.MapDistinct(payments, func(payment store.Payment) uuid.UUID { return payment.StudentID })
	charges, err := l.queries.ListChargesToSettle(ctx, store.ListChargesToSettleParams{CourseID: l.course.ID, StudentIds: studentIDs})
	if err != nil {
		return err
	}

	paymentsByStudent := map[uuid.UUID][]store.Payment{}
	for _, payment := range payments {
		paymentsByStudent[payment.StudentID] = append(paymentsByStudent[payment.StudentID], payment)
	}
	chargesByStudent := map[uuid.UUID][]store.Charge{}
	for _, charge := range charges {
		chargesByStudent[charge.StudentID] = append(chargesByStudent[charge.StudentID], charge)
	}
	var allocations []allocation
	for _, studentID := range studentIDs {
		allocations = append(allocations, planAllocations(paymentsByStudent[studentID], chargesByStudent[studentID])...)
	}
	for _, allocation := range allocations {
		l.markSplitStale(allocation.paymentID)
	}
	return l.insertAllocations(ctx, allocations)
}

func (l *Ledger) insertAllocations(ctx context.Context, allocations []allocation) error {
	if len(allocations) == 0 {
		return nil
	}
	params := store.InsertAllocationsParams{CourseID: l.course.ID}
	for _, allocation := range allocations {
		l.snapshotCharge(allocation.charge)
		params.PaymentIds = append(params.PaymentIds, allocation.paymentID)
		params.ChargeIds = append(params.ChargeIds, allocation.charge.ID)
		params.Amounts = append(params.Amounts, allocation.amountMinor)
	}
	return l.queries.InsertAllocations(ctx, params)
}

// releaseAllocations turns the AmountMinor of each release, which may be a part of the stored
// allocation, back into credit.
func (l *Ledger) releaseAllocations(ctx context.Context, releases []store.Allocation) error {
	if len(releases) == 0 {
		return nil
	}
	params := store.ReleaseAllocationsParams{CourseID: l.course.ID}
	for _, release := range releases {
		l.markSplitStale(release.PaymentID)
		params.Ids = append(params.Ids, release.ID)
		params.Amounts = append(params.Amounts, release.AmountMinor)
	}
	charges, err := l.queries.ReleaseAllocations(ctx, params)
	for _, charge := range charges {
		l.snapshotCharge(charge)
		l.markUnsettled(charge.StudentID)
	}
	return err
}

// reconcileAllocations updates the allocations of edited charges. A charge that falls below its
// paid part releases its newest allocations, and new shares make the splits of its payments stale.
func (l *Ledger) reconcileAllocations(ctx context.Context, edits []chargeEdit) error {
	excessMinor := map[uuid.UUID]int64{}
	hasNewShares := map[uuid.UUID]bool{}
	var chargeIDs []uuid.UUID
	for _, edit := range edits {
		if edit.before.PaidMinor > 0 {
			chargeIDs = append(chargeIDs, edit.before.ID)
			excessMinor[edit.before.ID] = edit.before.PaidMinor - edit.after.AmountMinor
			hasNewShares[edit.before.ID] = !optional.Equal(edit.before.ShareVersionID, edit.after.ShareVersionID)
		}
	}
	if len(chargeIDs) == 0 {
		return nil
	}
	newestFirst, err := l.queries.ListAllocationsOfCharges(ctx, store.ListAllocationsOfChargesParams{CourseID: l.course.ID, ChargeIds: chargeIDs})
	if err != nil {
		return err
	}
	var releases []store.Allocation
	for _, allocation := range newestFirst {
		if hasNewShares[allocation.ChargeID] {
			l.markSplitStale(allocation.PaymentID)
		}
		if allocation.AmountMinor = min(allocation.AmountMinor, excessMinor[allocation.ChargeID]); allocation.AmountMinor > 0 {
			excessMinor[allocation.ChargeID] -= allocation.AmountMinor
			releases = append(releases, allocation)
		}
	}
	return l.releaseAllocations(ctx, releases)
}
