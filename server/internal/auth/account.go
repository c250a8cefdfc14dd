package auth

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/audit"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// GetAccount describes any signed-in caller.
func (s *Service) GetAccount(ctx context.Context) (api.Account, error) {
	principal, err := access.RequirePrincipal(ctx)
	if err != nil {
		return api.Account{}, err
	}
	if principal.Code != nil {
		return describeCode(ctx, s.db.Queries, *principal.Code, s.clock.Now())
	}
	user, err := s.db.GetUser(ctx, *principal.UserID)
	return describeUser(user), problem.NotFoundIfNoRows(err, "account")
}

// DeleteAccount deletes the calling Google user and deactivates their memberships, whose records
// stay. It is refused while they are the only admin of a course who has signed in.
func (s *Service) DeleteAccount(ctx context.Context) error {
	userID, err := access.RequireUser(ctx)
	if err != nil {
		return err
	}
	now := s.clock.Now()
	return s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		memberships, err := queries.ListUserMemberships(ctx, userID)
		if err != nil {
			return err
		}
		if err := checkOtherAdminsRemain(ctx, queries, userID, memberships); err != nil {
			return err
		}
		for _, membership := range memberships {
			err := audit.Record(ctx, queries, audit.Entry{
				CourseID: membership.Course.ID, ActorID: &membership.ID, MembershipID: &membership.ID, Time: now,
				Action: "account.delete", Summary: "Deleted their account",
				Changes: []audit.Change{{Label: "Access", Before: audit.Text("Active"), After: audit.Text("Ended")}},
			})
			if err != nil {
				return err
			}
		}
		if err := queries.DeactivateUserMemberships(ctx, userID); err != nil {
			return err
		}
		return queries.DeleteUser(ctx, userID)
	})
}

func checkOtherAdminsRemain(
	ctx context.Context, queries *store.Queries, userID uuid.UUID, memberships []store.ListUserMembershipsRow,
) error {
	admins, err := queries.LockAdminsOfUserCourses(ctx, userID)
	if err != nil {
		return err
	}
	var courseNames []string
	for _, membership := range memberships {
		hasOtherAdmin := slices.ContainsFunc(admins, func(admin store.LockAdminsOfUserCoursesRow) bool {
			return admin.CourseID == membership.Course.ID && *admin.UserID != userID
		})
		if api.Role(membership.Role) == api.RoleAdmin && !hasOtherAdmin {
			courseNames = append(courseNames, membership.Course.Name)
		}
	}
	if len(courseNames) == 0 {
		return nil
	}
	return problem.Conflict("last_admin",
		"You are the only admin of "+strings.Join(courseNames, ", ")+
			". Hand it over to another admin who has signed in, or delete the course first.",
		"user is the last active admin of a course")
}

func describeUser(user store.User) api.Account {
	return api.Account{
		ID: user.ID, Kind: api.AccountKindUser, Name: user.Name, Email: &user.Email, Students: []api.NamedReference{},
	}
}

func describeCode(ctx context.Context, queries *store.Queries, code access.Code, now time.Time) (api.Account, error) {
	rows, err := queries.ListAccountStudents(ctx, store.ListAccountStudentsParams{
		CourseID: code.Course.ID, StudentIds: code.StudentIDs,
	})
	if err != nil {
		return api.Account{}, err
	}
	students := make([]api.NamedReference, len(rows))
	names := make([]string, len(rows))
	for index, row := range rows {
		students[index] = api.NamedReference{ID: row.ID, Name: row.FullName}
		names[index] = row.FullName
	}
	return api.Account{
		ID: code.ID, Kind: code.Kind, Name: strings.Join(names, ", "),
		Course: new(code.Course.Describe(now)), Students: students,
	}, nil
}
