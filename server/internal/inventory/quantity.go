package inventory

import (
	"fmt"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/notification"
)

// changeQuantity keeps a material's quantity equal to the sum of its movements after the signed
// quantity of movement grew by change. It returns the material, or 422 insufficient_stock.
func changeQuantity(tx *gorm.DB, movement StockMovement, change decimal.Decimal) (Material, error) {
	const statement = `
		UPDATE materials SET quantity = quantity + @change, archived = archived AND quantity + @change = 0
		WHERE company_id = @company_id AND id = @id AND quantity + @change >= 0 AND (counted_at IS NULL OR counted_at <= @at)
		RETURNING id, name, unit, barcode, quantity, min_quantity, unit_cost, archived, counted_at, updated_at`
	var material Material
	result := database.Raw(tx, statement, database.Args{"id": movement.MaterialID, "change": change, "at": movement.At}).Scan(&material)
	if result.Error != nil {
		return material, fmt.Errorf("change quantity of material %s by %s: %w", movement.MaterialID, change, result.Error)
	}
	if result.RowsAffected == 0 {
		return resolveUnappliedChange(tx, movement, change)
	}
	database.AnnounceChange(tx, MaterialEntity)
	before := material
	before.Quantity = material.Quantity.Sub(change)
	return material, notifyIfLow(tx, before, material)
}

// resolveUnappliedChange finds out, under the material's lock, why changeQuantity matched no row.
func resolveUnappliedChange(tx *gorm.DB, movement StockMovement, change decimal.Decimal) (Material, error) {
	material, err := database.LockByID[Material](tx, movement.MaterialID)
	switch {
	case err != nil:
		return material, err
	case material.isCountedAfter(movement.At):
		return material, offsetNextCount(tx, movement, change)
	case material.Quantity.Add(change).IsNegative():
		return material, newInsufficientStockError(material)
	default: // Stock arrived before the lock was taken.
		return changeQuantity(tx, movement, change)
	}
}

func newInsufficientStockError(material Material) error {
	message := fmt.Sprintf("Not enough %s: only %s left.", material.Name, material.formatQuantity(material.Quantity))
	refusal := apperror.NewRuleViolation("insufficient_stock", message)
	refusal.Fields = map[string]string{"qty": message}
	return refusal
}

// notifyIfLow notifies the managers if a material was not low on stock before, and is after.
func notifyIfLow(tx *gorm.DB, before, after Material) error {
	if before.isLowStock() || !after.isLowStock() {
		return nil
	}
	managerIDs, err := notification.ListManagerIDs(tx)
	if err != nil {
		return err
	}
	return notification.NotifyMembers(tx, managerIDs, notification.Content{
		Kind:     "low_stock",
		Module:   new(api.ModuleInventory),
		Title:    "Low stock: " + after.Name,
		Body:     fmt.Sprintf("%s left. The minimum is %s.", after.formatQuantity(after.Quantity), after.MinQuantity),
		Entity:   MaterialEntity,
		EntityID: after.ID,
	})
}
