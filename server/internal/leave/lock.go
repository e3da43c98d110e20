package leave

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/company"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/member"
)

// lockHolidays waits for, and then blocks, every transaction that has called lockBalance.
func lockHolidays(tx *gorm.DB) error {
	companyID := access.FromTx(tx).Company.ID
	if _, err := database.LockByID[company.Company](tx.Select("id"), companyID); err != nil {
		return fmt.Errorf("lock company %s: %w", companyID, err)
	}
	return nil
}

// lockBalance keeps the holidays, and the requests and allowance of memberID, unchanged by others
// until tx ends.
func lockBalance(tx *gorm.DB, memberID uuid.UUID) error {
	companyID := access.FromTx(tx).Company.ID
	sharedLock := tx.Select("id").Clauses(clause.Locking{Strength: clause.LockingStrengthShare})
	if _, err := database.FindByID[company.Company](sharedLock, companyID); err != nil {
		return fmt.Errorf("share-lock company %s: %w", companyID, err)
	}
	if _, err := database.LockByID[member.Member](tx.Select("id"), memberID); err != nil {
		return fmt.Errorf("lock member %s: %w", memberID, err)
	}
	return nil
}

// lockRequest returns the request with id, read under lockBalance of its member.
func lockRequest(tx *gorm.DB, id uuid.UUID) (Request, error) {
	request, err := database.FindByID[Request](tx.Select("member_id"), id)
	if err != nil {
		return request, fmt.Errorf("load leave request %s: %w", id, err)
	}
	if err := lockBalance(tx, request.MemberID); err != nil {
		return request, err
	}
	if request, err = database.LockByID[Request](tx, id); err != nil {
		return request, fmt.Errorf("lock leave request %s: %w", id, err)
	}
	return request, nil
}
