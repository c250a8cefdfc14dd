package lesson_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

const (
	present = api.AttendanceStatusPresent
	absent  = api.AttendanceStatusAbsent
	late    = api.AttendanceStatusLate
)

func TestSyncSavesStatusAndScore(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)

	f.syncItems(f.teacher, f.createStatusItem(f.adamID, late), f.createScoreItem(f.adamID, 0))

	assert.Equal(t, []api.LessonStudent{
		{ID: f.adamID, Name: "Adam", Status: new(late), Score: new(0)},
		{ID: f.bellaID, Name: "Bella"},
	}, f.getLesson().Roster)
}

func TestSyncSavesTopicAndNotes(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	topic, notes := f.createItem(api.LessonFieldTopic), f.createItem(api.LessonFieldNotes)
	topic.TopicID, notes.Notes = new(f.createTopic(f.groupID, "Fractions")), new("Page 12")

	f.syncItems(f.teacher, topic, notes)

	actual := f.getLesson()
	assert.Equal(t, topic.TopicID, actual.TopicID)
	assert.Equal(t, "Page 12", actual.Notes)
}

func TestItemWithoutAValueClearsTheField(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	f.syncItems(f.teacher, f.createStatusItem(f.adamID, late), f.createScoreItem(f.adamID, 80))
	status, score := f.createItem(api.LessonFieldAttendance), f.createItem(api.LessonFieldGrade)
	status.StudentID, score.StudentID = &f.adamID, &f.adamID

	f.syncItems(f.teacher, status, score)

	assert.Equal(t, api.LessonStudent{ID: f.adamID, Name: "Adam"}, f.getAdam())
}

func TestLastItemOfABatchWins(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)

	f.syncItems(f.teacher, f.createScoreItem(f.adamID, 8), f.createScoreItem(f.adamID, 88))

	assert.Equal(t, new(88), f.getAdam().Score)
}

func TestBatchReplayedAfterALostResponseChangesNothing(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	batch := []api.AttendanceSyncItem{f.createStatusItem(f.adamID, absent), f.createScoreItem(f.bellaID, 70)}
	f.syncItems(f.teacher, batch...)
	f.syncItems(f.Admin, f.createStatusItem(f.adamID, present))

	outcomes := f.syncItems(f.teacher, batch...)

	assert.Equal(t, []string{"duplicate", "duplicate"}, outcomes)
	assert.Equal(t, new(present), f.getAdam().Status)
}

func TestConcurrentCopiesOfABatchApplyOnce(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	item := f.createStatusItem(f.adamID, present)

	outcomes := make([]string, 4)
	var waitGroup sync.WaitGroup
	for index := range outcomes {
		waitGroup.Go(func() { outcomes[index] = f.syncItems(f.teacher, item)[0] })
	}
	waitGroup.Wait()

	assert.ElementsMatch(t, []string{"applied", "duplicate", "duplicate", "duplicate"}, outcomes)
}

func TestLessonTaughtOfflineSyncsTenDaysLater(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.SetTime(today + "T10:00:00Z")
	taughtAt, item := f.Clock.Now(), f.createStatusItem(f.adamID, present)
	f.Clock.Advance(10 * day)

	f.teacher.Post(f.getPath("/start"), api.LessonStartInput{OccurredAt: taughtAt, DeviceTime: f.Clock.Now()}).RequireSuccess()
	outcomes := f.syncItems(f.teacher, item)
	f.teacher.Post(f.getPath("/finish"), api.LessonFinishInput{OccurredAt: taughtAt.Add(time.Hour), DeviceTime: f.Clock.Now()}).RequireSuccess()

	assert.Equal(t, []string{"applied"}, outcomes)
	assert.Equal(t, "2027-03-18", f.getLesson().EditWindow.ClosingDate.String())
}

func TestLaterEditOfTwoDevicesWinsWhicheverSyncsLast(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	earlierItem := f.createStatusItem(f.adamID, absent)
	f.Clock.Advance(time.Minute)
	f.syncItems(f.Admin, f.createStatusItem(f.adamID, late))

	outcomes := f.syncItems(f.teacher, earlierItem)

	assert.Equal(t, []string{"superseded"}, outcomes)
	assert.Equal(t, new(late), f.getAdam().Status)
}

func TestTwoDevicesMergeDifferentFieldsOfAStudent(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	earlierItem := f.createScoreItem(f.adamID, 90)
	f.Clock.Advance(time.Minute)
	f.syncItems(f.Admin, f.createStatusItem(f.adamID, late))

	f.syncItems(f.teacher, earlierItem)

	assert.Equal(t, api.LessonStudent{ID: f.adamID, Name: "Adam", Status: new(late), Score: new(90)}, f.getAdam())
}

