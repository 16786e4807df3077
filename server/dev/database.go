package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// invalidCatalogName is PostgreSQL's error code for a database that does not exist.
const invalidCatalogName = "3D000"

func connect(ctx context.Context, settings settings, databaseName string) (*pgx.Conn, error) {
	config := settings.databaseConfig.Copy()
	config.Database = databaseName
	config.ConnectTimeout = 5 * time.Second
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("cannot connect to PostgreSQL at %s:%d (set by DATABASE_URL): %w", config.Host, config.Port, err)
	}
	return connection, nil
}

// createDatabaseIfMissing reports whether it created the database.
func createDatabaseIfMissing(ctx context.Context, settings settings) (bool, error) {
	connection, err := connect(ctx, settings, settings.databaseConfig.Database)
	if err == nil {
		return false, connection.Close(ctx)
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); !ok || pgError.Code != invalidCatalogName {
		return false, err
	}
	return true, executeOnDatabase(ctx, settings, "CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'")
}

func dropDatabase(ctx context.Context, settings settings) error {
	return executeOnDatabase(ctx, settings, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// executeOnDatabase runs statementFormat, with the database's name for %s, from the maintenance database.
func executeOnDatabase(ctx context.Context, settings settings, statementFormat string) error {
	connection, err := connect(ctx, settings, "postgres")
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, fmt.Sprintf(statementFormat, pgx.Identifier{settings.databaseConfig.Database}.Sanitize()))
	return errors.Join(err, connection.Close(ctx))
}
