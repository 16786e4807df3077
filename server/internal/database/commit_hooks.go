package database

import (
	"context"
	"database/sql"

	"gorm.io/gorm"
)

// AfterCommit runs hook once tx has committed, and never if it rolls back.
// Outside a transaction it runs hook at once. The hook must not block.
func AfterCommit(tx *gorm.DB, hook func()) {
	if transaction, ok := tx.Statement.ConnPool.(*hookedTransaction); ok {
		transaction.hooks = append(transaction.hooks, hook)
		return
	}
	hook()
}

// hookedPool implements gorm.ConnPoolBeginner and gorm.GetDBConnector.
type hookedPool struct {
	*sql.DB
}

func (p hookedPool) BeginTx(ctx context.Context, options *sql.TxOptions) (gorm.ConnPool, error) {
	tx, err := p.DB.BeginTx(ctx, options)
	if err != nil {
		return nil, err
	}
	return &hookedTransaction{Tx: tx}, nil
}

func (p hookedPool) GetDBConn() (*sql.DB, error) {
	return p.DB, nil
}

type hookedTransaction struct {
	*sql.Tx
	hooks []func()
}

func (t *hookedTransaction) Commit() error {
	if err := t.Tx.Commit(); err != nil {
		return err
	}
	for _, hook := range t.hooks {
		hook()
	}
	return nil
}
