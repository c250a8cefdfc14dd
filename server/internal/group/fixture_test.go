package group_test

import (
	"testing"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

var tuesdayAndThursday = []api.GroupSlot{
	{Weekday: 2, StartTime: "09:00", DurationMinutes: 90},
	{Weekday: 4, StartTime: "09:00", DurationMinutes: 90},
}

// createCourse also checks the ledger's invariants when the test ends.
func createCourse(t *testing.T) *apitest.Course {
	t.Helper()
	course := apitest.CreateTestCourse(t)
	t.Cleanup(course.RequireConsistentLedger)
	return course
}

// buildInput describes a group with a fee of 120 that meets on Tuesdays and Thursdays.
func buildInput(teacherID uuid.UUID) api.GroupInput {
	return api.GroupInput{Name: "Algebra", Subject: "Maths", MonthlyFeeMinor: 12000, Teachers: buildWholeShare(teacherID), Slots: tuesdayAndThursday}
}

func buildWholeShare(teacherID uuid.UUID) []api.GroupShare {
	return []api.GroupShare{{MembershipID: teacherID, ShareBasisPoints: 10000}}
}

// buildUpdate returns the input that saves group unchanged.
func buildUpdate(group api.GroupDetail) api.GroupInput {
	input := api.GroupInput{
		Name: group.Name, Subject: group.Subject, MonthlyFeeMinor: group.MonthlyFeeMinor, Slots: group.Slots, Version: &group.Version,
	}
	for _, teacher := range group.Teachers {
		input.Teachers = append(input.Teachers, api.GroupShare{MembershipID: teacher.MembershipID, ShareBasisPoints: teacher.ShareBasisPoints})
	}
	return input
}

func createGroup(course *apitest.Course, input api.GroupInput) api.GroupDetail {
	return apitest.Decode[api.GroupDetail](course.Admin.Post("/groups", input))
}

// createGroupWithMember returns the admin's group, whose one student is charged 120 for March.
func createGroupWithMember(course *apitest.Course) (group api.GroupDetail, studentID uuid.UUID) {
	studentID = course.CreateStudent("Adam Novak")
	input := buildInput(course.Admin.ID)
	input.Joining = &api.GroupJoining{StudentIds: []uuid.UUID{studentID}, StartDate: apitest.ParseDate("2027-03-01")}
	return createGroup(course, input), studentID
}

func getGroup(course *apitest.Course, groupID uuid.UUID) api.GroupDetail {
	return apitest.Decode[api.GroupDetail](course.Admin.Get("/groups/" + groupID.String()))
}

func updateGroup(course *apitest.Course, groupID uuid.UUID, input api.GroupInput) api.GroupDetail {
	return apitest.Decode[api.GroupDetail](course.Admin.Put("/groups/"+groupID.String(), input))
}

func previewUpdate(course *apitest.Course, groupID uuid.UUID, input api.GroupInput) api.GroupPreview {
	return apitest.Decode[api.GroupPreview](course.Admin.Post("/group-previews?groupId="+groupID.String(), input))
}

func listGroups(course *apitest.Course, filter api.GroupFilter) api.GroupList {
	return apitest.Decode[api.GroupList](course.Admin.Get("/groups?filter=" + string(filter)))
}

// listSecondWeek returns the lessons from 8 to 14 March.
func listSecondWeek(course *apitest.Course) []api.LessonSummary {
	return apitest.Decode[struct{ Items []api.LessonSummary }](course.Admin.Get("/lessons?from=2027-03-08&to=2027-03-14")).Items
}
