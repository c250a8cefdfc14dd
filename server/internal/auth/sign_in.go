package auth

import (
	"context"
	"errors"
	"net/netip"

	"github.com/jackc/pgx/v5"

	"classtally/server/api"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// NewSession is the result of a sign-in.
type NewSession = api.NewSessionJSONResponse

// SignInWithGoogle finds or creates the user of idToken, accepts their invitations and starts a
// session.
func (s *Service) SignInWithGoogle(ctx context.Context, idToken string) (NewSession, error) {
	identity, err := s.google.VerifyIDToken(ctx, idToken)
	if err != nil {
		return NewSession{}, err
	}
	now := s.clock.Now()
	var session NewSession
	err = s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		user, err := queries.UpsertUser(ctx, store.UpsertUserParams{
			GoogleSubject: identity.Subject, Email: identity.Email, Name: identity.Name, CreatedAt: now,
		})
		if err != nil {
			return err
		}
		if err := queries.AcceptInvitations(ctx, user.ID); err != nil {
			return err
		}
		session.Account = describeUser(user)
		_, session.Tokens, err = s.startSession(ctx, queries, store.InsertSessionParams{UserID: &user.ID, CreatedAt: now})
		return err
	})
	return session, err
}

// SignInWithCode starts a session for an access code. Wrong codes are limited per device id and,
// since a client chooses its own id, per client address.
func (s *Service) SignInWithCode(
	ctx context.Context, body api.SignInWithCodeJSONRequestBody, clientAddress netip.Addr,
) (NewSession, error) {
	attempt := codeAttempt{deviceID: body.DeviceID, clientAddress: getAddressKey(clientAddress), time: s.clock.Now()}
	var session NewSession
	var isWrongCode bool
	err := s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		if err := checkLockout(ctx, queries, attempt); err != nil {
			return err
		}
		codeID, err := queries.UseAccessCodeByHash(ctx, store.UseAccessCodeByHashParams{
			CodeHash: HashCode(s.config.CodeKey, body.Code), Now: attempt.time,
		})
		// The failure must be committed, so the refusal is returned after the transaction.
		if isWrongCode = errors.Is(err, pgx.ErrNoRows); isWrongCode {
			return recordFailure(ctx, queries, attempt)
		}
		if err != nil {
			return err
		}
		sessionID, tokens, err := s.startSession(ctx, queries, store.InsertSessionParams{AccessCodeID: &codeID, CreatedAt: attempt.time})
		if err != nil {
			return err
		}
		code, err := loadCode(ctx, queries, sessionID)
		if err != nil {
			return err
		}
		session.Tokens = tokens
		session.Account, err = describeCode(ctx, queries, code, attempt.time)
		return err
	})
	if err == nil && isWrongCode {
		err = problem.Unauthorized("code_invalid", "That code isn't right. Check it and try again.", "code is unknown or revoked")
	}
	return session, err
}
