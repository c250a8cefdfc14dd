package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/internal/apitest"
)

func TestCancelledLessonSendsNoticeAndNoReminder(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.Admin.Post(f.lessonPath+"/cancel", nil).RequireSuccess()
	f.runJobsAt("09:30")

	pushes := f.Push.ListPushes()
	require.Len(t, pushes, 2)
	assert.Equal(t, []string{"Algebra is cancelled", "Algebra is cancelled"}, []string{pushes[0].Title, pushes[1].Title})
}

func TestMovedLessonNoticeNamesNewTime(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.Admin.Post(f.lessonPath+"/move", apitest.JSON{"date": "2027-03-03", "startTime": "15:30"}).RequireSuccess()

	inbox := getInbox(f.parent)
	require.Len(t, inbox.Items, 1)
	assert.Equal(t, "Now Wednesday, 3 March at 15:30 · Test Course", inbox.Items[0].Body)
}

func TestInboxReceivesRemindersWithoutRelay(t *testing.T) {
	t.Parallel()
	f := createFixture(t, removeRelay)

	f.runJobsAt("09:30")

	assert.Equal(t, 1, getInbox(f.parent).UnreadCount)
}

func TestMarkingReadLeavesOtherAccountsUnread(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.runJobsAt("09:30")

	f.parent.Post("/notifications/read", apitest.JSON{"lastId": 1000}).RequireSuccess()

	assert.Equal(t, []int{0, 1}, []int{getInbox(f.parent).UnreadCount, getInbox(f.teacher.Client).UnreadCount})
}
