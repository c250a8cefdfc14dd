package billing

import (
	"classtally/server/api"
	"classtally/server/internal/database/store"
)

// ToLedgerCharge converts a row of the charges table. groupName is unused when it has no group.
func ToLedgerCharge(charge store.Charge, groupName string) api.LedgerCharge {
	result := api.LedgerCharge{
		ID:                charge.ID,
		StudentID:         charge.StudentID,
		Kind:              api.ChargeKind(charge.Kind),
		State:             api.ChargeState(charge.State),
		Month:             charge.Month,
		Title:             charge.Description,
		Breakdown:         toBreakdown(charge),
		AmountMinor:       charge.AmountMinor,
		PaidMinor:         charge.PaidMinor,
		UnpaidMinor:       getUnpaidMinor(charge),
		CarriedFromFrozen: charge.CarriedFromFrozen,
	}
	if charge.GroupID != nil {
		result.Group = &api.NamedReference{ID: *charge.GroupID, Name: groupName}
	}
	if result.Kind == api.ChargeKindMonthly {
		result.Title = groupName
	}
	return result
}

func toBreakdown(charge store.Charge) api.ChargeBreakdown {
	breakdown := api.ChargeBreakdown{
		FeeMinor:            charge.FeeMinor,
		DiscountBasisPoints: charge.DiscountBasisPoints,
		IsOverridden:        charge.OverrideMinor != nil,
	}
	if charge.ProrationUnit != prorationUnitNone {
		breakdown.Proration = &api.ChargeProration{
			Unit: api.ChargeProrationUnit(charge.ProrationUnit), Count: charge.ProratedCount, Total: charge.ProratedTotal,
		}
	}
	return breakdown
}
