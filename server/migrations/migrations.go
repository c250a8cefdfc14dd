// Package migrations embeds the schema migrations. They are numbered and append-only.
package migrations

import "embed"

// Files holds the SQL migrations.
//
//go:embed *.sql
var Files embed.FS
