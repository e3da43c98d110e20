package leave

import (
	"fmt"
	"math"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
)

// AllowanceEntity names a member's own allowance in the audit log and in live updates. Its ID is
// the member's.
const AllowanceEntity = "leave_allowance"

// Allowance replaces the company's days of annual leave for one member.
type Allowance struct {
	CompanyID uuid.UUID
	MemberID  uuid.UUID
	Days      float64
}

// TableName implements GORM's Tabler.
func (Allowance) TableName() string { return "leave_allowances" }

func loadAllowances(tx *gorm.DB, memberIDs []uuid.UUID) (map[uuid.UUID]float64, error) {
	var allowances []Allowance
	if err := tx.Where("member_id IN ?", memberIDs).Find(&allowances).Error; err != nil {
		return nil, fmt.Errorf("list leave allowances: %w", err)
	}
	daysByMember := make(map[uuid.UUID]float64, len(allowances))
	for _, allowance := range allowances {
		daysByMember[allowance.MemberID] = allowance.Days
	}
	return daysByMember, nil
}

// setAllowance gives memberID their own allowance, or the company's if days is nil.
func setAllowance(tx *gorm.DB, memberID uuid.UUID, days *float64) error {
	if days != nil && math.Mod(*days, 0.5) != 0 {
		return apperror.NewInvalidField("days", "Enter whole or half days.")
	}
	if err := lockBalance(tx, memberID); err != nil {
		return err
	}
	if err := tx.Where("member_id = ?", memberID).Delete(&Allowance{}).Error; err != nil {
		return fmt.Errorf("delete leave allowance of member %s: %w", memberID, err)
	}
	if days != nil {
		if err := tx.Create(&Allowance{MemberID: memberID, Days: *days}).Error; err != nil {
			return fmt.Errorf("create leave allowance of member %s: %w", memberID, err)
		}
	}
	return audit.Record(tx, audit.ActionUpdate, AllowanceEntity, memberID)
}
