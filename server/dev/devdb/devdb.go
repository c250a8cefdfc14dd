// Package devdb creates and drops the databases of the dev entry and the benchmarks.
package devdb

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"

	"classtally/server/internal/database"
)

const (
	maintenanceDatabaseName = "postgres"
	maxConnections          = 10
)

// Open creates the database at databaseURL if it is missing, migrates it and connects to it.
func Open(ctx context.Context, databaseURL string) (*database.DB, error) {
	err := runMaintenanceStatement(ctx, databaseURL, "CREATE DATABASE %s")
	if err != nil && !database.HasErrorCode(err, pgerrcode.DuplicateDatabase) {
		return nil, err
	}
	if err := database.Migrate(databaseURL); err != nil {
		return nil, err
	}
	return database.Open(ctx, databaseURL, maxConnections)
}

// Drop drops the database at databaseURL.
func Drop(ctx context.Context, databaseURL string) error {
	return runMaintenanceStatement(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// Copy replaces the database at databaseURL with a copy of sourceName, to which nothing is connected.
func Copy(ctx context.Context, sourceName, databaseURL string) error {
	if err := Drop(ctx, databaseURL); err != nil {
		return err
	}
	// FILE_COPY ends with a checkpoint, so no dirty page is left to disturb what follows.
	return runMaintenanceStatement(ctx, databaseURL, "CREATE DATABASE %s STRATEGY FILE_COPY TEMPLATE "+pgx.Identifier{sourceName}.Sanitize())
}

// DeleteAllRecords empties db. Every other table cascades from these.
func DeleteAllRecords(ctx context.Context, db *database.DB) error {
	_, err := db.Pool.Exec(ctx, "DELETE FROM courses; DELETE FROM users; DELETE FROM code_failures")
	return err
}

// runMaintenanceStatement runs statementFormat, with the database's name in place of its %s.
func runMaintenanceStatement(ctx context.Context, databaseURL, statementFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse database URL: %w", err)
	}
	databaseName := config.Database
	if !strings.HasSuffix(databaseName, "_dev") && !strings.HasSuffix(databaseName, "_test") {
		return fmt.Errorf("database name %q must end in _dev or _test, because dev tools erase it", databaseName)
	}
	config.Database = maintenanceDatabaseName
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("cannot reach PostgreSQL at %s:%d as user %q; start it, or set the database URL: %w",
			config.Host, config.Port, config.User, err)
	}
	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, pgx.Identifier{databaseName}.Sanitize()))
	return errors.Join(err, connection.Close(ctx))
}
