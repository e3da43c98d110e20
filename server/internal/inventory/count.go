package inventory

import (
	"errors"
	"fmt"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/database"
)

// createCount books the difference between the counted quantity and the recorded quantity at the
// time of the count, so that movements logged while the count waited offline still apply.
func createCount(tx *gorm.DB, body api.StockCountCreate) (api.StockMovement, error) {
	material, err := database.LockByID[Material](tx, body.MaterialID)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = newUnknownMaterialError()
	}
	if err != nil {
		return api.StockMovement{}, err
	}
	count := newMovement(tx, body.ID, material.ID, api.StockMovementSourceCount, body.At)
	laterChange, err := sumLaterChanges(tx, count)
	if err != nil {
		return api.StockMovement{}, err
	}
	count.CountedQuantity = new(body.CountedQuantity.ToDecimal())
	count.Kind, count.Quantity = splitChange(count.CountedQuantity.Sub(material.Quantity.Sub(laterChange)))
	response, err := bookMovement(tx, count)
	if err != nil {
		return response, err
	}
	// The response holds the stored count, whose time and material a replay does not change.
	result := tx.Model(&Material{}).Where("id = ?", response.MaterialID).
		Where("counted_at IS NULL OR counted_at < ?", response.At).Update("counted_at", response.At)
	if result.Error != nil {
		return response, fmt.Errorf("set counted_at of material %s: %w", response.MaterialID, result.Error)
	}
	if result.RowsAffected > 0 {
		response.Material.CountedAt = &response.At
	}
	return response, nil
}

// sumLaterChanges leaves out the opening quantity, which precedes every count whatever its time.
func sumLaterChanges(tx *gorm.DB, count StockMovement) (decimal.Decimal, error) {
	var total struct{ Change decimal.Decimal }
	err := tx.Model(&StockMovement{}).Select("coalesce(sum(quantity_change), 0) AS change").
		Where("material_id = ? AND at > ? AND source <> ?", count.MaterialID, count.At, api.StockMovementSourceOpening).Scan(&total).Error
	if err != nil {
		return total.Change, fmt.Errorf("sum movements of material %s after %s: %w", count.MaterialID, count.At, err)
	}
	return total.Change, nil
}

// offsetNextCount subtracts change from the first stock count after movement. That count has already
// seen the change on the shelf, so applying it to the material would book it twice.
func offsetNextCount(tx *gorm.DB, movement StockMovement, change decimal.Decimal) error {
	var count StockMovement
	laterCounts := tx.Where("material_id = ? AND at > ? AND source = ?", movement.MaterialID, movement.At, api.StockMovementSourceCount)
	if err := laterCounts.Order("at, id").Take(&count).Error; err != nil {
		return fmt.Errorf("find stock count after movement %s: %w", movement.ID, err)
	}
	kind, quantity := splitChange(count.getChange().Sub(change))
	if err := tx.Model(&StockMovement{}).Where("id = ?", count.ID).Updates(map[string]any{"kind": kind, "quantity": quantity}).Error; err != nil {
		return fmt.Errorf("offset stock count %s by %s: %w", count.ID, change, err)
	}
	return nil
}
