// Package auth signs callers in, with Google or an access code, and identifies them on each request.
package auth

import (
	"context"
	"time"

	"classtally/server/internal/clock"
	"classtally/server/internal/database"
)

// expiredSessionRetention is how long an expired session is told apart from a revoked one. The app
// keeps unsynced lesson records after the former.
const expiredSessionRetention = 365 * 24 * time.Hour

// Config holds the secrets and lifetimes of sessions.
type Config struct {
	// SessionKey signs session tokens.
	SessionKey []byte
	// CodeKey keys the HMAC of access codes. Changing it invalidates every code.
	CodeKey []byte
	// TokenLifetime is how long a session token is valid.
	TokenLifetime time.Duration
	// SessionLifetime is how long a session lasts without a refresh.
	SessionLifetime time.Duration
}

// Service implements sign-in, sessions and accounts.
type Service struct {
	db     *database.DB
	clock  clock.Clock
	google GoogleVerifier
	config Config
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock, google GoogleVerifier, config Config) *Service {
	return &Service{db: db, clock: clock, google: google, config: config}
}

// DeleteExpiredRecords removes long-expired sessions, and code failures that can lock nobody out.
func (s *Service) DeleteExpiredRecords(ctx context.Context) error {
	now := s.clock.Now()
	if err := s.db.DeleteSessionsExpiredBefore(ctx, now.Add(-expiredSessionRetention)); err != nil {
		return err
	}
	return s.db.DeleteCodeFailuresBefore(ctx, now.Add(-failureWindow-lockoutDuration))
}
