package report

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/report/document"
	"classtally/server/internal/schedule"
)

const (
	// noMark is a cell of a journal without a mark, which is not a zero.
	noMark = -1
	// journalMarksPerRow is how many marks count as one row towards the export limits. They take
	// about as much memory as a row of the other reports.
	journalMarksPerRow = 10
)

var (
	studentColumn = document.Column{Title: "Student", Kind: document.KindText, Preview: document.PreviewTitle}
	groupColumn   = document.Column{Title: "Group", Kind: document.KindText, Preview: document.PreviewTitle}
)

// journal is one group's grid of students by lessons or by exams. Column is the query's record
// of one lesson or exam.
type journal[Column any] struct {
	group     store.ListJournalGroupsRow
	columns   []Column
	columnIDs []uuid.UUID
	// rows is filled by loadJournalRows, by student name.
	rows []journalRow
}

type journalRow struct {
	studentName string
	// marks has a mark or noMark per column.
	marks []int
}

// buildValues returns the student's name and one value per column, empty where there is no mark.
func (r journalRow) buildValues(convertMark func(columnIndex, mark int) document.Value) []document.Value {
	values := make([]document.Value, 1+len(r.marks))
	values[0] = document.Text(r.studentName)
	for index, mark := range r.marks {
		if mark != noMark {
			values[1+index] = convertMark(index, mark)
		}
	}
	return values
}

// journalMark is the row type that the queries of all marks share.
type journalMark = struct {
	ColumnID  uuid.UUID
	StudentID uuid.UUID
	Mark      int
}

// listJournalGroups returns the groups that scope covers, by name, and their ids.
func listJournalGroups(ctx context.Context, queries *store.Queries, scope scope) ([]store.ListJournalGroupsRow, []uuid.UUID, error) {
	groups, err := queries.ListJournalGroups(ctx, store.ListJournalGroupsParams{
		CourseID: scope.course.ID, GroupID: scope.getGroupID(), TeacherID: scope.getTeacherID(),
	})
	if err != nil {
		return nil, nil, fmt.Errorf("list groups: %w", err)
	}
	groupIDs := make([]uuid.UUID, len(groups))
	for index, group := range groups {
		groupIDs[index] = group.ID
	}
	return groups, groupIDs, nil
}

// buildJournals returns one journal per group, in the order of groups, without rows.
func buildJournals[Column any](
	groups []store.ListJournalGroupsRow, columns []Column, getIDs func(Column) (groupID, columnID uuid.UUID),
) []*journal[Column] {
	journals := make([]*journal[Column], len(groups))
	journalsByGroup := make(map[uuid.UUID]*journal[Column], len(groups))
	for index, group := range groups {
		journals[index] = &journal[Column]{group: group}
		journalsByGroup[group.ID] = journals[index]
	}
	for _, column := range columns {
		groupID, columnID := getIDs(column)
		owner := journalsByGroup[groupID]
		owner.columns, owner.columnIDs = append(owner.columns, column), append(owner.columnIDs, columnID)
	}
	return journals
}

func (j *journal[Column]) isEmpty() bool { return len(j.columns) == 0 }

// loadJournalRows gives each journal that has columns a row per student who was enrolled in the
// period or has a mark.
func loadJournalRows[Column any, Mark ~journalMark](
	ctx context.Context, queries *store.Queries, scope scope, journals []*journal[Column],
	listMarks func(columnIDs []uuid.UUID) ([]Mark, error),
) error {
	type position struct {
		owner *journal[Column]
		index int
	}
	type member struct{ groupID, studentID uuid.UUID }

	params := store.ListJournalStudentsParams{CourseID: scope.course.ID, FirstDate: scope.period.first, LastDate: scope.period.last}
	journalsByGroup, positions := map[uuid.UUID]*journal[Column]{}, map[uuid.UUID]position{}
	var columnIDs []uuid.UUID
	for _, owner := range journals {
		if owner.isEmpty() {
			continue
		}
		journalsByGroup[owner.group.ID] = owner
		params.GroupIds = append(params.GroupIds, owner.group.ID)
		columnIDs = append(columnIDs, owner.columnIDs...)
		for index, columnID := range owner.columnIDs {
			positions[columnID] = position{owner, index}
		}
	}
	marks, err := listMarks(columnIDs)
	if err != nil {
		return fmt.Errorf("list marks: %w", err)
	}

	marksByMember := map[member][]int{}
	for _, record := range marks {
		mark := journalMark(record)
		column := positions[mark.ColumnID]
		key := member{column.owner.group.ID, mark.StudentID}
		if marksByMember[key] == nil {
			marksByMember[key] = slices.Repeat([]int{noMark}, len(column.owner.columns))
			params.MarkedGroupIds = append(params.MarkedGroupIds, key.groupID)
			params.MarkedStudentIds = append(params.MarkedStudentIds, key.studentID)
		}
		marksByMember[key][column.index] = mark.Mark
	}
	students, err := queries.ListJournalStudents(ctx, params)
	if err != nil {
		return fmt.Errorf("list students: %w", err)
	}
	for _, student := range students {
		owner := journalsByGroup[student.GroupID]
		row := journalRow{studentName: student.FullName, marks: marksByMember[member{student.GroupID, student.ID}]}
		if row.marks == nil {
			row.marks = slices.Repeat([]int{noMark}, len(owner.columns))
		}
		owner.rows = append(owner.rows, row)
	}
	return nil
}

func buildLessonColumn(date calendar.Date, startMinute int, kind document.Kind, reportPeriod period) document.Column {
	// The year is added only where a day and month could mean two dates.
	const daysPerYear = 365
	layout := "2 Jan"
	if reportPeriod.last.DaysSince(reportPeriod.first) >= daysPerYear {
		layout = "2 Jan 06"
	}
	return document.Column{Title: date.Format(layout), Subtitle: schedule.FormatTime(startMinute), Kind: kind, IsGrid: true}
}
