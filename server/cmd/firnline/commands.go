package main

import (
	"context"
	"fmt"
	"io"

	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/database"
)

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
