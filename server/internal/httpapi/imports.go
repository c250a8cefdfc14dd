package httpapi

import (
	"context"

	"classtally/server/api"
)

func (s *Server) PreviewImport(ctx context.Context, request api.PreviewImportRequestObject) (api.PreviewImportResponseObject, error) {
	preview, err := s.Imports.PreviewImport(ctx, request.Body)
	return api.PreviewImport200JSONResponse(preview), err
}

func (s *Server) ImportStudents(ctx context.Context, request api.ImportStudentsRequestObject) (api.ImportStudentsResponseObject, error) {
	totals, err := s.Imports.ImportStudents(ctx, request.Body)
	return api.ImportStudents200JSONResponse(totals), err
}

func (s *Server) GetImportTemplate(ctx context.Context, _ api.GetImportTemplateRequestObject) (api.GetImportTemplateResponseObject, error) {
	workbook, err := s.Imports.BuildTemplate(ctx)
	return api.GetImportTemplate200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: workbook}, err
}
