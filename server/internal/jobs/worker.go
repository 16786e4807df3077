package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	taskType          = "job"
	workerConcurrency = 4
	relayInterval     = time.Second
	taskCheckInterval = 200 * time.Millisecond
)

// Worker relays due jobs to asynq, runs them, and runs the recurring tasks.
type Worker struct {
	queue     *Queue
	queueName string
	client    *asynq.Client
	server    *asynq.Server
	loops     sync.WaitGroup
}

// NewWorker returns a Worker whose asynq queue is named queueName.
func NewWorker(queue *Queue, redisClient *redis.Client, queueName string) *Worker {
	return &Worker{
		queue:     queue,
		queueName: queueName,
		client:    asynq.NewClientFromRedisClient(redisClient),
		server: asynq.NewServerFromRedisClient(redisClient, asynq.Config{
			Concurrency:       workerConcurrency,
			Queues:            map[string]int{queueName: 1},
			TaskCheckInterval: taskCheckInterval,
			Logger:            asynqLogger{queue.logger.With("component", "asynq")},
			LogLevel:          asynq.WarnLevel,
		}),
	}
}

// Start returns at once, also when Redis is unreachable. Relay and scheduler run until ctx is cancelled.
func (w *Worker) Start(ctx context.Context) error {
	if err := w.server.Start(asynq.HandlerFunc(w.processTask)); err != nil {
		return fmt.Errorf("start asynq server: %w", err)
	}
	w.loops.Go(func() { w.runRelay(ctx) })
	w.loops.Go(func() { w.queue.runScheduler(ctx) })
	return nil
}

// Shutdown waits for running work. The context of Start must be cancelled first.
func (w *Worker) Shutdown(context.Context) error {
	w.loops.Wait()
	w.server.Shutdown()
	return nil
}

// processTask reports no error to asynq: the job's row decides on retries.
func (w *Worker) processTask(ctx context.Context, task *asynq.Task) error {
	jobID, err := uuid.ParseBytes(task.Payload())
	if err == nil {
		err = w.queue.runJob(ctx, jobID)
	}
	if err != nil {
		w.queue.logger.Error("cannot run job", "jobId", jobID, "error", err)
	}
	return nil
}

func (w *Worker) runRelay(ctx context.Context) {
	ticker := time.NewTicker(relayInterval)
	defer ticker.Stop()
	wasFailing := false
	for {
		err := w.relayDueJobs(ctx)
		if err != nil && !wasFailing && ctx.Err() == nil {
			w.queue.logger.Warn("cannot relay jobs; retrying", "error", err)
		}
		wasFailing = err != nil
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
		case <-w.queue.enqueued:
		}
	}
}

// relayDueJobs offers a job on every pass until a worker claims it, which restores the tasks
// of a flushed Redis. The task id makes asynq ignore one that it already holds.
func (w *Worker) relayDueJobs(ctx context.Context) error {
	dueJobs, err := w.queue.findDueJobs(ctx)
	if err != nil {
		return err
	}
	for _, dueJob := range dueJobs {
		task := asynq.NewTask(taskType, []byte(dueJob.ID.String()))
		taskID := fmt.Sprintf("%s:%d", dueJob.ID, dueJob.AttemptCount)
		_, err := w.client.EnqueueContext(ctx, task, asynq.Queue(w.queueName), asynq.TaskID(taskID))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return err
		}
	}
	return nil
}

// asynqLogger implements asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(values ...any) { l.logger.Debug(fmt.Sprint(values...)) }
func (l asynqLogger) Info(values ...any)  { l.logger.Info(fmt.Sprint(values...)) }
func (l asynqLogger) Warn(values ...any)  { l.logger.Warn(fmt.Sprint(values...)) }
func (l asynqLogger) Error(values ...any) { l.logger.Error(fmt.Sprint(values...)) }
func (l asynqLogger) Fatal(values ...any) { l.logger.Error(fmt.Sprint(values...)) }
