package group_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func TestSavingSlotsGeneratesLessons(t *testing.T) {
	t.Parallel()
	course := createCourse(t)

	createGroup(course, buildInput(course.Admin.ID))

	lessons := listSecondWeek(course)
	require.Len(t, lessons, 2)
	assert.Equal(t, apitest.ParseDate("2027-03-09"), lessons[0].Date)
}

func TestChangingSlotsRegeneratesLessons(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group := createGroup(course, buildInput(course.Admin.ID))
	input := buildUpdate(group)
	input.Slots = []api.GroupSlot{{Weekday: 6, StartTime: "11:00", DurationMinutes: 60}}

	updateGroup(course, group.ID, input)

	lessons := listSecondWeek(course)
	require.Len(t, lessons, 1)
	assert.Equal(t, "11:00", lessons[0].StartTime)
}

func TestSharesMustTotal100(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	input := buildInput(course.Admin.ID)
	input.Teachers = []api.GroupShare{
		{MembershipID: course.Admin.ID, ShareBasisPoints: 6000}, {MembershipID: course.CreateTeacher("Omar").ID, ShareBasisPoints: 3000},
	}

	actual := course.Admin.Post("/groups", input).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, []api.FieldError{{Field: "teachers", Message: "Shares must total 100. Now 90."}}, actual.Errors)
}

func TestRepeatedTeacherIsRefused(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	input := buildInput(course.Admin.ID)
	input.Teachers = append(input.Teachers, api.GroupShare{MembershipID: course.Admin.ID})

	actual := course.Admin.Post("/groups", input).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, "Add each teacher only once", actual.Title)
}

func TestTeacherOfAnotherCourseIsNotFound(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	otherCourse := course.CreateCourse(api.CourseInput{})

	assert.Equal(t, http.StatusNotFound, course.Admin.Post("/groups", buildInput(otherCourse.Admin.ID)).Status)
}

func TestSlotsThatOverlapFromSundayIntoMondayAreRefused(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	input := buildInput(course.Admin.ID)
	input.Slots = []api.GroupSlot{{Weekday: 7, StartTime: "23:30", DurationMinutes: 60}, {Weekday: 1, StartTime: "00:15", DurationMinutes: 45}}

	actual := course.Admin.Post("/groups", input).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, []api.FieldError{{Field: "slots", Message: "Sunday 23:30 to 00:30 overlaps Monday 00:15 to 01:00."}}, actual.Errors)
}

func TestSlotsThatTouchAreSaved(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	input := buildInput(course.Admin.ID)
	input.Slots = []api.GroupSlot{{Weekday: 1, StartTime: "09:00", DurationMinutes: 60}, {Weekday: 1, StartTime: "10:00", DurationMinutes: 60}}

	assert.Equal(t, input.Slots, createGroup(course, input).Slots)
}

func TestStaleVersionIsRefused(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group := createGroup(course, buildInput(course.Admin.ID))
	updateGroup(course, group.ID, buildUpdate(group))

	actual := course.Admin.Put("/groups/"+group.ID.String(), buildUpdate(group)).RequireProblem(http.StatusConflict)

	assert.Equal(t, "version_stale", actual.Code)
}

func TestRefusedMemberLeavesNothingHalfSaved(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	input := buildInput(course.Admin.ID)
	input.Joining = &api.GroupJoining{StudentIds: []uuid.UUID{course.CreateStudent("Adam"), uuid.New()}, StartDate: apitest.ParseDate("2027-03-01")}

	course.Admin.Post("/groups", input).RequireProblem(http.StatusNotFound)

	assert.Empty(t, listGroups(course, api.GroupFilterActive).Items)
}

func TestPreviewWarnsOfADoubleBooking(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	createGroup(course, buildInput(course.Admin.ID))
	input := buildInput(course.Admin.ID)
	input.Name, input.Slots = "Physics", []api.GroupSlot{{Weekday: 2, StartTime: "10:00", DurationMinutes: 60}}

	actual := apitest.Decode[api.GroupPreview](course.Admin.Post("/group-previews", input))

	require.Len(t, actual.DoubleBookings, 1)
	assert.Equal(t, "Algebra", actual.DoubleBookings[0].Group.Name)
}

func TestKnownDoubleBookingIsNotRepeatedForARename(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	createGroup(course, buildInput(course.Admin.ID))
	group := createGroup(course, buildInput(course.Admin.ID))
	input := buildUpdate(group)
	input.Name = "Physics"

	assert.Empty(t, previewUpdate(course, group.ID, input).DoubleBookings)
}

func TestRepeatedCreationReturnsTheFirstGroup(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	input := buildInput(course.Admin.ID)
	input.ClientID = new(apitest.GenerateClientID())
	expected := createGroup(course, input)

	actual := createGroup(course, input)

	assert.Equal(t, expected.ID, actual.ID)
	assert.Len(t, listGroups(course, api.GroupFilterActive).Items, 1)
}

func TestMembersAreChargedFromTheChosenMonth(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	february := apitest.ParseMonth("2027-02")
	input := buildInput(course.Admin.ID)
	input.Joining = &api.GroupJoining{
		StudentIds: []uuid.UUID{course.CreateStudent("Adam")}, StartDate: apitest.ParseDate("2027-01-11"), FirstBillingMonth: &february,
	}

	preview := apitest.Decode[api.GroupPreview](course.Admin.Post("/group-previews", input))

	require.Len(t, preview.MemberCharges, 1)
	assert.Equal(t, february, preview.MemberCharges[0].Month)
}
