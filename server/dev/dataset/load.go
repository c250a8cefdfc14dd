package dataset

import (
	"context"
	_ "embed"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"
)

// deriveScript adds the rows that follow from the copied ones.
//
//go:embed derive.sql
var deriveScript string

// table is a table's rows, to be loaded with COPY.
type table struct {
	name    string
	columns []string
	rows    [][]any
}

// addTable takes the columns as a comma-separated list.
func (g *generator) addTable(name, columns string) *table {
	table := &table{name: name, columns: strings.Fields(strings.ReplaceAll(columns, ",", " "))}
	g.tables = append(g.tables, table)
	return table
}

func (t *table) addRow(values ...any) { t.rows = append(t.rows, values) }

// load drops the foreign keys and adds them again afterwards, as PostgreSQL's manual advises for a
// bulk load: each is then checked with one join instead of one query per row.
func (g *generator) load(ctx context.Context, transaction pgx.Tx) error {
	var dropForeignKeys, addForeignKeys string
	err := transaction.QueryRow(ctx, `
		SELECT string_agg(format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname), ';'),
		       string_agg(format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)), ';' ORDER BY oid)
		FROM pg_constraint WHERE contype = 'f'`).Scan(&dropForeignKeys, &addForeignKeys)
	if err != nil {
		return fmt.Errorf("list foreign keys: %w", err)
	}
	if _, err := transaction.Exec(ctx, "SET LOCAL statement_timeout = 0; SET LOCAL work_mem = '64MB';"+dropForeignKeys); err != nil {
		return fmt.Errorf("drop foreign keys: %w", err)
	}

	for _, table := range g.tables {
		if _, err := transaction.CopyFrom(ctx, pgx.Identifier{table.name}, table.columns, pgx.CopyFromRows(table.rows)); err != nil {
			return fmt.Errorf("copy %s: %w", table.name, err)
		}
	}
	_, err = transaction.Exec(ctx, `
		CREATE TEMPORARY TABLE dataset ON COMMIT DROP AS
		SELECT $1::uuid AS course_id, $2::uuid AS admin_id, $3::date AS first_day, $4::date AS today, $5::bigint AS seed`,
		g.ID, g.Admin.ID, g.FirstMonth, g.today, int64(g.seed))
	if err != nil {
		return fmt.Errorf("create parameter table: %w", err)
	}
	if _, err := transaction.Exec(ctx, deriveScript); err != nil {
		return fmt.Errorf("derive rows: %w", err)
	}

	// A table with a deferred check pending cannot be altered.
	if _, err := transaction.Exec(ctx, "SET CONSTRAINTS ALL IMMEDIATE;"+addForeignKeys); err != nil {
		return fmt.Errorf("add foreign keys: %w", err)
	}
	return nil
}
