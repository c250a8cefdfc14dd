// Package portal is what students and parents read. Every method requires an access code and
// answers 404 for a student who is not linked to it. Its schemas have no field for a classmate, a
// split, or a note or reason written by staff.
package portal

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/progress"
)

const (
	homeGradeCount      = 8
	homeExamResultCount = 3
)

// Service serves the portal.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// GetHome returns the student's next lessons, attendance, latest marks and balance.
func (s *Service) GetHome(ctx context.Context, studentID uuid.UUID) (home api.PortalHome, err error) {
	code, err := access.RequireCodeForStudent(ctx, studentID)
	if err != nil {
		return home, err
	}
	now := s.clock.Now()
	err = s.db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		filter := progress.Filter{CourseID: code.Course.ID, StudentID: studentID, Today: code.Course.DateOf(now)}
		if err := loadHomeProgress(ctx, queries, filter, &home); err != nil {
			return err
		}
		if home.UpcomingLessons, err = loadUpcomingLessons(ctx, queries, code.Course, studentID, now); err != nil {
			return err
		}
		if home.UnpaidMonths, err = loadUnpaidMonths(ctx, queries, code.Course.ID, studentID); err != nil {
			return err
		}
		home.BalanceMinor, err = queries.GetPortalBalance(ctx, store.GetPortalBalanceParams{CourseID: code.Course.ID, StudentID: studentID})
		return err
	})
	return home, err
}

// GetProgress returns the student's progress in all of their groups, or in params.GroupID.
func (s *Service) GetProgress(ctx context.Context, studentID uuid.UUID, params api.GetPortalProgressParams) (api.StudentProgress, error) {
	code, err := access.RequireCodeForStudent(ctx, studentID)
	if err != nil {
		return api.StudentProgress{}, err
	}
	reader, err := progress.NewReader(ctx, s.db.Queries, progress.Filter{
		CourseID: code.Course.ID, StudentID: studentID, GroupID: params.GroupID, Today: code.Course.DateOf(s.clock.Now()),
	})
	if err != nil {
		return api.StudentProgress{}, err
	}
	return reader.LoadProgress(ctx, params.Month)
}

// loadHomeProgress fills the attendance, grades and exam results of home.
func loadHomeProgress(ctx context.Context, queries *store.Queries, filter progress.Filter, home *api.PortalHome) error {
	reader, err := progress.NewReader(ctx, queries, filter)
	if err != nil {
		return err
	}
	if home.Attendance, err = reader.LoadAttendance(ctx); err != nil {
		return err
	}
	if home.Grades, err = reader.LoadGradeTrend(ctx, homeGradeCount); err != nil {
		return err
	}
	examResults, err := reader.LoadExamResults(ctx)
	home.ExamResults = examResults[:min(len(examResults), homeExamResultCount)]
	return err
}
