package billing_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

var (
	tuesdayAndThursday = []int{2, 4}
	mondayAndWednesday = []int{1, 3}
)

// amounts maps a month, or a teacher's name, to an amount in minor units.
type amounts = map[string]int64

// fixture is a course on 1 March 2027 with the teachers "A" and "B" and one student. Every test
// that uses it ends by verifying the ledger.
type fixture struct {
	*apitest.Course
	t                  *testing.T
	teacherA, teacherB uuid.UUID
	studentID          uuid.UUID
}

func createFixture(t *testing.T) *fixture {
	t.Helper()
	return createFixtureIn(t, apitest.CreateTestCourse(t))
}

func createFixtureIn(t *testing.T, course *apitest.Course) *fixture {
	t.Helper()
	t.Cleanup(course.RequireConsistentLedger)
	insertTeacher := func(name string) uuid.UUID {
		return apitest.QueryValue[uuid.UUID](course.Server, `
			INSERT INTO memberships (course_id, role, display_name, email, created_at)
			VALUES ($1, 'teacher', $2, lower($2) || '@example.com', $3) RETURNING id`, course.ID, name, course.Clock.Now())
	}
	return &fixture{Course: course, t: t, teacherA: insertTeacher("A"), teacherB: insertTeacher("B"), studentID: course.CreateStudent("Sam Student")}
}

// createGroup gives teacher A basisPointsOfA of a new group, and teacher B the rest.
func (f *fixture) createGroup(feeMinor int64, basisPointsOfA int, weekdays ...int) uuid.UUID {
	return f.CreateGroup(apitest.GroupFixture{FeeMinor: feeMinor, Shares: f.buildShares(basisPointsOfA), Weekdays: weekdays})
}

func (f *fixture) buildShares(basisPointsOfA int) map[uuid.UUID]int {
	return map[uuid.UUID]int{f.teacherA: basisPointsOfA, f.teacherB: 10000 - basisPointsOfA}
}

// enrollInNewGroup enrolls the student from 1 March, and returns the enrollment's id.
func (f *fixture) enrollInNewGroup(feeMinor int64, basisPointsOfA int, weekdays ...int) uuid.UUID {
	return f.Enroll(f.studentID, f.createGroup(feeMinor, basisPointsOfA, weekdays...), "2027-03-01")
}

// advanceTo moves the clock to the morning of date, and runs the monthly job.
func (f *fixture) advanceTo(date string) {
	f.t.Helper()
	f.SetTime(date + "T08:00:00Z")
	require.NoError(f.t, f.App.Services.Billing.PostDueCharges(f.t.Context()))
}

func (f *fixture) recordPayment(amountMinor int64) api.PaymentRecord {
	f.t.Helper()
	return f.RecordPayment(f.studentID, amountMinor)
}

func (f *fixture) buildPayment(amountMinor int64) api.PaymentInput {
	return apitest.BuildPayment(f.studentID, amountMinor)
}

func (f *fixture) buildRefund(amountMinor int64) api.RefundInput {
	return api.RefundInput{ClientID: new(apitest.GenerateClientID()), StudentID: f.studentID, AmountMinor: &amountMinor, Method: api.PaymentMethodCash}
}

func (f *fixture) buildSplit(amountOfA, amountOfB int64) []api.SplitLineInput {
	return []api.SplitLineInput{{MembershipID: &f.teacherA, AmountMinor: amountOfA}, {MembershipID: &f.teacherB, AmountMinor: amountOfB}}
}

// postCorrection posts to /collection/id/action, and requires success.
func (f *fixture) postCorrection(collection string, id uuid.UUID, action string, body any) api.LedgerEffect {
	f.t.Helper()
	return apitest.Decode[api.LedgerEffect](f.Admin.Post(buildPath(collection, id, action), body))
}

func buildPath(collection string, id uuid.UUID, action string) string {
	return "/" + collection + "/" + id.String() + "/" + action
}

func (f *fixture) adjustCharge(chargeID uuid.UUID, amountMinor int64) {
	f.t.Helper()
	f.postCorrection("charges", chargeID, "adjust", apitest.JSON{"amountMinor": amountMinor, "reason": "Agreed"})
}

