// Package application wires the infrastructure and the features into one server.
package application

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/redis/go-redis/v9"
	"golang.org/x/sync/errgroup"

	"shiftyard/server/internal/access"
	"shiftyard/server/internal/accesstoken"
	"shiftyard/server/internal/database"
	"shiftyard/server/internal/encryption"
	"shiftyard/server/internal/feature"
	"shiftyard/server/internal/httpserver"
	"shiftyard/server/internal/jobs"
	"shiftyard/server/internal/live"
	"shiftyard/server/internal/mail"
	"shiftyard/server/internal/push"
)

// Options holds the settings and the adapters that an entry point passes in.
type Options struct {
	DatabaseURL            string
	DatabaseMaxConnections int
	RedisURL               string
	JWTSecret              string
	DataEncryptionKey      []byte
	TrustedProxies         []string
	Middleware             []gin.HandlerFunc
	Clock                  access.Clock
	// MailSender is nil if SMTP is not configured.
	MailSender mail.Sender
	// NewPushGateway is called once, with the channels that the application has set up.
	NewPushGateway func(push.Channels) push.Gateway
	Logger         *slog.Logger
}

// Application is a server that is connected and migrated, but not yet listening.
type Application struct {
	feature.Dependencies
	Handler     http.Handler
	redisClient *redis.Client
}

// New connects to PostgreSQL and applies the migrations. It does not need Redis to be up.
func New(ctx context.Context, options Options) (*Application, error) {
	redisOptions, err := redis.ParseURL(options.RedisURL)
	if err != nil {
		return nil, errors.New("REDIS_URL must be a redis:// or rediss:// URL")
	}
	redisOptions.ContextTimeoutEnabled = true
	store, err := database.Open(ctx, options.DatabaseURL, options.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	application := &Application{
		Dependencies: feature.Dependencies{Store: store, Clock: options.Clock, Logger: options.Logger},
		redisClient:  redis.NewClient(redisOptions),
	}
	if err := application.wireDependencies(ctx, options); err != nil {
		return nil, errors.Join(err, application.Close())
	}
	return application, nil
}

func (a *Application) wireDependencies(ctx context.Context, options Options) (err error) {
	if a.Cipher, err = encryption.NewCipher(options.DataEncryptionKey); err != nil {
		return fmt.Errorf("read DATA_ENCRYPTION_KEY: %w", err)
	}
	if a.Authority, err = accesstoken.NewAuthority(options.JWTSecret, a.Store, a.Clock); err != nil {
		return err
	}
	if err := a.Store.Migrate(ctx); err != nil {
		return err
	}
	// The queue and the channel carry the database's name, so deployments can share one Redis.
	databaseName, err := a.Store.GetName(ctx)
	if err != nil {
		return fmt.Errorf("read database name: %w", err)
	}
	a.Jobs = jobs.NewRunner(a.redisClient, databaseName, a.Logger)
	a.Hub = live.NewHub(a.Authority, a.redisClient, databaseName+":live", a.Logger)
	a.Store.AddChangeListener(a.Hub.AnnounceChanges)
	a.Outbox = mail.NewOutbox(a.Store, a.Cipher, a.Clock, a.Jobs, options.MailSender)
	a.PushGateway = options.NewPushGateway(push.Channels{Store: a.Store, Cipher: a.Cipher, Hub: a.Hub, Outbox: a.Outbox})
	a.Handler, err = httpserver.NewRouter(httpserver.RouterOptions{
		Operations:     newOperations(a.Dependencies),
		WebSocket:      a.Hub,
		Authority:      a.Authority,
		Clock:          a.Clock,
		Logger:         a.Logger,
		TrustedProxies: options.TrustedProxies,
		Middleware:     options.Middleware,
	})
	return err
}

// Run serves HTTP, live updates and jobs until ctx ends or one of them fails.
func (a *Application) Run(ctx context.Context, endpoint httpserver.Endpoint) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return httpserver.Serve(ctx, endpoint, a.Handler) })
	group.Go(func() error { return a.Jobs.Run(ctx) })
	group.Go(func() error {
		a.Hub.Run(ctx)
		return nil
	})
	return group.Wait()
}

// Close releases the connections to PostgreSQL and Redis.
func (a *Application) Close() error { return errors.Join(a.Store.Close(), a.redisClient.Close()) }
