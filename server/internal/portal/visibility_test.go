package portal_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

var studentResources = []string{"/home", "/schedule?weekStart=2027-03-01", "/progress", "/statement"}

func TestCodeCannotReadAnotherStudent(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)

	for _, resource := range studentResources {
		fixture.parent.Get("/portal/students/" + fixture.classmateID.String() + resource).RequireProblem(http.StatusNotFound)
	}
}

func TestCodeCannotReadAnotherStudentsReceipt(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	paymentID := fixture.recordPayment(fixture.classmateID, 9000, "")

	fixture.parent.Get("/portal/receipts/" + paymentID.String()).RequireProblem(http.StatusNotFound)
}

func TestCodeCannotReadLessonOfAnotherGroup(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	otherGroupID := fixture.CreateGroup(apitest.GroupFixture{Name: "German"})
	lessonID := fixture.CreateDoneLesson(apitest.DoneLessonFixture{GroupID: otherGroupID, Date: "2027-03-01"})

	fixture.parent.Get("/portal/lessons/" + lessonID.String()).RequireProblem(http.StatusNotFound)
}

func TestCodeCannotWriteCourseData(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	bodiesByPath := map[string]any{
		"/codes":    apitest.JSON{"kind": "student", "studentIds": []uuid.UUID{fixture.classmateID}},
		"/payments": apitest.JSON{"clientId": apitest.GenerateClientID(), "studentId": fixture.childID, "amountMinor": 9000, "method": "cash"},
		"/students/" + fixture.childID.String() + "/freeze": apitest.JSON{"month": "2027-03"},
		fixture.getLessonPath("2027-03-02") + "/cancel":     nil,
	}

	for path, body := range bodiesByPath {
		fixture.parent.Post(path, body).RequireProblem(http.StatusForbidden)
	}
}

func TestResponsesHoldNoClassmateSplitOrStaffText(t *testing.T) {
	t.Parallel()
	fixture := createFixture(t)
	paymentID := fixture.recordPayment(fixture.childID, 4000, "CONFIDENTIAL note").String()
	voidedID := fixture.recordPayment(fixture.childID, 1000, "").String()
	fixture.Admin.Post("/payments/"+voidedID+"/void", apitest.JSON{"reason": "CONFIDENTIAL reason"}).RequireSuccess()
	lessonID := fixture.CreateDoneLesson(apitest.DoneLessonFixture{
		GroupID: fixture.groupID, Date: "2027-03-01",
		Statuses: map[uuid.UUID]api.AttendanceStatus{
			fixture.childID: api.AttendanceStatusPresent, fixture.classmateID: api.AttendanceStatusAbsent,
		},
	})
	fixture.Exec(`UPDATE lessons SET notes = 'CONFIDENTIAL lesson notes'`)
	paths := []string{"/portal/receipts/" + paymentID, "/portal/receipts/" + voidedID, "/portal/lessons/" + lessonID.String()}
	for _, resource := range studentResources {
		paths = append(paths, fixture.childPath+resource)
	}

	for _, path := range paths {
		response := fixture.parent.Get(path)
		response.RequireSuccess()
		assert.NotRegexp(t, "CONFIDENTIAL|Bella|split|"+fixture.classmateID.String(), string(response.Body), path)
	}
}
