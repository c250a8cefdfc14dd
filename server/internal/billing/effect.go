package billing

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
	"classtally/server/internal/optional"
)

// FinishWithEffect calls Finish, and returns what the changes did to one student and to each teacher.
func (l *Ledger) FinishWithEffect(ctx context.Context, studentID uuid.UUID) (api.LedgerEffect, error) {
	student, err := l.getStudent(ctx, studentID)
	if err != nil {
		return api.LedgerEffect{}, err
	}
	// Finish adds to these maps before it replaces them.
	totals, chargesBefore := l.pending.totals, l.pending.chargesBefore
	if err := l.Finish(ctx); err != nil {
		return api.LedgerEffect{}, err
	}
	charges, err := l.listChargeChanges(ctx, studentID, chargesBefore)
	if err != nil {
		return api.LedgerEffect{}, err
	}
	teachers, err := l.listTeacherChanges(ctx, totals.teachers)
	if err != nil {
		return api.LedgerEffect{}, err
	}
	return api.LedgerEffect{
		LedgerVersion:      student.LedgerVersion,
		BalanceBeforeMinor: student.BalanceMinor,
		BalanceAfterMinor:  student.BalanceMinor + totals.balances[studentID],
		Charges:            charges,
		Teachers:           teachers,
	}, nil
}

// snapshotCharge keeps the first known state of a charge that is about to change.
func (l *Ledger) snapshotCharge(charge store.Charge) {
	if _, hasSnapshot := l.pending.chargesBefore[charge.ID]; !hasSnapshot {
		l.pending.chargesBefore[charge.ID] = &charge
	}
}

func (l *Ledger) listChargeChanges(ctx context.Context, studentID uuid.UUID, chargesBefore map[uuid.UUID]*store.Charge) ([]api.LedgerChargeChange, error) {
	rows, err := l.queries.ListLedgerChargesOfStudent(ctx, store.ListLedgerChargesOfStudentParams{CourseID: l.course.ID, StudentID: studentID})
	changes := []api.LedgerChargeChange{}
	for _, row := range rows {
		snapshot, hasSnapshot := chargesBefore[row.Charge.ID]
		before, after := optional.GetOrZero(snapshot), row.Charge
		if hasSnapshot && (before.State != after.State || before.AmountMinor != after.AmountMinor || before.PaidMinor != after.PaidMinor) {
			changes = append(changes, api.LedgerChargeChange{
				Charge:            ToLedgerCharge(after, row.GroupName),
				IsNew:             snapshot == nil,
				AmountBeforeMinor: before.AmountMinor,
				PaidBeforeMinor:   before.PaidMinor,
			})
		}
	}
	return changes, err
}

func (l *Ledger) listTeacherChanges(ctx context.Context, collectedChanges map[monthKey[uuid.UUID]]int64) ([]api.LedgerTeacherChange, error) {
	params := store.ListTeacherMonthRatesParams{CourseID: l.course.ID}
	for key := range collectedChanges {
		params.MembershipIds = append(params.MembershipIds, key.owner)
		params.Months = append(params.Months, key.month.FirstDay())
	}
	rows, err := l.queries.ListTeacherMonthRates(ctx, params)
	changes := []api.LedgerTeacherChange{}
	for _, row := range rows {
		changeMinor := collectedChanges[monthKey[uuid.UUID]{row.ID, row.Month}]
		if changeMinor == 0 {
			continue
		}
		// A salary is rounded once per month, so its change is a difference of two salaries.
		salaryBeforeMinor := money.ApplyRate(row.CollectedMinor-changeMinor, row.RateBasisPoints)
		changes = append(changes, api.LedgerTeacherChange{
			Teacher:              api.NamedReference{ID: row.ID, Name: row.DisplayName},
			Month:                row.Month,
			CollectedChangeMinor: changeMinor,
			SalaryChangeMinor:    money.ApplyRate(row.CollectedMinor, row.RateBasisPoints) - salaryBeforeMinor,
		})
	}
	return changes, err
}
