package inventory_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/inventory"
)

func TestOpeningQuantityIsAMovement(t *testing.T) {
	f := newFixture(t)

	movements := f.listMovements(f.addMaterial(nil))

	require.Len(t, movements, 1)
	assert.Equal(t, api.StockMovementSourceOpening, movements[0].Source)
	assert.Equal(t, "10", movements[0].Qty.String())
}

func TestFormWithDecimalCommasIsSavedTwice(t *testing.T) {
	f := newFixture(t)
	body := apitest.JSON{"id": uuid.New(), "name": "Sand", "unit": "t", "quantity": "2,5", "unitCost": "27,83"}

	for range 2 {
		material := apitest.Decode[api.Material](f.Manager.Post("/materials", body))

		assert.Equal(t, "27.83", material.UnitCost.String())
		assert.Equal(t, "2.5", material.Quantity.String())
		assert.Len(t, f.listMovements(material.ID), 1)
	}
}

func TestEmployeeCannotCreateOrEditMaterials(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)

	f.Employee.Post("/materials", apitest.JSON{"name": "Sand", "unit": "t"}).RequireStatus(http.StatusForbidden)
	f.Employee.Patch("/materials/"+materialID.String(), apitest.JSON{"name": "Sand"}).RequireStatus(http.StatusForbidden)

	assert.Equal(t, []string{"Cement"}, f.listMaterialNames(""))
}

func TestEmployeeReceivesNoCosts(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)
	responses := []*apitest.Response{f.sendMovement(materialID, "used", "1")}
	for _, path := range []string{
		"/materials", "/materials/" + materialID.String(), "/stock-movements", "/stock-summary", "/material-usage?projectId=" + f.projectID.String(),
	} {
		responses = append(responses, f.Employee.Get(path).RequireStatus(http.StatusOK))
	}

	for _, response := range responses {
		assert.NotRegexp(t, `(?i)cost|stockValue`, string(response.Body))
	}
}

func TestLowStockIsListedFirstAcrossPages(t *testing.T) {
	f := newFixture(t)
	for name, quantity := range map[string]string{"bricks": "9", "Cement": "5", "Adhesive": "9", "Rebar": "0"} {
		f.addMaterial(apitest.JSON{"name": name, "quantity": quantity})
	}

	first := apitest.Decode[api.MaterialList](f.Employee.Get("/materials?limit=1"))

	assert.Equal(t, "Cement", first.Items[0].Name)
	assert.Equal(t, []string{"Rebar", "Adhesive", "bricks"}, f.listMaterialNames("cursor="+first.NextCursor.MustGet()))
}

func TestMaterialIsFoundByNameOrBarcode(t *testing.T) {
	f := newFixture(t)
	f.addMaterial(nil)
	f.addMaterial(apitest.JSON{"name": "Dübel 8 mm", "barcode": " 4006209701068 "})

	for _, query := range []string{"search=dubel", "search=40062", "barcode=4006209701068"} {
		assert.Equal(t, []string{"Dübel 8 mm"}, f.listMaterialNames(query), query)
	}
}

func TestBarcodeBelongsToOneMaterial(t *testing.T) {
	f := newFixture(t)
	f.addMaterial(apitest.JSON{"barcode": "123"})
	otherID := f.addMaterial(apitest.JSON{"barcode": ""})

	refusal := f.updateMaterial(otherID, apitest.JSON{"barcode": "123"}).RequireError(http.StatusUnprocessableEntity, "invalid_value")

	assert.Equal(t, "Another material already has this barcode.", refusal.Message)
	assert.True(t, f.getMaterial(otherID).Barcode.IsNull())
}

func TestSinceListsAMaterialWhoseQuantityChanged(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)
	syncedAt := apitest.Decode[api.MaterialList](f.Employee.Get("/materials")).SyncedAt

	f.logMovement(materialID, "out", "1")

	assert.Equal(t, []string{"Cement"}, f.listMaterialNames("since="+url.QueryEscape(syncedAt.Format(time.RFC3339Nano))))
}

func TestEarlierEditOfTheSameFieldLoses(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)
	editedAt := f.Server.Now()
	f.Server.AdvanceTime(time.Hour)
	f.updateMaterial(materialID, apitest.JSON{"minQuantity": "7"}).RequireStatus(http.StatusOK)

	f.updateMaterial(materialID, apitest.JSON{"minQuantity": "2", "updatedAt": editedAt, "previousValues": apitest.JSON{"minQuantity": "5"}}).
		RequireError(http.StatusConflict, "edit_conflict")

	assert.Equal(t, "7", f.getMaterial(materialID).MinQuantity.String())
}

func TestMaterialInStockCannotBeArchived(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(nil)

	f.updateMaterial(materialID, apitest.JSON{"archived": true}).RequireError(http.StatusUnprocessableEntity, "material_in_stock")

	assert.False(t, f.getMaterial(materialID).Archived)
}

func TestArchivedMaterialIsNotLowOnStock(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(apitest.JSON{"quantity": "0"})

	f.updateMaterial(materialID, apitest.JSON{"archived": true}).RequireStatus(http.StatusOK)

	assert.False(t, f.getMaterial(materialID).LowStock)
	assert.Zero(t, apitest.Decode[api.Home](f.Manager.Get("/home")).Inventory.LowStockCount)
}

func TestIncomingStockRestoresAnArchivedMaterial(t *testing.T) {
	f := newFixture(t)
	materialID := f.addMaterial(apitest.JSON{"quantity": "0"})
	f.updateMaterial(materialID, apitest.JSON{"archived": true}).RequireStatus(http.StatusOK)

	f.logMovement(materialID, "in", "20")

	assert.False(t, f.getMaterial(materialID).Archived)
}

func TestBulkCreateBooksOpeningQuantitiesWithoutAlerts(t *testing.T) {
	f := newFixture(t)
	inputs := make([]inventory.MaterialInput, 2500)
	for index := range inputs {
		inputs[index] = inventory.MaterialInput{
			Name: fmt.Sprint("Bolt ", index), Unit: "pcs", Quantity: decimal.NewFromInt(int64(index % 2)), MinQuantity: decimal.NewFromInt(5),
		}
	}
	actor := access.FromContext(f.NewContext())
	actor.MemberID = f.Manager.MemberID

	err := f.Server.Store.Write(access.WithActor(t.Context(), actor), func(tx *gorm.DB) error { return inventory.CreateMaterials(tx, inputs) })

	require.NoError(t, err)
	assert.Equal(t, 2500, f.Server.CountRows("materials"))
	assert.Equal(t, 1250, f.Server.CountRows("stock_movements WHERE source = 'opening'"))
	assert.Empty(t, listNotifications(f.Admin))
}
