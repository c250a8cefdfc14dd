package billing_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"classtally/server/internal/apitest"
)

// These corrections have no client id. The repeat has no ledger version either, since the app
// reloads the version after a lost response.
func TestRepeatedCorrectionChangesNothing(t *testing.T) {
	t.Parallel()
	corrections := map[string]func(f *fixture, enrollmentID uuid.UUID) (path string, body apitest.JSON){
		"adjust": func(f *fixture, _ uuid.UUID) (string, apitest.JSON) {
			return buildPath("charges", f.listCharges()[0].ID, "adjust"), apitest.JSON{"amountMinor": 5000, "reason": "Agreed"}
		},
		"write off": func(f *fixture, _ uuid.UUID) (string, apitest.JSON) {
			return buildPath("charges", f.listCharges()[0].ID, "write-off"), apitest.JSON{"reason": "Moved away"}
		},
		"void": func(f *fixture, _ uuid.UUID) (string, apitest.JSON) {
			return buildPath("payments", f.recordPayment(3000).ID, "void"), apitest.JSON{"reason": "Wrong student"}
		},
		"freeze": func(f *fixture, _ uuid.UUID) (string, apitest.JSON) {
			return buildPath("students", f.studentID, "freeze"), apitest.JSON{"month": "2027-03"}
		},
		"end": func(_ *fixture, enrollmentID uuid.UUID) (string, apitest.JSON) {
			return buildPath("enrollments", enrollmentID, "end"), apitest.JSON{"endDate": "2027-03-15"}
		},
		"transfer": func(f *fixture, enrollmentID uuid.UUID) (string, apitest.JSON) {
			return buildPath("enrollments", enrollmentID, "transfer"), apitest.JSON{"groupId": f.createGroup(12000, 0), "startDate": "2027-03-16"}
		},
	}
	for name, buildRequest := range corrections {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			path, body := buildRequest(f, f.enrollInNewGroup(9000, 10000))
			f.Admin.Post(path, body).RequireSuccess()
			expected := f.listCharges()

			response := f.Admin.Post(path, body)

			assert.Less(t, response.Status, http.StatusInternalServerError)
			assert.Equal(t, expected, f.listCharges())
		})
	}
}
