package notification

import (
	"time"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
)

const (
	timeLayout = "15:04"
	dayLayout  = "Monday, 2 January"
)

// composeText names absolute times, so that the text stays true however late it is read.
func composeText(kind api.NotificationKind, course access.Course, groupName string, lessonStart time.Time) (title, body string) {
	localStart := lessonStart.In(course.Location)
	startTime, day := localStart.Format(timeLayout), localStart.Format(dayLayout)
	courseSuffix := " · " + course.Name
	switch kind {
	case api.NotificationKindCancelled:
		return groupName + " is cancelled", day + " at " + startTime + courseSuffix
	case api.NotificationKindMoved:
		return groupName + " has moved", "Now " + day + " at " + startTime + courseSuffix
	case api.NotificationKindRestored:
		return groupName + " is back on", day + " at " + startTime + courseSuffix
	default:
		return groupName + " starts at " + startTime, day + courseSuffix
	}
}

func describeNotification(row store.Notification, course access.Course, groupName string) api.InboxNotification {
	kind := api.NotificationKind(row.Kind)
	title, body := composeText(kind, course, groupName, row.LessonStart)
	return api.InboxNotification{
		ID:     row.ID,
		Kind:   kind,
		Title:  title,
		Body:   body,
		Target: api.NotificationTarget{CourseID: row.CourseID, LessonID: row.LessonID, StudentID: row.StudentID},
		Date:   course.DateOf(row.CreatedAt),
		Time:   row.CreatedAt.In(course.Location).Format(timeLayout),
		IsRead: row.IsRead,
	}
}
