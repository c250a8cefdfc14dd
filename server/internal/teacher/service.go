// Package teacher manages a course's staff: invitations, roles, salary terms and access.
package teacher

import (
	"context"
	"log/slog"
	"slices"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/mail"
	"classtally/server/internal/problem"
	"classtally/server/internal/salary"
)

// Service serves the staff of a course. Only an admin may call its methods.
type Service struct {
	db         *database.DB
	clock      clock.Clock
	mailSender mail.Sender
	logger     *slog.Logger
}

// NewService returns a Service. mailSender is nil when no SMTP server is configured.
func NewService(db *database.DB, clock clock.Clock, mailSender mail.Sender, logger *slog.Logger) *Service {
	return &Service{db: db, clock: clock, mailSender: mailSender, logger: logger}
}

// ListTeachers returns every membership of the course.
func (s *Service) ListTeachers(ctx context.Context) (api.TeacherList, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.TeacherList{}, err
	}
	members, err := s.db.ListTeachers(ctx, admin.Course.ID)
	if err != nil {
		return api.TeacherList{}, err
	}
	relations, err := loadRelations(ctx, s.db.Queries, admin.Course.ID, nil)
	month := admin.Course.DateOf(s.clock.Now()).Month()
	teachers := make([]api.Teacher, len(members))
	for index, member := range members {
		teachers[index] = relations.toTeacher(member, month)
	}
	return api.TeacherList{Items: teachers}, err
}

// GetTeacher returns one membership with the history of its salary terms.
func (s *Service) GetTeacher(ctx context.Context, membershipID uuid.UUID) (api.TeacherDetail, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.TeacherDetail{}, err
	}
	member, err := getMember(ctx, s.db.Queries, admin.Course.ID, membershipID)
	if err != nil {
		return api.TeacherDetail{}, err
	}
	relations, err := loadRelations(ctx, s.db.Queries, admin.Course.ID, &membershipID)
	return api.TeacherDetail{
		Teacher:       relations.toTeacher(member, admin.Course.DateOf(s.clock.Now()).Month()),
		SalaryPeriods: toSalaryPeriods(relations.termsByMember[membershipID]),
	}, err
}

func getMember(ctx context.Context, queries *store.Queries, courseID, membershipID uuid.UUID) (store.Membership, error) {
	member, err := queries.GetTeacher(ctx, store.GetTeacherParams{CourseID: courseID, ID: membershipID})
	return member, problem.NotFoundIfNoRows(err, "teacher")
}

// relations holds the rows of other tables that describe a teacher.
type relations struct {
	termsByMember  map[uuid.UUID][]store.SalaryTerm
	groupsByMember map[uuid.UUID][]api.TeacherGroup
}

// loadRelations covers every member when membershipID is nil.
func loadRelations(ctx context.Context, queries *store.Queries, courseID uuid.UUID, membershipID *uuid.UUID) (relations, error) {
	termsByMember, err := salary.ListTermsByMember(ctx, queries, courseID, membershipID)
	if err != nil {
		return relations{}, err
	}
	rows, err := queries.ListTeacherGroups(ctx, store.ListTeacherGroupsParams{CourseID: courseID, MembershipID: membershipID})
	groupsByMember := make(map[uuid.UUID][]api.TeacherGroup)
	for _, row := range rows {
		group := api.TeacherGroup{ID: row.ID, Name: row.Name, ShareBasisPoints: row.ShareBasisPoints}
		groupsByMember[row.MembershipID] = append(groupsByMember[row.MembershipID], group)
	}
	return relations{termsByMember: termsByMember, groupsByMember: groupsByMember}, err
}

func (r relations) toTeacher(member store.Membership, month calendar.Month) api.Teacher {
	return api.Teacher{
		ID:          member.ID,
		DisplayName: member.DisplayName,
		Email:       member.Email,
		Role:        api.Role(member.Role),
		IsActive:    member.Active,
		HasSignedIn: member.UserID != nil,
		SalaryTerms: salary.FindTerms(r.termsByMember[member.ID], month),
		Groups:      append([]api.TeacherGroup{}, r.groupsByMember[member.ID]...),
		Version:     member.Version,
	}
}

// toSalaryPeriods takes history oldest first, and returns the periods newest first.
func toSalaryPeriods(history []store.SalaryTerm) []api.TeacherSalaryPeriod {
	periods := make([]api.TeacherSalaryPeriod, 0, len(history))
	var toMonth *calendar.Month
	for _, row := range slices.Backward(history) {
		period := api.TeacherSalaryPeriod{Terms: salary.ToTerms(row), ToMonth: toMonth}
		if row.Month != salary.FirstMonth {
			period.FromMonth = &row.Month
		}
		periods = append(periods, period)
		toMonth = new(row.Month.AddMonths(-1))
	}
	return periods
}
