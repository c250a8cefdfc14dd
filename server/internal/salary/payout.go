package salary

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/audit"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/idempotency"
	"classtally/server/internal/money"
	"classtally/server/internal/problem"
	"classtally/server/internal/realtime"
)

const monthLayout = "January 2006"

// RecordPayout records a payout, or returns the one that input.ClientID already recorded. Only an
// admin may call it.
func (s *Service) RecordPayout(ctx context.Context, input api.SalaryPayoutInput) (payout api.SalaryPayout, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return payout, err
	}
	now := s.clock.Now()
	err = s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		// Without the lock, two payouts could both pass the limit.
		if err := queries.LockCourseStaff(ctx, admin.Course.ID); err != nil {
			return err
		}
		payoutID, err := findOrCreatePayout(ctx, queries, admin, now, input)
		if err != nil {
			return err
		}
		payout, err = getPayout(ctx, queries, admin.Course.ID, payoutID)
		return err
	})
	return payout, err
}

func findOrCreatePayout(
	ctx context.Context, queries *store.Queries, admin access.Member, now time.Time, input api.SalaryPayoutInput,
) (uuid.UUID, error) {
	requestHash, err := idempotency.HashRequest(input)
	if err != nil {
		return uuid.Nil, err
	}
	existing, err := queries.GetSalaryPayoutByClientID(ctx, store.GetSalaryPayoutByClientIDParams{
		CourseID: admin.Course.ID, ClientID: input.ClientID,
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return createPayout(ctx, queries, admin, now, input, requestHash)
	}
	if err != nil {
		return uuid.Nil, err
	}
	return existing.ID, idempotency.CheckRepeat(input.ClientID, existing.RequestHash, requestHash)
}

func createPayout(
	ctx context.Context, queries *store.Queries, admin access.Member, now time.Time, input api.SalaryPayoutInput, requestHash []byte,
) (uuid.UUID, error) {
	salary, _, err := loadSalary(ctx, queries, admin.Course.ID, input.MembershipID, input.Month)
	if err != nil {
		return uuid.Nil, err
	}
	if err := validatePayoutDates(input, admin.Course.DateOf(now)); err != nil {
		return uuid.Nil, err
	}
	isOverride := input.AmountMinor > salary.RemainingMinor
	if isOverride && !input.IsOverrideConfirmed {
		return uuid.Nil, newLimitProblem(salary, input.AmountMinor, admin.Course.Currency)
	}

	note := strings.TrimSpace(input.Note)
	payoutID, err := queries.CreateSalaryPayout(ctx, store.CreateSalaryPayoutParams{
		CourseID: admin.Course.ID, ClientID: input.ClientID, RequestHash: requestHash,
		MembershipID: input.MembershipID, Month: input.Month, AmountMinor: input.AmountMinor,
		Method: string(input.Method), PaidOn: input.PaidOn, Note: note,
		IsOverride: isOverride, HandedOverBy: admin.ID, CreatedAt: now,
	})
	if err != nil {
		return uuid.Nil, err
	}
	summary := fmt.Sprintf("Paid %s for %s", salary.Teacher.Name, input.Month.Format(monthLayout))
	if isOverride {
		summary += ", above the salary"
	}
	return payoutID, recordPayoutChange(ctx, queries, admin, salary, input.AmountMinor,
		audit.Entry{Time: now, Action: "payout.record", Summary: summary, Reason: note})
}

func validatePayoutDates(input api.SalaryPayoutInput, today calendar.Date) error {
	if input.PaidOn.After(today) {
		return problem.Invalid("paidOn", "The date can't be in the future",
			fmt.Sprintf("paidOn %s is after today %s", input.PaidOn, today))
	}
	if input.Month.After(today.Month()) {
		return problem.Invalid("month", "This month has not begun yet",
			fmt.Sprintf("month %s is after the current month %s", input.Month, today.Month()))
	}
	return nil
}

func newLimitProblem(salary api.Salary, amountMinor int64, currencyCode string) error {
	title := fmt.Sprintf("%s earned %s for %s and has been paid %s. This payout goes %s above the salary.",
		salary.Teacher.Name, money.Format(salary.EarnedMinor, currencyCode), salary.Month.Format(monthLayout),
		money.Format(salary.PaidMinor, currencyCode), money.Format(amountMinor-salary.RemainingMinor, currencyCode))
	return problem.Conflict("payout_exceeds_salary", title,
		fmt.Sprintf("amountMinor %d exceeds remainingMinor %d and isOverrideConfirmed is false", amountMinor, salary.RemainingMinor))
}

// GetPayoutByClientID returns the payout that clientID recorded. It takes RecordPayout's lock, so
// that it waits for a save that is still running instead of reporting it as lost. Only an admin may
// call it.
func (s *Service) GetPayoutByClientID(ctx context.Context, clientID string) (payout api.SalaryPayout, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return payout, err
	}
	err = s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		if err := queries.LockCourseStaff(ctx, admin.Course.ID); err != nil {
			return err
		}
		row, err := queries.GetSalaryPayoutByClientID(ctx, store.GetSalaryPayoutByClientIDParams{CourseID: admin.Course.ID, ClientID: clientID})
		if err != nil {
			return problem.NotFoundIfNoRows(err, "payout")
		}
		payout, err = getPayout(ctx, queries, admin.Course.ID, row.ID)
		return err
	})
	return payout, err
}

