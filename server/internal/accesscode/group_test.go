package accesscode_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/internal/apitest"
)

type groupFixture struct {
	*apitest.Course
	codesPath string
	adamID    uuid.UUID
	bellaID   uuid.UUID
}

// createGroupFixture returns a course with one group, whose students are Adam and Bella.
func createGroupFixture(t *testing.T) groupFixture {
	t.Helper()
	course := apitest.CreateTestCourse(t)
	groupID := course.CreateGroup(apitest.GroupFixture{Name: "Algebra"})
	fixture := groupFixture{
		Course: course, codesPath: "/groups/" + groupID.String() + "/codes",
		adamID: course.CreateStudent("Adam"), bellaID: course.CreateStudent("Bella"),
	}
	course.Enroll(fixture.adamID, groupID, "2027-03-01")
	course.Enroll(fixture.bellaID, groupID, "2027-03-01")
	return fixture
}

func (f groupFixture) createCodes(input api.GroupAccessCodesInput) []api.IssuedAccessCode {
	return apitest.Decode[api.IssuedAccessCodeList](f.Admin.Post(f.codesPath, input)).Items
}

func TestGroupListsWhichCodesItsStudentsHave(t *testing.T) {
	t.Parallel()
	fixture := createGroupFixture(t)
	fixture.CreateStudent("Not Enrolled")
	createCode(fixture.Course, api.AccessCodeKindParent, fixture.adamID)

	actual := apitest.Decode[api.GroupAccessCodes](fixture.Admin.Get(fixture.codesPath)).Students

	expected := []api.GroupAccessCodeStudent{
		{ID: fixture.adamID, Name: "Adam", HasParentCode: true},
		{ID: fixture.bellaID, Name: "Bella"},
	}
	assert.Equal(t, expected, actual)
}

func TestGroupCodesSkipStudentsWhoHaveOne(t *testing.T) {
	t.Parallel()
	fixture := createGroupFixture(t)
	existing := createCode(fixture.Course, api.AccessCodeKindStudent, fixture.adamID)

	issued := fixture.createCodes(api.GroupAccessCodesInput{Kind: api.AccessCodeKindStudent})

	require.Len(t, issued, 1)
	assert.Equal(t, fixture.bellaID, issued[0].Students[0].ID)
	trySignIn(fixture.Course, existing.Code).RequireSuccess()
}

func TestReplacingGroupCodesKeepsSiblingsLinked(t *testing.T) {
	t.Parallel()
	fixture := createGroupFixture(t)
	existing := createCode(fixture.Course, api.AccessCodeKindParent, fixture.adamID, fixture.CreateStudent("Mia"))

	issued := fixture.createCodes(api.GroupAccessCodesInput{Kind: api.AccessCodeKindParent, ReplacesExisting: new(true)})

	require.Len(t, issued, 2)
	assert.Equal(t, existing.Students, issued[0].Students)
	trySignIn(fixture.Course, existing.Code).RequireProblem(http.StatusUnauthorized)
}
