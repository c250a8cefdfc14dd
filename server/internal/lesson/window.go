package lesson

import (
	"fmt"
	"time"

	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

const (
	startLeadTime      = 30 * time.Minute
	editWindowDuration = 7 * 24 * time.Hour
)

// getStartWindow returns the half-open interval in which a lesson can be started.
func getStartWindow(scheduledStart time.Time, date calendar.Date, location *time.Location) (opensAt, closesAt time.Time) {
	return scheduledStart.Add(-startLeadTime), date.AddDays(1).At(0, location)
}

func checkStartWindow(lesson store.Lesson, startedAt time.Time, location *time.Location) error {
	opensAt, closesAt := getStartWindow(lesson.ScheduledStart, lesson.LessonDate, location)
	detail := fmt.Sprintf("start time %s is outside [%s, %s)",
		startedAt.UTC().Format(time.RFC3339), opensAt.UTC().Format(time.RFC3339), closesAt.UTC().Format(time.RFC3339))
	switch {
	case startedAt.Before(opensAt):
		return problem.Conflict("start_too_early",
			"This lesson can be started from "+opensAt.In(location).Format("15:04 on 2 January"), detail)
	case !startedAt.Before(closesAt):
		return problem.Conflict("start_too_late", "This lesson's day is over. An admin can still record it.", detail)
	default:
		return nil
	}
}

// checkEditable judges the edit window by the server's time, which no device can set back.
func checkEditable(lesson store.Lesson, member access.Member, now time.Time) *problem.Error {
	if !hasStarted(lesson) {
		return newStateConflict(lesson)
	}
	if lesson.FinishReceivedAt == nil || member.IsAdmin() || now.Before(lesson.FinishReceivedAt.Add(editWindowDuration)) {
		return nil
	}
	return problem.Conflict("edit_window_closed",
		"This lesson finished more than 7 days ago. Only an admin can change it now.",
		"finish was received at "+lesson.FinishReceivedAt.UTC().Format(time.RFC3339))
}

// toServerTime converts occurredAt from a device's clock, which read deviceTime when the server's
// read now. The result is never in the future.
func toServerTime(occurredAt, deviceTime, now time.Time) time.Time {
	return now.Add(-max(deviceTime.Sub(occurredAt), 0))
}
