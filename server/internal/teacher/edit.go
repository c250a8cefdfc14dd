package teacher

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/audit"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
	"classtally/server/internal/realtime"
)

var roleLabels = map[string]string{string(api.RoleAdmin): "Admin", string(api.RoleTeacher): "Teacher"}

// editor is a transaction that holds the lock on a course's staff.
type editor struct {
	queries *store.Queries
	admin   access.Member
	now     time.Time
}

func (s *Service) editStaff(ctx context.Context, edit func(editor) error) error {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return err
	}
	now := s.clock.Now()
	return s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		if err := queries.LockCourseStaff(ctx, admin.Course.ID); err != nil {
			return err
		}
		return edit(editor{queries: queries, admin: admin, now: now})
	})
}

// editMember calls edit with the stored membership, publishes the change and returns its result.
func (s *Service) editMember(
	ctx context.Context, membershipID uuid.UUID, edit func(editor, store.Membership) error,
) (api.TeacherDetail, error) {
	err := s.editStaff(ctx, func(e editor) error {
		member, err := getMember(ctx, e.queries, e.admin.Course.ID, membershipID)
		if err != nil {
			return err
		}
		if err := edit(e, member); err != nil {
			return err
		}
		return e.publishChange(ctx, membershipID)
	})
	if err != nil {
		return api.TeacherDetail{}, err
	}
	return s.GetTeacher(ctx, membershipID)
}

// UpdateTeacher saves the teacher editor.
func (s *Service) UpdateTeacher(ctx context.Context, membershipID uuid.UUID, input api.TeacherUpdate) (api.TeacherDetail, error) {
	return s.editMember(ctx, membershipID, func(e editor, before store.Membership) error {
		if input.Version != before.Version {
			return problem.StaleVersion("teacher")
		}
		after, err := e.updateMember(ctx, before, input)
		if err != nil || input.SalaryChange == nil {
			return err
		}
		return e.changeSalaryTerms(ctx, after, *input.SalaryChange)
	})
}

func (e editor) updateMember(ctx context.Context, before store.Membership, input api.TeacherUpdate) (store.Membership, error) {
	email := strings.ToLower(input.Email)
	if email != before.Email {
		if before.UserID != nil {
			return before, problem.Invalid("email", "The address is fixed once its owner has signed in",
				"email differs from that of an accepted membership")
		}
		if err := e.checkEmailIsUnused(ctx, email); err != nil {
			return before, err
		}
	}
	if input.Role != api.RoleAdmin {
		if err := e.checkOtherAdminRemains(ctx, before); err != nil {
			return before, err
		}
	}

	after, err := e.queries.UpdateTeacher(ctx, store.UpdateTeacherParams{
		CourseID: before.CourseID, ID: before.ID, Role: string(input.Role), DisplayName: strings.TrimSpace(input.DisplayName), Email: email,
	})
	changes := audit.FilterChanged(
		audit.Change{Label: "Name", Before: audit.Text(before.DisplayName), After: audit.Text(after.DisplayName)},
		audit.Change{Label: "E-mail", Before: audit.Text(before.Email), After: audit.Text(after.Email)},
		audit.Change{Label: "Role", Before: audit.Text(roleLabels[before.Role]), After: audit.Text(roleLabels[after.Role])},
	)
	if err != nil || len(changes) == 0 {
		return after, err
	}
	return after, e.recordAudit(ctx, after.ID, "membership.update", "Edited "+after.DisplayName, changes...)
}

func (e editor) checkEmailIsUnused(ctx context.Context, email string) error {
	owner, err := e.queries.GetTeacherByEmail(ctx, store.GetTeacherByEmailParams{CourseID: e.admin.Course.ID, Email: email})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	message := owner.DisplayName + " already has this address"
	if !owner.Active {
		message += ". Reactivate them under Teachers"
	}
	return problem.Invalid("email", message, fmt.Sprintf("email belongs to membership %s", owner.ID))
}

// checkOtherAdminRemains is for a change that leaves member without admin access.
func (e editor) checkOtherAdminRemains(ctx context.Context, member store.Membership) error {
	if api.Role(member.Role) != api.RoleAdmin {
		return nil
	}
	adminIDs, err := e.queries.LockSignedInAdmins(ctx, member.CourseID)
	if err != nil || slices.ContainsFunc(adminIDs, func(id uuid.UUID) bool { return id != member.ID }) {
		return err
	}
	return problem.Conflict("last_admin", "A course needs an admin. Make someone else an admin first, and have them sign in.",
		fmt.Sprintf("membership %s is the last active admin who has signed in", member.ID))
}

func (e editor) recordAudit(ctx context.Context, membershipID uuid.UUID, action, summary string, changes ...audit.Change) error {
	return audit.Record(ctx, e.queries, audit.Entry{
		CourseID: e.admin.Course.ID, ActorID: &e.admin.ID, MembershipID: &membershipID, Time: e.now,
		Action: action, Summary: summary, Changes: changes,
	})
}

func (e editor) publishChange(ctx context.Context, membershipID uuid.UUID) error {
	return realtime.Publish(ctx, e.queries,
		realtime.Event{CourseID: e.admin.Course.ID, Topic: realtime.TopicAdministration, MembershipID: &membershipID},
		realtime.Event{CourseID: e.admin.Course.ID, Topic: realtime.TopicSalaries, MembershipID: &membershipID},
	)
}
