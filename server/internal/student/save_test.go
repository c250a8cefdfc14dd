package student_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func getPath(student api.StudentDetail) string { return "/students/" + student.ID.String() }

func createStudent(course *apitest.Course, input apitest.JSON) api.StudentDetail {
	return apitest.Decode[api.StudentDetail](course.Admin.Post("/students", input))
}

func joinOn(groupID uuid.UUID, startDate string) []apitest.JSON {
	return []apitest.JSON{{"groupId": groupID, "startDate": startDate}}
}

func createMember(course *apitest.Course, fullName string, groupID uuid.UUID) api.StudentDetail {
	return createStudent(course, apitest.JSON{"fullName": fullName, "joins": joinOn(groupID, "2027-03-01")})
}

func updateStudent(course *apitest.Course, student api.StudentDetail, changes apitest.JSON) *apitest.Response {
	input := apitest.JSON{"fullName": student.FullName, "version": student.Version}
	maps.Copy(input, changes)
	return course.Admin.Put(getPath(student), input)
}

func getStudent(course *apitest.Course, student api.StudentDetail) api.StudentDetail {
	return apitest.Decode[api.StudentDetail](course.Admin.Get(getPath(student)))
}

func TestNewStudentIsChargedForTheRemainingLessonsWithTheirDiscount(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	groupID := course.CreateGroup(apitest.GroupFixture{FeeMinor: 12000, Weekdays: []int{2, 4}})

	student := createStudent(course, apitest.JSON{"fullName": "Adam", "discountBasisPoints": 1000, "joins": joinOn(groupID, "2027-03-20")})

	assert.Equal(t, int64(3600), student.BalanceMinor)
	assert.Equal(t, []api.YearMonth{apitest.ParseMonth("2027-03")}, student.UnpaidMonths)
	assert.Equal(t, int64(10800), student.Enrollments[0].MonthlyChargeMinor)
}

func TestPreviewShowsTheChargeAndSavesNothing(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	groupID := course.CreateGroup(apitest.GroupFixture{FeeMinor: 10000})

	effect := apitest.Decode[api.LedgerEffect](course.Admin.Post("/students/preview",
		apitest.JSON{"changes": apitest.JSON{"discountBasisPoints": 1000, "joins": joinOn(groupID, "2027-03-01")}}))

	assert.Equal(t, int64(9000), effect.BalanceAfterMinor)
	assert.Empty(t, searchStudents(course, "").Items)
}

func TestRefusedGroupLeavesNoStudentBehind(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	foreignGroupID := course.CreateCourse(api.CourseInput{}).CreateGroup(apitest.GroupFixture{})

	course.Admin.Post("/students", apitest.JSON{"fullName": "Adam", "joins": joinOn(foreignGroupID, "2027-03-01")}).RequireProblem(http.StatusNotFound)

	assert.Empty(t, searchStudents(course, "").Items)
}

func TestMalformedPhoneIsAFieldError(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)

	refusal := course.Admin.Post("/students", apitest.JSON{"fullName": "Adam", "parentPhone": "call me"}).RequireProblem(http.StatusUnprocessableEntity)

	require.Len(t, refusal.Errors, 1)
	assert.Equal(t, "parentPhone", refusal.Errors[0].Field)
}

func TestDiscountTimingDecidesWhetherThisMonthIsRecomputed(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	groupID := course.CreateGroup(apitest.GroupFixture{FeeMinor: 10000})

	for timing, expected := range map[string]int64{"thisMonth": 7500, "nextMonth": 10000} {
		response := updateStudent(course, createMember(course, timing, groupID), apitest.JSON{"discountBasisPoints": 2500, "discountTiming": timing})

		assert.Equal(t, expected, apitest.Decode[api.StudentDetail](response).BalanceMinor, timing)
	}
}

func TestDiscountChangeIsAudited(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	student := createStudent(course, apitest.JSON{"fullName": "Adam"})

	updateStudent(course, student, apitest.JSON{"discountBasisPoints": 2500}).RequireSuccess()

	assert.Equal(t, "2500", apitest.QueryValue[string](course.Server,
		`SELECT changes->0->'after'->>'text' FROM audit_logs WHERE action = 'student.discount' AND student_id = $1`, student.ID))
}

