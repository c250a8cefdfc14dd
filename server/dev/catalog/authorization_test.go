package catalog_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/dev/apiclient"
	"classtally/server/dev/catalog"
	"classtally/server/internal/apitest"
)

// allowed stands for any 2xx status.
const allowed = http.StatusOK

// maxIDCount covers every field of the catalog's requests. Further ids repeat the items of an array.
const maxIDCount = 8

// expectedStatuses is the authorization matrix. Its columns are in the order of callerNames.
var (
	callerNames = []string{
		"anonymous", "revoked code", "student", "parent", "another student's parent",
		"teacher", "another group's teacher", "deactivated teacher", "admin", "another course's admin",
	}
	expectedStatuses = map[catalog.Audience][]int{
		catalog.Public:           {200, 200, 200, 200, 200, 200, 200, 200, 200, 200},
		catalog.AnyAccount:       {401, 401, 200, 200, 200, 200, 200, 200, 200, 200},
		catalog.AnyCourseAccount: {401, 401, 200, 200, 200, 200, 200, 404, 200, 404},
		catalog.AnyUser:          {401, 401, 403, 403, 403, 200, 200, 200, 200, 200},
		catalog.AnyStaff:         {401, 401, 403, 403, 403, 200, 200, 404, 200, 404},
		catalog.GroupStaff:       {401, 401, 403, 403, 403, 200, 404, 404, 200, 404},
		catalog.Admin:            {401, 401, 403, 403, 403, 403, 403, 404, 200, 404},
		catalog.LinkedCode:       {401, 401, 200, 200, 404, 403, 403, 403, 403, 403},
	}
)

// createCallers returns clients in the order of callerNames. All of them name the course of fixture.
func createCallers(t *testing.T, server *apitest.Server, fixture *catalog.Fixture) []apiclient.Client {
	signInAsParent := func(studentID uuid.UUID) apiclient.Client {
		return fixture.SignInWithCode(fixture.CreateCode(api.AccessCodeKindParent, studentID).Code)
	}
	revokedCode := fixture.CreateCode(api.AccessCodeKindParent, fixture.StudentID)
	revoked := fixture.SignInWithCode(revokedCode.Code)
	fixture.RevokeCode(revokedCode.ID)

	deactivatedID := fixture.InviteTeacher()
	deactivated := fixture.SignInAsStaff(deactivatedID)
	fixture.DeactivateTeacher(deactivatedID)

	course := &apitest.Course{Server: server, ID: fixture.Course.ID}
	otherTeacher := course.CreateTeacher("Other Teacher")
	course.CreateGroup(apitest.GroupFixture{Shares: map[uuid.UUID]int{otherTeacher.ID: 10000}})

	otherAdmin := server.CreateCourse(api.CourseInput{}).Admin.Client.Client
	otherAdmin.CourseID = fixture.Admin.CourseID

	callers := []apiclient.Client{
		fixture.Anonymous, revoked,
		fixture.SignInWithCode(fixture.CreateCode(api.AccessCodeKindStudent, fixture.StudentID).Code),
		signInAsParent(fixture.StudentID), signInAsParent(course.CreateStudent("Other Student")),
		fixture.SignInAsStaff(fixture.TeacherID), otherTeacher.Client.Client, deactivated, fixture.Admin, otherAdmin,
	}
	require.NoError(t, fixture.Err())
	return callers
}

func TestCatalogHasEveryOperationOfContract(t *testing.T) {
	t.Parallel()
	var actual []string
	for _, operation := range catalog.ListOperations() {
		actual = append(actual, strings.ToLower(operation.ID))
	}

	assert.ElementsMatch(t, slices.Collect(maps.Keys(catalog.LoadRoutes())), actual)
}

func TestEveryCallerGetsStatusOfAuthorizationMatrix(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	fixture := createFixture(t, server, "matrix")
	callers := createCallers(t, server, fixture)

	for _, operation := range catalog.ListOperations() {
		request := buildRequest(t, fixture, operation)
		for index, expected := range expectedStatuses[operation.Audience] {
			caller := callers[index]
			if expected == allowed && request.Caller != nil {
				caller = *request.Caller
			}

			response := sendRequest(server, caller, operation, request)

			actual := getStatus(operation, response)
			if actual < http.StatusMultipleChoices {
				actual, request = allowed, buildRequest(t, fixture, operation)
			}
			assert.Equal(t, expected, actual, "%s as %s: %.300s", operation.ID, callerNames[index], response.Body)
		}
		// Generating codes for a group replaces the student's code.
		if operation.ID == "createGroupAccessCodes" {
			callers = createCallers(t, server, fixture)
		}
	}
	assertLedgerInvariants(t, server)
}

// replaceID returns request with its idIndex-th id, counted through the path and the body, replaced.
func replaceID(t *testing.T, request catalog.Request, idIndex int, replacement string) catalog.Request {
	visitedCount := 0
	replace := func(id string) string {
		visitedCount++
		if visitedCount-1 == idIndex {
			return replacement
		}
		return id
	}
	request.Path = uuidPattern.ReplaceAllStringFunc(request.Path, replace)
	if body := encodeBody(t, request); body != "" {
		return withRawBody(request, uuidPattern.ReplaceAllStringFunc(body, replace))
	}
	return request
}

func listIDs(t *testing.T, request catalog.Request) []string {
	return uuidPattern.FindAllString(request.Path+encodeBody(t, request), -1)
}

func TestIDOfAnotherCourseIsRefusedLikeUnknownIDInEveryPathAndBody(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	own, foreign := createFixture(t, server, "own"), createFixture(t, server, "foreign")

	for _, operation := range catalog.ListOperations() {
		if operation.Audience == catalog.Public {
			continue
		}
		caller := own.Admin
		if operation.Audience == catalog.LinkedCode {
			caller = own.GetCaller(operation.Audience, catalog.Request{})
		}
		getStatusWithID := func(idIndex int, id string) int {
			request := replaceID(t, buildRequest(t, own, operation), idIndex, id)
			return getStatus(operation, sendRequest(server, caller, operation, request))
		}
		foreignIDs := listIDs(t, buildRequest(t, foreign, operation))
		for index, foreignID := range foreignIDs[:min(len(foreignIDs), maxIDCount)] {
			expected := getStatusWithID(index, uuid.NewString())

			actual := getStatusWithID(index, foreignID)

			assert.Equal(t, 4, actual/100, "%s with foreign id %d: status %d", operation.ID, index, actual)
			assert.Equal(t, expected, actual, "%s with foreign id %d", operation.ID, index)
		}
	}
	assertLedgerInvariants(t, server)
}

func TestNoResponseHoldsRecordOfAnotherCourse(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	own, foreign := createFixture(t, server, "own"), createFixture(t, server, "foreign")
	foreignIDs := apitest.QueryValue[[]string](server, `
		SELECT array_agg(id::text) FROM (
			SELECT id, course_id FROM students UNION ALL SELECT id, course_id FROM groups
			UNION ALL SELECT id, course_id FROM memberships UNION ALL SELECT id, course_id FROM lessons
		) AS records WHERE course_id = $1`, foreign.Course.ID)

	for _, operation := range catalog.ListOperations() {
		request := buildRequest(t, own, operation)

		response := sendRequest(server, own.GetCaller(operation.Audience, request), operation, request)

		response.RequireSuccess()
		for _, id := range uuidPattern.FindAllString(string(response.Body), -1) {
			assert.NotContains(t, foreignIDs, id, operation.ID)
		}
	}
}
