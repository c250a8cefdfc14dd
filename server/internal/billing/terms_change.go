package billing

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
)

// ApplyGroupChange follows the save of a group's fee or shares. For this month, it gives the
// month's charges the group's current values, keeping their proration and any typed amount.
func (l *Ledger) ApplyGroupChange(ctx context.Context, groupID uuid.UUID, timing api.ChangeTiming) error {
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
	if timing != api.ChangeTimingThisMonth {
		return nil
	}

	charges, err := l.queries.ListMonthlyChargesOfGroup(ctx, store.ListMonthlyChargesOfGroupParams{CourseID: l.course.ID, GroupID: groupID, Month: l.postedMonth})
	if err != nil {
		return err
	}
	return l.editCharges(ctx, charges, api.ChargeAdjustmentKindFeeChange, func(charge *store.Charge) {
		charge.FeeMinor, charge.ShareVersionID = group.MonthlyFeeMinor, &group.ShareVersionID
	})
}

// ApplyDiscountChange follows the save of a student's discount, as ApplyGroupChange does a group's.
func (l *Ledger) ApplyDiscountChange(ctx context.Context, studentID uuid.UUID, timing api.ChangeTiming) error {
	students, err := l.loadStudents(ctx, []uuid.UUID{studentID})
	if err != nil {
		return err
	}
	l.markUnsettled(studentID)
	if timing != api.ChangeTimingThisMonth {
		return nil
	}
	charges, err := l.queries.ListMonthlyChargesOfStudent(ctx, store.ListMonthlyChargesOfStudentParams{CourseID: l.course.ID, StudentID: studentID, Month: l.postedMonth})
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

// GetGroupChargeStatus describes the charges that ApplyGroupChange recomputes in month.
func GetGroupChargeStatus(ctx context.Context, queries *store.Queries, courseID, groupID uuid.UUID, month calendar.Month) (api.MonthChargeStatus, error) {
	charges, err := queries.ListMonthlyChargesOfGroup(ctx, store.ListMonthlyChargesOfGroupParams{CourseID: courseID, GroupID: groupID, Month: month})
	return summarizeCharges(charges), err
}

// GetStudentChargeStatus describes the charges that ApplyDiscountChange recomputes in month.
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
