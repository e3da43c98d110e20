package importer_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func findCustomer(t *testing.T, company *apitest.Company, term string) api.Customer {
	t.Helper()
	customers := apitest.Decode[api.CustomerList](company.Manager.Get("/customers?search=" + url.QueryEscape(term))).Items
	require.Len(t, customers, 1)
	return customers[0]
}

func findAsset(t *testing.T, company *apitest.Company, term string) api.Asset {
	t.Helper()
	assets := apitest.Decode[api.AssetList](company.Manager.Get("/assets?search=" + url.QueryEscape(term))).Items
	require.Len(t, assets, 1)
	return assets[0]
}

func TestPersonAtAFirmBecomesItsContact(t *testing.T) {
	company := newCompany(t)

	importFile(company, "customers", "First Name,Last Name,Organization Name,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Value\n"+
		"Grace,Whitfield,Harbour Homes,* Work,grace@harbour.example ::: g@home.example,020 7946 0321\n")

	customer := findCustomer(t, company, "harbour homes")
	contacts := apitest.Decode[api.ContactList](company.Manager.Get("/contacts?customerId=" + customer.ID.String())).Items
	assert.Equal(t, "grace@harbour.example", *customer.Email)
	require.Len(t, contacts, 1)
	assert.Equal(t, "Grace Whitfield", contacts[0].Name)
}

func TestPersonWithoutAFirmBecomesTheCustomer(t *testing.T) {
	company := newCompany(t)

	importFile(company, "customers", "Title,First Name,Last Name,Company,Business Street,Home Street,Home City,Business Phone,Mobile Phone\n"+
		"Ms,Helen,Marsh,,,12 Oakfield Road,Croydon,,07700900418\n")

	customer := findCustomer(t, company, "helen marsh")
	assert.Equal(t, "07700900418", *customer.Phone)
	assert.Equal(t, "12 Oakfield Road, Croydon", *customer.Address)
	assert.Equal(t, api.CustomerStageLead, customer.Stage)
}

func TestOdooProductExportIsMatched(t *testing.T) {
	company := newCompany(t)

	importFile(company, "materials", "Internal Reference,Name,Sales Price,Cost,Quantity On Hand,Unit of Measure\n00123,Cement,9.90,6.45,40.0,Bags\n")

	material := listMaterials(company)[0]
	assert.Equal(t, []string{"Cement", "00123", "6.45", "40", "Bags"},
		[]string{material.Name, material.Barcode.MustGet(), material.UnitCost.String(), material.Quantity.String(), material.Unit})
}

func TestSnipeITAssetExportIsMatched(t *testing.T) {
	company := newCompany(t)

	importFile(company, "assets", "ID,Asset Name,Asset Tag,Serial,Model,Category,Status,Next Audit Date\n"+
		"7,,00042,SN9,Ford Transit,Vans,Ready to Deploy (deployed),2027-06-01\n")

	asset := findAsset(t, company, "ford transit")
	assert.Equal(t, []string{"00042", "vehicle", "in_use", "2027-06-01"},
		[]string{asset.Tag.MustGet(), string(asset.Kind), string(asset.Status), asset.ServiceDue.MustGet().String()})
}

func TestUnknownAssetKindIsPreviewedAsTheDefault(t *testing.T) {
	company := newCompany(t)

	result := importFile(company, "assets?dryRun=true", "Name,Category\nThinkPad,Laptops\n")

	assert.Contains(t, result.Preview[0].Values, api.ImportPreviewValue{Label: "Kind", Text: "Other", IsDefault: true})
}

func TestOpeningQuantityBecomesAMovement(t *testing.T) {
	company := newCompany(t)

	importFile(company, "materials", "Name,Qty\nCement,40\n")

	assert.Equal(t, 1, company.Server.CountRows("stock_movements WHERE kind = 'in' AND quantity = 40"))
}

func TestLowStockIsOneSummaryForEachManager(t *testing.T) {
	company := newCompany(t)

	importFile(company, "materials", "Name,Qty,Min\nCement,1,5\nSand,2,5\nLime,9,5\n")

	assert.Equal(t, 2, company.Server.CountRows("notifications"))
	assert.Equal(t, 2, company.Server.CountRows("notifications WHERE title = '3 materials imported' AND body LIKE '%Low on stock: 2.'"))
}

func TestSummaryWithoutAWarningSkipsTheImporter(t *testing.T) {
	company := newCompany(t)

	importFile(company, "customers", "Name\nAshby Dental\n")

	assert.Equal(t, 1, company.Server.CountRows("notifications"))
	assert.Equal(t, 1, company.Server.CountRows("notifications WHERE member_id = ?", company.Admin.MemberID))
}

func TestEntryWithoutANameIsPreviewedWithItsDefault(t *testing.T) {
	company := newCompany(t)

	row := importFile(company, "customers?dryRun=true", "Name,E-mail\n,grace@harbour.example\n").Preview[0]

	assert.Equal(t, "grace@harbour.example", row.Name)
	assert.Contains(t, row.Values, api.ImportPreviewValue{Label: "Name", Text: "the e-mail address or phone number", IsDefault: true})
}
