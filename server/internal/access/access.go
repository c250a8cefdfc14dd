// Package access describes the authenticated caller, and holds the role checks that every service
// method starts with.
package access

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/problem"
)

// Principal is the caller of a request: a Google user or an access code.
type Principal struct {
	SessionID uuid.UUID
	// UserID is nil for an access code.
	UserID *uuid.UUID
	// Member is set when the user is an active member of the course named by X-Course-Id.
	Member *Member
	// Code is nil for a Google user.
	Code *Code
}

// GetAccountID returns the id of the user or of the access code.
func (p Principal) GetAccountID() uuid.UUID {
	if p.Code != nil {
		return p.Code.ID
	}
	return *p.UserID
}

// RequireCourse returns the course of an access code, or the one that an admin or teacher chose.
func (p Principal) RequireCourse() (Course, error) {
	switch {
	case p.Code != nil:
		return p.Code.Course, nil
	case p.Member != nil:
		return p.Member.Course, nil
	default:
		return Course{}, newCourseNotFoundError()
	}
}

func newCourseNotFoundError() error { return problem.NotFound("course").WithCode("course_not_found") }

// Member is an admin or a teacher, acting in one course.
type Member struct {
	ID          uuid.UUID
	Role        api.Role
	DisplayName string
	Course      Course
}

// IsAdmin reports whether m is an admin of the course.
func (m Member) IsAdmin() bool { return m.Role == api.RoleAdmin }

// Code is a student or a parent, who reads the students linked to one access code.
type Code struct {
	ID         uuid.UUID
	Kind       api.AccountKind
	StudentIDs []uuid.UUID
	Course     Course
}

type principalKey struct{}

// WithPrincipal returns a context whose caller is principal.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalKey{}, principal)
}

// RequirePrincipal returns any signed-in caller.
func RequirePrincipal(ctx context.Context) (Principal, error) {
	principal, isSignedIn := ctx.Value(principalKey{}).(Principal)
	if !isSignedIn {
		return Principal{}, problem.Unauthorized("session_ended", "Sign in to continue", "request has no session")
	}
	return principal, nil
}

// RequireUser returns the id of the Google user who calls.
func RequireUser(ctx context.Context) (uuid.UUID, error) {
	principal, err := RequirePrincipal(ctx)
	if err != nil {
		return uuid.Nil, err
	}
	if principal.UserID == nil {
		return uuid.Nil, problem.Forbidden("operation requires a Google user, not an access code")
	}
	return *principal.UserID, nil
}

// RequireStaff returns the admin or teacher who calls.
func RequireStaff(ctx context.Context) (Member, error) {
	principal, err := RequirePrincipal(ctx)
	if err != nil {
		return Member{}, err
	}
	if principal.UserID == nil {
		return Member{}, problem.Forbidden("operation requires role admin or teacher, not an access code")
	}
	if principal.Member == nil {
		return Member{}, newCourseNotFoundError()
	}
	return *principal.Member, nil
}

// RequireAdmin returns the admin who calls.
func RequireAdmin(ctx context.Context) (Member, error) {
	member, err := RequireStaff(ctx)
	if err != nil {
		return Member{}, err
	}
	if !member.IsAdmin() {
		return Member{}, problem.Forbidden("operation requires role admin")
	}
	return member, nil
}

// RequireCode returns the access code that calls.
func RequireCode(ctx context.Context) (Code, error) {
	principal, err := RequirePrincipal(ctx)
	if err != nil {
		return Code{}, err
	}
	if principal.Code == nil {
		return Code{}, problem.Forbidden("operation requires an access code")
	}
	return *principal.Code, nil
}

// RequireCodeForStudent returns the access code that calls, if studentID is linked to it.
func RequireCodeForStudent(ctx context.Context, studentID uuid.UUID) (Code, error) {
	code, err := RequireCode(ctx)
	if err != nil {
		return Code{}, err
	}
	if !slices.Contains(code.StudentIDs, studentID) {
		return Code{}, problem.NotFound("student")
	}
	return code, nil
}
