package auth

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
)

// Authenticate identifies the holder of sessionToken and, for a Google user, their membership in
// the course courseID, which may be empty. It reads the database on every call, so that revocation
// and deactivation take effect at the next request.
func (s *Service) Authenticate(ctx context.Context, sessionToken, courseID string) (access.Principal, error) {
	claims, err := s.parseToken(sessionToken)
	if err != nil {
		return access.Principal{}, err
	}
	principal := access.Principal{SessionID: claims.SessionID, UserID: claims.UserID}
	if claims.UserID == nil {
		code, err := loadCode(ctx, s.db.Queries, claims.SessionID)
		principal.Code = &code
		return principal, err
	}

	if parsedCourseID, parseErr := uuid.Parse(courseID); parseErr == nil {
		member, err := s.loadMember(ctx, claims.SessionID, parsedCourseID)
		if !errors.Is(err, pgx.ErrNoRows) {
			principal.Member = &member
			return principal, err
		}
	}
	sessionExists, err := s.db.SessionExists(ctx, claims.SessionID)
	if err == nil && !sessionExists {
		err = newSessionEndedError("session was signed out")
	}
	return principal, err
}

func (s *Service) loadMember(ctx context.Context, sessionID, courseID uuid.UUID) (access.Member, error) {
	row, err := s.db.GetUserSessionMembership(ctx, store.GetUserSessionMembershipParams{
		SessionID: sessionID, CourseID: courseID,
	})
	if err != nil {
		return access.Member{}, err
	}
	course, err := access.NewCourse(row.Course)
	return access.Member{ID: row.ID, Role: api.Role(row.Role), DisplayName: row.DisplayName, Course: course}, err
}

func loadCode(ctx context.Context, queries *store.Queries, sessionID uuid.UUID) (access.Code, error) {
	row, err := queries.GetCodeSession(ctx, sessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return access.Code{}, newSessionEndedError("session was signed out or its access code was revoked")
	}
	if err != nil {
		return access.Code{}, err
	}
	course, err := access.NewCourse(row.Course)
	return access.Code{ID: row.ID, Kind: api.AccountKind(row.Kind), StudentIDs: row.StudentIds, Course: course}, err
}
