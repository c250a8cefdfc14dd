package billing

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"classtally/server/internal/database/store"
)

// ArchiveStudent ends the student's enrollments today, and withdraws those that have not started.
func (l *Ledger) ArchiveStudent(ctx context.Context, studentID uuid.UUID) error {
	enrollments, err := l.listStudentEnrollments(ctx, studentID)
	if err != nil {
		return err
	}
	return l.archiveEnrollments(ctx, enrollments)
}

// ArchiveGroup ends the group's enrollments today, and withdraws those that have not started.
func (l *Ledger) ArchiveGroup(ctx context.Context, groupID uuid.UUID) error {
	enrollments, err := l.listGroupEnrollments(ctx, groupID)
	if err != nil {
		return err
	}
	return l.archiveEnrollments(ctx, enrollments)
}

// RestoreStudent undoes ArchiveStudent, except in groups that are archived. Save the student as
// active first.
func (l *Ledger) RestoreStudent(ctx context.Context, studentID uuid.UUID) error {
	enrollments, err := l.listStudentEnrollments(ctx, studentID)
	if err != nil {
		return err
	}
	return l.restoreEnrollments(ctx, enrollments)
}

// RestoreGroup undoes ArchiveGroup, except for students who are archived. Save the group as active
// first.
func (l *Ledger) RestoreGroup(ctx context.Context, groupID uuid.UUID) error {
	enrollments, err := l.listGroupEnrollments(ctx, groupID)
	if err != nil {
		return err
	}
	return l.restoreEnrollments(ctx, enrollments)
}

func (l *Ledger) archiveEnrollments(ctx context.Context, enrollments []store.Enrollment) error {
	write := newEnrollmentWrite()
	for _, before := range enrollments {
		if !l.continuesAfterToday(before) {
			continue
		}
		after := before
		after.StartDateBeforeArchive, after.EndDateBeforeArchive = &before.StartDate, before.EndDate
		after.EndDate = new(l.today)
		if before.StartDate.After(l.today) {
			after.StartDate, after.EndDate = l.today, new(l.today.AddDays(-1))
		}
		write.addUpdate(before, after)
	}
	_, err := l.writeEnrollments(ctx, write)
	return err
}

// restoreEnrollments gives each enrollment its dates back, unless that would bill an earlier month
// again. Then the student joins anew today, so that the time in the archive costs nothing.
func (l *Ledger) restoreEnrollments(ctx context.Context, enrollments []store.Enrollment) error {
	enrollments = slices.DeleteFunc(enrollments, func(enrollment store.Enrollment) bool { return !isArchived(enrollment) })
	roster, err := l.loadRoster(ctx, enrollments)
	if err != nil {
		return err
	}
	write := newEnrollmentWrite()
	write.isRestore = true
	for _, archived := range enrollments {
		if !roster.students[archived.StudentID].Active || !roster.groups[archived.GroupID].Active {
			continue
		}
		originalStart, originalEnd := *archived.StartDateBeforeArchive, archived.EndDateBeforeArchive
		restored := archived
		restored.StartDateBeforeArchive, restored.EndDateBeforeArchive = nil, nil
		if !pickLatest(originalStart, archived.StartDate, *archived.EndDate).Month().Before(l.today.Month()) {
			restored.StartDate, restored.EndDate = originalStart, originalEnd
		} else {
			successor := buildEnrollment(archived.StudentID, archived.GroupID, l.today, l.today)
			successor.EndDate = originalEnd
			// The two swap, so the pricing of the original end stays with that end.
			successor.EndPricing, restored.EndPricing = restored.EndPricing, successor.EndPricing
			successor.EndAmountMinor, restored.EndAmountMinor = restored.EndAmountMinor, successor.EndAmountMinor
			if !isWithdrawn(successor) {
				write.addSuccessor(archived, successor)
			}
		}
		write.addUpdate(archived, restored)
	}
	_, err = l.writeEnrollments(ctx, write)
	return err
}
