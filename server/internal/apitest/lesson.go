package apitest

import (
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
)

// DoneLessonFixture describes a 60-minute lesson at 10:00 that has been taught.
type DoneLessonFixture struct {
	GroupID uuid.UUID
	// TeacherID is a membership id. Without it, the admin taught the lesson.
	TeacherID uuid.UUID
	// Date is YYYY-MM-DD.
	Date    string
	TopicID *uuid.UUID
	// Statuses and Scores map student ids to their marks.
	Statuses map[uuid.UUID]api.AttendanceStatus
	Scores   map[uuid.UUID]int
}

// CreateDoneLesson adds an extra lesson that is done, and returns its id.
func (c *Course) CreateDoneLesson(fixture DoneLessonFixture) uuid.UUID {
	c.t.Helper()
	if fixture.TeacherID == uuid.Nil {
		fixture.TeacherID = c.Admin.ID
	}
	date := ParseDate(fixture.Date)
	lessonID := QueryValue[uuid.UUID](c.Server, `
		INSERT INTO lessons (course_id, group_id, teacher_membership_id, state, lesson_date, start_minute, duration_minutes,
			scheduled_start, started_at, finished_at, finish_received_at, topic_id)
		VALUES ($1, $2, $3, 'done', $4, 600, 60, $5, $5, $5, $5, $6) RETURNING id`,
		c.ID, fixture.GroupID, fixture.TeacherID, date, date.At(600, time.UTC), fixture.TopicID)
	for studentID, status := range fixture.Statuses {
		c.Exec(`INSERT INTO attendance (course_id, lesson_id, student_id, status) VALUES ($1, $2, $3, $4)`, c.ID, lessonID, studentID, status)
	}
	for studentID, score := range fixture.Scores {
		c.Exec(`INSERT INTO grades (course_id, lesson_id, student_id, score) VALUES ($1, $2, $3, $4)`, c.ID, lessonID, studentID, score)
	}
	return lessonID
}
