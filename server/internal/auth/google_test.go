package auth_test

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/base64"
	"encoding/json"
	"errors"
	"maps"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/internal/auth"
	"classtally/server/internal/problem"
)

const keyID = "test-key"

type roundTripFunc func(*http.Request) (*http.Response, error)

func (f roundTripFunc) RoundTrip(request *http.Request) (*http.Response, error) { return f(request) }

func generateKey(t *testing.T) *rsa.PrivateKey {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	return key
}

// servePublicKey answers the validator's request for Google's keys, without a network.
func servePublicKey(key *rsa.PrivateKey) roundTripFunc {
	return func(*http.Request) (*http.Response, error) {
		recorder := httptest.NewRecorder()
		err := json.NewEncoder(recorder).Encode(map[string]any{"keys": []map[string]string{{
			"kid": keyID, "alg": "RS256", "kty": "RSA", "e": "AQAB", "n": base64.RawURLEncoding.EncodeToString(key.N.Bytes()),
		}}})
		return recorder.Result(), err
	}
}

func createVerifier(t *testing.T, transport http.RoundTripper) *auth.IDTokenVerifier {
	verifier, err := auth.NewIDTokenVerifier(t.Context(), []string{"ios-client", "android-client"}, &http.Client{Transport: transport})
	require.NoError(t, err)
	return verifier
}

func signIDToken(t *testing.T, key *rsa.PrivateKey, overrides jwt.MapClaims) string {
	claims := jwt.MapClaims{
		"iss": "https://accounts.google.com", "aud": "android-client", "sub": "1234", "exp": time.Now().Add(time.Hour).Unix(),
		"email": "nora@example.com", "email_verified": true, "name": "Nora Hale",
	}
	maps.Copy(claims, overrides)
	token := jwt.NewWithClaims(jwt.SigningMethodRS256, claims)
	token.Header["kid"] = keyID
	signed, err := token.SignedString(key)
	require.NoError(t, err)
	return signed
}

func requireStatus(t *testing.T, expected int, err error) {
	refusal, isRefusal := errors.AsType[*problem.Error](err)
	require.True(t, isRefusal, "error: %v", err)
	assert.Equal(t, expected, refusal.Status)
}

func TestValidIDTokenGivesIdentity(t *testing.T) {
	t.Parallel()
	key := generateKey(t)

	actual, err := createVerifier(t, servePublicKey(key)).VerifyIDToken(t.Context(), signIDToken(t, key, nil))

	require.NoError(t, err)
	assert.Equal(t, auth.GoogleIdentity{Subject: "1234", Email: "nora@example.com", Name: "Nora Hale"}, actual)
}

func TestIDTokenWithBadClaimIsRefused(t *testing.T) {
	t.Parallel()
	key := generateKey(t)
	verifier := createVerifier(t, servePublicKey(key))
	cases := map[string]jwt.MapClaims{
		"other issuer":     {"iss": "https://example.com"},
		"other audience":   {"aud": "other-client"},
		"empty audience":   {"aud": ""},
		"unverified email": {"email_verified": false},
		"expired":          {"exp": time.Now().Add(-time.Hour).Unix()},
	}
	for name, overrides := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := verifier.VerifyIDToken(t.Context(), signIDToken(t, key, overrides))

			requireStatus(t, http.StatusUnauthorized, err)
		})
	}
}

func TestIDTokenSignedWithOtherKeyIsRefused(t *testing.T) {
	t.Parallel()
	verifier := createVerifier(t, servePublicKey(generateKey(t)))

	_, err := verifier.VerifyIDToken(t.Context(), signIDToken(t, generateKey(t), nil))

	requireStatus(t, http.StatusUnauthorized, err)
}

func TestUnreachableGoogleIsUnavailable(t *testing.T) {
	t.Parallel()
	verifier := createVerifier(t, roundTripFunc(func(*http.Request) (*http.Response, error) { return nil, errors.New("timeout") }))

	_, err := verifier.VerifyIDToken(t.Context(), signIDToken(t, generateKey(t), nil))

	requireStatus(t, http.StatusServiceUnavailable, err)
}

func TestVerifierNeedsClientIDs(t *testing.T) {
	t.Parallel()

	_, err := auth.NewIDTokenVerifier(t.Context(), nil, &http.Client{})

	assert.Error(t, err)
}
