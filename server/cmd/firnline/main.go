// Command firnline is the production server and its administration commands.
package main

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"gorm.io/gorm"

	"firnline/internal/clock"
	"firnline/internal/database"
)

const usage = `usage: firnline COMMAND

  serve                   answer API requests
  migrate                 apply pending database migrations
  import-summits FILE     add the peaks of a GeoJSON, GeoNames or CSV file to the catalog
  grant-moderator EMAIL   make an existing account a moderator`

func main() {
	if err := run(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if len(arguments) == 0 {
		return errors.New(usage)
	}
	switch arguments[0] {
	case "serve":
		return serve(ctx)
	case "migrate":
		return migrate(ctx)
	case "import-summits":
		return runDatabaseCommand(ctx, importSummits, arguments[1:])
	case "grant-moderator":
		return runDatabaseCommand(ctx, grantModerator, arguments[1:])
	default:
		return errors.New(usage)
	}
}

// connectDatabase is for the commands that need no setting but DATABASE_URL.
func connectDatabase(ctx context.Context) (*sql.DB, error) {
	settings, err := env.ParseAs[DatabaseSettings]()
	if err != nil {
		return nil, err
	}
	return database.Connect(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
}

func migrate(ctx context.Context) error {
	pool, err := connectDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	return database.Migrate(ctx, pool)
}

// runDatabaseCommand runs a command that takes one argument.
func runDatabaseCommand(ctx context.Context, command func(context.Context, *gorm.DB, string, io.Writer) error, arguments []string) error {
	if len(arguments) != 1 {
		return errors.New(usage)
	}
	pool, err := connectDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	db, err := database.NewGORM(pool, clock.System{})
	if err != nil {
		return err
	}
	return command(ctx, db, arguments[0], os.Stdout)
}
