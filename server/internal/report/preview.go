package report

import (
	"strings"

	"classtally/server/api"
	"classtally/server/internal/report/document"
)

const previewRowCount = 5

var (
	previewKinds = map[document.Kind]api.ReportValueKind{
		document.KindEmpty:   api.ReportValueKindEmpty,
		document.KindCount:   api.ReportValueKindCount,
		document.KindAmount:  api.ReportValueKindAmount,
		document.KindPercent: api.ReportValueKindPercent,
		document.KindScore:   api.ReportValueKindScore,
	}
	previewTones = map[document.Tone]api.ReportTone{
		document.ToneNeutral: api.ReportToneNeutral,
		document.ToneSuccess: api.ReportToneSuccess,
		document.ToneWarning: api.ReportToneWarning,
		document.ToneDanger:  api.ReportToneDanger,
	}
)

func buildPreview(doc document.Document) api.ReportPreview {
	preview := api.ReportPreview{
		Scope:    doc.Scope,
		Figures:  toPreviewFigures(doc.Figures),
		Chart:    api.ReportChart{Title: doc.Chart.Title, IsRanking: doc.Chart.IsRanking, Bars: toPreviewFigures(doc.Chart.Bars)},
		Sections: []api.ReportPreviewSection{},
	}
	formatter := document.NewFormatter(doc.Currency, "")
	for _, table := range doc.Tables {
		if table.RowCount > 0 {
			preview.Sections = append(preview.Sections, toPreviewSection(table, formatter))
		}
	}
	return preview
}

func toPreviewSection(table document.Table, formatter document.Formatter) api.ReportPreviewSection {
	section := api.ReportPreviewSection{
		Title:    table.Title,
		RowCount: table.RowCount + table.OmittedRowCount,
		Total:    toPreviewRow(table.Columns, document.NewRow(table.Totals...), formatter).Result,
	}
	for index := range min(table.RowCount, previewRowCount) {
		section.Rows = append(section.Rows, toPreviewRow(table.Columns, table.BuildRow(index), formatter))
	}
	return section
}

func toPreviewRow(columns []document.Column, row document.Row, formatter document.Formatter) api.ReportPreviewRow {
	preview := api.ReportPreviewRow{Details: []string{}, Result: toPreviewValue(document.Value{}), IsVoided: row.IsVoided}
	for index, value := range row.Values {
		column := columns[index]
		switch {
		case value.Kind == document.KindEmpty:
		case column.Preview == document.PreviewTitle:
			preview.Title = formatter.Format(value)
		case column.Preview == document.PreviewResult:
			preview.Result = toPreviewValue(value)
		case column.Preview != document.PreviewDetail:
		case value.Kind != document.KindCount:
			preview.Details = append(preview.Details, formatter.Format(value))
		case value.Number > 0:
			preview.Details = append(preview.Details, formatCountDetail(value, column, formatter))
		}
	}
	return preview
}

// formatCountDetail names a count after its column: "3 late", "8 lessons", "1 lesson".
func formatCountDetail(count document.Value, column document.Column, formatter document.Formatter) string {
	noun := strings.ToLower(column.Title)
	if count.Number == 1 {
		noun = strings.TrimSuffix(noun, "s")
	}
	return formatter.Format(count) + " " + noun
}

func toPreviewFigures(figures []document.Figure) []api.ReportFigure {
	previews := make([]api.ReportFigure, len(figures))
	for index, figure := range figures {
		previews[index] = api.ReportFigure{Label: figure.Label, Value: toPreviewValue(figure.Value)}
	}
	return previews
}

// toPreviewValue converts a number, which the app then formats for the device's locale.
func toPreviewValue(value document.Value) api.ReportValue {
	return api.ReportValue{Kind: previewKinds[value.Kind], Number: value.Number, Tone: previewTones[value.Tone]}
}
