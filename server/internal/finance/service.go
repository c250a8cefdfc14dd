// Package finance reads the ledger for admins: the cashier's list, receipts, debts and charts.
// Package billing writes it.
package finance

import (
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
)

// Service serves the read operations of the ledger. Every method requires an admin.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
