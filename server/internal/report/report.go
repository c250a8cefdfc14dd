// Package report builds the five reports, student statements and payslips as documents, and
// returns them as previews or files.
package report

import (
	"context"
	"math"
	"slices"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
	"classtally/server/internal/report/document"
)

// Service implements the report operations.
type Service struct {
	db    *database.DB
	clock clock.Clock
	// exportSlots holds one element per running export.
	exportSlots chan struct{}
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock, exportSlots: make(chan struct{}, maxConcurrentExportCount)}
}

// definition describes one type of report.
type definition struct {
	name string
	// isOpenToTeachers lets a teacher run the report for their own groups.
	isOpenToTeachers bool
	// isMonthly widens the period to whole months.
	isMonthly        bool
	isPeriodOptional bool
	summarize        func(ctx context.Context, queries *store.Queries, scope scope) (summary, error)
}

var definitions = map[api.ReportType]definition{
	api.ReportTypeAttendance: {name: "Attendance", isOpenToTeachers: true, summarize: summarizeAttendance},
	api.ReportTypeGrades:     {name: "Grades", isOpenToTeachers: true, summarize: summarizeGrades},
	api.ReportTypePayments:   {name: "Payments", summarize: summarizePayments},
	api.ReportTypeDebts:      {name: "Debts", isMonthly: true, isPeriodOptional: true, summarize: summarizeDebts},
	api.ReportTypeSalaries:   {name: "Salaries", isMonthly: true, summarize: summarizeSalaries},
}

// summary is a report before its rows are loaded. It is cheap enough to be computed for a preview,
// and for a report that then turns out to be too large.
type summary struct {
	figures []document.Figure
	chart   document.Chart
	notes   []string
	// overview has a row per group of a journal. It precedes the other tables in a file, and
	// replaces them in the preview. It is nil when there is exactly one group, or no journal.
	overview *document.Table
	// rowCount is what the export limits apply to.
	rowCount int
	// loadTables returns the tables with at least rowLimit rows each, if they have as many. It
	// must be called in the transaction that computed the summary.
	loadTables func(ctx context.Context, rowLimit int) ([]document.Table, error)
}

// PreviewReport returns the figures, the chart and the first rows of a report. Teachers may
// preview attendance and grades, which then cover their own groups.
func (s *Service) PreviewReport(ctx context.Context, reportType api.ReportType, filter api.PreviewReportParams) (api.ReportPreview, error) {
	definition := definitions[reportType]
	scope, err := resolveScope(ctx, s.db.Queries, definition, filter)
	if err != nil {
		return api.ReportPreview{}, err
	}
	doc := s.newDocument(scope.course, definition.name+" report", scope.formatLabels()...)
	err = s.db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		summary, err := definition.summarize(ctx, queries, scope)
		if err != nil {
			return err
		}
		doc.Figures, doc.Chart = summary.figures, summary.chart
		if summary.overview != nil {
			doc.Tables = []document.Table{*summary.overview}
			return nil
		}
		doc.Tables, err = summary.loadTables(ctx, previewRowCount)
		return err
	})
	return buildPreview(doc), err
}

// ExportReport returns a report with every row. Teachers may export attendance and grades, which
// then cover their own groups.
func (s *Service) ExportReport(ctx context.Context, reportType api.ReportType, input api.ReportExportInput) (File, error) {
	definition := definitions[reportType]
	scope, err := resolveScope(ctx, s.db.Queries, definition, api.PreviewReportParams{From: input.From, To: input.To, GroupID: input.GroupID})
	if err != nil {
		return File{}, err
	}
	options := api.DocumentInput{Format: input.Format, Locale: input.Locale}
	return s.exportDocument(ctx, options, func(queries *store.Queries) (document.Document, error) {
		summary, err := definition.summarize(ctx, queries, scope)
		if err != nil {
			return document.Document{}, err
		}
		if err := checkRowLimit(input.Format, summary.rowCount); err != nil {
			return document.Document{}, err
		}
		doc := s.newDocument(scope.course, definition.name+" report", scope.formatLabels()...)
		doc.Name = joinNonEmpty(" - ", definition.name, scope.getGroupName(),
			scope.period.formatForFileName(scope.course.DateOf(doc.CreatedAt)), scope.course.Name)
		doc.IsLandscape, doc.Figures, doc.Chart, doc.Notes = true, summary.figures, summary.chart, summary.notes
		doc.Tables, err = summary.loadTables(ctx, math.MaxInt32)
		if summary.overview != nil {
			doc.Tables = slices.Insert(doc.Tables, 0, *summary.overview)
		}
		return doc, err
	})
}

func (s *Service) newDocument(course access.Course, title string, scopeLabels ...string) document.Document {
	return document.Document{
		CourseName: course.Name,
		Title:      title,
		Scope:      scopeLabels,
		CreatedAt:  s.clock.Now().In(course.Location),
		Currency: document.Currency{
			Code: course.Currency, Symbol: money.GetSymbol(course.Currency), MinorUnitDigits: money.GetMinorUnitDigits(course.Currency),
		},
	}
}
