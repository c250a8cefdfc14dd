// Package exam keeps each group's exams and their scores. Admins and the group's teachers may
// read and change them.
package exam

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
	"classtally/server/internal/realtime"
)

const hundredthsPerPoint = 100

// Service implements the exam operations.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service { return &Service{db: db, clock: clock} }

// ListExams returns the exams of groupID, newest first.
func (s *Service) ListExams(ctx context.Context, groupID uuid.UUID) (api.ExamList, error) {
	member, err := access.RequireGroupStaff(ctx, s.db.Queries, groupID)
	if err != nil {
		return api.ExamList{}, err
	}
	return listExams(ctx, s.db.Queries, store.ListExamsParams{CourseID: member.Course.ID, GroupID: groupID})
}

// GetExam returns examID with its roster.
func (s *Service) GetExam(ctx context.Context, examID uuid.UUID) (api.ExamDetail, error) {
	var detail api.ExamDetail
	err := s.db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		exam, err := requireExam(ctx, queries, examID)
		if err != nil {
			return err
		}
		detail, err = loadDetail(ctx, queries, exam)
		return err
	})
	return detail, err
}

// CreateExam adds an exam to groupID.
func (s *Service) CreateExam(ctx context.Context, groupID uuid.UUID, input api.ExamInput) (api.ExamDetail, error) {
	var detail api.ExamDetail
	err := s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		member, err := access.RequireGroupStaff(ctx, queries, groupID)
		if err != nil {
			return err
		}
		exam, err := queries.InsertExam(ctx, store.InsertExamParams{
			CourseID: member.Course.ID, GroupID: groupID, Title: strings.TrimSpace(input.Title),
			ExamDate: input.Date, MaxScore: input.MaxScore, CreatedAt: s.clock.Now(),
		})
		if err != nil {
			return fmt.Errorf("insert exam: %w", err)
		}
		if detail, err = loadDetail(ctx, queries, exam); err != nil {
			return err
		}
		return publishChange(ctx, queries, exam)
	})
	return detail, err
}

// UpdateExam changes the title, date and maximum of examID.
func (s *Service) UpdateExam(ctx context.Context, examID uuid.UUID, input api.ExamUpdate) (api.ExamDetail, error) {
	return s.changeExam(ctx, examID, func(queries *store.Queries, exam store.Exam, roster []store.ListExamRosterRow) (store.Exam, error) {
		if input.Version != exam.Version {
			return exam, problem.StaleVersion("exam")
		}
		if err := checkMaximum(input.MaxScore, roster); err != nil {
			return exam, err
		}
		return queries.UpdateExam(ctx, store.UpdateExamParams{
			CourseID: exam.CourseID, ID: exam.ID, Title: strings.TrimSpace(input.Title), ExamDate: input.Date, MaxScore: input.MaxScore,
		})
	})
}

// SaveScores sets or clears the scores that input names, all or none.
func (s *Service) SaveScores(ctx context.Context, examID uuid.UUID, input api.ExamScoresInput) (api.ExamDetail, error) {
	return s.changeExam(ctx, examID, func(queries *store.Queries, exam store.Exam, roster []store.ListExamRosterRow) (store.Exam, error) {
		if err := checkScores(input.Scores, exam.MaxScore, roster); err != nil {
			return exam, err
		}
		return exam, writeScores(ctx, queries, exam, input.Scores)
	})
}

// DeleteExam deletes examID with its scores.
func (s *Service) DeleteExam(ctx context.Context, examID uuid.UUID) error {
	return s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		exam, err := requireExam(ctx, queries, examID)
		if err != nil {
			return err
		}
		if err := queries.DeleteExam(ctx, store.DeleteExamParams{CourseID: exam.CourseID, ID: exam.ID}); err != nil {
			return fmt.Errorf("delete exam: %w", err)
		}
		return publishChange(ctx, queries, exam)
	})
}

// changeExam authorizes the caller and runs change while the exam is locked, so that a new score
// and a new maximum cannot pass each other's check. change returns the exam as it is afterwards.
func (s *Service) changeExam(
	ctx context.Context, examID uuid.UUID,
	change func(queries *store.Queries, exam store.Exam, roster []store.ListExamRosterRow) (store.Exam, error),
) (api.ExamDetail, error) {
	var detail api.ExamDetail
	err := s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		exam, err := requireExam(ctx, queries, examID)
		if err != nil {
			return err
		}
		if exam, err = queries.LockExam(ctx, store.LockExamParams{CourseID: exam.CourseID, ID: exam.ID}); err != nil {
			return problem.NotFoundIfNoRows(err, "exam")
		}
		roster, err := listRoster(ctx, queries, exam)
		if err != nil {
			return err
		}
		if exam, err = change(queries, exam, roster); err != nil {
			return err
		}
		if detail, err = loadDetail(ctx, queries, exam); err != nil {
			return err
		}
		return publishChange(ctx, queries, exam)
	})
	return detail, err
}

// requireExam returns examID if the caller is an admin or a teacher of its group.
func requireExam(ctx context.Context, queries *store.Queries, examID uuid.UUID) (store.Exam, error) {
	member, err := access.RequireStaff(ctx)
	if err != nil {
		return store.Exam{}, err
	}
	exam, err := queries.GetExam(ctx, store.GetExamParams{CourseID: member.Course.ID, ID: examID})
	if err != nil {
		return store.Exam{}, problem.NotFoundIfNoRows(err, "exam")
	}
	_, err = access.RequireGroupStaff(ctx, queries, exam.GroupID)
	return exam, err
}

func publishChange(ctx context.Context, queries *store.Queries, exam store.Exam) error {
	return realtime.Publish(ctx, queries, realtime.Event{CourseID: exam.CourseID, Topic: realtime.TopicLessons, GroupID: &exam.GroupID})
}
