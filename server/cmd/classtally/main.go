// Command classtally is the production server.
package main

import (
	"context"
	"errors"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"
)

func main() {
	logger := slog.New(slog.NewJSONHandler(os.Stderr, nil))
	if err := runCommand(strings.Join(os.Args[1:], " "), logger); err != nil {
		logger.Error("exiting", "error", err)
		os.Exit(1)
	}
}

func runCommand(command string, logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	switch command {
	case "serve":
		return serve(ctx, logger)
	case "verify-ledger":
		return verifyLedger(ctx, os.Stdout)
	default:
		return errors.New("usage: classtally serve | verify-ledger")
	}
}
