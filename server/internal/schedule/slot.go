// Package schedule holds the arithmetic of weekly slots. It does no I/O.
package schedule

import (
	"fmt"
	"time"

	"classtally/server/internal/calendar"
)

const (
	minutesPerHour = 60
	minutesPerDay  = 24 * minutesPerHour
	minutesPerWeek = calendar.DaysPerWeek * minutesPerDay

	timeLayout = "15:04"
)

// Slot is a weekly interval of wall-clock time. It may run past midnight.
type Slot struct {
	// Weekday is the ISO 8601 weekday: 1 for Monday to 7 for Sunday.
	Weekday int
	// StartMinute counts minutes from midnight, from 0 to 1439.
	StartMinute     int
	DurationMinutes int
}

// ParseTime converts "HH:mm" to minutes from midnight.
func ParseTime(text string) (int, error) {
	parsed, err := time.Parse(timeLayout, text)
	if err != nil || len(text) != len(timeLayout) {
		return 0, fmt.Errorf("parse time %q: expected HH:mm from 00:00 to 23:59", text)
	}
	return parsed.Hour()*minutesPerHour + parsed.Minute(), nil
}

// FormatTime converts minutes from midnight to "HH:mm". Values outside one day wrap around, so
// it also formats the end of a slot that runs past midnight.
func FormatTime(minuteOfDay int) string {
	wrapped := wrapAround(minuteOfDay, minutesPerDay)
	return fmt.Sprintf("%02d:%02d", wrapped/minutesPerHour, wrapped%minutesPerHour)
}

// Overlaps reports whether s and other share a minute. Slots that touch do not overlap. The week
// is cyclic: a Sunday slot that runs past midnight can overlap a Monday slot.
func (s Slot) Overlaps(other Slot) bool {
	return s.containsStartOf(other) || other.containsStartOf(s)
}

// FindOverlap returns the indexes of the first two slots that overlap, with
// firstIndex < secondIndex.
func FindOverlap(slots []Slot) (firstIndex, secondIndex int, found bool) {
	for secondIndex, second := range slots {
		for firstIndex, first := range slots[:secondIndex] {
			if first.Overlaps(second) {
				return firstIndex, secondIndex, true
			}
		}
	}
	return 0, 0, false
}

func (s Slot) containsStartOf(other Slot) bool {
	return wrapAround(other.getMinuteOfWeek()-s.getMinuteOfWeek(), minutesPerWeek) < s.DurationMinutes
}

func (s Slot) getMinuteOfWeek() int {
	return (s.Weekday-1)*minutesPerDay + s.StartMinute
}

// wrapAround returns value modulo period, in [0, period).
func wrapAround(value, period int) int {
	return (value%period + period) % period
}
