package testkit

import (
	"cmp"
	"context"
	"crypto/sha256"
	"database/sql"
	"encoding/hex"
	"io/fs"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/stretchr/testify/require"

	"firnline/internal/database"
)

const defaultDatabaseURL = "postgres://localhost:5432/postgres?sslmode=disable"

// createDatabase clones a migrated template on the server of DATABASE_URL, whose own database
// is not touched. The clone is dropped if the test passes.
func createDatabase(t testing.TB) *pgtestdb.Config {
	t.Helper()
	return cloneTemplate(t, migrator{})
}

// CreateUnmigratedDatabase creates a database without tables, for NewServerOnDatabase.
func CreateUnmigratedDatabase(t testing.TB) *pgtestdb.Config {
	t.Helper()
	return cloneTemplate(t, pgtestdb.NoopMigrator{})
}

func cloneTemplate(t testing.TB, templateMigrator pgtestdb.Migrator) *pgtestdb.Config {
	t.Helper()
	config, err := pgx.ParseConfig(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err)
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      config.Host,
		Port:                      strconv.Itoa(int(config.Port)),
		User:                      url.PathEscape(config.User),
		Password:                  url.QueryEscape(config.Password),
		Database:                  "postgres",
		Options:                   "sslmode=disable",
		ForceTerminateConnections: true,
	}, templateMigrator)
}

// migrator implements pgtestdb.Migrator.
type migrator struct{}

func (migrator) Hash() (string, error) {
	paths, err := fs.Glob(database.Migrations, "migrations/*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, path := range paths {
		content, err := database.Migrations.ReadFile(path)
		if err != nil {
			return "", err
		}
		hash.Write([]byte(path))
		hash.Write(content)
	}
	return hex.EncodeToString(hash.Sum(nil)), nil
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return database.Migrate(ctx, pool)
}
