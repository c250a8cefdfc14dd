package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) PreviewPayment(ctx context.Context, request api.PreviewPaymentRequestObject) (api.PreviewPaymentResponseObject, error) {
	result, err := s.Billing.PreviewPayment(ctx, *request.Body)
	return api.PreviewPayment200JSONResponse(result), err
}

func (s *Server) RecordPayment(ctx context.Context, request api.RecordPaymentRequestObject) (api.RecordPaymentResponseObject, error) {
	result, err := s.Billing.RecordPayment(ctx, *request.Body)
	return api.RecordPayment201JSONResponse(result), err
}

func (s *Server) FindPayment(ctx context.Context, request api.FindPaymentRequestObject) (api.FindPaymentResponseObject, error) {
	result, err := s.Billing.FindPayment(ctx, request.ClientID)
	return api.FindPayment200JSONResponse(result), err
}

func (s *Server) VoidPayment(ctx context.Context, request api.VoidPaymentRequestObject) (api.VoidPaymentResponseObject, error) {
	effect, err := s.Billing.VoidPayment(ctx, request.ID, *request.Body)
	return api.VoidPayment200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}

func (s *Server) UpdatePaymentSplit(ctx context.Context, request api.UpdatePaymentSplitRequestObject) (api.UpdatePaymentSplitResponseObject, error) {
	effect, err := s.Billing.UpdatePaymentSplit(ctx, request.ID, *request.Body)
	return api.UpdatePaymentSplit200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}

func (s *Server) RecordRefund(ctx context.Context, request api.RecordRefundRequestObject) (api.RecordRefundResponseObject, error) {
	result, err := s.Billing.RecordRefund(ctx, *request.Body)
	return api.RecordRefund200JSONResponse(result), err
}

func (s *Server) FindRefund(ctx context.Context, request api.FindRefundRequestObject) (api.FindRefundResponseObject, error) {
	result, err := s.Billing.FindRefund(ctx, request.ClientID)
	return api.FindRefund200JSONResponse(result), err
}

func (s *Server) VoidRefund(ctx context.Context, request api.VoidRefundRequestObject) (api.VoidRefundResponseObject, error) {
	effect, err := s.Billing.VoidRefund(ctx, request.ID, *request.Body)
	return api.VoidRefund200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}

func (s *Server) ListStudentCharges(ctx context.Context, request api.ListStudentChargesRequestObject) (api.ListStudentChargesResponseObject, error) {
	result, err := s.Billing.ListStudentCharges(ctx, request.ID)
	return api.ListStudentCharges200JSONResponse(result), err
}

func (s *Server) GetCharge(ctx context.Context, request api.GetChargeRequestObject) (api.GetChargeResponseObject, error) {
	result, err := s.Billing.GetCharge(ctx, request.ID)
	return api.GetCharge200JSONResponse(result), err
}

func (s *Server) CreateCharge(ctx context.Context, request api.CreateChargeRequestObject) (api.CreateChargeResponseObject, error) {
	effect, err := s.Billing.CreateCharge(ctx, *request.Body)
	return api.CreateCharge200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}

func (s *Server) AdjustCharge(ctx context.Context, request api.AdjustChargeRequestObject) (api.AdjustChargeResponseObject, error) {
	effect, err := s.Billing.AdjustCharge(ctx, request.ID, *request.Body)
	return api.AdjustCharge200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}

func (s *Server) WriteOffCharge(ctx context.Context, request api.WriteOffChargeRequestObject) (api.WriteOffChargeResponseObject, error) {
	effect, err := s.Billing.WriteOffCharge(ctx, request.ID, *request.Body)
	return api.WriteOffCharge200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}

func (s *Server) QuoteEnrollment(ctx context.Context, request api.QuoteEnrollmentRequestObject) (api.QuoteEnrollmentResponseObject, error) {
	result, err := s.Billing.QuoteEnrollment(ctx, *request.Body)
	return api.QuoteEnrollment200JSONResponse(result), err
}

func (s *Server) CreateEnrollment(ctx context.Context, request api.CreateEnrollmentRequestObject) (api.CreateEnrollmentResponseObject, error) {
	effect, err := s.Billing.CreateEnrollment(ctx, *request.Body)
	return api.CreateEnrollment200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}

func (s *Server) EndEnrollment(ctx context.Context, request api.EndEnrollmentRequestObject) (api.EndEnrollmentResponseObject, error) {
	effect, err := s.Billing.EndEnrollment(ctx, request.ID, *request.Body)
	return api.EndEnrollment200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}

func (s *Server) TransferEnrollment(ctx context.Context, request api.TransferEnrollmentRequestObject) (api.TransferEnrollmentResponseObject, error) {
	effect, err := s.Billing.TransferEnrollment(ctx, request.ID, *request.Body)
	return api.TransferEnrollment200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}

func (s *Server) UpdateEnrollmentDates(ctx context.Context, request api.UpdateEnrollmentDatesRequestObject) (api.UpdateEnrollmentDatesResponseObject, error) {
	effect, err := s.Billing.UpdateEnrollmentDates(ctx, request.ID, *request.Body)
	return api.UpdateEnrollmentDates200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}

func (s *Server) FreezeMonth(ctx context.Context, request api.FreezeMonthRequestObject) (api.FreezeMonthResponseObject, error) {
	effect, err := s.Billing.FreezeMonth(ctx, request.ID, *request.Body)
	return api.FreezeMonth200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}

func (s *Server) UnfreezeMonth(ctx context.Context, request api.UnfreezeMonthRequestObject) (api.UnfreezeMonthResponseObject, error) {
	effect, err := s.Billing.UnfreezeMonth(ctx, request.ID, *request.Body)
	return api.UnfreezeMonth200JSONResponse{LedgerEffectJSONResponse: api.LedgerEffectJSONResponse(effect)}, err
}
