package report

import (
	"fmt"
	"time"

	"classtally/server/internal/calendar"
	"classtally/server/internal/report/document"
)

// period is a range of days, both ends included.
type period struct {
	first, last calendar.Date
}

// allTime spans every date that the API accepts.
var allTime = period{first: calendar.NewDate(1999, 1, 1), last: calendar.NewDate(2099, 12, 31)}

// widenToMonths returns the months that p touches.
func (p period) widenToMonths() period {
	return period{first: p.first.Month().FirstDay(), last: p.last.Month().LastDay()}
}

func (p period) isWholeMonths() bool { return p == p.widenToMonths() }

func (p period) isOneMonth() bool { return p.isWholeMonths() && p.first.Month() == p.last.Month() }

// formatLabel returns p in the user's words.
func (p period) formatLabel() string {
	switch {
	case p == allTime:
		return "All months"
	case p.first == p.last:
		return p.first.Format(document.DateLayout)
	case p.isOneMonth():
		return p.first.Format(document.MonthLayout)
	case p.isWholeMonths():
		return p.first.Format(document.MonthLayout) + " to " + p.last.Format(document.MonthLayout)
	default:
		return p.first.Format(document.DateLayout) + " to " + p.last.Format(document.DateLayout)
	}
}

// formatForFileName returns p in a form that sorts by date. All time is named by today.
func (p period) formatForFileName(today calendar.Date) string {
	switch {
	case p == allTime:
		return today.String()
	case p.first == p.last:
		return p.first.String()
	case p.isOneMonth():
		return p.first.Month().String()
	default:
		return fmt.Sprintf("%s to %s", p.first, p.last)
	}
}

// chartAxis divides a period into the bars of a chart.
type chartAxis struct {
	// unit is "day", "week", "month" or "year".
	unit   string
	labels []string
	// getIndex returns the bar of a date within the period.
	getIndex func(calendar.Date) int
}

// buildChartAxis chooses the smallest unit that gives p a readable number of bars.
func (p period) buildChartAxis() chartAxis {
	const maxDayCount, maxWeekCount, maxMonthCount = 31, 14, 24
	dayCount := p.last.DaysSince(p.first) + 1
	countMonths := func(date calendar.Date) int {
		start, end := p.first.At(0, time.UTC), date.At(0, time.UTC)
		return (end.Year()-start.Year())*12 + int(end.Month()-start.Month())
	}

	var axis chartAxis
	var labelLayout string
	switch {
	case dayCount <= maxDayCount:
		axis.unit, labelLayout = "day", "2"
		axis.getIndex = func(date calendar.Date) int { return date.DaysSince(p.first) }
	case dayCount <= maxWeekCount*calendar.DaysPerWeek:
		axis.unit, labelLayout = "week", "2 Jan"
		axis.getIndex = func(date calendar.Date) int { return date.DaysSince(p.first.WeekStart()) / calendar.DaysPerWeek }
	case countMonths(p.last) < maxMonthCount:
		axis.unit, labelLayout, axis.getIndex = "month", "Jan", countMonths
	default:
		axis.unit, labelLayout = "year", "2006"
		axis.getIndex = func(date calendar.Date) int { return date.At(0, time.UTC).Year() - p.first.At(0, time.UTC).Year() }
	}
	for date := p.first; !date.After(p.last); date = date.AddDays(1) {
		if axis.getIndex(date) == len(axis.labels) {
			axis.labels = append(axis.labels, date.Format(labelLayout))
		}
	}
	return axis
}

// buildChart returns one bar per unit of the axis. An empty value leaves its bar out.
func (a chartAxis) buildChart(subject string, getValue func(index int) document.Value) document.Chart {
	chart := document.Chart{Title: subject + " by " + a.unit}
	for index, label := range a.labels {
		if value := getValue(index); value.Kind != document.KindEmpty {
			chart.Bars = append(chart.Bars, document.Figure{Label: label, Value: value})
		}
	}
	return chart
}

// groupByBar returns the records of each bar of axis.
func groupByBar[Record any](axis chartAxis, records []Record, getDate func(Record) calendar.Date) [][]Record {
	recordsByBar := make([][]Record, len(axis.labels))
	for _, record := range records {
		index := axis.getIndex(getDate(record))
		recordsByBar[index] = append(recordsByBar[index], record)
	}
	return recordsByBar
}
