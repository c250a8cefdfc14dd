// Package accesscode lets admins issue, list and revoke the codes that students and parents sign in
// with. Package auth performs the sign-in.
package accesscode

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
	"classtally/server/internal/realtime"
)

// Service manages access codes. Every method requires an admin.
type Service struct {
	db      *database.DB
	clock   clock.Clock
	codeKey []byte
}

// NewService returns a Service that hashes codes with codeKey.
func NewService(db *database.DB, clock clock.Clock, codeKey []byte) *Service {
	return &Service{db: db, clock: clock, codeKey: codeKey}
}

// CreateCode generates a student code for one student, or a parent code for one or more.
func (s *Service) CreateCode(ctx context.Context, input api.AccessCodeInput) (api.IssuedAccessCode, error) {
	var issued api.IssuedAccessCode
	err := s.runAsIssuer(ctx, func(issuer issuer) error {
		if input.Kind == api.AccessCodeKindStudent && len(input.StudentIds) != 1 {
			return problem.Invalid("studentIds", "A student code is for one student",
				fmt.Sprintf("kind student requires 1 studentId, got %d", len(input.StudentIds)))
		}
		students, err := issuer.loadStudents(ctx, input.StudentIds)
		if err != nil {
			return err
		}
		issued, err = issuer.issueCode(ctx, input.Kind, students)
		return err
	})
	return issued, err
}

// RevokeCode revokes a code and ends its sessions. A revoked code stays as it is.
func (s *Service) RevokeCode(ctx context.Context, codeID uuid.UUID) error {
	return s.runAsIssuer(ctx, func(issuer issuer) error {
		code, err := issuer.lockCode(ctx, codeID)
		if err != nil || code.RevokedAt != nil {
			return err
		}
		_, err = issuer.revokeCode(ctx, code)
		return err
	})
}

// ReplaceCode revokes an active code and generates another of its kind for the same students.
func (s *Service) ReplaceCode(ctx context.Context, codeID uuid.UUID) (api.IssuedAccessCode, error) {
	var issued api.IssuedAccessCode
	err := s.runAsIssuer(ctx, func(issuer issuer) error {
		code, err := issuer.lockCode(ctx, codeID)
		if err != nil {
			return err
		}
		if code.RevokedAt != nil {
			return problem.Conflict("code_revoked", "This code was already revoked or replaced",
				fmt.Sprintf("access code %s is revoked", codeID))
		}
		issued, err = issuer.replaceCode(ctx, code)
		return err
	})
	return issued, err
}

// runAsIssuer authorizes an admin, runs change in a transaction and announces it.
func (s *Service) runAsIssuer(ctx context.Context, change func(issuer issuer) error) error {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return err
	}
	now := s.clock.Now()
	return s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		if err := change(issuer{queries: queries, admin: admin, now: now, codeKey: s.codeKey}); err != nil {
			return err
		}
		return realtime.Publish(ctx, queries, realtime.Event{CourseID: admin.Course.ID, Topic: realtime.TopicAdministration})
	})
}