func TestStaleVersionLosesNoUpdate(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	student := createStudent(course, apitest.JSON{"fullName": "Adam"})
	updateStudent(course, student, apitest.JSON{"fullName": "First save"}).RequireSuccess()

	updateStudent(course, student, apitest.JSON{"fullName": "Second save"}).RequireProblem(http.StatusConflict)

	assert.Equal(t, "First save", getStudent(course, student).FullName)
}

func TestStalePreviewIsRefused(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	student := createMember(course, "Adam", course.CreateGroup(apitest.GroupFixture{FeeMinor: 10000}))
	effect := apitest.Decode[api.LedgerEffect](course.Admin.Post("/students/preview", apitest.JSON{"studentId": student.ID, "changes": apitest.JSON{}}))
	course.Admin.Post("/charges", apitest.JSON{"studentId": student.ID, "description": "Books", "amountMinor": 500}).RequireSuccess()

	refusal := updateStudent(course, student, apitest.JSON{"ledgerVersion": effect.LedgerVersion}).RequireProblem(http.StatusConflict)

	assert.Equal(t, "ledger_changed", refusal.Code)
}

func TestMonthIsFrozenInAGroupThatIsJoinedInTheSameSave(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	student := createMember(course, "Adam", course.CreateGroup(apitest.GroupFixture{Name: "Kept", FeeMinor: 10000}))
	newGroupID := course.CreateGroup(apitest.GroupFixture{Name: "Frozen", FeeMinor: 5000})

	updateStudent(course, student, apitest.JSON{
		"joins": joinOn(newGroupID, "2027-03-01"), "freezes": []apitest.JSON{{"month": "2027-03", "groupIds": []uuid.UUID{newGroupID}}},
	}).RequireSuccess()

	assert.Equal(t, int64(10000), getStudent(course, student).BalanceMinor)
}

func TestAnotherStudentsEnrollmentCannotBeEnded(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	groupID := course.CreateGroup(apitest.GroupFixture{})
	student, other := createMember(course, "Adam", groupID), createMember(course, "Other", groupID)

	updateStudent(course, student, apitest.JSON{"leaves": []apitest.JSON{{"enrollmentId": other.Enrollments[0].ID, "endDate": "2027-03-10"}}}).
		RequireProblem(http.StatusNotFound)
}

func TestArchivedStudentIsNotChargedAgain(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	student := createMember(course, "Adam", course.CreateGroup(apitest.GroupFixture{FeeMinor: 10000}))
	course.SetTime("2027-03-31T08:00:00Z")

	course.Admin.Post(getPath(student)+"/archive", apitest.JSON{}).RequireSuccess()
	course.RunJobsAt("2027-04-01T08:00:00Z")

	assert.Equal(t, int64(10000), getStudent(course, student).BalanceMinor)
}

func TestRestoreUndoesArchiving(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	expected := createMember(course, "Adam", course.CreateGroup(apitest.GroupFixture{FeeMinor: 10000}))
	course.SetTime("2027-03-10T08:00:00Z")
	course.Admin.Post(getPath(expected)+"/archive", apitest.JSON{}).RequireSuccess()

	course.Admin.Post(getPath(expected)+"/restore", apitest.JSON{}).RequireSuccess()

	actual := getStudent(course, expected)
	expected.Version = actual.Version
	assert.Equal(t, expected, actual)
}

func TestRepeatedCreationReturnsTheFirstStudent(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	groupID := course.CreateGroup(apitest.GroupFixture{FeeMinor: 10000})
	input := apitest.JSON{"clientId": apitest.GenerateClientID(), "fullName": "Adam", "joins": joinOn(groupID, "2027-03-01")}
	expected := createStudent(course, input)

	actual := createStudent(course, input)

	assert.Equal(t, expected, actual)
	assert.Equal(t, 1, apitest.QueryValue[int](course.Server, `SELECT count(*) FROM charges`))
}

func TestClientIDOfAnotherStudentIsAConflict(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	clientID := apitest.GenerateClientID()
	createStudent(course, apitest.JSON{"clientId": clientID, "fullName": "Adam"})

	response := course.Admin.Post("/students", apitest.JSON{"clientId": clientID, "fullName": "Bella"})

	assert.Equal(t, "client_id_reused", response.RequireProblem(http.StatusConflict).Code)
}
