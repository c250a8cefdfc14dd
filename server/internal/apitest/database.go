package apitest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"classtally/server/internal/database"
	"classtally/server/migrations"
)

const defaultTestDatabaseURL = "postgres://localhost:5432/postgres"

// CreateDatabase clones a migrated template database, and returns the clone's URL. The clone is
// dropped when the test passes.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	config, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultTestDatabaseURL))
	require.NoError(t, err, "parse TEST_DATABASE_URL")
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      config.Host,
		Port:                      strconv.Itoa(int(config.Port)),
		User:                      url.PathEscape(config.User),
		Password:                  url.QueryEscape(config.Password),
		Database:                  "postgres",
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// migrator implements pgtestdb.Migrator.
type migrator struct{}

func (migrator) Hash() (string, error) { return common.HashDirs(migrations.Files, "*.sql", ".") }

func (migrator) Migrate(_ context.Context, _ *sql.DB, config pgtestdb.Config) error {
	return database.Migrate(config.URL())
}