func (f *fixture) previewPayment(amountMinor *int64) api.PaymentPreview {
	f.t.Helper()
	return apitest.Decode[api.PaymentPreview](f.Admin.Post("/payments/preview", api.PaymentPreviewInput{StudentID: f.studentID, AmountMinor: amountMinor}))
}

func (f *fixture) getBalance() int64 {
	f.t.Helper()
	return f.previewPayment(nil).BalanceBeforeMinor
}

// listCharges returns the student's active charges, newest first.
func (f *fixture) listCharges() []api.LedgerCharge {
	f.t.Helper()
	return apitest.Decode[api.LedgerChargeList](f.Admin.Get(buildPath("students", f.studentID, "charges"))).Items
}

func (f *fixture) sumChargesByMonth(getAmount func(api.LedgerCharge) int64) amounts {
	f.t.Helper()
	sums := amounts{}
	for _, charge := range f.listCharges() {
		if amountMinor := getAmount(charge); amountMinor != 0 {
			sums[charge.Month.String()] += amountMinor
		}
	}
	return sums
}

func (f *fixture) getCharged() amounts {
	return f.sumChargesByMonth(func(charge api.LedgerCharge) int64 { return charge.AmountMinor })
}

func (f *fixture) getUnpaid() amounts {
	return f.sumChargesByMonth(func(charge api.LedgerCharge) int64 { return charge.UnpaidMinor })
}

func (f *fixture) getCarried() amounts {
	return f.sumChargesByMonth(func(charge api.LedgerCharge) int64 {
		if charge.CarriedFromFrozen {
			return charge.UnpaidMinor
		}
		return 0
	})
}

// getCollected returns the split entries dated in month, summed by teacher name or under "course".
func (f *fixture) getCollected(month string) amounts {
	f.t.Helper()
	return apitest.QueryValue[amounts](f.Server, `
		SELECT coalesce(jsonb_object_agg(name, total), '{}') FROM (
			SELECT coalesce(display_name, 'course') AS name, sum(amount_minor) AS total
			FROM payment_splits LEFT JOIN memberships ON memberships.id = membership_id
			WHERE payment_splits.active AND to_char(entry_date, 'YYYY-MM') = $1
			GROUP BY name HAVING sum(amount_minor) <> 0
		) totals`, month)
}

// changeGroup saves the group editor.
func (f *fixture) changeGroup(groupID uuid.UUID, feeMinor int64, basisPointsOfA int, timing api.ChangeTiming) {
	f.t.Helper()
	path := "/groups/" + groupID.String()
	group := apitest.Decode[api.GroupDetail](f.Admin.Get(path))
	input := api.GroupInput{Name: group.Name, Slots: group.Slots, Version: &group.Version, MonthlyFeeMinor: feeMinor, AppliesFrom: &timing}
	for teacherID, basisPoints := range f.buildShares(basisPointsOfA) {
		input.Teachers = append(input.Teachers, api.GroupShare{MembershipID: teacherID, ShareBasisPoints: basisPoints})
	}
	f.Admin.Put(path, input).RequireSuccess()
}

// changeDiscount saves the student editor.
func (f *fixture) changeDiscount(basisPoints int, timing api.ChangeTiming) {
	f.t.Helper()
	path := "/students/" + f.studentID.String()
	student := apitest.Decode[api.StudentDetail](f.Admin.Get(path))
	f.Admin.Put(path, api.StudentUpdateInput{
		FullName: student.FullName, Version: student.Version, DiscountBasisPoints: &basisPoints, DiscountTiming: &timing,
	}).RequireSuccess()
}

// changeCourse saves the course editor.
func (f *fixture) changeCourse(currencyCode, timeZone string) {
	f.t.Helper()
	course := apitest.Decode[api.CourseMembership](f.Admin.Get("/course")).Course
	f.Admin.Put("/course", apitest.JSON{"name": course.Name, "version": course.Version, "currency": currencyCode, "timeZone": timeZone}).RequireSuccess()
}

func (f *fixture) archiveStudent() {
	f.t.Helper()
	f.postCorrection("students", f.studentID, "archive", apitest.JSON{})
}

func (f *fixture) restoreStudent() {
	f.t.Helper()
	f.postCorrection("students", f.studentID, "restore", apitest.JSON{})
}

func (f *fixture) archiveGroup(groupID uuid.UUID) {
	f.t.Helper()
	f.Admin.Post(buildPath("groups", groupID, "archive"), nil).RequireSuccess()
}
