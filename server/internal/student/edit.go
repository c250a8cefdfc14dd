package student

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/audit"
	"classtally/server/internal/billing"
	"classtally/server/internal/database/store"
	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
	"classtally/server/internal/realtime"
)

// studentEdit is one transaction's change to one student, under the course's ledger lock.
type studentEdit struct {
	queries *store.Queries
	ledger  *billing.Ledger
	admin   access.Member
	now     time.Time
	// student is the record as it was when the edit began.
	student store.Student
	isNew   bool
}

// beginCreation locks the ledger. The edit has no student until insertStudent.
func beginCreation(ctx context.Context, queries *store.Queries, admin access.Member, now time.Time) (*studentEdit, error) {
	ledger, err := billing.Begin(ctx, queries, admin, now)
	return &studentEdit{queries: queries, ledger: ledger, admin: admin, now: now, isNew: true}, err
}

func (e *studentEdit) insertStudent(ctx context.Context, details contact) (err error) {
	e.student, err = e.queries.InsertStudent(ctx, store.InsertStudentParams{
		CourseID: e.admin.Course.ID, FullName: details.fullName, Phone: details.phone,
		ParentName: details.parentName, ParentPhone: details.parentPhone, CreatedAt: e.now,
	})
	return err
}

// beginEdit locks a student. ledgerVersion is that of the preview that the admin saw, if any.
func beginEdit(
	ctx context.Context, queries *store.Queries, admin access.Member, now time.Time, studentID uuid.UUID, ledgerVersion *int64,
) (*studentEdit, error) {
	ledger, err := billing.Begin(ctx, queries, admin, now)
	if err != nil {
		return nil, err
	}
	student, err := queries.LockStudentRecord(ctx, store.LockStudentRecordParams{CourseID: admin.Course.ID, ID: studentID})
	if err != nil {
		return nil, problem.NotFoundIfNoRows(err, "student")
	}
	if err := ledger.CheckVersion(ctx, studentID, ledgerVersion); err != nil {
		return nil, err
	}
	return &studentEdit{queries: queries, ledger: ledger, admin: admin, now: now, student: student}, nil
}

// save applies changes, finishes the ledger and returns the student as saved.
func (e *studentEdit) save(ctx context.Context, changes api.StudentLedgerChanges) (api.StudentDetail, error) {
	if err := e.applyChanges(ctx, changes); err != nil {
		return api.StudentDetail{}, err
	}
	if err := e.ledger.Finish(ctx); err != nil {
		return api.StudentDetail{}, err
	}
	if err := e.publishChange(ctx); err != nil {
		return api.StudentDetail{}, err
	}
	return loadDetail(ctx, e.queries, e.admin.Course.ID, e.student.ID, e.admin.Course.DateOf(e.now))
}

// applyChanges ends enrollments before the discount changes, so that a discount for next month
// does not reprice the month that is left, and starts them after it, so that they get the new one.
func (e *studentEdit) applyChanges(ctx context.Context, changes api.StudentLedgerChanges) error {
	for _, leave := range optional.GetOrZero(changes.Leaves) {
		if err := e.endEnrollment(ctx, leave); err != nil {
			return err
		}
	}
	timing := optional.GetOr(changes.DiscountTiming, api.ChangeTimingNextMonth)
	if err := e.changeDiscount(ctx, optional.GetOrZero(changes.DiscountBasisPoints), timing); err != nil {
		return err
	}
	if err := e.createEnrollments(ctx, optional.GetOrZero(changes.Joins)); err != nil {
		return err
	}
	if err := e.applyFreezes(ctx, "unfreezes", optional.GetOrZero(changes.Unfreezes), e.ledger.UnfreezeMonth); err != nil {
		return err
	}
	return e.applyFreezes(ctx, "freezes", optional.GetOrZero(changes.Freezes), e.ledger.FreezeMonth)
}

