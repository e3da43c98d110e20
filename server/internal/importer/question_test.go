package importer_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
)

func TestAmbiguousNumberBlocksTheImport(t *testing.T) {
	company := newCompany(t)

	refusal := sendFile(company, "materials", "Name;Qty\nSand;4\nCement;1,250").RequireError(http.StatusUnprocessableEntity, "ambiguous_file")

	assert.Contains(t, refusal.Message, "Row 3 has “1,250” under Quantity")
	assert.Empty(t, listQuantities(company))
}

func TestAnswerDecidesAnAmbiguousNumber(t *testing.T) {
	company := newCompany(t)

	importFile(company, "materials?decimalSeparator=comma", "Name;Qty\nCement;1,250")
	importFile(company, "materials?decimalSeparator=point", "Name;Qty\nSand;1,250")

	assert.Equal(t, map[string]string{"Cement": "1.25", "Sand": "1250"}, listQuantities(company))
}

func TestAnotherValueSettlesAnAmbiguousNumber(t *testing.T) {
	company := newCompany(t)

	importFile(company, "materials", "Name;Qty;Cost\nCement;1.250;\nSand;4;27,83 €")

	assert.Equal(t, map[string]string{"Cement": "1250", "Sand": "4"}, listQuantities(company))
}

func TestMixedSeparatorsSettleNothing(t *testing.T) {
	company := newCompany(t)

	sendFile(company, "materials", "Name;Qty\nCement;1,250\nSand;2,5\nLime;2.5").RequireError(http.StatusUnprocessableEntity, "ambiguous_file")

	assert.Empty(t, listQuantities(company))
}

func TestAmbiguousDateIsAskedWithBothReadings(t *testing.T) {
	company := newCompany(t)

	result := importFile(company, "assets?dryRun=true", "Name,Service due\nVan,03/04/2027")

	assert.Equal(t, []api.ImportQuestion{{
		Parameter: "dateOrder",
		Message:   "Row 2 has “03/04/2027” under Service due. What does it mean?",
		Options:   []api.ImportOption{{Value: "day_first", Label: "3 Apr 2027"}, {Value: "month_first", Label: "4 Mar 2027"}},
	}}, result.Questions)
}

func TestAnswerDecidesAnAmbiguousDate(t *testing.T) {
	company := newCompany(t)

	importFile(company, "assets?dateOrder=day_first", "Name,Service due\nVan,03/04/2027")

	assert.Equal(t, "2027-04-03", findAsset(t, company, "Van").ServiceDue.MustGet().String())
}

func TestAnotherRowSettlesAnAmbiguousDate(t *testing.T) {
	company := newCompany(t)

	importFile(company, "assets", "Name,Service due\nVan,03/04/2027\nMixer,11/25/2027")

	assert.Equal(t, "2027-03-04", findAsset(t, company, "Van").ServiceDue.MustGet().String())
}

func TestUnknownFirstRowIsAsked(t *testing.T) {
	company := newCompany(t)
	const content = "Cement,4\nSand,5\n"
	target := "materials?columnMapping=" + url.QueryEscape(`{"name":0,"quantity":1}`)
	sendFile(company, target, content).RequireError(http.StatusUnprocessableEntity, "ambiguous_file")

	assert.Equal(t, 1, importFile(company, target+"&dryRun=true&firstRow=header", content).CreatedCount)
	assert.Equal(t, 2, importFile(company, target+"&dryRun=true&firstRow=data", content).CreatedCount)
}
