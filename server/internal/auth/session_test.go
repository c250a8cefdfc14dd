package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"classtally/server/api"
	"classtally/server/dev/standin"
	"classtally/server/internal/apitest"
)

func startSession(server *apitest.Server) api.SessionTokens {
	response := server.Anonymous.Post("/auth/google", apitest.JSON{"idToken": standin.NewIDToken("nora@example.com", "Nora")})
	return apitest.Decode[api.NewSessionJSONResponse](response).Tokens
}

func refreshSession(server *apitest.Server, tokens api.SessionTokens) *apitest.Response {
	return server.Anonymous.Post("/auth/refresh", apitest.JSON{"refreshToken": tokens.RefreshToken})
}

func createClient(server *apitest.Server, tokens api.SessionTokens) *apitest.Client {
	client := *server.Anonymous
	client.SessionToken = tokens.SessionToken
	return &client
}

func TestExpiredSessionTokenAsksForRefresh(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	tokens := startSession(server)
	server.Clock.Advance(standin.TokenLifetime + time.Second)

	actual := createClient(server, tokens).Get("/account").RequireProblem(http.StatusUnauthorized)

	assert.Equal(t, "token_expired", actual.Code)
}

func TestRefreshGivesWorkingSessionToken(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	tokens := startSession(server)
	server.Clock.Advance(standin.TokenLifetime + time.Second)

	refreshed := apitest.Decode[api.SessionTokens](refreshSession(server, tokens))

	assert.Equal(t, "Nora", apitest.Decode[api.Account](createClient(server, refreshed).Get("/account")).Name)
}

func TestRefreshTokenWorksAgainAfterLostResponses(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	tokens := startSession(server)
	refreshSession(server, tokens).RequireSuccess()
	refreshSession(server, tokens).RequireSuccess()

	assert.Equal(t, http.StatusOK, refreshSession(server, tokens).Status)
}

func TestRefreshTokenStopsWorkingOnceItsSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	tokens := startSession(server)
	successor := apitest.Decode[api.SessionTokens](refreshSession(server, tokens))
	refreshSession(server, successor).RequireSuccess()

	assert.Equal(t, http.StatusUnauthorized, refreshSession(server, tokens).Status)
}

func TestUnusedSessionExpires(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	tokens := startSession(server)
	server.Clock.Advance(standin.SessionLifetime + time.Second)
	server.RunJobs()

	actual := refreshSession(server, tokens).RequireProblem(http.StatusUnauthorized)

	assert.Equal(t, "session_expired", actual.Code)
}

func TestSignOutEndsBothTokens(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	tokens := startSession(server)

	createClient(server, tokens).Post("/auth/sign-out", nil).RequireSuccess()

	assert.Equal(t, "session_ended", createClient(server, tokens).Get("/account").RequireProblem(http.StatusUnauthorized).Code)
	assert.Equal(t, "session_ended", refreshSession(server, tokens).RequireProblem(http.StatusUnauthorized).Code)
}
