package customer

import (
	"context"
	"errors"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/optional"
	"shiftyard/server/internal/search"
)

const (
	projectForeignKey = "projects_company_id_customer_id_fkey"
	trigramLength     = 3
)

// getOrder returns the order by name. For a term that has a trigram, the column is written as an
// expression without an index. PostgreSQL then sorts the hits of the trigram index; otherwise its
// cached plan walks every name in order, which is several times slower.
func getOrder(term *string) listing.Order[Customer] {
	column := "sort_name"
	if term != nil && utf8.RuneCountInString(*term) >= trigramLength {
		column = "sort_name || ''"
	}
	return listing.Order[Customer]{
		Columns:   []string{column},
		GetValues: func(customer Customer) []string { return []string{customer.SortName} },
	}
}

type service struct{ store *database.Store }

func (s service) listCustomers(ctx context.Context, params api.ListCustomersParams) (listing.Page[Customer], error) {
	query := listing.Query[Customer]{
		Cursor: params.Cursor, Limit: params.Limit, Since: params.Since, Order: getOrder(params.Search), Scope: selectListColumns,
	}
	if params.Stage != nil || params.Search != nil {
		query.Filter = func(selection *gorm.DB) *gorm.DB {
			if params.Stage != nil {
				selection = selection.Where("stage = ?", *params.Stage)
			}
			return search.Match(selection, params.Search)
		}
	}
	return listing.Load(ctx, s.store, query)
}

func selectListColumns(selection *gorm.DB) *gorm.DB {
	return selection.Select("id, name, phone, email, address, stage, sort_name, last_interaction_kind, last_interaction_at, updated_at")
}

func (s service) countCustomers(ctx context.Context, term *string) (api.CustomerCounts, error) {
	const columns = `
		count(*) FILTER (WHERE stage = 'lead') AS lead, count(*) FILTER (WHERE stage = 'prospect') AS prospect,
		count(*) FILTER (WHERE stage = 'active') AS active, count(*) FILTER (WHERE stage = 'lost') AS lost`
	var counts api.CustomerCounts
	if err := search.Match(s.store.Read(ctx).Model(&Customer{}), term).Select(columns).Scan(&counts).Error; err != nil {
		return counts, fmt.Errorf("count customers: %w", err)
	}
	return counts, nil
}

func (s service) createCustomer(ctx context.Context, body api.CustomerCreate) (customer Customer, err error) {
	err = s.store.Write(ctx, func(tx *gorm.DB) error {
		replay, err := edit.FindReplay[Customer](tx, body.ID)
		if err != nil {
			return err
		}
		if replay != nil {
			customer = *replay
			return nil
		}
		if err := edit.RefuseDeleted(tx, "customers", body.ID); err != nil {
			return err
		}
		customer = newCustomer(tx, body)
		if err := tx.Create(&customer).Error; err != nil {
			return fmt.Errorf("create customer %s: %w", customer.ID, err)
		}
		return audit.Record(tx, audit.ActionCreate, Entity, customer.ID)
	})
	return customer, err
}

func (s service) updateCustomer(ctx context.Context, id uuid.UUID, body api.CustomerUpdate) (response api.Customer, err error) {
	err = s.store.Write(ctx, func(tx *gorm.DB) error {
		customer, err := database.LockByID[Customer](tx, id)
		if err != nil {
			return err
		}
		response = customer.toAPI()
		merge := edit.NewMerge(tx, &customer.Record, body.UpdatedAt, body.PreviousValues)
		edit.Set(merge, "name", &customer.Name, optional.TrimText(body.Name))
		edit.SetNullable(merge, "phone", &customer.Phone, optional.TrimNullableText(body.Phone))
		edit.SetNullable(merge, "email", &customer.Email, optional.TrimNullableText(body.Email))
		edit.SetNullable(merge, "address", &customer.Address, optional.TrimNullableText(body.Address))
		edit.Set(merge, "stage", &customer.Stage, body.Stage)
		if merge.HasLost() {
			return merge.NewConflictError(response)
		}
		if !merge.HasChanges() {
			return nil
		}
		customer.deriveSearchColumns()
		if err := merge.Save(tx, &customer); err != nil {
			return err
		}
		response = customer.toAPI()
		response.OverwroteEdit = merge.OverwroteEdit()
		return audit.Record(tx, audit.ActionUpdate, Entity, id)
	})
	return response, err
}

// deleteCustomer also deletes the customer's contacts and interactions. It returns a 409 while a
// project refers to the customer.
func (s service) deleteCustomer(ctx context.Context, id uuid.UUID) error {
	err := s.store.Write(ctx, func(tx *gorm.DB) error { return deleteRow[Customer](tx, Entity, id) })
	if database.ViolatesConstraint(err, projectForeignKey) {
		return apperror.NewConflict("customer_has_projects", "This customer has projects, so it can’t be deleted. Mark it as lost instead.")
	}
	return err
}

func deleteRow[Row any](tx *gorm.DB, entity string, id uuid.UUID) error {
	result := tx.Where("id = ?", id).Delete(new(Row))
	if result.Error != nil {
		return fmt.Errorf("delete %s %s: %w", entity, id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound()
	}
	return audit.Record(tx, audit.ActionDelete, entity, id)
}

// lockReferencedCustomer locks the customer that a request body names. An unknown one is a 422.
func lockReferencedCustomer(tx *gorm.DB, id uuid.UUID) error {
	_, err := database.LockByID[Customer](tx, id)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NewRuleViolation("invalid_reference", "This customer no longer exists.")
	}
	return err
}

func selectByCustomer(customerID uuid.UUID) listing.Condition {
	return func(selection *gorm.DB) *gorm.DB { return selection.Where("customer_id = ?", customerID) }
}
