package report

import (
	"slices"
	"strings"

	"classtally/server/internal/average"
	"classtally/server/internal/report/document"
)

// buildTotals returns a totals row with values in its last columns.
func buildTotals(columns []document.Column, values ...document.Value) []document.Value {
	totals := make([]document.Value, len(columns))
	totals[0] = document.Text("Total")
	copy(totals[len(totals)-len(values):], values)
	return totals
}

// computeMean returns total / count, rounded half up, or an empty value when count is 0. total
// must not be negative.
func computeMean(newValue func(int) document.Value, total int64, count int) document.Value {
	mean := average.ComputeMean(total, int64(count))
	if mean == nil {
		return document.Value{}
	}
	return newValue(*mean)
}

func joinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), separator)
}

// buildSignedFigure returns the magnitude of amountMinor, under the label that says its sign.
func buildSignedFigure(amountMinor int64, label, negativeLabel string) document.Figure {
	if amountMinor < 0 {
		return document.Figure{Label: negativeLabel, Value: document.Amount(-amountMinor)}
	}
	return document.Figure{Label: label, Value: document.Amount(amountMinor)}
}
