package dataset

import (
	"context"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/billing"
	"classtally/server/internal/calendar"
	"classtally/server/internal/money"
)

// How often, per student and month, each thing happens.
const (
	freezePercent     = 2
	paymentPercent    = 85
	partialPercent    = 5
	prepaymentPercent = 8
)

const (
	lastPaymentDay = 28
	// studentsPerCorrection is the number of students for each void and each refund.
	studentsPerCorrection = 100
)

type charge struct {
	id                     uuid.UUID
	sequenceNumber         int
	student                *student
	enrollment             enrollment
	month                  calendar.Month
	amountMinor, paidMinor int64
}

// ledgerGenerator plays the course's months in order.
type ledgerGenerator struct {
	*generator
	charges                                     []*charge
	sequenceNumber                              int
	frozenMonths, payments, allocations, splits *table
}

func (g *generator) generateLedger() {
	charges := g.addTable("charges", `id, course_id, sequence_number, student_id, kind, enrollment_id, group_id, share_version_id, month,
		posted_on, fee_minor, discount_basis_points, initial_amount_minor, amount_minor, paid_minor, created_at`)
	ledger := ledgerGenerator{
		generator:    g,
		frozenMonths: g.addTable("frozen_months", "course_id, enrollment_id, month, created_at"),
		payments: g.addTable("payments", `id, course_id, sequence_number, kind, client_id, request_hash, receipt_number, student_id,
			amount_minor, method, paid_on, received_by, is_split_manual, allocated_minor, created_at`),
		allocations: g.addTable("allocations", "course_id, payment_id, charge_id, amount_minor"),
		splits:      g.addTable("payment_splits", "course_id, payment_id, kind, membership_id, group_id, entry_date, amount_minor"),
	}
	for month := g.FirstMonth; !month.After(g.CurrentMonth); month = month.AddMonths(1) {
		ledger.postMonth(month)
		ledger.takePayments(month)
	}
	for _, charge := range ledger.charges {
		group, firstDay := charge.enrollment.group, charge.month.FirstDay()
		charges.addRow(charge.id, g.ID, charge.sequenceNumber, charge.student.id, "monthly", charge.enrollment.id, group.GroupID,
			group.shareVersionID, charge.month, firstDay, group.feeMinor, charge.student.discountBasisPoints,
			charge.amountMinor, charge.amountMinor, charge.paidMinor, toInstant(firstDay))
	}
	g.addTable("course_ledgers", "course_id, last_receipt_number, posted_month").addRow(g.ID, len(ledger.payments.rows), g.CurrentMonth)
}

func (l *ledgerGenerator) postMonth(month calendar.Month) {
	for _, student := range l.students {
		isFrozen := l.rollPercent(freezePercent)
		for _, enrollment := range student.enrollments {
			if isFrozen {
				l.frozenMonths.addRow(l.ID, enrollment.id, month, toInstant(month.FirstDay()))
				continue
			}
			l.sequenceNumber++
			charge := &charge{
				id: createID(), sequenceNumber: l.sequenceNumber, student: student, enrollment: enrollment, month: month,
				amountMinor: money.ComputeCharge(enrollment.group.feeMinor, student.discountBasisPoints, 1, 1),
			}
			l.charges, student.unpaidCharges = append(l.charges, charge), append(student.unpaidCharges, charge)
		}
	}
}

// takePayments records the month's payments by date, so that receipt numbers follow the dates.
func (l *ledgerGenerator) takePayments(month calendar.Month) {
	dayCount := min(lastPaymentDay, l.today.DaysSince(month.FirstDay())+1)
	payersByDay := make([][]*student, dayCount)
	for _, student := range l.students {
		if len(student.unpaidCharges) > 0 && l.rollPercent(paymentPercent) {
			day := l.random.IntN(dayCount)
			payersByDay[day] = append(payersByDay[day], student)
		}
	}
	for day, payers := range payersByDay {
		for _, student := range payers {
			l.takePayment(student, month.FirstDay().AddDays(day))
		}
	}
}

