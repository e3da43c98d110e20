// Package customer manages customers, their contacts and the interaction log.
package customer

import (
	"strings"
	"time"

	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/optional"
	"shiftyard/server/internal/search"
)

// Entity names a customer in the audit log and in live updates.
const Entity = "customer"

// Customer is a firm or a person that the company works for, or hopes to.
type Customer struct {
	edit.Record
	Name                string
	Phone               *string
	Email               *string
	Address             *string
	Stage               api.CustomerStage
	SortName            string
	SearchText          string
	LastInteractionKind *api.InteractionKind `gorm:"->"`
	LastInteractionAt   *time.Time           `gorm:"->"`
}

func newCustomer(tx *gorm.DB, body api.CustomerCreate) Customer {
	customer := Customer{
		Record:  edit.NewRecord(tx, body.ID),
		Name:    strings.TrimSpace(body.Name),
		Phone:   toOptionalText(body.Phone),
		Email:   toOptionalText(body.Email),
		Address: toOptionalText(body.Address),
		Stage:   optional.GetOrDefault(body.Stage, api.CustomerStageLead),
	}
	customer.deriveSearchColumns()
	return customer
}

// deriveSearchColumns sets SortName and SearchText. The phone number is also stored as bare
// digits, so that it is found however it is spaced.
func (c *Customer) deriveSearchColumns() {
	phone := optional.GetOrDefault(c.Phone, "")
	c.SortName = search.Normalize(c.Name)
	c.SearchText = search.Normalize(c.Name, phone, keepDigits(phone), optional.GetOrDefault(c.Email, ""))
}

func (c Customer) toAPI() api.Customer {
	response := api.Customer{
		ID:        c.ID,
		Name:      c.Name,
		Phone:     c.Phone,
		Email:     c.Email,
		Address:   c.Address,
		Stage:     c.Stage,
		UpdatedAt: c.UpdatedAt,
	}
	if c.LastInteractionAt != nil {
		response.LastInteraction = &api.LastInteraction{Kind: *c.LastInteractionKind, At: *c.LastInteractionAt}
	}
	return response
}

func keepDigits(text string) string {
	return strings.Map(func(character rune) rune {
		if character < '0' || character > '9' {
			return -1
		}
		return character
	}, text)
}

// toOptionalText returns the trimmed text of field, or nil if it is absent, null or blank.
func toOptionalText(field nullable.Nullable[string]) *string {
	return optional.FromNullable(optional.TrimNullableText(field))
}
