// Package jobs runs background work through asynq.
//
// A job has no payload: it finds its due rows in PostgreSQL, under row locks, and is idempotent.
// So a lost, late or repeated run changes no result, and losing Redis loses no data.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount    = 4
	runTimeout     = 5 * time.Minute
	enqueueTimeout = 2 * time.Second
	pollInterval   = 250 * time.Millisecond
)

// Job is one kind of background work.
type Job struct {
	Name string
	// Interval is the time between scheduled runs. The next run is also the retry of a failed one.
	Interval time.Duration
	Run      func(ctx context.Context) error
}

type registeredJob struct {
	Job
	isTriggerPending atomic.Bool
}

// Runner schedules and executes the registered jobs.
type Runner struct {
	redisClient redis.UniversalClient
	client      *asynq.Client
	queue       string
	logger      *slog.Logger
	jobsByName  map[string]*registeredJob
	isRunning   atomic.Bool
}

// NewRunner returns a Runner that uses the asynq queue named queue.
func NewRunner(redisClient redis.UniversalClient, queue string, logger *slog.Logger) *Runner {
	return &Runner{
		redisClient: redisClient,
		client:      asynq.NewClientFromRedisClient(redisClient),
		queue:       queue,
		logger:      logger,
		jobsByName:  map[string]*registeredJob{},
	}
}

// Register adds job. Call it only during start-up.
func (r *Runner) Register(job Job) { r.jobsByName[job.Name] = &registeredJob{Job: job} }

// Trigger asks for a run of the job named name soon, without blocking. A burst of triggers becomes
// one run. If Redis is down, the failure is logged and a scheduled run does the work later.
func (r *Runner) Trigger(name string) {
	job := r.jobsByName[name]
	if !r.isRunning.Load() || job.isTriggerPending.Swap(true) {
		return
	}
	time.AfterFunc(pollInterval, func() {
		job.isTriggerPending.Store(false)
		ctx, cancel := context.WithTimeout(context.Background(), enqueueTimeout)
		defer cancel()
		if _, err := r.client.EnqueueContext(ctx, r.newTask(name)); err != nil {
			r.logger.Warn("enqueue job failed", "job", name, "error", err)
		}
	})
}

// Execute runs the job named name in the calling goroutine.
func (r *Runner) Execute(ctx context.Context, name string) error {
	job, ok := r.jobsByName[name]
	if !ok {
		return fmt.Errorf("job %q is not registered", name)
	}
	return job.Run(ctx)
}

// Run schedules and executes jobs until ctx ends. Each job also runs once at the start.
func (r *Runner) Run(ctx context.Context) error {
	scheduler := asynq.NewSchedulerFromRedisClient(r.redisClient, &asynq.SchedulerOpts{
		Logger:   asynqLogger{r.logger},
		LogLevel: asynq.FatalLevel,
		PostEnqueueFunc: func(_ *asynq.TaskInfo, err error) {
			if err != nil {
				r.logger.Warn("enqueue scheduled job failed", "error", err)
			}
		},
	})
	for name, job := range r.jobsByName {
		if _, err := scheduler.Register("@every "+job.Interval.String(), r.newTask(name)); err != nil {
			return fmt.Errorf("schedule job %q: %w", name, err)
		}
	}
	server := asynq.NewServerFromRedisClient(r.redisClient, asynq.Config{
		Concurrency:       workerCount,
		Queues:            map[string]int{r.queue: 1},
		TaskCheckInterval: pollInterval,
		Logger:            asynqLogger{r.logger},
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(asynq.HandlerFunc(r.handleTask)); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	r.isRunning.Store(true)
	defer r.isRunning.Store(false)
	for name := range r.jobsByName {
		r.Trigger(name)
	}
	<-ctx.Done()
	return nil
}

func (r *Runner) newTask(name string) *asynq.Task {
	return asynq.NewTask(name, nil, asynq.Queue(r.queue), asynq.MaxRetry(0), asynq.Timeout(runTimeout))
}

// handleTask reports success to asynq in every case, because the next scheduled run is the retry.
func (r *Runner) handleTask(ctx context.Context, task *asynq.Task) error {
	if err := r.Execute(ctx, task.Type()); err != nil {
		r.logger.Error("job failed", "job", task.Type(), "error", err)
	}
	return nil
}
