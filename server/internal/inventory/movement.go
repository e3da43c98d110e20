package inventory

import (
	"fmt"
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
	"shiftyard/server/internal/optional"
)

func createMovement(tx *gorm.DB, body api.StockMovementCreate) (api.StockMovement, error) {
	movement := newMovement(tx, body.ID, body.MaterialID, api.StockMovementSourceLog, body.At)
	movement.Kind, movement.Quantity, movement.ProjectID = body.Kind, body.Qty.ToDecimal(), optional.FromNullable(body.ProjectID)
	if movement.Quantity.IsZero() {
		return api.StockMovement{}, apperror.NewInvalidField("qty", "Enter a quantity above 0.")
	}
	return bookMovement(tx, movement)
}

func newMovement(tx *gorm.DB, clientID *uuid.UUID, materialID uuid.UUID, source api.StockMovementSource, at *time.Time) StockMovement {
	actor := access.FromTx(tx)
	return StockMovement{
		Record: edit.NewRecord(tx, clientID), MaterialID: materialID, MemberID: actor.MemberID, Source: source, At: capAtNow(actor, at),
	}
}

// bookMovement stores movement and changes its material's quantity, or answers a replay. A new
// movement takes three statements, and the material is locked only by the last.
func bookMovement(tx *gorm.DB, movement StockMovement) (api.StockMovement, error) {
	actor := access.FromTx(tx)
	isInserted, err := insertMovement(tx, &movement)
	if err != nil {
		return api.StockMovement{}, err
	}
	if !isInserted {
		return loadReplay(tx, movement.ID)
	}
	if err := checkProject(actor, movement); err != nil {
		return api.StockMovement{}, err
	}
	if err := audit.Record(tx, audit.ActionCreate, MovementEntity, movement.ID); err != nil {
		return api.StockMovement{}, err
	}
	material, err := changeQuantity(tx, movement, movement.getChange())
	return buildWriteResponse(actor, movement, material), err
}

// insertMovement sets movement.UnitCost to the material's at movement.At. It reports false if the
// ID is in use or the material is unknown.
func insertMovement(tx *gorm.DB, movement *StockMovement) (bool, error) {
	const statement = `
		INSERT INTO stock_movements (company_id, id, material_id, project_id, member_id, created_by, kind, source,
			quantity, counted_quantity, unit_cost, at, updated_at)
		SELECT m.company_id, @id, m.id, @project_id, @member_id, @member_id, @kind, @source,
			@quantity, @counted_quantity, get_unit_cost(m, @at), @at, @updated_at
		FROM materials m WHERE m.company_id = @company_id AND m.id = @material_id
		ON CONFLICT DO NOTHING
		RETURNING unit_cost`
	var inserted struct{ UnitCost decimal.Decimal }
	result := database.Raw(tx, statement, database.Args{
		"id": movement.ID, "material_id": movement.MaterialID, "project_id": movement.ProjectID, "member_id": movement.MemberID,
		"kind": movement.Kind, "source": movement.Source, "quantity": movement.Quantity,
		"counted_quantity": movement.CountedQuantity, "at": movement.At, "updated_at": movement.UpdatedAt,
	}).Scan(&inserted)
	if result.Error != nil {
		return false, fmt.Errorf("store movement %s: %w", movement.ID, result.Error)
	}
	movement.UnitCost = inserted.UnitCost
	return result.RowsAffected > 0, nil
}

// loadReplay answers a create whose movement was not inserted.
func loadReplay(tx *gorm.DB, id uuid.UUID) (api.StockMovement, error) {
	replay, err := edit.FindReplay[StockMovement](tx, &id)
	if err != nil {
		return api.StockMovement{}, err
	}
	if replay == nil {
		return api.StockMovement{}, newUnknownMaterialError()
	}
	return loadWriteResponse(tx, *replay)
}

func updateMovement(tx *gorm.DB, id uuid.UUID, body api.StockMovementUpdate) (api.StockMovement, error) {
	actor := access.FromTx(tx)
	original, err := database.LockByID[StockMovement](tx, id)
	if err != nil {
		return api.StockMovement{}, err
	}
	if !actor.CanManage() && (original.MemberID != actor.MemberID || original.Source != api.StockMovementSourceLog) {
		return api.StockMovement{}, apperror.NewForbidden("You can only correct your own entries.")
	}
	movement := original
	merge := edit.NewMerge(tx, &movement.Record, body.UpdatedAt, body.PreviousValues)
	edit.Set(merge, "kind", &movement.Kind, body.Kind)
	edit.Set(merge, "qty", &movement.Quantity, body.Qty.ToOptionalDecimal())
	edit.SetNullable(merge, "projectId", &movement.ProjectID, body.ProjectID)
	if merge.HasLost() {
		return api.StockMovement{}, merge.NewConflictError(original.toAPI(actor))
	}
	if !merge.HasChanges() {
		return loadWriteResponse(tx, original)
	}
	if err := checkCorrection(actor, merge, movement); err != nil {
		return api.StockMovement{}, err
	}
	if movement.OriginalQuantity == nil && (merge.HasChanged("kind") || merge.HasChanged("qty")) {
		movement.OriginalKind, movement.OriginalQuantity = &original.Kind, &original.Quantity
	}
	if err := merge.Save(tx, &movement); err != nil {
		return api.StockMovement{}, err
	}
	material, err := changeQuantity(tx, movement, movement.getChange().Sub(original.getChange()))
	if err != nil {
		return api.StockMovement{}, err
	}
	response := buildWriteResponse(actor, movement, material)
	response.OverwroteEdit = merge.OverwroteEdit()
	return response, audit.Record(tx, audit.ActionUpdate, MovementEntity, id)
}

func checkCorrection(actor access.Actor, merge *edit.Merge, movement StockMovement) error {
	changesPurpose := merge.HasChanged("kind") || merge.HasChanged("projectId")
	switch {
	case movement.Source == api.StockMovementSourceCount:
		return apperror.NewRuleViolation("movement_not_editable", "A stock count can’t be corrected. Count again instead.")
	case movement.Source == api.StockMovementSourceOpening && changesPurpose:
		return apperror.NewRuleViolation("movement_not_editable", "Only the quantity of the opening stock can be corrected.")
	case changesPurpose:
		return checkProject(actor, movement)
	}
	return nil
}

func checkProject(actor access.Actor, movement StockMovement) error {
	if movement.Kind == api.StockMovementKindUsed && movement.ProjectID == nil && actor.HasModule(api.ModuleProjects) {
		return apperror.NewInvalidField("projectId", "Choose the project that this was used on.")
	}
	return nil
}

func loadWriteResponse(tx *gorm.DB, movement StockMovement) (api.StockMovement, error) {
	material, err := database.FindByID[Material](tx, movement.MaterialID)
	return buildWriteResponse(access.FromTx(tx), movement, material), err
}

func buildWriteResponse(actor access.Actor, movement StockMovement, material Material) api.StockMovement {
	response := movement.toAPI(actor)
	response.Material = new(material.toAPI(actor))
	return response
}

// capAtNow returns the time that a device reported, or the server's clock if it is nil or later.
func capAtNow(actor access.Actor, reportedAt *time.Time) time.Time {
	if reportedAt == nil || reportedAt.After(actor.Now) {
		return actor.Now
	}
	return reportedAt.UTC().Truncate(time.Microsecond)
}

func newUnknownMaterialError() error {
	return apperror.NewRuleViolation("invalid_reference", "This material no longer exists.")
}
