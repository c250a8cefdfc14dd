package salary_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

// fixture is a course in which Nora, on 40% of collected fees, teaches one group with a fee of 500.
type fixture struct {
	*apitest.Course
	t       *testing.T
	nora    *apitest.Member
	groupID uuid.UUID
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	f := fixture{Course: apitest.CreateTestCourse(t), t: t}
	f.nora = f.createTeacher("Nora Hale", buildPercentTerms(4000))
	f.groupID = f.createGroupOf(f.nora.ID, "Algebra", 50000)
	return f
}

func buildPercentTerms(rateBasisPoints int) api.SalaryTerms {
	return api.SalaryTerms{Mode: api.SalaryModePercent, RateBasisPoints: rateBasisPoints}
}

func buildLessonTerms(rateMinor int64) api.SalaryTerms {
	return api.SalaryTerms{Mode: api.SalaryModePerLesson, RateMinor: rateMinor}
}

func (f fixture) createTeacher(name string, terms api.SalaryTerms) *apitest.Member {
	teacher := f.CreateTeacher(name)
	f.changeTerms(teacher.ID, "2027-01", terms)
	return teacher
}

func (f fixture) changeTerms(teacherID uuid.UUID, fromMonth string, terms api.SalaryTerms) {
	path := "/teachers/" + teacherID.String()
	teacher := apitest.Decode[api.TeacherDetail](f.Admin.Get(path)).Teacher
	f.Admin.Put(path, api.TeacherUpdate{
		DisplayName: teacher.DisplayName, Email: teacher.Email, Role: teacher.Role, Version: teacher.Version,
		SalaryChange: &api.TeacherSalaryChange{FromMonth: apitest.ParseMonth(fromMonth), Terms: terms},
	}).RequireSuccess()
}

func (f fixture) createGroupOf(teacherID uuid.UUID, name string, feeMinor int64) uuid.UUID {
	return f.CreateGroup(apitest.GroupFixture{Name: name, FeeMinor: feeMinor, Shares: map[uuid.UUID]int{teacherID: 10000}})
}

// reassignGroup gives Nora's group to another teacher.
func (f fixture) reassignGroup(teacherID uuid.UUID, appliesFrom api.ChangeTiming) {
	f.Admin.Put("/groups/"+f.groupID.String(), api.GroupInput{
		Name: "Algebra", MonthlyFeeMinor: 50000, Slots: []api.GroupSlot{}, Version: new(1), AppliesFrom: &appliesFrom,
		Teachers: []api.GroupShare{{MembershipID: teacherID, ShareBasisPoints: 10000}},
	}).RequireSuccess()
}

// enrollStudent returns a new student who has been in the group since 1 March.
func (f fixture) enrollStudent(groupID uuid.UUID) uuid.UUID {
	return f.CreateEnrolledStudent("Adam Novak", groupID, "2027-03-01")
}

// collectFee has a new student of Nora's group pay 500, which earns her 200.
func (f fixture) collectFee() api.PaymentRecord {
	return f.RecordPayment(f.enrollStudent(f.groupID), 50000)
}

func (f fixture) listSalaries(month string) api.SalaryList {
	return apitest.Decode[api.SalaryList](f.Admin.Get("/salaries?month=" + month))
}

func (f fixture) getBreakdown(teacherID uuid.UUID, month string) api.SalaryBreakdown {
	return apitest.Decode[api.SalaryBreakdown](f.Admin.Get("/salaries/" + teacherID.String() + "?month=" + month))
}

// getSalary returns the teacher's row of the list, and requires that their breakdown agrees with it.
func (f fixture) getSalary(teacherID uuid.UUID, month string) api.Salary {
	f.t.Helper()
	salaries := f.listSalaries(month).Items
	index := slices.IndexFunc(salaries, func(salary api.Salary) bool { return salary.Teacher.ID == teacherID })
	require.GreaterOrEqual(f.t, index, 0, "membership %s is not listed in %s", teacherID, month)
	require.Equal(f.t, salaries[index], f.getBreakdown(teacherID, month).Salary)
	return salaries[index]
}

// buildPayout describes a cash payout to Nora for March.
func (f fixture) buildPayout(amountMinor int64) api.SalaryPayoutInput {
	return api.SalaryPayoutInput{
		ClientID: apitest.GenerateClientID(), MembershipID: f.nora.ID, Month: apitest.ParseMonth("2027-03"),
		AmountMinor: amountMinor, Method: api.PaymentMethodCash, PaidOn: apitest.ParseDate("2027-03-01"),
	}
}

func (f fixture) recordPayout(input api.SalaryPayoutInput) api.SalaryPayout {
	return apitest.Decode[api.SalaryPayout](f.Admin.Post("/payouts", input))
}

func (f fixture) recordOverride(amountMinor int64) api.SalaryPayout {
	input := f.buildPayout(amountMinor)
	input.IsOverrideConfirmed = true
	return f.recordPayout(input)
}

func (f fixture) voidPayout(payoutID uuid.UUID) {
	f.Admin.Post("/payouts/"+payoutID.String()+"/void", apitest.JSON{"reason": "Wrong teacher"}).RequireSuccess()
}
