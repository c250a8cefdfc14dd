package billing

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
)

// ImportRow is a new student's group and opening balance. A student may have one row per group.
type ImportRow struct {
	StudentID uuid.UUID
	GroupID   *uuid.UUID
	// OpeningBalanceMinor is debt when positive, and credit when negative.
	OpeningBalanceMinor int64
}

// ImportRows enrolls new students from the first day of this month, and records their opening
// balances. Billing begins this month in full, or next month when the balances include this one.
// It writes no audit entry: the importer writes one for the whole file.
func (l *Ledger) ImportRows(ctx context.Context, rows []ImportRow, balanceIncludesCurrentMonth bool) error {
	firstBillingMonth := l.today.Month()
	if balanceIncludesCurrentMonth {
		firstBillingMonth = firstBillingMonth.AddMonths(1)
	}
	write := newEnrollmentWrite()
	for _, row := range rows {
		if row.GroupID != nil {
			enrollment := buildEnrollment(row.StudentID, *row.GroupID, l.today.Month().FirstDay(), l.today)
			enrollment.FirstBillingMonth = firstBillingMonth
			write.inserts = append(write.inserts, enrollment)
		}
	}
	roster, err := l.writeEnrollments(ctx, write)
	if err != nil {
		return err
	}
	if err := l.insertOpeningDebts(ctx, rows, roster, firstBillingMonth.AddMonths(-1)); err != nil {
		return err
	}
	return l.insertOpeningCredits(ctx, rows)
}

func (l *Ledger) insertOpeningDebts(ctx context.Context, rows []ImportRow, roster roster, month calendar.Month) error {
	var charges []store.Charge
	for _, row := range rows {
		if row.OpeningBalanceMinor <= 0 {
			continue
		}
		charge := l.buildOneOffCharge(row.StudentID, month, "Opening debt", row.OpeningBalanceMinor)
		charge.Kind = string(api.ChargeKindOpeningDebt)
		if row.GroupID != nil {
			charge.GroupID, charge.ShareVersionID = row.GroupID, new(roster.groups[*row.GroupID].ShareVersionID)
		}
		charges = append(charges, charge)
	}
	return l.insertCharges(ctx, charges)
}

func (l *Ledger) insertOpeningCredits(ctx context.Context, rows []ImportRow) error {
	var payments []store.CopyOpeningCreditsParams
	var splits []splitEntries
	for _, row := range rows {
		if row.OpeningBalanceMinor >= 0 {
			continue
		}
		id, amountMinor := createID(), -row.OpeningBalanceMinor
		l.pending.totals.addBalance(row.StudentID, -amountMinor)
		l.markUnsettled(row.StudentID)
		payments = append(payments, store.CopyOpeningCreditsParams{
			ID: id, CourseID: l.course.ID, Kind: paymentKindOpeningCredit,
			// The contract allows no colon in a client's id, so no request can match this one.
			ClientID: "import:" + id.String(), RequestHash: []byte{},
			StudentID: row.StudentID, AmountMinor: amountMinor, Method: string(api.PaymentMethodTransfer),
			PaidOn: l.today, ReceivedBy: *l.actorID, IsSplitManual: true, CreatedAt: l.now,
		})
		splits = append(splits, splitEntries{paymentID: id, kind: entryKindPayment, date: l.today, amounts: money.Split{{}: amountMinor}})
	}
	if _, err := l.queries.CopyOpeningCredits(ctx, payments); err != nil {
		return err
	}
	return l.insertSplitEntries(ctx, splits...)
}
