package apitest

import (
	"github.com/stretchr/testify/require"

	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/edit"
)

// Note is a model for tests of the infrastructure, which thus depend on no feature's table.
type Note struct {
	edit.Record
	Title   string
	DueDate *civil.Date
}

// CreateNoteTable adds the table of Note to the server's database.
func (s *Server) CreateNoteTable() {
	s.t.Helper()
	s.Exec(`CREATE TABLE notes (
		company_id uuid, id uuid, title text NOT NULL, due_date date, created_by uuid, updated_at timestamptz,
		field_updated_at jsonb, changed_at timestamptz NOT NULL, PRIMARY KEY (company_id, id))`)
	s.Exec(`CALL track_changes('notes')`)
}

// AddNote stores a Note.
func (c *Company) AddNote(title string) Note {
	c.Server.t.Helper()
	tx := c.Server.Store.Read(c.NewContext())
	note := Note{Record: edit.NewRecord(tx, nil), Title: title}
	require.NoError(c.Server.t, tx.Create(&note).Error)
	return note
}
