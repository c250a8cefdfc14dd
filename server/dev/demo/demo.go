// Package demo seeds a believable course by using the API as its staff would have.
package demo

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"time"

	"classtally/server/api"
	"classtally/server/dev/apiclient"
	"classtally/server/dev/standin"
	"classtally/server/internal/app"
	"classtally/server/internal/database"
)

// Seed creates the demo course, with a history that ends at now.
func Seed(ctx context.Context, db *database.DB, now time.Time) error {
	standIns := standin.NewServices(standin.NewStoppedClock(now))
	application, err := app.New(standIns.NewDependencies(db, slog.New(slog.DiscardHandler)))
	if err != nil {
		return err
	}
	server := httptest.NewServer(application.Handler)
	defer server.Close()
	anonymous := apiclient.Client{BaseURL: server.URL, HTTPClient: server.Client()}
	admin, err := anonymous.SignInWithGoogle(ctx, adminAccount.Email, adminAccount.Name)
	if err != nil {
		return err
	}
	_, err = apiclient.Call[api.CourseMembership](ctx, admin, http.MethodPost, "/courses",
		api.CourseInput{Name: "Northside School", Currency: "USD", TimeZone: "UTC"})
	return err
}
