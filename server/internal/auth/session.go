package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// RefreshSession exchanges a refresh token for new tokens. The previous refresh token works until
// its successor is first used, so that a lost response signs nobody out.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (api.SessionTokens, error) {
	sessionIDText, secret, _ := strings.Cut(refreshToken, ".")
	sessionID, err := uuid.Parse(sessionIDText)
	if err != nil {
		return api.SessionTokens{}, newSessionEndedError("refreshToken is malformed")
	}
	now := s.clock.Now()
	var tokens api.SessionTokens
	err = s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		session, err := queries.LockSession(ctx, sessionID)
		if errors.Is(err, pgx.ErrNoRows) {
			return newSessionEndedError("session was signed out or revoked")
		}
		if err != nil {
			return err
		}
		tokens, err = s.rotateSecret(ctx, queries, session, secret, now)
		if err != nil || session.AccessCodeID == nil {
			return err
		}
		return queries.UpdateAccessCodeLastUse(ctx, store.UpdateAccessCodeLastUseParams{ID: *session.AccessCodeID, Now: now})
	})
	return tokens, err
}

// SignOut ends the caller's session.
func (s *Service) SignOut(ctx context.Context) error {
	principal, err := access.RequirePrincipal(ctx)
	if err != nil {
		return err
	}
	return s.db.DeleteSession(ctx, principal.SessionID)
}

// startSession takes params with the owner and CreatedAt set, and returns the session's id and tokens.
func (s *Service) startSession(
	ctx context.Context, queries *store.Queries, params store.InsertSessionParams,
) (uuid.UUID, api.SessionTokens, error) {
	secret, secretHash, err := generateSecret()
	if err != nil {
		return uuid.Nil, api.SessionTokens{}, err
	}
	params.SecretHash = secretHash
	params.ExpiresAt = params.CreatedAt.Add(s.config.SessionLifetime)
	session, err := queries.InsertSession(ctx, params)
	if err != nil {
		return uuid.Nil, api.SessionTokens{}, err
	}
	tokens, err := s.issueTokens(session, secret, params.CreatedAt)
	return session.ID, tokens, err
}

func (s *Service) rotateSecret(
	ctx context.Context, queries *store.Queries, session store.Session, presentedSecret string, now time.Time,
) (api.SessionTokens, error) {
	presentedHash := findSecretHash(presentedSecret, session.SecretHash, session.PreviousSecretHash)
	if presentedHash == nil || now.After(session.ExpiresAt) {
		return api.SessionTokens{}, problem.Unauthorized("session_expired", "Sign in again to continue",
			"refreshToken has expired or was replaced")
	}
	secret, secretHash, err := generateSecret()
	if err != nil {
		return api.SessionTokens{}, err
	}
	err = queries.RotateSessionSecret(ctx, store.RotateSessionSecretParams{
		ID: session.ID, SecretHash: secretHash, PreviousSecretHash: presentedHash,
		ExpiresAt: now.Add(s.config.SessionLifetime),
	})
	if err != nil {
		return api.SessionTokens{}, err
	}
	return s.issueTokens(session, secret, now)
}

func (s *Service) issueTokens(session store.Session, secret string, now time.Time) (api.SessionTokens, error) {
	sessionToken, err := s.signToken(session, now)
	if err != nil {
		return api.SessionTokens{}, err
	}
	return api.SessionTokens{SessionToken: sessionToken, RefreshToken: session.ID.String() + "." + secret}, nil
}

// generateSecret uses bcrypt's lowest cost: the secret has 128 random bits, so it cannot be guessed
// at any cost.
func generateSecret() (secret string, secretHash []byte, err error) {
	secret = rand.Text()
	secretHash, err = bcrypt.GenerateFromPassword([]byte(secret), bcrypt.MinCost)
	if err != nil {
		return "", nil, fmt.Errorf("hash refresh secret: %w", err)
	}
	return secret, secretHash, nil
}

// findSecretHash returns the one of hashes that matches secret, or nil.
func findSecretHash(secret string, hashes ...[]byte) []byte {
	for _, hash := range hashes {
		if bcrypt.CompareHashAndPassword(hash, []byte(secret)) == nil {
			return hash
		}
	}
	return nil
}

func newSessionEndedError(detail string) error {
	return problem.Unauthorized("session_ended", "You have been signed out", detail)
}
