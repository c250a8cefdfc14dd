package billing

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
)

// GroupChange says what a save of a group changed, and from when.
type GroupChange struct {
	IsFeeChanged     bool
	AreSharesChanged bool
	Timing           api.ChangeTiming
}

// GetFirstMonth returns the first month whose charges a change made today applies to.
func GetFirstMonth(timing api.ChangeTiming, today calendar.Date) calendar.Month {
	if timing == api.ChangeTimingNextMonth {
		return today.Month().AddMonths(1)
	}
	return today.Month()
}

// ApplyGroupChange follows the save of a group's fee or shares. It gives the changed values to the
// charges from the chosen month on, keeping their proration and any typed amount. Next month has
// charges only after a change of time zone, or when another replica's clock is ahead.
//
// A value that did not change is left alone, because the group may hold one that was saved for
// next month.
func (l *Ledger) ApplyGroupChange(ctx context.Context, groupID uuid.UUID, change GroupChange) error {
	group, err := getGroup(ctx, l.queries, l.course.ID, groupID)
	if err != nil {
		return err
	}
	// Credit follows the current fee and shares, so a payment preview is stale with either timing.
	enrollments, err := l.listGroupEnrollments(ctx, groupID)
	if err != nil {
		return err
	}
	for _, enrollment := range enrollments {
		l.markUnsettled(enrollment.StudentID)
	}

	charges, err := l.queries.ListMonthlyChargesOfGroup(ctx, store.ListMonthlyChargesOfGroupParams{
		CourseID: l.course.ID, GroupID: groupID, Month: GetFirstMonth(change.Timing, l.today),
	})
	if err != nil {
		return err
	}
	return l.editCharges(ctx, charges, api.ChargeAdjustmentKindFeeChange, func(charge *store.Charge) {
		if change.IsFeeChanged {
			charge.FeeMinor = group.MonthlyFeeMinor
		}
		if change.AreSharesChanged {
			charge.ShareVersionID = &group.ShareVersionID
		}
	})
}

// ApplyDiscountChange follows the save of a student's discount, as ApplyGroupChange does a group's.
func (l *Ledger) ApplyDiscountChange(ctx context.Context, studentID uuid.UUID, timing api.ChangeTiming) error {
	students, err := l.loadStudents(ctx, []uuid.UUID{studentID})
	if err != nil {
		return err
	}
	l.markUnsettled(studentID)
	charges, err := l.queries.ListMonthlyChargesOfStudent(ctx, store.ListMonthlyChargesOfStudentParams{
		CourseID: l.course.ID, StudentID: studentID, Month: GetFirstMonth(timing, l.today),
	})
	if err != nil {
		return err
	}
	return l.editCharges(ctx, charges, api.ChargeAdjustmentKindDiscountChange, func(charge *store.Charge) {
		charge.DiscountBasisPoints = students[studentID].DiscountBasisPoints
	})
}

func (l *Ledger) editCharges(ctx context.Context, charges []store.Charge, kind api.ChargeAdjustmentKind, edit func(charge *store.Charge)) error {
	edits := make([]chargeEdit, len(charges))
	for index, charge := range charges {
		edits[index] = chargeEdit{before: charge, after: charge}
		edit(&edits[index].after)
	}
	return l.updateCharges(ctx, edits, kind, "")
}

// GetGroupChargeStatus describes the charges that ApplyGroupChange recomputes from month on.
func GetGroupChargeStatus(ctx context.Context, queries *store.Queries, courseID, groupID uuid.UUID, month calendar.Month) (api.MonthChargeStatus, error) {
	charges, err := queries.ListMonthlyChargesOfGroup(ctx, store.ListMonthlyChargesOfGroupParams{CourseID: courseID, GroupID: groupID, Month: month})
	return summarizeCharges(charges), err
}

// GetStudentChargeStatus describes the charges that ApplyDiscountChange recomputes from month on.
func GetStudentChargeStatus(ctx context.Context, queries *store.Queries, courseID, studentID uuid.UUID, month calendar.Month) (api.MonthChargeStatus, error) {
	charges, err := queries.ListMonthlyChargesOfStudent(ctx, store.ListMonthlyChargesOfStudentParams{CourseID: courseID, StudentID: studentID, Month: month})
	return summarizeCharges(charges), err
}

func summarizeCharges(charges []store.Charge) api.MonthChargeStatus {
	var status api.MonthChargeStatus
	for _, charge := range charges {
		if charge.State == stateActive {
			status.ChargeCount++
		}
		status.HasPayments = status.HasPayments || charge.PaidMinor > 0
	}
	return status
}
