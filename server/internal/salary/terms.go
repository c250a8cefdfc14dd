package salary

import (
	"time"

	"classtally/server/api"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
)

// The range of the contract's YearMonth. Terms that are dated FirstMonth apply from the start.
var (
	FirstMonth = calendar.NewMonth(2000, time.January)
	lastMonth  = calendar.NewMonth(2099, time.December)
)

// NoTerms are the terms of a member who has no salary.
var NoTerms = api.SalaryTerms{Mode: api.SalaryModePercent}

// ToTerms converts a row of the salary_terms table.
func ToTerms(row store.SalaryTerm) api.SalaryTerms {
	return api.SalaryTerms{Mode: api.SalaryMode(row.Mode), RateBasisPoints: row.RateBasisPoints, RateMinor: row.RateMinor}
}

// FindTerms returns the terms that apply in month. history is one member's rows, oldest first.
func FindTerms(history []store.SalaryTerm, month calendar.Month) api.SalaryTerms {
	terms := NoTerms
	for _, row := range history {
		if !row.Month.After(month) {
			terms = ToTerms(row)
		}
	}
	return terms
}

// ComputeEarnedMinor returns the salary of one month.
func ComputeEarnedMinor(terms api.SalaryTerms, collectedMinor int64, lessonCount int) int64 {
	if terms.Mode == api.SalaryModePerLesson {
		return terms.RateMinor * int64(lessonCount)
	}
	return money.ApplyRate(collectedMinor, terms.RateBasisPoints)
}

// DescribeTerms returns terms in the user's words, such as "40% of collected fees".
func DescribeTerms(terms api.SalaryTerms, currencyCode string) string {
	switch {
	case terms == NoTerms:
		return "No salary"
	case terms.Mode == api.SalaryModePerLesson:
		return money.Format(terms.RateMinor, currencyCode) + " per lesson"
	default:
		return money.FormatPercent(terms.RateBasisPoints) + " of collected fees"
	}
}
