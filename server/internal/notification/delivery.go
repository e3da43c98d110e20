package notification

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/push"
)

// JobName is the job that hands stored notifications to the push gateway.
const JobName = "deliver_notifications"

const (
	deliveryInterval = 15 * time.Second
	retryDelay       = time.Minute
	maxAlertAge      = 24 * time.Hour
	claimBatchSize   = 500
)

type deliveryJob struct {
	store   *database.Store
	gateway push.Gateway
	clock   access.Clock
}

// alert is one call of the gateway: the notifications that have the same text.
type alert struct {
	title, body     string
	memberIDs       []uuid.UUID
	notificationIDs []uuid.UUID
}

func (j deliveryJob) deliverDue(ctx context.Context) error {
	const companyQuery = `SELECT DISTINCT company_id FROM notifications WHERE next_attempt_at <= ?`
	now := j.clock.Now(ctx)
	return j.store.ForEachCompany(ctx, now, companyQuery, []any{now}, j.deliverForCompany)
}

// deliverForCompany goes on after a failed alert, whose notifications are due again after retryDelay.
func (j deliveryJob) deliverForCompany(ctx context.Context) error {
	tx := j.store.Read(ctx)
	if err := cancelObsoleteAlerts(tx); err != nil {
		return err
	}
	var failures []error
	for {
		rows, err := claimDue(tx)
		if err != nil || len(rows) == 0 {
			return errors.Join(append(failures, err)...)
		}
		for _, due := range groupByText(rows) {
			if err := j.sendAlert(ctx, due); err != nil {
				failures = append(failures, fmt.Errorf("deliver notifications %v: %w", due.notificationIDs, err))
			}
		}
	}
}

func (j deliveryJob) sendAlert(ctx context.Context, due *alert) error {
	if err := j.gateway.Send(ctx, due.memberIDs, due.title, due.body); err != nil {
		return err
	}
	return j.store.Read(ctx).Model(&Notification{}).Where("id IN ?", due.notificationIDs).
		Updates(map[string]any{"delivered_at": access.FromContext(ctx).Now, "next_attempt_at": nil}).Error
}

// cancelObsoleteAlerts ends the delivery of notifications that are read, older than maxAlertAge, of
// a module that is off, or for a member who is not active. They stay in the inbox.
func cancelObsoleteAlerts(tx *gorm.DB) error {
	const statement = `
		UPDATE notifications n SET next_attempt_at = NULL
		FROM members m, companies c
		WHERE n.company_id = @company_id AND n.next_attempt_at IS NOT NULL
			AND m.company_id = @company_id AND m.id = n.member_id AND c.id = @company_id
			AND (n.read_at IS NOT NULL OR n.created_at < @oldest OR NOT m.active
				OR (n.module IS NOT NULL AND n.module <> ALL (c.modules)))`
	if err := database.Exec(tx, statement, database.Args{"oldest": access.FromTx(tx).Now.Add(-maxAlertAge)}).Error; err != nil {
		return fmt.Errorf("cancel obsolete alerts: %w", err)
	}
	return nil
}

// claimDue postpones the next attempt of one batch, so that no other replica delivers it, and
// returns the batch in the order of creation with its text rendered.
func claimDue(tx *gorm.DB) ([]Notification, error) {
	const query = `
		WITH due AS (
			SELECT id FROM notifications WHERE company_id = @company_id AND next_attempt_at <= @now
			ORDER BY created_at, id LIMIT @batch_size FOR UPDATE SKIP LOCKED
		), claimed AS (
			UPDATE notifications SET next_attempt_at = @retry_at
			WHERE company_id = @company_id AND id IN (SELECT id FROM due)
			RETURNING id, member_id, title, body, subject_member_id, created_at
		)
		SELECT * FROM claimed ORDER BY created_at, id`
	now := access.FromTx(tx).Now
	args := database.Args{"now": now, "retry_at": now.Add(retryDelay), "batch_size": claimBatchSize}
	var rows []Notification
	if err := database.Raw(tx, query, args).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("claim due notifications: %w", err)
	}
	return rows, insertSubjectNames(tx, rows)
}

func groupByText(rows []Notification) []*alert {
	var alerts []*alert
	alertsByText := map[[2]string]*alert{}
	for _, row := range rows {
		text := [2]string{row.Title, row.Body}
		group, exists := alertsByText[text]
		if !exists {
			group = &alert{title: row.Title, body: row.Body}
			alertsByText[text] = group
			alerts = append(alerts, group)
		}
		group.memberIDs = append(group.memberIDs, row.MemberID)
		group.notificationIDs = append(group.notificationIDs, row.ID)
	}
	return alerts
}
