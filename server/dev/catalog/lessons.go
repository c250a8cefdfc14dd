package catalog

import (
	"crypto/rand"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/calendar"
)

func (f *Fixture) buildLessonRequest(date calendar.Date) Request {
	return formatPath("/lessons").withBody(JSON{
		"groupId": f.GroupID, "teacherId": f.TeacherID, "date": date, "startTime": f.findFreeStartTime(date),
		"durationMinutes": 5, "isDone": false, "allowsDoubleBooking": true,
	})
}

// findFreeStartTime returns the earliest five minutes of date in which the group has no lesson.
func (f *Fixture) findFreeStartTime(date calendar.Date) string {
	return queryValue[string](f, `
		SELECT to_char(make_interval(mins => minute), 'HH24:MI') FROM generate_series(0, 1435, 5) AS minute
		WHERE NOT EXISTS (
			SELECT FROM lessons WHERE group_id = $1 AND lesson_date = $2
				AND start_minute < minute + 5 AND minute < start_minute + duration_minutes
		) LIMIT 1`, f.GroupID, date)
}

func (f *Fixture) createFutureLesson() uuid.UUID {
	return f.create(f.buildLessonRequest(f.Today.AddDays(1 + f.random.IntN(20))))
}

func (f *Fixture) findDoneLesson() uuid.UUID {
	return queryValue[uuid.UUID](f, `SELECT id FROM lessons WHERE group_id = $1 AND state = 'done' ORDER BY lesson_date DESC LIMIT 1`, f.GroupID)
}

func (f *Fixture) buildStartRequest(lessonID uuid.UUID) Request {
	return formatPath("/lessons/%s/start", lessonID).withBody(JSON{"deviceTime": f.Now, "occurredAt": f.Now, "teacherId": f.TeacherID})
}

func (f *Fixture) startLesson() uuid.UUID {
	lessonID := f.create(f.buildLessonRequest(f.Today))
	post[any](f, f.buildStartRequest(lessonID))
	return lessonID
}

// buildSyncRequest marks every student of a lesson that has just started.
func (f *Fixture) buildSyncRequest() Request {
	lessonID := f.startLesson()
	var items []any
	for _, studentID := range queryValue[[]uuid.UUID](f, `SELECT array_agg(student_id) FROM lesson_rosters WHERE lesson_id = $1`, lessonID) {
		items = append(items, JSON{
			"id": rand.Text(), "lessonId": lessonID, "studentId": studentID, "occurredAt": f.Now, "field": "attendance", "status": "present",
		})
	}
	return formatPath("/attendance/sync").withBody(JSON{"deviceId": rand.Text(), "deviceTime": f.Now, "items": items})
}

// buildClosedRangeRequest closes a day that no other request uses.
func (f *Fixture) buildClosedRangeRequest() Request {
	date := f.Today.AddDays(30 + queryValue[int](f, `SELECT count(*) FROM closed_ranges WHERE course_id = $1`, f.Course.ID))
	return formatPath("/closed-ranges").withBody(JSON{"title": "Holiday", "firstDate": date, "lastDate": date})
}

func (f *Fixture) buildWeekRequest(path string) Request {
	firstDate := f.Month.FirstDay()
	return formatPath("%s?from=%s&to=%s&groupId=%s&teacherId=%s", path, firstDate, firstDate.AddDays(6), f.GroupID, f.TeacherID)
}

