package listing_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/listing"
)

type noteQuery = listing.Query[apitest.Note]

func setUpCompany(t *testing.T) *apitest.Company {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateNoteTable()
	return server.NewCompany()
}

func loadNotes(t *testing.T, company *apitest.Company, query noteQuery) listing.Page[apitest.Note] {
	t.Helper()
	query.Order = listing.Order[apitest.Note]{
		Columns:   []string{"title", "updated_at"},
		GetValues: func(note apitest.Note) []string { return []string{note.Title, listing.FormatTime(note.UpdatedAt)} },
	}
	page, err := listing.Load(company.NewContext(), company.Server.Store, query)
	require.NoError(t, err)
	return page
}

func listTitles(page listing.Page[apitest.Note]) []string {
	return listing.MapRows(page.Rows, func(note apitest.Note) string { return note.Title })
}

func TestPagesContinueBetweenEqualSortKeys(t *testing.T) {
	company := setUpCompany(t)
	for _, title := range []string{"b", "a", "b"} {
		company.AddNote(title)
	}

	first := loadNotes(t, company, noteQuery{Limit: new(2)})
	second := loadNotes(t, company, noteQuery{Limit: new(2), Cursor: new(first.NextCursor.MustGet())})

	assert.Equal(t, []string{"a", "b"}, listTitles(first))
	assert.Equal(t, []string{"b"}, listTitles(second))
	assert.True(t, second.NextCursor.IsNull())
}

func TestSinceListsOnlyLaterChanges(t *testing.T) {
	company := setUpCompany(t)
	company.AddNote("earlier")
	syncedAt := loadNotes(t, company, noteQuery{}).SyncedAt
	company.AddNote("later")

	assert.Equal(t, []string{"later"}, listTitles(loadNotes(t, company, noteQuery{Since: &syncedAt})))
}

func TestSinceListsATransactionThatCommitsLate(t *testing.T) {
	company := setUpCompany(t)
	var pageBeforeCommit listing.Page[apitest.Note]
	require.NoError(t, company.Server.Store.Write(company.NewContext(), func(tx *gorm.DB) error {
		err := tx.Create(&apitest.Note{Record: edit.NewRecord(tx, nil), Title: "slow"}).Error
		pageBeforeCommit = loadNotes(t, company, noteQuery{})
		return err
	}))

	assert.Empty(t, pageBeforeCommit.Rows)
	assert.Equal(t, []string{"slow"}, listTitles(loadNotes(t, company, noteQuery{Since: &pageBeforeCommit.SyncedAt})))
}

func TestSinceListsDeletions(t *testing.T) {
	company := setUpCompany(t)
	note := company.AddNote("deleted")
	syncedAt := loadNotes(t, company, noteQuery{}).SyncedAt
	company.Server.Exec("DELETE FROM notes")

	assert.Equal(t, []uuid.UUID{note.ID}, loadNotes(t, company, noteQuery{Since: &syncedAt}).DeletedIDs)
}

func TestSinceListsARowThatLeftTheFilterAsDeleted(t *testing.T) {
	company := setUpCompany(t)
	note := company.AddNote("open")
	syncedAt := loadNotes(t, company, noteQuery{}).SyncedAt
	company.Server.Exec("UPDATE notes SET title = 'closed'")
	company.AddNote("open")

	page := loadNotes(t, company, noteQuery{Since: &syncedAt, Filter: func(tx *gorm.DB) *gorm.DB { return tx.Where("title = 'open'") }})

	assert.Equal(t, []uuid.UUID{note.ID}, page.DeletedIDs)
}
