package syllabus_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

type fixture struct {
	course  *apitest.Course
	teacher *apitest.Member
	groupID uuid.UUID
	path    string
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	course := apitest.CreateTestCourse(t)
	teacher := course.CreateTeacher("Nora Hale")
	groupID := course.CreateGroup(apitest.GroupFixture{Shares: map[uuid.UUID]int{teacher.ID: 10000}})
	return fixture{course: course, teacher: teacher, groupID: groupID, path: "/groups/" + groupID.String() + "/syllabus"}
}

func (f fixture) addTopics(titles ...string) []api.SyllabusTopic {
	return apitest.Decode[api.Syllabus](f.teacher.Post(f.path+"/topics", api.SyllabusTopicsInput{Titles: titles})).Topics
}

func (f fixture) getSyllabus() api.Syllabus {
	return apitest.Decode[api.Syllabus](f.course.Admin.Get(f.path))
}

func (f fixture) getTitles() []string {
	var titles []string
	for _, topic := range f.getSyllabus().Topics {
		titles = append(titles, topic.Title)
	}
	return titles
}

func (f fixture) coverTopic(topicID uuid.UUID) {
	f.course.CreateDoneLesson(apitest.DoneLessonFixture{GroupID: f.groupID, Date: "2027-02-22", TopicID: &topicID})
}

func TestAddTopicsAppendsInOrder(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.addTopics("Reading")

	f.addTopics("  Writing\ttask 1 ", "Listening")

	assert.Equal(t, []string{"Reading", "Writing task 1", "Listening"}, f.getTitles())
}

func TestAddTopicsKeepsEveryConcurrentAddition(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() { f.teacher.Post(f.path+"/topics", api.SyllabusTopicsInput{Titles: []string{"Reading"}}) })
	}
	requests.Wait()

	assert.Len(t, f.getTitles(), 8)
}

func TestAddTopicsRefusesMoreThanTheLimit(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.addTopics(slices.Repeat([]string{"Reading"}, 500)...)

	actual := f.teacher.Post(f.path+"/topics", api.SyllabusTopicsInput{Titles: []string{"Writing"}}).RequireProblem(http.StatusUnprocessableEntity)

	assert.Equal(t, "A syllabus holds up to 500 topics", actual.Title)
}

func TestReorderTopics(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	topics := f.addTopics("Reading", "Writing", "Listening")

	f.teacher.Put(f.path+"/order", api.SyllabusOrderInput{TopicIds: []uuid.UUID{topics[2].ID, topics[0].ID, topics[1].ID}}).RequireSuccess()

	assert.Equal(t, []string{"Listening", "Reading", "Writing"}, f.getTitles())
}

func TestReorderTopicsRefusesAnOutdatedList(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	topics := f.addTopics("Reading", "Writing")
	f.addTopics("Listening")

	actual := f.teacher.Put(f.path+"/order", api.SyllabusOrderInput{TopicIds: []uuid.UUID{topics[1].ID, topics[0].ID}}).RequireProblem(http.StatusConflict)

	assert.Equal(t, "syllabus_changed", actual.Code)
}

func TestRenameTopic(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	topics := f.addTopics("Reading", "Writng")

	f.teacher.Put("/syllabus-topics/"+topics[1].ID.String(), api.SyllabusTopicInput{Title: "Writing"}).RequireSuccess()

	assert.Equal(t, []string{"Reading", "Writing"}, f.getTitles())
}

func TestADoneLessonCoversItsTopic(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	expected := f.addTopics("Reading", "Writing")
	expected[1].CoveredOn = new(apitest.ParseDate("2027-02-22"))

	f.coverTopic(expected[1].ID)

	actual := f.getSyllabus()
	assert.Equal(t, expected, actual.Topics)
	assert.Equal(t, 1, actual.CoveredCount)
}

func TestDeleteTopicKeepsTheLessonThatCoveredIt(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	topics := f.addTopics("Reading", "Writing")
	f.coverTopic(topics[0].ID)

	f.teacher.Delete("/syllabus-topics/" + topics[0].ID.String()).RequireSuccess()

	assert.Equal(t, []string{"Writing"}, f.getTitles())
	assert.Equal(t, 1, apitest.QueryValue[int](f.course.Server, `SELECT count(*) FROM lessons WHERE state = 'done'`))
}

func TestAnotherGroupsTeacherCannotSeeOrChangeTheSyllabus(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	topics := f.addTopics("Reading")
	colleague := f.course.CreateTeacher("Omar Reyes")

	colleague.Get(f.path).RequireProblem(http.StatusNotFound)
	colleague.Post(f.path+"/topics", api.SyllabusTopicsInput{Titles: []string{"Writing"}}).RequireProblem(http.StatusNotFound)
	colleague.Delete("/syllabus-topics/" + topics[0].ID.String()).RequireProblem(http.StatusNotFound)
}
