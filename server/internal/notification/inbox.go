package notification

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/member"
)

const (
	subjectPlaceholder = "{member}"
	actionRead         = "read"
	actionReadAll      = "read_all"
)

// selectInbox selects the actor's notifications, without those of modules that are off.
func selectInbox(tx *gorm.DB) *gorm.DB {
	actor := access.FromTx(tx)
	return tx.Where("member_id = ?", actor.MemberID).Where("module IS NULL OR module IN ?", actor.Company.Modules)
}

func selectUnread(tx *gorm.DB) *gorm.DB {
	return selectInbox(tx.Model(&Notification{})).Where("read_at IS NULL")
}

// markRead returns gorm.ErrRecordNotFound for a notification of another member.
func markRead(tx *gorm.DB, id uuid.UUID) (Notification, error) {
	result := selectUnread(tx).Where("id = ?", id).Update("read_at", access.FromTx(tx).Now)
	if result.Error != nil {
		return Notification{}, fmt.Errorf("mark notification %s as read: %w", id, result.Error)
	}
	if result.RowsAffected > 0 {
		if err := audit.Record(tx, actionRead, Entity, id); err != nil {
			return Notification{}, err
		}
	}
	row, err := database.FindByID[Notification](selectInbox(tx), id)
	if err != nil {
		return row, err
	}
	rows := []Notification{row}
	err = insertSubjectNames(tx, rows)
	return rows[0], err
}

func markAllRead(tx *gorm.DB, until time.Time) error {
	actor := access.FromTx(tx)
	result := selectUnread(tx).Where("created_at <= ?", until).Update("read_at", actor.Now)
	if result.Error != nil {
		return fmt.Errorf("mark notifications of member %s as read: %w", actor.MemberID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}
	return audit.Record(tx, actionReadAll, Entity, actor.MemberID)
}

// insertSubjectNames replaces subjectPlaceholder in rows with the subject's current name.
func insertSubjectNames(tx *gorm.DB, rows []Notification) error {
	var subjectIDs []uuid.UUID
	for _, row := range rows {
		if row.SubjectMemberID != nil {
			subjectIDs = append(subjectIDs, *row.SubjectMemberID)
		}
	}
	if len(subjectIDs) == 0 {
		return nil
	}
	var subjects []member.Member
	if err := tx.Select("id", "name").Where("id IN ?", subjectIDs).Find(&subjects).Error; err != nil {
		return fmt.Errorf("load names of notification subjects: %w", err)
	}
	namesByID := make(map[uuid.UUID]string, len(subjects))
	for _, subject := range subjects {
		namesByID[subject.ID] = subject.Name
	}
	for index, row := range rows {
		if row.SubjectMemberID != nil {
			name := namesByID[*row.SubjectMemberID]
			rows[index].Title = strings.ReplaceAll(row.Title, subjectPlaceholder, name)
			rows[index].Body = strings.ReplaceAll(row.Body, subjectPlaceholder, name)
		}
	}
	return nil
}
