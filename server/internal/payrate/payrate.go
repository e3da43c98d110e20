// Package payrate stores the hourly cost of members.
package payrate

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
)

// Entity names a pay rate in the audit log and in live updates.
const Entity = "pay_rate"

// PayRate is a member's hourly cost from ValidFrom until the day before their next PayRate.
type PayRate struct {
	edit.Record
	MemberID   uuid.UUID
	HourlyCost decimal.Decimal
	ValidFrom  civil.Date
}

func (p PayRate) toAPI() api.PayRate {
	return api.PayRate{ID: p.ID, MemberID: p.MemberID, HourlyCost: p.HourlyCost, ValidFrom: p.ValidFrom, UpdatedAt: p.UpdatedAt}
}

func createPayRate(tx *gorm.DB, body api.PayRateCreate) (api.PayRate, error) {
	replay, err := edit.FindReplay[PayRate](tx, body.ID)
	if err != nil {
		return api.PayRate{}, err
	}
	if replay != nil {
		return replay.toAPI(), nil
	}
	if err := edit.RefuseDeleted(tx, "pay_rates", body.ID); err != nil {
		return api.PayRate{}, err
	}
	rate := PayRate{
		Record: edit.NewRecord(tx, body.ID), MemberID: body.MemberID, HourlyCost: body.HourlyCost.ToDecimal(), ValidFrom: body.ValidFrom,
	}
	if err := tx.Create(&rate).Error; err != nil {
		return api.PayRate{}, describeSaveError(err, rate)
	}
	return rate.toAPI(), audit.Record(tx, audit.ActionCreate, Entity, rate.ID)
}

func updatePayRate(tx *gorm.DB, id uuid.UUID, body api.PayRateUpdate) (api.PayRate, error) {
	original, err := database.LockByID[PayRate](tx, id)
	if err != nil {
		return api.PayRate{}, fmt.Errorf("lock pay rate %s: %w", id, err)
	}
	rate := original
	merge := edit.NewMerge(tx, &rate.Record, body.UpdatedAt, body.PreviousValues)
	edit.Set(merge, "hourlyCost", &rate.HourlyCost, body.HourlyCost.ToOptionalDecimal())
	edit.Set(merge, "validFrom", &rate.ValidFrom, body.ValidFrom)
	if merge.HasLost() {
		return api.PayRate{}, merge.NewConflictError(original.toAPI())
	}
	if !merge.HasChanges() {
		return original.toAPI(), nil
	}
	if err := merge.Save(tx, &rate); err != nil {
		return api.PayRate{}, describeSaveError(err, rate)
	}
	response := rate.toAPI()
	response.OverwroteEdit = merge.OverwroteEdit()
	return response, audit.Record(tx, audit.ActionUpdate, Entity, id)
}

func deletePayRate(tx *gorm.DB, id uuid.UUID) error {
	result := tx.Where("id = ?", id).Delete(&PayRate{})
	if result.Error != nil {
		return fmt.Errorf("delete pay rate %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.NewNotFound()
	}
	return audit.Record(tx, audit.ActionDelete, Entity, id)
}

func describeSaveError(err error, rate PayRate) error {
	if database.ViolatesConstraint(err, "pay_rates_valid_from_key") {
		return apperror.NewInvalidField("validFrom", "Another rate starts on this day. Change that one, or pick another day.")
	}
	return fmt.Errorf("save pay rate %s: %w", rate.ID, err)
}
