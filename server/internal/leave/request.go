// Package leave manages leave requests, balances and holidays.
package leave

import (
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/encryption"
	"shiftyard/server/internal/optional"
)

// RequestEntity names a leave request in the audit log and in live updates.
const RequestEntity = "leave_request"

// Request is one member's request for leave, and its timeline.
type Request struct {
	edit.Record
	Period
	MemberID              uuid.UUID
	Type                  api.LeaveType
	Days                  float64
	Status                api.LeaveStatus
	CreatedAt             time.Time
	EncryptedNote         []byte
	ReviewerID            *uuid.UUID
	DecidedAt             *time.Time
	EncryptedReason       []byte
	CancelledBy           *uuid.UUID
	CancelledAt           *time.Time
	EncryptedCancelReason []byte
}

// TableName implements GORM's Tabler.
func (Request) TableName() string { return "leave_requests" }

// canReview reports whether actor may decide r, or cancel it once approved. selectApprovals is the
// same condition for a list.
func canReview(actor access.Actor, r Request) bool {
	return actor.IsAdmin() || actor.CanManage() && r.MemberID != actor.MemberID
}

// selectApprovals selects the pending requests that the actor, a manager or an admin, may decide.
func selectApprovals(selection *gorm.DB) *gorm.DB {
	selection = selection.Where("status = 'pending'")
	if actor := access.FromTx(selection); !actor.IsAdmin() {
		return selection.Where("member_id <> ?", actor.MemberID)
	}
	return selection
}

// selectPeriods selects, without their timeline, the requests that include a date between from and to.
func selectPeriods(tx *gorm.DB, from, to civil.Date) *gorm.DB {
	return tx.Select("id", "member_id", "type", "status", "days", "start_date", "end_date", "starts_at_noon", "ends_at_noon").
		Where("end_date >= ? AND start_date <= ?", from, to)
}

func (r Request) toAPI(cipher *encryption.Cipher) (api.LeaveRequest, error) {
	note, noteErr := decryptText(cipher, r.EncryptedNote)
	reason, reasonErr := decryptText(cipher, r.EncryptedReason)
	cancelReason, cancelReasonErr := decryptText(cipher, r.EncryptedCancelReason)
	if err := errors.Join(noteErr, reasonErr, cancelReasonErr); err != nil {
		return api.LeaveRequest{}, fmt.Errorf("read leave request %s: %w", r.ID, err)
	}
	return api.LeaveRequest{
		ID:           r.ID,
		MemberID:     r.MemberID,
		Type:         r.Type,
		StartDate:    r.StartDate,
		EndDate:      r.EndDate,
		StartsAtNoon: r.StartsAtNoon,
		EndsAtNoon:   r.EndsAtNoon,
		Days:         r.Days,
		Status:       r.Status,
		Note:         note,
		CreatedAt:    r.CreatedAt,
		ReviewerID:   optional.ToNullable(r.ReviewerID),
		DecidedAt:    optional.ToNullable(r.DecidedAt),
		Reason:       reason,
		CancelledBy:  optional.ToNullable(r.CancelledBy),
		CancelledAt:  optional.ToNullable(r.CancelledAt),
		CancelReason: cancelReason,
		UpdatedAt:    r.UpdatedAt,
	}, nil
}

// encryptText returns nil for text that is absent, null or blank.
func encryptText(cipher *encryption.Cipher, text nullable.Nullable[string]) []byte {
	trimmed := optional.FromNullable(optional.TrimNullableText(text))
	if trimmed == nil {
		return nil
	}
	return cipher.Encrypt(*trimmed)
}

func decryptText(cipher *encryption.Cipher, ciphertext []byte) (nullable.Nullable[string], error) {
	if len(ciphertext) == 0 {
		return nullable.NewNullNullable[string](), nil
	}
	text, err := cipher.Decrypt(ciphertext)
	return nullable.NewNullableWithValue(text), err
}

// formatDays returns "1 day" or "2.5 days".
func formatDays(days float64) string {
	if days == 1 {
		return "1 day"
	}
	return strconv.FormatFloat(days, 'f', -1, 64) + " days"
}
