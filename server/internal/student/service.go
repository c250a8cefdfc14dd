// Package student manages students. Every method of its Service requires an admin.
package student

import (
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
)

// Service lists, edits and archives the students of the caller's course.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
