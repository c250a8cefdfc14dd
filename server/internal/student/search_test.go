package student_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func searchStudents(course *apitest.Course, query string) api.StudentPage {
	return apitest.Decode[api.StudentPage](course.Admin.Get("/students?" + query))
}

func listNames(page api.StudentPage) []string {
	names := []string{}
	for _, student := range page.Items {
		names = append(names, student.FullName)
	}
	return names
}

func TestSearchIgnoresCaseAccentsWordOrderAndPhoneFormat(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	createStudent(course, apitest.JSON{"fullName": "Çağla Əliyeva", "phone": "+994 50 123-45-67"})
	createStudent(course, apitest.JSON{"fullName": "Ученик Тестов", "parentPhone": "0557654321"})

	for query, expected := range map[string][]string{
		"cagla": {"Çağla Əliyeva"}, "ELIYEVA çağ": {"Çağla Əliyeva"}, "050 1234": {"Çağla Əliyeva"},
		"ТЕСТ": {"Ученик Тестов"}, "765-43": {"Ученик Тестов"}, "%": {}, "_": {}, `\`: {},
	} {
		assert.Equal(t, expected, listNames(searchStudents(course, "query="+url.QueryEscape(query))), query)
	}
}

func TestPagesListEveryStudentOnceInNameOrder(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	for _, name := range []string{"Zoe", "émile", "Adam", "Adam", "Fay"} {
		course.CreateStudent(name)
	}

	page := searchStudents(course, "limit=1")
	actual := listNames(page)
	for page.NextCursor != nil {
		page = searchStudents(course, "limit=2&cursor="+*page.NextCursor)
		actual = append(actual, listNames(page)...)
	}

	assert.Equal(t, []string{"Adam", "Adam", "émile", "Fay", "Zoe"}, actual)
}

func TestDebtFilterIncludesArchivedDebtors(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	groupID := course.CreateGroup(apitest.GroupFixture{FeeMinor: 10000})
	course.CreateStudent("Settled")
	createMember(course, "Debtor", groupID)
	course.Admin.Post(getPath(createMember(course, "Archived debtor", groupID))+"/archive", apitest.JSON{}).RequireSuccess()

	page := searchStudents(course, "filter=debt&limit=1")

	assert.Equal(t, []string{"Archived debtor"}, listNames(page))
	assert.Equal(t, &api.StudentCounts{ActiveCount: 2, DebtCount: 2, ArchivedCount: 1}, page.Counts)
}

func TestArchivedStudentsAreListedOnlyUnderTheirFilter(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	course.CreateStudent("Active")
	course.Admin.Post(getPath(createStudent(course, apitest.JSON{"fullName": "Archived"}))+"/archive", apitest.JSON{}).RequireSuccess()

	assert.Equal(t, []string{"Active"}, listNames(searchStudents(course, "")))
	assert.Equal(t, []string{"Archived"}, listNames(searchStudents(course, "filter=archived")))
}

func TestGroupFilterLeavesOutFormerMembers(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	groupID := course.CreateGroup(apitest.GroupFixture{})
	course.CreateStudent("Outsider")
	createMember(course, "Member", groupID)
	former := createMember(course, "Former", groupID)
	updateStudent(course, former, apitest.JSON{"leaves": []apitest.JSON{{"enrollmentId": former.Enrollments[0].ID, "endDate": "2027-03-05"}}}).RequireSuccess()
	course.SetTime("2027-03-06T08:00:00Z")

	assert.Equal(t, []string{"Member"}, listNames(searchStudents(course, "groupId="+groupID.String())))
}

func TestUnknownGroupFilterIsNotFound(t *testing.T) {
	t.Parallel()
	apitest.CreateTestCourse(t).Admin.Get("/students?groupId=" + uuid.NewString()).RequireProblem(http.StatusNotFound)
}

func TestSummaryShowsGroupsAndACurrentFreeze(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	member := createMember(course, "Bella", course.CreateGroup(apitest.GroupFixture{Name: "German A1", FeeMinor: 9000}))
	updateStudent(course, member, apitest.JSON{"freezes": []apitest.JSON{{"month": "2027-03"}}}).RequireSuccess()

	page := searchStudents(course, "")

	require.Len(t, page.Items, 1)
	assert.Equal(t, api.StudentSummary{ID: member.ID, FullName: "Bella", GroupNames: []string{"German A1"}, IsActive: true, IsFrozen: true}, page.Items[0])
}

func TestSearchResultsAreFilteredCountedAndPaged(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	groupID := course.CreateGroup(apitest.GroupFixture{FeeMinor: 10000})
	for _, name := range []string{"Mia Novak", "Adam Novak", "Bella Ortiz"} {
		createMember(course, name, groupID)
	}
	course.CreateStudent("Eva Novak")

	first := searchStudents(course, "query=novak&filter=debt&limit=1")
	second := searchStudents(course, "query=novak&filter=debt&limit=1&cursor="+*first.NextCursor)

	assert.Equal(t, []string{"Adam Novak", "Mia Novak"}, append(listNames(first), listNames(second)...))
	assert.Equal(t, &api.StudentCounts{ActiveCount: 3, DebtCount: 2}, first.Counts)
	assert.Nil(t, second.NextCursor)
}
