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

func createInteraction(company *apitest.Company, customerID uuid.UUID, kind string, at time.Time) api.Interaction {
	return apitest.Decode[api.Interaction](company.Employee.Post("/interactions", apitest.JSON{
		"customerId": customerID, "kind": kind, "text": "Agreed the slab pour.", "at": at,
	}))
}

func listInteractions(company *apitest.Company, customerID uuid.UUID) []api.Interaction {
	return apitest.Decode[api.InteractionList](company.Employee.Get("/interactions?customerId=" + customerID.String())).Items
}

func TestInteractionBelongsToItsSender(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})

	assert.Equal(t, company.Employee.MemberID, createInteraction(company, customer.ID, "note", company.Server.Now()).MemberID)
}

func TestLateOfflineInteractionIsSortedByItsOwnTime(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})
	call := createInteraction(company, customer.ID, "call", company.Server.Now())

	note := createInteraction(company, customer.ID, "note", company.Server.Now().Add(-time.Hour))

	assert.Equal(t, []api.Interaction{call, note}, listInteractions(company, customer.ID))
	assert.Equal(t, &api.LastInteraction{Kind: api.InteractionKindCall, At: call.At}, getCustomer(company, customer.ID).LastInteraction)
}

func TestInteractionTimeIsCappedAtTheServersClock(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})

	assert.Equal(t, company.Server.Now(), createInteraction(company, customer.ID, "note", company.Server.Now().Add(time.Hour)).At)
}

func TestReplayedInteractionIsStoredOnce(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})
	body := apitest.JSON{"id": uuid.New(), "customerId": customer.ID, "kind": "note", "text": "Gate code changed."}
	send := func() *apitest.Response { return company.Employee.Post("/interactions", body) }

	for _, response := range apitest.SendConcurrently(send, send) {
		response.RequireStatus(http.StatusCreated)
	}

	assert.Len(t, listInteractions(company, customer.ID), 1)
}

func TestSinceListsACustomerWithANewInteraction(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})
	syncedAt := listCustomers(company, nil).SyncedAt

	createInteraction(company, customer.ID, "call", company.Server.Now())

	changes := listCustomers(company, url.Values{"since": {syncedAt.Format(time.RFC3339Nano)}})
	require.Len(t, changes.Items, 1)
	assert.Equal(t, api.InteractionKindCall, changes.Items[0].LastInteraction.Kind)
}

func TestEditedKindShowsOnTheCustomer(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})
	note := createInteraction(company, customer.ID, "note", company.Server.Now())

	company.Manager.Patch("/interactions/"+note.ID.String(), apitest.JSON{"kind": "meeting"}).RequireStatus(http.StatusOK)

	assert.Equal(t, api.InteractionKindMeeting, getCustomer(company, customer.ID).LastInteraction.Kind)
}

func TestDeletingTheOnlyInteractionClearsItFromTheCustomer(t *testing.T) {
	company := newCompany(t)
	customer := createCustomer(company, apitest.JSON{"name": "Harbour Homes"})
	note := createInteraction(company, customer.ID, "note", company.Server.Now())

	company.Manager.Delete("/interactions/" + note.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Nil(t, getCustomer(company, customer.ID).LastInteraction)
}

func TestInteractionOfAnotherCompanysCustomerIsRefused(t *testing.T) {
	company := newCompany(t)
	foreign := createCustomer(company.Server.NewCompany(), apitest.JSON{"name": "Harbour Homes"})

	company.Employee.Post("/interactions", apitest.JSON{"customerId": foreign.ID, "kind": "note", "text": "Hello"}).
		RequireError(http.StatusUnprocessableEntity, "invalid_reference")

	assert.Zero(t, company.Server.CountRows("interactions"))
}
