package group

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/audit"
	"classtally/server/internal/database/store"
	"classtally/server/internal/lesson"
	"classtally/server/internal/problem"
)

// ArchiveGroup ends the group's enrollments and removes its future lessons. Debts stay payable.
func (s *Service) ArchiveGroup(ctx context.Context, groupID uuid.UUID) (api.GroupDetail, error) {
	return s.setActive(ctx, groupID, false, func(e editor, stored storedGroup) error {
		if err := e.ledger.ArchiveGroup(ctx, groupID); err != nil {
			return err
		}
		return e.recordAudit(ctx, groupID, "group.archive", "Archived "+stored.Name,
			audit.Change{Label: "Status", Before: audit.Text("Active"), After: audit.Text("Archived")})
	})
}

// RestoreGroup undoes ArchiveGroup. It is refused while one of the group's teachers is deactivated.
func (s *Service) RestoreGroup(ctx context.Context, groupID uuid.UUID) (api.GroupDetail, error) {
	return s.setActive(ctx, groupID, true, func(e editor, stored storedGroup) error {
		if err := e.checkTeachersAreActive(ctx, stored.setup); err != nil {
			return err
		}
		if err := e.ledger.RestoreGroup(ctx, groupID); err != nil {
			return err
		}
		return e.recordAudit(ctx, groupID, "group.restore", "Restored "+stored.Name,
			audit.Change{Label: "Status", Before: audit.Text("Archived"), After: audit.Text("Active")})
	})
}

// setActive saves the flag and calls applyChange, unless the group is already in that state.
func (s *Service) setActive(
	ctx context.Context, groupID uuid.UUID, isActive bool, applyChange func(editor, storedGroup) error,
) (api.GroupDetail, error) {
	err := s.runEditor(ctx, false, func(e editor) error {
		stored, err := loadGroup(ctx, e.queries, e.courseID, groupID)
		if err != nil {
			return err
		}
		if stored.Active == isActive {
			return e.ledger.Finish(ctx)
		}
		if err := e.queries.SetGroupActive(ctx, store.SetGroupActiveParams{CourseID: e.courseID, ID: groupID, Active: isActive}); err != nil {
			return err
		}
		if err := applyChange(e, stored); err != nil {
			return err
		}
		if err := e.ledger.Finish(ctx); err != nil {
			return err
		}
		if err := lesson.RegenerateGroupLessons(ctx, e.queries, e.courseID, groupID, e.now); err != nil {
			return err
		}
		return e.publishChange(ctx, groupID)
	})
	if err != nil {
		return api.GroupDetail{}, err
	}
	return s.GetGroup(ctx, groupID)
}

func (e editor) checkTeachersAreActive(ctx context.Context, groupSetup setup) error {
	members, err := lockTeachers(ctx, e.queries, e.courseID, groupSetup)
	if err != nil {
		return err
	}
	for _, teacher := range groupSetup.teachers {
		if !members[teacher.MembershipID].Active {
			return problem.Conflict("teacher_inactive",
				teacher.DisplayName+" is deactivated. Edit the group and choose another teacher first.",
				fmt.Sprintf("membership %s is not active", teacher.MembershipID))
		}
	}
	return nil
}
