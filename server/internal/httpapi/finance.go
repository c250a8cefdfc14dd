package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) ListPayments(ctx context.Context, request api.ListPaymentsRequestObject) (api.ListPaymentsResponseObject, error) {
	list, err := s.Finance.ListPayments(ctx, request.Params)
	return api.ListPayments200JSONResponse(list), err
}

func (s *Server) GetPayment(ctx context.Context, request api.GetPaymentRequestObject) (api.GetPaymentResponseObject, error) {
	payment, err := s.Finance.GetPayment(ctx, request.ID)
	return api.GetPayment200JSONResponse(payment), err
}

func (s *Server) GetRefund(ctx context.Context, request api.GetRefundRequestObject) (api.GetRefundResponseObject, error) {
	refund, err := s.Finance.GetRefund(ctx, request.ID)
	return api.GetRefund200JSONResponse(refund), err
}

func (s *Server) GetFinanceCharts(ctx context.Context, request api.GetFinanceChartsRequestObject) (api.GetFinanceChartsResponseObject, error) {
	charts, err := s.Finance.GetCharts(ctx, request.Params.Month)
	return api.GetFinanceCharts200JSONResponse(charts), err
}

func (s *Server) ListDebts(ctx context.Context, request api.ListDebtsRequestObject) (api.ListDebtsResponseObject, error) {
	list, err := s.Finance.ListDebts(ctx, request.Params)
	return api.ListDebts200JSONResponse(list), err
}

func (s *Server) ListCarriedDebts(ctx context.Context, request api.ListCarriedDebtsRequestObject) (api.ListCarriedDebtsResponseObject, error) {
	list, err := s.Finance.ListCarriedDebts(ctx, request.Params)
	return api.ListCarriedDebts200JSONResponse(list), err
}

func (s *Server) GetDebtReminder(ctx context.Context, request api.GetDebtReminderRequestObject) (api.GetDebtReminderResponseObject, error) {
	reminder, err := s.Finance.GetDebtReminder(ctx, request.ID)
	return api.GetDebtReminder200JSONResponse(reminder), err
}

func (s *Server) RecordDebtReminder(ctx context.Context, request api.RecordDebtReminderRequestObject) (api.RecordDebtReminderResponseObject, error) {
	return api.RecordDebtReminder204Response{}, s.Finance.RecordDebtReminder(ctx, request.ID)
}
