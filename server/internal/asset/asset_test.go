package asset_test

import (
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/asset"
)

func newCompany(t *testing.T) *apitest.Company {
	t.Parallel()
	return apitest.NewServer(t).NewCompany()
}

func createAsset(company *apitest.Company, name string, overrides ...apitest.JSON) api.Asset {
	body := apitest.JSON{"name": name, "kind": "vehicle"}
	for _, override := range overrides {
		maps.Copy(body, override)
	}
	return apitest.Decode[api.Asset](company.Manager.Post("/assets", body))
}

func getPath(created api.Asset) string { return "/assets/" + created.ID.String() }

func reloadAsset(company *apitest.Company, created api.Asset) api.Asset {
	return apitest.Decode[api.Asset](company.Employee.Get(getPath(created)))
}

func listNames(company *apitest.Company, query string) []string {
	var names []string
	for _, item := range apitest.Decode[api.AssetList](company.Employee.Get("/assets" + query)).Items {
		names = append(names, item.Name)
	}
	return names
}

func TestNewAssetIsTrimmedAndAvailable(t *testing.T) {
	company := newCompany(t)

	truck := reloadAsset(company, createAsset(company, " Truck ", apitest.JSON{"tag": " "}))

	assert.Equal(t, "Truck", truck.Name)
	assert.True(t, truck.Tag.IsNull())
	assert.Equal(t, api.AssetStatusAvailable, truck.Status)
}

func TestReplayedCreateReturnsTheStoredAsset(t *testing.T) {
	company := newCompany(t)
	withID := apitest.JSON{"id": uuid.New()}
	first := createAsset(company, "Truck", withID)

	assert.Equal(t, first, createAsset(company, "Another name", withID))
	assert.Equal(t, 1, company.Server.CountRows("audit_logs WHERE entity = 'asset'"))
}

func TestEmployeeCannotEditAnAsset(t *testing.T) {
	company := newCompany(t)
	truck := createAsset(company, "Truck")

	company.Employee.Patch(getPath(truck), apitest.JSON{"status": "retired"}).RequireStatus(http.StatusForbidden)

	assert.Equal(t, truck, reloadAsset(company, truck))
}

