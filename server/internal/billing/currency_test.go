package billing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func TestCurrencyChangeKeepsTheFeeAsItWasTyped(t *testing.T) {
	t.Parallel()
	// 90.50 is 91 without decimals, and 90.500 with three.
	for currencyCode, expected := range map[string]int64{"JPY": 91, "EUR": 9050, "KWD": 90500} {
		t.Run(currencyCode, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			groupID := f.createGroup(9050, 10000)

			f.changeCourse(currencyCode, "UTC")
			f.Enroll(f.studentID, groupID, "2027-03-01")

			assert.Equal(t, amounts{"2027-03": expected}, f.getCharged())
		})
	}
}

func TestCurrencyChangeKeepsTheAmountTypedForAFutureMonth(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildEnrollment(f.createGroup(9000, 10000), "2027-04-20")
	input.Pricing = buildCustomPricing(2000)
	f.Admin.Post("/enrollments", input).RequireSuccess()

	f.changeCourse("JPY", "UTC")
	f.advanceTo("2027-04-01")

	assert.Equal(t, amounts{"2027-04": 20}, f.getCharged())
}

func TestCurrencyChangeKeepsTheRatePerLessonAsItWasTyped(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.Exec(`INSERT INTO salary_terms (course_id, membership_id, month, mode, rate_minor) VALUES ($1, $2, '2027-01-01', 'perLesson', 2500)`, f.ID, f.teacherA)

	f.changeCourse("JPY", "UTC")

	actual := apitest.Decode[api.TeacherDetail](f.Admin.Get("/teachers/" + f.teacherA.String()))
	assert.Equal(t, int64(25), actual.Teacher.SalaryTerms.RateMinor)
}
