package inventory

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/optional"
)

// The names of materials and movements in the audit log and in live updates.
const (
	MaterialEntity = "material"
	MovementEntity = "stock_movement"
)

// Material is something that the company keeps in stock.
type Material struct {
	edit.Record
	Name        string
	Unit        string
	Barcode     *string
	Quantity    decimal.Decimal
	MinQuantity decimal.Decimal
	UnitCost    decimal.Decimal
	Archived    bool
	CountedAt   *time.Time
	SearchText  string
}

// isLowStock agrees with the generated column is_low_stock, by which lists are sorted.
func (m Material) isLowStock() bool { return !m.Archived && m.Quantity.LessThanOrEqual(m.MinQuantity) }

func (m Material) isCountedAfter(instant time.Time) bool {
	return m.CountedAt != nil && m.CountedAt.After(instant)
}

func (m Material) formatQuantity(quantity decimal.Decimal) string {
	return quantity.String() + " " + m.Unit
}

func (m Material) toAPI(actor access.Actor) api.Material {
	return api.Material{
		ID:          m.ID,
		Name:        m.Name,
		Unit:        m.Unit,
		Barcode:     optional.ToNullable(m.Barcode),
		Quantity:    m.Quantity,
		MinQuantity: m.MinQuantity,
		UnitCost:    restrictCost(actor, m.UnitCost),
		StockValue:  restrictCost(actor, m.Quantity.Mul(m.UnitCost)),
		LowStock:    m.isLowStock(),
		Archived:    m.Archived,
		CountedAt:   m.CountedAt,
		UpdatedAt:   m.UpdatedAt,
	}
}

// StockMovement is one change of a material's quantity.
type StockMovement struct {
	edit.Record
	MaterialID       uuid.UUID
	ProjectID        *uuid.UUID
	MemberID         uuid.UUID
	Kind             api.StockMovementKind
	Source           api.StockMovementSource
	Quantity         decimal.Decimal
	CountedQuantity  *decimal.Decimal
	OriginalKind     *api.StockMovementKind
	OriginalQuantity *decimal.Decimal
	UnitCost         decimal.Decimal
	At               time.Time
}

// getChange returns Quantity with the sign of Kind.
func (m StockMovement) getChange() decimal.Decimal {
	if m.Kind == api.StockMovementKindIn {
		return m.Quantity
	}
	return m.Quantity.Neg()
}

func (m StockMovement) toAPI(actor access.Actor) api.StockMovement {
	return api.StockMovement{
		ID:              m.ID,
		MaterialID:      m.MaterialID,
		ProjectID:       optional.ToNullable(m.ProjectID),
		MemberID:        m.MemberID,
		Kind:            m.Kind,
		Source:          m.Source,
		Qty:             m.Quantity,
		CountedQuantity: m.CountedQuantity,
		OriginalKind:    m.OriginalKind,
		OriginalQty:     m.OriginalQuantity,
		UnitCost:        restrictCost(actor, m.UnitCost),
		At:              m.At,
		UpdatedAt:       m.UpdatedAt,
	}
}

// splitChange is the inverse of StockMovement.getChange.
func splitChange(change decimal.Decimal) (api.StockMovementKind, decimal.Decimal) {
	if change.IsNegative() {
		return api.StockMovementKindOut, change.Neg()
	}
	return api.StockMovementKindIn, change
}

// restrictCost returns nil for an employee, who may not see costs.
func restrictCost(actor access.Actor, cost decimal.Decimal) *decimal.Decimal {
	if !actor.CanManage() {
		return nil
	}
	return &cost
}
