package exam

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// checkMaximum refuses a maxScore below the highest score of roster.
func checkMaximum(maxScore int, roster []store.ListExamRosterRow) error {
	highestHundredths, studentName := 0, ""
	for _, student := range roster {
		if student.ScoreHundredths != nil && *student.ScoreHundredths > highestHundredths {
			highestHundredths, studentName = *student.ScoreHundredths, student.FullName
		}
	}
	if highestHundredths <= maxScore*hundredthsPerPoint {
		return nil
	}
	return problem.Invalid("maxScore",
		fmt.Sprintf("The maximum can't be below %s's score of %g", studentName, float64(highestHundredths)/hundredthsPerPoint),
		fmt.Sprintf("maxScore %d is below an existing scoreHundredths %d", maxScore, highestHundredths))
}

// checkScores refuses a student who is repeated or not in roster, and every score above maxScore.
func checkScores(scores []api.ExamScoreInput, maxScore int, roster []store.ListExamRosterRow) error {
	isScoredByStudent := make(map[uuid.UUID]bool, len(roster))
	for _, student := range roster {
		isScoredByStudent[student.ID] = false
	}
	var fieldErrors []api.FieldError
	for index, score := range scores {
		isScored, isInRoster := isScoredByStudent[score.StudentID]
		if !isInRoster {
			return problem.NotFound("student")
		}
		if isScored {
			return problem.Invalid(fmt.Sprintf("scores.%d.studentId", index), "Enter one score per student",
				fmt.Sprintf("studentId %s is repeated", score.StudentID))
		}
		isScoredByStudent[score.StudentID] = true
		if score.ScoreHundredths != nil && *score.ScoreHundredths > maxScore*hundredthsPerPoint {
			fieldErrors = append(fieldErrors, api.FieldError{
				Field: fmt.Sprintf("scores.%d.scoreHundredths", index), Message: fmt.Sprintf("The maximum is %d", maxScore),
			})
		}
	}
	if len(fieldErrors) > 0 {
		return problem.InvalidFields(fieldErrors, fmt.Sprintf("scoreHundredths exceeds maxScore %d", maxScore))
	}
	return nil
}

func writeScores(ctx context.Context, queries *store.Queries, exam store.Exam, scores []api.ExamScoreInput) error {
	saved := store.UpsertExamResultsParams{CourseID: exam.CourseID, ExamID: exam.ID}
	cleared := store.DeleteExamResultsParams{CourseID: exam.CourseID, ExamID: exam.ID}
	for _, score := range scores {
		if score.ScoreHundredths == nil {
			cleared.StudentIds = append(cleared.StudentIds, score.StudentID)
			continue
		}
		saved.StudentIds = append(saved.StudentIds, score.StudentID)
		saved.ScoresHundredths = append(saved.ScoresHundredths, *score.ScoreHundredths)
	}
	if err := queries.UpsertExamResults(ctx, saved); err != nil {
		return fmt.Errorf("save scores: %w", err)
	}
	if err := queries.DeleteExamResults(ctx, cleared); err != nil {
		return fmt.Errorf("clear scores: %w", err)
	}
	return nil
}
