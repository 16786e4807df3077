package crossfeature_test

import (
	"context"
	"encoding/json"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"gorm.io/gorm/logger"

	"firnline/dev/testkit"
	"firnline/internal/app"
	"firnline/internal/auth"
)

// queryCounter is a GORM logger that counts the statements of requests, and not those of background work.
type queryCounter struct {
	logger.Interface
	count atomic.Int64
}

func (c *queryCounter) Trace(ctx context.Context, _ time.Time, _ func() (string, int64), _ error) {
	if auth.GetClientIP(ctx) != "" {
		c.count.Add(1)
	}
}

func TestQueryCountDoesNotDependOnListLength(t *testing.T) {
	t.Parallel()
	counter := &queryCounter{Interface: logger.Discard}
	f := newFixture(t, testkit.NewServer(t, func(_ *app.Config, dependencies *app.Dependencies) { dependencies.DB.Logger = counter }))
	type measurement struct {
		queryCount int64
		// items is nil unless the response is a page.
		items []any
	}
	operations := f.listReadOperations()
	measureOperations := func() map[string]measurement {
		measurements := map[string]measurement{}
		for _, operation := range operations {
			counter.count.Store(0)
			response := operation.send(f.getPermittedClient(operation))
			response.RequireStatus(http.StatusOK)
			var page struct{ Items []any }
			_ = json.Unmarshal(response.Body, &page)
			measurements[operation.OperationID] = measurement{counter.count.Load(), page.Items}
		}
		return measurements
	}
	short := measureOperations()

	f.addListRows()
	f.addListRows()

	for operationID, long := range measureOperations() {
		assert.Positive(t, long.queryCount, operationID)
		assert.Equal(t, short[operationID].queryCount, long.queryCount, operationID)
		// Places come from an embedded file.
		if long.items != nil && operationID != "searchPlaces" {
			assert.Greater(t, len(long.items), len(short[operationID].items), "addListRows must lengthen %s", operationID)
		}
	}
}
