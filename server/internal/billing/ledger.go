// Package billing makes every write to a student's ledger: enrollments, freezes, charges, payments,
// refunds and splits. docs/money-rules.md states the rules.
//
// Every write has the same three steps, in one transaction. Begin locks the course's ledger and
// posts the charges that are due. Methods of Ledger make the change. Finish allocates credit, moves
// splits, updates the stored totals, writes the audit log and publishes the events.
package billing

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"classtally/server/internal/access"
	"classtally/server/internal/audit"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// Ledger is a course's ledger, locked for the rest of one transaction.
type Ledger struct {
	queries *store.Queries
	course  access.Course
	// actorID is nil for the monthly job.
	actorID *uuid.UUID
	now     time.Time
	today   calendar.Date
	// postedMonth is today's month, or a later one when another replica's clock is ahead.
	postedMonth calendar.Month
	pending     pendingWork
}

// pendingWork is what the changes since Begin leave for Finish.
type pendingWork struct {
	totals totalChanges
	// unsettledStudents may have credit beside an unpaid charge.
	unsettledStudents map[uuid.UUID]bool
	// staleCarryStudents may have a charge whose carried_from_frozen is out of date.
	staleCarryStudents map[uuid.UUID]bool
	// staleSplits holds the payments whose split must be computed again. The value is the refund
	// that took from the payment, if one did.
	staleSplits map[uuid.UUID]*store.Refund
	// chargesBefore holds each changed charge as it was at Begin, or nil for a new one.
	chargesBefore map[uuid.UUID]*store.Charge
	// rosterChanges holds the enrollments whose dates or freezes changed.
	rosterChanges []store.Enrollment
	auditEntries  []audit.Entry
}

func newPendingWork() pendingWork {
	return pendingWork{
		totals:             newTotalChanges(),
		unsettledStudents:  map[uuid.UUID]bool{},
		staleCarryStudents: map[uuid.UUID]bool{},
		staleSplits:        map[uuid.UUID]*store.Refund{},
		chargesBefore:      map[uuid.UUID]*store.Charge{},
	}
}

// Begin locks the ledger of admin's course and posts the charges that are due. Call it before any
// other write of the transaction: the lock order then rules out deadlocks, and the due charges get
// the fees, discounts and shares from before the change.
func Begin(ctx context.Context, queries *store.Queries, admin access.Member, now time.Time) (*Ledger, error) {
	ledger, err := lockLedger(ctx, queries, admin.Course, now)
	if err != nil {
		return nil, err
	}
	ledger.actorID = &admin.ID
	return ledger, nil
}

func lockLedger(ctx context.Context, queries *store.Queries, course access.Course, now time.Time) (*Ledger, error) {
	today := course.DateOf(now)
	postedMonth, err := queries.LockCourseLedger(ctx, course.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		postedMonth, err = queries.CreateCourseLedger(ctx, store.CreateCourseLedgerParams{CourseID: course.ID, PostedMonth: today.Month()})
	}
	if err != nil {
		return nil, fmt.Errorf("lock ledger of course %s: %w", course.ID, err)
	}
	ledger := &Ledger{queries: queries, course: course, now: now, today: today, postedMonth: postedMonth, pending: newPendingWork()}
	if err := ledger.postDueCharges(ctx); err != nil {
		return nil, fmt.Errorf("post due charges of course %s: %w", course.ID, err)
	}
	return ledger, nil
}

// Finish restores the ledger's invariants after the changes. Call it last, before the commit.
func (l *Ledger) Finish(ctx context.Context) error {
	if err := l.allocateCredit(ctx); err != nil {
		return fmt.Errorf("allocate credit: %w", err)
	}
	if err := l.updateStaleSplits(ctx); err != nil {
		return fmt.Errorf("update splits: %w", err)
	}
	if err := l.refreshCarriedCharges(ctx); err != nil {
		return fmt.Errorf("refresh carried charges: %w", err)
	}
	balances, err := l.saveTotals(ctx)
	if err != nil {
		return fmt.Errorf("save totals: %w", err)
	}
	if err := l.saveAuditEntries(ctx, balances); err != nil {
		return fmt.Errorf("save audit entries: %w", err)
	}
	if err := l.publishEvents(ctx); err != nil {
		return fmt.Errorf("publish events: %w", err)
	}
	l.pending = newPendingWork()
	return nil
}

// RunOrPreview runs operation in a transaction, which is rolled back when isDryRun is true. Due
// charges are committed before a dry run, so that its result refers to charges that exist.
func RunOrPreview(ctx context.Context, db *database.DB, course access.Course, now time.Time, isDryRun bool, operation func(queries *store.Queries) error) error {
	if !isDryRun {
		return db.RunInTransaction(ctx, operation)
	}
	postedMonth, err := db.GetPostedMonth(ctx, course.ID)
	if err == nil {
		err = commitDueCharges(ctx, db, course, postedMonth, now)
	}
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return err
	}
	return db.RunInDryRun(ctx, operation)
}

// commitDueCharges takes the ledger's lock only when a month has begun since postedMonth.
func commitDueCharges(ctx context.Context, db *database.DB, course access.Course, postedMonth calendar.Month, now time.Time) error {
	if !postedMonth.Before(course.DateOf(now).Month()) {
		return nil
	}
	return db.RunInTransaction(ctx, func(queries *store.Queries) error {
		_, err := lockLedger(ctx, queries, course, now)
		return err
	})
}

// markUnsettled makes Finish settle the student and increment their ledger version.
func (l *Ledger) markUnsettled(studentID uuid.UUID) {
	l.pending.unsettledStudents[studentID] = true
	l.pending.staleCarryStudents[studentID] = true
	l.pending.totals.addBalance(studentID, 0)
}

func (l *Ledger) refreshCarriedCharges(ctx context.Context) error {
	if len(l.pending.staleCarryStudents) == 0 {
		return nil
	}
	studentIDs := slices.Collect(maps.Keys(l.pending.staleCarryStudents))
	err := l.queries.MarkBegunFrozenMonths(ctx, store.MarkBegunFrozenMonthsParams{
		CourseID: l.course.ID, StudentIds: studentIDs, CurrentMonth: l.postedMonth,
	})
	if err != nil {
		return err
	}
	return l.queries.RefreshCarriedCharges(ctx, store.RefreshCarriedChargesParams{
		CourseID: l.course.ID, StudentIds: studentIDs, CurrentMonth: l.postedMonth,
	})
}

// getStudent returns the balance and version as of Begin, because only Finish writes them.
func (l *Ledger) getStudent(ctx context.Context, studentID uuid.UUID) (store.GetLedgerStudentRow, error) {
	student, err := l.queries.GetLedgerStudent(ctx, store.GetLedgerStudentParams{CourseID: l.course.ID, ID: studentID})
	return student, problem.NotFoundIfNoRows(err, "student")
}

// CheckVersion refuses a save whose preview was computed from an older ledger. A save without
// a preview has a nil previewVersion.
func (l *Ledger) CheckVersion(ctx context.Context, studentID uuid.UUID, previewVersion *int64) error {
	student, err := l.getStudent(ctx, studentID)
	if err != nil {
		return err
	}
	if previewVersion != nil && *previewVersion != student.LedgerVersion {
		return problem.Conflict("ledger_changed", "This student's balance has just changed. Check the new figures and save again.",
			fmt.Sprintf("ledgerVersion %d does not equal the current version %d", *previewVersion, student.LedgerVersion))
	}
	return nil
}
