// Package invite issues the codes with which people join a company.
package invite

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/accesscode"
	"shiftyard/server/internal/apperror"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/optional"
)

// Entity names an invite in the audit log and in live updates.
const Entity = "invite"

const lifetime = 7 * 24 * time.Hour

// Invite lets one person join a company in a role.
type Invite struct {
	database.Key
	Code      string
	Role      api.Role
	Email     *string
	ExpiresAt time.Time
	UsedBy    *uuid.UUID
	CreatedBy *uuid.UUID
	UpdatedAt time.Time `gorm:"autoUpdateTime:false"`
}

// GetCreatedBy returns the admin who issued the invite.
func (i Invite) GetCreatedBy() *uuid.UUID { return i.CreatedBy }

func (i Invite) toAPI() api.Invite {
	return api.Invite{
		ID:        i.ID,
		Code:      i.Code,
		Role:      i.Role,
		Email:     optional.ToNullable(i.Email),
		ExpiresAt: i.ExpiresAt,
		UsedBy:    optional.ToNullable(i.UsedBy),
		UpdatedAt: i.UpdatedAt,
	}
}

func newInvite(actor access.Actor, clientID *uuid.UUID, role api.Role) Invite {
	return Invite{
		Key:       database.NewKey(clientID),
		Code:      accesscode.Generate(),
		Role:      role,
		ExpiresAt: actor.Now.Add(lifetime),
		CreatedBy: &actor.MemberID,
		UpdatedAt: actor.Now,
	}
}

func createInvite(tx *gorm.DB, input api.InviteInput) (Invite, error) {
	replay, err := edit.FindReplay[Invite](tx, input.ID)
	if err != nil {
		return Invite{}, err
	}
	if replay != nil {
		return *replay, nil
	}
	if err := edit.RefuseDeleted(tx, "invites", input.ID); err != nil {
		return Invite{}, err
	}
	created := newInvite(access.FromTx(tx), input.ID, input.Role)
	if err := tx.Create(&created).Error; err != nil {
		return Invite{}, fmt.Errorf("create invite: %w", err)
	}
	return created, audit.Record(tx, audit.ActionCreate, Entity, created.ID)
}

func revokeInvite(tx *gorm.DB, inviteID uuid.UUID) error {
	revoked, err := database.LockByID[Invite](tx, inviteID)
	if err != nil {
		return fmt.Errorf("lock invite %s: %w", inviteID, err)
	}
	if revoked.UsedBy != nil {
		return apperror.NewConflict("invite_used", "Someone has already joined with this code. Deactivate them instead.")
	}
	if err := tx.Where("id = ?", inviteID).Delete(&Invite{}).Error; err != nil {
		return fmt.Errorf("delete invite %s: %w", inviteID, err)
	}
	return audit.Record(tx, "revoke", Entity, inviteID)
}

func selectOpen(selection *gorm.DB, now time.Time) *gorm.DB {
	return selection.Where("used_by IS NULL AND expires_at > ?", now)
}

// FindOpen returns the invite, of any company, that typedCode can redeem at now, or nil.
func FindOpen(ctx context.Context, store *database.Store, typedCode string, now time.Time) (*Invite, error) {
	var matches []Invite
	selection := selectOpen(store.Read(database.AcrossCompanies(ctx)), now)
	if err := selection.Where("code = ?", accesscode.Normalize(typedCode)).Find(&matches).Error; err != nil {
		return nil, fmt.Errorf("find invite by code: %w", err)
	}
	if len(matches) == 0 {
		return nil, nil
	}
	return &matches[0], nil
}

// Redeem marks the invite as used by the actor of tx. Of concurrent calls, one succeeds and the
// others return NewInvalidCodeError.
func Redeem(tx *gorm.DB, inviteID uuid.UUID) error {
	actor := access.FromTx(tx)
	result := selectOpen(tx.Model(&Invite{}), actor.Now).Where("id = ?", inviteID).
		Updates(map[string]any{"used_by": actor.MemberID, "email": nil, "updated_at": actor.Now})
	if result.Error != nil {
		return fmt.Errorf("redeem invite %s: %w", inviteID, result.Error)
	}
	if result.RowsAffected == 0 {
		return NewInvalidCodeError()
	}
	return audit.Record(tx, "redeem", Entity, inviteID)
}

// NewInvalidCodeError returns the 422 for a code that is unknown, used, revoked or expired.
func NewInvalidCodeError() error {
	refusal := apperror.NewInvalidField("inviteCode", "This code is wrong, used or expired. Check it, or ask your admin for a new one.")
	refusal.Code = "invalid_invite_code"
	return refusal
}
