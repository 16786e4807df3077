// Package migrations holds the migrations that SQL cannot express, beside the SQL files.
package migrations

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/pressly/goose/v3"

	"firnline/internal/geocode"
)

// NewSummitCountryCodes returns the migration that derives each summit's country from its position.
func NewSummitCountryCodes() *goose.Migration {
	return goose.NewGoMigration(103, &goose.GoFunc{RunTx: setSummitCountryCodes}, nil)
}

func setSummitCountryCodes(ctx context.Context, tx *sql.Tx) error {
	positions, err := readSummitPositions(ctx, tx)
	if err != nil {
		return fmt.Errorf("read summit positions: %w", err)
	}
	for id, position := range positions {
		location, err := geocode.Locate(position)
		if err != nil {
			return err
		}
		if _, err := tx.ExecContext(ctx, "UPDATE summits SET country_code = $1 WHERE id = $2", location.CountryCode, id); err != nil {
			return fmt.Errorf("set country_code of summit %s: %w", id, err)
		}
	}
	return nil
}

func readSummitPositions(ctx context.Context, tx *sql.Tx) (positions map[string]geocode.Position, err error) {
	rows, err := tx.QueryContext(ctx, "SELECT id, lat, lng FROM summits")
	if err != nil {
		return nil, err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	positions = map[string]geocode.Position{}
	for rows.Next() {
		var id string
		var position geocode.Position
		if err := rows.Scan(&id, &position.Lat, &position.Lng); err != nil {
			return nil, err
		}
		positions[id] = position
	}
	return positions, rows.Err()
}
