package privacy

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/member"
	"shiftyard/server/internal/notification"
)

// requestErasure marks the actor as asking for erasure, and tells the other admins once.
func requestErasure(tx *gorm.DB) (member.Member, error) {
	actor := access.FromTx(tx)
	if err := member.RefuseLastAdmin(tx, actor.MemberID); err != nil {
		return member.Member{}, err
	}
	requester, err := database.LockByID[member.Member](tx, actor.MemberID)
	if err != nil {
		return requester, fmt.Errorf("lock member %s: %w", actor.MemberID, err)
	}
	if requester.ErasureRequestedAt != nil {
		return requester, nil
	}
	requester.ErasureRequestedAt = &actor.Now
	if err := saveErasureRequest(tx, &requester, "request_erasure"); err != nil {
		return requester, err
	}
	adminIDs, err := member.ListAdminIDs(tx)
	if err != nil {
		return requester, err
	}
	recipientIDs := slices.DeleteFunc(adminIDs, func(adminID uuid.UUID) bool { return adminID == requester.ID })
	return requester, notification.NotifyMembers(tx, recipientIDs, notification.Content{
		Kind:            "erasure_requested",
		Title:           "{member} asks to delete their account",
		Body:            "You can export their data and erase them under Admin, Privacy.",
		SubjectMemberID: &requester.ID,
		Entity:          member.Entity,
		EntityID:        requester.ID,
	})
}

func withdrawErasureRequest(tx *gorm.DB) (member.Member, error) {
	memberID := access.FromTx(tx).MemberID
	requester, err := database.LockByID[member.Member](tx, memberID)
	if err != nil {
		return requester, fmt.Errorf("lock member %s: %w", memberID, err)
	}
	if requester.ErasureRequestedAt == nil {
		return requester, nil
	}
	requester.ErasureRequestedAt = nil
	err = saveErasureRequest(tx, &requester, "withdraw_erasure_request")
	return requester, err
}

func saveErasureRequest(tx *gorm.DB, requester *member.Member, auditAction string) error {
	requester.UpdatedAt = access.FromTx(tx).Now
	if err := tx.Where("id = ?", requester.ID).Select("erasure_requested_at", "updated_at").Updates(requester).Error; err != nil {
		return fmt.Errorf("save erasure request of member %s: %w", requester.ID, err)
	}
	return audit.Record(tx, auditAction, member.Entity, requester.ID)
}
