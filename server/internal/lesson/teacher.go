package lesson

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/audit"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// listGroupTeachers returns the teachers of each group. The first has the largest share, and is the
// default teacher of the group's lessons.
func listGroupTeachers(
	ctx context.Context, queries *store.Queries, courseID uuid.UUID, groupIDs ...uuid.UUID,
) (map[uuid.UUID][]api.NamedReference, error) {
	rows, err := queries.ListLessonGroupTeachers(ctx, store.ListLessonGroupTeachersParams{CourseID: courseID, GroupIds: groupIDs})
	if err != nil {
		return nil, err
	}
	teachersByGroupID := make(map[uuid.UUID][]api.NamedReference, len(groupIDs))
	for _, row := range rows {
		teachersByGroupID[row.GroupID] = append(teachersByGroupID[row.GroupID], api.NamedReference{ID: row.ID, Name: row.DisplayName})
	}
	return teachersByGroupID, nil
}

// assignTeacher gives lesson an active teacher, or the default one when teacherID is nil. Before
// the start, anyone but the default teacher is a substitute, which keeps regeneration from
// replacing them. After it, a substitute is someone from outside the group.
func assignTeacher(ctx context.Context, queries *store.Queries, lesson *store.Lesson, teacherID *uuid.UUID) error {
	teachersByGroupID, err := listGroupTeachers(ctx, queries, lesson.CourseID, lesson.GroupID)
	if err != nil {
		return err
	}
	regularTeachers := teachersByGroupID[lesson.GroupID]
	if teacherID == nil {
		teacherID = &regularTeachers[0].ID
	}
	teacher, err := queries.GetTeacher(ctx, store.GetTeacherParams{CourseID: lesson.CourseID, ID: *teacherID})
	if err != nil {
		return problem.NotFoundIfNoRows(err, "teacher")
	}
	if !teacher.Active {
		return problem.Invalid("teacherId", "This teacher is no longer active", "membership "+teacherID.String()+" is inactive")
	}
	if !hasStarted(*lesson) {
		regularTeachers = regularTeachers[:1]
	}
	lesson.TeacherMembershipID = *teacherID
	lesson.HasSubstitute = !slices.ContainsFunc(regularTeachers, func(regular api.NamedReference) bool {
		return regular.ID == teacher.ID
	})
	return nil
}

// auditTeacherChange logs a change of teacher that is not saved yet. It gives the new teacher access
// to the lesson, and moves a done lesson between per-lesson salaries.
func auditTeacherChange(ctx context.Context, queries *store.Queries, admin access.Member, lesson store.Lesson, now time.Time) error {
	stored, err := queries.GetVisibleLesson(ctx, store.GetVisibleLessonParams{CourseID: lesson.CourseID, ID: lesson.ID})
	if err != nil || stored.TeacherMembershipID == lesson.TeacherMembershipID {
		return err
	}
	teacher, err := queries.GetTeacher(ctx, store.GetTeacherParams{CourseID: lesson.CourseID, ID: lesson.TeacherMembershipID})
	if err != nil {
		return err
	}
	return audit.Record(ctx, queries, audit.Entry{
		CourseID: lesson.CourseID, ActorID: &admin.ID, Time: now, GroupID: &lesson.GroupID, MembershipID: &teacher.ID,
		Action:  "lesson.assignTeacher",
		Summary: "Changed the teacher of " + stored.GroupName + " on " + lesson.LessonDate.Format("2 January 2006"),
		Changes: []audit.Change{{Label: "Teacher", Before: audit.Text(stored.TeacherName), After: audit.Text(teacher.DisplayName)}},
	})
}
