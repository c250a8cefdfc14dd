// Package progress reports one student's attendance, grades, exam results and syllabus coverage.
package progress

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
)

// Service serves a student's progress to staff.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// GetProgress requires staff. A teacher gets the figures of their own groups only, and a 404 for a
// student who was never in one of them.
func (s *Service) GetProgress(ctx context.Context, studentID uuid.UUID, params api.GetStudentProgressParams) (api.StudentProgress, error) {
	member, err := access.RequireStaff(ctx)
	if err != nil {
		return api.StudentProgress{}, err
	}
	filter := Filter{
		CourseID: member.Course.ID, StudentID: studentID, GroupID: params.GroupID,
		Today: member.Course.DateOf(s.clock.Now()),
	}
	if !member.IsAdmin() {
		filter.TeacherID = &member.ID
	}
	reader, err := NewReader(ctx, s.db.Queries, filter)
	if err != nil {
		return api.StudentProgress{}, err
	}
	return reader.LoadProgress(ctx, params.Month)
}
