package report

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/report/document"
)

type (
	gradedLesson = store.ListJournalGradeLessonsRow
	scoredExam   = store.ListJournalExamsRow
)

// groupGrades is a group's two journals. Either may be empty.
type groupGrades struct {
	lessons *journal[gradedLesson]
	exams   *journal[scoredExam]
}

func countGrades(lessons []gradedLesson) (gradeCount int) {
	for _, lesson := range lessons {
		gradeCount += lesson.GradeCount
	}
	return gradeCount
}

// computeGradeAverage returns the mean grade, to one decimal.
func computeGradeAverage(lessons ...gradedLesson) document.Value {
	var gradeTotal int64
	for _, lesson := range lessons {
		gradeTotal += lesson.GradeTotal
	}
	return computeMean(func(tenths int) document.Value { return document.Score(tenths * 10) }, gradeTotal*10, countGrades(lessons))
}

// computeExamAverage returns the points scored as a share of the points that could be scored.
func computeExamAverage(exams ...scoredExam) document.Value {
	var totalHundredths int64
	possiblePoints := 0
	for _, exam := range exams {
		totalHundredths += exam.TotalHundredths
		possiblePoints += exam.MaxScore * exam.ScoredCount
	}
	return computeMean(document.Percent, totalHundredths*100, possiblePoints)
}

func summarizeGrades(ctx context.Context, queries *store.Queries, scope scope) (summary, error) {
	groups, groupIDs, err := listJournalGroups(ctx, queries, scope)
	if err != nil {
		return summary{}, err
	}
	params := store.ListJournalGradeLessonsParams{
		CourseID: scope.course.ID, GroupIds: groupIDs, FirstDate: scope.period.first, LastDate: scope.period.last,
	}
	lessons, err := queries.ListJournalGradeLessons(ctx, params)
	if err != nil {
		return summary{}, fmt.Errorf("list lessons: %w", err)
	}
	exams, err := queries.ListJournalExams(ctx, store.ListJournalExamsParams(params))
	if err != nil {
		return summary{}, fmt.Errorf("list exams: %w", err)
	}
	lessonJournals := buildJournals(groups, lessons, func(lesson gradedLesson) (uuid.UUID, uuid.UUID) { return lesson.GroupID, lesson.ID })
	examJournals := buildJournals(groups, exams, func(exam scoredExam) (uuid.UUID, uuid.UUID) { return exam.GroupID, exam.ID })
	var gradedGroups []groupGrades
	for index := range groups {
		if !lessonJournals[index].isEmpty() || !examJournals[index].isEmpty() {
			gradedGroups = append(gradedGroups, groupGrades{lessonJournals[index], examJournals[index]})
		}
	}

	axis := scope.period.buildChartAxis()
	lessonsByBar := groupByBar(axis, lessons, func(lesson gradedLesson) calendar.Date { return lesson.LessonDate })
	markCount := countGrades(lessons)
	for _, exam := range exams {
		markCount += exam.ScoredCount
	}

	loadTables := func(ctx context.Context, _ int) ([]document.Table, error) {
		err := errors.Join(
			loadJournalRows(ctx, queries, scope, lessonJournals, func(lessonIDs []uuid.UUID) ([]store.ListJournalGradeMarksRow, error) {
				return queries.ListJournalGradeMarks(ctx, store.ListJournalGradeMarksParams{CourseID: scope.course.ID, ColumnIds: lessonIDs})
			}),
			loadJournalRows(ctx, queries, scope, examJournals, func(examIDs []uuid.UUID) ([]store.ListJournalExamMarksRow, error) {
				return queries.ListJournalExamMarks(ctx, store.ListJournalExamMarksParams{CourseID: scope.course.ID, ColumnIds: examIDs})
			}),
		)
		var tables []document.Table
		for _, group := range gradedGroups {
			if !group.lessons.isEmpty() {
				tables = append(tables, buildGradeTable(group.lessons, scope.period))
			}
			if !group.exams.isEmpty() {
				tables = append(tables, buildExamTable(group.exams))
			}
		}
		return tables, err
	}
	result := summary{
		figures: []document.Figure{
			{Label: "Average grade", Value: computeGradeAverage(lessons...)},
			{Label: "Grades given", Value: document.Count(countGrades(lessons))},
			{Label: "Exams", Value: document.Count(len(exams))},
			{Label: "Exam result", Value: computeExamAverage(exams...)},
		},
		chart: axis.buildChart("Average grade", func(index int) document.Value { return computeGradeAverage(lessonsByBar[index]...) }),
		notes: []string{
			"Grades are out of 100 and come from finished lessons. A missing grade or score is not a zero.",
			"An exam result is the points scored as a share of the points possible.",
		},
		rowCount:   markCount / journalMarksPerRow,
		loadTables: loadTables,
	}
	if len(gradedGroups) != 1 {
		result.overview = new(buildGradeOverview(gradedGroups, lessons, exams))
	}
	return result, nil
}

