package contracttest

import (
	"math"
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"

	"shiftyard/server/dev/demo"
	"shiftyard/server/internal/apitest"
)

var uuidPattern = regexp.MustCompile(`[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}`)

// The admin of another company calls every operation with an ID from each of the demo company's tables.
func TestNoOperationReachesAnotherCompany(t *testing.T) {
	f := newFixture(t)
	outsider := f.server.NewCompany().Admin
	isDemoID := map[string]bool{demo.CompanyID.String(): true}
	for _, id := range f.listIDs(math.MaxInt32) {
		isDemoID[id] = true
	}
	demoNames := f.queryTexts(`
		SELECT name FROM members WHERE company_id = @id UNION SELECT name FROM projects WHERE company_id = @id
		UNION SELECT name FROM customers WHERE company_id = @id UNION SELECT name FROM materials WHERE company_id = @id`,
		map[string]any{"id": demo.CompanyID})
	sampleIDs := f.listIDs(1)
	checksumsBefore := f.computeChecksums()

	for _, operation := range listOperations(t) {
		for _, id := range sampleIDs {
			response := operation.send(outsider, operation.buildRequest(id))
			assert.Less(t, response.Status, http.StatusInternalServerError, operation.OperationID)
			if operation.hasPathID() {
				assert.GreaterOrEqual(t, response.Status, http.StatusBadRequest, operation.OperationID)
			}
			for _, answeredID := range uuidPattern.FindAllString(string(response.Body), -1) {
				assert.False(t, answeredID != id && isDemoID[answeredID], "%s answered ID %s", operation.OperationID, answeredID)
			}
			for _, name := range demoNames {
				assert.NotContains(t, string(response.Body), name, operation.OperationID)
			}
		}
	}

	assert.Equal(t, checksumsBefore, f.computeChecksums())
}

func TestEveryForeignKeyIncludesTheCompany(t *testing.T) {
	t.Parallel()
	const keysWithoutCompany = `pg_constraint
		WHERE contype = 'f' AND connamespace = 'public'::regnamespace AND pg_get_constraintdef(oid) NOT LIKE 'FOREIGN KEY (company_id%'`

	assert.Zero(t, apitest.NewServer(t).CountRows(keysWithoutCompany))
}
