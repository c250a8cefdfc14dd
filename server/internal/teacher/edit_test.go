package teacher_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func TestListHasEachMemberWithTheirGroups(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	groupID := course.CreateGroup(apitest.GroupFixture{Name: "Algebra"})
	inviteTeacher(course, noraInput)

	actual := apitest.Decode[api.TeacherList](course.Admin.Get("/teachers")).Items

	assert.Equal(t, []api.TeacherGroup{{ID: groupID, Name: "Algebra", ShareBasisPoints: 10000}}, actual[0].Groups)
	assert.Equal(t, "Nora Hale", actual[1].DisplayName)
}

func TestStaleVersionIsRefused(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	teacher := inviteTeacher(course, noraInput).Teacher
	updateTeacher(course, teacher.ID, func(update *api.TeacherUpdate) { update.DisplayName = "Nora H." }).RequireSuccess()

	response := updateTeacher(course, teacher.ID, func(update *api.TeacherUpdate) { update.Version = teacher.Version })

	assert.Equal(t, "version_stale", response.RequireProblem(http.StatusConflict).Code)
}

func TestAddressOfAnInvitationCanBeCorrected(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	teacherID := inviteTeacher(course, noraInput).Teacher.ID

	response := updateTeacher(course, teacherID, func(update *api.TeacherUpdate) { update.Email = "Hale@example.com" })

	assert.Equal(t, "hale@example.com", apitest.Decode[api.TeacherDetail](response).Teacher.Email)
}

func TestAddressIsFixedAfterSignIn(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	teacher := course.CreateTeacher("Nora Hale")

	response := updateTeacher(course, teacher.ID, func(update *api.TeacherUpdate) { update.Email = "hale@example.com" })

	assert.Equal(t, "email", response.RequireProblem(http.StatusUnprocessableEntity).Errors[0].Field)
}

func TestPromotionAppliesAtTheNextRequest(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	teacher := course.CreateTeacher("Nora Hale")
	teacher.Get("/teachers").RequireProblem(http.StatusForbidden)

	updateTeacher(course, teacher.ID, func(update *api.TeacherUpdate) { update.Role = api.RoleAdmin }).RequireSuccess()

	assert.Equal(t, http.StatusOK, teacher.Get("/teachers").Status)
}

func TestSalaryTermsAreDatedByMonth(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	teacherID := inviteTeacher(course, noraInput).Teacher.ID

	actual := changeTerms(course, teacherID, "2027-04", perLesson25)

	assert.Equal(t, fortyPercent, actual.Teacher.SalaryTerms)
	assert.Equal(t, []api.TeacherSalaryPeriod{
		{FromMonth: new(apitest.ParseMonth("2027-04")), Terms: perLesson25},
		{ToMonth: new(apitest.ParseMonth("2027-03")), Terms: fortyPercent},
	}, actual.SalaryPeriods)
}

func TestNewSalaryTermsReplaceLaterOnes(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	teacherID := inviteTeacher(course, noraInput).Teacher.ID
	changeTerms(course, teacherID, "2027-06", perLesson25)

	actual := changeTerms(course, teacherID, "2027-04", fortyPercent)

	assert.Equal(t, []api.TeacherSalaryPeriod{{Terms: fortyPercent}}, actual.SalaryPeriods)
}

func TestSalaryChangeIsAuditedWithBothValues(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	teacherID := inviteTeacher(course, noraInput).Teacher.ID

	changeTerms(course, teacherID, "2027-03", perLesson25)

	actual := apitest.QueryValue[string](course.Server,
		`SELECT (changes #>> '{0,before,text}') || ' -> ' || (changes #>> '{0,after,text}') FROM audit_logs WHERE action = 'salaryTerms.change'`)
	assert.Equal(t, "40% of collected fees -> $25.00 per lesson", actual)
}

func TestRateOfTheOtherModeSavesNothing(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	teacherID := inviteTeacher(course, noraInput).Teacher.ID

	updateTeacher(course, teacherID, func(update *api.TeacherUpdate) {
		update.DisplayName = "Nora H."
		update.SalaryChange = &api.TeacherSalaryChange{
			FromMonth: apitest.ParseMonth("2027-03"), Terms: api.SalaryTerms{Mode: api.SalaryModePercent, RateMinor: 2500},
		}
	}).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, "Nora Hale", getTeacher(course, teacherID).Teacher.DisplayName)
}
