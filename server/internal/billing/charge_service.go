package billing

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/audit"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/idempotency"
	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
)

// GetCharge returns a charge as it is now.
func (s *Service) GetCharge(ctx context.Context, id uuid.UUID) (api.LedgerCharge, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.LedgerCharge{}, err
	}
	row, err := getCharge(ctx, s.db.Queries, admin.Course.ID, id)
	return ToLedgerCharge(row.Charge, row.GroupName), err
}

// ListStudentCharges returns a student's active charges, newest first.
func (s *Service) ListStudentCharges(ctx context.Context, studentID uuid.UUID) (api.LedgerChargeList, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.LedgerChargeList{}, err
	}
	if _, err := s.db.GetLedgerStudent(ctx, store.GetLedgerStudentParams{CourseID: admin.Course.ID, ID: studentID}); err != nil {
		return api.LedgerChargeList{}, problem.NotFoundIfNoRows(err, "student")
	}
	rows, err := s.db.ListLedgerChargesOfStudent(ctx, store.ListLedgerChargesOfStudentParams{CourseID: admin.Course.ID, StudentID: studentID})
	items := []api.LedgerCharge{}
	for _, row := range slices.Backward(rows) {
		if row.Charge.State == stateActive {
			items = append(items, ToLedgerCharge(row.Charge, row.GroupName))
		}
	}
	return api.LedgerChargeList{Items: items}, err
}

// CreateCharge adds a one-off charge, once per client id. The ledger version cannot tell a retry,
// since the app reloads its preview after a lost response.
func (s *Service) CreateCharge(ctx context.Context, input api.ChargeInput) (api.LedgerEffect, error) {
	isDryRun, ledgerVersion := optional.GetOrZero(input.DryRun), input.LedgerVersion
	input.LedgerVersion = nil
	if isDryRun {
		input.ClientID = nil
	}
	return runOnLedger(ctx, s, isDryRun, func(ledger *Ledger) (api.LedgerEffect, error) {
		return idempotency.RunOnce(ctx, ledger.queries, ledger.course.ID, input.ClientID, input, func() (api.LedgerEffect, error) {
			if err := ledger.CheckVersion(ctx, input.StudentID, ledgerVersion); err != nil {
				return api.LedgerEffect{}, err
			}
			if err := ledger.createOneOffCharge(ctx, input); err != nil {
				return api.LedgerEffect{}, err
			}
			return ledger.FinishWithEffect(ctx, input.StudentID)
		})
	})
}

// AdjustCharge sets a charge's amount.
func (s *Service) AdjustCharge(ctx context.Context, id uuid.UUID, input api.ChargeAdjustmentInput) (api.LedgerEffect, error) {
	return s.runCorrection(ctx, input.DryRun, input.LedgerVersion, func(ledger *Ledger) (uuid.UUID, error) {
		row, err := getCharge(ctx, ledger.queries, ledger.course.ID, id)
		if err != nil {
			return uuid.Nil, err
		}
		reason, err := requireReason(input.Reason, input.DryRun, "reason")
		if err != nil {
			return uuid.Nil, err
		}
		return row.Charge.StudentID, ledger.adjustCharge(ctx, row, input.AmountMinor, api.ChargeAdjustmentKindManual, reason)
	})
}

// WriteOffCharge reduces a charge to the amount already paid.
func (s *Service) WriteOffCharge(ctx context.Context, id uuid.UUID, input api.LedgerCorrectionInput) (api.LedgerEffect, error) {
	return s.runCorrection(ctx, input.DryRun, input.LedgerVersion, func(ledger *Ledger) (uuid.UUID, error) {
		row, err := getCharge(ctx, ledger.queries, ledger.course.ID, id)
		if err != nil {
			return uuid.Nil, err
		}
		reason, err := requireReason(input.Reason, input.DryRun, "reason")
		if err != nil {
			return uuid.Nil, err
		}
		if getUnpaidMinor(row.Charge) == 0 {
			return uuid.Nil, problem.Conflict("charge_settled", "Nothing is owed on this charge", fmt.Sprintf("charge %s has no unpaid amount", id))
		}
		return row.Charge.StudentID, ledger.adjustCharge(ctx, row, row.Charge.PaidMinor, api.ChargeAdjustmentKindWriteOff, reason)
	})
}

