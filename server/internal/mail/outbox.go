// Package mail sends e-mail from a job, after the transaction that wrote it has committed.
package mail

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/encryption"
	"shiftyard/server/internal/jobs"
)

// JobName is the job that sends the outbox.
const JobName = "send_mail"

const (
	entity        = "outgoing_mail"
	retryInterval = time.Minute
	maxAge        = 24 * time.Hour
)

// Message is a plain-text e-mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers one message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

type outgoingMail struct {
	database.Key
	MemberID         *uuid.UUID
	EncryptedMessage []byte
	CreatedAt        time.Time
	NextAttemptAt    time.Time
}

// Outbox stores messages in PostgreSQL until they are sent.
type Outbox struct {
	store  *database.Store
	cipher *encryption.Cipher
	clock  access.Clock
	sender Sender
}

// NewOutbox returns an Outbox and registers its job. sender is nil if SMTP is not configured.
func NewOutbox(store *database.Store, cipher *encryption.Cipher, clock access.Clock, runner *jobs.Runner, sender Sender) *Outbox {
	outbox := &Outbox{store: store, cipher: cipher, clock: clock, sender: sender}
	if sender != nil {
		runner.Register(jobs.Job{Name: JobName, Interval: retryInterval, Run: outbox.sendDue})
		store.AddChangeListener(func(_ uuid.UUID, entities []string) {
			if slices.Contains(entities, entity) {
				runner.Trigger(JobName)
			}
		})
	}
	return outbox
}

// IsEnabled reports whether the server can send e-mail.
func (o *Outbox) IsEnabled() bool { return o.sender != nil }

// Add stores message in tx, or does nothing if e-mail is not enabled. memberID is the recipient,
// or nil for someone who is not a member.
func (o *Outbox) Add(tx *gorm.DB, memberID *uuid.UUID, message Message) error {
	if !o.IsEnabled() {
		return nil
	}
	messageJSON, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode mail: %w", err)
	}
	now := access.FromTx(tx).Now
	row := outgoingMail{
		Key:              database.NewKey(nil),
		MemberID:         memberID,
		EncryptedMessage: o.cipher.Encrypt(string(messageJSON)),
		CreatedAt:        now,
		NextAttemptAt:    now,
	}
	if err := tx.Create(&row).Error; err != nil {
		return fmt.Errorf("store mail: %w", err)
	}
	database.AnnounceChange(tx, entity)
	return nil
}

func (o *Outbox) sendDue(ctx context.Context) error {
	ctx = database.AcrossCompanies(ctx)
	var failures []error
	for {
		row, err := o.claimNext(ctx)
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errors.Join(failures...)
		}
		if err != nil {
			return fmt.Errorf("claim mail: %w", err)
		}
		if err := o.send(ctx, row); err != nil {
			failures = append(failures, fmt.Errorf("send mail %s: %w", row.ID, err))
			if o.clock.Now(ctx).Sub(row.CreatedAt) < maxAge {
				continue
			}
		}
		if err := selectRow(o.store.Read(ctx), row).Delete(&row).Error; err != nil {
			return fmt.Errorf("delete mail %s: %w", row.ID, err)
		}
	}
}

// claimNext postpones the next attempt of one due message, so that no other replica sends it, and
// no transaction stays open while the SMTP server answers.
func (o *Outbox) claimNext(ctx context.Context) (row outgoingMail, err error) {
	now := o.clock.Now(ctx)
	err = o.store.Write(ctx, func(tx *gorm.DB) error {
		due := tx.Clauses(clause.Locking{Strength: "UPDATE", Options: "SKIP LOCKED"}).Where("next_attempt_at <= ?", now)
		if err := due.Order("next_attempt_at, id").Take(&row).Error; err != nil {
			return err
		}
		return selectRow(tx, row).Update("next_attempt_at", now.Add(retryInterval)).Error
	})
	return row, err
}

func (o *Outbox) send(ctx context.Context, row outgoingMail) error {
	messageJSON, err := o.cipher.Decrypt(row.EncryptedMessage)
	if err != nil {
		return err
	}
	var message Message
	if err := json.Unmarshal([]byte(messageJSON), &message); err != nil {
		return fmt.Errorf("decode mail: %w", err)
	}
	return o.sender.Send(ctx, message)
}

func selectRow(tx *gorm.DB, row outgoingMail) *gorm.DB {
	return tx.Model(&outgoingMail{}).Where("company_id = ? AND id = ?", row.CompanyID, row.ID)
}
