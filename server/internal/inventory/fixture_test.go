package inventory_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/propertytest"
)

func TestMain(m *testing.M) { propertytest.RunSeeded(m) }

// fixture is a company with one project.
type fixture struct {
	*apitest.Company
	projectID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	return addFixture(apitest.NewServer(t))
}

func addFixture(server *apitest.Server) fixture {
	f := fixture{Company: server.NewCompany()}
	f.projectID = f.addProject()
	return f
}

func (f fixture) addProject() uuid.UUID {
	id := uuid.New()
	f.Server.Exec("INSERT INTO projects (company_id, id, name, status, updated_at) VALUES (?, ?, 'Riverside', 'active', now())", f.ID, id)
	return id
}

// addMaterial creates 10 bags of cement at 4 each with a minimum of 5, changed by overrides.
func (f fixture) addMaterial(overrides apitest.JSON) uuid.UUID {
	body := apitest.JSON{"name": "Cement", "unit": "bags", "quantity": "10", "minQuantity": "5", "unitCost": "4"}
	maps.Copy(body, overrides)
	return apitest.Decode[api.Material](f.Manager.Post("/materials", body).RequireStatus(http.StatusCreated)).ID
}

func (f fixture) getMaterial(id uuid.UUID) api.Material {
	return apitest.Decode[api.Material](f.Manager.Get("/materials/" + id.String()))
}

func (f fixture) getQuantity(id uuid.UUID) string { return f.getMaterial(id).Quantity.String() }

func (f fixture) updateMaterial(id uuid.UUID, body apitest.JSON) *apitest.Response {
	return f.Manager.Patch("/materials/"+id.String(), body)
}

func (f fixture) listMaterialNames(query string) []string {
	list := apitest.Decode[api.MaterialList](f.Employee.Get("/materials?" + query))
	return listing.MapRows(list.Items, func(material api.Material) string { return material.Name })
}

func (f fixture) newMovementBody(materialID uuid.UUID, kind, quantity string) apitest.JSON {
	body := apitest.JSON{"id": uuid.New(), "materialId": materialID, "kind": kind, "qty": quantity}
	if kind == "used" {
		body["projectId"] = f.projectID
	}
	return body
}

// sendMovement and logMovement act as the employee.
func (f fixture) sendMovement(materialID uuid.UUID, kind, quantity string) *apitest.Response {
	return f.Employee.Post("/stock-movements", f.newMovementBody(materialID, kind, quantity))
}

func (f fixture) logMovement(materialID uuid.UUID, kind, quantity string) api.StockMovement {
	return apitest.Decode[api.StockMovement](f.sendMovement(materialID, kind, quantity).RequireStatus(http.StatusCreated))
}

func (f fixture) listMovements(materialID uuid.UUID) []api.StockMovement {
	return apitest.Decode[api.StockMovementList](f.Manager.Get("/stock-movements?limit=200&materialId=" + materialID.String())).Items
}

func correctMovement(client *apitest.Client, movement api.StockMovement, body apitest.JSON) *apitest.Response {
	return client.Patch("/stock-movements/"+movement.ID.String(), body)
}

func listNotifications(client *apitest.Client) []api.Notification {
	return apitest.Decode[api.NotificationList](client.Get("/notifications")).Items
}
