package activity_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
	"classtally/server/internal/audit"
)

func recordEntries(t *testing.T, course *apitest.Course, entries ...audit.Entry) {
	t.Helper()
	for _, entry := range entries {
		entry.CourseID, entry.Time = course.ID, course.Clock.Now()
		require.NoError(t, audit.Record(t.Context(), course.DB.Queries, entry))
	}
}

func listLogs(course *apitest.Course, query string) api.AuditLogList {
	return apitest.Decode[api.AuditLogList](course.Admin.Get("/audit-logs?" + query))
}

func getSummaries(list api.AuditLogList) []string {
	var summaries []string
	for _, log := range list.Items {
		summaries = append(summaries, log.Summary)
	}
	return summaries
}

func TestVoidIsListedWithActorReasonAndBalances(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	course.VoidPayment(course.RecordPayment(course.CreateStudent("Adam"), 9000).ID)

	actual := listLogs(course, "").Items[0]

	assert.Equal(t, "payment.void", actual.Action)
	assert.Equal(t, &api.NamedReference{ID: course.Admin.ID, Name: "Ada Admin"}, actual.Actor)
	assert.Equal(t, "Entered by mistake", actual.Reason)
	assert.Contains(t, actual.Changes, api.AuditChange{
		Label: "Balance", Before: &api.AuditValue{Kind: "balance", Text: "-9000"}, After: &api.AuditValue{Kind: "balance", Text: "0"},
	})
}

func TestLogHasDateAndTimeOfCourse(t *testing.T) {
	t.Parallel()
	course := apitest.StartServer(t).CreateCourse(api.CourseInput{TimeZone: "Asia/Baku"})
	course.SetTime("2027-03-01T20:30:00Z")
	recordEntries(t, course, audit.Entry{})

	actual := listLogs(course, "").Items[0]

	assert.Equal(t, "2027-03-02 00:30", actual.Date.String()+" "+actual.Time)
}

func TestStudentFilterPagesNewestFirst(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	studentID := course.CreateStudent("Adam")
	recordEntries(t, course,
		audit.Entry{Summary: "first", StudentID: &studentID},
		audit.Entry{Summary: "second", StudentID: &studentID},
		audit.Entry{Summary: "other student", StudentID: new(course.CreateStudent("Bella"))},
		audit.Entry{Summary: "third", StudentID: &studentID},
	)
	query := "limit=2&studentId=" + studentID.String()

	firstPage := listLogs(course, query)
	require.NotNil(t, firstPage.NextCursor)
	lastPage := listLogs(course, query+"&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []string{"third", "second"}, getSummaries(firstPage))
	assert.Equal(t, []string{"first"}, getSummaries(lastPage))
}

func TestStaffFilterKeepsChangesByAndAboutMember(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	memberID := course.CreateAdmin("Bea").ID
	recordEntries(t, course,
		audit.Entry{Summary: "actor", ActorID: &memberID},
		audit.Entry{Summary: "subject", ActorID: &course.Admin.ID, MembershipID: &memberID},
		audit.Entry{Summary: "both", ActorID: &memberID, MembershipID: &memberID},
		audit.Entry{Summary: "neither", ActorID: &course.Admin.ID},
	)

	actual := listLogs(course, "membershipId="+memberID.String())

	assert.Equal(t, []string{"both", "subject", "actor"}, getSummaries(actual))
}

func TestFiltersCombine(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	studentID := course.CreateStudent("Adam")
	recordEntries(t, course,
		audit.Entry{Summary: "both", ActorID: &course.Admin.ID, StudentID: &studentID},
		audit.Entry{Summary: "student", StudentID: &studentID},
		audit.Entry{Summary: "actor", ActorID: &course.Admin.ID},
	)

	actual := listLogs(course, "membershipId="+course.Admin.ID.String()+"&studentId="+studentID.String())

	assert.Equal(t, []string{"both"}, getSummaries(actual))
}

func TestFilterOutsideCourseIsNotFound(t *testing.T) {
	t.Parallel()
	course := apitest.CreateTestCourse(t)
	otherCourse := course.CreateCourse(api.CourseInput{})

	for parameter, id := range map[string]uuid.UUID{"studentId": otherCourse.CreateStudent("Adam"), "membershipId": otherCourse.Admin.ID} {
		course.Admin.Get("/audit-logs?" + parameter + "=" + id.String()).RequireProblem(http.StatusNotFound)
	}
}