// takePayment pays the whole debt or half of it. Only a payment of the current month leaves credit,
// which the next run of the monthly job then has to allocate.
func (l *ledgerGenerator) takePayment(student *student, date calendar.Date) {
	var allocatedMinor, creditMinor int64
	for _, charge := range student.unpaidCharges {
		allocatedMinor += charge.amountMinor - charge.paidMinor
	}
	if l.rollPercent(partialPercent) {
		allocatedMinor = (allocatedMinor + 1) / 2
	} else if date.Month() == l.CurrentMonth && l.rollPercent(prepaymentPercent) {
		creditMinor = student.enrollments[0].group.feeMinor
		l.prepayingStudentIDs = append(l.prepayingStudentIDs, student.id)
	}

	paymentID := createID()
	l.sequenceNumber++
	l.paymentIDs = append(l.paymentIDs, paymentID)
	l.payments.addRow(paymentID, l.ID, l.sequenceNumber, "payment", paymentID.String(), []byte{}, len(l.paymentIDs), student.id,
		allocatedMinor+creditMinor, pickRandom(l.generator, "cash", "cash", "card", "transfer"), date, l.Admin.ID, false, allocatedMinor, toInstant(date))

	var creditGroups []money.WeightedShares
	for _, enrollment := range student.enrollments {
		creditGroups = append(creditGroups, money.WeightedShares{GroupShares: enrollment.group.GroupShares, AmountMinor: enrollment.group.feeMinor})
	}
	split := money.ComputeSplit(l.allocate(student, paymentID, allocatedMinor), creditMinor, creditGroups)
	for _, key := range split.SortKeys() {
		l.splits.addRow(l.ID, paymentID, "payment", key.Recipient.MembershipID, key.GroupID, date, split[key])
	}
}

func (l *ledgerGenerator) allocate(student *student, paymentID uuid.UUID, remainingMinor int64) []money.WeightedShares {
	var allocations []money.WeightedShares
	for remainingMinor > 0 {
		charge := student.unpaidCharges[0]
		amountMinor := min(remainingMinor, charge.amountMinor-charge.paidMinor)
		charge.paidMinor += amountMinor
		remainingMinor -= amountMinor
		if charge.paidMinor == charge.amountMinor {
			student.unpaidCharges = student.unpaidCharges[1:]
		}
		l.allocations.addRow(l.ID, paymentID, charge.id, amountMinor)
		allocations = append(allocations, money.WeightedShares{GroupShares: charge.enrollment.group.GroupShares, AmountMinor: amountMinor})
	}
	return allocations
}

// makeCorrections voids and refunds a few payments through the real service.
func (g *generator) makeCorrections(ctx context.Context, service *billing.Service) error {
	admin := access.Member{ID: g.Admin.ID, Role: api.RoleAdmin, Course: access.Course{ID: g.ID, Currency: "USD", Location: time.UTC}}
	ctx = access.WithPrincipal(ctx, access.Principal{UserID: new(uuid.Nil), Member: &admin})
	correctionCount := g.size.StudentCount / studentsPerCorrection

	// Refunds come first, because a void would use up the student's credit.
	for _, studentID := range g.prepayingStudentIDs[:min(correctionCount, len(g.prepayingStudentIDs))] {
		input := api.RefundInput{ClientID: new(studentID.String()), StudentID: studentID, AmountMinor: new(int64(1000)), Method: api.PaymentMethodCash}
		if _, err := service.RecordRefund(ctx, input); err != nil {
			return err
		}
	}
	// The older half of the payments has no refund, which would block a void.
	for _, index := range g.random.Perm(len(g.paymentIDs) / 2)[:correctionCount] {
		if _, err := service.VoidPayment(ctx, g.paymentIDs[index], api.LedgerCorrectionInput{Reason: new("Entered twice")}); err != nil {
			return err
		}
	}
	return nil
}
