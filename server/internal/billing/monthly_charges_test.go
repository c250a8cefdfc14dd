package billing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func TestMonthlyChargeIsTheFeeLessTheDiscount(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.changeDiscount(1000, api.ChangeTimingNextMonth)
	f.Enroll(f.studentID, f.createGroup(10000, 10000), "2027-04-01")

	f.RunJobsAt("2027-04-01T00:00:00Z")

	assert.Equal(t, amounts{"2027-04": 9000}, f.getCharged())
}

func TestRepeatedJobPostsOneChargePerMonth(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)

	f.advanceTo("2027-04-01")
	f.advanceTo("2027-04-02")

	assert.Equal(t, amounts{"2027-03": 9000, "2027-04": 9000}, f.getCharged())
}

func TestJobPostsTheMonthsThatItMissed(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)

	f.advanceTo("2027-06-15")

	assert.Equal(t, amounts{"2027-03": 9000, "2027-04": 9000, "2027-05": 9000, "2027-06": 9000}, f.getCharged())
}

func TestMonthBeginsInTheTimeZoneOfTheCourse(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.SetTime("2027-02-28T19:59:00Z")
	f := createFixtureIn(t, server.CreateCourse(api.CourseInput{TimeZone: "Asia/Baku"}))
	f.enrollInNewGroup(9000, 10000)
	f.RunJobs()
	assert.Empty(t, f.getCharged())

	f.RunJobsAt("2027-02-28T20:30:00Z")

	assert.Equal(t, amounts{"2027-03": 9000}, f.getCharged())
}

func TestJobAllocatesCreditToTheNewCharge(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)
	f.recordPayment(12000)

	f.advanceTo("2027-04-01")

	assert.Equal(t, amounts{"2027-04": 6000}, f.getUnpaid())
}

func TestPaymentBeforeTheJobSeesTheNewMonth(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.enrollInNewGroup(9000, 10000)

	f.SetTime("2027-04-01T00:00:01Z")

	assert.Equal(t, int64(18000), f.previewPayment(nil).AmountDueMinor)
}

func TestJoinOnAReplicaWithASlowClockGetsThePostedMonth(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordPayment(100)
	f.advanceTo("2027-04-01")
	f.SetTime("2027-03-31T23:59:59Z")

	f.enrollInNewGroup(9000, 10000)

	assert.Equal(t, amounts{"2027-03": 9000, "2027-04": 9000}, f.getCharged())
}
