package httpapi_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/internal/apitest"
	"classtally/server/internal/app"
)

func TestReadinessFailsWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	server.Anonymous.Get("/health/ready").RequireSuccess()

	server.DB.Close()

	assert.Equal(t, http.StatusServiceUnavailable, server.Anonymous.Get("/health/ready").Status)
}

func TestLivenessNeedsNoDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	server.DB.Close()

	assert.Equal(t, http.StatusNoContent, server.Anonymous.Get("/health/live").Status)
}

func TestUnknownRouteIsProblemDocument(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)

	for _, path := range []string{"/", "/unknown", "/course/unknown"} {
		assert.Equal(t, "route_not_found", course.Admin.Get(path).RequireProblem(http.StatusNotFound).Code, path)
	}
}

func TestInternalErrorHidesItsCause(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	course.Exec("ALTER TABLE users RENAME TO renamed_users")

	actual := course.Admin.Get("/account")

	assert.Equal(t, http.StatusInternalServerError, actual.Status)
	assert.NotContains(t, string(actual.Body), "users")
}

func TestRequestLogHasRequestIDAndNoTokenOrQuery(t *testing.T) {
	t.Parallel()
	var log bytes.Buffer
	server := apitest.StartServer(t, func(dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewJSONHandler(&log, nil))
	})
	request := httptest.NewRequest(http.MethodGet, "/students?search=secret-name", nil)
	request.Header.Set("Authorization", "Bearer secret-token")
	response := httptest.NewRecorder()

	server.App.Handler.ServeHTTP(response, request)

	assert.Contains(t, log.String(), `"requestId":"`+response.Header().Get("X-Request-Id"))
	assert.NotContains(t, log.String(), "secret")
}
