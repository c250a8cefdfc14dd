package salary_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/database/store"
)

func TestPayoutOfTheWholeSalaryNeedsNoOverride(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()

	actual := f.recordPayout(f.buildPayout(20000))

	assert.False(t, actual.IsOverride)
	assert.Zero(t, f.getSalary(f.nora.ID, "2027-03").RemainingMinor)
}

func TestPayoutRecordsWhoHandedItOver(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()

	response := f.CreateAdmin("Omar Reyes").Post("/payouts", f.buildPayout(1000))

	assert.Equal(t, "Omar Reyes", apitest.Decode[api.SalaryPayout](response).HandedOverByName)
}

func TestPayoutAboveTheSalaryIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()
	f.recordPayout(f.buildPayout(15000))

	actual := f.Admin.Post("/payouts", f.buildPayout(5001)).RequireProblem(http.StatusConflict)

	assert.Equal(t, "payout_exceeds_salary", actual.Code)
	assert.Equal(t, "Nora Hale earned $200.00 for March 2027 and has been paid $150.00. This payout goes $0.01 above the salary.", actual.Title)
}

func TestConfirmedOverrideIsRecordedAsOne(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	assert.True(t, f.recordOverride(5000).IsOverride)
}

func TestLimitHoldsWhenTwoAdminsSaveAtOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()
	admins := []*apitest.Client{f.Admin.Client, f.CreateAdmin("Omar Reyes").Via(f.StartReplica())}

	var requests sync.WaitGroup
	for index := range 10 {
		requests.Go(func() { admins[index%len(admins)].Post("/payouts", f.buildPayout(15000)) })
	}
	requests.Wait()

	assert.Equal(t, int64(15000), f.getSalary(f.nora.ID, "2027-03").PaidMinor)
	f.RequireConsistentLedger()
}

func TestRepeatedPayoutIsRecordedOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()
	input := f.buildPayout(20000)

	var requests sync.WaitGroup
	for range 10 {
		requests.Go(func() { assert.Equal(t, http.StatusCreated, f.Admin.Post("/payouts", input).Status) })
	}
	requests.Wait()

	assert.Len(t, f.getBreakdown(f.nora.ID, "2027-03").Payouts, 1)
}

func TestClientIDWithAnotherBodyIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()
	input := f.buildPayout(1000)
	f.recordPayout(input)
	input.AmountMinor = 2000

	assert.Equal(t, "client_id_reused", f.Admin.Post("/payouts", input).RequireProblem(http.StatusConflict).Code)
}

func TestPayoutIsFoundByItsClientID(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()
	input := f.buildPayout(1000)
	path := "/client-ids/payouts/" + input.ClientID
	f.Admin.Get(path).RequireProblem(http.StatusNotFound)

	expected := f.recordPayout(input)

	assert.Equal(t, expected, apitest.Decode[api.SalaryPayout](f.Admin.Get(path)))
}

func TestLookUpByClientIDWaitsForARunningSave(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	save, err := f.DB.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = save.Rollback(t.Context()) }()
	require.NoError(t, store.New(save).LockCourseStaff(t.Context(), f.ID))
	ctx, cancel := context.WithTimeout(t.Context(), 300*time.Millisecond)
	defer cancel()

	_, err = f.Admin.Send(ctx, http.MethodGet, "/client-ids/payouts/"+apitest.GenerateClientID(), nil)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestPayoutInTheFutureIsRefusedAtItsField(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	futureDate, futureMonth := f.buildPayout(1000), f.buildPayout(1000)
	futureDate.PaidOn, futureMonth.Month = apitest.ParseDate("2027-03-02"), apitest.ParseMonth("2027-04")

	for expected, input := range map[string]api.SalaryPayoutInput{"paidOn": futureDate, "month": futureMonth} {
		assert.Equal(t, expected, f.Admin.Post("/payouts", input).RequireProblem(http.StatusUnprocessableEntity).Errors[0].Field)
	}
}

func TestVoidedPayoutStaysVisibleAndCountsNowhere(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.collectFee()

	f.voidPayout(f.recordPayout(f.buildPayout(20000)).ID)

	assert.Equal(t, int64(20000), f.getSalary(f.nora.ID, "2027-03").SuggestedPayoutMinor)
	assert.Equal(t, new("Wrong teacher"), f.getBreakdown(f.nora.ID, "2027-03").Payouts[0].VoidReason)
}

func TestRepeatedVoidIsAuditedOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	payout := f.recordOverride(1000)

	f.voidPayout(payout.ID)
	f.voidPayout(payout.ID)

	assert.Equal(t, 1, apitest.QueryValue[int](f.Server, `SELECT count(*) FROM audit_logs WHERE action = 'payout.void'`))
}
