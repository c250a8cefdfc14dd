package main

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"time"

	"classtally/server/internal/app"
	"classtally/server/internal/auth"
	"classtally/server/internal/clock"
	"classtally/server/internal/database"
	"classtally/server/internal/mail"
	"classtally/server/internal/notification"
)

const outgoingRequestTimeout = 10 * time.Second

// serve migrates the database, then answers requests and runs jobs until ctx is done.
func serve(ctx context.Context, logger *slog.Logger) error {
	config, err := loadServerConfig()
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, config.Database.URL, config.Database.MaxConnections)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := database.Migrate(config.Database.URL); err != nil {
		return err
	}
	application, err := newApp(ctx, config, db, logger)
	if err != nil {
		return err
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", config.ListenAddress)
	if err != nil {
		return err
	}
	return application.Run(ctx, listener)
}

func newApp(ctx context.Context, config serverConfig, db *database.DB, logger *slog.Logger) (*app.App, error) {
	httpClient := &http.Client{Timeout: outgoingRequestTimeout}
	google, err := auth.NewIDTokenVerifier(ctx, config.GoogleClientIDs, httpClient)
	if err != nil {
		return nil, err
	}
	var pushSender notification.PushSender
	if config.PushRelayURL != "" {
		pushSender = notification.Relay{BaseURL: config.PushRelayURL, IOSTopic: config.PushIOSTopic, HTTPClient: httpClient}
	}
	var mailSender mail.Sender
	if config.SMTP.Host != "" {
		if mailSender, err = mail.NewSMTPSender(config.SMTP); err != nil {
			return nil, err
		}
	}
	return app.New(app.Dependencies{
		DB:             db,
		Clock:          clock.System{},
		Logger:         logger,
		Google:         google,
		Push:           pushSender,
		Mail:           mailSender,
		TrustedProxies: config.TrustedProxies,
		Auth: auth.Config{
			SessionKey:      []byte(config.SessionKey),
			CodeKey:         []byte(config.CodeKey),
			TokenLifetime:   config.TokenLifetime,
			SessionLifetime: config.SessionLifetime,
		},
	})
}
