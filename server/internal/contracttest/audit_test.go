package contracttest

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEveryOperationThatChangesDataWritesAnAuditRow(t *testing.T) {
	f := newFixture(t)
	for _, operation := range listOperations(t) {
		if operation.method == http.MethodGet {
			continue
		}
		checksumsBefore := f.computeChecksums()

		operation.send(f.company.Admin, f.buildOwnRequest(operation))

		checksumsAfter := f.computeChecksums()
		if !maps.Equal(checksumsBefore, checksumsAfter) {
			assert.NotEqual(t, checksumsBefore["audit_logs"], checksumsAfter["audit_logs"], operation.OperationID)
		}
	}
}
