// Command dev runs the development server: fakes in place of external services, an
// adjustable clock, and a database that is created and seeded when missing.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"
	"github.com/redis/go-redis/v9"
	"golang.org/x/crypto/bcrypt"

	"firnline/dev/fakes"
	"firnline/internal/app"
	"firnline/internal/clock"
	"firnline/internal/database"
	"firnline/internal/legal"
	"firnline/internal/pages"
)

const databasePoolSize = 16

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	shouldDropDatabase := flag.Bool("drop-database", false, "drop the database of DATABASE_URL and exit")
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := loadSettings()
	if err != nil {
		return err
	}
	if *shouldDropDatabase {
		return errors.Join(dropDatabase(ctx, settings), os.RemoveAll(settings.getDefaultMediaDirectory()))
	}
	return serve(ctx, settings)
}

func serve(ctx context.Context, settings settings) error {
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	app.SetRedisLogger(logger)
	devClock := fakes.NewClock(clock.System{}.Now)

	isNewDatabase, err := createDatabaseIfMissing(ctx, settings)
	if err != nil {
		return err
	}
	pool, err := database.Connect(ctx, settings.DatabaseURL, databasePoolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.Migrate(ctx, pool); err != nil {
		return err
	}
	db, err := database.NewGORM(pool, devClock)
	if err != nil {
		return err
	}

	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisClient := redis.NewClient(redisOptions)
	defer redisClient.Close()
	if err := redisClient.Ping(ctx).Err(); err != nil {
		logger.Warn("cannot connect to Redis (set by REDIS_URL); jobs and live updates wait for it", "address", redisOptions.Addr)
	}

	// With PORT=0 the system chooses the port, which the public URL needs.
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(settings.Host, settings.Port))
	if err != nil {
		return fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	defer listener.Close()
	serverURL := "http://" + listener.Addr().String()

	config := app.Config{
		JWTSecret:      "development-only-signing-secret",
		BcryptCost:     bcrypt.MinCost,
		PublicURL:      pages.PublicURL(cmp.Or(settings.PublicURL, serverURL)),
		MediaDirectory: settings.MediaDirectory,
		RedisNamespace: settings.databaseConfig.Database,
		Operator:       legal.Operator{Name: "Firnline Development", SupportEmail: "support@example.com"},
		RunsWorker:     true,
	}
	mailbox := &fakes.Mailbox{}
	dependencies := app.Dependencies{
		DB:         db,
		Redis:      redisClient,
		Clock:      devClock,
		Logger:     logger,
		MailSender: mailbox,
		// The browser preview is served from another origin.
		Middleware: []fiber.Handler{cors.New(cors.Config{ExposeHeaders: []string{fiber.HeaderRetryAfter, fiber.HeaderETag}, MaxAge: 3600})},
	}
	if settings.HasCardProcessor {
		dependencies.PaymentProcessor = fakes.NewProcessor()
	}

	if err := seedIfEmpty(ctx, config, dependencies, devClock, settings.repositoryDirectory); err != nil {
		if isNewDatabase {
			// A partial seed would pass for a complete one at the next start.
			err = errors.Join(err, dropDatabase(context.WithoutCancel(ctx), settings))
		}
		return fmt.Errorf("seed database: %w", err)
	}

	application, err := app.New(config, dependencies)
	if err != nil {
		return err
	}
	devRouter := newDevRouter(application)
	registerClockRoute(devRouter, devClock, application.Jobs)
	registerMailRoute(devRouter, mailbox)
	registerVerificationRoute(devRouter, application)

	logger.Info("listening", "url", serverURL)
	return application.Serve(ctx, listener)
}
