package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) GetSyllabus(ctx context.Context, request api.GetSyllabusRequestObject) (api.GetSyllabusResponseObject, error) {
	syllabus, err := s.Syllabus.GetSyllabus(ctx, request.ID)
	return api.GetSyllabus200JSONResponse(syllabus), err
}

func (s *Server) AddSyllabusTopics(ctx context.Context, request api.AddSyllabusTopicsRequestObject) (api.AddSyllabusTopicsResponseObject, error) {
	syllabus, err := s.Syllabus.AddTopics(ctx, request.ID, *request.Body)
	return api.AddSyllabusTopics200JSONResponse(syllabus), err
}

func (s *Server) ReorderSyllabus(ctx context.Context, request api.ReorderSyllabusRequestObject) (api.ReorderSyllabusResponseObject, error) {
	syllabus, err := s.Syllabus.ReorderTopics(ctx, request.ID, *request.Body)
	return api.ReorderSyllabus200JSONResponse(syllabus), err
}

func (s *Server) RenameSyllabusTopic(ctx context.Context, request api.RenameSyllabusTopicRequestObject) (api.RenameSyllabusTopicResponseObject, error) {
	syllabus, err := s.Syllabus.RenameTopic(ctx, request.ID, *request.Body)
	return api.RenameSyllabusTopic200JSONResponse(syllabus), err
}

func (s *Server) DeleteSyllabusTopic(ctx context.Context, request api.DeleteSyllabusTopicRequestObject) (api.DeleteSyllabusTopicResponseObject, error) {
	syllabus, err := s.Syllabus.DeleteTopic(ctx, request.ID)
	return api.DeleteSyllabusTopic200JSONResponse(syllabus), err
}
