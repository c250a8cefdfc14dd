package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) ListSalaries(ctx context.Context, request api.ListSalariesRequestObject) (api.ListSalariesResponseObject, error) {
	list, err := s.Salaries.ListSalaries(ctx, request.Params.Month)
	return api.ListSalaries200JSONResponse(list), err
}

func (s *Server) GetSalaryBreakdown(ctx context.Context, request api.GetSalaryBreakdownRequestObject) (api.GetSalaryBreakdownResponseObject, error) {
	breakdown, err := s.Salaries.GetBreakdown(ctx, request.ID, request.Params.Month)
	return api.GetSalaryBreakdown200JSONResponse(breakdown), err
}

func (s *Server) ListSalaryEntries(ctx context.Context, request api.ListSalaryEntriesRequestObject) (api.ListSalaryEntriesResponseObject, error) {
	page, err := s.Salaries.ListEntries(ctx, request.ID, request.Params)
	return api.ListSalaryEntries200JSONResponse(page), err
}

func (s *Server) GetOwnSalary(ctx context.Context, request api.GetOwnSalaryRequestObject) (api.GetOwnSalaryResponseObject, error) {
	statement, err := s.Salaries.GetOwnSalary(ctx, request.Params.Month)
	return api.GetOwnSalary200JSONResponse(statement), err
}

func (s *Server) RecordPayout(ctx context.Context, request api.RecordPayoutRequestObject) (api.RecordPayoutResponseObject, error) {
	payout, err := s.Salaries.RecordPayout(ctx, *request.Body)
	return api.RecordPayout201JSONResponse(payout), err
}

func (s *Server) GetPayoutByClientID(ctx context.Context, request api.GetPayoutByClientIDRequestObject) (api.GetPayoutByClientIDResponseObject, error) {
	payout, err := s.Salaries.GetPayoutByClientID(ctx, request.ClientID)
	return api.GetPayoutByClientID200JSONResponse(payout), err
}

func (s *Server) VoidPayout(ctx context.Context, request api.VoidPayoutRequestObject) (api.VoidPayoutResponseObject, error) {
	payout, err := s.Salaries.VoidPayout(ctx, request.ID, request.Body.Reason)
	return api.VoidPayout200JSONResponse(payout), err
}
