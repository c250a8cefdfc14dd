package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/internal/schedule"
)

const (
	monday   = 1
	tuesday  = 2
	thursday = 4
	sunday   = 7
)

func createSlot(weekday, startHour, durationMinutes int) schedule.Slot {
	return schedule.Slot{Weekday: weekday, StartMinute: startHour * 60, DurationMinutes: durationMinutes}
}

func TestParseTimeReturnsMinutesFromMidnight(t *testing.T) {
	t.Parallel()
	for text, expected := range map[string]int{"00:00": 0, "09:30": 570, "23:59": 1439} {
		actual, err := schedule.ParseTime(text)
		require.NoError(t, err)
		assert.Equal(t, expected, actual, text)
	}
}

func TestParseTimeRejectsOtherForms(t *testing.T) {
	t.Parallel()
	for _, text := range []string{"", "9:30", "24:00", "09:60", "09.30", "09:30:00"} {
		_, err := schedule.ParseTime(text)
		assert.Error(t, err, text)
	}
}

func TestFormatTimeWrapsAroundMidnight(t *testing.T) {
	t.Parallel()
	for minuteOfDay, expected := range map[int]string{570: "09:30", 1470: "00:30", -15: "23:45"} {
		assert.Equal(t, expected, schedule.FormatTime(minuteOfDay))
	}
}

func TestOverlaps(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		first, second schedule.Slot
		expected      bool
	}{
		"identical":             {createSlot(monday, 9, 60), createSlot(monday, 9, 60), true},
		"one minute shared":     {createSlot(monday, 9, 61), createSlot(monday, 10, 60), true},
		"one inside the other":  {createSlot(monday, 9, 240), createSlot(monday, 10, 30), true},
		"touching":              {createSlot(monday, 9, 60), createSlot(monday, 10, 60), false},
		"different weekdays":    {createSlot(monday, 9, 60), createSlot(tuesday, 9, 60), false},
		"across midnight":       {createSlot(monday, 23, 90), createSlot(tuesday, 0, 60), true},
		"Sunday into Monday":    {createSlot(sunday, 23, 90), createSlot(monday, 0, 60), true},
		"Sunday touches Monday": {createSlot(sunday, 23, 60), createSlot(monday, 0, 60), false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, testCase.expected, testCase.first.Overlaps(testCase.second))
			assert.Equal(t, testCase.expected, testCase.second.Overlaps(testCase.first))
		})
	}
}

func TestFindOverlapReturnsBothIndexes(t *testing.T) {
	t.Parallel()
	slots := []schedule.Slot{createSlot(monday, 9, 90), createSlot(tuesday, 9, 60), createSlot(monday, 10, 60)}

	firstIndex, secondIndex, found := schedule.FindOverlap(slots)

	require.True(t, found)
	assert.Equal(t, []int{0, 2}, []int{firstIndex, secondIndex})
}

func TestFindOverlapAcceptsDisjointSlots(t *testing.T) {
	t.Parallel()
	_, _, found := schedule.FindOverlap([]schedule.Slot{createSlot(monday, 9, 60), createSlot(monday, 10, 60)})

	assert.False(t, found)
}
