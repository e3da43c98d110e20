package customer

import (
	"context"

	"shiftyard/server/api"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/listing"
)

// Handler implements the customer, contact and interaction operations.
type Handler struct{ service service }

// NewHandler returns a Handler.
func NewHandler(dependencies feature.Dependencies) *Handler {
	return &Handler{service: service{store: dependencies.Store}}
}

// ListCustomers implements GET /customers.
func (h *Handler) ListCustomers(ctx context.Context, request api.ListCustomersRequestObject) (api.ListCustomersResponseObject, error) {
	page, err := h.service.listCustomers(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListCustomers200JSONResponse{
		Items: listing.MapRows(page.Rows, Customer.toAPI), NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

// CountCustomers implements GET /customer-counts.
func (h *Handler) CountCustomers(ctx context.Context, request api.CountCustomersRequestObject) (api.CountCustomersResponseObject, error) {
	counts, err := h.service.countCustomers(ctx, request.Params.Search)
	return api.CountCustomers200JSONResponse(counts), err
}

// GetCustomer implements GET /customers/{id}.
func (h *Handler) GetCustomer(ctx context.Context, request api.GetCustomerRequestObject) (api.GetCustomerResponseObject, error) {
	customer, err := database.FindByID[Customer](h.service.store.Read(ctx), request.ID)
	return api.GetCustomer200JSONResponse(customer.toAPI()), err
}

// CreateCustomer implements POST /customers.
func (h *Handler) CreateCustomer(ctx context.Context, request api.CreateCustomerRequestObject) (api.CreateCustomerResponseObject, error) {
	customer, err := h.service.createCustomer(ctx, *request.Body)
	return api.CreateCustomer201JSONResponse(customer.toAPI()), err
}

// UpdateCustomer implements PATCH /customers/{id}.
func (h *Handler) UpdateCustomer(ctx context.Context, request api.UpdateCustomerRequestObject) (api.UpdateCustomerResponseObject, error) {
	response, err := h.service.updateCustomer(ctx, request.ID, *request.Body)
	return api.UpdateCustomer200JSONResponse(response), err
}

// DeleteCustomer implements DELETE /customers/{id}.
func (h *Handler) DeleteCustomer(ctx context.Context, request api.DeleteCustomerRequestObject) (api.DeleteCustomerResponseObject, error) {
	return api.DeleteCustomer204Response{}, h.service.deleteCustomer(ctx, request.ID)
}

// ListContacts implements GET /contacts.
func (h *Handler) ListContacts(ctx context.Context, request api.ListContactsRequestObject) (api.ListContactsResponseObject, error) {
	page, err := h.service.listContacts(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListContacts200JSONResponse{
		Items: listing.MapRows(page.Rows, Contact.toAPI), NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

// CreateContact implements POST /contacts.
func (h *Handler) CreateContact(ctx context.Context, request api.CreateContactRequestObject) (api.CreateContactResponseObject, error) {
	contact, err := h.service.createContact(ctx, *request.Body)
	return api.CreateContact201JSONResponse(contact.toAPI()), err
}

// UpdateContact implements PATCH /contacts/{id}.
func (h *Handler) UpdateContact(ctx context.Context, request api.UpdateContactRequestObject) (api.UpdateContactResponseObject, error) {
	response, err := h.service.updateContact(ctx, request.ID, *request.Body)
	return api.UpdateContact200JSONResponse(response), err
}

// DeleteContact implements DELETE /contacts/{id}.
func (h *Handler) DeleteContact(ctx context.Context, request api.DeleteContactRequestObject) (api.DeleteContactResponseObject, error) {
	return api.DeleteContact204Response{}, h.service.deleteContact(ctx, request.ID)
}

// ListInteractions implements GET /interactions.
func (h *Handler) ListInteractions(ctx context.Context, request api.ListInteractionsRequestObject) (api.ListInteractionsResponseObject, error) {
	page, err := h.service.listInteractions(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListInteractions200JSONResponse{
		Items: listing.MapRows(page.Rows, Interaction.toAPI), NextCursor: page.NextCursor, DeletedIds: page.DeletedIDs, SyncedAt: page.SyncedAt,
	}, nil
}

// CreateInteraction implements POST /interactions.
func (h *Handler) CreateInteraction(ctx context.Context, request api.CreateInteractionRequestObject) (api.CreateInteractionResponseObject, error) {
	interaction, err := h.service.createInteraction(ctx, *request.Body)
	return api.CreateInteraction201JSONResponse(interaction.toAPI()), err
}

// UpdateInteraction implements PATCH /interactions/{id}.
func (h *Handler) UpdateInteraction(ctx context.Context, request api.UpdateInteractionRequestObject) (api.UpdateInteractionResponseObject, error) {
	response, err := h.service.updateInteraction(ctx, request.ID, *request.Body)
	return api.UpdateInteraction200JSONResponse(response), err
}

// DeleteInteraction implements DELETE /interactions/{id}.
func (h *Handler) DeleteInteraction(ctx context.Context, request api.DeleteInteractionRequestObject) (api.DeleteInteractionResponseObject, error) {
	return api.DeleteInteraction204Response{}, h.service.deleteInteraction(ctx, request.ID)
}
