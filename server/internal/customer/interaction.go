package customer

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/edit"
	"shiftyard/server/internal/listing"
	"shiftyard/server/internal/optional"
)

const interactionEntity = "interaction"

var orderByLatest = listing.Order[Interaction]{
	Columns:      []string{"at"},
	IsDescending: true,
	GetValues:    func(interaction Interaction) []string { return []string{listing.FormatTime(interaction.At)} },
}

// Interaction is one note, call or meeting in a customer's log.
type Interaction struct {
	edit.Record
	CustomerID uuid.UUID `gorm:"<-:create"`
	MemberID   uuid.UUID `gorm:"<-:create"`
	Kind       api.InteractionKind
	Text       string
	At         time.Time
}

func (i Interaction) toAPI() api.Interaction {
	return api.Interaction{
		ID: i.ID, CustomerID: i.CustomerID, MemberID: i.MemberID, Kind: i.Kind, Text: i.Text, At: i.At, UpdatedAt: i.UpdatedAt,
	}
}

func (s service) listInteractions(ctx context.Context, params api.ListInteractionsParams) (listing.Page[Interaction], error) {
	return listing.Load(ctx, s.store, listing.Query[Interaction]{
		Cursor: params.Cursor, Limit: params.Limit, Since: params.Since,
		Scope: selectByCustomer(params.CustomerID), Order: orderByLatest,
	})
}

func (s service) createInteraction(ctx context.Context, body api.InteractionCreate) (interaction Interaction, err error) {
	actor := access.FromContext(ctx)
	at := actor.Now
	if body.At != nil && body.At.Before(at) {
		at = body.At.UTC().Truncate(time.Microsecond)
	}
	err = s.store.Write(ctx, func(tx *gorm.DB) error {
		if err := lockReferencedCustomer(tx, body.CustomerID); err != nil {
			return err
		}
		replay, err := edit.FindReplay[Interaction](tx, body.ID)
		if err != nil {
			return err
		}
		if replay != nil {
			interaction = *replay
			return nil
		}
		if err := edit.RefuseDeleted(tx, "interactions", body.ID); err != nil {
			return err
		}
		interaction = Interaction{
			Record:     edit.NewRecord(tx, body.ID),
			CustomerID: body.CustomerID,
			MemberID:   actor.MemberID,
			Kind:       body.Kind,
			Text:       strings.TrimSpace(body.Text),
			At:         at,
		}
		if err := tx.Create(&interaction).Error; err != nil {
			return fmt.Errorf("create interaction %s: %w", interaction.ID, err)
		}
		if err := updateLastInteraction(tx, body.CustomerID); err != nil {
			return err
		}
		return audit.Record(tx, audit.ActionCreate, interactionEntity, interaction.ID)
	})
	return interaction, err
}

func (s service) updateInteraction(ctx context.Context, id uuid.UUID, body api.InteractionUpdate) (response api.Interaction, err error) {
	err = s.store.Write(ctx, func(tx *gorm.DB) error {
		interaction, err := lockInteractionAndCustomer(tx, id)
		if err != nil {
			return err
		}
		response = interaction.toAPI()
		merge := edit.NewMerge(tx, &interaction.Record, body.UpdatedAt, body.PreviousValues)
		edit.Set(merge, "kind", &interaction.Kind, body.Kind)
		edit.Set(merge, "text", &interaction.Text, optional.TrimText(body.Text))
		if merge.HasLost() {
			return merge.NewConflictError(response)
		}
		if !merge.HasChanges() {
			return nil
		}
		if err := merge.Save(tx, &interaction); err != nil {
			return err
		}
		if err := updateLastInteraction(tx, interaction.CustomerID); err != nil {
			return err
		}
		response = interaction.toAPI()
		response.OverwroteEdit = merge.OverwroteEdit()
		return audit.Record(tx, audit.ActionUpdate, interactionEntity, id)
	})
	return response, err
}

func (s service) deleteInteraction(ctx context.Context, id uuid.UUID) error {
	return s.store.Write(ctx, func(tx *gorm.DB) error {
		interaction, err := lockInteractionAndCustomer(tx, id)
		if err != nil {
			return err
		}
		if err := deleteRow[Interaction](tx, interactionEntity, id); err != nil {
			return err
		}
		return updateLastInteraction(tx, interaction.CustomerID)
	})
}

func lockInteractionAndCustomer(tx *gorm.DB, id uuid.UUID) (Interaction, error) {
	interaction, err := database.LockByID[Interaction](tx, id)
	if err != nil {
		return interaction, err
	}
	return interaction, lockReferencedCustomer(tx, interaction.CustomerID)
}

// updateLastInteraction copies the latest interaction to the customer. The caller must hold the
// customer's lock, or a concurrent writer's interaction could be missed.
func updateLastInteraction(tx *gorm.DB, customerID uuid.UUID) error {
	const statement = `
		UPDATE customers SET (last_interaction_kind, last_interaction_at) = (
			SELECT kind, at FROM interactions WHERE company_id = @company_id AND customer_id = @id
			ORDER BY at DESC, id DESC LIMIT 1)
		WHERE company_id = @company_id AND id = @id`
	if err := database.Exec(tx, statement, database.Args{"id": customerID}).Error; err != nil {
		return fmt.Errorf("update last interaction of customer %s: %w", customerID, err)
	}
	database.AnnounceChange(tx, Entity)
	return nil
}
