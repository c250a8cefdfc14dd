package billing

import (
	"context"
	"encoding/json"

	"classtally/server/api"
	"classtally/server/internal/database/store"
)

// chargeEdit is a stored charge and a changed copy of it.
type chargeEdit struct{ before, after store.Charge }

// insertCharges gives each charge its id and amount.
func (l *Ledger) insertCharges(ctx context.Context, charges []store.Charge) error {
	if len(charges) == 0 {
		return nil
	}
	rows := make([]store.CopyChargesParams, len(charges))
	for index, charge := range charges {
		id, amountMinor := createID(), computeAmount(charge)
		l.pending.chargesBefore[id] = nil
		l.pending.totals.addCharged(charge, amountMinor)
		l.markUnsettled(charge.StudentID)
		rows[index] = store.CopyChargesParams{
			ID: id, CourseID: l.course.ID, StudentID: charge.StudentID, Kind: charge.Kind,
			EnrollmentID: charge.EnrollmentID, GroupID: charge.GroupID, ShareVersionID: charge.ShareVersionID,
			Month: charge.Month, PostedOn: charge.PostedOn, Description: charge.Description,
			FeeMinor: charge.FeeMinor, DiscountBasisPoints: charge.DiscountBasisPoints,
			ProrationUnit: charge.ProrationUnit, ProratedCount: charge.ProratedCount, ProratedTotal: charge.ProratedTotal,
			OverrideMinor: charge.OverrideMinor, InitialAmountMinor: amountMinor, AmountMinor: amountMinor, CreatedAt: l.now,
		}
	}
	_, err := l.queries.CopyCharges(ctx, rows)
	return err
}

// updateCharges saves edits with the amounts that follow from them, and records each changed
// amount as an adjustment of the given kind.
func (l *Ledger) updateCharges(ctx context.Context, edits []chargeEdit, kind api.ChargeAdjustmentKind, reason string) error {
	if len(edits) == 0 {
		return nil
	}
	updates := make([]store.UpdateChargesParams, len(edits))
	var adjustments []store.CopyChargeAdjustmentsParams
	for index := range edits {
		before, after := edits[index].before, &edits[index].after
		after.AmountMinor = computeAmount(*after)
		l.snapshotCharge(before)
		l.pending.totals.addCharged(before, after.AmountMinor-before.AmountMinor)
		l.markUnsettled(before.StudentID)
		updates[index] = store.UpdateChargesParams{
			CourseID: l.course.ID, ID: after.ID, ShareVersionID: after.ShareVersionID,
			FeeMinor: after.FeeMinor, DiscountBasisPoints: after.DiscountBasisPoints,
			ProrationUnit: after.ProrationUnit, ProratedCount: after.ProratedCount, ProratedTotal: after.ProratedTotal,
			OverrideMinor: after.OverrideMinor, OverrideBeforeArchiveMinor: after.OverrideBeforeArchiveMinor,
			State: after.State, AmountMinor: after.AmountMinor,
		}
		if after.AmountMinor != before.AmountMinor {
			breakdownBefore, err := json.Marshal(toBreakdown(before))
			if err != nil {
				return err
			}
			adjustments = append(adjustments, store.CopyChargeAdjustmentsParams{
				CourseID: l.course.ID, StudentID: after.StudentID, ChargeID: after.ID, Kind: string(kind), Reason: reason,
				AmountBeforeMinor: before.AmountMinor, AmountAfterMinor: after.AmountMinor, AdjustedOn: l.today, CreatedAt: l.now,
				BreakdownBefore: breakdownBefore,
			})
		}
	}

	// Money is released first, because a constraint keeps paid_minor within amount_minor.
	if err := l.reconcileAllocations(ctx, edits); err != nil {
		return err
	}
	if err := l.queries.UpdateCharges(ctx, updates).Close(); err != nil {
		return err
	}
	_, err := l.queries.CopyChargeAdjustments(ctx, adjustments)
	return err
}
