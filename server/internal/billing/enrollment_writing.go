package billing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/collection"
	"classtally/server/internal/database/store"
	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
)

// enrollmentWrite is a set of changes to enrollments that is checked and billed as a whole.
type enrollmentWrite struct {
	inserts []store.Enrollment
	updates []store.Enrollment
	// previous holds the stored value of each update.
	previous map[uuid.UUID]store.Enrollment
	// predecessors maps an insert to the enrollment whose frozen months it takes over.
	predecessors map[uuid.UUID]uuid.UUID
	isRestore    bool
}

func newEnrollmentWrite() *enrollmentWrite {
	return &enrollmentWrite{previous: map[uuid.UUID]store.Enrollment{}, predecessors: map[uuid.UUID]uuid.UUID{}}
}

func (w *enrollmentWrite) addUpdate(before, after store.Enrollment) {
	w.previous[before.ID] = before
	w.updates = append(w.updates, after)
}

func (w *enrollmentWrite) addSuccessor(predecessor, successor store.Enrollment) {
	w.predecessors[successor.ID] = predecessor.ID
	w.inserts = append(w.inserts, successor)
}

// writeEnrollments saves write with its charges, and returns its students and groups.
func (l *Ledger) writeEnrollments(ctx context.Context, write *enrollmentWrite) (roster, error) {
	enrollments := slices.Concat(write.updates, write.inserts)
	if len(enrollments) == 0 {
		return roster{}, nil
	}
	roster, err := l.loadRoster(ctx, enrollments)
	if err != nil {
		return roster, err
	}
	for _, enrollment := range enrollments {
		if err := l.checkNotArchived(enrollment, roster); err != nil {
			return roster, err
		}
	}
	if err := l.checkNoOverlap(ctx, enrollments, roster); err != nil {
		return roster, err
	}
	if err := l.updateEnrollments(ctx, write.updates); err != nil {
		return roster, err
	}
	if err := l.insertEnrollments(ctx, write); err != nil {
		return roster, err
	}
	l.pending.rosterChanges = append(l.pending.rosterChanges, enrollments...)
	return roster, l.syncCharges(ctx, chargeSync{
		enrollments: enrollments, previous: write.previous, roster: roster,
		adjustmentKind: api.ChargeAdjustmentKindEnrollmentChange, isRestore: write.isRestore,
	})
}

// continuesAfterToday reports whether the enrollment covers a day that is still to come.
func (l *Ledger) continuesAfterToday(enrollment store.Enrollment) bool {
	return !isWithdrawn(enrollment) && (enrollment.EndDate == nil || enrollment.EndDate.After(l.today))
}

func (l *Ledger) checkNotArchived(enrollment store.Enrollment, roster roster) error {
	student, group := roster.students[enrollment.StudentID], roster.groups[enrollment.GroupID]
	switch {
	case !l.continuesAfterToday(enrollment):
		return nil
	case !student.Active:
		return problem.Conflict("student_archived", student.FullName+" is archived. Restore the student first.",
			fmt.Sprintf("student %s is not active", student.ID))
	case !group.Active:
		return problem.Conflict("group_archived", group.Name+" is archived. Restore the group first.",
			fmt.Sprintf("group %s is not active", group.ID))
	}
	return nil
}

func (l *Ledger) checkNoOverlap(ctx context.Context, enrollments []store.Enrollment, roster roster) error {
	stored, err := l.listStudentEnrollments(ctx, collection.MapDistinct(enrollments, getStudentID)...)
	if err != nil {
		return err
	}
	latestByID := map[uuid.UUID]store.Enrollment{}
	for _, enrollment := range slices.Concat(stored, enrollments) {
		latestByID[enrollment.ID] = enrollment
	}
	checkedByStudent := map[uuid.UUID][]store.Enrollment{}
	for _, enrollment := range latestByID {
		for _, other := range checkedByStudent[enrollment.StudentID] {
			if enrollment.GroupID == other.GroupID && haveCommonDay(enrollment, other) {
				title := fmt.Sprintf("%s is already in %s on these dates", roster.students[other.StudentID].FullName, roster.groups[other.GroupID].Name)
				return problem.Conflict("already_enrolled", title, fmt.Sprintf("enrollments %s and %s overlap", enrollment.ID, other.ID))
			}
		}
		checkedByStudent[enrollment.StudentID] = append(checkedByStudent[enrollment.StudentID], enrollment)
	}
	return nil
}

func haveCommonDay(a, b store.Enrollment) bool {
	laterStart := pickLatest(a.StartDate, b.StartDate)
	return !optional.GetOr(a.EndDate, laterStart).Before(laterStart) && !optional.GetOr(b.EndDate, laterStart).Before(laterStart)
}

func (l *Ledger) updateEnrollments(ctx context.Context, enrollments []store.Enrollment) error {
	if len(enrollments) == 0 {
		return nil
	}
	updates := make([]store.UpdateEnrollmentsParams, len(enrollments))
	for index, enrollment := range enrollments {
		updates[index] = store.UpdateEnrollmentsParams{
			CourseID: l.course.ID, ID: enrollment.ID,
			StartDate: enrollment.StartDate, EndDate: enrollment.EndDate, FirstBillingMonth: enrollment.FirstBillingMonth,
			StartPricing: enrollment.StartPricing, StartAmountMinor: enrollment.StartAmountMinor,
			EndPricing: enrollment.EndPricing, EndAmountMinor: enrollment.EndAmountMinor,
			StartDateBeforeArchive: enrollment.StartDateBeforeArchive, EndDateBeforeArchive: enrollment.EndDateBeforeArchive,
		}
	}
	return l.queries.UpdateEnrollments(ctx, updates).Close()
}

func (l *Ledger) insertEnrollments(ctx context.Context, write *enrollmentWrite) error {
	if len(write.inserts) == 0 {
		return nil
	}
	rows := make([]store.CopyEnrollmentsParams, len(write.inserts))
	for index, enrollment := range write.inserts {
		rows[index] = store.CopyEnrollmentsParams{
			ID: enrollment.ID, CourseID: l.course.ID, StudentID: enrollment.StudentID, GroupID: enrollment.GroupID,
			StartDate: enrollment.StartDate, EndDate: enrollment.EndDate, FirstBillingMonth: enrollment.FirstBillingMonth,
			StartPricing: enrollment.StartPricing, StartAmountMinor: enrollment.StartAmountMinor,
			EndPricing: enrollment.EndPricing, EndAmountMinor: enrollment.EndAmountMinor, CreatedAt: l.now,
		}
	}
	if _, err := l.queries.CopyEnrollments(ctx, rows); err != nil {
		return err
	}
	for _, enrollment := range write.inserts {
		if predecessorID, hasPredecessor := write.predecessors[enrollment.ID]; hasPredecessor {
			err := l.queries.InheritFrozenMonths(ctx, store.InheritFrozenMonthsParams{
				CourseID: l.course.ID, SourceID: predecessorID, TargetID: enrollment.ID, Month: enrollment.StartDate.Month(),
			})
			if err != nil {
				return err
			}
		}
	}
	return nil
}
