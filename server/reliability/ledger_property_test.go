package reliability_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"classtally/server/api"
	"classtally/server/dev/apiclient"
	"classtally/server/internal/apitest"
	"classtally/server/internal/calendar"
)

const (
	teacherCount     = 3
	groupCount       = 3
	studentCount     = 2
	salaryRate       = 4000
	wholeBasisPoints = 10000
)

// ledgerMachine applies random operations to one course through the API, and checks the ledger's
// invariants after each. rapid takes its exported methods as the operations.
type ledgerMachine struct {
	// test is for the helpers that take a testing.TB, which rapid.T is not.
	test                             *testing.T
	course                           *apitest.Course
	teacherIDs, groupIDs, studentIDs []uuid.UUID
	// expectedNetCashMinor is the acknowledged payments less the acknowledged refunds.
	expectedNetCashMinor int64
	// expectedPaidOutMinor is the acknowledged payouts that are not voided.
	expectedPaidOutMinor int64
}

func TestLedgerInvariantsHoldAfterAnySequenceOfOperations(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	test := t
	rapid.Check(t, func(t *rapid.T) {
		server.Exec(`DELETE FROM courses`)
		server.Clock.Set(apitest.StartTime)
		machine := &ledgerMachine{test: test, course: server.CreateCourse(api.CourseInput{})}
		machine.createRoster(t)
		t.Repeat(rapid.StateMachineActions(machine))
		machine.checkScreensAgree(t)
		machine.checkExportsAgree(t)
	})
}

func (m *ledgerMachine) createRoster(t *rapid.T) {
	for index := range teacherCount {
		created := call[struct{ Teacher struct{ ID uuid.UUID } }](t, m, http.MethodPost, "/teachers", apitest.JSON{
			"displayName": fmt.Sprint("Teacher ", index), "email": fmt.Sprintf("teacher%d@example.com", index), "role": "teacher",
			"salaryTerms": apitest.JSON{"mode": "percent", "rateBasisPoints": salaryRate, "rateMinor": 0},
		})
		m.teacherIDs = append(m.teacherIDs, created.Teacher.ID)
	}
	for index := range groupCount {
		m.groupIDs = append(m.groupIDs, call[api.GroupDetail](t, m, http.MethodPost, "/groups", m.drawGroup(t, fmt.Sprint("Group ", index))).ID)
	}
	for index := range studentCount {
		m.studentIDs = append(m.studentIDs, call[api.StudentDetail](t, m, http.MethodPost, "/students", apitest.JSON{
			"fullName": fmt.Sprint("Student ", index), "joins": []apitest.JSON{{"groupId": m.groupIDs[index], "startDate": m.getToday()}},
		}).ID)
	}
}

func (m *ledgerMachine) getToday() calendar.Date {
	return calendar.DateOf(m.course.Clock.Now(), apitest.StartTime.Location())
}

// call makes a request that must succeed.
func call[Result any](t *rapid.T, m *ledgerMachine, method, path string, body any) Result {
	result, err := apiclient.Call[Result](t.Context(), m.course.Admin.Client.Client, method, path, body)
	require.NoError(t, err)
	return result
}

// attempt makes a request that the ledger's state may forbid, and returns the response to decode
// when it is accepted. Any other failure fails the test.
func (m *ledgerMachine) attempt(t *rapid.T, method, path string, body any) (responseBody []byte, isAccepted bool) {
	response, err := m.course.Admin.Send(t.Context(), method, path, body)
	require.NoError(t, err)
	if response.Status == http.StatusConflict || response.Status == http.StatusUnprocessableEntity {
		require.NotContains(t, string(response.Body), "ledger_changed", "%s %s", method, path)
		return nil, false
	}
	require.Less(t, response.Status, http.StatusMultipleChoices, "%s %s: %s", method, path, response.Body)
	return response.Body, true
}

// correct previews a correction, saves it, and requires both to give the same figures.
func (m *ledgerMachine) correct(t *rapid.T, method, path string, body apitest.JSON) (isAccepted bool) {
	body["dryRun"] = true
	previewBody, isAccepted := m.attempt(t, method, path, body)
	if !isAccepted {
		return false
	}
	var expected api.LedgerEffect
	require.NoError(t, json.Unmarshal(previewBody, &expected))
	body["dryRun"], body["ledgerVersion"] = false, expected.LedgerVersion
	actual := call[api.LedgerEffect](t, m, method, path, body)
	require.Equal(t, clearNewChargeIDs(expected), clearNewChargeIDs(actual))

	if !strings.HasSuffix(path, "/void") && !strings.HasSuffix(path, "/split") {
		for _, change := range actual.Teachers {
			require.Equal(t, m.getToday().Month(), change.Month, "only a void or a split edit may move an earlier month")
		}
	}
	return true
}

