package httpapi

import (
	"context"
	"net/url"
	"strings"

	"classtally/server/api"
	"classtally/server/internal/report"
)

func (s *Server) PreviewReport(ctx context.Context, request api.PreviewReportRequestObject) (api.PreviewReportResponseObject, error) {
	preview, err := s.Reports.PreviewReport(ctx, request.Type, request.Params)
	return api.PreviewReport200JSONResponse(preview), err
}

func (s *Server) ExportReport(ctx context.Context, request api.ExportReportRequestObject) (api.ExportReportResponseObject, error) {
	file, err := s.Reports.ExportReport(ctx, request.Type, *request.Body)
	return api.ExportReport200ApplicationResponse{DocumentFileApplicationResponse: toFileResponse(file)}, err
}

func (s *Server) ExportStatement(ctx context.Context, request api.ExportStatementRequestObject) (api.ExportStatementResponseObject, error) {
	file, err := s.Reports.ExportStatement(ctx, request.ID, *request.Body)
	return api.ExportStatement200ApplicationResponse{DocumentFileApplicationResponse: toFileResponse(file)}, err
}

func (s *Server) ExportPortalStatement(ctx context.Context, request api.ExportPortalStatementRequestObject) (api.ExportPortalStatementResponseObject, error) {
	file, err := s.Reports.ExportPortalStatement(ctx, request.ID, *request.Body)
	return api.ExportPortalStatement200ApplicationResponse{DocumentFileApplicationResponse: toFileResponse(file)}, err
}

func (s *Server) ExportPayslip(ctx context.Context, request api.ExportPayslipRequestObject) (api.ExportPayslipResponseObject, error) {
	file, err := s.Reports.ExportPayslip(ctx, request.ID, *request.Body)
	return api.ExportPayslip200ApplicationResponse{DocumentFileApplicationResponse: toFileResponse(file)}, err
}

// toFileResponse returns a response that closes the file's content once it is sent.
func toFileResponse(file report.File) api.DocumentFileApplicationResponse {
	encodedName := strings.ReplaceAll(url.QueryEscape(file.Name), "+", "%20")
	return api.DocumentFileApplicationResponse{
		Body:          file.Content,
		ContentType:   file.ContentType,
		ContentLength: file.SizeBytes,
		Headers:       api.DocumentFileResponseHeaders{ContentDisposition: "attachment; filename*=UTF-8''" + encodedName},
	}
}
