package reliability_test

import (
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

const (
	feeMinor        = 9000
	concurrentCount = 50
)

// createEnrolledStudents returns a course whose students each owe feeMinor for March 2027.
func createEnrolledStudents(t *testing.T, studentCount int) (*apitest.Course, []uuid.UUID) {
	t.Helper()
	course := apitest.CreateTestCourse(t)
	t.Cleanup(course.RequireConsistentLedger)
	shares := map[uuid.UUID]int{course.Admin.ID: 7000, course.CreateTeacher("Tess").ID: 3000}
	groupID := course.CreateGroup(apitest.GroupFixture{FeeMinor: feeMinor, Shares: shares})
	studentIDs := make([]uuid.UUID, studentCount)
	for index := range studentIDs {
		studentIDs[index] = course.CreateStudent(fmt.Sprint("Student ", index))
		course.Enroll(studentIDs[index], groupID, "2027-03-01")
	}
	return course, studentIDs
}

// runConcurrently starts count calls of task at the same moment, and waits for them.
func runConcurrently(count int, task func(index int)) {
	start := make(chan struct{})
	var tasks sync.WaitGroup
	for index := range count {
		tasks.Go(func() {
			<-start
			task(index)
		})
	}
	close(start)
	tasks.Wait()
}

func sumBalances(course *apitest.Course) int64 {
	return apitest.QueryValue[int64](course.Server, `SELECT sum(balance_minor) FROM student_balances`)
}

func TestConcurrentPaymentsVoidsAndRefundsOnOneStudent(t *testing.T) {
	t.Parallel()
	course, studentIDs := createEnrolledStudents(t, 1)
	clients := []*apitest.Client{course.Admin.Client, course.Admin.Via(course.StartReplica())}
	const amountMinor = 1000
	paymentIDs := make([]uuid.UUID, concurrentCount/3+1)
	for index := range paymentIDs {
		paymentIDs[index] = course.RecordPayment(studentIDs[0], amountMinor).ID
	}
	var expected atomic.Int64
	expected.Store(sumBalances(course))

	runConcurrently(concurrentCount, func(index int) {
		client := clients[index%len(clients)]
		switch index % 3 {
		case 0:
			assert.Equal(t, http.StatusCreated, client.Post("/payments", apitest.BuildPayment(studentIDs[0], amountMinor)).Status)
			expected.Add(-amountMinor)
		case 1:
			// A refund may have taken from this payment first.
			status := client.Post("/payments/"+paymentIDs[index/3].String()+"/void", apitest.JSON{"reason": "Wrong"}).Status
			if assert.Contains(t, []int{http.StatusOK, http.StatusConflict}, status) && status == http.StatusOK {
				expected.Add(amountMinor)
			}
		default:
			// The credit may be used up.
			status := client.Post("/refunds", apitest.BuildPayment(studentIDs[0], amountMinor)).Status
			if assert.Contains(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, status) && status == http.StatusOK {
				expected.Add(amountMinor)
			}
		}
	})

	assert.Equal(t, expected.Load(), sumBalances(course))
}

func TestConcurrentRefundsNeverExceedTheCredit(t *testing.T) {
	t.Parallel()
	course, studentIDs := createEnrolledStudents(t, 1)
	course.RecordPayment(studentIDs[0], feeMinor+5000)

	runConcurrently(concurrentCount, func(int) { course.Admin.Post("/refunds", apitest.BuildPayment(studentIDs[0], 1000)) })

	assert.Equal(t, 5, apitest.QueryValue[int](course.Server, `SELECT count(*) FROM refunds`))
}

func TestOnePaymentSentManyTimesIsRecordedOnce(t *testing.T) {
	t.Parallel()
	course, studentIDs := createEnrolledStudents(t, 1)
	clients := []*apitest.Client{course.Admin.Client, course.Admin.Via(course.StartReplica())}
	payment := apitest.BuildPayment(studentIDs[0], feeMinor)
	responses := make([]*apitest.Response, concurrentCount)

	runConcurrently(concurrentCount, func(index int) { responses[index] = clients[index%len(clients)].Post("/payments", payment) })

	for _, response := range responses {
		assert.Equal(t, apitest.Decode[api.PaymentRecord](responses[0]), apitest.Decode[api.PaymentRecord](response))
	}
	assert.Zero(t, sumBalances(course))
}

func TestMonthlyJobRacesPaymentsAndFreezes(t *testing.T) {
	t.Parallel()
	const studentCount, paidMinor = 20, 12000
	course, studentIDs := createEnrolledStudents(t, studentCount)
	replica := course.StartReplica()
	course.SetTime("2027-04-01T00:00:00Z")

	runConcurrently(3*studentCount, func(index int) {
		studentID := studentIDs[index/3]
		switch {
		case index%3 == 0:
			assert.NoError(t, replica.App.Services.Billing.PostDueCharges(t.Context()))
		case index%3 == 1:
			assert.Equal(t, http.StatusCreated, course.Admin.Post("/payments", apitest.BuildPayment(studentID, paidMinor)).Status)
		case index%2 == 0:
			assert.Equal(t, http.StatusOK, course.Admin.Post("/students/"+studentID.String()+"/freeze", apitest.JSON{"month": "2027-04"}).Status)
		}
	})

	const chargedMonthCount = studentCount + studentCount/2
	assert.Equal(t, int64(chargedMonthCount*feeMinor-studentCount*paidMinor), sumBalances(course))
}

func TestTwoReplicasPostOneChargePerEnrollment(t *testing.T) {
	t.Parallel()
	const studentCount = 10
	course, _ := createEnrolledStudents(t, studentCount)
	servers := []*apitest.Server{course.Server, course.StartReplica()}
	course.SetTime("2027-04-01T00:00:00Z")

	runConcurrently(2*len(servers), func(index int) {
		assert.NoError(t, servers[index%len(servers)].App.Services.Billing.PostDueCharges(t.Context()))
	})

	assert.Equal(t, studentCount, apitest.QueryValue[int](course.Server, `SELECT count(*) FROM charges WHERE month = '2027-04-01'`))
}

func TestFirstPaymentsOfACourseShareOneReceiptCounter(t *testing.T) {
	t.Parallel()
	course, _ := createEnrolledStudents(t, 0)
	studentID := course.CreateStudent("Sam Student")

	runConcurrently(concurrentCount, func(int) { course.Admin.Post("/payments", apitest.BuildPayment(studentID, 100)) })

	assert.Equal(t, concurrentCount, apitest.QueryValue[int](course.Server, `SELECT max(receipt_number) FROM payments`))
}
