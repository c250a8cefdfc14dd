package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/internal/calendar"
)

func TestDateOfInstantIsTheDayInTheTimeZone(t *testing.T) {
	baku, err := time.LoadLocation("Asia/Baku")
	require.NoError(t, err)

	actual := calendar.DateOf(time.Date(2027, time.February, 28, 20, 30, 0, 0, time.UTC), baku)

	assert.Equal(t, "2027-03-01", actual.String())
}

func TestLastDayOfFebruaryInLeapYear(t *testing.T) {
	assert.Equal(t, "2028-02-29", calendar.NewMonth(2028, time.February).LastDay().String())
}

func TestSundayIsWeekdaySeven(t *testing.T) {
	assert.Equal(t, 7, calendar.NewDate(2027, time.March, 21).Weekday())
}

func TestWeekOfASundayStartsOnTheMondayBefore(t *testing.T) {
	assert.Equal(t, "2027-03-15", calendar.NewDate(2027, time.March, 21).WeekStart().String())
}

func TestNonexistentDateIsRefused(t *testing.T) {
	_, err := calendar.ParseDate("2027-02-30")

	assert.Error(t, err)
}
