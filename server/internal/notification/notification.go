// Package notification keeps each member's inbox and delivers it.
package notification

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/member"
)

// Entity names a notification in live updates.
const Entity = "notification"

const insertBatchSize = 1000

// Content is what a notification says, and which record a tap on it opens.
type Content struct {
	// Kind is a snake_case name, such as "low_stock".
	Kind string
	// Module, if set, hides the notification while that module is off.
	Module *api.Module
	// Title and Body are in the user's words. They must not hold a member's name: they write
	// {member} for the name of SubjectMemberID, so that erasure leaves no name behind.
	Title           string
	Body            string
	SubjectMemberID *uuid.UUID
	Entity          string
	EntityID        uuid.UUID
}

// Notification is one entry in one member's inbox.
type Notification struct {
	database.Key
	Content
	MemberID    uuid.UUID
	CreatedAt   time.Time
	ReadAt      *time.Time
	DeliveredAt *time.Time
}

// NotifyMembers stores content for each of memberIDs in tx. It is delivered after the commit.
func NotifyMembers(tx *gorm.DB, memberIDs []uuid.UUID, content Content) error {
	if len(memberIDs) == 0 {
		return nil
	}
	rows := make([]Notification, len(memberIDs))
	for index, memberID := range memberIDs {
		rows[index] = Notification{Key: database.NewKey(nil), Content: content, MemberID: memberID, CreatedAt: access.FromTx(tx).Now}
	}
	if err := tx.CreateInBatches(rows, insertBatchSize).Error; err != nil {
		return fmt.Errorf("store %s notifications: %w", content.Kind, err)
	}
	database.AnnounceChange(tx, Entity)
	return nil
}

// ListManagerIDs returns the active managers and admins.
func ListManagerIDs(tx *gorm.DB) ([]uuid.UUID, error) {
	var memberIDs []uuid.UUID
	if err := tx.Model(&member.Member{}).Where("active AND role <> ?", api.RoleEmployee).Pluck("id", &memberIDs).Error; err != nil {
		return nil, fmt.Errorf("list managers: %w", err)
	}
	return memberIDs, nil
}
