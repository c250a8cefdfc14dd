package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) ListGroups(ctx context.Context, request api.ListGroupsRequestObject) (api.ListGroupsResponseObject, error) {
	list, err := s.Groups.ListGroups(ctx, request.Params.Filter)
	return api.ListGroups200JSONResponse(list), err
}

func (s *Server) CreateGroup(ctx context.Context, request api.CreateGroupRequestObject) (api.CreateGroupResponseObject, error) {
	detail, err := s.Groups.SaveGroup(ctx, nil, *request.Body)
	return api.CreateGroup201JSONResponse(detail), err
}

func (s *Server) PreviewGroup(ctx context.Context, request api.PreviewGroupRequestObject) (api.PreviewGroupResponseObject, error) {
	preview, err := s.Groups.PreviewGroup(ctx, request.Params.GroupID, *request.Body)
	return api.PreviewGroup200JSONResponse(preview), err
}

func (s *Server) GetGroup(ctx context.Context, request api.GetGroupRequestObject) (api.GetGroupResponseObject, error) {
	detail, err := s.Groups.GetGroup(ctx, request.ID)
	return api.GetGroup200JSONResponse(detail), err
}

func (s *Server) UpdateGroup(ctx context.Context, request api.UpdateGroupRequestObject) (api.UpdateGroupResponseObject, error) {
	detail, err := s.Groups.SaveGroup(ctx, &request.ID, *request.Body)
	return api.UpdateGroup200JSONResponse(detail), err
}

func (s *Server) ArchiveGroup(ctx context.Context, request api.ArchiveGroupRequestObject) (api.ArchiveGroupResponseObject, error) {
	detail, err := s.Groups.ArchiveGroup(ctx, request.ID)
	return api.ArchiveGroup200JSONResponse(detail), err
}

func (s *Server) RestoreGroup(ctx context.Context, request api.RestoreGroupRequestObject) (api.RestoreGroupResponseObject, error) {
	detail, err := s.Groups.RestoreGroup(ctx, request.ID)
	return api.RestoreGroup200JSONResponse(detail), err
}

func (s *Server) ListTeachingGroups(ctx context.Context, _ api.ListTeachingGroupsRequestObject) (api.ListTeachingGroupsResponseObject, error) {
	list, err := s.Groups.ListTeachingGroups(ctx)
	return api.ListTeachingGroups200JSONResponse(list), err
}

func (s *Server) GetTeachingGroup(ctx context.Context, request api.GetTeachingGroupRequestObject) (api.GetTeachingGroupResponseObject, error) {
	detail, err := s.Groups.GetTeachingGroup(ctx, request.ID)
	return api.GetTeachingGroup200JSONResponse(detail), err
}
