// Package apitest runs the real server for a test, over HTTP, on a database of its own.
package apitest

import (
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"classtally/server/dev/apiclient"
	"classtally/server/dev/standin"
	"classtally/server/internal/app"
	"classtally/server/internal/database"
	"classtally/server/internal/job"
)

const maxConnections = 5

// StartTime is the time on a new server's clock: Monday 1 March 2027, 08:00 UTC.
var StartTime = time.Date(2027, time.March, 1, 8, 0, 0, 0, time.UTC)

// Server is a running server whose clock stands still and whose jobs run only in RunJobs.
type Server struct {
	*standin.Services
	App         *app.App
	DB          *database.DB
	DatabaseURL string
	URL         string
	// Anonymous calls without a session.
	Anonymous *Client

	t testing.TB
}

// StartServer starts a server on a new database. configure may change its dependencies.
func StartServer(t testing.TB, configure ...func(*app.Dependencies)) *Server {
	t.Helper()
	return startServer(t, CreateDatabase(t), standin.NewServices(standin.NewStoppedClock(StartTime)), configure)
}

// StartReplica starts another server on the same database, with the same clock and stand-ins.
func (s *Server) StartReplica() *Server {
	s.t.Helper()
	return startServer(s.t, s.DatabaseURL, s.Services, nil)
}

func startServer(t testing.TB, databaseURL string, standIns *standin.Services, configure []func(*app.Dependencies)) *Server {
	t.Helper()
	db, err := database.Open(t.Context(), databaseURL, maxConnections)
	require.NoError(t, err)
	t.Cleanup(db.Close)

	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	dependencies := standIns.NewDependencies(db, logger)
	for _, change := range configure {
		change(&dependencies)
	}
	application, err := app.New(dependencies)
	require.NoError(t, err)
	httpServer := httptest.NewServer(application.Handler)
	t.Cleanup(httpServer.Close)

	return &Server{
		Services: standIns, App: application, DB: db, DatabaseURL: databaseURL, URL: httpServer.URL, t: t,
		Anonymous: &Client{t: t, Client: apiclient.Client{BaseURL: httpServer.URL, HTTPClient: httpServer.Client()}},
	}
}

// SetTime moves the clock to an RFC 3339 instant.
func (s *Server) SetTime(instant string) {
	s.t.Helper()
	now, err := time.Parse(time.RFC3339, instant)
	require.NoError(s.t, err)
	s.Clock.Set(now)
}

// RunJobsAt moves the clock to an RFC 3339 instant, then runs every periodic job once.
func (s *Server) RunJobsAt(instant string) {
	s.t.Helper()
	s.SetTime(instant)
	s.RunJobs()
}

// RunJobs runs every periodic job once.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, job.RunOnce(s.t.Context(), s.App.Jobs))
}

// Exec runs an SQL statement, to arrange what the API cannot.
func (s *Server) Exec(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.DB.Pool.Exec(s.t.Context(), statement, arguments...)
	require.NoError(s.t, err)
}

// QueryValue returns the single value of an SQL query.
func QueryValue[Value any](server *Server, query string, arguments ...any) Value {
	server.t.Helper()
	var value Value
	require.NoError(server.t, server.DB.Pool.QueryRow(server.t.Context(), query, arguments...).Scan(&value))
	return value
}
