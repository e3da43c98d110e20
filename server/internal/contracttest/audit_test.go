package contracttest

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEveryOperationThatChangesDataWritesAnAuditRow(t *testing.T) {
	// A task write without an effect sets its project's changed_at, only so that the app reloads it.
	const syncColumn = "changed_at"
	f := newFixture(t)
	for _, operation := range listOperations(t) {
		if operation.method == http.MethodGet {
			continue
		}
		checksumsBefore := f.computeChecksums(syncColumn)

		operation.send(f.company.Admin, f.buildOwnRequest(operation))

		checksumsAfter := f.computeChecksums(syncColumn)
		if !maps.Equal(checksumsBefore, checksumsAfter) {
			assert.NotEqual(t, checksumsBefore["audit_logs"], checksumsAfter["audit_logs"], operation.OperationID)
		}
	}
}
