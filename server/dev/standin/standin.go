// Package standin replaces the server's outside services, for the dev entry and the tests.
package standin

import (
	"log/slog"
	"time"

	"classtally/server/internal/app"
	"classtally/server/internal/auth"
	"classtally/server/internal/database"
)

// The lifetimes are long, so that moving the clock by some months signs nobody out.
const (
	// TokenLifetime is how long a session token is valid.
	TokenLifetime = 400 * 24 * time.Hour
	// SessionLifetime is how long a session lasts without a refresh.
	SessionLifetime = 10 * TokenLifetime
)

// CodeKey keys the HMAC of access codes.
var CodeKey = []byte("dev-access-code-key")

// Services holds one stand-in for each outside service.
type Services struct {
	Clock *Clock
	Push  *PushRecorder
	Mail  *MailRecorder
}

// NewServices returns stand-ins that tell the time with clock.
func NewServices(clock *Clock) *Services {
	return &Services{Clock: clock, Push: &PushRecorder{}, Mail: &MailRecorder{}}
}

// NewDependencies returns the dependencies of a server that uses the stand-ins.
func (s *Services) NewDependencies(db *database.DB, logger *slog.Logger) app.Dependencies {
	return app.Dependencies{
		DB:     db,
		Clock:  s.Clock,
		Logger: logger,
		Google: GoogleVerifier{},
		Push:   s.Push,
		Mail:   s.Mail,
		Auth: auth.Config{
			SessionKey:      []byte("dev-session-key"),
			CodeKey:         CodeKey,
			TokenLifetime:   TokenLifetime,
			SessionLifetime: SessionLifetime,
		},
	}
}
