package auth

import (
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

type sessionClaims struct {
	jwt.RegisteredClaims
	SessionID uuid.UUID `json:"sid"`
	// UserID is nil for the session of an access code.
	UserID *uuid.UUID `json:"uid,omitempty"`
}

func (s *Service) signToken(session store.Session, now time.Time) (string, error) {
	claims := sessionClaims{
		RegisteredClaims: jwt.RegisteredClaims{ExpiresAt: jwt.NewNumericDate(now.Add(s.config.TokenLifetime))},
		SessionID:        session.ID,
		UserID:           session.UserID,
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.config.SessionKey)
	if err != nil {
		return "", fmt.Errorf("sign session token: %w", err)
	}
	return token, nil
}

// parseToken answers token_expired for a bad signature too, so that apps refresh their token after
// the session key is replaced.
func (s *Service) parseToken(token string) (sessionClaims, error) {
	var claims sessionClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.config.SessionKey, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now),
	)
	switch {
	case errors.Is(err, jwt.ErrTokenMalformed):
		return claims, newSessionEndedError("session token is missing or malformed")
	case err != nil:
		return claims, problem.Unauthorized("token_expired", "Sign in again to continue", "session token is expired or invalid")
	}
	return claims, nil
}
