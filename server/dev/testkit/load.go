package testkit

import (
	"bytes"
	"encoding/json"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const (
	// WaitTimeout bounds a wait for background work, with room for a busy machine.
	WaitTimeout = 30 * time.Second
	// PollInterval is the pause between two checks of such a wait.
	PollInterval = 20 * time.Millisecond

	writerCount = 4
	// StatusNoResponse stands for a request whose connection failed.
	StatusNoResponse = 0
)

// Load creates gear items from several connections, and records the status of each request.
type Load struct {
	// Stop returns once the requests in flight have ended.
	Stop func()

	t               testing.TB
	mutex           sync.Mutex
	itemIDsByStatus map[int][]uuid.UUID
}

// StartLoad sends POST /gear to serverURL until Stop is called or the test ends.
func StartLoad(t testing.TB, serverURL, token string) *Load {
	load := &Load{t: t, itemIDsByStatus: map[int][]uuid.UUID{}}
	var isStopped atomic.Bool
	var writers sync.WaitGroup
	for range writerCount {
		writers.Go(func() {
			for !isStopped.Load() {
				itemID := uuid.New()
				status := SendJSON(t, http.MethodPost, serverURL+"/gear", token, NewGearItemBody(JSON{"id": itemID}))
				load.mutex.Lock()
				load.itemIDsByStatus[status] = append(load.itemIDsByStatus[status], itemID)
				load.mutex.Unlock()
				// The pause keeps the longest wait below the inventory limit.
				time.Sleep(PollInterval * 2)
			}
		})
	}
	load.Stop = func() {
		isStopped.Store(true)
		writers.Wait()
	}
	t.Cleanup(load.Stop)
	return load
}

// GetItemIDs returns the ids of the requests that were answered with status.
func (l *Load) GetItemIDs(status int) []uuid.UUID {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.Clone(l.itemIDsByStatus[status])
}

// WaitForResponses returns once 20 more requests have been answered with status.
func (l *Load) WaitForResponses(status int) {
	l.t.Helper()
	expectedCount := len(l.GetItemIDs(status)) + 20
	require.Eventually(l.t, func() bool { return len(l.GetItemIDs(status)) >= expectedCount },
		WaitTimeout, PollInterval, "expected %d responses with status %d", expectedCount, status)
}

// SendJSON sends body on a new connection, and returns the status or StatusNoResponse.
func SendJSON(t testing.TB, method, url, token string, body JSON) int {
	encodedBody, err := json.Marshal(body)
	assert.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), method, url, bytes.NewReader(encodedBody))
	assert.NoError(t, err)
	request.Close = true
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return StatusNoResponse
	}
	defer response.Body.Close()
	return response.StatusCode
}

// RequireStoredItems stops the test unless all itemIDs are gear items.
func (s *Server) RequireStoredItems(itemIDs []uuid.UUID) {
	s.t.Helper()
	var storedIDs []uuid.UUID
	require.NoError(s.t, s.DB.Table("gear_items").Pluck("id", &storedIDs).Error)
	require.Subset(s.t, storedIDs, itemIDs)
}

// LockTable blocks all writes to table and all its row locks, until unlock is called or the test ends.
func (s *Server) LockTable(table string) (unlock func()) {
	s.t.Helper()
	tx := s.DB.Begin()
	unlock = sync.OnceFunc(func() { assert.NoError(s.t, tx.Rollback().Error) })
	s.t.Cleanup(unlock)
	require.NoError(s.t, tx.Exec("LOCK TABLE "+table+" IN EXCLUSIVE MODE").Error)
	return unlock
}

// WaitForBlockedQueries returns once queryCount queries on the server's database wait for a lock.
func (s *Server) WaitForBlockedQueries(queryCount int64) {
	s.t.Helper()
	require.Eventually(s.t, func() bool {
		var blockedCount int64
		err := s.DB.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount).Error
		return err == nil && blockedCount >= queryCount
	}, WaitTimeout, PollInterval)
}
