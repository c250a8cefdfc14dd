package billing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func buildCustomPricing(amountMinor int64) *api.MonthPricing {
	return &api.MonthPricing{Mode: api.MonthPricingModeCustom, AmountMinor: &amountMinor}
}

func (f *fixture) buildEnrollment(groupID uuid.UUID, startDate string) api.EnrollmentInput {
	return api.EnrollmentInput{StudentID: f.studentID, GroupID: groupID, StartDate: apitest.ParseDate(startDate)}
}

func TestJoiningChargesTheRemainingLessons(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.changeDiscount(1000, api.ChangeTimingNextMonth)

	f.Enroll(f.studentID, f.createGroup(12000, 10000, tuesdayAndThursday...), "2027-03-20")

	charge := f.listCharges()[0]
	assert.Equal(t, int64(3600), charge.AmountMinor)
	assert.Equal(t, &api.ChargeProration{Unit: api.ChargeProrationUnitLessons, Count: 3, Total: 9}, charge.Breakdown.Proration)
}

func TestJoiningAGroupWithoutScheduleChargesTheRemainingDays(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.Enroll(f.studentID, f.createGroup(3100, 10000), "2027-03-20")

	assert.Equal(t, amounts{"2027-03": 1200}, f.getCharged())
}

func TestJoiningMayChargeTheFullFee(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildEnrollment(f.createGroup(12000, 10000), "2027-03-20")
	input.Pricing = &api.MonthPricing{Mode: api.MonthPricingModeFull}

	f.Admin.Post("/enrollments", input).RequireSuccess()

	assert.Equal(t, amounts{"2027-03": 12000}, f.getCharged())
}

func TestCustomPricingNeedsAnAmount(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildEnrollment(f.createGroup(12000, 10000), "2027-03-20")
	input.Pricing = &api.MonthPricing{Mode: api.MonthPricingModeCustom}

	actual := f.Admin.Post("/enrollments", input).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, "pricing.amountMinor", actual.Errors[0].Field)
}

func TestStartInAnEarlierMonthBillsTheCurrentMonthInFull(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.Enroll(f.studentID, f.createGroup(9000, 10000), "2027-01-20")

	assert.Equal(t, amounts{"2027-03": 9000}, f.getCharged())
}

func TestEarlierFirstBillingMonthPostsEveryMonthSince(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildEnrollment(f.createGroup(3100, 10000), "2027-01-20")
	input.FirstBillingMonth = new(apitest.ParseMonth("2027-01"))

	f.Admin.Post("/enrollments", input).RequireSuccess()

	assert.Equal(t, amounts{"2027-01": 1200, "2027-02": 3100, "2027-03": 3100}, f.getCharged())
}

func TestFirstBillingMonthBeforeTheStartIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildEnrollment(f.createGroup(3100, 10000), "2027-03-01")
	input.FirstBillingMonth = new(apitest.ParseMonth("2027-02"))

	f.Admin.Post("/enrollments", input).RequireProblem(http.StatusUnprocessableEntity)
}

func TestFutureStartIsBilledAsChosenWhenItsMonthBegins(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	input := f.buildEnrollment(f.createGroup(9000, 10000), "2027-04-20")
	input.Pricing = buildCustomPricing(2000)
	f.Admin.Post("/enrollments", input).RequireSuccess()
	assert.Empty(t, f.getCharged())

	f.advanceTo("2027-05-01")

	assert.Equal(t, amounts{"2027-04": 2000, "2027-05": 9000}, f.getCharged())
}

func TestJoiningAGroupTwiceIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	groupID := f.createGroup(9000, 10000)
	f.Enroll(f.studentID, groupID, "2027-03-01")

	actual := f.Admin.Post("/enrollments", f.buildEnrollment(groupID, "2027-03-15")).RequireProblem(http.StatusConflict)

	assert.Equal(t, "already_enrolled", actual.Code)
}

func TestQuotePricesTheFirstMonthWithoutAStudent(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	actual := apitest.Decode[api.EnrollmentQuote](f.Admin.Post("/enrollments/quote", api.EnrollmentQuoteInput{
		GroupID: f.createGroup(12000, 10000, tuesdayAndThursday...), StartDate: apitest.ParseDate("2027-03-20"), DiscountBasisPoints: 1000,
	}))

	assert.Equal(t, api.EnrollmentQuote{
		Month: apitest.ParseMonth("2027-03"), ProratedMinor: 3600, FullMinor: 10800,
		Breakdown: api.ChargeBreakdown{
			FeeMinor: 12000, DiscountBasisPoints: 1000,
			Proration: &api.ChargeProration{Unit: api.ChargeProrationUnitLessons, Count: 3, Total: 9},
		},
	}, actual)
}

func TestQuoteWithAnEndDatePricesTheLastMonth(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	actual := apitest.Decode[api.EnrollmentQuote](f.Admin.Post("/enrollments/quote", api.EnrollmentQuoteInput{
		GroupID: f.createGroup(9000, 10000, tuesdayAndThursday...), StartDate: apitest.ParseDate("2026-09-01"), EndDate: new(apitest.ParseDate("2027-03-15")),
	}))

	assert.Equal(t, int64(4000), actual.ProratedMinor)
}
