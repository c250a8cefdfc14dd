package report

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/report/document"
)

type (
	attendanceLesson  = store.ListJournalAttendanceLessonsRow
	attendanceJournal = journal[attendanceLesson]
)

// The marks of ListJournalAttendanceMarks.
const (
	markPresent = iota
	markLate
	markAbsent
)

var attendanceMarks = [...]document.Value{
	markPresent: document.Text("P").WithTone(document.ToneSuccess),
	markLate:    document.Text("L").WithTone(document.ToneWarning),
	markAbsent:  document.Text("A").WithTone(document.ToneDanger),
}

var attendanceCountColumns = []document.Column{
	{Title: "Present", Kind: document.KindCount, IsSummed: true, Preview: document.PreviewDetail},
	{Title: "Late", Kind: document.KindCount, IsSummed: true, Preview: document.PreviewDetail},
	{Title: "Absent", Kind: document.KindCount, IsSummed: true, Preview: document.PreviewDetail},
	{Title: "Attended", Kind: document.KindPercent, Preview: document.PreviewResult},
}

// attendanceCounts holds the number of each mark.
type attendanceCounts [len(attendanceMarks)]int

func countAttendance(lessons ...attendanceLesson) attendanceCounts {
	var counts attendanceCounts
	for _, lesson := range lessons {
		counts[markPresent] += lesson.PresentCount
		counts[markLate] += lesson.LateCount
		counts[markAbsent] += lesson.AbsentCount
	}
	return counts
}

func (c attendanceCounts) markedCount() int { return c[markPresent] + c[markLate] + c[markAbsent] }

func (c attendanceCounts) computeRate() document.Value {
	const basisPointsPerWhole = 10000
	return computeMean(document.Percent, int64(c[markPresent]+c[markLate])*basisPointsPerWhole, c.markedCount())
}

// buildValues returns the values of attendanceCountColumns.
func (c attendanceCounts) buildValues() []document.Value {
	return []document.Value{
		document.Count(c[markPresent]), document.Count(c[markLate]), document.Count(c[markAbsent]), c.computeRate(),
	}
}

func summarizeAttendance(ctx context.Context, queries *store.Queries, scope scope) (summary, error) {
	groups, groupIDs, err := listJournalGroups(ctx, queries, scope)
	if err != nil {
		return summary{}, err
	}
	lessons, err := queries.ListJournalAttendanceLessons(ctx, store.ListJournalAttendanceLessonsParams{
		CourseID: scope.course.ID, GroupIds: groupIDs, FirstDate: scope.period.first, LastDate: scope.period.last,
	})
	if err != nil {
		return summary{}, fmt.Errorf("list lessons: %w", err)
	}
	journals := buildJournals(groups, lessons, func(lesson attendanceLesson) (uuid.UUID, uuid.UUID) { return lesson.GroupID, lesson.ID })
	journals = slices.DeleteFunc(journals, (*attendanceJournal).isEmpty)

	axis := scope.period.buildChartAxis()
	lessonsByBar := groupByBar(axis, lessons, func(lesson attendanceLesson) calendar.Date { return lesson.LessonDate })

	loadTables := func(ctx context.Context, _ int) ([]document.Table, error) {
		err := loadJournalRows(ctx, queries, scope, journals, func(lessonIDs []uuid.UUID) ([]store.ListJournalAttendanceMarksRow, error) {
			return queries.ListJournalAttendanceMarks(ctx, store.ListJournalAttendanceMarksParams{CourseID: scope.course.ID, ColumnIds: lessonIDs})
		})
		tables := make([]document.Table, len(journals))
		for index, journal := range journals {
			tables[index] = buildAttendanceTable(journal, scope.period)
		}
		return tables, err
	}
	counts := countAttendance(lessons...)
	result := summary{
		figures: []document.Figure{
			{Label: "Attendance", Value: counts.computeRate()},
			{Label: "Lessons", Value: document.Count(len(lessons))},
			{Label: "Present", Value: document.Count(counts[markPresent]).WithTone(document.ToneSuccess)},
			{Label: "Late", Value: document.Count(counts[markLate]).WithTone(document.ToneWarning)},
			{Label: "Absent", Value: document.Count(counts[markAbsent]).WithTone(document.ToneDanger)},
		},
		chart:      axis.buildChart("Attendance", func(index int) document.Value { return countAttendance(lessonsByBar[index]...).computeRate() }),
		notes:      []string{"Attendance is the present and late marks as a share of all marks. Only finished lessons count."},
		rowCount:   counts.markedCount() / journalMarksPerRow,
		loadTables: loadTables,
	}
	if len(journals) != 1 {
		result.overview = new(buildAttendanceOverview(journals, lessons))
	}
	return result, nil
}

func buildAttendanceOverview(journals []*attendanceJournal, allLessons []attendanceLesson) document.Table {
	buildValues := func(label string, lessons []attendanceLesson) []document.Value {
		return append([]document.Value{document.Text(label), document.Count(len(lessons))}, countAttendance(lessons...).buildValues()...)
	}
	lessonsColumn := document.Column{Title: "Lessons", Kind: document.KindCount, IsSummed: true}
	return document.WithRows(document.Table{
		Title:        "By group",
		Columns:      append([]document.Column{groupColumn, lessonsColumn}, attendanceCountColumns...),
		Totals:       buildValues("Total", allLessons),
		EmptyMessage: "No finished lessons in this period.",
	}, journals, func(journal *attendanceJournal) document.Row {
		return document.NewRow(buildValues(journal.group.Name, journal.columns)...)
	})
}

func buildAttendanceTable(journal *attendanceJournal, reportPeriod period) document.Table {
	columns, totals := []document.Column{studentColumn}, []document.Value{document.Text("Attended")}
	for _, lesson := range journal.columns {
		columns = append(columns, buildLessonColumn(lesson.LessonDate, lesson.StartMinute, document.KindText, reportPeriod))
		totals = append(totals, document.Count(lesson.PresentCount+lesson.LateCount))
	}
	return document.WithRows(document.Table{
		Title:        journal.group.Name,
		Caption:      "P present · L late · A absent · an empty cell was not marked",
		Columns:      append(columns, attendanceCountColumns...),
		Totals:       append(totals, countAttendance(journal.columns...).buildValues()...),
		EmptyMessage: "No students in this period.",
	}, journal.rows, buildAttendanceRow)
}

func buildAttendanceRow(row journalRow) document.Row {
	var counts attendanceCounts
	values := row.buildValues(func(_, mark int) document.Value {
		counts[mark]++
		return attendanceMarks[mark]
	})
	return document.NewRow(append(values, counts.buildValues()...)...)
}
