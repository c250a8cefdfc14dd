package lesson_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func TestStartIsAcceptedInsideItsWindow(t *testing.T) {
	t.Parallel()
	for _, instant := range []string{today + "T09:30:00Z", today + "T23:59:59Z"} {
		t.Run(instant, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			f.SetTime(instant)

			f.startLesson(f.teacher).RequireSuccess()

			assert.Equal(t, api.LessonStateInProgress, f.getLesson().Summary.State)
		})
	}
}

func TestStartIsRefusedOutsideItsWindow(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	for instant, expectedCode := range map[string]string{today + "T09:29:59Z": "start_too_early", "2027-03-02T00:00:00Z": "start_too_late"} {
		f.SetTime(instant)
		assert.Equal(t, expectedCode, f.startLesson(f.teacher).RequireProblem(http.StatusConflict).Code)
	}
}

func TestStartWindowEndsWithTheCoursesDay(t *testing.T) {
	t.Parallel()
	f := &fixture{t: t, Course: apitest.StartServer(t).CreateCourse(api.CourseInput{TimeZone: "Asia/Baku"})}
	f.lessonID = f.findLesson(f.createTaughtGroup("Algebra", f.Admin, monday), today).ID
	f.SetTime(today + "T20:00:00Z")

	assert.Equal(t, "start_too_late", f.startLesson(f.Admin).RequireProblem(http.StatusConflict).Code)
}

func TestStartCorrectsAWrongDeviceClock(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.SetTime(today + "T10:30:00Z")
	deviceTime := f.Clock.Now().AddDate(-3, 0, 0)

	f.teacher.Post(f.getPath("/start"), api.LessonStartInput{DeviceTime: deviceTime, OccurredAt: deviceTime.Add(-30 * time.Minute)}).RequireSuccess()

	assert.Equal(t, new(time.Date(2027, time.March, 1, 10, 0, 0, 0, time.UTC)), f.getLesson().StartedAt)
}

func TestDeviceClockThatRunsAheadDoesNotOpenTheWindow(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	lessonStart := f.getLesson().Summary.ScheduledStart

	response := f.teacher.Post(f.getPath("/start"), api.LessonStartInput{DeviceTime: f.Clock.Now(), OccurredAt: lessonStart})

	assert.Equal(t, "start_too_early", response.RequireProblem(http.StatusConflict).Code)
}

func TestReplayedStartAndFinishChangeNothing(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	f.finishLesson(f.teacher).RequireSuccess()
	expected := f.getLesson()
	f.Clock.Advance(2 * day)

	f.startLesson(f.teacher).RequireSuccess()
	f.finishLesson(f.teacher).RequireSuccess()

	assert.Equal(t, expected, f.getLesson())
}

func TestFinishNeedsAStart(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	assert.Equal(t, "lesson_not_started", f.finishLesson(f.teacher).RequireProblem(http.StatusConflict).Code)
}

func TestTeacherWhoStartsTeachesTheLesson(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	omar := f.CreateTeacher("Omar Reyes")
	f.replaceShares(map[uuid.UUID]int{f.teacher.ID: 7000, omar.ID: 3000})
	f.SetTime(today + "T10:00:00Z")

	omar.Post(f.getPath("/start"), api.LessonStartInput{DeviceTime: f.Clock.Now(), OccurredAt: f.Clock.Now(), TeacherID: &f.teacher.ID}).RequireSuccess()

	assert.Equal(t, omar.ID, f.getLesson().Summary.Teacher.ID)
}

func TestAdminWhoStartsChoosesTheTeacher(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	omar := f.CreateTeacher("Omar Reyes")
	f.SetTime(today + "T10:00:00Z")

	f.Admin.Post(f.getPath("/start"), api.LessonStartInput{DeviceTime: f.Clock.Now(), OccurredAt: f.Clock.Now(), TeacherID: &omar.ID}).RequireSuccess()

	assert.Equal(t, omar.ID, f.getLesson().Summary.Teacher.ID)
}

func TestTopicIsCoveredOnceItsLessonIsDone(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	topicID := f.createTopic(f.groupID, "Fractions")
	f.SetTime(today + "T10:00:00Z")
	isCovered := func() bool {
		return apitest.Decode[api.LessonWithTopics](f.teacher.Get(f.getPath(""))).Topics[0].IsCovered
	}

	f.teacher.Post(f.getPath("/start"), api.LessonStartInput{DeviceTime: f.Clock.Now(), OccurredAt: f.Clock.Now(), TopicID: &topicID}).RequireSuccess()
	assert.False(t, isCovered())

	f.finishLesson(f.teacher).RequireSuccess()
	assert.True(t, isCovered())
}

func TestStartIgnoresATopicThatLeftTheSyllabus(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.SetTime(today + "T10:00:00Z")

	f.teacher.Post(f.getPath("/start"), api.LessonStartInput{DeviceTime: f.Clock.Now(), OccurredAt: f.Clock.Now(), TopicID: new(uuid.New())}).RequireSuccess()

	assert.Nil(t, f.getLesson().TopicID)
}

func TestFinishedLessonCountsForItsTeacherOnce(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)

	f.finishLesson(f.teacher).RequireSuccess()
	f.finishLesson(f.teacher).RequireSuccess()

	assert.Equal(t, 1, f.countTaughtLessons(f.teacher))
}
