package auth

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"slices"

	"google.golang.org/api/idtoken"
	"google.golang.org/api/option"

	"classtally/server/internal/problem"
)

// GoogleIdentity is a Google account with a verified e-mail address.
type GoogleIdentity struct {
	Subject string
	Email   string
	Name    string
}

// GoogleVerifier checks Google ID tokens.
type GoogleVerifier interface {
	VerifyIDToken(ctx context.Context, idToken string) (GoogleIdentity, error)
}

var googleIssuers = []string{"accounts.google.com", "https://accounts.google.com"}

// IDTokenVerifier checks ID tokens against Google's public keys.
type IDTokenVerifier struct {
	validator *idtoken.Validator
	clientIDs []string
}

// NewIDTokenVerifier returns a verifier that accepts tokens issued to one of clientIDs, and fetches
// Google's keys with httpClient.
func NewIDTokenVerifier(ctx context.Context, clientIDs []string, httpClient *http.Client) (*IDTokenVerifier, error) {
	if len(clientIDs) == 0 || slices.Contains(clientIDs, "") {
		return nil, errors.New("clientIDs must hold at least one id, and no empty one")
	}
	validator, err := idtoken.NewValidator(ctx, option.WithHTTPClient(httpClient))
	if err != nil {
		return nil, fmt.Errorf("create ID token validator: %w", err)
	}
	return &IDTokenVerifier{validator: validator, clientIDs: clientIDs}, nil
}

// VerifyIDToken implements GoogleVerifier. The idtoken package checks the signature and the expiry,
// but not the issuer or email_verified, and only one audience.
func (v *IDTokenVerifier) VerifyIDToken(ctx context.Context, idToken string) (GoogleIdentity, error) {
	payload, err := v.validator.Validate(ctx, idToken, "")
	if _, isNetworkError := errors.AsType[*url.Error](err); isNetworkError {
		return GoogleIdentity{}, problem.Unavailable("Google can't be reached right now. Try again.",
			"fetching Google's public keys failed")
	}
	if err != nil {
		return GoogleIdentity{}, NewGoogleTokenError("idToken is malformed, expired or not signed by Google")
	}
	email, _ := payload.Claims["email"].(string)
	name, _ := payload.Claims["name"].(string)
	switch {
	case !slices.Contains(googleIssuers, payload.Issuer):
		return GoogleIdentity{}, NewGoogleTokenError("iss of idToken is not Google")
	case !slices.Contains(v.clientIDs, payload.Audience):
		return GoogleIdentity{}, NewGoogleTokenError("aud of idToken is not a configured client id")
	case payload.Subject == "" || email == "" || payload.Claims["email_verified"] != true:
		return GoogleIdentity{}, NewGoogleTokenError("idToken has no sub or no verified email")
	}
	return GoogleIdentity{Subject: payload.Subject, Email: email, Name: cmp.Or(name, email)}, nil
}

// NewGoogleTokenError returns the refusal of an ID token.
func NewGoogleTokenError(detail string) error {
	return problem.Unauthorized("google_token_invalid", "Google sign-in didn't work. Try again.", detail)
}
