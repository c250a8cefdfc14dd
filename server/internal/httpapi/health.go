package httpapi

import (
	"context"
	"time"

	"classtally/server/api"
	"classtally/server/internal/problem"
)

const readinessTimeout = 2 * time.Second

func (s *Server) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness204Response{}, nil
}

func (s *Server) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if s.DB.Pool.Ping(ctx) != nil {
		return nil, problem.Unavailable("The server isn't ready. Try again.", "PostgreSQL is unreachable")
	}
	return api.GetReadiness204Response{}, nil
}
