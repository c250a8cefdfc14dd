package lesson_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/lesson"
	"classtally/server/internal/schedule"
)

func TestLessonsCoverTodayAndTheNextEightWeeks(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	actual := listDates(f.listLessons(f.groupID, "2027-01-01", "2027-12-31"))

	assert.Equal(t, []string{
		"2027-03-01", "2027-03-08", "2027-03-15", "2027-03-22", "2027-03-29", "2027-04-05", "2027-04-12", "2027-04-19", "2027-04-26",
	}, actual)
}

func TestJobExtendsTheScheduleAsDaysPass(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.RunJobs()

	f.RunJobsAt(nextMonday + "T00:00:00Z")

	assert.Equal(t, []string{"2027-05-03"}, listDates(f.listLessons(f.groupID, "2027-04-27", "2027-12-31")))
}

func TestReplicasGenerateEachLessonOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	replica := f.StartReplica()
	f.SetTime(nextMonday + "T00:00:00Z")

	var waitGroup sync.WaitGroup
	for _, server := range []*apitest.Server{f.Server, replica} {
		waitGroup.Go(func() { assert.NoError(t, server.App.Services.Lessons.GenerateDueLessons(t.Context())) })
	}
	waitGroup.Wait()

	assert.Len(t, f.listLessons(f.groupID, today, "2027-12-31"), 10)
}

func TestLessonsKeepWallClockTimeOverDaylightSaving(t *testing.T) {
	t.Parallel()
	f := &fixture{t: t, Course: apitest.StartServer(t).CreateCourse(api.CourseInput{TimeZone: "Europe/Berlin"})}

	groupID := f.createTaughtGroup("Sunday school", f.Admin, sunday)

	assert.Equal(t, time.Date(2027, time.March, 21, 9, 0, 0, 0, time.UTC), f.findLesson(groupID, "2027-03-21").ScheduledStart)
	assert.Equal(t, time.Date(2027, time.March, 28, 8, 0, 0, 0, time.UTC), f.findLesson(groupID, "2027-03-28").ScheduledStart)
}

func TestNewTimeZoneKeepsWallClockTime(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.Admin.Put("/course", apitest.JSON{"name": "Course", "currency": "USD", "timeZone": "Asia/Baku", "version": 1}).RequireSuccess()

	assert.Equal(t, time.Date(2027, time.March, 8, 6, 0, 0, 0, time.UTC), f.findLesson(f.groupID, nextMonday).ScheduledStart)
}

func TestNewSlotTimeUpdatesLessonsInPlace(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.replaceSlots(createSlot(monday, 15))

	actual := f.findLesson(f.groupID, today)
	assert.Equal(t, f.lessonID, actual.ID)
	assert.Equal(t, "15:00", actual.StartTime)
}

func TestNewSlotTimeNeitherChangesNorRepeatsAStartedLesson(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)

	f.replaceSlots(createSlot(monday, 15))
	f.RunJobs()

	assert.Equal(t, "10:00", f.findLesson(f.groupID, today).StartTime)
}

func TestSecondSlotOnTheSameDayLeavesTheFirstLessonAlone(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.replaceSlots(createSlot(monday, 9), createSlot(monday, 10))

	assert.Len(t, f.listLessons(f.groupID, today, today), 2)
	assert.Equal(t, "10:00", f.getLesson().Summary.StartTime)
}

func TestNewWeekdayReplacesComingLessons(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.replaceSlots(createSlot(wednesday, 10))

	assert.Equal(t, []string{"2027-03-03"}, listDates(f.listLessons(f.groupID, today, nextMonday)))
}

func TestSlotChangeKeepsLessonsOfEarlierDays(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.Clock.Advance(day)

	f.replaceSlots()

	assert.Equal(t, []string{today}, listDates(f.listLessons(f.groupID, today, "2027-12-31")))
}

func TestSlotChangeKeepsAMovedLessonWithoutRepeatingIt(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.moveLesson("2027-03-02", "12:00").RequireSuccess()

	f.replaceSlots(createSlot(monday, 15))

	actual := f.listLessons(f.groupID, today, "2027-03-07")
	require.Equal(t, []string{"2027-03-02"}, listDates(actual))
	assert.Equal(t, "12:00", actual[0].StartTime)
}

func TestSlotChangeKeepsACancellation(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.Admin.Post(f.getPath("/cancel"), nil).RequireSuccess()

	f.replaceSlots(createSlot(monday, 15))

	assert.Equal(t, api.LessonStateCancelled, f.findLesson(f.groupID, today).State)
}

func TestRemovingSlotsKeepsAnExtraLesson(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.Admin.Post("/lessons", f.createLessonInput("2027-03-04", "16:00")).RequireSuccess()

	f.replaceSlots()

	assert.Equal(t, []string{"2027-03-04"}, listDates(f.listLessons(f.groupID, today, "2027-12-31")))
}

func TestLargestShareTeachesComingLessons(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	omar := f.CreateTeacher("Omar Reyes")

	f.replaceShares(map[uuid.UUID]int{f.teacher.ID: 3000, omar.ID: 7000})

	assert.Equal(t, omar.ID, f.getLesson().Summary.Teacher.ID)
}

func TestTeacherChangeKeepsASubstitute(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	substitute := f.CreateTeacher("Sam Lee")
	f.assignTeacher(substitute).RequireSuccess()

	f.replaceShares(map[uuid.UUID]int{f.Admin.ID: 10000})

	assert.Equal(t, substitute.ID, f.getLesson().Summary.Teacher.ID)
}

func TestDeactivatedSubstituteIsReplacedByTheDefaultTeacher(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	substitute := f.CreateTeacher("Sam Lee")
	f.assignTeacher(substitute).RequireSuccess()

	f.Admin.Post("/teachers/"+substitute.ID.String()+"/deactivate", nil).RequireSuccess()

	assert.Equal(t, f.teacher.ID, f.getLesson().Summary.Teacher.ID)
}

func TestArchivedGroupKeepsOnlyStartedLessons(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	f.Admin.Post("/lessons", f.createLessonInput("2027-03-04", "16:00")).RequireSuccess()

	f.Exec(`UPDATE groups SET active = false`)
	f.regenerateLessons(f.groupID)

	assert.Equal(t, []string{today}, listDates(f.listLessons(f.groupID, today, "2027-12-31")))
}

func TestFindDoubleBookingsNamesOnlyOverlappingSlotsOfOtherGroups(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	physicsID := f.createTaughtGroup("Physics", f.teacher, monday, wednesday)

	actual, err := lesson.FindDoubleBookings(t.Context(), f.DB.Queries, f.ID, f.groupID,
		[]uuid.UUID{f.teacher.ID}, []schedule.Slot{createSlot(monday, 10), createSlot(wednesday, 11)})

	require.NoError(t, err)
	assert.Equal(t, []api.LessonDoubleBooking{{
		Teacher: api.NamedReference{ID: f.teacher.ID, Name: "Nora Hale"}, Group: api.NamedReference{ID: physicsID, Name: "Physics"},
		Weekday: monday, StartTime: "10:00", DurationMinutes: 60,
	}}, actual)
}
