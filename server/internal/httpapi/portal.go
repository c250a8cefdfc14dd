package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) GetPortalHome(ctx context.Context, request api.GetPortalHomeRequestObject) (api.GetPortalHomeResponseObject, error) {
	home, err := s.Portal.GetHome(ctx, request.ID)
	return api.GetPortalHome200JSONResponse(home), err
}

func (s *Server) GetPortalSchedule(ctx context.Context, request api.GetPortalScheduleRequestObject) (api.GetPortalScheduleResponseObject, error) {
	schedule, err := s.Portal.GetSchedule(ctx, request.ID, request.Params.WeekStart)
	return api.GetPortalSchedule200JSONResponse(schedule), err
}

func (s *Server) GetPortalProgress(ctx context.Context, request api.GetPortalProgressRequestObject) (api.GetPortalProgressResponseObject, error) {
	progress, err := s.Portal.GetProgress(ctx, request.ID, request.Params)
	return api.GetPortalProgress200JSONResponse(progress), err
}

func (s *Server) GetPortalStatement(ctx context.Context, request api.GetPortalStatementRequestObject) (api.GetPortalStatementResponseObject, error) {
	statement, err := s.Portal.GetStatement(ctx, request.ID)
	return api.GetPortalStatement200JSONResponse(statement), err
}

func (s *Server) GetPortalLesson(ctx context.Context, request api.GetPortalLessonRequestObject) (api.GetPortalLessonResponseObject, error) {
	lesson, err := s.Portal.GetLesson(ctx, request.ID)
	return api.GetPortalLesson200JSONResponse(lesson), err
}

func (s *Server) GetPortalReceipt(ctx context.Context, request api.GetPortalReceiptRequestObject) (api.GetPortalReceiptResponseObject, error) {
	receipt, err := s.Portal.GetReceipt(ctx, request.ID)
	return api.GetPortalReceipt200JSONResponse(receipt), err
}
