package project

import (
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/database"
)

const derivedFieldsSelection = `projects.*,
	(SELECT name FROM customers
		WHERE @has_crm AND company_id = projects.company_id AND id = projects.customer_id) AS customer_name,
	to_json(ARRAY(
		SELECT assignee_id FROM tasks
		WHERE company_id = projects.company_id AND project_id = projects.id AND status <> 'done' AND assignee_id IS NOT NULL
		UNION
		SELECT member_id FROM assignments
		WHERE @has_resources AND company_id = projects.company_id AND project_id = projects.id
			AND ends_at > @start_of_today AND member_id IS NOT NULL
		ORDER BY 1)) AS member_ids`

// selectDerivedFields makes a query of Project also read CustomerName and MemberIDs, without the
// data of modules that are off.
func selectDerivedFields(tx *gorm.DB) *gorm.DB {
	actor := access.FromTx(tx)
	return tx.Select(derivedFieldsSelection,
		sql.Named("has_crm", actor.HasModule(api.ModuleCrm)),
		sql.Named("has_resources", actor.HasModule(api.ModuleResources)),
		sql.Named("start_of_today", actor.Today().Start(actor.Company.Location)))
}

// loadProject returns the project with id as the actor may see it.
func loadProject(tx *gorm.DB, id uuid.UUID) (api.Project, error) {
	project, err := database.FindByID[Project](selectDerivedFields(tx), id)
	if err != nil {
		return api.Project{}, fmt.Errorf("load project %s: %w", id, err)
	}
	return project.toAPI(access.FromTx(tx)), nil
}
