// Package course creates, changes and deletes courses.
package course

import (
	"context"
	"strings"

	"github.com/bojanz/currency"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/audit"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// Service implements the course operations.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// ListCourses accepts the calling user's invitations and returns their active memberships.
func (s *Service) ListCourses(ctx context.Context) ([]api.CourseMembership, error) {
	userID, err := access.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	if err := s.db.AcceptInvitations(ctx, userID); err != nil {
		return nil, err
	}
	rows, err := s.db.ListUserMemberships(ctx, userID)
	if err != nil {
		return nil, err
	}
	memberships := make([]api.CourseMembership, len(rows))
	for index, row := range rows {
		course, err := access.NewCourse(row.Course)
		if err != nil {
			return nil, err
		}
		member := access.Member{ID: row.ID, Role: api.Role(row.Role), DisplayName: row.DisplayName, Course: course}
		memberships[index] = s.describeMembership(member, row.HasMoneyRecords)
	}
	return memberships, nil
}

// CreateCourse creates a course whose admin is the calling user.
func (s *Service) CreateCourse(ctx context.Context, input api.CourseInput) (api.CourseMembership, error) {
	userID, err := access.RequireUser(ctx)
	if err != nil {
		return api.CourseMembership{}, err
	}
	now := s.clock.Now()
	member := access.Member{Role: api.RoleAdmin}
	err = s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		row, err := queries.InsertCourse(ctx, store.InsertCourseParams{
			Name: strings.TrimSpace(input.Name), Currency: input.Currency, TimeZone: input.TimeZone, CreatedAt: now,
		})
		if err != nil {
			return err
		}
		creator, err := queries.InsertCourseCreator(ctx, store.InsertCourseCreatorParams{
			CourseID: row.ID, UserID: userID, CreatedAt: now,
		})
		if err != nil {
			return err
		}
		member.ID, member.DisplayName = creator.ID, creator.DisplayName
		if member.Course, err = access.NewCourse(row); err != nil {
			return err
		}
		return audit.Record(ctx, queries, audit.Entry{
			CourseID: row.ID, ActorID: &creator.ID, Time: now, Action: "course.create", Summary: "Created the course",
			Changes: []audit.Change{{Label: "Currency", After: audit.Text(row.Currency)}},
		})
	})
	if err != nil {
		return api.CourseMembership{}, err
	}
	return s.describeMembership(member, false), nil
}

// GetCourse returns the calling admin's or teacher's membership.
func (s *Service) GetCourse(ctx context.Context) (api.CourseMembership, error) {
	member, err := access.RequireStaff(ctx)
	if err != nil {
		return api.CourseMembership{}, err
	}
	hasMoneyRecords, err := s.db.CourseHasMoneyRecords(ctx, member.Course.ID)
	return s.describeMembership(member, hasMoneyRecords), err
}

// DeleteCourse deletes the course with all of its records. The caller must be an admin, and must
// confirm with the course's name.
func (s *Service) DeleteCourse(ctx context.Context, confirmationName string) error {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return err
	}
	if !strings.EqualFold(strings.TrimSpace(confirmationName), admin.Course.Name) {
		return problem.Invalid("name", "Type the course's name to delete it", "name does not equal the course's name")
	}
	return s.db.DeleteCourse(ctx, admin.Course.ID)
}

// ListCurrencies returns the currencies that a course may use, to any Google user.
func (s *Service) ListCurrencies(ctx context.Context) ([]api.Currency, error) {
	if _, err := access.RequireUser(ctx); err != nil {
		return nil, err
	}
	var currencies []api.Currency
	for _, code := range currency.GetCurrencyCodes() {
		currencies = append(currencies, access.DescribeCurrency(code))
	}
	return currencies, nil
}

func (s *Service) describeMembership(member access.Member, hasMoneyRecords bool) api.CourseMembership {
	return api.CourseMembership{
		Course:          member.Course.Describe(s.clock.Now()),
		MembershipID:    member.ID,
		Role:            member.Role,
		DisplayName:     member.DisplayName,
		IsCurrencyFixed: hasMoneyRecords || !member.IsAdmin(),
	}
}
