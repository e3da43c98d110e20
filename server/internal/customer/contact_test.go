package customer_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
)

func createContact(company *apitest.Company, customerID uuid.UUID, name string) api.Contact {
	return apitest.Decode[api.Contact](company.Manager.Post("/contacts", apitest.JSON{"customerId": customerID, "name": name, "phone": "07700 900231"}))
}

func listContacts(company *apitest.Company, customerID uuid.UUID) []api.Contact {
	return apitest.Decode[api.ContactList](company.Employee.Get("/contacts?customerId=" + customerID.String())).Items
}

func TestContactsAreListedPerCustomerByName(t *testing.T) {
	company := newCompany(t)
	harbour := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})
	maya, grace := createContact(company, harbour.ID, "Maya"), createContact(company, harbour.ID, "Grace")
	createContact(company, createCustomer(company, apitest.JSON{"name": "Ashby Dental"}).ID, "Helen")

	assert.Equal(t, []api.Contact{grace, maya}, listContacts(company, harbour.ID))
}

func TestBlankPhoneClearsTheContactsPhone(t *testing.T) {
	company := newCompany(t)
	contact := createContact(company, createCustomer(company, apitest.JSON{"name": "Harbour Homes"}).ID, "Grace")

	company.Manager.Patch("/contacts/"+contact.ID.String(), apitest.JSON{"phone": ""}).RequireStatus(http.StatusOK)

	assert.True(t, listContacts(company, contact.CustomerID)[0].Phone.IsNull())
}

func TestDeletedContactIsNotListed(t *testing.T) {
	company := newCompany(t)
	contact := createContact(company, createCustomer(company, apitest.JSON{"name": "Harbour Homes"}).ID, "Grace")

	company.Manager.Delete("/contacts/" + contact.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listContacts(company, contact.CustomerID))
}

func TestContactOfAnotherCompanysCustomerIsRefused(t *testing.T) {
	company := newCompany(t)
	foreign := createCustomer(company.Server.NewCompany(), apitest.JSON{"name": "Harbour Homes"})

	company.Manager.Post("/contacts", apitest.JSON{"customerId": foreign.ID, "name": "Grace"}).
		RequireError(http.StatusUnprocessableEntity, "invalid_reference")

	assert.Zero(t, company.Server.CountRows("contacts"))
}
