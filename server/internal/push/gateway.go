// Package push alerts members without a vendor: in their open apps, and by e-mail.
package push

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/encryption"
	"shiftyard/server/internal/live"
	"shiftyard/server/internal/mail"
)

const (
	tokenEntity = "push_token"
	mailFooter  = "\n\nOpen Shiftyard for the details."
)

// Gateway is the specification's PushGateway. Both methods act in the company of ctx.
type Gateway interface {
	// Register stores token for the device that the actor is signed in on.
	Register(ctx context.Context, token string) error
	// Send alerts memberIDs. After an error, nobody has been alerted.
	Send(ctx context.Context, memberIDs []uuid.UUID, title, body string) error
}

// Channels holds what the production Gateway stores in and delivers through.
type Channels struct {
	Store  *database.Store
	Cipher *encryption.Cipher
	Hub    *live.Hub
	Outbox *mail.Outbox
}

type channelGateway struct{ Channels }

// NewGateway returns the production Gateway.
func NewGateway(channels Channels) Gateway { return channelGateway{channels} }

type pushToken struct {
	database.Key
	MemberID       uuid.UUID
	EncryptedToken []byte
	RegisteredAt   time.Time
}

func (g channelGateway) Register(ctx context.Context, token string) error {
	actor := access.FromContext(ctx)
	row := pushToken{
		Key: database.Key{ID: actor.AuthSessionID}, MemberID: actor.MemberID, EncryptedToken: g.Cipher.Encrypt(token), RegisteredAt: actor.Now,
	}
	replaceToken := clause.OnConflict{
		Columns:   []clause.Column{{Name: "company_id"}, {Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"encrypted_token", "registered_at"}),
	}
	return g.Store.Write(ctx, func(tx *gorm.DB) error {
		if err := tx.Clauses(replaceToken).Create(&row).Error; err != nil {
			return fmt.Errorf("store push token of member %s: %w", actor.MemberID, err)
		}
		return audit.Record(tx, audit.ActionCreate, tokenEntity, row.ID)
	})
}

// Send stores the e-mails first, because only that step can fail.
func (g channelGateway) Send(ctx context.Context, memberIDs []uuid.UUID, title, body string) error {
	if g.Outbox.IsEnabled() {
		err := g.Store.Write(ctx, func(tx *gorm.DB) error { return g.addMails(tx, memberIDs, title, body) })
		if err != nil {
			return err
		}
	}
	g.Hub.Push(access.FromContext(ctx).Company.ID, memberIDs, title, body)
	return nil
}

func (g channelGateway) addMails(tx *gorm.DB, memberIDs []uuid.UUID, title, body string) error {
	const query = `SELECT id, email FROM members WHERE company_id = @company_id AND id IN @member_ids AND email IS NOT NULL`
	var recipients []struct {
		ID    uuid.UUID
		Email string
	}
	if err := database.Raw(tx, query, database.Args{"member_ids": memberIDs}).Scan(&recipients).Error; err != nil {
		return fmt.Errorf("load addresses of %d members: %w", len(memberIDs), err)
	}
	for _, recipient := range recipients {
		if err := g.Outbox.Add(tx, &recipient.ID, mail.Message{To: recipient.Email, Subject: title, Body: body + mailFooter}); err != nil {
			return err
		}
	}
	return nil
}
