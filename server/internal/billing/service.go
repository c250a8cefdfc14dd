package billing

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
)

// Service holds the HTTP operations on the ledger, all of them for admins, and the monthly job.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// PostDueCharges posts the monthly charges of every course in which a month has begun. It may run
// at any time and on several replicas, and one course's failure does not stop the others.
func (s *Service) PostDueCharges(ctx context.Context) error {
	now := s.clock.Now()
	// No time zone is a whole day ahead of UTC.
	candidates, err := s.db.ListCoursesPostedBefore(ctx, calendar.DateOf(now, time.UTC).AddDays(1).Month())
	failures := []error{err}
	for _, candidate := range candidates {
		course, err := access.NewCourse(candidate.Course)
		if err == nil {
			err = commitDueCharges(ctx, s.db, course, candidate.PostedMonth, now)
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}

// runOnLedger runs operation, which concerns one student, on the locked ledger of the admin who calls.
func runOnLedger[Result any](ctx context.Context, s *Service, isDryRun bool, operation func(ledger *Ledger) (Result, error)) (result Result, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return result, err
	}
	now := s.clock.Now()
	err = RunOrPreview(ctx, s.db, admin.Course, now, isDryRun, func(queries *store.Queries) error {
		ledger, err := Begin(ctx, queries, admin, now)
		if err != nil {
			return err
		}
		if err := queries.ReuseQueryPlans(ctx); err != nil {
			return err
		}
		result, err = operation(ledger)
		return err
	})
	return result, err
}

// runCorrection makes or previews a change to one student's ledger. change returns that student.
func (s *Service) runCorrection(ctx context.Context, dryRun *bool, ledgerVersion *int64, change func(ledger *Ledger) (uuid.UUID, error)) (api.LedgerEffect, error) {
	return runOnLedger(ctx, s, optional.GetOrZero(dryRun), func(ledger *Ledger) (api.LedgerEffect, error) {
		studentID, err := change(ledger)
		if err != nil {
			return api.LedgerEffect{}, err
		}
		if err := ledger.CheckVersion(ctx, studentID, ledgerVersion); err != nil {
			return api.LedgerEffect{}, err
		}
		return ledger.FinishWithEffect(ctx, studentID)
	})
}

// requireReason lets a preview go without a reason, since it is shown before the admin types one.
func requireReason(reason *string, dryRun *bool, field string) (string, error) {
	text := strings.TrimSpace(optional.GetOrZero(reason))
	if text == "" && !optional.GetOrZero(dryRun) {
		return "", problem.Invalid(field, "Enter a reason", fmt.Sprintf("%s is required unless dryRun is true", field))
	}
	return text, nil
}
