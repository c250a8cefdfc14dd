package progress

import (
	"context"
	"slices"

	"classtally/server/api"
	"classtally/server/internal/average"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
)

// LoadAttendance counts the marks of done lessons. A late student attended.
func (r *Reader) LoadAttendance(ctx context.Context) (api.ProgressAttendance, error) {
	counts, err := r.queries.CountProgressAttendance(ctx, store.CountProgressAttendanceParams{
		CourseID: r.filter.CourseID, StudentID: r.filter.StudentID, GroupIds: r.groupIDs,
	})
	attendedCount := counts.PresentCount + counts.LateCount
	markedCount := attendedCount + counts.AbsentCount
	return api.ProgressAttendance{
		PresentCount:    counts.PresentCount,
		LateCount:       counts.LateCount,
		AbsentCount:     counts.AbsentCount,
		AttendedCount:   attendedCount,
		MarkedCount:     markedCount,
		RateBasisPoints: average.ComputeRate(attendedCount, markedCount),
	}, err
}

// LoadGradeTrend returns the latest gradeCount grades, oldest first, and their mean.
func (r *Reader) LoadGradeTrend(ctx context.Context, gradeCount int) (api.ProgressGradeTrend, error) {
	rows, err := r.queries.ListProgressGrades(ctx, store.ListProgressGradesParams{
		CourseID: r.filter.CourseID, StudentID: r.filter.StudentID, GroupIds: r.groupIDs, RowLimit: gradeCount,
	})
	grades := make([]api.ProgressGrade, len(rows))
	scoreTotal := 0
	for index, row := range rows {
		grades[index] = api.ProgressGrade{LessonID: row.LessonID, Date: row.LessonDate, GroupName: row.GroupName, Score: row.Score}
		scoreTotal += row.Score
	}
	slices.Reverse(grades)
	return api.ProgressGradeTrend{Items: grades, Average: average.ComputeMean(scoreTotal, len(grades))}, err
}

// LoadExamResults returns the exams in which the student has a score, newest first.
func (r *Reader) LoadExamResults(ctx context.Context) ([]api.ProgressExamResult, error) {
	rows, err := r.queries.ListProgressExamResults(ctx, store.ListProgressExamResultsParams{
		CourseID: r.filter.CourseID, StudentID: r.filter.StudentID, GroupIds: r.groupIDs,
	})
	results := make([]api.ProgressExamResult, len(rows))
	for index, row := range rows {
		results[index] = api.ProgressExamResult{
			ExamID: row.ID, Title: row.Title, Date: row.ExamDate, GroupName: row.GroupName,
			ScoreHundredths: row.ScoreHundredths, MaxScore: row.MaxScore,
		}
	}
	return results, err
}

func (r *Reader) loadMarks(ctx context.Context, month calendar.Month) ([]api.ProgressMark, error) {
	rows, err := r.queries.ListProgressMarks(ctx, store.ListProgressMarksParams{
		CourseID: r.filter.CourseID, StudentID: r.filter.StudentID, GroupIds: r.groupIDs,
		FirstDate: month.FirstDay(), LastDate: month.LastDay(),
	})
	marks := make([]api.ProgressMark, len(rows))
	for index, row := range rows {
		marks[index] = api.ProgressMark{Date: row.LessonDate, GroupName: row.GroupName, Status: api.AttendanceStatus(row.Status)}
	}
	return marks, err
}

func (r *Reader) loadSyllabuses(ctx context.Context) ([]api.ProgressSyllabus, error) {
	rows, err := r.queries.ListProgressSyllabuses(ctx, store.ListProgressSyllabusesParams{
		CourseID: r.filter.CourseID, GroupIds: r.currentGroupIDs,
	})
	syllabuses := make([]api.ProgressSyllabus, len(rows))
	for index, row := range rows {
		syllabuses[index] = api.ProgressSyllabus{
			Group: api.NamedReference{ID: row.ID, Name: row.Name}, CoveredCount: row.CoveredCount, TopicCount: row.TopicCount,
		}
		if row.NextTopicTitle != "" {
			syllabuses[index].NextTopicTitle = &row.NextTopicTitle
		}
	}
	return syllabuses, err
}
