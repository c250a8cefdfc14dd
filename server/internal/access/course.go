package access

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The server must not depend on the host's time zone database.

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
)

const secondsPerMinute = 60

// Course holds the settings that every operation in a course needs.
type Course struct {
	ID       uuid.UUID
	Name     string
	Currency string
	Location *time.Location
	Version  int
}

// NewCourse converts a row of the courses table.
func NewCourse(row store.Course) (Course, error) {
	location, err := loadLocation(row.TimeZone)
	if err != nil {
		return Course{}, fmt.Errorf("load time zone of course %s: %w", row.ID, err)
	}
	return Course{ID: row.ID, Name: row.Name, Currency: row.Currency, Location: location, Version: row.Version}, nil
}

// DateOf returns the course's day at instant.
func (c Course) DateOf(instant time.Time) calendar.Date {
	return calendar.DateOf(instant, c.Location)
}

// Describe returns the course as clients see it at now.
func (c Course) Describe(now time.Time) api.Course {
	_, offsetSeconds := now.In(c.Location).Zone()
	return api.Course{
		ID:               c.ID,
		Name:             c.Name,
		Currency:         DescribeCurrency(c.Currency),
		TimeZone:         c.Location.String(),
		UtcOffsetMinutes: offsetSeconds / secondsPerMinute,
		ServerTime:       now.UTC(),
		Version:          c.Version,
	}
}

// DescribeCurrency returns the symbol and minor unit of a valid ISO 4217 code.
func DescribeCurrency(code string) api.Currency {
	return api.Currency{Code: code, Symbol: money.GetSymbol(code), MinorUnitDigits: money.GetMinorUnitDigits(code)}
}

// locations caches time.LoadLocation, which parses the zone's file on every call.
var locations sync.Map

func loadLocation(name string) (*time.Location, error) {
	cached, _ := locations.Load(name)
	if location, isCached := cached.(*time.Location); isCached {
		return location, nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locations.Store(name, location)
	return location, nil
}