func (e *studentEdit) endEnrollment(ctx context.Context, leave api.StudentLeave) error {
	isOwn, err := e.queries.StudentHasEnrollment(ctx, store.StudentHasEnrollmentParams{
		CourseID: e.admin.Course.ID, StudentID: e.student.ID, ID: leave.EnrollmentID,
	})
	if err != nil {
		return err
	}
	if !isOwn {
		return problem.NotFound("enrollment")
	}
	return e.ledger.EndEnrollment(ctx, leave.EnrollmentID, leave.EndDate, leave.Pricing)
}

func (e *studentEdit) changeDiscount(ctx context.Context, basisPoints int, timing api.ChangeTiming) error {
	if basisPoints == e.student.DiscountBasisPoints {
		return nil
	}
	if err := e.queries.UpdateStudentDiscount(ctx, store.UpdateStudentDiscountParams{
		CourseID: e.admin.Course.ID, ID: e.student.ID, DiscountBasisPoints: basisPoints,
	}); err != nil {
		return err
	}
	changes := []audit.Change{{Label: "Discount", Before: audit.Percent(e.student.DiscountBasisPoints), After: audit.Percent(basisPoints)}}
	if !e.isNew {
		firstMonth := billing.GetFirstMonth(timing, e.admin.Course.DateOf(e.now))
		changes = append(changes, audit.Change{Label: "Applies from", After: audit.Month(firstMonth)})
	}
	e.addAuditEntry("student.discount", "Changed the discount", changes...)
	return e.ledger.ApplyDiscountChange(ctx, e.student.ID, timing)
}

func (e *studentEdit) createEnrollments(ctx context.Context, joins []api.StudentJoin) error {
	if len(joins) == 0 {
		return nil
	}
	enrollments := make([]billing.NewEnrollment, len(joins))
	for index, join := range joins {
		enrollments[index] = billing.NewEnrollment{
			StudentID: e.student.ID, GroupID: join.GroupID, StartDate: join.StartDate,
			FirstBillingMonth: join.FirstBillingMonth, Pricing: join.Pricing,
		}
	}
	_, err := e.ledger.CreateEnrollments(ctx, enrollments)
	return err
}

// freezeOperation is Ledger.FreezeMonth or Ledger.UnfreezeMonth.
type freezeOperation func(ctx context.Context, studentID uuid.UUID, month api.YearMonth, enrollmentIDs []uuid.UUID) error

// applyFreezes takes groups where the ledger takes enrollments, because the editor can freeze a
// month of a group that the student joins in the same save.
func (e *studentEdit) applyFreezes(ctx context.Context, field string, freezes []api.StudentFreeze, apply freezeOperation) error {
	for _, freeze := range freezes {
		var enrollmentIDs []uuid.UUID
		if freeze.GroupIds != nil {
			var err error
			enrollmentIDs, err = e.queries.ListStudentEnrollmentIDsInMonth(ctx, store.ListStudentEnrollmentIDsInMonthParams{
				CourseID: e.admin.Course.ID, StudentID: e.student.ID, GroupIds: *freeze.GroupIds,
				FirstDay: freeze.Month.FirstDay(), LastDay: freeze.Month.LastDay(),
			})
			if err != nil {
				return err
			}
			if len(enrollmentIDs) == 0 {
				return problem.Invalid(field, "The student is not in that group in "+freeze.Month.Format("January 2006"),
					fmt.Sprintf("no enrollment in groupIds %v covers month %s", *freeze.GroupIds, freeze.Month))
			}
		}
		if err := apply(ctx, e.student.ID, freeze.Month, enrollmentIDs); err != nil {
			return err
		}
	}
	return nil
}

// addAuditEntry goes through the ledger, which adds the change of the student's balance.
func (e *studentEdit) addAuditEntry(action, summary string, changes ...audit.Change) {
	e.ledger.AddAuditEntry(audit.Entry{Action: action, Summary: summary, Changes: changes, StudentID: &e.student.ID})
}

func (e *studentEdit) publishChange(ctx context.Context) error {
	return realtime.Publish(ctx, e.queries, realtime.Event{CourseID: e.admin.Course.ID, Topic: realtime.TopicRoster, StudentID: &e.student.ID})
}