// clearNewChargeIDs removes the only values that a preview cannot know.
func clearNewChargeIDs(effect api.LedgerEffect) api.LedgerEffect {
	for index, change := range effect.Charges {
		if change.IsNew {
			effect.Charges[index].Charge.ID = uuid.Nil
		}
	}
	return effect
}

// storedRecord is an enrollment, charge, payment or refund to apply an operation to.
type storedRecord struct {
	ID, StudentID uuid.UUID
	AmountMinor   int64
	IsCash        bool
}

// drawRecord skips the operation when query, which selects the fields of storedRecord, has no row.
func (m *ledgerMachine) drawRecord(t *rapid.T, query string) storedRecord {
	rows, err := m.course.DB.Pool.Query(t.Context(), query)
	require.NoError(t, err)
	records, err := pgx.CollectRows(rows, pgx.RowToStructByNameLax[storedRecord])
	require.NoError(t, err)
	if len(records) == 0 {
		t.Skip("no record to apply the operation to")
	}
	return records[rapid.IntRange(0, len(records)-1).Draw(t, "recordIndex")]
}

func (m *ledgerMachine) drawEnrollment(t *rapid.T) storedRecord {
	return m.drawRecord(t, `SELECT id, student_id FROM enrollments ORDER BY id`)
}

func (m *ledgerMachine) drawCharge(t *rapid.T) storedRecord {
	return m.drawRecord(t, `SELECT id, student_id, amount_minor FROM charges WHERE state = 'active' ORDER BY sequence_number`)
}

func (m *ledgerMachine) drawPayment(t *rapid.T) storedRecord {
	return m.drawRecord(t, `SELECT id, amount_minor, kind = 'payment' AS is_cash FROM payments WHERE voided_at IS NULL ORDER BY sequence_number`)
}

// drawID draws an index, because ids differ between the runs that shrink a failure.
func drawID(t *rapid.T, ids []uuid.UUID, label string) uuid.UUID {
	return ids[rapid.IntRange(0, len(ids)-1).Draw(t, label)]
}

// drawAmount favours amounts near a month's fee, which rapid's bias to small numbers would not.
func drawAmount(t *rapid.T) int64 {
	return rapid.SampledFrom([]int64{9000, 3000, 0, 20000}).Draw(t, "baseMinor") + rapid.Int64Range(1, 999).Draw(t, "extraMinor")
}

func (m *ledgerMachine) drawDate(t *rapid.T) calendar.Date {
	return m.getToday().AddDays(rapid.IntRange(-50, 50).Draw(t, "dayOffset"))
}

func (m *ledgerMachine) drawMonth(t *rapid.T) calendar.Month {
	return m.getToday().Month().AddMonths(rapid.IntRange(-2, 1).Draw(t, "monthOffset"))
}

func drawPricing(t *rapid.T) apitest.JSON {
	return apitest.JSON{"mode": rapid.SampledFrom([]string{"prorated", "full", "custom"}).Draw(t, "pricing"), "amountMinor": drawAmount(t)}
}

func drawTiming(t *rapid.T) string {
	return rapid.SampledFrom([]string{"thisMonth", "nextMonth"}).Draw(t, "timing")
}

func (m *ledgerMachine) drawSplit(t *rapid.T, amountMinor int64) []api.SplitLineInput {
	firstMinor := amountMinor * rapid.Int64Range(0, 7).Draw(t, "firstSevenths") / 7
	secondMinor := (amountMinor - firstMinor) * rapid.Int64Range(0, 3).Draw(t, "secondThirds") / 3
	return []api.SplitLineInput{
		{MembershipID: &m.teacherIDs[0], AmountMinor: firstMinor},
		{MembershipID: &m.teacherIDs[1], AmountMinor: secondMinor},
		{AmountMinor: amountMinor - firstMinor - secondMinor},
	}
}

func (m *ledgerMachine) drawGroup(t *rapid.T, name string) apitest.JSON {
	firstIndex := rapid.IntRange(0, teacherCount-1).Draw(t, "teacherIndex")
	basisPoints := rapid.SampledFrom([]int{7000, 5000, 3333}).Draw(t, "shareBasisPoints")
	slots := []apitest.JSON{}
	for _, weekday := range rapid.SampledFrom([][]int{{2, 4}, nil}).Draw(t, "weekdays") {
		slots = append(slots, apitest.JSON{"weekday": weekday, "startTime": "10:00", "durationMinutes": 60})
	}
	return apitest.JSON{
		"name": name, "subject": "", "slots": slots,
		"monthlyFeeMinor": rapid.SampledFrom([]int{9000, 6410, 10001, 0}).Draw(t, "feeMinor"),
		"teachers": []apitest.JSON{
			{"membershipId": m.teacherIDs[firstIndex], "shareBasisPoints": basisPoints},
			{"membershipId": m.teacherIDs[(firstIndex+1)%teacherCount], "shareBasisPoints": wholeBasisPoints - basisPoints},
		},
	}
}
