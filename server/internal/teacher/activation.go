package teacher

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/audit"
	"classtally/server/internal/database/store"
	"classtally/server/internal/lesson"
	"classtally/server/internal/problem"
)

// DeactivateTeacher ends a member's access and their substitutions. It is refused while they teach
// an active group or are the last admin.
func (s *Service) DeactivateTeacher(ctx context.Context, membershipID uuid.UUID) (api.TeacherDetail, error) {
	return s.editMember(ctx, membershipID, func(e editor, member store.Membership) error {
		if !member.Active {
			return nil
		}
		if err := e.checkOtherAdminRemains(ctx, member); err != nil {
			return err
		}
		// The update comes first: it waits for any transaction that is giving the member a group.
		if err := e.setActive(ctx, member, false); err != nil {
			return err
		}
		if err := e.checkHasNoGroups(ctx, member); err != nil {
			return err
		}
		if err := lesson.ReleaseSubstitute(ctx, e.queries, e.admin.Course, member.ID, e.now); err != nil {
			return err
		}
		return e.recordAudit(ctx, member.ID, "membership.deactivate", "Deactivated "+member.DisplayName,
			audit.Change{Label: "Access", Before: audit.Text("Active"), After: audit.Text("Ended")})
	})
}

// ReactivateTeacher restores a member's access.
func (s *Service) ReactivateTeacher(ctx context.Context, membershipID uuid.UUID) (api.TeacherDetail, error) {
	return s.editMember(ctx, membershipID, func(e editor, member store.Membership) error {
		if member.Active {
			return nil
		}
		if err := e.setActive(ctx, member, true); err != nil {
			return err
		}
		return e.recordAudit(ctx, member.ID, "membership.reactivate", "Reactivated "+member.DisplayName,
			audit.Change{Label: "Access", Before: audit.Text("Ended"), After: audit.Text("Active")})
	})
}

func (e editor) setActive(ctx context.Context, member store.Membership, isActive bool) error {
	return e.queries.SetTeacherActive(ctx, store.SetTeacherActiveParams{CourseID: member.CourseID, ID: member.ID, Active: isActive})
}

func (e editor) checkHasNoGroups(ctx context.Context, member store.Membership) error {
	groups, err := e.queries.ListTeacherGroups(ctx, store.ListTeacherGroupsParams{CourseID: member.CourseID, MembershipID: &member.ID})
	if err != nil || len(groups) == 0 {
		return err
	}
	names := make([]string, len(groups))
	for index, group := range groups {
		names[index] = group.Name
	}
	return problem.Conflict("teacher_has_groups",
		fmt.Sprintf("%s still teaches %s. Choose another teacher there first.", member.DisplayName, strings.Join(names, ", ")),
		fmt.Sprintf("membership %s teaches %d active groups", member.ID, len(groups)))
}
