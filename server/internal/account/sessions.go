package account

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/apperror"
	"firnline/internal/auth"
	"firnline/internal/database"
)

const (
	// sessionLifetime is long because signing in again needs a network, which an expedition lacks.
	sessionLifetime = 365 * 24 * time.Hour
	tokenIssuer     = "firnline"
	tokenAudience   = "firnline-app"
)

// errDeleted wraps auth.ErrUnauthenticated.
var errDeleted = errors.Join(apperror.New(http.StatusUnauthorized, "account_deleted", "This account has been deleted."), auth.ErrUnauthenticated)

// LogOutHook runs after caller's session is deleted.
type LogOutHook func(ctx context.Context, caller auth.Caller)

// CreateSession stores a session for user and signs its token.
func (s *Service) CreateSession(ctx context.Context, user User) (SignedSession, error) {
	session := Session{ID: uuid.New(), UserID: user.ID, ExpiresAt: s.clock.Now().Add(sessionLifetime)}
	if err := s.db.WithContext(ctx).Create(&session).Error; err != nil {
		return SignedSession{}, fmt.Errorf("insert session: %w", err)
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   user.ID.String(),
		Issuer:    tokenIssuer,
		Audience:  jwt.ClaimStrings{tokenAudience},
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString([]byte(s.config.JWTSecret))
	if err != nil {
		return SignedSession{}, fmt.Errorf("sign token: %w", err)
	}
	return SignedSession{Token: token, User: user}, nil
}

// QueryActiveSessions selects the sessions of active users, joined with users.
func QueryActiveSessions(db *gorm.DB) *gorm.DB {
	return db.Table("sessions").Joins("JOIN users ON users.id = sessions.user_id").Scopes(WhereActive)
}

// Authenticate resolves a valid token with one query, or returns auth.ErrUnauthenticated.
// A database failure is a different error, so an outage signs nobody out.
func (s *Service) Authenticate(ctx context.Context, token string) (auth.Caller, error) {
	claims, err := s.parseToken(token)
	if err != nil {
		return auth.Caller{}, auth.ErrUnauthenticated
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return auth.Caller{}, auth.ErrUnauthenticated
	}
	caller := auth.Caller{SessionID: sessionID}
	err = QueryActiveSessions(s.db.WithContext(ctx)).Select("users.id AS user_id, users.role").
		Where("sessions.id = ?", sessionID).Take(&caller).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return auth.Caller{}, s.explainEndedSession(ctx, claims.Subject)
	}
	return caller, err
}

// IsSignedToken reports whether this server issued token and it has not expired. It makes no query.
func (s *Service) IsSignedToken(token string) bool {
	_, err := s.parseToken(token)
	return err == nil
}

// parseToken verifies token and returns its claims.
func (s *Service) parseToken(token string) (jwt.RegisteredClaims, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(s.config.JWTSecret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithAudience(tokenAudience),
		jwt.WithTimeFunc(s.clock.Now),
	)
	return claims, err
}

// explainEndedSession returns errDeleted if the account awaits its purge, so that a phone which
// missed the deletion erases its data. An unknown user may be a database fault, and does not count.
func (s *Service) explainEndedSession(ctx context.Context, userID string) error {
	isDeleted, err := database.Exists(s.db.WithContext(ctx).Model(&User{}).Where("id = ? AND deletion_requested_at IS NOT NULL", userID))
	switch {
	case err != nil:
		return err
	case isDeleted:
		return errDeleted
	default:
		return auth.ErrUnauthenticated
	}
}

// LogOut revokes caller's token.
func (s *Service) LogOut(ctx context.Context, caller auth.Caller) error {
	if err := s.db.WithContext(ctx).Delete(&Session{ID: caller.SessionID}).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	s.onLogOut(ctx, caller)
	return nil
}

// RevokeSessions revokes all tokens of a user.
func RevokeSessions(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Delete(&Session{}, "user_id = ?", userID).Error
}

// DeleteExpiredSessions removes the sessions whose tokens have expired.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	return s.db.WithContext(ctx).Delete(&Session{}, "expires_at <= ?", s.clock.Now()).Error
}
