package accesscode_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func createCode(course *apitest.Course, kind api.AccessCodeKind, studentIDs ...uuid.UUID) api.IssuedAccessCode {
	return apitest.Decode[api.IssuedAccessCode](course.Admin.Post("/codes", api.AccessCodeInput{Kind: kind, StudentIds: studentIDs}))
}

func createStudentCode(course *apitest.Course, studentName string) api.IssuedAccessCode {
	return createCode(course, api.AccessCodeKindStudent, course.CreateStudent(studentName))
}

func listCodes(course *apitest.Course, query string) api.AccessCodePage {
	return apitest.Decode[api.AccessCodePage](course.Admin.Get("/codes" + query))
}

func trySignIn(course *apitest.Course, code string) *apitest.Response {
	return course.Anonymous.Post("/auth/code", apitest.JSON{"code": code, "deviceId": apitest.GenerateClientID()})
}

func TestCodeHasEightCharactersWithoutLookalikes(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)

	issued := createStudentCode(course, "Adam Novak")

	assert.Regexp(t, `^[2-9A-HJ-NP-Z]{8}$`, issued.Code)
}

func TestParentCodeSignsInToAllItsChildren(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	miaID, adamID := course.CreateStudent("Mia Novak"), course.CreateStudent("Adam Novak")
	issued := createCode(course, api.AccessCodeKindParent, miaID, adamID)

	account := apitest.Decode[api.Account](course.SignInWithCode(issued.Code).Get("/account"))

	assert.Equal(t, []api.NamedReference{{ID: adamID, Name: "Adam Novak"}, {ID: miaID, Name: "Mia Novak"}}, account.Students)
}

func TestStudentCodeForTwoStudentsIsRefused(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	input := api.AccessCodeInput{
		Kind: api.AccessCodeKindStudent, StudentIds: []uuid.UUID{course.CreateStudent("Adam"), course.CreateStudent("Mia")},
	}

	actual := course.Admin.Post("/codes", input).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, []api.FieldError{{Field: "studentIds", Message: "A student code is for one student"}}, actual.Errors)
}

func TestCodeCannotLinkStudentOfAnotherCourse(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	foreignID := course.CreateCourse(api.CourseInput{}).CreateStudent("Ivan Petrov")
	input := api.AccessCodeInput{Kind: api.AccessCodeKindParent, StudentIds: []uuid.UUID{course.CreateStudent("Adam"), foreignID}}

	course.Admin.Post("/codes", input).RequireProblem(http.StatusNotFound)

	assert.Empty(t, listCodes(course, "").Items)
}

func TestTeacherCannotGenerateCode(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	input := api.AccessCodeInput{Kind: api.AccessCodeKindStudent, StudentIds: []uuid.UUID{course.CreateStudent("Adam")}}

	course.CreateTeacher("Nora Hale").Post("/codes", input).RequireProblem(http.StatusForbidden)
}

func TestListShowsOnlyLastTwoCharacters(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	issued := createStudentCode(course, "Adam Novak")

	response := course.Admin.Get("/codes")

	assert.Equal(t, issued.Code[6:], apitest.Decode[api.AccessCodePage](response).Items[0].Suffix)
	assert.NotContains(t, string(response.Body), issued.Code)
}

func TestListShowsLastUseOnTheCoursesDate(t *testing.T) {
	t.Parallel()
	course := apitest.StartServer(t).CreateCourse(api.CourseInput{TimeZone: "Asia/Baku"})
	issued := createStudentCode(course, "Adam Novak")
	course.SetTime("2027-03-01T20:30:00Z")
	course.SignInWithCode(issued.Code)

	actual := listCodes(course, "").Items[0].LastUsedOn

	assert.Equal(t, new(apitest.ParseDate("2027-03-02")), actual)
}

func TestListSearchesNamesWithoutAccents(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	createStudentCode(course, "Adam Novak")
	expected := createStudentCode(course, "Çağla Demir")

	items := listCodes(course, "?query=cagla").Items

	require.Len(t, items, 1)
	assert.Equal(t, expected.ID, items[0].ID)
}

func TestListFiltersByStudent(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	createStudentCode(course, "Adam Novak")
	expected := createStudentCode(course, "Mia Novak")

	items := listCodes(course, "?studentId="+expected.Students[0].ID.String()).Items

	require.Len(t, items, 1)
	assert.Equal(t, expected.ID, items[0].ID)
}

func TestListPagesThroughEveryCode(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	expected := []uuid.UUID{createStudentCode(course, "Adam").ID, createStudentCode(course, "Mia").ID}

	firstPage := listCodes(course, "?limit=1")
	require.NotNil(t, firstPage.NextCursor)
	secondPage := listCodes(course, "?limit=1&cursor="+*firstPage.NextCursor)

	assert.ElementsMatch(t, expected, []uuid.UUID{firstPage.Items[0].ID, secondPage.Items[0].ID})
	assert.Nil(t, secondPage.NextCursor)
}

func TestRevocationEndsSessionAtNextRequest(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	issued := createStudentCode(course, "Adam Novak")
	student := course.SignInWithCode(issued.Code)

	course.Admin.Post("/codes/"+issued.ID.String()+"/revoke", nil).RequireSuccess()

	assert.Equal(t, "session_ended", student.Get("/account").RequireProblem(http.StatusUnauthorized).Code)
}

func TestRevokedCodeMovesToRevokedList(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	issued := createStudentCode(course, "Adam Novak")

	course.Admin.Post("/codes/"+issued.ID.String()+"/revoke", nil).RequireSuccess()

	assert.Empty(t, listCodes(course, "").Items)
	assert.Len(t, listCodes(course, "?isRevoked=true").Items, 1)
}

func TestAuditLogsGenerationAndRepeatedRevocationOnce(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	issued := createStudentCode(course, "Adam Novak")

	for range 2 {
		course.Admin.Post("/codes/"+issued.ID.String()+"/revoke", nil).RequireSuccess()
	}

	actual := apitest.QueryValue[[]string](course.Server,
		`SELECT array_agg(action ORDER BY id) FROM audit_logs WHERE student_id = $1`, issued.Students[0].ID)
	assert.Equal(t, []string{"accessCode.create", "accessCode.revoke"}, actual)
}

func TestOnlyReplacementSignsInAfterReplace(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	original := createCode(course, api.AccessCodeKindParent, course.CreateStudent("Adam"), course.CreateStudent("Mia"))

	replacement := apitest.Decode[api.IssuedAccessCode](course.Admin.Post("/codes/"+original.ID.String()+"/replace", nil))

	assert.Equal(t, original.Students, replacement.Students)
	trySignIn(course, replacement.Code).RequireSuccess()
	trySignIn(course, original.Code).RequireProblem(http.StatusUnauthorized)
}

func TestRevokedCodeCannotBeReplaced(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	path := "/codes/" + createStudentCode(course, "Adam Novak").ID.String()
	course.Admin.Post(path+"/revoke", nil).RequireSuccess()

	actual := course.Admin.Post(path+"/replace", nil).RequireProblem(http.StatusConflict)

	assert.Equal(t, "code_revoked", actual.Code)
}
