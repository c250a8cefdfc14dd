package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) ListTeachers(ctx context.Context, _ api.ListTeachersRequestObject) (api.ListTeachersResponseObject, error) {
	list, err := s.Teachers.ListTeachers(ctx)
	return api.ListTeachers200JSONResponse(list), err
}

func (s *Server) InviteTeacher(ctx context.Context, request api.InviteTeacherRequestObject) (api.InviteTeacherResponseObject, error) {
	invitation, err := s.Teachers.InviteTeacher(ctx, *request.Body)
	return api.InviteTeacher201JSONResponse(invitation), err
}

func (s *Server) GetTeacher(ctx context.Context, request api.GetTeacherRequestObject) (api.GetTeacherResponseObject, error) {
	detail, err := s.Teachers.GetTeacher(ctx, request.ID)
	return api.GetTeacher200JSONResponse(detail), err
}

func (s *Server) UpdateTeacher(ctx context.Context, request api.UpdateTeacherRequestObject) (api.UpdateTeacherResponseObject, error) {
	detail, err := s.Teachers.UpdateTeacher(ctx, request.ID, *request.Body)
	return api.UpdateTeacher200JSONResponse(detail), err
}

func (s *Server) ResendTeacherInvitation(ctx context.Context, request api.ResendTeacherInvitationRequestObject) (api.ResendTeacherInvitationResponseObject, error) {
	invitation, err := s.Teachers.ResendInvitation(ctx, request.ID)
	return api.ResendTeacherInvitation200JSONResponse(invitation), err
}

func (s *Server) DeactivateTeacher(ctx context.Context, request api.DeactivateTeacherRequestObject) (api.DeactivateTeacherResponseObject, error) {
	detail, err := s.Teachers.DeactivateTeacher(ctx, request.ID)
	return api.DeactivateTeacher200JSONResponse(detail), err
}

func (s *Server) ReactivateTeacher(ctx context.Context, request api.ReactivateTeacherRequestObject) (api.ReactivateTeacherResponseObject, error) {
	detail, err := s.Teachers.ReactivateTeacher(ctx, request.ID)
	return api.ReactivateTeacher200JSONResponse(detail), err
}
