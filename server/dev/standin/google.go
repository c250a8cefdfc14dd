package standin

import (
	"context"
	"strings"

	"classtally/server/internal/auth"
)

const idTokenPrefix = "dev"

// GoogleVerifier accepts the tokens of NewIDToken.
type GoogleVerifier struct{}

// NewIDToken returns the test token of a Google account.
func NewIDToken(email, name string) string { return idTokenPrefix + ":" + email + ":" + name }

// VerifyIDToken implements auth.GoogleVerifier.
func (GoogleVerifier) VerifyIDToken(_ context.Context, idToken string) (auth.GoogleIdentity, error) {
	parts := strings.SplitN(idToken, ":", 3)
	if len(parts) != 3 || parts[0] != idTokenPrefix {
		return auth.GoogleIdentity{}, auth.NewGoogleTokenError("idToken is not of the form dev:<email>:<name>")
	}
	return auth.GoogleIdentity{Subject: strings.ToLower(parts[1]), Email: parts[1], Name: parts[2]}, nil
}
