package exam

import (
	"context"
	"fmt"
	"slices"

	"classtally/server/api"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// bandMinPercents are the lower bounds of the distribution's bands.
var bandMinPercents = []int{0, 50, 60, 70, 80, 90}

func listExams(ctx context.Context, queries *store.Queries, params store.ListExamsParams) (api.ExamList, error) {
	group, err := queries.GetGroupReference(ctx, store.GetGroupReferenceParams{CourseID: params.CourseID, ID: params.GroupID})
	if err != nil {
		return api.ExamList{}, problem.NotFoundIfNoRows(err, "group")
	}
	exams, err := queries.ListExams(ctx, params)
	if err != nil {
		return api.ExamList{}, fmt.Errorf("list exams: %w", err)
	}
	list := api.ExamList{Group: api.NamedReference(group), Items: make([]api.ExamSummary, len(exams))}
	for index, exam := range exams {
		list.Items[index] = api.ExamSummary{
			ID: exam.ID, Title: exam.Title, Date: exam.ExamDate, MaxScore: exam.MaxScore, ScoredCount: exam.ScoredCount,
		}
		if exam.ScoredCount > 0 {
			list.Items[index].Average = &api.ExamAverage{ScoreHundredths: exam.AverageHundredths, BasisPoints: exam.AverageBasisPoints}
		}
	}
	return list, nil
}

func listRoster(ctx context.Context, queries *store.Queries, exam store.Exam) ([]store.ListExamRosterRow, error) {
	roster, err := queries.ListExamRoster(ctx, store.ListExamRosterParams{
		CourseID: exam.CourseID, ExamID: exam.ID, GroupID: exam.GroupID, ExamDate: exam.ExamDate, ExamMonth: exam.ExamDate.Month(),
	})
	if err != nil {
		return nil, fmt.Errorf("list exam roster: %w", err)
	}
	return roster, nil
}

// loadDetail requires that exam exists in the transaction of queries.
func loadDetail(ctx context.Context, queries *store.Queries, exam store.Exam) (api.ExamDetail, error) {
	list, err := listExams(ctx, queries, store.ListExamsParams{CourseID: exam.CourseID, GroupID: exam.GroupID, ExamID: &exam.ID})
	if err != nil {
		return api.ExamDetail{}, err
	}
	roster, err := listRoster(ctx, queries, exam)
	if err != nil {
		return api.ExamDetail{}, err
	}
	detail := api.ExamDetail{
		Exam: list.Items[0], Group: list.Group, Version: exam.Version, Roster: make([]api.ExamRosterEntry, len(roster)),
	}
	var scoresHundredths []int
	for index, student := range roster {
		detail.Roster[index] = api.ExamRosterEntry{
			Student: api.NamedReference{ID: student.ID, Name: student.FullName}, ScoreHundredths: student.ScoreHundredths,
		}
		if student.ScoreHundredths != nil {
			scoresHundredths = append(scoresHundredths, *student.ScoreHundredths)
		}
	}
	if len(scoresHundredths) > 0 {
		detail.Statistics = new(computeStatistics(scoresHundredths, exam.MaxScore))
	}
	return detail, nil
}

func computeStatistics(scoresHundredths []int, maxScore int) api.ExamStatistics {
	distribution := make([]api.ExamBand, len(bandMinPercents))
	for index, minPercent := range bandMinPercents {
		distribution[index].MinPercent = minPercent
	}
	for _, scoreHundredths := range scoresHundredths {
		// Hundredths over whole points are a percentage. It is rounded down: 89.9% is below 90%.
		index, isLowerBound := slices.BinarySearch(bandMinPercents, scoreHundredths/maxScore)
		if !isLowerBound {
			index--
		}
		distribution[index].StudentCount++
	}
	return api.ExamStatistics{
		LowestHundredths: slices.Min(scoresHundredths), HighestHundredths: slices.Max(scoresHundredths), Distribution: distribution,
	}
}
