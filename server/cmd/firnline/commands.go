package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"

	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/database"
	"firnline/internal/summits"
)

// importSummits adds the valid rows of the CSV file at path, and fails if any other row was refused.
func importSummits(ctx context.Context, db *gorm.DB, path string, output io.Writer) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	parsedSummits, rowErrors, err := summits.ParseCSV(file)
	if err != nil {
		return fmt.Errorf("read %s: %w", path, err)
	}
	addedCount, err := summits.NewService(db).Import(ctx, parsedSummits)
	if err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "%d added, %d already in the catalog and left unchanged, %d refused\n",
		addedCount, len(parsedSummits)-addedCount, len(rowErrors))
	for _, rowError := range rowErrors {
		err = errors.Join(err, rowError)
	}
	return err
}

func grantModerator(ctx context.Context, db *gorm.DB, email string, output io.Writer) error {
	db = db.WithContext(ctx)
	var user account.User
	if err := db.Scopes(account.WhereNotDeleted).Take(&user, "email = ?", account.NormalizeEmail(email)).Error; err != nil {
		return database.MapNotFound(err, fmt.Errorf("no account has the email %q: sign up in the app first", email))
	}
	if user.Role == api.RoleGuide {
		return fmt.Errorf("%s is a guide, and an account has one role: use another account", user.Email)
	}
	if err := account.SetRole(db, user.ID, api.RoleModerator); err != nil {
		return err
	}
	_, err := fmt.Fprintf(output, "%s is a moderator\n", user.Email)
	return err
}
