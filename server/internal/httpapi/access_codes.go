package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) ListAccessCodes(ctx context.Context, request api.ListAccessCodesRequestObject) (api.ListAccessCodesResponseObject, error) {
	page, err := s.AccessCodes.ListCodes(ctx, request.Params)
	return api.ListAccessCodes200JSONResponse(page), err
}

func (s *Server) CreateAccessCode(ctx context.Context, request api.CreateAccessCodeRequestObject) (api.CreateAccessCodeResponseObject, error) {
	issued, err := s.AccessCodes.CreateCode(ctx, *request.Body)
	return api.CreateAccessCode201JSONResponse(issued), err
}

func (s *Server) RevokeAccessCode(ctx context.Context, request api.RevokeAccessCodeRequestObject) (api.RevokeAccessCodeResponseObject, error) {
	return api.RevokeAccessCode204Response{}, s.AccessCodes.RevokeCode(ctx, request.ID)
}

func (s *Server) ReplaceAccessCode(ctx context.Context, request api.ReplaceAccessCodeRequestObject) (api.ReplaceAccessCodeResponseObject, error) {
	issued, err := s.AccessCodes.ReplaceCode(ctx, request.ID)
	return api.ReplaceAccessCode201JSONResponse(issued), err
}

func (s *Server) GetGroupAccessCodes(ctx context.Context, request api.GetGroupAccessCodesRequestObject) (api.GetGroupAccessCodesResponseObject, error) {
	group, err := s.AccessCodes.GetGroupCodes(ctx, request.ID)
	return api.GetGroupAccessCodes200JSONResponse(group), err
}

func (s *Server) CreateGroupAccessCodes(ctx context.Context, request api.CreateGroupAccessCodesRequestObject) (api.CreateGroupAccessCodesResponseObject, error) {
	issued, err := s.AccessCodes.CreateGroupCodes(ctx, request.ID, *request.Body)
	return api.CreateGroupAccessCodes201JSONResponse(issued), err
}