func TestDeviceClockThatRunsAheadDoesNotWin(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	const clockError = 365 * day
	earlierItem := f.createStatusItem(f.adamID, absent)
	earlierItem.OccurredAt = earlierItem.OccurredAt.Add(clockError)
	f.Clock.Advance(time.Minute)
	f.syncItems(f.Admin, f.createStatusItem(f.adamID, present))
	input := f.createSyncInput(f.teacher, earlierItem)
	input.DeviceTime = input.DeviceTime.Add(clockError)

	assert.Equal(t, []string{"superseded"}, sendSync(f.teacher, input))
}

func TestSlowRequestDoesNotOutrankTheSameDevicesNextEdit(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	slowInput := f.createSyncInput(f.teacher, f.createStatusItem(f.adamID, absent))
	f.Clock.Advance(time.Second)
	correction := f.createStatusItem(f.adamID, present)
	f.Clock.Advance(5 * time.Second)
	sendSync(f.teacher, slowInput)

	f.syncItems(f.teacher, correction)

	assert.Equal(t, new(present), f.getAdam().Status)
}

func TestLessonCancelledWhileOfflineRefusesItsItemsUntilRestored(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.SetTime(today + "T10:00:00Z")
	item := f.createStatusItem(f.adamID, present)
	f.Admin.Post(f.getPath("/cancel"), nil).RequireSuccess()

	assert.Equal(t, "lesson_cancelled", f.startLesson(f.teacher).RequireProblem(http.StatusConflict).Code)
	assert.Equal(t, []string{"lesson_cancelled"}, f.syncItems(f.teacher, item))

	f.Admin.Post(f.getPath("/restore"), nil).RequireSuccess()
	f.startLesson(f.teacher).RequireSuccess()
	assert.Equal(t, []string{"applied"}, f.syncItems(f.teacher, item))
}

func TestRejectedItemDoesNotStopTheOthers(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	earlyItem := f.createStatusItem(f.adamID, present)
	earlyItem.LessonID = f.findLesson(f.groupID, nextMonday).ID

	outcomes := f.syncItems(f.teacher, earlyItem, f.createStatusItem(f.adamID, present))

	assert.Equal(t, []string{"lesson_not_started", "applied"}, outcomes)
}

func TestRosterChangeRejectsNoItem(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	f.FreezeMonth(f.adamID, "2027-03")
	require.Equal(t, []string{"Bella"}, listNames(f.getLesson().Roster))

	f.syncItems(f.teacher, f.createStatusItem(f.adamID, present))

	assert.Equal(t, api.LessonStudent{ID: f.adamID, Name: "Adam", Status: new(present)}, f.getAdam())
}

func TestSyncRejectsAStudentOrTopicOfAnotherGroup(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	topic := f.createItem(api.LessonFieldTopic)
	topic.TopicID = new(f.createTopic(f.CreateGroup(apitest.GroupFixture{}), "Optics"))

	outcomes := f.syncItems(f.teacher, f.createStatusItem(f.CreateStudent("Caleb"), present), topic)

	assert.Equal(t, []string{"not_found", "not_found"}, outcomes)
}

func TestTeacherCanEditForSevenDaysAfterTheFinish(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	f.finishLesson(f.teacher).RequireSuccess()

	f.Clock.Advance(7*day - time.Second)
	assert.Equal(t, []string{"applied"}, f.syncItems(f.teacher, f.createScoreItem(f.adamID, 70)))

	f.Clock.Advance(time.Second)
	assert.Equal(t, []string{"edit_window_closed"}, f.syncItems(f.teacher, f.createScoreItem(f.adamID, 80)))
}

func TestAdminCanEditAfterTheEditWindow(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	f.finishLesson(f.teacher).RequireSuccess()
	f.Clock.Advance(30 * day)

	assert.Equal(t, []string{"applied"}, f.syncItems(f.Admin, f.createScoreItem(f.adamID, 80)))
}

func TestSyncRefusesMalformedBatches(t *testing.T) {
	t.Parallel()
	f := createStartedFixture(t)
	batches := map[string][]api.AttendanceSyncItem{
		"items.0.score":     {f.createScoreItem(f.adamID, 101)},
		"items.0.studentId": {f.createItem(api.LessonFieldAttendance)},
		"items":             slices.Repeat([]api.AttendanceSyncItem{f.createScoreItem(f.adamID, 1)}, 501),
	}
	for expectedField, items := range batches {
		actual := f.teacher.Post("/attendance/sync", f.createSyncInput(f.teacher, items...)).RequireProblem(http.StatusUnprocessableEntity)
		assert.Equal(t, expectedField, actual.Errors[0].Field)
	}
}
