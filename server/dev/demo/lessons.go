package demo

import (
	"crypto/rand"
	"fmt"
	"hash/crc32"
	"net/http"
	"slices"
	"time"

	"classtally/server/api"
	"classtally/server/internal/calendar"
)

const (
	demoDeviceID = "demo-device-000000"
	// A group moves to its next topic every daysPerTopic days.
	daysPerTopic = 11
	examDay      = 8
	examMaxScore = 40
	// overdueGroupName misses its lesson of the past week, so that the dashboard lists one.
	overdueGroupName = "Physics 9"
)

func (s *seeder) listLessons(firstDate, lastDate calendar.Date, filter string) []api.LessonSummary {
	return call[api.LessonPage](s, http.MethodGet, fmt.Sprintf("/lessons?from=%s&to=%s&%s", firstDate, lastDate, filter), nil).Items
}

func (s *seeder) teachLessons(date calendar.Date) {
	for _, lesson := range s.listLessons(date, date, "") {
		isOverdue := lesson.Group.Name == overdueGroupName && date.Weekday() == 1 && s.today.DaysSince(date) < 7
		if lesson.ScheduledStart.Before(s.now) && !isOverdue {
			s.teachLesson(lesson)
		}
	}
}

// teachLesson leaves a lesson that runs at now in progress.
func (s *seeder) teachLesson(lesson api.LessonSummary) {
	path := "/lessons/" + lesson.ID.String()
	detail := call[api.LessonWithTopics](s, http.MethodGet, path, nil)
	if s.err != nil {
		return
	}
	topic := detail.Topics[min(lesson.Date.DaysSince(s.firstDate)/daysPerTopic, len(detail.Topics)-1)]
	call[any](s, http.MethodPost, path+"/start", api.LessonStartInput{
		DeviceTime: s.clock.Now(), OccurredAt: lesson.ScheduledStart, TeacherID: &lesson.Teacher.ID, TopicID: &topic.ID,
	})
	var marks []api.AttendanceSyncItem
	for _, student := range detail.Lesson.Roster {
		marks = append(marks, s.createMarks(lesson, student)...)
	}
	call[any](s, http.MethodPost, "/attendance/sync", api.AttendanceSyncInput{DeviceID: demoDeviceID, DeviceTime: s.clock.Now(), Items: marks})
	if end := lesson.ScheduledStart.Add(time.Duration(lesson.DurationMinutes) * time.Minute); end.Before(s.now) {
		call[any](s, http.MethodPost, path+"/finish", api.LessonFinishInput{DeviceTime: s.clock.Now(), OccurredAt: end})
	}
}

func (s *seeder) createMarks(lesson api.LessonSummary, student api.LessonStudent) []api.AttendanceSyncItem {
	attendance := api.AttendanceSyncItem{
		ID: rand.Text(), LessonID: lesson.ID, StudentID: &student.ID, OccurredAt: lesson.ScheduledStart,
		Field: api.LessonFieldAttendance, Status: new(api.AttendanceStatusPresent),
	}
	switch percentile := s.random.IntN(100); {
	case percentile < 8:
		attendance.Status = new(api.AttendanceStatusAbsent)
		return []api.AttendanceSyncItem{attendance}
	case percentile < 15:
		attendance.Status = new(api.AttendanceStatusLate)
	case percentile >= 70:
		return []api.AttendanceSyncItem{attendance}
	}
	return []api.AttendanceSyncItem{attendance, {
		ID: rand.Text(), LessonID: lesson.ID, StudentID: &student.ID, OccurredAt: lesson.ScheduledStart,
		Field: api.LessonFieldGrade, Score: new(s.generateScore(student.Name, lesson.Date)),
	}}
}

// generateScore returns a score out of 100: a level of the student's own that rises over the months.
func (s *seeder) generateScore(studentName string, date calendar.Date) int {
	level := 52 + int(crc32.ChecksumIEEE([]byte(studentName))%20)
	return min(100, level+date.DaysSince(s.firstDate)/12+s.random.IntN(18))
}

// holdExams gives every scheduled group an exam in each of the last three months.
func (s *seeder) holdExams(date calendar.Date) {
	for examNumber := 1; examNumber <= 3; examNumber++ {
		if date != s.getDate(examNumber-3, examDay) {
			continue
		}
		for _, plan := range groupPlans {
			if len(plan.weekdays) > 0 {
				s.holdExam(plan.name, api.ExamInput{Title: fmt.Sprintf("Mock exam %d", examNumber), Date: date, MaxScore: examMaxScore})
			}
		}
	}
}

func (s *seeder) holdExam(groupName string, input api.ExamInput) {
	exam := call[api.ExamDetail](s, http.MethodPost, fmt.Sprintf("/groups/%s/exams", s.groupIDs[groupName]), input)
	var scores []api.ExamScoreInput
	for _, entry := range exam.Roster {
		halfPoints := s.generateScore(entry.Student.Name, input.Date) * examMaxScore * 2 / 100
		scores = append(scores, api.ExamScoreInput{StudentID: entry.Student.ID, ScoreHundredths: new(halfPoints * 50)})
	}
	call[any](s, http.MethodPut, fmt.Sprintf("/exams/%s/scores", exam.Exam.ID), api.ExamScoresInput{Scores: scores})
}

// changeUpcomingLessons adds a lesson that the test teacher can start now, and cancels one and moves
// one of the test student's.
func (s *seeder) changeUpcomingLessons() {
	start := s.now.UTC().Add(20 * time.Minute).Truncate(5 * time.Minute)
	date := calendar.DateOf(start, time.UTC)
	call[any](s, http.MethodPost, "/lessons", api.LessonInput{
		GroupID: s.groupIDs[findFreeGroupName(date)], Date: date, StartTime: start.Format("15:04"),
		DurationMinutes: 90, AllowsDoubleBooking: new(true),
	})
	lessons := s.listLessons(s.today.AddDays(1), s.today.AddDays(14), "groupId="+s.groupIDs["IELTS Morning"].String())
	if s.err != nil {
		return
	}
	call[any](s, http.MethodPost, fmt.Sprintf("/lessons/%s/cancel", lessons[1].ID), nil)
	call[any](s, http.MethodPost, fmt.Sprintf("/lessons/%s/move", lessons[2].ID), api.LessonMoveInput{Date: lessons[2].Date, StartTime: "12:00"})
}

// findFreeGroupName returns a group that the test teacher teaches alone and that has no lesson on
// date, since a group's lessons may not overlap.
func findFreeGroupName(date calendar.Date) string {
	index := slices.IndexFunc(groupPlans, func(plan groupPlan) bool {
		return plan.shares[0] == sharePlan{teacherAccount.Name, 100} && !slices.Contains(plan.weekdays, date.Weekday())
	})
	return groupPlans[index].name
}
