package lesson_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
)

// syncOfflineLesson sends, a day later, the queue of a teacher who taught today's lesson offline.
func (f *fixture) syncOfflineLesson() {
	f.t.Helper()
	f.SetTime(today + "T10:00:00Z")
	startedAt, item := f.Clock.Now(), f.createStatusItem(f.adamID, present)
	f.Clock.Advance(day)

	f.teacher.Post(f.getPath("/start"), api.LessonStartInput{OccurredAt: startedAt, DeviceTime: f.Clock.Now()}).RequireSuccess()
	assert.Equal(f.t, []string{"applied"}, f.syncItems(f.teacher, item))
	f.teacher.Post(f.getPath("/finish"), api.LessonFinishInput{OccurredAt: startedAt.Add(time.Hour), DeviceTime: f.Clock.Now()}).RequireSuccess()
}

func (f *fixture) removeTeacher() { f.replaceShares(map[uuid.UUID]int{f.Admin.ID: 10000}) }

func TestOfflineLessonSyncsAfterItsGroupChanges(t *testing.T) {
	t.Parallel()
	changes := map[string]func(*fixture){
		"slot removed":    func(f *fixture) { f.replaceSlots() },
		"slot moved":      func(f *fixture) { f.replaceSlots(createSlot(monday, 15)) },
		"teacher removed": (*fixture).removeTeacher,
		"group archived": func(f *fixture) {
			f.Exec(`UPDATE groups SET active = false`)
			f.regenerateLessons(f.groupID)
		},
	}
	for name, changeGroup := range changes {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			f.SetTime(today + "T09:30:00Z")

			changeGroup(f)
			f.syncOfflineLesson()

			assert.Equal(t, 1, f.countTaughtLessons(f.teacher))
		})
	}
}

func TestRemovingASlotDeletesALessonUntilItsStartWindowOpens(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.SetTime(today + "T09:29:59Z")

	f.replaceSlots()

	assert.Empty(t, f.listLessons(f.groupID, today, nextMonday))
}

func TestSyncGivesARemovedTeacherNoReadAccess(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.SetTime(today + "T10:00:00Z")
	f.removeTeacher()

	f.syncOfflineLesson()

	f.teacher.Get(f.getPath("")).RequireProblem(http.StatusNotFound)
}

func TestTeacherRemovedBeforeTheStartWindowCannotStart(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.removeTeacher()

	f.SetTime(today + "T10:00:00Z")

	f.startLesson(f.teacher).RequireProblem(http.StatusNotFound)
}
