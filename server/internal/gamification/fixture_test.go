package gamification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"shiftyard/server/api"
	"shiftyard/server/internal/apitest"
	"shiftyard/server/internal/attendance/attendancetest"
	"shiftyard/server/internal/propertytest"
)

func TestMain(m *testing.M) { propertytest.RunSeeded(m) }

// fixture is a company with one site and one project.
type fixture struct {
	*attendancetest.Fixture
	projectID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	return addFixture(apitest.NewServer(t))
}

func addFixture(server *apitest.Server) fixture {
	company := attendancetest.AddFixture(server)
	project := apitest.Decode[api.Project](company.Manager.Post("/projects", apitest.JSON{"name": "Riverside"}))
	return fixture{Fixture: company, projectID: project.ID}
}

// completeTask adds a done task for assignee, and returns its path.
func (f fixture) completeTask(assignee *apitest.Client) string {
	body := apitest.JSON{"projectId": f.projectID, "title": "Pour slab", "assigneeId": assignee.MemberID, "status": "done"}
	return "/tasks/" + apitest.Decode[api.Task](f.Manager.Post("/tasks", body)).ID.String()
}

func (f fixture) setRules(values apitest.JSON) {
	f.Admin.Patch("/point-rules", values).RequireStatus(http.StatusOK)
}

func getSummary(client *apitest.Client) api.PointSummary {
	return apitest.Decode[api.PointSummary](client.Get("/point-summary"))
}

func listEvents(client *apitest.Client) []api.PointEvent {
	return apitest.Decode[api.PointEventList](client.Get("/point-events?limit=200")).Items
}
