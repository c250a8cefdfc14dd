package notification_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/notification"
)

var relayTarget = api.NotificationTarget{
	CourseID: uuid.MustParse("00000000-0000-0000-0000-000000000001"),
	LessonID: uuid.MustParse("00000000-0000-0000-0000-000000000002"),
}

var relayPushes = []notification.Push{
	{DeliveryID: 1, Platform: api.DevicePlatformIos, Token: "ios-token", Title: "Title", Body: "Body", Target: relayTarget},
	{DeliveryID: 2, Platform: api.DevicePlatformAndroid, Token: "android-token", Title: "Title", Body: "Body", Target: relayTarget},
}

func startRelay(t *testing.T, handler http.HandlerFunc) notification.Relay {
	mux := http.NewServeMux()
	mux.Handle("POST /api/push", handler)
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	return notification.Relay{BaseURL: server.URL, IOSTopic: "app.example", HTTPClient: server.Client()}
}

func TestRelayRequestHasTopicForIOSOnly(t *testing.T) {
	t.Parallel()
	bodies := make(chan []byte, 1)
	relay := startRelay(t, func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		bodies <- body
		_, _ = io.WriteString(writer, `{"counts": 2, "logs": [], "success": "ok"}`)
	})

	failures := relay.SendPushes(t.Context(), relayPushes)

	content := `"title": "Title", "message": "Body", "sound": "default", "priority": "high",
		"data": {"courseId": "00000000-0000-0000-0000-000000000001", "lessonId": "00000000-0000-0000-0000-000000000002"}`
	assert.Empty(t, failures)
	assert.JSONEq(t, `{"notifications": [
		{"notif_id": "1", "tokens": ["ios-token"], "platform": 1, "topic": "app.example", `+content+`},
		{"notif_id": "2", "tokens": ["android-token"], "platform": 2, `+content+`}
	]}`, string(<-bodies))
}

func TestFailureInLogsOfSuccessfulResponseFailsThatPush(t *testing.T) {
	t.Parallel()
	relay := startRelay(t, func(writer http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(writer, `{"counts": 2, "success": "ok", "logs": [
			{"notif_id": "2", "type": "failed-push", "platform": "android", "token": "****", "error": "Unregistered"}]}`)
	})

	failures := relay.SendPushes(t.Context(), relayPushes)

	assert.NoError(t, failures[1])
	assert.EqualError(t, failures[2], "Unregistered")
}

func TestErrorStatusOfRelayFailsEveryPush(t *testing.T) {
	t.Parallel()
	relay := startRelay(t, func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(http.StatusBadGateway) })

	assert.Len(t, relay.SendPushes(t.Context(), relayPushes), 2)
}

func TestRelayTimeoutFailsEveryPush(t *testing.T) {
	t.Parallel()
	relay := startRelay(t, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })
	relay.HTTPClient.Timeout = 50 * time.Millisecond

	assert.Len(t, relay.SendPushes(t.Context(), relayPushes), 2)
}
