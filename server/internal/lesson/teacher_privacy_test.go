package lesson_test

import (
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

var (
	pathParameterPattern = regexp.MustCompile(`\{\w+\}`)
	moneyFieldPattern    = regexp.MustCompile(`(?i)"\w*(Minor|fee|discount|balance|payment|charge)s?(BasisPoints)?":`)
)

// privacyFixture adds a colleague's group, which shares a student with the teacher's, and gives both
// groups marks, exams and payments.
type privacyFixture struct {
	*fixture
	// ids are those of every record, of both groups.
	ids []uuid.UUID
	// secrets are the ids and names that belong to the colleague's group alone.
	secrets []string
}

func createPrivacyFixture(t *testing.T) privacyFixture {
	t.Helper()
	f := createStartedFixture(t)
	colleague := f.CreateTeacher("Secret Colleague")
	otherGroupID := f.createTaughtGroup("Secret Group", colleague, monday)
	otherStudentID := f.CreateEnrolledStudent("Secret Student", otherGroupID, today)
	f.Enroll(f.adamID, otherGroupID, today)
	otherLessonID := f.CreateDoneLesson(apitest.DoneLessonFixture{
		GroupID: otherGroupID, TeacherID: colleague.ID, Date: today, TopicID: new(f.createTopic(otherGroupID, "Secret Topic")),
		Statuses: map[uuid.UUID]api.AttendanceStatus{f.adamID: absent, otherStudentID: present},
		Scores:   map[uuid.UUID]int{f.adamID: 40},
	})
	createExam := func(groupID uuid.UUID, title string) uuid.UUID {
		input := api.ExamInput{Title: title, Date: apitest.ParseDate(today), MaxScore: 40}
		f.Admin.Post("/groups/"+groupID.String()+"/exams", input).RequireSuccess()
		return apitest.QueryValue[uuid.UUID](f.Server, `SELECT id FROM exams WHERE title = $1`, title)
	}
	f.syncItems(f.teacher, f.createStatusItem(f.adamID, present), f.createScoreItem(f.adamID, 90))
	f.finishLesson(f.teacher).RequireSuccess()

	return privacyFixture{
		fixture: f,
		ids: []uuid.UUID{
			f.groupID, f.lessonID, f.adamID, f.teacher.ID, createExam(f.groupID, "Midterm"), f.RecordPayment(f.adamID, 15000).ID,
			otherGroupID, otherLessonID, otherStudentID, colleague.ID, createExam(otherGroupID, "Secret Exam"),
		},
		secrets: []string{"Secret", otherGroupID.String(), otherLessonID.String(), otherStudentID.String(), colleague.ID.String()},
	}
}

// collectTeacherResponses calls every GET operation of the contract with every id, and returns the
// bodies of the successful responses by URL.
func (f privacyFixture) collectTeacherResponses() map[string]string {
	contract, err := api.GetSpec()
	require.NoError(f.t, err)
	bodies := map[string]string{}
	for template, pathItem := range contract.Paths.Map() {
		if pathItem.Get == nil {
			continue
		}
		for _, id := range f.ids {
			target := pathParameterPattern.ReplaceAllString(template, id.String()) + "?" + buildRequiredQuery(pathItem.Get)
			if response := f.teacher.Get(target); response.Status == http.StatusOK {
				bodies[target] = string(response.Body)
			}
		}
	}
	require.Contains(f.t, bodies, f.getPath("?"))
	return bodies
}

func buildRequiredQuery(operation *openapi3.Operation) string {
	values := map[string]string{"from": today, "to": "2027-03-31", "month": "2027-03"}
	query := url.Values{}
	for _, parameter := range operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery && parameter.Value.Required {
			query.Set(parameter.Value.Name, values[parameter.Value.Name])
		}
	}
	return query.Encode()
}

func TestNoResponseToATeacherHoldsAnotherGroup(t *testing.T) {
	t.Parallel()
	f := createPrivacyFixture(t)

	for target, body := range f.collectTeacherResponses() {
		for _, secret := range f.secrets {
			assert.NotContains(t, body, secret, target)
		}
	}
}

func TestNoResponseToATeacherHoldsAnAmountBeyondTheirSalary(t *testing.T) {
	t.Parallel()
	f := createPrivacyFixture(t)

	for target, body := range f.collectTeacherResponses() {
		if !strings.HasPrefix(target, "/teaching/salary") {
			assert.NotRegexp(t, moneyFieldPattern, body, target)
		}
	}
}
