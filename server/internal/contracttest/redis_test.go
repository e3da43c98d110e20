package contracttest

import (
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/internal/application"
)

func TestEveryOperationAnswersWhileRedisDoesNot(t *testing.T) {
	silentRedis, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, silentRedis.Close()) })
	f := newFixture(t, func(options *application.Options) { options.RedisURL = "redis://" + silentRedis.Addr().String() })

	for _, operation := range listOperations(t) {
		response := operation.send(f.company.Admin, f.buildOwnRequest(operation))
		assert.Less(t, response.Status, http.StatusInternalServerError, operation.OperationID)
	}
}
