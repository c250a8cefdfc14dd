package statement

import (
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/database/store"
)

// addBreakdowns gives each charge and adjustment the breakdown of the amount that it left the charge
// at. A charge holds its latest breakdown and an adjustment the one that it replaced, so the rows are
// walked from the newest. entries and rows correspond by index, oldest first.
func addBreakdowns(entries []api.StatementEntry, rows []store.ListStatementRowsRow) error {
	breakdowns := map[uuid.UUID]*api.ChargeBreakdown{}
	for index, row := range rows {
		if entries[index].Kind == api.StatementEntryKindCharge {
			breakdowns[row.RecordID] = toLatestBreakdown(row)
		}
	}
	for index, row := range slices.Backward(rows) {
		entry := &entries[index]
		if entry.Adjustment == nil {
			continue
		}
		// A month that is frozen or cancelled keeps a breakdown that does not explain its zero.
		if entry.Adjustment.AmountAfterMinor != 0 {
			entry.Breakdown = breakdowns[row.RecordID]
		}
		breakdowns[row.RecordID] = &api.ChargeBreakdown{}
		if err := json.Unmarshal(row.BreakdownBefore, breakdowns[row.RecordID]); err != nil {
			return fmt.Errorf("decode breakdown_before of charge %s: %w", row.RecordID, err)
		}
	}
	for index, row := range rows {
		if entries[index].Kind == api.StatementEntryKindCharge {
			entries[index].Breakdown = breakdowns[row.RecordID]
		}
	}
	return nil
}

func toLatestBreakdown(row store.ListStatementRowsRow) *api.ChargeBreakdown {
	breakdown := api.ChargeBreakdown{FeeMinor: row.FeeMinor, DiscountBasisPoints: row.DiscountBasisPoints, IsOverridden: row.IsOverridden}
	if unit := api.ChargeProrationUnit(row.ProrationUnit); unit.Valid() {
		breakdown.Proration = &api.ChargeProration{Unit: unit, Count: row.ProratedCount, Total: row.ProratedTotal}
	}
	return &breakdown
}
