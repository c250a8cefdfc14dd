package portal_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func TestHomeKeepsLessonUntilItEnds(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)

	fixture.SetTime("2027-03-02T10:59:00Z")
	assert.Equal(t, "2027-03-02", fixture.getHome().UpcomingLessons[0].Date.String())

	fixture.SetTime("2027-03-02T11:00:00Z")
	assert.Equal(t, "2027-03-04", fixture.getHome().UpcomingLessons[0].Date.String())
}

func TestHomeReachesPastCancelledLessonsToNextHeldOne(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	fixture.Exec(`UPDATE lessons SET state = 'cancelled' WHERE lesson_date < '2027-03-22'`)

	lessons := fixture.getHome().UpcomingLessons

	require.Len(t, lessons, 5)
	assert.Equal(t, "2027-03-23", lessons[4].Date.String())
}

func TestScheduleShowsCancelledLesson(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	fixture.Admin.Post(fixture.getLessonPath("2027-03-02")+"/cancel", nil).RequireSuccess()

	items := fixture.getSchedule("2027-03-01")

	require.Len(t, items, 2)
	assert.Equal(t, api.LessonStateCancelled, items[0].Lesson.State)
}

func TestScheduleShowsLessonMovedOutOfWeek(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	move := apitest.JSON{"date": "2027-03-10", "startTime": "15:00", "durationMinutes": 60}
	fixture.Admin.Post(fixture.getLessonPath("2027-03-04")+"/move", move).RequireSuccess()

	items := fixture.getSchedule("2027-03-01")

	require.Len(t, items, 2)
	assert.Equal(t, "2027-03-10", items[1].Lesson.Date.String())
	assert.Equal(t, &api.LessonStartTime{Date: apitest.ParseDate("2027-03-04"), StartTime: "10:00"}, items[1].Lesson.MovedFrom)
}

func TestScheduleIsEmptyInFrozenMonth(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	fixture.Admin.Post("/students/"+fixture.childID.String()+"/freeze", apitest.JSON{"month": "2027-04"}).RequireSuccess()

	assert.Empty(t, fixture.getSchedule("2027-04-05"))
}

func TestLessonHasMarksOfEachLinkedChild(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	lessonID := fixture.CreateDoneLesson(apitest.DoneLessonFixture{
		GroupID: fixture.groupID, Date: "2027-03-01",
		Statuses: map[uuid.UUID]api.AttendanceStatus{fixture.childID: api.AttendanceStatusLate},
		Scores:   map[uuid.UUID]int{fixture.classmateID: 88},
	})
	parentOfBoth := fixture.SignInAsParent(fixture.childID, fixture.classmateID)

	actual := apitest.Decode[api.PortalLessonDetail](parentOfBoth.Get("/portal/lessons/" + lessonID.String())).Marks

	expected := []api.PortalMark{
		{Student: api.NamedReference{ID: fixture.childID, Name: "Adam Novak"}, Status: new(api.AttendanceStatusLate)},
		{Student: api.NamedReference{ID: fixture.classmateID, Name: "Bella Ortiz"}, Score: new(88)},
	}
	assert.Equal(t, expected, actual)
}
