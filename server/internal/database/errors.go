package database

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

var transientStatePrefixes = []string{
	"08",    // connection_exception
	"25006", // read_only_sql_transaction, from a former primary after a failover
	"40",    // transaction_rollback, which includes deadlock_detected
	"53",    // insufficient_resources
	"55P03", // lock_not_available
	"57",    // operator_intervention, which includes shutdowns and statement timeouts
}

var transientErrors = []error{
	context.DeadlineExceeded,
	// database/sql cancels and rolls back a transaction whose deadline has passed.
	context.Canceled,
	sql.ErrTxDone,
	driver.ErrBadConn,
	pgconn.ErrConnClosed,
	io.ErrUnexpectedEOF,
}

// IsTransient reports whether err is an outage, a timeout or a conflict between transactions,
// after which the same request can succeed.
func IsTransient(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return true
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return isStalePlan(pgError) ||
			slices.ContainsFunc(transientStatePrefixes, func(prefix string) bool { return strings.HasPrefix(pgError.Code, prefix) })
	}
	return slices.ContainsFunc(transientErrors, func(target error) bool { return errors.Is(err, target) })
}

// isStalePlan reports a prepared statement whose table gained a column. pgx then prepares it again.
// Other errors share its code, feature_not_supported, and the message depends on the locale.
func isStalePlan(pgError *pgconn.PgError) bool {
	return pgError.Code == "0A000" && pgError.Routine == "RevalidateCachedQuery"
}

// MapNotFound returns notFoundError if err reports a missing row, and err otherwise.
func MapNotFound(err, notFoundError error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, sql.ErrNoRows) {
		return notFoundError
	}
	return err
}
