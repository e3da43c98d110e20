package audit

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
)

const insertBatchSize = 5000

// RecordAll is Record for one action on each of entityIDs, in few statements.
func RecordAll(tx *gorm.DB, action, entity string, entityIDs []uuid.UUID) error {
	actor := access.FromTx(tx)
	logs := make([]Log, len(entityIDs))
	for index, entityID := range entityIDs {
		logs[index] = Log{
			Key: database.NewKey(nil), MemberID: actor.OptionalMemberID(), Action: action, Entity: entity, EntityID: entityID, At: actor.Now,
		}
	}
	if err := tx.CreateInBatches(logs, insertBatchSize).Error; err != nil {
		return fmt.Errorf("record %s of %d %s rows: %w", action, len(logs), entity, err)
	}
	database.AnnounceChange(tx, entity)
	return nil
}
