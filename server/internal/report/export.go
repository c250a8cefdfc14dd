package report

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"classtally/server/api"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
	"classtally/server/internal/report/document"
	"classtally/server/internal/report/pdf"
	"classtally/server/internal/report/xlsx"
)

const (
	// maxConcurrentExportCount, with the row limits, bounds the memory of a replica's exports.
	maxConcurrentExportCount = 2
	exportSlotTimeout        = 30 * time.Second
)

type format struct {
	label       string
	contentType string
	maxRowCount int
	render      func(ctx context.Context, doc document.Document, output io.Writer) error
}

var formats = map[api.DocumentFormat]format{
	api.DocumentFormatPdf: {label: "A PDF", contentType: "application/pdf", maxRowCount: 20_000, render: pdf.Render},
	api.DocumentFormatXlsx: {
		label: "An Excel file", contentType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
		maxRowCount: 500_000, render: xlsx.Render,
	},
}

// exportDocument loads a document from one snapshot of the database and renders it. It waits for
// its turn before it takes a connection, and returns the connection before it renders.
func (s *Service) exportDocument(
	ctx context.Context, options api.DocumentInput, loadDocument func(queries *store.Queries) (document.Document, error),
) (File, error) {
	select {
	case s.exportSlots <- struct{}{}:
		defer func() { <-s.exportSlots }()
	case <-ctx.Done():
		return File{}, ctx.Err()
	case <-time.After(exportSlotTimeout):
		return File{}, problem.Unavailable("Other reports are being prepared. Try again in a minute.",
			fmt.Sprintf("no export slot became free within %s", exportSlotTimeout))
	}

	var doc document.Document
	err := s.db.RunInSnapshot(ctx, func(queries *store.Queries) (err error) {
		doc, err = loadDocument(queries)
		return err
	})
	if err != nil {
		return File{}, err
	}
	rowCount := 0
	for _, table := range doc.Tables {
		rowCount += table.RowCount
	}
	if err := checkRowLimit(options.Format, rowCount); err != nil {
		return File{}, err
	}
	if options.Locale != nil {
		doc.Locale = *options.Locale
	}

	format := formats[options.Format]
	file, err := writeFile(buildFileName(doc.Name, string(options.Format)), format.contentType, func(output io.Writer) error {
		return format.render(ctx, doc, output)
	})
	if unsupported, isUnsupported := errors.AsType[*pdf.UnsupportedTextError](err); isUnsupported {
		title := fmt.Sprintf("A PDF can't show the letters in “%s”. The Excel file shows them correctly.", problem.Abbreviate(unsupported.Text))
		return File{}, problem.Unprocessable("pdf_unsupported_script", title, unsupported.Error())
	}
	return file, err
}

func checkRowLimit(documentFormat api.DocumentFormat, rowCount int) error {
	format := formats[documentFormat]
	if rowCount <= format.maxRowCount {
		return nil
	}
	advice := "Choose a shorter period or one group."
	if rowCount <= formats[api.DocumentFormatXlsx].maxRowCount {
		advice = "Choose a shorter period or one group, or export as Excel."
	}
	title := message.NewPrinter(language.English).Sprintf("%s holds up to %d rows, and this report needs %d. %s",
		format.label, format.maxRowCount, rowCount, advice)
	return problem.Unprocessable("report_too_large", title,
		fmt.Sprintf("row count %d exceeds the limit %d of format %s", rowCount, format.maxRowCount, documentFormat))
}
