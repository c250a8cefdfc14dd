package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) SearchStudents(ctx context.Context, request api.SearchStudentsRequestObject) (api.SearchStudentsResponseObject, error) {
	page, err := s.Students.SearchStudents(ctx, request.Params)
	return api.SearchStudents200JSONResponse(page), err
}

func (s *Server) GetStudent(ctx context.Context, request api.GetStudentRequestObject) (api.GetStudentResponseObject, error) {
	detail, err := s.Students.GetStudent(ctx, request.ID)
	return api.GetStudent200JSONResponse(detail), err
}

func (s *Server) CreateStudent(ctx context.Context, request api.CreateStudentRequestObject) (api.CreateStudentResponseObject, error) {
	detail, err := s.Students.CreateStudent(ctx, *request.Body)
	return api.CreateStudent201JSONResponse(detail), err
}

func (s *Server) UpdateStudent(ctx context.Context, request api.UpdateStudentRequestObject) (api.UpdateStudentResponseObject, error) {
	detail, err := s.Students.UpdateStudent(ctx, request.ID, *request.Body)
	return api.UpdateStudent200JSONResponse(detail), err
}

func (s *Server) PreviewStudent(ctx context.Context, request api.PreviewStudentRequestObject) (api.PreviewStudentResponseObject, error) {
	effect, err := s.Students.PreviewStudent(ctx, *request.Body)
	return api.PreviewStudent200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}

func (s *Server) ArchiveStudent(ctx context.Context, request api.ArchiveStudentRequestObject) (api.ArchiveStudentResponseObject, error) {
	effect, err := s.Students.ArchiveStudent(ctx, request.ID, *request.Body)
	return api.ArchiveStudent200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}

func (s *Server) RestoreStudent(ctx context.Context, request api.RestoreStudentRequestObject) (api.RestoreStudentResponseObject, error) {
	effect, err := s.Students.RestoreStudent(ctx, request.ID, *request.Body)
	return api.RestoreStudent200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}

func (s *Server) GetStatement(ctx context.Context, request api.GetStatementRequestObject) (api.GetStatementResponseObject, error) {
	statement, err := s.Statements.GetStatement(ctx, request.ID)
	return api.GetStatement200JSONResponse(statement), err
}
