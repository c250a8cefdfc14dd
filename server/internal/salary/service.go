// Package salary computes what teachers earn from their split entries and done lessons, and
// records what is paid out to them.
package salary

import (
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
)

// Service serves salaries and payouts.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