// VoidPayout excludes a payout from every total. Voiding it again changes nothing. Only an admin
// may call it.
func (s *Service) VoidPayout(ctx context.Context, payoutID uuid.UUID, reason string) (payout api.SalaryPayout, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return payout, err
	}
	now, courseID, reason := s.clock.Now(), admin.Course.ID, strings.TrimSpace(reason)
	err = s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		if err := queries.LockCourseStaff(ctx, courseID); err != nil {
			return err
		}
		if payout, err = getPayout(ctx, queries, courseID, payoutID); err != nil || payout.VoidReason != nil {
			return err
		}
		salary, _, err := loadSalary(ctx, queries, courseID, payout.Teacher.ID, payout.Month)
		if err != nil {
			return err
		}
		err = queries.VoidSalaryPayout(ctx, store.VoidSalaryPayoutParams{CourseID: courseID, ID: payoutID, VoidedAt: now, VoidReason: reason})
		if err != nil {
			return err
		}
		payout.VoidReason = &reason
		return recordPayoutChange(ctx, queries, admin, salary, -payout.AmountMinor, audit.Entry{
			Time: now, Action: "payout.void", Reason: reason,
			Summary: fmt.Sprintf("Voided a payout to %s for %s", payout.Teacher.Name, payout.Month.Format(monthLayout)),
		})
	})
	return payout, err
}

// recordPayoutChange audits and publishes a change of paidChangeMinor to the salary before.
func recordPayoutChange(
	ctx context.Context, queries *store.Queries, admin access.Member, before api.Salary, paidChangeMinor int64, entry audit.Entry,
) error {
	entry.CourseID, entry.ActorID, entry.MembershipID = admin.Course.ID, &admin.ID, &before.Teacher.ID
	entry.Changes = []audit.Change{
		{Label: "Paid out", Before: audit.Amount(before.PaidMinor), After: audit.Amount(before.PaidMinor + paidChangeMinor)},
	}
	if err := audit.Record(ctx, queries, entry); err != nil {
		return err
	}
	return realtime.Publish(ctx, queries,
		realtime.Event{CourseID: admin.Course.ID, Topic: realtime.TopicSalaries, MembershipID: &before.Teacher.ID})
}

func getPayout(ctx context.Context, queries *store.Queries, courseID, payoutID uuid.UUID) (api.SalaryPayout, error) {
	row, err := queries.GetSalaryPayout(ctx, store.GetSalaryPayoutParams{CourseID: courseID, ID: payoutID})
	return toPayout(row), problem.NotFoundIfNoRows(err, "payout")
}

func listPayouts(
	ctx context.Context, queries *store.Queries, courseID, membershipID uuid.UUID, month calendar.Month,
) ([]api.SalaryPayout, error) {
	rows, err := queries.ListSalaryPayouts(ctx, store.ListSalaryPayoutsParams{CourseID: courseID, MembershipID: membershipID, Month: month})
	payouts := make([]api.SalaryPayout, len(rows))
	for index, row := range rows {
		payouts[index] = toPayout(store.GetSalaryPayoutRow(row))
	}
	return payouts, err
}

func toPayout(row store.GetSalaryPayoutRow) api.SalaryPayout {
	payout := row.SalaryPayout
	return api.SalaryPayout{
		ID:               payout.ID,
		Teacher:          api.NamedReference{ID: payout.MembershipID, Name: row.TeacherName},
		Month:            payout.Month,
		AmountMinor:      payout.AmountMinor,
		Method:           api.PaymentMethod(payout.Method),
		PaidOn:           payout.PaidOn,
		Note:             payout.Note,
		IsOverride:       payout.IsOverride,
		HandedOverByName: row.HandedOverByName,
		VoidReason:       payout.VoidReason,
	}
}
