package report

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/project"
)

const moneyDecimals = 2

// labourQuery prices each day with the member's latest pay rate that is valid on that day.
const labourQuery = `
	SELECT d.member_id, rate.hourly_cost,
		sum(d.worked_seconds) AS duration_seconds, sum(d.unconfirmed_seconds) AS unconfirmed_seconds
	FROM project_days d
	LEFT JOIN LATERAL (
		SELECT hourly_cost FROM pay_rates
		WHERE company_id = @company_id AND member_id = d.member_id AND valid_from <= d.date
		ORDER BY valid_from DESC LIMIT 1
	) rate ON true
	WHERE d.company_id = @company_id AND d.project_id = @project_id
	GROUP BY d.member_id, rate.hourly_cost
	ORDER BY d.member_id`

const materialCostQuery = `
	SELECT coalesce(sum(quantity * unit_cost), 0) FROM stock_movements
	WHERE company_id = @company_id AND project_id = @project_id AND kind = 'used'`

// loadProjectCosts leaves out the costs whose modules are off.
func loadProjectCosts(tx *gorm.DB, projectID uuid.UUID) (api.ProjectCosts, error) {
	costedProject, err := database.FindByID[project.Project](tx, projectID)
	if err != nil {
		return api.ProjectCosts{}, fmt.Errorf("load project %s: %w", projectID, err)
	}
	costs := api.ProjectCosts{Budget: costedProject.Budget}
	actor := access.FromTx(tx)
	if actor.HasModule(api.ModuleAttendance) && actor.HasModule(api.ModuleResources) {
		if costs.Labour, err = loadLabourCosts(tx, projectID); err != nil {
			return costs, err
		}
		costs.TotalCost = costs.Labour.Cost
	}
	if actor.HasModule(api.ModuleInventory) {
		var exactCost decimal.Decimal
		if err := database.Raw(tx, materialCostQuery, database.Args{"project_id": projectID}).Scan(&exactCost).Error; err != nil {
			return costs, fmt.Errorf("sum material costs of project %s: %w", projectID, err)
		}
		costs.MaterialCost = new(exactCost.Round(moneyDecimals))
		costs.TotalCost = costs.TotalCost.Add(*costs.MaterialCost)
	}
	return costs, nil
}

func loadLabourCosts(tx *gorm.DB, projectID uuid.UUID) (*api.LabourCosts, error) {
	var groups []struct {
		MemberID           uuid.UUID
		HourlyCost         *decimal.Decimal
		DurationSeconds    int
		UnconfirmedSeconds int
	}
	if err := database.Raw(tx, labourQuery, database.Args{"project_id": projectID}).Scan(&groups).Error; err != nil {
		return nil, fmt.Errorf("sum hours of project %s: %w", projectID, err)
	}
	labour := api.LabourCosts{UnratedMemberIds: []uuid.UUID{}}
	var costTimesSeconds decimal.Decimal
	for _, group := range groups {
		labour.DurationSeconds += group.DurationSeconds
		labour.UnconfirmedSeconds += group.UnconfirmedSeconds
		if group.HourlyCost == nil {
			labour.UnratedSeconds += group.DurationSeconds
			labour.UnratedMemberIds = append(labour.UnratedMemberIds, group.MemberID)
			continue
		}
		costTimesSeconds = costTimesSeconds.Add(group.HourlyCost.Mul(decimal.NewFromInt(int64(group.DurationSeconds))))
	}
	labour.Cost = costTimesSeconds.DivRound(decimal.NewFromInt(secondsPerHour), moneyDecimals)
	return &labour, nil
}