var lessonOperations = []Operation{
	{"getLessonAgenda", AnyStaff, useFixedPath("/teaching/agenda")},
	{"listLessons", GroupStaff, func(f *Fixture) Request { return f.buildWeekRequest("/lessons") }},
	{"listLessonDays", Admin, func(f *Fixture) Request { return f.buildWeekRequest("/lessons/days") }},
	{"listOverdueLessons", Admin, useFixedPath("/lessons/overdue")},
	{"listGroupLessons", GroupStaff, func(f *Fixture) Request { return formatPath("/groups/%s/lessons", f.GroupID) }},
	{"getLesson", GroupStaff, func(f *Fixture) Request { return formatPath("/lessons/%s", f.findDoneLesson()) }},
	{"createLesson", Admin, func(f *Fixture) Request { return f.buildLessonRequest(f.Today.AddDays(1)) }},
	{"startLesson", GroupStaff, func(f *Fixture) Request { return f.buildStartRequest(f.create(f.buildLessonRequest(f.Today))) }},
	{"syncAttendance", GroupStaff, (*Fixture).buildSyncRequest},
	{"finishLesson", GroupStaff, func(f *Fixture) Request {
		return formatPath("/lessons/%s/finish", f.startLesson()).withBody(JSON{"deviceTime": f.Now, "occurredAt": f.Now})
	}},
	{"cancelLesson", Admin, func(f *Fixture) Request { return formatPath("/lessons/%s/cancel", f.createFutureLesson()) }},
	{"restoreLesson", Admin, func(f *Fixture) Request {
		lessonID := f.createFutureLesson()
		post[any](f, formatPath("/lessons/%s/cancel", lessonID))
		return formatPath("/lessons/%s/restore", lessonID)
	}},
	{"moveLesson", Admin, func(f *Fixture) Request {
		request, date := formatPath("/lessons/%s/move", f.createFutureLesson()), f.Today.AddDays(25)
		return request.withBody(JSON{"date": date, "startTime": f.findFreeStartTime(date), "allowsDoubleBooking": true})
	}},
	{"assignLessonTeacher", Admin, func(f *Fixture) Request {
		return formatPath("/lessons/%s/teacher", f.createFutureLesson()).withBody(JSON{"teacherId": f.Course.Admin.ID, "allowsDoubleBooking": true})
	}},
	{"recordLesson", Admin, func(f *Fixture) Request {
		return formatPath("/lessons/%s/record", f.create(f.buildLessonRequest(f.Today))).withBody(JSON{"teacherId": f.TeacherID})
	}},
	{"listClosedRanges", Admin, useFixedPath("/closed-ranges")},
	{"createClosedRange", Admin, (*Fixture).buildClosedRangeRequest},
	{"deleteClosedRange", Admin, func(f *Fixture) Request {
		return formatPath("/closed-ranges/%s", f.create(f.buildClosedRangeRequest()))
	}},
}

func (f *Fixture) buildTopicsRequest() Request {
	return formatPath("/groups/%s/syllabus/topics", f.GroupID).withBody(JSON{"titles": []any{generateName("Topic")}})
}

func (f *Fixture) createTopic() uuid.UUID {
	post[any](f, f.buildTopicsRequest())
	return queryValue[uuid.UUID](f, `SELECT id FROM syllabus_topics WHERE group_id = $1 ORDER BY position DESC LIMIT 1`, f.GroupID)
}

var syllabusOperations = []Operation{
	{"getSyllabus", GroupStaff, func(f *Fixture) Request { return formatPath("/groups/%s/syllabus", f.GroupID) }},
	{"addSyllabusTopics", GroupStaff, (*Fixture).buildTopicsRequest},
	{"reorderSyllabus", GroupStaff, func(f *Fixture) Request {
		f.createTopic()
		topicIDs := queryValue[[]uuid.UUID](f, `SELECT array_agg(id ORDER BY position DESC) FROM syllabus_topics WHERE group_id = $1`, f.GroupID)
		return formatPath("/groups/%s/syllabus/order", f.GroupID).withBody(JSON{"topicIds": topicIDs})
	}},
	{"renameSyllabusTopic", GroupStaff, func(f *Fixture) Request {
		return formatPath("/syllabus-topics/%s", f.createTopic()).withBody(JSON{"title": generateName("Topic")})
	}},
	{"deleteSyllabusTopic", GroupStaff, func(f *Fixture) Request { return formatPath("/syllabus-topics/%s", f.createTopic()) }},
}

func (f *Fixture) buildExamRequest() Request {
	return formatPath("/groups/%s/exams", f.GroupID).withBody(JSON{"title": generateName("Exam"), "date": f.Today, "maxScore": 40})
}

func (f *Fixture) createExam() uuid.UUID {
	return post[api.ExamDetail](f, f.buildExamRequest()).Exam.ID
}

var examOperations = []Operation{
	{"listExams", GroupStaff, func(f *Fixture) Request { return formatPath("/groups/%s/exams", f.GroupID) }},
	{"createExam", GroupStaff, (*Fixture).buildExamRequest},
	{"getExam", GroupStaff, func(f *Fixture) Request { return formatPath("/exams/%s", f.createExam()) }},
	{"updateExam", GroupStaff, func(f *Fixture) Request {
		return formatPath("/exams/%s", f.createExam()).withBody(JSON{"title": "Final", "date": f.Today, "maxScore": 50, "version": 1})
	}},
	{"saveExamScores", GroupStaff, func(f *Fixture) Request {
		return formatPath("/exams/%s/scores", f.createExam()).withBody(JSON{"scores": []any{JSON{"studentId": f.StudentID, "scoreHundredths": 3450}}})
	}},
	{"deleteExam", GroupStaff, func(f *Fixture) Request { return formatPath("/exams/%s", f.createExam()) }},
}
