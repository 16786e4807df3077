package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
	"gorm.io/gorm"
)

type recurringTask struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
	// isConcurrent exempts the task from recurringMutex and the advisory lock.
	isConcurrent bool
}

// Schedule registers work that every instance runs at start and then at interval, never two at
// once. run must derive what is due from the database, because a missed run is not made up.
func (q *Queue) Schedule(name string, interval time.Duration, run func(context.Context) error) {
	q.recurringTasks = append(q.recurringTasks, recurringTask{name: name, interval: interval, run: run})
}

// ScheduleConcurrent is Schedule for work with a deadline, which waits for no other task or
// instance. run must lock or lease its own rows.
func (q *Queue) ScheduleConcurrent(name string, interval time.Duration, run func(context.Context) error) {
	q.recurringTasks = append(q.recurringTasks, recurringTask{name: name, interval: interval, run: run, isConcurrent: true})
}

// RunAll runs every recurring task and then the due jobs, in the calling goroutine.
func (q *Queue) RunAll(ctx context.Context) error {
	var errs []error
	for _, task := range q.recurringTasks {
		errs = append(errs, q.runRecurringTask(ctx, task))
	}
	return errors.Join(append(errs, q.RunDueJobs(ctx))...)
}

func (q *Queue) runRecurringTask(ctx context.Context, task recurringTask) error {
	var err error
	if task.isConcurrent {
		err = task.run(ctx)
	} else {
		err = q.runExclusiveTask(ctx, task)
	}
	if err != nil {
		return fmt.Errorf("run recurring task %s: %w", task.name, err)
	}
	return nil
}

// runExclusiveTask excludes other instances with an advisory lock, which the transaction scopes.
func (q *Queue) runExclusiveTask(ctx context.Context, task recurringTask) error {
	q.recurringMutex.Lock()
	defer q.recurringMutex.Unlock()
	return q.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext(?))", "recurring:"+task.name).Error; err != nil {
			return err
		}
		return task.run(ctx)
	})
}

// runScheduler blocks until ctx is cancelled and the running tasks have returned.
func (q *Queue) runScheduler(ctx context.Context) {
	logger := cron.PrintfLogger(slog.NewLogLogger(q.logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	for _, task := range q.recurringTasks {
		scheduler.Schedule(cron.Every(task.interval), cron.FuncJob(func() {
			if err := q.runRecurringTask(ctx, task); err != nil && ctx.Err() == nil {
				q.logger.Error("recurring task failed", "error", err)
			}
		}))
	}
	var firstRuns sync.WaitGroup
	for _, entry := range scheduler.Entries() {
		firstRuns.Go(entry.WrappedJob.Run)
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	firstRuns.Wait()
}
