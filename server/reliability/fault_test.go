package reliability_test

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/dev/apiclient"
	"classtally/server/internal/apitest"
)

const (
	paymentCount = 1000
	cashierCount = 8
	// faultInterval is the number of acknowledged payments between two faults.
	faultInterval    = 110
	retryDelay       = 10 * time.Millisecond
	faultTestTimeout = 5 * time.Minute
)

// retryingCashier repeats a payment after a network error or a 5xx, as the app does.
type retryingCashier struct {
	client     apiclient.Client
	retryCount atomic.Int64
}

func (c *retryingCashier) recordPayment(ctx context.Context, input api.PaymentInput) (api.PaymentRecord, error) {
	var record api.PaymentRecord
	for ctx.Err() == nil {
		response, err := c.client.Send(ctx, http.MethodPost, "/payments", input)
		if err != nil || response.Status >= http.StatusInternalServerError {
			c.retryCount.Add(1)
			time.Sleep(retryDelay)
			continue
		}
		if response.Status != http.StatusCreated {
			return record, fmt.Errorf("payment %s: status %d: %s", input.ClientID, response.Status, response.Body)
		}
		return record, json.Unmarshal(response.Body, &record)
	}
	return record, ctx.Err()
}

type acknowledgement struct {
	clientID      string
	receiptNumber int64
	err           error
}

// terminateServerConnections ends the child server's connections to the test's own database, and no others.
func terminateServerConnections(t *testing.T, course *apitest.Course) {
	t.Helper()
	require.Positive(t, apitest.QueryValue[int](course.Server, `
		SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1`,
		serverApplicationName))
}

func TestAcknowledgedPaymentsSurviveKillsAndCutConnections(t *testing.T) {
	t.Parallel()
	course, studentIDs := createEnrolledStudents(t, 10)
	process := startServerProcess(t, course.DatabaseURL)
	cashier := &retryingCashier{client: course.Admin.Client.Client}
	cashier.client.BaseURL = process.URL
	ctx, cancel := context.WithTimeout(t.Context(), faultTestTimeout)
	defer cancel()

	acknowledgements := make(chan acknowledgement, paymentCount)
	for cashierIndex := range cashierCount {
		go func() {
			for index := cashierIndex; index < paymentCount; index += cashierCount {
				input := apitest.BuildPayment(studentIDs[index%len(studentIDs)], int64(index+1))
				record, err := cashier.recordPayment(ctx, input)
				acknowledgements <- acknowledgement{input.ClientID, record.ReceiptNumber, err}
			}
		}()
	}
	expected := map[string]int64{}
	for count := 1; count <= paymentCount; count++ {
		acknowledgement := <-acknowledgements
		require.NoError(t, acknowledgement.err)
		expected[acknowledgement.clientID] = acknowledgement.receiptNumber
		switch count % (2 * faultInterval) {
		case faultInterval:
			process.kill()
			process.start()
		case 0:
			terminateServerConnections(t, course)
		}
	}

	assert.Equal(t, expected, apitest.QueryValue[map[string]int64](course.Server, `SELECT jsonb_object_agg(client_id, receipt_number) FROM payments`))
	assert.Equal(t, paymentCount, apitest.QueryValue[int](course.Server, `SELECT max(receipt_number) FROM payments`))
	assert.Positive(t, cashier.retryCount.Load(), "no request met a fault")
}
