package privacy

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/member"
)

const erasedName = "Former member"

// eraseMember anonymizes the member and runs the Erasure of each of PersonalTables. The member's
// row stays, so every total that refers to it is unchanged. Erasing twice changes nothing.
func eraseMember(tx *gorm.DB, memberID uuid.UUID) error {
	if err := member.RefuseLastAdmin(tx, memberID); err != nil {
		return err
	}
	subject, err := database.LockByID[member.Member](tx, memberID)
	if err != nil {
		return fmt.Errorf("lock member %s: %w", memberID, err)
	}
	if subject.ErasedAt != nil {
		return nil
	}
	args := database.Args{"member_id": memberID, "email": subject.Email}
	for _, table := range PersonalTables {
		if table.Erasure == KeepRows {
			continue
		}
		if err := database.Exec(tx, table.Erasure, args).Error; err != nil {
			return fmt.Errorf("erase member %s from %s: %w", memberID, table.Name, err)
		}
		if table.Entity != "" {
			database.AnnounceChange(tx, table.Entity)
		}
	}
	now := access.FromTx(tx).Now
	err = tx.Model(&member.Member{}).Where("id = ?", memberID).Updates(map[string]any{
		"name": erasedName, "email": nil, "password_hash": nil, "active": false,
		"erasure_requested_at": nil, "erased_at": now, "updated_at": now,
	}).Error
	if err != nil {
		return fmt.Errorf("anonymize member %s: %w", memberID, err)
	}
	return audit.Record(tx, "erase", member.Entity, memberID)
}
