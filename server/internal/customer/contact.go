package customer

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/optional"
)

const contactEntity = "contact"

var orderContactsByName = listing.Order[Contact]{
	Columns:   []string{"name"},
	GetValues: func(contact Contact) []string { return []string{contact.Name} },
}

// Contact is a person to talk to at a customer.
type Contact struct {
	edit.Record
	CustomerID uuid.UUID `gorm:"<-:create"`
	Name       string
	JobTitle   *string
	Phone      *string
	Email      *string
}

func newContact(tx *gorm.DB, body api.ContactCreate) Contact {
	return Contact{
		Record:     edit.NewRecord(tx, body.ID),
		CustomerID: body.CustomerID,
		Name:       strings.TrimSpace(body.Name),
		JobTitle:   toOptionalText(body.JobTitle),
		Phone:      toOptionalText(body.Phone),
		Email:      toOptionalText(body.Email),
	}
}

func (c Contact) toAPI() api.Contact {
	return api.Contact{
		ID:         c.ID,
		CustomerID: c.CustomerID,
		Name:       c.Name,
		JobTitle:   optional.ToNullable(c.JobTitle),
		Phone:      optional.ToNullable(c.Phone),
		Email:      optional.ToNullable(c.Email),
		UpdatedAt:  c.UpdatedAt,
	}
}

func (s service) listContacts(ctx context.Context, params api.ListContactsParams) (listing.Page[Contact], error) {
	return listing.Load(ctx, s.store, listing.Query[Contact]{
		Cursor: params.Cursor, Limit: params.Limit, Since: params.Since,
		Scope: selectByCustomer(params.CustomerID), Order: orderContactsByName,
	})
}

func (s service) createContact(ctx context.Context, body api.ContactCreate) (contact Contact, err error) {
	err = s.store.Write(ctx, func(tx *gorm.DB) error {
		replay, err := edit.FindReplay[Contact](tx, body.ID)
		if err != nil {
			return err
		}
		if replay != nil {
			contact = *replay
			return nil
		}
		if err := edit.RefuseDeleted(tx, "contacts", body.ID); err != nil {
			return err
		}
		contact = newContact(tx, body)
		if err := tx.Create(&contact).Error; err != nil {
			return fmt.Errorf("create contact %s: %w", contact.ID, err)
		}
		return audit.Record(tx, audit.ActionCreate, contactEntity, contact.ID)
	})
	return contact, err
}

func (s service) updateContact(ctx context.Context, id uuid.UUID, body api.ContactUpdate) (response api.Contact, err error) {
	err = s.store.Write(ctx, func(tx *gorm.DB) error {
		contact, err := database.LockByID[Contact](tx, id)
		if err != nil {
			return err
		}
		response = contact.toAPI()
		merge := edit.NewMerge(tx, &contact.Record, body.UpdatedAt, body.PreviousValues)
		edit.Set(merge, "name", &contact.Name, optional.TrimText(body.Name))
		edit.SetNullable(merge, "jobTitle", &contact.JobTitle, optional.TrimNullableText(body.JobTitle))
		edit.SetNullable(merge, "phone", &contact.Phone, optional.TrimNullableText(body.Phone))
		edit.SetNullable(merge, "email", &contact.Email, optional.TrimNullableText(body.Email))
		if merge.HasLost() {
			return merge.NewConflictError(response)
		}
		if !merge.HasChanges() {
			return nil
		}
		if err := merge.Save(tx, &contact); err != nil {
			return err
		}
		response = contact.toAPI()
		response.OverwroteEdit = merge.OverwroteEdit()
		return audit.Record(tx, audit.ActionUpdate, contactEntity, id)
	})
	return response, err
}

func (s service) deleteContact(ctx context.Context, id uuid.UUID) error {
	return s.store.Write(ctx, func(tx *gorm.DB) error { return deleteRow[Contact](tx, contactEntity, id) })
}
