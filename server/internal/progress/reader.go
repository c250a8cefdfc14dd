package progress

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
)

// trendGradeCount is how many of the latest grades the progress screen charts.
const trendGradeCount = 20

// Filter chooses the student and the groups that a Reader covers.
type Filter struct {
	CourseID  uuid.UUID
	StudentID uuid.UUID
	// TeacherID limits the groups to those that this teacher teaches now.
	TeacherID *uuid.UUID
	// GroupID limits the figures to one of the groups.
	GroupID *uuid.UUID
	Today   calendar.Date
}

// Reader loads the figures of one student in a fixed set of groups.
type Reader struct {
	queries *store.Queries
	filter  Filter
	student api.NamedReference
	// visibleGroups ignores filter.GroupID; groupIDs and currentGroupIDs apply it.
	visibleGroups   []api.NamedReference
	groupIDs        []uuid.UUID
	currentGroupIDs []uuid.UUID
}

// NewReader resolves filter. It does not authorize. A student of another course is a 404, and so is
// a TeacherID or GroupID that leaves none of the student's groups.
func NewReader(ctx context.Context, queries *store.Queries, filter Filter) (*Reader, error) {
	name, err := queries.GetStudentName(ctx, store.GetStudentNameParams{CourseID: filter.CourseID, ID: filter.StudentID})
	if err != nil {
		return nil, problem.NotFoundIfNoRows(err, "student")
	}
	groups, err := queries.ListProgressGroups(ctx, store.ListProgressGroupsParams{
		CourseID: filter.CourseID, StudentID: filter.StudentID, TeacherID: filter.TeacherID, Today: filter.Today,
	})
	if err != nil {
		return nil, err
	}
	if filter.TeacherID != nil && len(groups) == 0 {
		return nil, problem.NotFound("student")
	}

	reader := &Reader{
		queries:       queries,
		filter:        filter,
		student:       api.NamedReference{ID: filter.StudentID, Name: name},
		visibleGroups: make([]api.NamedReference, len(groups)),
	}
	for index, group := range groups {
		reader.visibleGroups[index] = api.NamedReference{ID: group.ID, Name: group.Name}
		if filter.GroupID != nil && *filter.GroupID != group.ID {
			continue
		}
		reader.groupIDs = append(reader.groupIDs, group.ID)
		if group.IsCurrent {
			reader.currentGroupIDs = append(reader.currentGroupIDs, group.ID)
		}
	}
	if filter.GroupID != nil && len(reader.groupIDs) == 0 {
		return nil, problem.NotFound("group")
	}
	return reader, nil
}

// LoadProgress returns every figure, with the marks of month, or of the current month when nil.
func (r *Reader) LoadProgress(ctx context.Context, month *calendar.Month) (api.StudentProgress, error) {
	progress := api.StudentProgress{Student: r.student, Groups: r.visibleGroups, Month: optional.GetOr(month, r.filter.Today.Month())}
	var err error
	if progress.Attendance, err = r.LoadAttendance(ctx); err != nil {
		return api.StudentProgress{}, err
	}
	if progress.Marks, err = r.loadMarks(ctx, progress.Month); err != nil {
		return api.StudentProgress{}, err
	}
	if progress.Grades, err = r.LoadGradeTrend(ctx, trendGradeCount); err != nil {
		return api.StudentProgress{}, err
	}
	if progress.ExamResults, err = r.LoadExamResults(ctx); err != nil {
		return api.StudentProgress{}, err
	}
	progress.Syllabuses, err = r.loadSyllabuses(ctx)
	return progress, err
}
