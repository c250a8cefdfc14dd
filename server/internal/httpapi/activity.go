package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) ListAuditLogs(ctx context.Context, request api.ListAuditLogsRequestObject) (api.ListAuditLogsResponseObject, error) {
	list, err := s.Activity.ListAuditLogs(ctx, request.Params)
	return api.ListAuditLogs200JSONResponse(list), err
}
