package importer_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func newCompany(t *testing.T) *apitest.Company {
	t.Helper()
	t.Parallel()
	return apitest.NewServer(t).NewCompany()
}

// sendFile posts content to /imports/ + target, which may have a query string.
func sendFile(company *apitest.Company, target, content string) *apitest.Response {
	return company.Manager.SendBytes(http.MethodPost, "/imports/"+target, "text/csv", []byte(content))
}

func importFile(company *apitest.Company, target, content string) api.ImportResult {
	return apitest.Decode[api.ImportResult](sendFile(company, target, content))
}

// listQuantities returns the quantity of each stored material by its name.
func listQuantities(company *apitest.Company) map[string]string {
	quantities := map[string]string{}
	for _, material := range listMaterials(company) {
		quantities[material.Name] = material.Quantity.String()
	}
	return quantities
}

func listMaterials(company *apitest.Company) []api.Material {
	return apitest.Decode[api.MaterialList](company.Manager.Get("/materials")).Items
}

func TestFilesAsPeopleSaveThemReadLikeCleanOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for description, content := range map[string]string{
		"semicolons and a decimal comma": "Name;Quantity\nZürich;2,5",
		"tabs and an empty cell":         "Name\tUnit\tQuantity\nZürich\t\t2.5\n",
		"a BOM and CRLF":                 "\uFEFFName,Quantity\r\nZürich,2.5\r\n",
		"CR line ends":                   "Name,Quantity\rZürich,2.5\r",
		"titles with commas":             "Stock, yard, March\nBy Dana, Monday\n\nName;Quantity\nZürich;2,5\n",
		"empty rows":                     "Name,Quantity\n\n,\nZürich,2.5\n,\n",
		"other spellings of the header":  " QTY (kg) ,Colour,item_name\n2.5,red,Zürich\n",
		"quotes after spaces":            "Name, Quantity\n\"Zürich\", \"2,5\"\n",
		"a repeated header":              "Name,Quantity\nZürich,2.5\nName,Quantity\n",
		"a totals row":                   "Name,Quantity\nZürich,2.5\nTotal:,2.5\n",
		"decomposed accents":             "Name,Quantity\nZu\u0308rich,2.5\n",
	} {
		company := server.NewCompany()

		importFile(company, "materials", content)

		assert.Equal(t, map[string]string{"Zürich": "2.5"}, listQuantities(company), description)
	}
}

func TestUnreadableFileIsRefusedWithItsCause(t *testing.T) {
	company := newCompany(t)
	for _, test := range []struct{ content, expectedCode, expectedText string }{
		{"Name;Quantity\nZ\xfcrich;2,5", "unreadable_file", "save it as “CSV UTF-8”"},
		{"N\x00a\x00m\x00e\x00", "unreadable_file", "save it as “CSV UTF-8”"},
		{"Name,Quantity\n\"Cement,4\nSand,5\n", "unreadable_file", "Line 2"},
		{"\xD0\xCF\x11\xE0\xA1\xB1\x1A\xE1", "unreadable_file", "old Excel file"},
		{"PK\x03\x04 truncated", "unreadable_file", "damaged"},
		{"", "empty_file", "empty"},
		{"Name,Quantity\n", "empty_file", "no rows"},
	} {
		refusal := sendFile(company, "materials", test.content).RequireError(http.StatusUnprocessableEntity, test.expectedCode)

		assert.Contains(t, refusal.Message, test.expectedText)
	}
	assert.Empty(t, listQuantities(company))
}

func TestInchMarkNeedsNoQuotes(t *testing.T) {
	company := newCompany(t)

	importFile(company, "materials", "Name,Quantity\nPipe 1/2\" elbow,4\nSand,5\n")

	assert.Equal(t, map[string]string{`Pipe 1/2" elbow`: "4", "Sand": "5"}, listQuantities(company))
}

func TestOneInvalidRowImportsNothing(t *testing.T) {
	company := newCompany(t)

	refusal := sendFile(company, "materials", "Name,Qty\nCement,4\nSand,plenty\n").RequireError(http.StatusUnprocessableEntity, "invalid_rows")

	assert.Equal(t, "Nothing was imported. Row 3 – Qty: “plenty” isn’t a number.", refusal.Message)
	assert.Empty(t, listQuantities(company))
}

func TestErrorNamesTheColumnAndTheCause(t *testing.T) {
	company := newCompany(t)
	for _, test := range []struct{ kind, content, expected string }{
		{"materials", "Item,Qty\n,4", "Item: the value is missing."},
		{"materials", "Name,Qty\nSand,-4", "Qty: “-4” is below zero."},
		{"materials", "Name,Qty\nSand,0.0004", "Qty: “0.0004” must be below one billion, with at most 3 decimals."},
		{"materials", "Name,Unit\nSand,a very large bag indeed", "Unit: “a very large bag indeed” is longer than 20 characters."},
		{"materials", "Name,EAN\nSand,4.00638E+12", "EAN: “4.00638E+12” has lost its last digits."},
		{"materials", "Name,Qty\n#REF!,4", "Name: “#REF!” is a spreadsheet error"},
		{"materials", "Name,Qty\nSand,2,5", "This row has more values than there are headings."},
		{"customers", "Name,Mail\nAshby,at reception", "Mail: “at reception” isn’t an e-mail address."},
		{"customers", "Name,Stage\nAshby,Maybe", "Stage: “Maybe” isn’t one of: Lost, Lead, Prospect, Active."},
		{"assets", "Name,Status\nVan,Not available", "Status: “Not available” isn’t one of"},
		{"assets", "Name,Next service\nVan,30/02/2027", "Next service: “30/02/2027” isn’t a date."},
	} {
		result := importFile(company, test.kind+"?dryRun=true", test.content)

		require.Len(t, result.Errors, 1, test.content)
		assert.Contains(t, result.Errors[0].Message, test.expected)
	}
}

