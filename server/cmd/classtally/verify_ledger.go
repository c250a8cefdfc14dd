package main

import (
	"context"
	"fmt"
	"io"

	"github.com/caarlos0/env/v11"

	"classtally/server/internal/billing"
	"classtally/server/internal/database"
)

// verifyLedger prints each violation of the ledger's invariants, and fails when there is one.
func verifyLedger(ctx context.Context, output io.Writer) error {
	config, err := env.ParseAs[databaseConfig]()
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, config.URL, config.MaxConnections)
	if err != nil {
		return err
	}
	defer db.Close()

	violations, err := billing.VerifyLedger(ctx, db)
	if err != nil {
		return err
	}
	for _, violation := range violations {
		if _, err := fmt.Fprintln(output, violation); err != nil {
			return err
		}
	}
	if len(violations) > 0 {
		return fmt.Errorf("ledger has %d violations", len(violations))
	}
	_, err = fmt.Fprintln(output, "The ledger is consistent.")
	return err
}
