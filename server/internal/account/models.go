// Package account handles sign-up, sign-in, sessions and the caller's own profile.
package account

import (
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
)

// User is a row of users.
type User struct {
	ID                  uuid.UUID
	Email               string
	IsEmailVerified     bool
	PasswordHash        string
	DisplayName         string
	Level               api.Level
	Role                api.Role
	PhotoURL            *string
	HomeLat             *float64
	HomeLng             *float64
	HomeName            *string
	CreatedAt           time.Time
	SuspendedAt         *time.Time
	DeletionRequestedAt *time.Time
}

// ToAPI returns the account as its owner sees it.
func (u User) ToAPI() api.User {
	response := api.User{
		ID:          u.ID,
		Email:       u.Email,
		DisplayName: u.DisplayName,
		Level:       u.Level,
		Role:        u.Role,
		PhotoURL:    api.ToNullable(u.PhotoURL),
		HomeLat:     api.ToNullable(u.HomeLat),
		HomeLng:     api.ToNullable(u.HomeLng),
		HomeName:    api.ToNullable(u.HomeName),
		CreatedAt:   u.CreatedAt,
	}
	if !u.IsEmailVerified {
		response.NeedsEmailVerification = new(true)
	}
	return response
}

// PublicUser is the part of a user that other people may see. Other models join it.
type PublicUser struct {
	ID                  uuid.UUID
	DisplayName         string
	Level               api.Level
	PhotoURL            *string
	SuspendedAt         *time.Time
	DeletionRequestedAt *time.Time
}

// TableName implements GORM's schema.Tabler.
func (PublicUser) TableName() string {
	return "users"
}

// ToAPI returns nil if u is nil or the account is suspended or deleted.
func (u *PublicUser) ToAPI() *api.PublicUser {
	if u == nil || u.SuspendedAt != nil || u.DeletionRequestedAt != nil {
		return nil
	}
	return &api.PublicUser{ID: u.ID, DisplayName: u.DisplayName, Level: u.Level, PhotoURL: api.ToNullable(u.PhotoURL)}
}

// Session is a row of sessions. A token is valid only while its row exists.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
	// HasChangedPassword is set if this session chose the current password.
	HasChangedPassword bool
}

// SignedSession is a new session's token and its user.
type SignedSession struct {
	Token string
	User  User
}

// ToAPI returns the session's response.
func (s SignedSession) ToAPI() api.Session {
	return api.Session{Token: s.Token, User: s.User.ToAPI()}
}
