package calendar

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

const monthLayout = "2006-01"

// Month is a calendar month. Months are comparable with ==. Its text form is YYYY-MM, and
// PostgreSQL stores it as the date of its first day.
type Month struct {
	firstDay Date
}

// NewMonth returns the given month. Out-of-range values are normalized as in time.Date.
func NewMonth(year int, month time.Month) Month {
	return Month{firstDay: NewDate(year, month, 1)}
}

// ParseMonth parses YYYY-MM.
func ParseMonth(text string) (Month, error) {
	parsed, err := time.Parse(monthLayout, text)
	if err != nil {
		return Month{}, fmt.Errorf("parse month %q: %w", text, err)
	}
	return NewMonth(parsed.Year(), parsed.Month()), nil
}

// FirstDay returns the first day of m.
func (m Month) FirstDay() Date { return m.firstDay }

// LastDay returns the last day of m.
func (m Month) LastDay() Date { return m.AddMonths(1).firstDay.AddDays(-1) }

// AddMonths returns the month monthCount months later.
func (m Month) AddMonths(monthCount int) Month {
	return Month{firstDay: Date{midnightUTC: m.firstDay.midnightUTC.AddDate(0, monthCount, 0)}}
}

// Before reports whether m is earlier than other.
func (m Month) Before(other Month) bool { return m.firstDay.Before(other.firstDay) }

// After reports whether m is later than other.
func (m Month) After(other Month) bool { return m.firstDay.After(other.firstDay) }

// Compare returns -1, 0 or 1 when m is before, equal to or after other.
func (m Month) Compare(other Month) int { return m.firstDay.Compare(other.firstDay) }

// Format formats the first day of m with a layout of package time.
func (m Month) Format(layout string) string { return m.firstDay.Format(layout) }

// String returns YYYY-MM.
func (m Month) String() string { return m.Format(monthLayout) }

// MarshalText implements encoding.TextMarshaler.
func (m Month) MarshalText() ([]byte, error) { return []byte(m.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (m *Month) UnmarshalText(text []byte) error { return m.Bind(string(text)) }

// Bind implements the Binder interface of oapi-codegen, for path and query parameters.
func (m *Month) Bind(text string) (err error) {
	*m, err = ParseMonth(text)
	return err
}

// DateValue implements pgtype.DateValuer.
func (m Month) DateValue() (pgtype.Date, error) { return m.firstDay.DateValue() }

// ScanDate implements pgtype.DateScanner.
func (m *Month) ScanDate(value pgtype.Date) error {
	var date Date
	if err := date.ScanDate(value); err != nil {
		return err
	}
	*m = date.Month()
	return nil
}
