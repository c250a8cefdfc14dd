package teacher

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/audit"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
	"classtally/server/internal/salary"
)

// InviteTeacher saves a membership, and then mails its invitation. A failed mail undoes nothing.
func (s *Service) InviteTeacher(ctx context.Context, input api.TeacherInput) (api.TeacherInvitation, error) {
	var member store.Membership
	err := s.editStaff(ctx, func(e editor) (err error) {
		if member, err = e.createMember(ctx, input); err != nil {
			return err
		}
		return e.publishChange(ctx, member.ID)
	})
	if err != nil {
		return api.TeacherInvitation{}, err
	}
	detail, err := s.GetTeacher(ctx, member.ID)
	if err != nil {
		return api.TeacherInvitation{}, err
	}
	return s.sendInvitation(ctx, detail.Teacher)
}

// ResendInvitation mails the invitation of an active member who has not signed in.
func (s *Service) ResendInvitation(ctx context.Context, membershipID uuid.UUID) (api.TeacherInvitation, error) {
	detail, err := s.GetTeacher(ctx, membershipID)
	if err != nil {
		return api.TeacherInvitation{}, err
	}
	if teacher := detail.Teacher; teacher.HasSignedIn || !teacher.IsActive {
		return api.TeacherInvitation{}, problem.Conflict("invitation_closed", teacher.DisplayName+" has no open invitation",
			fmt.Sprintf("membership %s has hasSignedIn %t and isActive %t", teacher.ID, teacher.HasSignedIn, teacher.IsActive))
	}
	return s.sendInvitation(ctx, detail.Teacher)
}

func (e editor) createMember(ctx context.Context, input api.TeacherInput) (member store.Membership, err error) {
	terms := salary.NoTerms
	if input.SalaryTerms != nil {
		if terms, err = normalizeTerms(*input.SalaryTerms, "salaryTerms"); err != nil {
			return member, err
		}
	}
	email := strings.ToLower(input.Email)
	if err := e.checkEmailIsUnused(ctx, email); err != nil {
		return member, err
	}

	member, err = e.queries.CreateTeacher(ctx, store.CreateTeacherParams{
		CourseID: e.admin.Course.ID, Role: string(input.Role), DisplayName: strings.TrimSpace(input.DisplayName), Email: email, CreatedAt: e.now,
	})
	if err != nil {
		return member, err
	}
	if terms != salary.NoTerms {
		if err := e.createSalaryTerms(ctx, member, salary.FirstMonth, terms); err != nil {
			return member, err
		}
	}
	return member, e.recordAudit(ctx, member.ID, "membership.invite", "Invited "+member.DisplayName,
		audit.Change{Label: "E-mail", After: audit.Text(member.Email)},
		audit.Change{Label: "Role", After: audit.Text(roleLabels[member.Role])},
		audit.Change{Label: "Salary", After: e.describeTerms(terms)},
	)
}

// mailTimeout is below the app's request timeout, so the admin learns that the invitation is saved.
const mailTimeout = 10 * time.Second

func (s *Service) sendInvitation(ctx context.Context, teacher api.Teacher) (api.TeacherInvitation, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.TeacherInvitation{}, err
	}
	if s.mailSender == nil {
		return api.TeacherInvitation{Teacher: teacher, MailStatus: api.TeacherMailStatusNotConfigured}, nil
	}
	message, err := composeInvitation(admin, teacher)
	if err != nil {
		return api.TeacherInvitation{}, err
	}

	ctx, cancel := context.WithTimeout(ctx, mailTimeout)
	defer cancel()
	if err := s.mailSender.Send(ctx, message); err != nil {
		// An SMTP error often repeats the recipient, and logs hold no personal data.
		cause := strings.ReplaceAll(err.Error(), teacher.Email, "[recipient]")
		s.logger.WarnContext(ctx, "send invitation", "membershipId", teacher.ID, "error", cause)
		return api.TeacherInvitation{Teacher: teacher, MailStatus: api.TeacherMailStatusFailed}, nil
	}
	return api.TeacherInvitation{Teacher: teacher, MailStatus: api.TeacherMailStatusSent}, nil
}