func TestRowNumberIsTheOneThatASpreadsheetShows(t *testing.T) {
	company := newCompany(t)

	result := importFile(company, "materials?dryRun=true", "Stock\n\nName,Qty\n\"Cement\nwhite\",4\nSand,plenty\n")

	assert.Equal(t, 5, result.Errors[0].RowNumber)
}

func TestDryRunPreviewsDefaultsAndStoresNothing(t *testing.T) {
	company := newCompany(t)

	result := importFile(company, "materials?dryRun=true", "Name,Qty\nCement,4\n")

	assert.Equal(t, 1, result.CreatedCount)
	assert.Contains(t, result.Preview[0].Values, api.ImportPreviewValue{Label: "Unit", Text: "pcs", IsDefault: true})
	assert.Empty(t, listQuantities(company))
}

func TestColumnMappingReplacesTheMatchedColumns(t *testing.T) {
	company := newCompany(t)

	importFile(company, "materials?columnMapping="+url.QueryEscape(`{"name":2,"quantity":null}`), "Name,Qty,Label\nC-1,4,Cement\n")

	assert.Equal(t, map[string]string{"Cement": "0"}, listQuantities(company))
}

func TestInvalidColumnMappingIsRefused(t *testing.T) {
	company := newCompany(t)
	for _, mapping := range []string{`{"name":2}`, `{"name":-1}`, `{"colour":0}`, `name`} {
		sendFile(company, "materials?columnMapping="+url.QueryEscape(mapping), "Name,Qty\nCement,4\n").
			RequireError(http.StatusUnprocessableEntity, "invalid_value")
	}
	assert.Empty(t, listQuantities(company))
}

func TestImportingAFileAgainCreatesNoDuplicates(t *testing.T) {
	company := newCompany(t)
	const content = "Name,Qty,Barcode\nCement,4,00123\nSand,5,\n"
	importFile(company, "materials", content)

	result := importFile(company, "materials", content)

	assert.Equal(t, []int{0, 2}, []int{result.CreatedCount, result.SkippedCount})
	assert.Equal(t, map[string]string{"Cement": "4", "Sand": "5"}, listQuantities(company))
}

func TestConcurrentImportsOfOneFileCreateNoDuplicates(t *testing.T) {
	company := newCompany(t)
	send := func() *apitest.Response { return sendFile(company, "customers", "Name\nAshby Dental\n") }

	for _, response := range apitest.SendConcurrently(send, send, send) {
		response.RequireStatus(http.StatusOK)
	}

	assert.Equal(t, 1, company.Server.CountRows("customers"))
}

func TestRowIsIdentifiedByItsCodeOrElseItsName(t *testing.T) {
	company := newCompany(t)

	result := importFile(company, "assets", "Name,Tag\nDrill,A1\nDrill,A2\nSaw,a1\nDRILL,\n")

	assert.Equal(t, 2, result.CreatedCount)
	assert.Equal(t, []api.ImportRowMessage{
		{RowNumber: 4, Message: "“a1” is also in row 2."}, {RowNumber: 5, Message: "“DRILL” is also in row 3."},
	}, result.Skips)
}

func TestAnotherCompanysRecordIsNoDuplicate(t *testing.T) {
	company := newCompany(t)
	importFile(company.Server.NewCompany(), "customers", "Name\nAshby Dental\n")

	assert.Equal(t, 1, importFile(company, "customers", "Name\nAshby Dental\n").CreatedCount)
}

func TestEmployeeCannotImport(t *testing.T) {
	company := newCompany(t)

	company.Employee.SendBytes(http.MethodPost, "/imports/customers", "text/csv", []byte("Name\nAshby")).RequireStatus(http.StatusForbidden)

	assert.Zero(t, company.Server.CountRows("customers"))
}

func buildMaterialsFile(rowCount int) string {
	var content strings.Builder
	content.WriteString("Name,Quantity\n")
	for index := range rowCount {
		fmt.Fprintf(&content, "Material %d,4\n", index)
	}
	return content.String()
}

func TestRowLimitIsAccepted(t *testing.T) {
	company := newCompany(t)

	assert.Equal(t, 50_000, importFile(company, "materials?dryRun=true", buildMaterialsFile(50_000)).CreatedCount)
}

func TestFileBeyondALimitIsRefused(t *testing.T) {
	company := newCompany(t)
	for expected, content := range map[string]string{
		"50,000 rows": buildMaterialsFile(50_001),
		"10 MB":       "Name\n" + strings.Repeat("x", 10<<20),
		"256 columns": "Name" + strings.Repeat(",x", 256),
	} {
		assert.Contains(t, sendFile(company, "materials", content).RequireError(http.StatusRequestEntityTooLarge, "too_large").Message, expected)
	}
	assert.Empty(t, listQuantities(company))
}
