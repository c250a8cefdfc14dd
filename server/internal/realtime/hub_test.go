package realtime_test

import (
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/realtime"
)

const (
	socketTimeout         = 20 * time.Second
	closeCodeUnauthorized = 4401
)

type message struct {
	Type  string
	Topic realtime.Topic
}

func startHub(t *testing.T, server *apitest.Server) {
	var running sync.WaitGroup
	running.Go(func() { server.App.Services.Hub.Run(t.Context()) })
	t.Cleanup(running.Wait)
	require.Eventually(t, server.App.Services.Hub.IsListening, socketTimeout, 5*time.Millisecond)
}

func createCourseWithHub(t *testing.T) *apitest.Course {
	course := apitest.CreateTestCourse(t)
	startHub(t, course.Server)
	return course
}

func dialSocket(t *testing.T, client *apitest.Client) *websocket.Conn {
	socket, response, err := websocket.DefaultDialer.Dial(strings.Replace(client.BaseURL, "http", "ws", 1)+"/events", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = socket.Close() })
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(socketTimeout)))
	require.NoError(t, socket.WriteJSON(apitest.JSON{"sessionToken": client.SessionToken, "courseId": client.CourseID}))
	return socket
}

func openSocket(t *testing.T, client *apitest.Client) *websocket.Conn {
	socket := dialSocket(t, client)
	require.Equal(t, "ready", readMessage(t, socket).Type)
	return socket
}

func readMessage(t *testing.T, socket *websocket.Conn) message {
	var received message
	require.NoError(t, socket.ReadJSON(&received))
	return received
}

// readTopics returns what socket has received so far. It publishes a course-wide marker, which
// arrives after every earlier event.
func readTopics(t *testing.T, course *apitest.Course, socket *websocket.Conn) []realtime.Topic {
	marker := realtime.Event{CourseID: course.ID, Topic: realtime.TopicRoster}
	require.NoError(t, realtime.Publish(t.Context(), course.DB.Queries, marker))
	var topics []realtime.Topic
	for topic := readMessage(t, socket).Topic; topic != marker.Topic; topic = readMessage(t, socket).Topic {
		topics = append(topics, topic)
	}
	return topics
}

func requireCloseCode(t *testing.T, socket *websocket.Conn, expected int) {
	var err error
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	assert.True(t, websocket.IsCloseError(err, expected), "error: %v", err)
}

func TestPaymentThroughOneReplicaReachesSocketOnOther(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	replica := course.StartReplica()
	startHub(t, replica)
	socket := openSocket(t, course.Admin.Via(replica))

	course.RecordPayment(course.CreateStudent("Adam Novak"), 1000)

	assert.Contains(t, readTopics(t, course, socket), realtime.TopicLedger)
}

func TestPaymentReachesParentOfStudent(t *testing.T) {
	t.Parallel()
	course := createCourseWithHub(t)
	studentID := course.CreateStudent("Adam Novak")
	socket := openSocket(t, course.SignInAsParent(studentID))

	course.RecordPayment(studentID, 1000)

	assert.Equal(t, []realtime.Topic{realtime.TopicLedger}, readTopics(t, course, socket))
}

func TestPaymentReachesNobodyWhoCannotSeeIt(t *testing.T) {
	t.Parallel()
	course := createCourseWithHub(t)
	otherCourse := course.CreateCourse(api.CourseInput{})
	otherParentSocket := openSocket(t, course.SignInAsParent(course.CreateStudent("Mia Novak")))
	teacherSocket := openSocket(t, course.CreateTeacher("Nora Hale").Client)
	otherAdminSocket := openSocket(t, otherCourse.Admin.Client)

	course.RecordPayment(course.CreateStudent("Adam Novak"), 1000)

	assert.Empty(t, readTopics(t, course, otherParentSocket))
	assert.Empty(t, readTopics(t, course, teacherSocket))
	assert.Empty(t, readTopics(t, otherCourse, otherAdminSocket))
}

func TestLessonChangeReachesOnlyTeacherOfGroup(t *testing.T) {
	t.Parallel()
	course := createCourseWithHub(t)
	teacher := course.CreateTeacher("Nora Hale")
	groupID := course.CreateGroup(apitest.GroupFixture{Shares: map[uuid.UUID]int{teacher.ID: 10000}})
	teacherSocket := openSocket(t, teacher.Client)
	otherTeacherSocket := openSocket(t, course.CreateTeacher("Omar Reyes").Client)

	course.Admin.Post("/lessons", apitest.JSON{
		"groupId": groupID, "date": "2027-03-05", "startTime": "10:00", "durationMinutes": 60, "isDone": false,
	}).RequireSuccess()

	assert.Contains(t, readTopics(t, course, teacherSocket), realtime.TopicLessons)
	assert.Empty(t, readTopics(t, course, otherTeacherSocket))
}

func TestSocketWithoutSessionIsClosed(t *testing.T) {
	t.Parallel()
	course := createCourseWithHub(t)

	requireCloseCode(t, dialSocket(t, course.Anonymous), closeCodeUnauthorized)
}

func TestSignOutClosesSocket(t *testing.T) {
	t.Parallel()
	course := createCourseWithHub(t)
	socket := openSocket(t, course.Admin.Client)

	course.Admin.Post("/auth/sign-out", nil).RequireSuccess()

	requireCloseCode(t, socket, closeCodeUnauthorized)
}

func TestDeactivationClosesSocket(t *testing.T) {
	t.Parallel()
	course := createCourseWithHub(t)
	teacher := course.CreateTeacher("Nora Hale")
	socket := openSocket(t, teacher.Client)

	course.Admin.Post("/teachers/"+teacher.ID.String()+"/deactivate", nil).RequireSuccess()

	requireCloseCode(t, socket, closeCodeUnauthorized)
}

func TestLostDatabaseConnectionClosesSocket(t *testing.T) {
	t.Parallel()
	course := createCourseWithHub(t)
	socket := openSocket(t, course.Admin.Client)

	course.Exec(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'`)

	requireCloseCode(t, socket, websocket.CloseServiceRestart)
}
