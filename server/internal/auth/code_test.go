package auth_test

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/auth"
)

const (
	wrongCode = "WRONG222"
	deviceID  = "test-device-0000001"
)

func createCourseWithCode(t *testing.T) (*apitest.Course, string) {
	course := apitest.CreateTestCourse(t)
	_, code := course.CreateAccessCode(api.AccountKindStudent, course.CreateStudent("Sam Sample"))
	return course, code
}

func enterCode(server *apitest.Server, code, deviceID string) *apitest.Response {
	return server.Anonymous.Post("/auth/code", apitest.JSON{"code": code, "deviceId": deviceID})
}

func enterWrongCodes(server *apitest.Server, attemptCount int) {
	for range attemptCount {
		enterCode(server, wrongCode, deviceID).RequireProblem(http.StatusUnauthorized)
	}
}

func TestGeneratedCodeHasNoLookalikeCharacters(t *testing.T) {
	t.Parallel()
	for range 1000 {
		assert.Regexp(t, `^[2-9A-HJ-NP-Z]{8}$`, auth.GenerateCode([]byte("key")).Text)
	}
}

func TestCodeEntryIgnoresCaseSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	course, code := createCourseWithCode(t)

	response := enterCode(course.Server, " "+strings.ToLower(code[:4])+" - "+code[4:], deviceID)

	assert.Equal(t, "Sam Sample", apitest.Decode[api.NewSessionJSONResponse](response).Account.Name)
}

func TestFiveWrongCodesLockDeviceFor15Minutes(t *testing.T) {
	t.Parallel()
	course, code := createCourseWithCode(t)
	enterWrongCodes(course.Server, 4)
	course.Clock.Advance(10 * time.Minute)
	enterWrongCodes(course.Server, 1)

	actual := enterCode(course.Server, code, deviceID).RequireProblem(http.StatusTooManyRequests)

	assert.Equal(t, new(900), actual.RetryAfterSeconds)
}

func TestLockoutEndsAfter15Minutes(t *testing.T) {
	t.Parallel()
	course, code := createCourseWithCode(t)
	enterWrongCodes(course.Server, 5)

	course.Clock.Advance(15 * time.Minute)

	assert.Equal(t, http.StatusOK, enterCode(course.Server, code, deviceID).Status)
}

func TestLockedDeviceDoesNotLockOthers(t *testing.T) {
	t.Parallel()
	course, code := createCourseWithCode(t)

	enterWrongCodes(course.Server, 5)

	assert.Equal(t, http.StatusOK, enterCode(course.Server, code, apitest.GenerateClientID()).Status)
}

func TestChangingDeviceIDDoesNotEscapeLimit(t *testing.T) {
	t.Parallel()
	course, code := createCourseWithCode(t)

	for range 100 {
		enterCode(course.Server, wrongCode, apitest.GenerateClientID()).RequireProblem(http.StatusUnauthorized)
	}

	assert.Equal(t, http.StatusTooManyRequests, enterCode(course.Server, code, apitest.GenerateClientID()).Status)
}

func TestParallelAttemptsOnTwoReplicasDoNotExceedLimit(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	replicas := []*apitest.Server{server, server.StartReplica()}
	var checkedCount atomic.Int32
	var attempts sync.WaitGroup

	for index := range 20 {
		attempts.Go(func() {
			if enterCode(replicas[index%2], wrongCode, deviceID).Status == http.StatusUnauthorized {
				checkedCount.Add(1)
			}
		})
	}
	attempts.Wait()

	assert.EqualValues(t, 5, checkedCount.Load())
}
