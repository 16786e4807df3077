// Package jobs runs deferred and recurring work. A job is a PostgreSQL row, written in the
// transaction that causes it and relayed to asynq, so losing Redis delays a job and loses none.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/clock"
	"firnline/internal/database"
)

const (
	attemptTimeout = time.Minute
	// leaseDuration is how long a job waits after its worker has crashed.
	leaseDuration   = 2 * attemptTimeout
	firstRetryDelay = 2 * time.Second
	maxRetryDelay   = 10 * time.Minute
	// maxAttempts amounts to about a week of retries.
	maxAttempts = 1000
	batchSize   = 200
)

// ErrPermanent marks a handler's error as one that no retry can fix.
var ErrPermanent = errors.New("permanent failure")

type job struct {
	ID           uuid.UUID
	Kind         string
	Payload      string
	AttemptCount int
	RunAt        time.Time
}

// Queue stores jobs and holds their handlers. Register and Schedule are for wiring only.
type Queue struct {
	db             *gorm.DB
	clock          clock.Clock
	logger         *slog.Logger
	handlers       map[string]func(context.Context, []byte) error
	recurringTasks []recurringTask
	// recurringMutex runs one task at a time, so that their locks cannot exhaust the connection pool.
	recurringMutex sync.Mutex
	// enqueued wakes the relay before its next poll.
	enqueued chan struct{}
}

// NewQueue returns a Queue.
func NewQueue(db *gorm.DB, clock clock.Clock, logger *slog.Logger) *Queue {
	return &Queue{
		db:       db,
		clock:    clock,
		logger:   logger,
		handlers: map[string]func(context.Context, []byte) error{},
		enqueued: make(chan struct{}, 1),
	}
}

// Register sets the handler of kind. A job runs at least once, so handle must be idempotent.
// An error is retried with backoff unless it wraps ErrPermanent.
func Register[Payload any](q *Queue, kind string, handle func(context.Context, Payload) error) {
	q.handlers[kind] = func(ctx context.Context, encodedPayload []byte) error {
		var payload Payload
		if err := json.Unmarshal(encodedPayload, &payload); err != nil {
			return fmt.Errorf("%w: decode payload: %w", ErrPermanent, err)
		}
		return handle(ctx, payload)
	}
}

// Enqueue stores a job that runs once tx has committed. payload is encoded as JSON.
func (q *Queue) Enqueue(tx *gorm.DB, kind string, payload any) error {
	encodedPayload, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode payload of %s job: %w", kind, err)
	}
	row := job{ID: uuid.Must(uuid.NewV7()), Kind: kind, Payload: string(encodedPayload), RunAt: q.clock.Now()}
	if err := tx.Create(&row).Error; err != nil {
		return fmt.Errorf("insert %s job: %w", kind, err)
	}
	database.AfterCommit(tx, q.wakeRelay)
	return nil
}

func (q *Queue) wakeRelay() {
	select {
	case q.enqueued <- struct{}{}:
	default:
	}
}

// RunDueJobs runs jobs in the calling goroutine, without Redis, until none is due.
// A job that fails is rescheduled and is not an error.
func (q *Queue) RunDueJobs(ctx context.Context) error {
	for {
		dueJobs, err := q.findDueJobs(ctx)
		if err != nil || len(dueJobs) == 0 {
			return err
		}
		for _, dueJob := range dueJobs {
			if err := q.runJob(ctx, dueJob.ID); err != nil {
				return err
			}
		}
	}
}

func (q *Queue) findDueJobs(ctx context.Context) ([]job, error) {
	var dueJobs []job
	err := q.db.WithContext(ctx).Select("id", "attempt_count").
		Where("run_at <= ?", q.clock.Now()).Order("run_at, id").Limit(batchSize).Find(&dueJobs).Error
	return dueJobs, err
}

const claimSQL = `UPDATE jobs SET attempt_count = attempt_count + 1, run_at = ? WHERE id = ? AND run_at <= ? RETURNING *`

// runJob makes one attempt, unless the job is finished, leased or not due. It returns only database errors.
func (q *Queue) runJob(ctx context.Context, jobID uuid.UUID) error {
	now := q.clock.Now()
	var claimedJob job
	claim := q.db.WithContext(ctx).Raw(claimSQL, now.Add(leaseDuration), jobID, now).Scan(&claimedJob)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	handlerError := q.callHandler(ctx, claimedJob)
	// The outcome is recorded during a shutdown too, or a finished job would run again.
	db := q.db.WithContext(context.WithoutCancel(ctx))
	if handlerError == nil {
		return db.Delete(&claimedJob).Error
	}
	logger := q.logger.With("jobId", jobID, "kind", claimedJob.Kind, "attemptCount", claimedJob.AttemptCount, "error", handlerError)
	if errors.Is(handlerError, ErrPermanent) || claimedJob.AttemptCount >= maxAttempts {
		logger.Error("job abandoned")
		return db.Delete(&claimedJob).Error
	}
	logger.Warn("job failed")
	return db.Model(&claimedJob).Update("run_at", q.clock.Now().Add(getRetryDelay(claimedJob.AttemptCount))).Error
}

func (q *Queue) callHandler(ctx context.Context, claimedJob job) error {
	handle, ok := q.handlers[claimedJob.Kind]
	if !ok {
		return fmt.Errorf("no handler is registered for kind %q", claimedJob.Kind)
	}
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	return handle(ctx, []byte(claimedJob.Payload))
}

func getRetryDelay(attemptCount int) time.Duration {
	const maxDoublings = 10
	return min(firstRetryDelay<<min(attemptCount-1, maxDoublings), maxRetryDelay)
}
