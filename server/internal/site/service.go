package site

import (
	"context"
	"crypto/rand"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/optional"
)

const actionReplaceSecret = "replace_secret"

func (h *Handler) createSite(ctx context.Context, body api.SiteCreate) (site Site, err error) {
	err = h.store.Write(ctx, func(tx *gorm.DB) error {
		replay, err := edit.FindReplay[Site](tx, body.ID)
		if err != nil {
			return err
		}
		if replay != nil {
			site = *replay
			return nil
		}
		site = Site{
			Record:            edit.NewRecord(tx, body.ID),
			Name:              strings.TrimSpace(body.Name),
			EncryptedQRSecret: h.cipher.Encrypt(rand.Text()),
			Active:            true,
		}
		if err := tx.Create(&site).Error; err != nil {
			return fmt.Errorf("create site %s: %w", site.ID, err)
		}
		return audit.Record(tx, audit.ActionCreate, Entity, site.ID)
	})
	return site, err
}

func (h *Handler) updateSite(ctx context.Context, id uuid.UUID, body api.SiteUpdate) (site Site, overwroteEdit *bool, err error) {
	err = h.store.Write(ctx, func(tx *gorm.DB) error {
		original, err := database.LockByID[Site](tx, id)
		if err != nil {
			return fmt.Errorf("lock site %s: %w", id, err)
		}
		site = original
		merge := edit.NewMerge(tx, &site.Record, body.UpdatedAt, body.PreviousValues)
		edit.Set(merge, "name", &site.Name, optional.TrimText(body.Name))
		edit.Set(merge, "active", &site.Active, body.Active)
		if merge.HasLost() {
			return merge.NewConflictError(original.toAPI())
		}
		if !merge.HasChanges() {
			return nil
		}
		if site.Active {
			site.DeactivatedAt = nil
		} else if original.Active {
			site.DeactivatedAt = new(access.FromTx(tx).Now)
		}
		overwroteEdit = merge.OverwroteEdit()
		if err := merge.Save(tx, &site); err != nil {
			return err
		}
		return audit.Record(tx, audit.ActionUpdate, Entity, id)
	})
	return site, overwroteEdit, err
}

func (h *Handler) replaceSecret(ctx context.Context, id uuid.UUID) (site Site, err error) {
	err = h.store.Write(ctx, func(tx *gorm.DB) error {
		if site, err = database.LockByID[Site](tx, id); err != nil {
			return fmt.Errorf("lock site %s: %w", id, err)
		}
		site.EncryptedPreviousQRSecret = site.EncryptedQRSecret
		site.EncryptedQRSecret = h.cipher.Encrypt(rand.Text())
		site.UpdatedAt = access.FromTx(tx).Now
		site.SecretReplacedAt = &site.UpdatedAt
		if err := tx.Where("id = ?", id).Select("*").Updates(&site).Error; err != nil {
			return fmt.Errorf("replace secret of site %s: %w", id, err)
		}
		return audit.Record(tx, actionReplaceSecret, Entity, id)
	})
	return site, err
}
