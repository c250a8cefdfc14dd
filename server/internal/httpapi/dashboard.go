package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) GetDashboard(ctx context.Context, _ api.GetDashboardRequestObject) (api.GetDashboardResponseObject, error) {
	dashboard, err := s.Dashboard.GetDashboard(ctx)
	return api.GetDashboard200JSONResponse(dashboard), err
}
