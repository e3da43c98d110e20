package asset

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/civil"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/notification"
)

// ServiceReminderJob tells managers once when a service becomes due, and once when it is overdue.
const ServiceReminderJob = "asset_service_reminder"

// maxSingleReminders is the most notifications that one run sends to a manager. More assets, as
// after an import, get one summary.
const maxSingleReminders = 3

// selectServiceDue selects the assets whose service state is due or overdue, most urgent first.
func selectServiceDue(tx *gorm.DB) *gorm.DB {
	lastDueDate := access.FromTx(tx).Today().AddDays(serviceNoticeDays)
	return tx.Model(&Asset{}).Where("status <> 'retired' AND service_due <= ?", lastDueDate).Order("service_due, name")
}

func sendServiceReminders(ctx context.Context, store *database.Store, now time.Time) error {
	const companyQuery = `
		SELECT DISTINCT a.company_id
		FROM assets a JOIN companies c ON c.id = a.company_id
		WHERE 'assets' = ANY (c.modules) AND a.status <> 'retired' AND a.service_due <= ?
			AND a.notified_service_state IS DISTINCT FROM 'overdue'`
	// A company's date is at most one day ahead of UTC's.
	lastDueDate := civil.DateOf(now, time.UTC).AddDays(serviceNoticeDays + 1)
	return store.ForEachCompany(ctx, now, companyQuery, []any{lastDueDate}, func(ctx context.Context) error {
		return store.Write(ctx, remindManagers)
	})
}

func remindManagers(tx *gorm.DB) error {
	today := access.FromTx(tx).Today()
	var assets []Asset
	err := selectServiceDue(tx).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where("notified_service_state IS NULL OR (notified_service_state = 'due' AND service_due < ?)", today).
		Find(&assets).Error
	if err != nil {
		return fmt.Errorf("lock assets due for service: %w", err)
	}
	if len(assets) == 0 {
		return nil
	}
	managerIDs, err := notification.ListManagerIDs(tx)
	if err != nil {
		return err
	}
	for _, content := range buildReminders(assets, today) {
		if err := notification.NotifyMembers(tx, managerIDs, content); err != nil {
			return err
		}
	}
	return markNotified(tx, assets, today)
}

func buildReminders(assets []Asset, today civil.Date) []notification.Content {
	if len(assets) > maxSingleReminders {
		title := fmt.Sprintf("%d assets need a service", len(assets))
		body := fmt.Sprintf("%s, %s and %d more.", assets[0].Name, assets[1].Name, len(assets)-2)
		return []notification.Content{newReminder(assets[0], title, body)}
	}
	reminders := make([]notification.Content, len(assets))
	for index, asset := range assets {
		title, body := "Service due: "+asset.Name, "Due on "+asset.ServiceDue.Label()+"."
		if asset.getServiceState(today) == api.AssetServiceStateOverdue {
			title, body = "Service overdue: "+asset.Name, "It was due on "+asset.ServiceDue.Label()+"."
		}
		reminders[index] = newReminder(asset, title, body)
	}
	return reminders
}

func newReminder(asset Asset, title, body string) notification.Content {
	return notification.Content{
		Kind: "service_due", Module: new(api.ModuleAssets), Title: title, Body: body, Entity: Entity, EntityID: asset.ID,
	}
}

func markNotified(tx *gorm.DB, assets []Asset, today civil.Date) error {
	idsByState := map[api.AssetServiceState][]uuid.UUID{}
	for _, asset := range assets {
		state := asset.getServiceState(today)
		idsByState[state] = append(idsByState[state], asset.ID)
	}
	for state, assetIDs := range idsByState {
		for batch := range slices.Chunk(assetIDs, batchSize) {
			if err := tx.Model(&Asset{}).Where("id IN ?", batch).Update("notified_service_state", state).Error; err != nil {
				return fmt.Errorf("mark %d assets as notified: %w", len(batch), err)
			}
		}
	}
	return nil
}
