package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/database"
)

// setUpTwoCompanies returns a handle scoped to a company with the note "own", and another company's note.
func setUpTwoCompanies(t *testing.T) (*apitest.Server, *gorm.DB, apitest.Note) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateNoteTable()
	own := server.NewCompany()
	own.AddNote("own")
	return server, server.Store.Read(own.NewContext()), server.NewCompany().AddNote("foreign")
}

func TestOrConditionStaysInsideTheCompany(t *testing.T) {
	_, tx, _ := setUpTwoCompanies(t)
	queries := map[string]*gorm.DB{
		"Or method":        tx.Model(&apitest.Note{}).Where("title = 'own'").Or("title = 'foreign'"),
		"OR after newline": tx.Model(&apitest.Note{}).Where("title = 'foreign'\nOR\ttitle = 'own'"),
	}
	for name, query := range queries {
		var titles []string
		require.NoError(t, query.Pluck("title", &titles).Error)
		assert.Equal(t, []string{"own"}, titles, name)
	}
}

func TestUpdateCannotReachAnotherCompany(t *testing.T) {
	server, tx, foreign := setUpTwoCompanies(t)

	require.NoError(t, tx.Model(&apitest.Note{}).Where("id = ?", foreign.ID).Update("title", "changed").Error)

	assert.Zero(t, server.CountRows("notes WHERE title = 'changed'"))
}

func TestCreateIgnoresTheCompanyOfTheModel(t *testing.T) {
	server, tx, foreign := setUpTwoCompanies(t)
	notes := []apitest.Note{foreign, foreign}
	notes[0].ID, notes[1].ID = database.NewID(), database.NewID()

	require.NoError(t, tx.Create(&notes).Error)

	assert.Equal(t, 1, server.CountRows("notes WHERE company_id = ?", foreign.CompanyID))
}

func TestWriteWithoutWhereIsRefused(t *testing.T) {
	_, tx, _ := setUpTwoCompanies(t)

	assert.ErrorIs(t, tx.Delete(&apitest.Note{}).Error, gorm.ErrMissingWhereClause)
}

func TestStatementsThatCannotBeScopedAreRefused(t *testing.T) {
	server, tx, foreign := setUpTwoCompanies(t)
	var notes []apitest.Note
	results := map[string]*gorm.DB{
		"no actor":                server.Store.Read(t.Context()).Find(&notes),
		"Raw":                     tx.Raw("SELECT * FROM notes").Scan(&notes),
		"Exec":                    tx.Exec("DELETE FROM notes"),
		"Table":                   tx.Table("notes").Find(&notes),
		"Joins":                   tx.Joins("JOIN members ON true").Find(&notes),
		"upsert":                  tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&foreign),
		"Raw without @company_id": database.Raw(tx, "SELECT * FROM notes", nil).Scan(&notes),
	}
	for name, result := range results {
		assert.ErrorIs(t, result.Error, database.ErrUnscoped, name)
	}
}

func TestRawBindsTheCompanyOfTheActor(t *testing.T) {
	_, tx, foreign := setUpTwoCompanies(t)
	var titles []string

	args := database.Args{"company_id": foreign.CompanyID}
	require.NoError(t, database.Raw(tx, "SELECT title FROM notes WHERE company_id = @company_id", args).Scan(&titles).Error)

	assert.Equal(t, []string{"own"}, titles)
}
