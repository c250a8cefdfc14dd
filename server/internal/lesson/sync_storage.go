package lesson

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/collection"
	"classtally/server/internal/database/store"
)

// editTargets is the set of students and topics that an edit may name.
type editTargets map[store.ListLessonEditTargetsRow]bool

func loadEditTargets(ctx context.Context, queries *store.Queries, courseID uuid.UUID, lessons []store.Lesson) (editTargets, error) {
	rows, err := queries.ListLessonEditTargets(ctx, store.ListLessonEditTargetsParams{
		CourseID: courseID, GroupIds: collection.MapDistinct(lessons, func(lesson store.Lesson) uuid.UUID { return lesson.GroupID }),
	})
	targets := make(editTargets, len(rows))
	for _, row := range rows {
		targets[row] = true
	}
	return targets, err
}

func (t editTargets) hasStudent(groupID, studentID uuid.UUID) bool {
	return t[store.ListLessonEditTargetsRow{GroupID: groupID, Kind: "student", ID: studentID}]
}

func (t editTargets) hasTopic(groupID, topicID uuid.UUID) bool {
	return t[store.ListLessonEditTargetsRow{GroupID: groupID, Kind: "topic", ID: topicID}]
}

// saveEdits logs every edit, and writes the last value of each field.
func saveEdits(ctx context.Context, queries *store.Queries, courseID uuid.UUID, deviceID string, edits []edit) error {
	log := store.InsertLessonEditsParams{CourseID: courseID, DeviceID: deviceID}
	lastEdits := make(map[fieldKey]edit, len(edits))
	for _, edit := range edits {
		key := edit.getFieldKey()
		lastEdits[key] = edit
		log.LessonIds = append(log.LessonIds, key.lessonID)
		log.Fields = append(log.Fields, string(key.field))
		log.StudentIds = append(log.StudentIds, key.studentID)
		log.ClientIds = append(log.ClientIds, edit.ID)
		log.EditTimes = append(log.EditTimes, edit.editedAt)
	}
	if err := queries.InsertLessonEdits(ctx, log); err != nil {
		return err
	}
	return writeFields(ctx, queries, courseID, lastEdits)
}

// writeFields sets all statuses with one statement and all scores with another. The rarer edits
// take a statement each.
func writeFields(ctx context.Context, queries *store.Queries, courseID uuid.UUID, edits map[fieldKey]edit) error {
	attendance := store.UpsertAttendanceParams{CourseID: courseID}
	grades := store.UpsertGradesParams{CourseID: courseID}
	for key, edit := range edits {
		switch {
		case key.field == api.LessonFieldAttendance && edit.Status != nil:
			attendance.LessonIds = append(attendance.LessonIds, key.lessonID)
			attendance.StudentIds = append(attendance.StudentIds, key.studentID)
			attendance.Statuses = append(attendance.Statuses, string(*edit.Status))
		case key.field == api.LessonFieldGrade && edit.Score != nil:
			grades.LessonIds = append(grades.LessonIds, key.lessonID)
			grades.StudentIds = append(grades.StudentIds, key.studentID)
			grades.Scores = append(grades.Scores, *edit.Score)
		default:
			if err := writeSingleField(ctx, queries, courseID, key, edit); err != nil {
				return err
			}
		}
	}
	if len(attendance.LessonIds) > 0 {
		if err := queries.UpsertAttendance(ctx, attendance); err != nil {
			return err
		}
	}
	if len(grades.LessonIds) > 0 {
		return queries.UpsertGrades(ctx, grades)
	}
	return nil
}

// writeSingleField clears a status or a score, or sets a topic or notes.
func writeSingleField(ctx context.Context, queries *store.Queries, courseID uuid.UUID, key fieldKey, edit edit) error {
	switch key.field {
	case api.LessonFieldAttendance:
		return queries.DeleteAttendance(ctx, store.DeleteAttendanceParams{CourseID: courseID, LessonID: key.lessonID, StudentID: key.studentID})
	case api.LessonFieldGrade:
		return queries.DeleteGrade(ctx, store.DeleteGradeParams{CourseID: courseID, LessonID: key.lessonID, StudentID: key.studentID})
	case api.LessonFieldTopic:
		return queries.SetLessonTopic(ctx, store.SetLessonTopicParams{CourseID: courseID, ID: key.lessonID, TopicID: edit.TopicID})
	default:
		return queries.SetLessonNotes(ctx, store.SetLessonNotesParams{CourseID: courseID, ID: key.lessonID, Notes: edit.Notes})
	}
}
