package billing

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
	"classtally/server/internal/optional"
)

// CreateEnrollment adds a student to a group.
func (s *Service) CreateEnrollment(ctx context.Context, input api.EnrollmentInput) (api.LedgerEffect, error) {
	return s.runCorrection(ctx, input.DryRun, input.LedgerVersion, func(ledger *Ledger) (uuid.UUID, error) {
		_, err := ledger.CreateEnrollments(ctx, []NewEnrollment{{
			StudentID: input.StudentID, GroupID: input.GroupID, StartDate: input.StartDate,
			FirstBillingMonth: input.FirstBillingMonth, Pricing: input.Pricing,
		}})
		return input.StudentID, err
	})
}

// EndEnrollment takes a student out of a group.
func (s *Service) EndEnrollment(ctx context.Context, id uuid.UUID, input api.EnrollmentEndInput) (api.LedgerEffect, error) {
	return s.runCorrection(ctx, input.DryRun, input.LedgerVersion, func(ledger *Ledger) (uuid.UUID, error) {
		enrollment, err := ledger.getEnrollment(ctx, id)
		if err != nil {
			return uuid.Nil, err
		}
		return enrollment.StudentID, ledger.EndEnrollment(ctx, id, input.EndDate, input.Pricing)
	})
}

// TransferEnrollment moves a student to another group.
func (s *Service) TransferEnrollment(ctx context.Context, id uuid.UUID, input api.EnrollmentTransferInput) (api.LedgerEffect, error) {
	return s.runCorrection(ctx, input.DryRun, input.LedgerVersion, func(ledger *Ledger) (uuid.UUID, error) {
		enrollment, err := ledger.getEnrollment(ctx, id)
		if err != nil {
			return uuid.Nil, err
		}
		return enrollment.StudentID, ledger.transferEnrollment(ctx, enrollment, input)
	})
}

// UpdateEnrollmentDates corrects when a student joined or left.
func (s *Service) UpdateEnrollmentDates(ctx context.Context, id uuid.UUID, input api.EnrollmentDatesInput) (api.LedgerEffect, error) {
	return s.runCorrection(ctx, input.DryRun, input.LedgerVersion, func(ledger *Ledger) (uuid.UUID, error) {
		enrollment, err := ledger.getEnrollment(ctx, id)
		if err != nil {
			return uuid.Nil, err
		}
		return enrollment.StudentID, ledger.correctEnrollmentDates(ctx, enrollment, input)
	})
}

// FreezeMonth freezes a student's month.
func (s *Service) FreezeMonth(ctx context.Context, studentID uuid.UUID, input api.FreezeInput) (api.LedgerEffect, error) {
	return s.runCorrection(ctx, input.DryRun, input.LedgerVersion, func(ledger *Ledger) (uuid.UUID, error) {
		return studentID, ledger.FreezeMonth(ctx, studentID, input.Month, optional.GetOrZero(input.EnrollmentIds))
	})
}

// UnfreezeMonth removes the freeze of a student's month.
func (s *Service) UnfreezeMonth(ctx context.Context, studentID uuid.UUID, input api.FreezeInput) (api.LedgerEffect, error) {
	return s.runCorrection(ctx, input.DryRun, input.LedgerVersion, func(ledger *Ledger) (uuid.UUID, error) {
		return studentID, ledger.UnfreezeMonth(ctx, studentID, input.Month, optional.GetOrZero(input.EnrollmentIds))
	})
}

// QuoteEnrollment prices the first or last month in a group at its current fee, without a student.
func (s *Service) QuoteEnrollment(ctx context.Context, input api.EnrollmentQuoteInput) (api.EnrollmentQuote, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.EnrollmentQuote{}, err
	}
	group, err := getGroup(ctx, s.db.Queries, admin.Course.ID, input.GroupID)
	if err != nil {
		return api.EnrollmentQuote{}, err
	}
	slots, err := loadSlots(ctx, s.db.Queries, admin.Course.ID, []uuid.UUID{group.ID})
	if err != nil {
		return api.EnrollmentQuote{}, err
	}
	today := admin.Course.DateOf(s.clock.Now())
	enrollment := buildEnrollment(uuid.Nil, group.ID, input.StartDate, today)
	if err := setFirstBillingMonth(&enrollment, input.FirstBillingMonth, today); err != nil {
		return api.EnrollmentQuote{}, err
	}
	if err := setEndDate(&enrollment, input.EndDate); err != nil {
		return api.EnrollmentQuote{}, err
	}

	charge := store.Charge{
		Month: enrollment.FirstBillingMonth, FeeMinor: group.MonthlyFeeMinor, DiscountBasisPoints: input.DiscountBasisPoints,
		ProrationUnit: prorationUnitNone,
	}
	quote := api.EnrollmentQuote{FullMinor: money.ComputeCharge(charge.FeeMinor, charge.DiscountBasisPoints, 1, 1)}
	if input.EndDate != nil {
		charge.Month, enrollment.FirstBillingMonth = input.EndDate.Month(), input.EndDate.Month()
	} else {
		for month := charge.Month; month.Before(today.Month()); month = month.AddMonths(1) {
			quote.LaterMonthCount++
		}
	}
	if period := getBilledPeriod(enrollment, charge.Month); period.isBilled {
		setProration(&charge, period, slots[group.ID])
		quote.ProratedMinor = computeBreakdownAmount(charge)
	}
	quote.Month, quote.Breakdown = charge.Month, toBreakdown(charge)
	return quote, nil
}
