package inventory

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/optional"
	"shiftyard/server/internal/search"
)

const (
	insertBatchSize = 1000
	barcodeIndex    = "materials_barcode_key"
)

// MaterialInput describes a new material. Its values must be within the contract's limits.
type MaterialInput struct {
	Name        string
	Unit        string
	Barcode     *string
	Quantity    decimal.Decimal
	MinQuantity decimal.Decimal
	UnitCost    decimal.Decimal
}

// CreateMaterials stores inputs in bulk, with their opening quantities as the actor's movements.
// It sends no low-stock alert. A barcode that is in use fails the whole call with a 422.
func CreateMaterials(tx *gorm.DB, inputs []MaterialInput) error {
	materials := make([]Material, len(inputs))
	for index, input := range inputs {
		materials[index] = newMaterial(tx, nil, input)
	}
	return insertMaterials(tx, materials, access.FromTx(tx).Now)
}

func createMaterial(tx *gorm.DB, body api.MaterialCreate) (api.Material, error) {
	actor := access.FromTx(tx)
	replay, err := edit.FindReplay[Material](tx, body.ID)
	if err != nil {
		return api.Material{}, err
	}
	if replay != nil {
		return replay.toAPI(actor), nil
	}
	material := newMaterial(tx, body.ID, MaterialInput{
		Name:        body.Name,
		Unit:        body.Unit,
		Barcode:     optional.FromNullable(body.Barcode),
		Quantity:    optional.GetOrDefault(body.Quantity, "0").ToDecimal(),
		MinQuantity: optional.GetOrDefault(body.MinQuantity, "0").ToDecimal(),
		UnitCost:    optional.GetOrDefault(body.UnitCost, "0").ToDecimal(),
	})
	if err := insertMaterials(tx, []Material{material}, capAtNow(actor, body.At)); err != nil {
		return api.Material{}, err
	}
	return material.toAPI(actor), nil
}

func newMaterial(tx *gorm.DB, clientID *uuid.UUID, input MaterialInput) Material {
	material := Material{
		Record:      edit.NewRecord(tx, clientID),
		Name:        strings.TrimSpace(input.Name),
		Unit:        strings.TrimSpace(input.Unit),
		Barcode:     optional.FromNullable(optional.TrimNullableText(optional.ToNullable(input.Barcode))),
		Quantity:    input.Quantity,
		MinQuantity: input.MinQuantity,
		UnitCost:    input.UnitCost,
	}
	material.SearchText = buildSearchText(material)
	return material
}

func insertMaterials(tx *gorm.DB, materials []Material, openedAt time.Time) error {
	var openings []StockMovement
	for _, material := range materials {
		if material.Quantity.IsPositive() {
			opening := newMovement(tx, nil, material.ID, api.StockMovementSourceOpening, &openedAt)
			opening.Kind, opening.Quantity, opening.UnitCost = api.StockMovementKindIn, material.Quantity, material.UnitCost
			openings = append(openings, opening)
		}
	}
	if err := tx.CreateInBatches(materials, insertBatchSize).Error; err != nil {
		return describeBarcodeConflict(fmt.Errorf("store %d materials: %w", len(materials), err))
	}
	if err := tx.CreateInBatches(openings, insertBatchSize).Error; err != nil {
		return fmt.Errorf("store %d opening movements: %w", len(openings), err)
	}
	database.AnnounceChange(tx, MovementEntity)
	return audit.RecordAll(tx, audit.ActionCreate, MaterialEntity, listing.MapRows(materials, Material.GetID))
}

func updateMaterial(tx *gorm.DB, id uuid.UUID, body api.MaterialUpdate) (api.Material, error) {
	actor := access.FromTx(tx)
	original, err := database.LockByID[Material](tx, id)
	if err != nil {
		return api.Material{}, err
	}
	material := original
	merge := edit.NewMerge(tx, &material.Record, body.UpdatedAt, body.PreviousValues)
	edit.Set(merge, "name", &material.Name, optional.TrimText(body.Name))
	edit.Set(merge, "unit", &material.Unit, optional.TrimText(body.Unit))
	edit.SetNullable(merge, "barcode", &material.Barcode, optional.TrimNullableText(body.Barcode))
	edit.Set(merge, "minQuantity", &material.MinQuantity, body.MinQuantity.ToOptionalDecimal())
	edit.Set(merge, "unitCost", &material.UnitCost, body.UnitCost.ToOptionalDecimal())
	edit.Set(merge, "archived", &material.Archived, body.Archived)
	if merge.HasLost() {
		return api.Material{}, merge.NewConflictError(original.toAPI(actor))
	}
	if !merge.HasChanges() {
		return original.toAPI(actor), nil
	}
	if material.Archived && material.Quantity.IsPositive() {
		message := fmt.Sprintf("%s still has %s in stock. Log that as stock out first.", material.Name, material.formatQuantity(material.Quantity))
		return api.Material{}, apperror.NewRuleViolation("material_in_stock", message)
	}
	material.SearchText = buildSearchText(material)
	if err := merge.Save(tx, &material); err != nil {
		return api.Material{}, describeBarcodeConflict(err)
	}
	if merge.HasChanged("unitCost") {
		if err := recordPastUnitCost(tx, original, merge.EditedAt()); err != nil {
			return api.Material{}, err
		}
	}
	if err := notifyIfLow(tx, original, material); err != nil {
		return api.Material{}, err
	}
	response := material.toAPI(actor)
	response.OverwroteEdit = merge.OverwroteEdit()
	return response, audit.Record(tx, audit.ActionUpdate, MaterialEntity, id)
}

// recordPastUnitCost ends the unit cost of original at validUntil. It stores nothing if that cost
// did not start before validUntil, and thus never applied.
func recordPastUnitCost(tx *gorm.DB, original Material, validUntil time.Time) error {
	const statement = `
		INSERT INTO past_unit_costs (company_id, material_id, valid_until, unit_cost)
		SELECT @company_id, @material_id, @valid_until, @unit_cost
		WHERE NOT EXISTS (
			SELECT FROM past_unit_costs
			WHERE company_id = @company_id AND material_id = @material_id AND valid_until >= @valid_until)`
	args := database.Args{"material_id": original.ID, "valid_until": validUntil, "unit_cost": original.UnitCost}
	if err := database.Exec(tx, statement, args).Error; err != nil {
		return fmt.Errorf("record past unit cost of material %s: %w", original.ID, err)
	}
	return nil
}

func buildSearchText(material Material) string {
	return search.Normalize(material.Name, optional.GetOrDefault(material.Barcode, ""))
}

func describeBarcodeConflict(err error) error {
	if database.ViolatesConstraint(err, barcodeIndex) {
		return apperror.NewInvalidField("barcode", "Another material already has this barcode.")
	}
	return err
}
