package schedule

import (
	"cmp"
	"slices"
	"time"

	"classtally/server/internal/calendar"
)

// Occurrence is a slot on one date.
type Occurrence struct {
	Date calendar.Date
	Slot Slot
}

// StartIn returns the instant at which the occurrence starts in location. The wall-clock time is
// the same on both sides of a daylight saving change.
func (o Occurrence) StartIn(location *time.Location) time.Time {
	return o.Date.At(o.Slot.StartMinute, location)
}

// ListOccurrences returns the occurrences of slots from firstDate to lastDate, both included, in
// chronological order.
func ListOccurrences(slots []Slot, firstDate, lastDate calendar.Date) []Occurrence {
	var occurrences []Occurrence
	for _, slot := range slots {
		date := firstDate.AddDays(wrapAround(slot.Weekday-firstDate.Weekday(), calendar.DaysPerWeek))
		for ; !date.After(lastDate); date = date.AddDays(calendar.DaysPerWeek) {
			occurrences = append(occurrences, Occurrence{Date: date, Slot: slot})
		}
	}
	slices.SortFunc(occurrences, func(a, b Occurrence) int {
		return cmp.Or(a.Date.Compare(b.Date), cmp.Compare(a.Slot.StartMinute, b.Slot.StartMinute))
	})
	return occurrences
}

// CountOccurrences returns the number of occurrences of slots from firstDate to lastDate, both
// included. It is 0 when lastDate is before firstDate.
func CountOccurrences(slots []Slot, firstDate, lastDate calendar.Date) int {
	return len(ListOccurrences(slots, firstDate, lastDate))
}
