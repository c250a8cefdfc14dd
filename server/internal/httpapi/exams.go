package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) ListExams(ctx context.Context, request api.ListExamsRequestObject) (api.ListExamsResponseObject, error) {
	list, err := s.Exams.ListExams(ctx, request.ID)
	return api.ListExams200JSONResponse(list), err
}

func (s *Server) CreateExam(ctx context.Context, request api.CreateExamRequestObject) (api.CreateExamResponseObject, error) {
	detail, err := s.Exams.CreateExam(ctx, request.ID, *request.Body)
	return api.CreateExam201JSONResponse(detail), err
}

func (s *Server) GetExam(ctx context.Context, request api.GetExamRequestObject) (api.GetExamResponseObject, error) {
	detail, err := s.Exams.GetExam(ctx, request.ID)
	return api.GetExam200JSONResponse(detail), err
}

func (s *Server) UpdateExam(ctx context.Context, request api.UpdateExamRequestObject) (api.UpdateExamResponseObject, error) {
	detail, err := s.Exams.UpdateExam(ctx, request.ID, *request.Body)
	return api.UpdateExam200JSONResponse(detail), err
}

func (s *Server) DeleteExam(ctx context.Context, request api.DeleteExamRequestObject) (api.DeleteExamResponseObject, error) {
	return api.DeleteExam204Response{}, s.Exams.DeleteExam(ctx, request.ID)
}

func (s *Server) SaveExamScores(ctx context.Context, request api.SaveExamScoresRequestObject) (api.SaveExamScoresResponseObject, error) {
	detail, err := s.Exams.SaveScores(ctx, request.ID, *request.Body)
	return api.SaveExamScores200JSONResponse(detail), err
}
