package group_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

func buildFeeChange(group api.GroupDetail, appliesFrom *api.ChangeTiming) api.GroupInput {
	input := buildUpdate(group)
	input.MonthlyFeeMinor, input.AppliesFrom = 15000, appliesFrom
	return input
}

func TestThisMonthIsPreselectedWithoutPayments(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group, _ := createGroupWithMember(course)

	actual := previewUpdate(course, group.ID, buildFeeChange(group, nil))

	assert.Equal(t, &api.GroupBillingChange{AppliesFrom: api.ChangeTimingThisMonth, ChargeCount: 1}, actual.BillingChange)
}

func TestNextMonthIsPreselectedAfterAPayment(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group, studentID := createGroupWithMember(course)
	course.RecordPayment(studentID, 1000)

	actual := previewUpdate(course, group.ID, buildFeeChange(group, nil))

	assert.Equal(t, &api.GroupBillingChange{AppliesFrom: api.ChangeTimingNextMonth, ChargeCount: 1, HasPayments: true}, actual.BillingChange)
}

func TestUnchangedFeeAndSharesAskNoQuestion(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group, _ := createGroupWithMember(course)

	assert.Nil(t, previewUpdate(course, group.ID, buildUpdate(group)).BillingChange)
}

func TestPreviewSavesNothing(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group, _ := createGroupWithMember(course)

	previewUpdate(course, group.ID, buildFeeChange(group, nil))

	assert.Equal(t, group, getGroup(course, group.ID))
}

func TestFeeFromThisMonthRecomputesItsCharges(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group, _ := createGroupWithMember(course)

	actual := updateGroup(course, group.ID, buildFeeChange(group, new(api.ChangeTimingThisMonth)))

	assert.Equal(t, int64(15000), actual.Totals.ChargedMinor)
}

func TestFeeFromNextMonthLeavesThisMonth(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group, _ := createGroupWithMember(course)

	march := updateGroup(course, group.ID, buildFeeChange(group, new(api.ChangeTimingNextMonth)))
	course.RunJobsAt("2027-04-01T08:00:00Z")

	assert.Equal(t, int64(12000), march.Totals.ChargedMinor)
	assert.Equal(t, int64(15000), getGroup(course, group.ID).Totals.ChargedMinor)
}

func TestDueChargesArePostedAtTheOldFee(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group, _ := createGroupWithMember(course)
	course.SetTime("2027-04-01T08:00:00Z")

	actual := updateGroup(course, group.ID, buildFeeChange(group, new(api.ChangeTimingNextMonth)))

	assert.Equal(t, int64(12000), actual.Totals.ChargedMinor)
}

func TestFeeChangeIsAuditedWithBothValues(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group, _ := createGroupWithMember(course)

	updateGroup(course, group.ID, buildFeeChange(group, nil))

	actual := apitest.QueryValue[string](course.Server, `SELECT changes ->> 0 FROM audit_logs WHERE action = 'group.update'`)
	assert.JSONEq(t, `{"label": "Monthly fee", "before": {"kind": "amount", "text": "12000"}, "after": {"kind": "amount", "text": "15000"}}`, actual)
}

func TestPreviewPricesJoiningWithTheUnsavedSchedule(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	course.SetTime("2027-03-20T08:00:00Z")
	studentID := course.CreateStudent("Adam Novak")
	course.Exec(`UPDATE students SET discount_basis_points = 1000`)
	input := buildInput(course.Admin.ID)
	input.Joining = &api.GroupJoining{StudentIds: []uuid.UUID{studentID}, StartDate: apitest.ParseDate("2027-03-20")}

	charges := apitest.Decode[api.GroupPreview](course.Admin.Post("/group-previews", input)).MemberCharges

	require.Len(t, charges, 1)
	assert.Equal(t, int64(3600), charges[0].AmountMinor)
	assert.Equal(t, &api.ChargeProration{Unit: api.ChargeProrationUnitLessons, Count: 3, Total: 9}, charges[0].Breakdown.Proration)
}

func TestJoiningTakesATypedAmount(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	input := buildInput(course.Admin.ID)
	input.Joining = &api.GroupJoining{
		StudentIds: []uuid.UUID{course.CreateStudent("Adam")}, StartDate: apitest.ParseDate("2027-03-20"),
		Pricing: &api.MonthPricing{Mode: api.MonthPricingModeCustom, AmountMinor: new(int64(5000))},
	}

	assert.Equal(t, int64(5000), createGroup(course, input).Members[0].BalanceMinor)
}

func TestLeavingProratesTheLastMonth(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group, studentID := createGroupWithMember(course)
	course.SetTime("2027-03-10T08:00:00Z")
	input := buildUpdate(group)
	input.Leaving = &api.GroupLeaving{StudentIds: []uuid.UUID{studentID}, EndDate: apitest.ParseDate("2027-03-09")}

	actual := updateGroup(course, group.ID, input)

	assert.Empty(t, actual.Members)
	assert.Equal(t, int64(4000), actual.Totals.ChargedMinor)
}

func TestLeavingBeforeTheFirstDayCostsNothing(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group, studentID := createGroup(course, buildInput(course.Admin.ID)), course.CreateStudent("Adam")
	course.Enroll(studentID, group.ID, "2027-03-20")
	input := buildUpdate(group)
	input.Leaving = &api.GroupLeaving{StudentIds: []uuid.UUID{studentID}, EndDate: apitest.ParseDate("2027-03-01")}

	assert.Zero(t, updateGroup(course, group.ID, input).Totals.ChargedMinor)
}

func TestLeavingStudentMustBeAMember(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group := createGroup(course, buildInput(course.Admin.ID))
	input := buildUpdate(group)
	input.Leaving = &api.GroupLeaving{StudentIds: []uuid.UUID{course.CreateStudent("Adam")}, EndDate: apitest.ParseDate("2027-03-01")}

	assert.Equal(t, http.StatusNotFound, course.Admin.Put("/groups/"+group.ID.String(), input).Status)
}

func TestDetailShowsChargedAgainstCollected(t *testing.T) {
	t.Parallel()
	course := createCourse(t)
	group, studentID := createGroupWithMember(course)

	course.RecordPayment(studentID, 5000)

	expected := api.GroupMonthTotals{Month: apitest.ParseMonth("2027-03"), ChargedMinor: 12000, CollectedMinor: 5000, UnpaidMinor: 7000}
	assert.Equal(t, expected, getGroup(course, group.ID).Totals)
}
