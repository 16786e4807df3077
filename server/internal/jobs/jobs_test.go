package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/jobs"
)

const waitTimeout = 30 * time.Second

type fixture struct {
	t      *testing.T
	server *testkit.Server
	queue  *jobs.Queue
	// attempts receives a value for each call of the handler.
	attempts chan struct{}
}

// newFixture enqueues one job, whose attempts return results in order and then succeed.
func newFixture(t *testing.T, results ...error) fixture {
	t.Parallel()
	server := testkit.NewServer(t)
	f := fixture{t, server, jobs.NewQueue(server.DB, server.Clock, slog.New(slog.DiscardHandler)), make(chan struct{}, 10)}
	jobs.Register(f.queue, "test", func(context.Context, string) error {
		f.attempts <- struct{}{}
		if len(results) == 0 {
			return nil
		}
		result := results[0]
		results = results[1:]
		return result
	})
	require.NoError(t, f.queue.Enqueue(server.DB, "test", "payload"))
	return f
}

func (f fixture) runDueJobsAfter(delay time.Duration) {
	f.server.Clock.Advance(delay)
	require.NoError(f.t, f.queue.RunDueJobs(f.t.Context()))
}

func TestSuccessfulJobRunsOnce(t *testing.T) {
	f := newFixture(t)

	f.runDueJobsAfter(0)
	f.runDueJobsAfter(time.Hour)

	assert.Len(t, f.attempts, 1)
}

func TestFailedJobIsRetriedAfterADelay(t *testing.T) {
	f := newFixture(t, errors.New("temporary"))

	f.runDueJobsAfter(0)
	f.runDueJobsAfter(time.Second)
	assert.Len(t, f.attempts, 1)

	f.runDueJobsAfter(time.Second)
	assert.Len(t, f.attempts, 2)
}

func TestPermanentFailureIsNotRetried(t *testing.T) {
	f := newFixture(t, jobs.ErrPermanent)

	f.runDueJobsAfter(0)
	f.runDueJobsAfter(time.Hour)

	assert.Len(t, f.attempts, 1)
}

func TestWorkerRunsRecurringTasksAtStart(t *testing.T) {
	f := newFixture(t)
	runs := make(chan struct{}, 1)
	f.queue.Schedule("test", time.Hour, func(context.Context) error {
		runs <- struct{}{}
		return nil
	})

	f.startWorker()

	require.Eventually(t, func() bool { return len(runs) == 1 }, waitTimeout, 10*time.Millisecond)
}

func TestConcurrentTaskRunsWhileAnotherTaskHangs(t *testing.T) {
	f := newFixture(t)
	var isHanging, hasRunMeanwhile atomic.Bool
	f.queue.Schedule("hanging", time.Hour, func(ctx context.Context) error {
		isHanging.Store(true)
		<-ctx.Done()
		return nil
	})
	f.queue.ScheduleConcurrent("concurrent", time.Second, func(context.Context) error {
		hasRunMeanwhile.Store(isHanging.Load())
		return nil
	})

	f.startWorker()

	require.Eventually(t, hasRunMeanwhile.Load, waitTimeout, 10*time.Millisecond)
}

func (f fixture) startWorker() {
	worker := jobs.NewWorker(f.queue, f.server.App.Redis, f.server.App.Config.RedisNamespace)
	require.NoError(f.t, worker.Start(f.t.Context()))
	f.t.Cleanup(func() { assert.NoError(f.t, worker.Shutdown(context.Background())) })
}

func TestJobSurvivesTheLossOfItsRedisKeys(t *testing.T) {
	f := newFixture(t)
	redisClient := f.server.App.Redis
	keyPrefix := "asynq:{" + f.server.App.Config.RedisNamespace + "}:"
	// A paused queue holds the relayed task. Deleting the queue's keys also ends the pause.
	require.NoError(t, redisClient.Set(t.Context(), keyPrefix+"paused", 1, time.Minute).Err())
	f.startWorker()
	require.Eventually(t, func() bool { return redisClient.LLen(t.Context(), keyPrefix+"pending").Val() == 1 }, waitTimeout, 10*time.Millisecond)

	require.NoError(t, redisClient.Del(t.Context(), redisClient.Keys(t.Context(), keyPrefix+"*").Val()...).Err())

	require.Eventually(t, func() bool { return len(f.attempts) == 1 }, waitTimeout, 10*time.Millisecond)
}
