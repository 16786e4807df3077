// Package testkit runs the real server for tests: on a loopback port, with a database per
// test, a stopped clock, and every response checked against the contract.
package testkit

import (
	"cmp"
	"context"
	"log/slog"
	"net"
	"net/http"
	"os"
	"sync"
	"testing"
	"time"

	"github.com/peterldowns/pgtestdb"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"firnline/dev/fakes"
	"firnline/internal/app"
	"firnline/internal/assistant/knowledge"
	"firnline/internal/database"
)

const databasePoolSize = 6

// StartTime is what every test's clock reads until the test moves it.
var StartTime = time.Date(2027, time.July, 1, 8, 0, 0, 0, time.UTC)

// Option changes the configuration or dependencies before the server is built.
type Option func(*app.Config, *app.Dependencies)

// WithRealAssistant uses the production Responder. It trains first, because under the race detector
// that could outlast the first request's timeout.
func WithRealAssistant(_ *app.Config, dependencies *app.Dependencies) {
	knowledge.Load()
	dependencies.AssistantResponder = nil
}

// Server is a running instance. It stops when the test ends.
type Server struct {
	App   *app.App
	DB    *gorm.DB
	Clock *fakes.Clock
	// Mailbox is nil if an Option replaced the mail sender.
	Mailbox *fakes.Mailbox
	// Processor is nil if an Option replaced the payment processor.
	Processor *fakes.Processor
	// URL is the base address, such as http://127.0.0.1:41234.
	URL string
	// DatabaseURL is empty on a second instance.
	DatabaseURL string
	// ShutDown drains the instance as SIGTERM does.
	ShutDown func()

	t          testing.TB
	httpClient *http.Client
}

// NewServer starts a server on an empty database.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	return NewServerOnDatabase(t, createDatabase(t), options...)
}

// NewServerOnDatabase starts a server on a migrated database.
func NewServerOnDatabase(t testing.TB, databaseConfig *pgtestdb.Config, options ...Option) *Server {
	t.Helper()
	clock := fakes.NewClock(func() time.Time { return StartTime })

	pool, err := database.Connect(t.Context(), databaseConfig.URL(), databasePoolSize)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, pool.Close()) })
	db, err := database.NewGORM(pool, clock)
	require.NoError(t, err)

	redisOptions, err := redis.ParseURL(cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379"))
	require.NoError(t, err)
	redisClient := redis.NewClient(redisOptions)
	t.Cleanup(func() { assert.NoError(t, redisClient.Close()) })

	config := app.Config{
		JWTSecret:      "test-only-signing-secret-of-32-bytes",
		BcryptCost:     bcrypt.MinCost,
		PublicURL:      PublicURL,
		MediaDirectory: t.TempDir(),
		RedisNamespace: databaseConfig.Database,
	}
	dependencies := app.Dependencies{
		DB:                 db,
		Redis:              redisClient,
		Clock:              clock,
		MailSender:         &fakes.Mailbox{},
		PaymentProcessor:   fakes.NewProcessor(),
		AssistantResponder: fakes.Responder{},
		Logger:             slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
	for _, option := range options {
		option(&config, &dependencies)
	}
	server := startInstance(t, config, dependencies, clock)
	server.DatabaseURL = databaseConfig.URL()
	return server
}

// StartSecondInstance starts another server with the same database, Redis namespace and clock.
func (s *Server) StartSecondInstance() *Server {
	s.t.Helper()
	return startInstance(s.t, s.App.Config, s.App.Dependencies, s.Clock)
}

func startInstance(t testing.TB, config app.Config, dependencies app.Dependencies, clock *fakes.Clock) *Server {
	t.Helper()
	application, err := app.New(config, dependencies)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, stop := context.WithCancel(context.Background())
	serveResult := make(chan error, 1)
	go func() { serveResult <- application.Serve(ctx, listener) }()
	httpClient := &http.Client{Transport: &http.Transport{}, Timeout: time.Minute}
	shutDown := sync.OnceFunc(func() {
		httpClient.CloseIdleConnections()
		stop()
		assert.NoError(t, <-serveResult)
	})
	t.Cleanup(shutDown)
	mailbox, _ := dependencies.MailSender.(*fakes.Mailbox)
	processor, _ := dependencies.PaymentProcessor.(*fakes.Processor)
	return &Server{
		App:        application,
		DB:         application.DB,
		Mailbox:    mailbox,
		Processor:  processor,
		ShutDown:   shutDown,
		Clock:      clock,
		URL:        "http://" + listener.Addr().String(),
		t:          t,
		httpClient: httpClient,
	}
}
