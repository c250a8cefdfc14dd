package billing

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/audit"
	"classtally/server/internal/calendar"
	"classtally/server/internal/collection"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// FreezeMonth freezes month for the given enrollments of a student, or for all that cover the month
// when there are none. A charge of that month goes to zero, and what was paid on it becomes credit.
func (l *Ledger) FreezeMonth(ctx context.Context, studentID uuid.UUID, month calendar.Month, enrollmentIDs []uuid.UUID) error {
	selected, err := l.selectEnrollments(ctx, studentID, enrollmentIDs)
	if err != nil {
		return err
	}
	covering := slices.DeleteFunc(slices.Clone(selected), func(enrollment store.Enrollment) bool { return !coversMonth(enrollment, month) })
	if len(covering) == 0 || (len(enrollmentIDs) > 0 && len(covering) < len(selected)) {
		return problem.Invalid("month", "The student isn't enrolled in "+month.Format(auditMonthLayout),
			fmt.Sprintf("month %s is outside the dates of the enrollments", month))
	}
	changedIDs, err := l.queries.InsertFrozenMonths(ctx, store.InsertFrozenMonthsParams{
		CourseID: l.course.ID, EnrollmentIds: collection.MapDistinct(covering, getEnrollmentID), Month: month, CreatedAt: l.now,
	})
	if err != nil {
		return err
	}
	entry := audit.Entry{Action: "frozenMonth.create", Summary: "Froze " + month.Format(auditMonthLayout), StudentID: &studentID}
	return l.applyFreezeChange(ctx, filterEnrollments(covering, changedIDs), month, api.ChargeAdjustmentKindFreeze, entry)
}

// UnfreezeMonth removes the freezes that FreezeMonth makes with the same arguments. A charge gets
// its amount back, and a month that has begun without one gets its charge.
func (l *Ledger) UnfreezeMonth(ctx context.Context, studentID uuid.UUID, month calendar.Month, enrollmentIDs []uuid.UUID) error {
	selected, err := l.selectEnrollments(ctx, studentID, enrollmentIDs)
	if err != nil {
		return err
	}
	changedIDs, err := l.queries.DeleteFrozenMonths(ctx, store.DeleteFrozenMonthsParams{
		CourseID: l.course.ID, EnrollmentIds: collection.MapDistinct(selected, getEnrollmentID), Month: month,
	})
	if err != nil {
		return err
	}
	entry := audit.Entry{Action: "frozenMonth.delete", Summary: "Removed the freeze of " + month.Format(auditMonthLayout), StudentID: &studentID}
	return l.applyFreezeChange(ctx, filterEnrollments(selected, changedIDs), month, api.ChargeAdjustmentKindUnfreeze, entry)
}

// selectEnrollments returns the student's enrollments with the given ids, or all when there are none.
func (l *Ledger) selectEnrollments(ctx context.Context, studentID uuid.UUID, ids []uuid.UUID) ([]store.Enrollment, error) {
	if _, err := l.getStudent(ctx, studentID); err != nil {
		return nil, err
	}
	enrollments, err := l.listStudentEnrollments(ctx, studentID)
	if err != nil || len(ids) == 0 {
		return enrollments, err
	}
	studentEnrollmentIDs := collection.MapDistinct(enrollments, getEnrollmentID)
	for _, id := range ids {
		if !slices.Contains(studentEnrollmentIDs, id) {
			return nil, problem.NotFound("enrollment")
		}
	}
	return filterEnrollments(enrollments, ids), nil
}

func filterEnrollments(enrollments []store.Enrollment, ids []uuid.UUID) []store.Enrollment {
	return slices.DeleteFunc(enrollments, func(enrollment store.Enrollment) bool { return !slices.Contains(ids, enrollment.ID) })
}

func (l *Ledger) applyFreezeChange(ctx context.Context, changed []store.Enrollment, month calendar.Month, kind api.ChargeAdjustmentKind, entry audit.Entry) error {
	if len(changed) == 0 {
		return nil
	}
	roster, err := l.loadRoster(ctx, changed)
	if err != nil {
		return err
	}
	groupNames := make([]string, len(changed))
	for index, enrollment := range changed {
		groupNames[index] = roster.groups[enrollment.GroupID].Name
	}
	entry.Changes = []audit.Change{{Label: "Groups", After: audit.Text(strings.Join(groupNames, ", "))}}
	l.AddAuditEntry(entry)
	l.pending.rosterChanges = append(l.pending.rosterChanges, changed...)
	return l.syncCharges(ctx, chargeSync{enrollments: changed, roster: roster, firstMonth: month, adjustmentKind: kind})
}
