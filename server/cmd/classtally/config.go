package main

import (
	"errors"
	"fmt"
	"net/netip"
	"time"

	"github.com/caarlos0/env/v11"

	"classtally/server/internal/mail"
)

const minKeyLength = 32

// databaseConfig is the part of the environment that every command reads.
type databaseConfig struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int32  `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
}

// serverConfig is the environment of the serve command. docs/deployment.md describes each variable.
type serverConfig struct {
	Database        databaseConfig
	ListenAddress   string         `env:"LISTEN_ADDRESS"   envDefault:":8080"`
	TrustedProxies  []netip.Prefix `env:"TRUSTED_PROXIES"`
	SessionKey      string         `env:"SESSION_KEY,notEmpty"`
	CodeKey         string         `env:"ACCESS_CODE_KEY,notEmpty"`
	TokenLifetime   time.Duration  `env:"TOKEN_LIFETIME"   envDefault:"15m"`
	SessionLifetime time.Duration  `env:"SESSION_LIFETIME" envDefault:"4320h"`
	GoogleClientIDs []string       `env:"GOOGLE_CLIENT_IDS,notEmpty"`
	PushRelayURL    string         `env:"PUSH_RELAY_URL"`
	PushIOSTopic    string         `env:"PUSH_IOS_TOPIC"`
	SMTP            mail.SMTPConfig
}

func loadServerConfig() (serverConfig, error) {
	config, err := env.ParseAs[serverConfig]()
	if err != nil {
		return config, err
	}
	if len(config.SessionKey) < minKeyLength || len(config.CodeKey) < minKeyLength {
		return config, fmt.Errorf("SESSION_KEY and ACCESS_CODE_KEY must each have at least %d characters", minKeyLength)
	}
	if config.PushRelayURL != "" && config.PushIOSTopic == "" {
		return config, errors.New("PUSH_IOS_TOPIC must be set when PUSH_RELAY_URL is")
	}
	return config, nil
}