func TestSearchMatchesNameAndTagWithoutAccents(t *testing.T) {
	company := newCompany(t)
	createAsset(company, "Kärcher washer")
	van := createAsset(company, "Van")
	company.Manager.Patch(getPath(van), apitest.JSON{"tag": "NG23 VNB"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Kärcher washer"}, listNames(company, "?search=karcher"))
	assert.Equal(t, []string{"Van"}, listNames(company, "?search=ng23"))
}

func TestListFiltersByStatus(t *testing.T) {
	company := newCompany(t)
	createAsset(company, "Truck", apitest.JSON{"status": "maintenance"})
	createAsset(company, "Van")

	assert.Equal(t, []string{"Truck"}, listNames(company, "?status=maintenance"))
}

func TestSinceReportsAnAssetThatLeftTheFilter(t *testing.T) {
	company := newCompany(t)
	truck := createAsset(company, "Truck")
	syncedAt := apitest.Decode[api.AssetList](company.Employee.Get("/assets?status=available")).SyncedAt
	company.Manager.Patch(getPath(truck), apitest.JSON{"status": "retired"}).RequireStatus(http.StatusOK)

	path := "/assets?status=available&since=" + url.QueryEscape(syncedAt.Format(time.RFC3339Nano))

	assert.Equal(t, []uuid.UUID{truck.ID}, apitest.Decode[api.AssetList](company.Employee.Get(path)).DeletedIds)
}

func TestServiceStateFollowsTheDueDate(t *testing.T) {
	company := newCompany(t)
	company.Server.SetTime(apitest.ParseTime("2027-03-01 00:30"))
	cases := []struct {
		fields   apitest.JSON
		expected api.AssetServiceState
	}{
		{apitest.JSON{}, api.AssetServiceStateOk},
		{apitest.JSON{"serviceDue": "2027-03-09"}, api.AssetServiceStateOk},
		{apitest.JSON{"serviceDue": "2027-03-08"}, api.AssetServiceStateDue},
		{apitest.JSON{"serviceDue": "2027-03-01"}, api.AssetServiceStateDue},
		{apitest.JSON{"serviceDue": "2027-02-28"}, api.AssetServiceStateOverdue},
		{apitest.JSON{"serviceDue": "2027-02-28", "status": "retired"}, api.AssetServiceStateOk},
	}
	for _, testCase := range cases {
		assert.Equal(t, testCase.expected, createAsset(company, "Truck", testCase.fields).ServiceState, testCase.fields)
	}
}

func TestRecordedServiceClearsTheOverdueState(t *testing.T) {
	company := newCompany(t)
	truck := createAsset(company, "Truck", apitest.JSON{"serviceDue": "2027-02-01"})

	company.Manager.Patch(getPath(truck), apitest.JSON{"lastServicedOn": "2027-03-01", "serviceDue": "2027-09-01"}).RequireStatus(http.StatusOK)

	serviced := reloadAsset(company, truck)
	assert.Equal(t, api.AssetServiceStateOk, serviced.ServiceState)
	assert.Equal(t, "2027-03-01", serviced.LastServicedOn.MustGet().String())
}

func TestServiceOnAFutureDateIsRefused(t *testing.T) {
	company := newCompany(t)
	truck := createAsset(company, "Truck")

	company.Manager.Patch(getPath(truck), apitest.JSON{"lastServicedOn": "2027-03-02"}).RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.Equal(t, truck, reloadAsset(company, truck))
}

func TestOfflineEditOfAnotherFieldKeepsBothChanges(t *testing.T) {
	company := newCompany(t)
	truck := createAsset(company, "Truck")
	editedAt := company.Server.Now()
	company.Server.AdvanceTime(time.Hour)
	company.Admin.Patch(getPath(truck), apitest.JSON{"name": "Tipper"}).RequireStatus(http.StatusOK)

	company.Manager.Patch(getPath(truck), apitest.JSON{
		"status": "maintenance", "previousValues": apitest.JSON{"status": "available"}, "updatedAt": editedAt,
	}).RequireStatus(http.StatusOK)

	merged := reloadAsset(company, truck)
	assert.Equal(t, "Tipper", merged.Name)
	assert.Equal(t, api.AssetStatusMaintenance, merged.Status)
}

func TestOlderOfflineEditOfTheSameFieldLoses(t *testing.T) {
	company := newCompany(t)
	truck := createAsset(company, "Truck")
	editedAt := company.Server.Now()
	company.Server.AdvanceTime(time.Hour)
	company.Admin.Patch(getPath(truck), apitest.JSON{"status": "retired"}).RequireStatus(http.StatusOK)

	company.Manager.Patch(getPath(truck), apitest.JSON{
		"status": "maintenance", "previousValues": apitest.JSON{"status": "available"}, "updatedAt": editedAt,
	}).RequireError(http.StatusConflict, "edit_conflict")

	assert.Equal(t, api.AssetStatusRetired, reloadAsset(company, truck).Status)
}

func TestCreateAssetsStoresMoreRowsThanOneBatch(t *testing.T) {
	company := newCompany(t)
	inputs := make([]api.AssetCreate, 7000)
	for index := range inputs {
		inputs[index] = api.AssetCreate{Name: "Drill", Kind: api.AssetKindEquipment, Tag: nullable.NewNullableWithValue(fmt.Sprintf("EQ-%04d", index))}
	}

	err := company.Server.Store.Write(company.NewContext(), func(tx *gorm.DB) error { return asset.CreateAssets(tx, inputs) })

	require.NoError(t, err)
	assert.Equal(t, 7000, company.Server.CountRows("audit_logs l JOIN assets a ON a.id = l.entity_id"))
	assert.Equal(t, []string{"Drill"}, listNames(company, "?search=eq-6999"))
}

func TestHomeNamesTheMostUrgentServices(t *testing.T) {
	company := newCompany(t)
	for name, serviceDue := range map[string]string{"D": "2027-03-08", "C": "2027-03-03", "B": "2027-03-02", "A": "2027-02-01", "Later": "2027-03-09"} {
		createAsset(company, name, apitest.JSON{"serviceDue": serviceDue})
	}

	section := apitest.Decode[api.Home](company.Manager.Get("/home")).Assets

	assert.Equal(t, &api.HomeAssets{ServiceDueCount: 4, ServiceDueNames: []string{"A", "B", "C"}}, section)
}
