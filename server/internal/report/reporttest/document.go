package reporttest

import (
	"fmt"
	"slices"
	"time"

	"classtally/server/internal/calendar"
	"classtally/server/internal/report/document"
)

// NewPaymentsDocument returns a document with the shape of a payments report and one payment of
// $90.50 per name. Each has note as its note.
func NewPaymentsDocument(studentNames []string, note string) document.Document {
	const amountMinor = 9050
	total := document.Amount(amountMinor * int64(len(studentNames)))
	return document.Document{
		CourseName:  "Northside School",
		Title:       "Payments report",
		Scope:       []string{"March 2027", "All groups"},
		CreatedAt:   time.Date(2027, time.April, 1, 9, 30, 0, 0, time.UTC),
		Currency:    document.Currency{Code: "USD", Symbol: "$", MinorUnitDigits: 2},
		IsLandscape: true,
		Figures:     []document.Figure{{Label: "Received", Value: total}},
		Tables: []document.Table{{
			Title: "Payments",
			Columns: []document.Column{
				{Title: "Date", Kind: document.KindDate},
				{Title: "Receipt", Kind: document.KindSerial},
				{Title: "Student", Kind: document.KindText},
				{Title: "Phone", Kind: document.KindText},
				{Title: "Method", Kind: document.KindText},
				{Title: "Handled by", Kind: document.KindText},
				{Title: "Note", Kind: document.KindText},
				{Title: "Amount", Kind: document.KindAmount, IsSummed: true},
			},
			RowCount: len(studentNames),
			BuildRow: func(index int) document.Row {
				return document.NewRow(
					document.Date(calendar.NewDate(2027, time.March, 20)), document.Serial(int64(1001+index)),
					document.Text(studentNames[index]), document.Text("0501234567"), document.Text("Cash"),
					document.Text("Nora Hale"), document.Text(note), document.Amount(amountMinor),
				)
			},
			Totals:       slices.Concat([]document.Value{document.Text("Total")}, make([]document.Value, 6), []document.Value{total}),
			EmptyMessage: "No payments in this period.",
		}},
	}
}

// NewStudentNames returns studentCount different names.
func NewStudentNames(studentCount int) []string {
	names := make([]string, studentCount)
	for index := range names {
		names[index] = fmt.Sprintf("Student %d", index+1)
	}
	return names
}
