package customer_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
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

func createCustomer(company *apitest.Company, body apitest.JSON) api.Customer {
	return apitest.Decode[api.Customer](company.Manager.Post("/customers", body))
}

func getCustomer(company *apitest.Company, id uuid.UUID) api.Customer {
	return apitest.Decode[api.Customer](company.Employee.Get("/customers/" + id.String()))
}

func listCustomers(company *apitest.Company, query url.Values) api.CustomerList {
	return apitest.Decode[api.CustomerList](company.Employee.Get("/customers?" + query.Encode()))
}

func listNames(company *apitest.Company, query url.Values) []string {
	names := []string{}
	for _, customer := range listCustomers(company, query).Items {
		names = append(names, customer.Name)
	}
	return names
}

func TestNewCustomerIsATrimmedLead(t *testing.T) {
	company := newCompany(t)

	created := createCustomer(company, apitest.JSON{"name": " Harbour Homes ", "phone": " ", "email": " office@harbour.example "})

	stored := getCustomer(company, created.ID)
	assert.Equal(t, "Harbour Homes", stored.Name)
	assert.Equal(t, api.CustomerStageLead, stored.Stage)
	assert.Nil(t, stored.Phone)
	assert.Equal(t, "office@harbour.example", *stored.Email)
}

func TestInvalidCustomerIsRefusedByField(t *testing.T) {
	company := newCompany(t)
	for field, value := range map[string]string{"name": " ", "email": "office at harbour", "stage": "won"} {
		body := apitest.JSON{"name": "Harbour Homes"}
		body[field] = value

		refusal := company.Manager.Post("/customers", body).RequireError(http.StatusUnprocessableEntity, "invalid_value")

		assert.Contains(t, *refusal.Fields, field)
	}
	assert.Empty(t, listNames(company, nil))
}

func TestReplayedCreateStoresOneCustomer(t *testing.T) {
	company := newCompany(t)
	body := apitest.JSON{"id": uuid.New(), "name": "Harbour Homes"}
	created := createCustomer(company, body)

	assert.Equal(t, created, createCustomer(company, body))
	assert.Equal(t, 1, company.Server.CountRows("audit_logs WHERE entity = 'customer'"))
}

func TestEmployeeCannotSetTheStage(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})

	company.Employee.Patch("/customers/"+customer.ID.String(), apitest.JSON{"stage": "active"}).RequireStatus(http.StatusForbidden)

	assert.Equal(t, api.CustomerStageLead, getCustomer(company, customer.ID).Stage)
}

func TestOfflineEditOfAnotherFieldAlsoApplies(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})
	path, offlineEditTime := "/customers/"+customer.ID.String(), company.Server.Now()
	company.Server.AdvanceTime(time.Hour)
	company.Admin.Patch(path, apitest.JSON{"stage": "active"}).RequireStatus(http.StatusOK)

	updated := apitest.Decode[api.Customer](company.Manager.Patch(path, apitest.JSON{
		"phone": "020 7946 0321", "previousValues": apitest.JSON{"phone": nil}, "updatedAt": offlineEditTime,
	}))

	assert.Equal(t, api.CustomerStageActive, updated.Stage)
	assert.Equal(t, "020 7946 0321", *updated.Phone)
}

func TestEarlierOfflineEditOfTheSameFieldLoses(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})
	path, offlineEditTime := "/customers/"+customer.ID.String(), company.Server.Now()
	company.Server.AdvanceTime(time.Hour)
	company.Admin.Patch(path, apitest.JSON{"stage": "active"}).RequireStatus(http.StatusOK)

	refusal := company.Manager.Patch(path, apitest.JSON{
		"stage": "lost", "previousValues": apitest.JSON{"stage": "lead"}, "updatedAt": offlineEditTime,
	}).RequireError(http.StatusConflict, "edit_conflict")

	assert.Equal(t, "active", (*refusal.Current)["stage"])
	assert.Equal(t, api.CustomerStageActive, getCustomer(company, customer.ID).Stage)
}

func TestPagesAreSortedRegardlessOfCaseAndAccents(t *testing.T) {
	company := newCompany(t)
	for _, name := range []string{"Zenith", "Émile", "ashby", "Fenwick"} {
		createCustomer(company, apitest.JSON{"name": name})
	}

	cursor := listCustomers(company, url.Values{"limit": {"2"}}).NextCursor.MustGet()

	assert.Equal(t, []string{"ashby", "Émile"}, listNames(company, url.Values{"limit": {"2"}}))
	assert.Equal(t, []string{"Fenwick", "Zenith"}, listNames(company, url.Values{"cursor": {cursor}}))
}

