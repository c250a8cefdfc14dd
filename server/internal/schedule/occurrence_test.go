package schedule_test

import (
	"testing"
	"time"
	_ "time/tzdata"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/internal/calendar"
	"classtally/server/internal/schedule"
)

func createMarchDate(day int) calendar.Date { return calendar.NewDate(2027, time.March, day) }

func TestCountOccurrences(t *testing.T) {
	t.Parallel()
	slots := []schedule.Slot{createSlot(tuesday, 9, 60), createSlot(thursday, 9, 60)}
	testCases := map[string]struct{ firstDay, lastDay, expected int }{
		"whole month":           {1, 31, 9},
		"rest of the month":     {20, 31, 3},
		"both ends included":    {2, 4, 2},
		"last day before first": {20, 19, 0},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			actual := schedule.CountOccurrences(slots, createMarchDate(testCase.firstDay), createMarchDate(testCase.lastDay))
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestListOccurrencesIsChronological(t *testing.T) {
	t.Parallel()
	evening, morning, nextDay := createSlot(monday, 18, 60), createSlot(monday, 9, 60), createSlot(tuesday, 8, 60)

	actual := schedule.ListOccurrences([]schedule.Slot{nextDay, evening, morning}, createMarchDate(1), createMarchDate(7))

	assert.Equal(t, []schedule.Occurrence{
		{Date: createMarchDate(1), Slot: morning},
		{Date: createMarchDate(1), Slot: evening},
		{Date: createMarchDate(2), Slot: nextDay},
	}, actual)
}

func TestOccurrencesKeepWallClockTimeOverDaylightSaving(t *testing.T) {
	t.Parallel()
	berlin, err := time.LoadLocation("Europe/Berlin")
	require.NoError(t, err)

	occurrences := schedule.ListOccurrences([]schedule.Slot{createSlot(sunday, 10, 60)}, createMarchDate(21), createMarchDate(28))

	require.Len(t, occurrences, 2)
	assert.Equal(t, time.Date(2027, time.March, 21, 9, 0, 0, 0, time.UTC), occurrences[0].StartIn(berlin).UTC())
	assert.Equal(t, time.Date(2027, time.March, 28, 8, 0, 0, 0, time.UTC), occurrences[1].StartIn(berlin).UTC())
}
