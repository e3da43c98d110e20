package gamification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/audit"
	"shiftyard/server/internal/company"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/optional"
)

// RulesEntity names the point rules in the audit log and in live updates.
const RulesEntity = "point_rules"

var defaultRules = PointRules{OnTimePoints: 5, TaskDonePoints: 10, StreakPoints: 20}

// PointRules is what each award is worth, from ValidFrom until the next change.
type PointRules struct {
	CompanyID      uuid.UUID
	ValidFrom      time.Time
	OnTimePoints   int
	TaskDonePoints int
	StreakPoints   int
}

func (r PointRules) getPoints(reason api.PointReason) int {
	switch reason {
	case api.PointReasonOnTime:
		return r.OnTimePoints
	case api.PointReasonStreak:
		return r.StreakPoints
	default:
		return r.TaskDonePoints
	}
}

func (r PointRules) toAPI() api.PointRules {
	return api.PointRules{OnTimePoints: r.OnTimePoints, TaskDonePoints: r.TaskDonePoints, StreakPoints: r.StreakPoints}
}

// loadRules returns the rules that held at instant.
func loadRules(tx *gorm.DB, instant time.Time) (PointRules, error) {
	var rows []PointRules
	if err := tx.Where("valid_from <= ?", instant).Order("valid_from DESC").Limit(1).Find(&rows).Error; err != nil {
		return PointRules{}, fmt.Errorf("load point rules at %s: %w", instant, err)
	}
	if len(rows) == 0 {
		return defaultRules, nil
	}
	return rows[0], nil
}

// updateRules stores the values of body as the rules from now on. Absent values stay as they are.
func updateRules(ctx context.Context, store *database.Store, body api.PointRulesUpdate) (rules PointRules, err error) {
	actor := access.FromContext(ctx)
	err = store.Write(ctx, func(tx *gorm.DB) error {
		if _, err := database.LockByID[company.Company](tx, actor.Company.ID); err != nil {
			return fmt.Errorf("lock company %s: %w", actor.Company.ID, err)
		}
		current, err := loadRules(tx, actor.Now)
		if err != nil {
			return err
		}
		rules = PointRules{
			ValidFrom:      actor.Now,
			OnTimePoints:   optional.GetOrDefault(body.OnTimePoints, current.OnTimePoints),
			TaskDonePoints: optional.GetOrDefault(body.TaskDonePoints, current.TaskDonePoints),
			StreakPoints:   optional.GetOrDefault(body.StreakPoints, current.StreakPoints),
		}
		if rules.toAPI() == current.toAPI() {
			return nil
		}
		upsert := clause.OnConflict{Columns: []clause.Column{{Name: "company_id"}, {Name: "valid_from"}}, UpdateAll: true}
		if err := tx.Clauses(upsert).Create(&rules).Error; err != nil {
			return fmt.Errorf("store point rules: %w", err)
		}
		return audit.Record(tx, audit.ActionUpdate, RulesEntity, actor.Company.ID)
	})
	return rules, err
}
