package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) ListLessons(ctx context.Context, request api.ListLessonsRequestObject) (api.ListLessonsResponseObject, error) {
	page, err := s.Lessons.ListLessons(ctx, request.Params)
	return api.ListLessons200JSONResponse(page), err
}

func (s *Server) ListLessonDays(ctx context.Context, request api.ListLessonDaysRequestObject) (api.ListLessonDaysResponseObject, error) {
	days, err := s.Lessons.ListLessonDays(ctx, request.Params)
	return api.ListLessonDays200JSONResponse(days), err
}

func (s *Server) ListOverdueLessons(ctx context.Context, request api.ListOverdueLessonsRequestObject) (api.ListOverdueLessonsResponseObject, error) {
	page, err := s.Lessons.ListOverdueLessons(ctx, request.Params)
	return api.ListOverdueLessons200JSONResponse(page), err
}

func (s *Server) ListGroupLessons(ctx context.Context, request api.ListGroupLessonsRequestObject) (api.ListGroupLessonsResponseObject, error) {
	page, err := s.Lessons.ListGroupLessons(ctx, request.ID, request.Params)
	return api.ListGroupLessons200JSONResponse(page), err
}

func (s *Server) GetLesson(ctx context.Context, request api.GetLessonRequestObject) (api.GetLessonResponseObject, error) {
	lesson, err := s.Lessons.GetLesson(ctx, request.ID)
	return api.GetLesson200JSONResponse(lesson), err
}

func (s *Server) GetLessonAgenda(ctx context.Context, request api.GetLessonAgendaRequestObject) (api.GetLessonAgendaResponseObject, error) {
	agenda, err := s.Lessons.GetAgenda(ctx, request.Params.WeekOf)
	return api.GetLessonAgenda200JSONResponse(agenda), err
}

func (s *Server) CreateLesson(ctx context.Context, request api.CreateLessonRequestObject) (api.CreateLessonResponseObject, error) {
	lesson, err := s.Lessons.CreateLesson(ctx, *request.Body)
	return api.CreateLesson201JSONResponse(lesson), err
}

func (s *Server) StartLesson(ctx context.Context, request api.StartLessonRequestObject) (api.StartLessonResponseObject, error) {
	return api.StartLesson204Response{}, s.Lessons.StartLesson(ctx, request.ID, *request.Body)
}

func (s *Server) FinishLesson(ctx context.Context, request api.FinishLessonRequestObject) (api.FinishLessonResponseObject, error) {
	return api.FinishLesson204Response{}, s.Lessons.FinishLesson(ctx, request.ID, *request.Body)
}

func (s *Server) SyncAttendance(ctx context.Context, request api.SyncAttendanceRequestObject) (api.SyncAttendanceResponseObject, error) {
	results, err := s.Lessons.SyncAttendance(ctx, *request.Body)
	return api.SyncAttendance200JSONResponse(results), err
}

func (s *Server) CancelLesson(ctx context.Context, request api.CancelLessonRequestObject) (api.CancelLessonResponseObject, error) {
	return api.CancelLesson204Response{}, s.Lessons.CancelLesson(ctx, request.ID)
}

func (s *Server) RestoreLesson(ctx context.Context, request api.RestoreLessonRequestObject) (api.RestoreLessonResponseObject, error) {
	return api.RestoreLesson204Response{}, s.Lessons.RestoreLesson(ctx, request.ID)
}

func (s *Server) MoveLesson(ctx context.Context, request api.MoveLessonRequestObject) (api.MoveLessonResponseObject, error) {
	return api.MoveLesson204Response{}, s.Lessons.MoveLesson(ctx, request.ID, *request.Body)
}

func (s *Server) AssignLessonTeacher(ctx context.Context, request api.AssignLessonTeacherRequestObject) (api.AssignLessonTeacherResponseObject, error) {
	return api.AssignLessonTeacher204Response{}, s.Lessons.AssignLessonTeacher(ctx, request.ID, *request.Body)
}

func (s *Server) RecordLesson(ctx context.Context, request api.RecordLessonRequestObject) (api.RecordLessonResponseObject, error) {
	return api.RecordLesson204Response{}, s.Lessons.RecordLesson(ctx, request.ID, *request.Body)
}

func (s *Server) ListClosedRanges(ctx context.Context, _ api.ListClosedRangesRequestObject) (api.ListClosedRangesResponseObject, error) {
	ranges, err := s.Lessons.ListClosedRanges(ctx)
	return api.ListClosedRanges200JSONResponse(ranges), err
}

func (s *Server) CreateClosedRange(ctx context.Context, request api.CreateClosedRangeRequestObject) (api.CreateClosedRangeResponseObject, error) {
	closedRange, err := s.Lessons.CreateClosedRange(ctx, *request.Body)
	return api.CreateClosedRange201JSONResponse(closedRange), err
}

func (s *Server) DeleteClosedRange(ctx context.Context, request api.DeleteClosedRangeRequestObject) (api.DeleteClosedRangeResponseObject, error) {
	return api.DeleteClosedRange204Response{}, s.Lessons.DeleteClosedRange(ctx, request.ID)
}
