package billing

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/optional"
)

// totalChanges accumulates signed changes to the stored totals.
type totalChanges struct {
	balances map[uuid.UUID]int64
	teachers map[monthKey[uuid.UUID]]int64
	groups   map[monthKey[uuid.UUID]]groupTotal
	cash     map[monthKey[string]]cashTotal
}

// monthKey identifies a total by its month and its teacher, group or payment method.
type monthKey[Owner comparable] struct {
	owner Owner
	month calendar.Month
}

type groupTotal struct{ chargedMinor, collectedMinor int64 }

type cashTotal struct{ receivedMinor, refundedMinor, paymentCount int64 }

// The sign with which a record enters the totals, or leaves them when it is voided.
const (
	recordedSign int64 = 1
	voidedSign   int64 = -1
)

func newTotalChanges() totalChanges {
	return totalChanges{
		balances: map[uuid.UUID]int64{},
		teachers: map[monthKey[uuid.UUID]]int64{},
		groups:   map[monthKey[uuid.UUID]]groupTotal{},
		cash:     map[monthKey[string]]cashTotal{},
	}
}

func (t totalChanges) addBalance(studentID uuid.UUID, changeMinor int64) {
	t.balances[studentID] += changeMinor
}

func (t totalChanges) addCharged(charge store.Charge, changeMinor int64) {
	t.addBalance(charge.StudentID, changeMinor)
	key := monthKey[uuid.UUID]{optional.GetOrZero(charge.GroupID), charge.Month}
	total := t.groups[key]
	total.chargedMinor += changeMinor
	t.groups[key] = total
}

// addCollected takes uuid.Nil for the course itself and for no group.
func (t totalChanges) addCollected(membershipID, groupID uuid.UUID, entryDate calendar.Date, changeMinor int64) {
	if membershipID != uuid.Nil {
		t.teachers[monthKey[uuid.UUID]{membershipID, entryDate.Month()}] += changeMinor
	}
	key := monthKey[uuid.UUID]{groupID, entryDate.Month()}
	total := t.groups[key]
	total.collectedMinor += changeMinor
	t.groups[key] = total
}

func (t totalChanges) addPayment(payment store.Payment, sign int64) {
	t.addBalance(payment.StudentID, -sign*payment.AmountMinor)
	if payment.Kind == paymentKindOpeningCredit {
		return
	}
	key := monthKey[string]{payment.Method, payment.PaidOn.Month()}
	total := t.cash[key]
	total.receivedMinor += sign * payment.AmountMinor
	total.paymentCount += sign
	t.cash[key] = total
}

func (t totalChanges) addRefund(refund store.Refund, sign int64) {
	t.addBalance(refund.StudentID, sign*refund.AmountMinor)
	key := monthKey[string]{refund.Method, refund.RefundedOn.Month()}
	total := t.cash[key]
	total.refundedMinor += sign * refund.AmountMinor
	t.cash[key] = total
}

// saveTotals writes the pending changes, and returns the new balance of each student in them.
func (l *Ledger) saveTotals(ctx context.Context) (map[uuid.UUID]int64, error) {
	totals := l.pending.totals
	balances := make(map[uuid.UUID]int64, len(totals.balances))
	if len(totals.balances) == 0 {
		return balances, nil
	}
	params := store.AddLedgerTotalsParams{CourseID: l.course.ID}
	for studentID, changeMinor := range totals.balances {
		params.StudentIds = append(params.StudentIds, studentID)
		params.StudentBalances = append(params.StudentBalances, changeMinor)
	}
	for key, changeMinor := range totals.teachers {
		params.TeacherIds = append(params.TeacherIds, key.owner)
		params.TeacherMonths = append(params.TeacherMonths, key.month.FirstDay())
		params.TeacherCollected = append(params.TeacherCollected, changeMinor)
	}
	for key, total := range totals.groups {
		params.GroupIds = append(params.GroupIds, key.owner)
		params.GroupMonths = append(params.GroupMonths, key.month.FirstDay())
		params.GroupCharged = append(params.GroupCharged, total.chargedMinor)
		params.GroupCollected = append(params.GroupCollected, total.collectedMinor)
	}
	for key, total := range totals.cash {
		params.CashMethods = append(params.CashMethods, key.owner)
		params.CashMonths = append(params.CashMonths, key.month.FirstDay())
		params.CashReceived = append(params.CashReceived, total.receivedMinor)
		params.CashRefunded = append(params.CashRefunded, total.refundedMinor)
		params.CashPaymentCounts = append(params.CashPaymentCounts, total.paymentCount)
	}
	rows, err := l.queries.AddLedgerTotals(ctx, params)
	for _, row := range rows {
		balances[row.StudentID] = row.BalanceMinor
	}
	return balances, err
}