func getCharge(ctx context.Context, queries *store.Queries, courseID, id uuid.UUID) (store.GetLedgerChargeRow, error) {
	row, err := queries.GetLedgerCharge(ctx, store.GetLedgerChargeParams{CourseID: courseID, ID: id})
	return row, problem.NotFoundIfNoRows(err, "charge")
}

func (l *Ledger) createOneOffCharge(ctx context.Context, input api.ChargeInput) error {
	if _, err := l.getStudent(ctx, input.StudentID); err != nil {
		return err
	}
	month := optional.GetOr(input.Month, l.today.Month())
	if month.After(l.today.Month()) {
		return problem.Invalid("month", "Choose this month or an earlier one", fmt.Sprintf("month %s is after the current month %s", month, l.today.Month()))
	}
	charge := l.buildOneOffCharge(input.StudentID, month, strings.TrimSpace(input.Description), input.AmountMinor)
	if input.GroupID != nil {
		group, err := getGroup(ctx, l.queries, l.course.ID, *input.GroupID)
		if err != nil {
			return err
		}
		charge.GroupID, charge.ShareVersionID = &group.ID, &group.ShareVersionID
	}
	l.AddAuditEntry(audit.Entry{
		Action: "charge.create", Summary: "Added a charge: " + charge.Description, StudentID: &input.StudentID, GroupID: input.GroupID,
		Changes: []audit.Change{{Label: "Amount", After: audit.Amount(input.AmountMinor)}, {Label: "Month", After: audit.Month(month)}},
	})
	return l.insertCharges(ctx, []store.Charge{charge})
}

// buildOneOffCharge returns a charge that credits the course.
func (l *Ledger) buildOneOffCharge(studentID uuid.UUID, month calendar.Month, description string, amountMinor int64) store.Charge {
	return store.Charge{
		StudentID: studentID, Kind: string(api.ChargeKindOneOff), State: stateActive,
		Month: month, PostedOn: pickEarliest(l.today, month.LastDay()), Description: description,
		FeeMinor: amountMinor, ProrationUnit: prorationUnitNone, ProratedCount: 1, ProratedTotal: 1,
	}
}

func (l *Ledger) adjustCharge(ctx context.Context, row store.GetLedgerChargeRow, amountMinor int64, kind api.ChargeAdjustmentKind, reason string) error {
	before := row.Charge
	if before.State != stateActive {
		title := "The student wasn't in the group that month. Correct the dates first."
		if before.State == stateFrozen {
			title = "This month is frozen. Remove the freeze first."
		}
		return problem.Conflict("charge_not_active", title, fmt.Sprintf("charge %s has state %s", before.ID, before.State))
	}
	if amountMinor == before.AmountMinor {
		return nil
	}
	after := before
	after.OverrideMinor, after.OverrideBeforeArchiveMinor = &amountMinor, nil
	if amountMinor == computeBreakdownAmount(before) {
		after.OverrideMinor = nil
	}

	action, verb := "charge.adjust", "Adjusted"
	if kind == api.ChargeAdjustmentKindWriteOff {
		action, verb = "charge.writeOff", "Wrote off"
	}
	l.AddAuditEntry(audit.Entry{
		Action: action, Reason: reason, StudentID: &before.StudentID, GroupID: before.GroupID,
		Summary: fmt.Sprintf("%s %s for %s", verb, ToLedgerCharge(before, row.GroupName).Title, before.Month.Format(auditMonthLayout)),
		Changes: []audit.Change{{Label: "Amount", Before: audit.Amount(before.AmountMinor), After: audit.Amount(amountMinor)}},
	})
	return l.updateCharges(ctx, []chargeEdit{{before: before, after: after}}, kind, reason)
}
