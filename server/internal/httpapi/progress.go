package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) GetStudentProgress(ctx context.Context, request api.GetStudentProgressRequestObject) (api.GetStudentProgressResponseObject, error) {
	progress, err := s.Progress.GetProgress(ctx, request.ID, request.Params)
	return api.GetStudentProgress200JSONResponse(progress), err
}
