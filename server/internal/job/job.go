// Package job runs periodic work. cron fires on every replica and forgets missed runs, so each job
// ticks often, derives its due work from the database and claims it with locks.
package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

// Job is periodic work that is safe to repeat and to run on several replicas at once.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunOnce runs each of jobs in order, and returns their errors.
func RunOnce(ctx context.Context, jobs []Job) error {
	var errs []error
	for _, job := range jobs {
		if err := job.Run(ctx); err != nil {
			errs = append(errs, fmt.Errorf("run job %s: %w", job.Name, err))
		}
	}
	return errors.Join(errs...)
}

// RunPeriodically runs jobs at once and then at their intervals. It returns when ctx is done and no
// job is running.
func RunPeriodically(ctx context.Context, jobs []Job, logger *slog.Logger) {
	runAndLog := func(dueJobs ...Job) {
		if err := RunOnce(ctx, dueJobs); err != nil && ctx.Err() == nil {
			logger.ErrorContext(ctx, "job failed", "error", err)
		}
	}
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	// Recover is the inner wrapper, because SkipIfStillRunning never runs a job again after a panic.
	scheduler := cron.New(cron.WithLogger(cronLogger), cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range jobs {
		scheduler.Schedule(cron.Every(job.Interval), cron.FuncJob(func() { runAndLog(job) }))
	}
	runAndLog(jobs...)
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}
