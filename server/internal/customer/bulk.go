package customer

import (
	"fmt"

	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/listing"
)

// batchSize keeps a statement below the 65,535 parameters that PostgreSQL accepts.
const batchSize = 2000

// Input describes a new customer and, optionally, its first contact, whose CustomerID is ignored.
type Input struct {
	Customer api.CustomerCreate
	Contact  *api.ContactCreate
}

// CreateCustomers stores inputs, which the caller has validated against the contract, with one
// audit row for each record. tx must come from Store.Write.
func CreateCustomers(tx *gorm.DB, inputs []Input) error {
	customers := make([]Customer, len(inputs))
	var contacts []Contact
	for index, input := range inputs {
		customers[index] = newCustomer(tx, input.Customer)
		if input.Contact != nil {
			contact := newContact(tx, *input.Contact)
			contact.CustomerID = customers[index].ID
			contacts = append(contacts, contact)
		}
	}
	if err := insertRows(tx, Entity, customers); err != nil {
		return err
	}
	return insertRows(tx, contactEntity, contacts)
}

func insertRows[Row listing.Identifiable](tx *gorm.DB, entity string, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	if err := tx.CreateInBatches(rows, batchSize).Error; err != nil {
		return fmt.Errorf("create %d rows of %s: %w", len(rows), entity, err)
	}
	return audit.RecordAll(tx, audit.ActionCreate, entity, listing.MapRows(rows, Row.GetID))
}