func buildGradeOverview(groups []groupGrades, allLessons []gradedLesson, allExams []scoredExam) document.Table {
	buildValues := func(label string, lessons []gradedLesson, exams []scoredExam) []document.Value {
		return []document.Value{
			document.Text(label), document.Count(len(lessons)), document.Count(countGrades(lessons)), computeGradeAverage(lessons...),
			document.Count(len(exams)), computeExamAverage(exams...),
		}
	}
	return document.WithRows(document.Table{
		Title: "By group",
		Columns: []document.Column{
			groupColumn,
			{Title: "Lessons", Kind: document.KindCount, IsSummed: true},
			{Title: "Grades", Kind: document.KindCount, IsSummed: true, Preview: document.PreviewDetail},
			{Title: "Average", Kind: document.KindScore, Preview: document.PreviewResult},
			{Title: "Exams", Kind: document.KindCount, IsSummed: true, Preview: document.PreviewDetail},
			{Title: "Exam result", Kind: document.KindPercent},
		},
		Totals:       buildValues("Total", allLessons, allExams),
		EmptyMessage: "No grades or exam results in this period.",
	}, groups, func(group groupGrades) document.Row {
		return document.NewRow(buildValues(group.lessons.group.Name, group.lessons.columns, group.exams.columns)...)
	})
}

func buildGradeTable(grades *journal[gradedLesson], reportPeriod period) document.Table {
	columns, totals := []document.Column{studentColumn}, []document.Value{document.Text("Average")}
	for _, lesson := range grades.columns {
		columns = append(columns, buildLessonColumn(lesson.LessonDate, lesson.StartMinute, document.KindCount, reportPeriod))
		totals = append(totals, computeGradeAverage(lesson))
	}
	return document.WithRows(document.Table{
		Title: grades.group.Name,
		Columns: append(columns,
			document.Column{Title: "Grades", Kind: document.KindCount, Preview: document.PreviewDetail},
			document.Column{Title: "Average", Kind: document.KindScore, Preview: document.PreviewResult},
		),
		Totals:       append(totals, document.Value{}, computeGradeAverage(grades.columns...)),
		EmptyMessage: "No students in this period.",
	}, grades.rows, func(row journalRow) document.Row {
		var own gradedLesson
		values := row.buildValues(func(_, grade int) document.Value {
			own.GradeCount++
			own.GradeTotal += int64(grade)
			return document.Count(grade)
		})
		return document.NewRow(append(values, document.Count(own.GradeCount), computeGradeAverage(own))...)
	})
}

func buildExamTable(scores *journal[scoredExam]) document.Table {
	columns, totals := []document.Column{studentColumn}, []document.Value{document.Text("Average")}
	for _, exam := range scores.columns {
		subtitle := fmt.Sprintf("%s, out of %d", exam.ExamDate.Format(document.DateLayout), exam.MaxScore)
		columns = append(columns, document.Column{Title: exam.Title, Subtitle: subtitle, Kind: document.KindScore, IsGrid: true})
		totals = append(totals, computeMean(document.Score, exam.TotalHundredths, exam.ScoredCount))
	}
	return document.WithRows(document.Table{
		Title:   scores.group.Name + " exams",
		Columns: append(columns, document.Column{Title: "Result", Kind: document.KindPercent, Preview: document.PreviewResult}),
		Totals:  append(totals, computeExamAverage(scores.columns...)),
	}, scores.rows, func(row journalRow) document.Row {
		var taken []scoredExam
		values := row.buildValues(func(index, scoreHundredths int) document.Value {
			taken = append(taken, scoredExam{MaxScore: scores.columns[index].MaxScore, ScoredCount: 1, TotalHundredths: int64(scoreHundredths)})
			return document.Score(scoreHundredths)
		})
		return document.NewRow(append(values, computeExamAverage(taken...))...)
	})
}
