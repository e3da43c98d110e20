// Package migrations embeds the goose SQL migrations.
package migrations

import "embed"

// Files holds every migration, in the root of the file system.
//
//go:embed *.sql
var Files embed.FS
