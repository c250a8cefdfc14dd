// Package calendar holds days and months that belong to no time zone.
package calendar

import (
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
)

// DaysPerWeek is the length of a week, which starts on Monday.
const DaysPerWeek = 7

const hoursPerDay = 24

// Date is a calendar day. Dates are comparable with ==. Its text form is YYYY-MM-DD.
type Date struct {
	midnightUTC time.Time
}

// NewDate returns the given day. Out-of-range values are normalized as in time.Date.
func NewDate(year int, month time.Month, day int) Date {
	return Date{midnightUTC: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
}

// DateOf returns the day that instant falls on in location.
func DateOf(instant time.Time, location *time.Location) Date {
	return NewDate(instant.In(location).Date())
}

// ParseDate parses YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, text)
	if err != nil {
		return Date{}, fmt.Errorf("parse date %q: %w", text, err)
	}
	return NewDate(parsed.Date()), nil
}

// Day returns the day of the month, from 1.
func (d Date) Day() int { return d.midnightUTC.Day() }

// Month returns the month that contains d.
func (d Date) Month() Month { return NewMonth(d.midnightUTC.Year(), d.midnightUTC.Month()) }

// Weekday returns the ISO 8601 weekday: 1 for Monday to 7 for Sunday.
func (d Date) Weekday() int {
	if d.midnightUTC.Weekday() == time.Sunday {
		return 7
	}
	return int(d.midnightUTC.Weekday())
}

// WeekStart returns the Monday of the week that contains d.
func (d Date) WeekStart() Date { return d.AddDays(1 - d.Weekday()) }

// AddDays returns the date dayCount days later.
func (d Date) AddDays(dayCount int) Date {
	return Date{midnightUTC: d.midnightUTC.AddDate(0, 0, dayCount)}
}

// DaysSince returns the number of days from earlier to d.
func (d Date) DaysSince(earlier Date) int {
	return int(d.midnightUTC.Sub(earlier.midnightUTC).Hours()) / hoursPerDay
}

// Before reports whether d is earlier than other.
func (d Date) Before(other Date) bool { return d.midnightUTC.Before(other.midnightUTC) }

// After reports whether d is later than other.
func (d Date) After(other Date) bool { return d.midnightUTC.After(other.midnightUTC) }

// Compare returns -1, 0 or 1 when d is before, equal to or after other.
func (d Date) Compare(other Date) int { return d.midnightUTC.Compare(other.midnightUTC) }

// IsZero reports whether d is the zero value.
func (d Date) IsZero() bool { return d.midnightUTC.IsZero() }

// At returns the instant at which clocks in location show minuteOfDay on d.
func (d Date) At(minuteOfDay int, location *time.Location) time.Time {
	year, month, day := d.midnightUTC.Date()
	return time.Date(year, month, day, 0, minuteOfDay, 0, 0, location)
}

// Format formats d with a layout of package time.
func (d Date) Format(layout string) string { return d.midnightUTC.Format(layout) }

// String returns YYYY-MM-DD.
func (d Date) String() string { return d.Format(time.DateOnly) }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) {
	return d.midnightUTC.AppendFormat(nil, time.DateOnly), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) error { return d.Bind(string(text)) }

// Bind implements the Binder interface of oapi-codegen, for path and query parameters.
func (d *Date) Bind(text string) (err error) {
	*d, err = ParseDate(text)
	return err
}

// DateValue implements pgtype.DateValuer.
func (d Date) DateValue() (pgtype.Date, error) {
	return pgtype.Date{Time: d.midnightUTC, Valid: true}, nil
}

// ScanDate implements pgtype.DateScanner.
func (d *Date) ScanDate(value pgtype.Date) error {
	if !value.Valid || value.InfinityModifier != pgtype.Finite {
		return fmt.Errorf("scan date: %+v is NULL or infinite", value)
	}
	*d = NewDate(value.Time.Date())
	return nil
}
