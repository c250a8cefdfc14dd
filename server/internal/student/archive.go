package student

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/audit"
	"classtally/server/internal/billing"
	"classtally/server/internal/database/store"
	"classtally/server/internal/optional"
)

// ArchiveStudent archives a student and ends their enrollments. Repeating it changes nothing.
func (s *Service) ArchiveStudent(ctx context.Context, studentID uuid.UUID, input api.StudentArchiveInput) (api.LedgerEffect, error) {
	return s.setActive(ctx, studentID, input, false)
}

// RestoreStudent undoes ArchiveStudent. Repeating it changes nothing.
func (s *Service) RestoreStudent(ctx context.Context, studentID uuid.UUID, input api.StudentArchiveInput) (api.LedgerEffect, error) {
	return s.setActive(ctx, studentID, input, true)
}

func (s *Service) setActive(ctx context.Context, studentID uuid.UUID, input api.StudentArchiveInput, isActive bool) (effect api.LedgerEffect, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return effect, err
	}
	now := s.clock.Now()
	err = billing.RunOrPreview(ctx, s.db, admin.Course, now, optional.GetOrZero(input.DryRun), func(queries *store.Queries) error {
		edit, err := beginEdit(ctx, queries, admin, now, studentID, input.LedgerVersion)
		if err != nil {
			return err
		}
		if edit.student.Active != isActive {
			if err := edit.changeActive(ctx, isActive); err != nil {
				return err
			}
		}
		effect, err = edit.ledger.FinishWithEffect(ctx, studentID)
		return err
	})
	return effect, err
}

func (e *studentEdit) changeActive(ctx context.Context, isActive bool) error {
	action, summary, changeEnrollments := "student.archive", "Archived the student", e.ledger.ArchiveStudent
	change := audit.Change{Label: "Status", Before: audit.Text("Active"), After: audit.Text("Archived")}
	if isActive {
		action, summary, changeEnrollments = "student.restore", "Restored the student", e.ledger.RestoreStudent
		change.Before, change.After = change.After, change.Before
	}
	if err := e.queries.SetStudentActive(ctx, store.SetStudentActiveParams{CourseID: e.admin.Course.ID, ID: e.student.ID, Active: isActive}); err != nil {
		return err
	}
	e.addAuditEntry(action, summary, change)
	if err := changeEnrollments(ctx, e.student.ID); err != nil {
		return err
	}
	return e.publishChange(ctx)
}
