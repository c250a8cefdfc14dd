package audit

import (
	"strconv"

	"classtally/server/internal/calendar"
)

// Change is one value before and after. Before is nil for a new value, and After for a removed one.
type Change struct {
	// Label names the value in the user's words, such as "Monthly fee".
	Label  string `json:"label"`
	Before *Value `json:"before,omitempty"`
	After  *Value `json:"after,omitempty"`
}

// Value is stored unformatted, so that the app can format it for the reader's locale.
type Value struct {
	// Kind is amount, balance, percent, date, month or text.
	Kind string `json:"kind"`
	Text string `json:"text"`
}

// Amount is an amount of money.
func Amount(amountMinor int64) *Value {
	return &Value{Kind: "amount", Text: strconv.FormatInt(amountMinor, 10)}
}

// Balance is a student's balance: debt when positive, credit when negative.
func Balance(balanceMinor int64) *Value {
	return &Value{Kind: "balance", Text: strconv.FormatInt(balanceMinor, 10)}
}

// Percent is a percentage.
func Percent(basisPoints int) *Value { return &Value{Kind: "percent", Text: strconv.Itoa(basisPoints)} }

// Date is a day.
func Date(date calendar.Date) *Value { return &Value{Kind: "date", Text: date.String()} }

// Month is a month.
func Month(month calendar.Month) *Value { return &Value{Kind: "month", Text: month.String()} }

// Text is a value in the user's words.
func Text(text string) *Value { return &Value{Kind: "text", Text: text} }

// FilterChanged returns the changes whose value before differs from their value after.
func FilterChanged(changes ...Change) []Change {
	var changed []Change
	for _, change := range changes {
		if change.Before == nil || change.After == nil || *change.Before != *change.After {
			changed = append(changed, change)
		}
	}
	return changed
}
