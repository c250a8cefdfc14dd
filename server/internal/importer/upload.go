package importer

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"slices"
	"sync"

	"github.com/bojanz/currency"
	"github.com/getkin/kin-openapi/openapi3"

	"classtally/server/api"
	"classtally/server/internal/importer/roster"
	"classtally/server/internal/importer/spreadsheet"
	"classtally/server/internal/money"
	"classtally/server/internal/problem"
)

// parsedFile is an upload, read as the admin's options say.
type parsedFile struct {
	options     api.ImportOptions
	table       spreadsheet.Table
	layout      roster.Layout
	records     []roster.Record
	skippedRows []roster.SkippedRow
}

func (s *Service) parseUpload(ctx context.Context, body *multipart.Reader, currencyCode string) (parsedFile, error) {
	content, options, err := readParts(body)
	if err != nil {
		return parsedFile{}, toProblem(err)
	}
	if err := s.fileSlots.Acquire(ctx, 1); err != nil {
		return parsedFile{}, err
	}
	defer s.fileSlots.Release(1)
	file, err := parseFile(content, options, currencyCode)
	return file, toProblem(err)
}

// readParts reads a body whose size the HTTP layer has limited.
func readParts(body *multipart.Reader) (content []byte, options api.ImportOptions, err error) {
	for {
		part, err := body.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, options, newUploadError(err)
		}
		value, err := io.ReadAll(part)
		if err != nil {
			return nil, options, newUploadError(err)
		}
		switch part.FormName() {
		case "file":
			content = value
		case "options":
			if options, err = decodeOptions(value); err != nil {
				return nil, options, err
			}
		}
	}
	if content == nil {
		return nil, options, problem.Invalid("file", "Choose a file to import", "multipart body has no part named file")
	}
	return content, options, nil
}

func newUploadError(cause error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](cause); isTooLarge {
		return spreadsheet.ErrFileTooLarge
	}
	return problem.Invalid("file", "The file did not arrive whole. Try again.", "read multipart body: "+cause.Error())
}

var loadContract = sync.OnceValues(api.GetSpec)

// decodeOptions checks the options against the contract, which the HTTP layer does not do for the
// parts of an upload.
func decodeOptions(encoded []byte) (options api.ImportOptions, err error) {
	contract, err := loadContract()
	if err != nil {
		return options, err
	}
	var document any
	err = errors.Join(json.Unmarshal(encoded, &document), json.Unmarshal(encoded, &options))
	if err == nil {
		err = contract.Components.Schemas["ImportOptions"].Value.VisitJSON(document, openapi3.FailFast())
	}
	if err != nil {
		return options, problem.Invalid("options", "Choose the file again", "options does not match the schema ImportOptions")
	}
	return options, nil
}

func parseFile(content []byte, options api.ImportOptions, currencyCode string) (file parsedFile, err error) {
	choice := roster.LayoutChoice{HeaderRowNumber: options.HeaderRowNumber}
	for _, field := range options.Fields {
		if field != api.ImportFieldIgnored && slices.Contains(choice.Fields, roster.Field(field)) {
			return file, problem.Invalid("fields", "Two columns have the same meaning", fmt.Sprintf("fields repeats %s", field))
		}
		choice.Fields = append(choice.Fields, roster.Field(field))
	}

	file.options = options
	file.table, err = spreadsheet.Read(content, spreadsheet.Options{SheetName: options.SheetName, ScoreSheet: roster.ScoreSheet})
	if err != nil {
		return file, err
	}
	// An empty sheet that the admin chose is previewed, so that they can choose another.
	if len(file.table.Rows) == 0 && options.SheetName == "" {
		return file, spreadsheet.NewFileError("This file is empty.", "table has no rows")
	}
	file.layout = roster.ResolveLayout(file.table, choice)
	if file.layout.HasName() {
		file.records, file.skippedRows, err = roster.ParseRecords(file.table, file.layout,
			roster.RecordOptions{Currency: describeCurrency(currencyCode), IsDebtNegative: options.IsDebtNegative})
	}
	return file, err
}

// symbolLocales cover the ways in which spreadsheets in the supported header languages write a
// currency, such as $ and US$.
var symbolLocales = []string{"en", "en-001", "az", "tr", "ru", "de", "es", "fr"}

func describeCurrency(code string) roster.Currency {
	symbols := []string{money.GetSymbol(code)}
	// The first two letters of an ISO 4217 code are its country, where CAD or MXN is a plain $.
	for _, locale := range symbolLocales {
		for _, localeID := range []string{locale, locale + "-" + code[:2]} {
			if symbol, ok := currency.GetSymbol(code, currency.NewLocale(localeID)); ok && !slices.Contains(symbols, symbol) {
				symbols = append(symbols, symbol)
			}
		}
	}
	return roster.Currency{Code: code, Symbols: symbols, MinorUnitDigits: money.GetMinorUnitDigits(code)}
}

// toProblem converts the refusal of a file, and returns any other err unchanged.
func toProblem(err error) error {
	fileError, isFileError := errors.AsType[*spreadsheet.FileError](err)
	switch {
	case !isFileError:
		return err
	case errors.Is(err, spreadsheet.ErrFileTooLarge), errors.Is(err, spreadsheet.ErrTooManyRows), errors.Is(err, spreadsheet.ErrWorkbookTooLarge):
		return problem.TooLarge(fileError.Message, fileError.Detail)
	default:
		return problem.Unprocessable("file_unreadable", fileError.Message, fileError.Detail)
	}
}
