package edit_test

import (
	"encoding/json"
	"testing"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
)

// fixture is one note with the title "original", on a server whose clock shows 12:00.
type fixture struct {
	t       *testing.T
	company *apitest.Company
	note    apitest.Note
}

func newFixture(t *testing.T) *fixture {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateNoteTable()
	company := server.NewCompany()
	note := company.AddNote("original")
	server.SetTime(apitest.ParseTime("2027-03-01 12:00"))
	return &fixture{t: t, company: company, note: note}
}

// update merges an edit made at editTime by a user who saw the note as it was created.
func (f *fixture) update(editTime string, setFields func(*edit.Merge, *apitest.Note)) *edit.Merge {
	tx := f.company.Server.Store.Read(f.company.NewContext())
	note := f.note
	previousValues := map[string]json.RawMessage{"title": []byte(`"original"`), "dueDate": []byte(`null`)}
	merge := edit.NewMerge(tx, &note.Record, new(apitest.ParseTime("2027-03-01 "+editTime)), previousValues)
	setFields(merge, &note)
	if !merge.HasLost() {
		require.NoError(f.t, merge.Save(tx, &note))
	}
	var err error
	f.note, err = database.FindByID[apitest.Note](tx, note.ID)
	require.NoError(f.t, err)
	return merge
}

func (f *fixture) setTitle(editTime, title string) *edit.Merge {
	return f.update(editTime, func(merge *edit.Merge, note *apitest.Note) { edit.Set(merge, "title", &note.Title, &title) })
}

func (f *fixture) setDueDate(editTime, date string) {
	f.update(editTime, func(merge *edit.Merge, note *apitest.Note) {
		edit.SetNullable(merge, "dueDate", &note.DueDate, nullable.NewNullableWithValue(apitest.ParseDate(date)))
	})
}

func TestEditsOfDifferentFieldsBothApply(t *testing.T) {
	f := newFixture(t)
	f.setDueDate("10:00", "2027-03-05")

	merge := f.setTitle("09:00", "offline")

	assert.Equal(t, "offline", f.note.Title)
	assert.Equal(t, new(apitest.ParseDate("2027-03-05")), f.note.DueDate)
	assert.Nil(t, merge.OverwroteEdit())
}

func TestEarlierEditOfTheSameFieldLoses(t *testing.T) {
	f := newFixture(t)
	f.setTitle("10:00", "later")

	assert.True(t, f.setTitle("09:00", "earlier").HasLost())
}

func TestLaterEditWinsDespiteANewerEditOfAnotherField(t *testing.T) {
	f := newFixture(t)
	f.setTitle("09:00", "earlier")
	f.setDueDate("11:00", "2027-03-05")

	merge := f.setTitle("10:00", "later")

	assert.Equal(t, "later", f.note.Title)
	assert.Equal(t, new(true), merge.OverwroteEdit())
}

func TestReplayedUpdateChangesNothing(t *testing.T) {
	f := newFixture(t)
	f.setTitle("09:00", "edited")

	merge := f.setTitle("09:00", "edited")

	assert.False(t, merge.HasChanges())
	assert.False(t, merge.HasLost())
}

func TestEditTimeIsCappedAtTheServerClock(t *testing.T) {
	f := newFixture(t)

	f.setTitle("18:00", "from a fast clock")

	assert.Equal(t, f.company.Server.Now(), f.note.UpdatedAt)
}
