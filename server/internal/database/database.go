// Package database connects to PostgreSQL and applies the embedded migrations.
package database

import (
	"context"
	"database/sql"
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
	"gorm.io/gorm/logger"

	"firnline/internal/clock"
	"firnline/internal/database/migrations"
)

const (
	connectTimeout = 5 * time.Second
	maxIdleTime    = 30 * time.Second
)

// Migrations holds the SQL files, under migrations/.
//
//go:embed migrations/*.sql
var Migrations embed.FS

// ForUpdate locks the selected rows against other writers without blocking foreign key checks.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: clause.CurrentTable}}

// Connect opens a pool of up to poolSize connections and checks that PostgreSQL answers.
func Connect(ctx context.Context, url string, poolSize int) (*sql.DB, error) {
	config, err := pgx.ParseConfig(url)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = connectTimeout
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(registerCodecs))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(maxIdleTime)
	if err := pool.PingContext(ctx); err != nil {
		err = fmt.Errorf("cannot connect to PostgreSQL at %s:%d (set by DATABASE_URL): %w", config.Host, config.Port, err)
		return nil, errors.Join(err, pool.Close())
	}
	return pool, nil
}

func registerCodecs(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	// A uuid.UUID reaches pgx as a string, which the binary format would have to parse again.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "uuid",
		OID:   pgtype.UUIDOID,
		Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}},
	})
	return nil
}

// NewGORM wraps pool, with transactions that support AfterCommit. GORM's logger is off because
// statements carry personal data; the request log reports errors.
func NewGORM(pool *sql.DB, clock clock.Clock) (*gorm.DB, error) {
	return gorm.Open(postgres.New(postgres.Config{Conn: hookedPool{pool}}), &gorm.Config{
		TranslateError:         true,
		SkipDefaultTransaction: true,
		NowFunc:                clock.Now,
		Logger:                 logger.Discard,
	})
}

// NewMigrationProvider returns the embedded migrations, which run under a lock so that instances can start together.
func NewMigrationProvider(pool *sql.DB) (*goose.Provider, error) {
	files, err := fs.Sub(Migrations, "migrations")
	if err != nil {
		return nil, err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, pool, files, goose.WithSessionLocker(locker),
		goose.WithGoMigrations(migrations.NewSummitCountryCodes()))
}

// Migrate applies pending migrations.
func Migrate(ctx context.Context, pool *sql.DB) error {
	provider, err := NewMigrationProvider(pool)
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// RequireMigrated returns an error if the database lacks a migration of this release.
func RequireMigrated(ctx context.Context, pool *sql.DB) error {
	provider, err := NewMigrationProvider(pool)
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read applied migrations: %w", err)
	}
	if hasPending {
		return errors.New("the database of DATABASE_URL has pending migrations: run `firnline migrate`")
	}
	return nil
}
