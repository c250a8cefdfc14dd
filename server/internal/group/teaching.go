package group

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/average"
	"classtally/server/internal/collection"
	"classtally/server/internal/database/store"
)

// ListTeachingGroups returns the active groups that the calling admin or teacher teaches.
func (s *Service) ListTeachingGroups(ctx context.Context) (api.TeachingGroupList, error) {
	member, err := access.RequireStaff(ctx)
	if err != nil {
		return api.TeachingGroupList{}, err
	}
	rows, err := s.db.ListGroupSummaries(ctx, store.ListGroupSummariesParams{
		CourseID: member.Course.ID, MembershipID: &member.ID, Today: member.Course.DateOf(s.clock.Now()),
	})
	if err != nil {
		return api.TeachingGroupList{}, err
	}
	summaries, err := describeSummaries(ctx, s.db.Queries, member.Course.ID, groupByFilter(rows)[api.GroupFilterActive])
	groups := make([]api.TeachingGroup, len(summaries))
	for index, summary := range summaries {
		groups[index] = api.TeachingGroup{
			ID: summary.ID, Name: summary.Name, Subject: summary.Subject,
			TeacherNames: listNames(summary.Teachers), Slots: summary.Slots, StudentCount: summary.StudentCount,
		}
	}
	return api.TeachingGroupList{Items: groups}, err
}

// GetTeachingGroup returns a group without its amounts, to its teachers and to admins.
func (s *Service) GetTeachingGroup(ctx context.Context, groupID uuid.UUID) (api.TeachingGroupDetail, error) {
	member, err := access.RequireGroupStaff(ctx, s.db.Queries, groupID)
	if err != nil {
		return api.TeachingGroupDetail{}, err
	}
	detail, err := loadDetail(ctx, s.db.Queries, member.Course.ID, groupID, member.Course.DateOf(s.clock.Now()))
	if err != nil {
		return api.TeachingGroupDetail{}, err
	}
	marksByStudent, err := loadMarkTotals(ctx, s.db.Queries, member.Course.ID, groupID)
	if err != nil {
		return api.TeachingGroupDetail{}, err
	}

	roster := make([]api.TeachingGroupStudent, len(detail.Members))
	var groupMarks markTotals
	for index, student := range detail.Members {
		marks := marksByStudent[student.Student.ID]
		groupMarks.add(marks)
		roster[index] = api.TeachingGroupStudent{Student: student.Student, IsFrozen: student.IsFrozen, Results: marks.toResults()}
	}
	return api.TeachingGroupDetail{
		Group: api.TeachingGroup{
			ID: detail.ID, Name: detail.Name, Subject: detail.Subject,
			TeacherNames: listNames(detail.Teachers), Slots: detail.Slots, StudentCount: len(roster),
		},
		Roster: roster, Results: groupMarks.toResults(), Syllabus: detail.Syllabus,
	}, nil
}

func listNames(teachers []api.GroupTeacher) []string {
	return collection.Map(teachers, func(teacher api.GroupTeacher) string { return teacher.DisplayName })
}

type markTotals struct {
	markedCount, attendedCount, gradeCount, scoreTotal int64
}

func (m *markTotals) add(other markTotals) {
	m.markedCount += other.markedCount
	m.attendedCount += other.attendedCount
	m.gradeCount += other.gradeCount
	m.scoreTotal += other.scoreTotal
}

func (m *markTotals) toResults() api.TeachingGroupResults {
	return api.TeachingGroupResults{
		AttendanceBasisPoints: average.ComputeRate(m.attendedCount, m.markedCount),
		GradeAverage:          average.ComputeMean(m.scoreTotal, m.gradeCount),
	}
}

func loadMarkTotals(ctx context.Context, queries *store.Queries, courseID, groupID uuid.UUID) (map[uuid.UUID]markTotals, error) {
	attendance, err := queries.CountGroupAttendanceByStudent(ctx, store.CountGroupAttendanceByStudentParams{CourseID: courseID, GroupID: groupID})
	if err != nil {
		return nil, err
	}
	grades, err := queries.SumGroupGradesByStudent(ctx, store.SumGroupGradesByStudentParams{CourseID: courseID, GroupID: groupID})
	marksByStudent := make(map[uuid.UUID]markTotals, len(attendance))
	for _, row := range attendance {
		marksByStudent[row.StudentID] = markTotals{markedCount: row.MarkedCount, attendedCount: row.AttendedCount}
	}
	for _, row := range grades {
		marks := marksByStudent[row.StudentID]
		marks.gradeCount, marks.scoreTotal = row.GradeCount, row.ScoreTotal
		marksByStudent[row.StudentID] = marks
	}
	return marksByStudent, err
}