func TestSearchFindsOneCustomer(t *testing.T) {
	company := newCompany(t)
	createCustomer(company, apitest.JSON{"name": "Café Núñez", "phone": "020 7946 0321", "email": "hola@granos.example"})
	createCustomer(company, apitest.JSON{"name": "Harbour Homes"})

	for _, term := range []string{"nunez", "NÚÑEZ", "nunez cafe", "7946 0321", "02079460321", "GRANOS"} {
		assert.Equal(t, []string{"Café Núñez"}, listNames(company, url.Values{"search": {term}}), "term %q", term)
	}
}

func TestSearchResultsContinueOnTheNextPage(t *testing.T) {
	company := newCompany(t)
	for _, name := range []string{"Harbour Hotel", "Ashby Dental", "Harbour Homes"} {
		createCustomer(company, apitest.JSON{"name": name})
	}

	cursor := listCustomers(company, url.Values{"search": {"harbour"}, "limit": {"1"}}).NextCursor.MustGet()

	assert.Equal(t, []string{"Harbour Hotel"}, listNames(company, url.Values{"search": {"harbour"}, "cursor": {cursor}}))
}

func TestSearchTreatsWildcardsAsText(t *testing.T) {
	company := newCompany(t)
	createCustomer(company, apitest.JSON{"name": "100% Roofing"})
	createCustomer(company, apitest.JSON{"name": "Harbour Homes"})

	assert.Equal(t, []string{"100% Roofing"}, listNames(company, url.Values{"search": {"%"}}))
}

func TestSearchFollowsARename(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})

	company.Manager.Patch("/customers/"+customer.ID.String(), apitest.JSON{"name": "Quay Living"}).RequireStatus(http.StatusOK)

	assert.Empty(t, listNames(company, url.Values{"search": {"harbour"}}))
	assert.Equal(t, []string{"Quay Living"}, listNames(company, url.Values{"search": {"quay"}}))
}

func TestSearchStaysInsideTheCompany(t *testing.T) {
	company := newCompany(t)
	createCustomer(company.Server.NewCompany(), apitest.JSON{"name": "Harbour Homes"})

	assert.Empty(t, listNames(company, url.Values{"search": {"harbour"}}))
}

func TestSinceReportsACustomerThatLeftTheStage(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})
	leads := listCustomers(company, url.Values{"stage": {"lead"}})
	require.Len(t, leads.Items, 1)

	company.Manager.Patch("/customers/"+customer.ID.String(), apitest.JSON{"stage": "active"}).RequireStatus(http.StatusOK)

	changes := listCustomers(company, url.Values{"stage": {"lead"}, "since": {leads.SyncedAt.Format(time.RFC3339Nano)}})
	assert.Empty(t, changes.Items)
	assert.Equal(t, []uuid.UUID{customer.ID}, changes.DeletedIds)
}

func TestCountsFollowTheSearch(t *testing.T) {
	company := newCompany(t)
	createCustomer(company, apitest.JSON{"name": "Harbour Homes", "stage": "active"})
	createCustomer(company, apitest.JSON{"name": "Harbour Hotel", "stage": "lost"})
	createCustomer(company, apitest.JSON{"name": "Ashby Dental"})

	counts := apitest.Decode[api.CustomerCounts](company.Employee.Get("/customer-counts?search=harbour"))

	assert.Equal(t, api.CustomerCounts{Active: 1, Lost: 1}, counts)
}

func TestDeletingACustomerDeletesItsContactsAndInteractions(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})
	createContact(company, customer.ID, "Grace Whitfield")
	createInteraction(company, customer.ID, "call", company.Server.Now())

	company.Manager.Delete("/customers/" + customer.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listNames(company, nil))
	assert.Empty(t, listContacts(company, customer.ID))
	assert.Empty(t, listInteractions(company, customer.ID))
}

func TestReplayedCreateDoesNotRestoreADeletedCustomer(t *testing.T) {
	company := newCompany(t)
	body := apitest.JSON{"id": uuid.New(), "name": "Harbour Homes"}
	company.Admin.Delete("/customers/" + createCustomer(company, body).ID.String()).RequireStatus(http.StatusNoContent)

	company.Manager.Post("/customers", body).RequireError(http.StatusConflict, "already_deleted")

	assert.Empty(t, listNames(company, nil))
}

func TestCustomerWithAProjectCannotBeDeleted(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})
	company.Server.Exec(`INSERT INTO projects (company_id, id, name, customer_id, status, updated_at) VALUES (?, ?, 'Riverside', ?, 'active', now())`, company.ID, uuid.New(), customer.ID)

	company.Manager.Delete("/customers/"+customer.ID.String()).RequireError(http.StatusConflict, "customer_has_projects")

	assert.Equal(t, []string{"Harbour Homes"}, listNames(company, nil))
}
