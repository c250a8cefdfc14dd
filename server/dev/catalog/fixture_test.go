package catalog_test

import (
	"encoding/json"
	"net/http"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/dev/apiclient"
	"classtally/server/dev/catalog"
	"classtally/server/dev/dataset"
	"classtally/server/internal/apitest"
	"classtally/server/internal/billing"
)

var (
	fixtureTime = time.Date(2027, time.March, 17, 21, 0, 0, 0, time.UTC)
	uuidPattern = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)
)

func startServer(t *testing.T) *apitest.Server {
	server := apitest.StartServer(t)
	server.Clock.Set(fixtureTime)
	return server
}

func createFixture(t *testing.T, server *apitest.Server, name string) *catalog.Fixture {
	size := dataset.Size{Name: name, StudentCount: 24, TeacherCount: 3, EnrollmentCount: 30, MonthCount: 3}
	course, err := dataset.Build(t.Context(), server.DB, size, 1, fixtureTime)
	require.NoError(t, err)
	fixture := catalog.NewFixture(t.Context(), server.DB, server.Anonymous.Client, course, fixtureTime, 1)
	require.NoError(t, fixture.Err())
	return fixture
}

func buildRequest(t *testing.T, fixture *catalog.Fixture, operation catalog.Operation) catalog.Request {
	request := operation.BuildRequest(fixture)
	require.NoError(t, fixture.Err(), "arrange %s", operation.ID)
	return request
}

func sendRequest(server *apitest.Server, caller apiclient.Client, operation catalog.Operation, request catalog.Request) *apitest.Response {
	client := *server.Anonymous
	client.Client = caller
	return client.Do(operation.GetRoute().Method, request.Path, request.Body)
}

// encodeBody returns the JSON body of request, or "" when it has none.
func encodeBody(t *testing.T, request catalog.Request) string {
	if _, isJSON := request.Body.(catalog.JSON); !isJSON {
		return ""
	}
	encoded, err := json.Marshal(request.Body)
	require.NoError(t, err)
	return string(encoded)
}

func withRawBody(request catalog.Request, body string) catalog.Request {
	request.Body = apiclient.RawBody{ContentType: "application/json", Content: []byte(body)}
	return request
}

// getStatus returns the response's status. A sync answers 200 and refuses per item, so a rejected
// item counts as a 404.
func getStatus(operation catalog.Operation, response *apitest.Response) int {
	if operation.ID == "syncAttendance" && response.Status == http.StatusOK {
		for _, result := range apitest.Decode[api.AttendanceSyncResultList](response).Items {
			if result.Outcome == api.AttendanceSyncOutcomeRejected {
				return http.StatusNotFound
			}
		}
	}
	return response.Status
}

func assertLedgerInvariants(t *testing.T, server *apitest.Server) {
	violations, err := billing.VerifyLedger(t.Context(), server.DB)
	require.NoError(t, err)
	assert.Empty(t, violations)
}
