// Package database owns the PostgreSQL pool, transactions and migrations.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"classtally/server/internal/database/store"
)

//go:generate go tool -modfile=../../tools/sqlc/go.mod sqlc generate --file ../../sqlc.yaml

const (
	connectTimeout          = 5 * time.Second
	statementTimeout        = "60s"
	idleTransactionTimeout  = "120s"
	maxDeadlockAttemptCount = 3
)

// DB is a connection pool. Its embedded queries each run in a transaction of their own.
type DB struct {
	*store.Queries
	Pool *pgxpool.Pool
}

// Open connects to the database at databaseURL with at most maxConnections connections.
func Open(ctx context.Context, databaseURL string, maxConnections int32) (*DB, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	config.MaxConns = maxConnections
	config.ConnConfig.ConnectTimeout = connectTimeout
	config.ConnConfig.RuntimeParams["statement_timeout"] = statementTimeout
	config.ConnConfig.RuntimeParams["idle_in_transaction_session_timeout"] = idleTransactionTimeout
	// Compiling a plan takes longer than running any of the server's queries.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	// The default assumes spinning disks, and makes the planner scan a whole table for a few rows.
	config.ConnConfig.RuntimeParams["random_page_cost"] = "1.1"
	config.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		registerUUIDCodec(connection.TypeMap())
		return nil
	}

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return &DB{Queries: store.New(pool), Pool: pool}, nil
}

// Close closes every connection.
func (db *DB) Close() { db.Pool.Close() }

// RunInTransaction commits what operation writes, unless it returns an error. After a deadlock it
// runs operation again, so operation must have no effect outside the transaction.
func (db *DB) RunInTransaction(ctx context.Context, operation func(queries *store.Queries) error) error {
	for attemptCount := 1; ; attemptCount++ {
		err := db.run(ctx, pgx.TxOptions{}, operation)
		if !HasErrorCode(err, pgerrcode.DeadlockDetected) || attemptCount == maxDeadlockAttemptCount {
			return err
		}
	}
}

var errRollBack = errors.New("roll back the dry run")

// RunInDryRun runs operation in a transaction that is always rolled back.
func (db *DB) RunInDryRun(ctx context.Context, operation func(queries *store.Queries) error) error {
	err := db.RunInTransaction(ctx, func(queries *store.Queries) error {
		if err := operation(queries); err != nil {
			return err
		}
		return errRollBack
	})
	if errors.Is(err, errRollBack) {
		return nil
	}
	return err
}

// RunInSnapshot runs read-only queries that all see the same committed state, so that rows and
// their totals agree.
func (db *DB) RunInSnapshot(ctx context.Context, operation func(queries *store.Queries) error) error {
	return db.run(ctx, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}, operation)
}

func (db *DB) run(ctx context.Context, options pgx.TxOptions, operation func(queries *store.Queries) error) error {
	return pgx.BeginTxFunc(ctx, db.Pool, options, func(transaction pgx.Tx) error {
		return operation(store.New(transaction))
	})
}

// HasErrorCode reports whether err is a PostgreSQL error with the SQLSTATE code.
func HasErrorCode(err error, code string) bool {
	postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err)
	return isPostgresError && postgresError.Code == code
}
