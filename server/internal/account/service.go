package account

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/database"
	"firnline/internal/ratelimit"
)

const emailTakenMessage = "An account with this email already exists."

var (
	// ErrNotFound answers an unknown or deleted account.
	ErrNotFound = apperror.NotFound("This account could not be found.")

	errInvalidEmail       = apperror.InvalidField("email", "Enter a valid email address.")
	errIncompleteHome     = apperror.InvalidField("homeLat", "A home area needs both a latitude and a longitude.")
	errInvalidCredentials = apperror.New(http.StatusUnauthorized, "invalid_credentials", "The email or password is incorrect.")
	errSuspended          = apperror.New(http.StatusForbidden, "account_suspended", "This account has been suspended.")
	errEmailTaken         = &apperror.Error{
		Status:  http.StatusConflict,
		Code:    "email_taken",
		Message: emailTakenMessage,
		Fields:  map[string]string{"email": emailTakenMessage},
	}
)

// The limits per IP address allow for many people who share one connection. The limit per
// email is looser than that per email and address, so a stranger cannot easily lock an account.
var (
	signUpsPerIP          = ratelimit.Rule{Name: "signup_ip", MaxAttempts: 500, Window: time.Hour}
	failuresPerIP         = ratelimit.Rule{Name: "login_ip", MaxAttempts: 300, Window: 15 * time.Minute}
	failuresPerEmailAndIP = ratelimit.Rule{Name: "login_email_ip", MaxAttempts: 10, Window: 15 * time.Minute}
	failuresPerEmail      = ratelimit.Rule{Name: "login_email", MaxAttempts: 100, Window: 15 * time.Minute}
)

// WithdrawFunc ends a user's sessions, sockets, upcoming outings and open bookings, in the
// transaction that deletes or suspends their account.
type WithdrawFunc func(tx *gorm.DB, userID uuid.UUID) error

// Config holds the secrets and costs of authentication.
type Config struct {
	JWTSecret  string
	BcryptCost int
}

// Service owns users and sessions.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	limiter  *ratelimit.Limiter
	config   Config
	onLogOut LogOutHook
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, limiter *ratelimit.Limiter, config Config, onLogOut LogOutHook) *Service {
	return &Service{db: db, clock: clock, limiter: limiter, config: config, onLogOut: onLogOut}
}

// NormalizeEmail returns the form in which addresses are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// SignUp creates a climber with a first session. It returns a 409 error if the email is taken.
func (s *Service) SignUp(ctx context.Context, clientIP string, request api.SignUpRequest) (SignedSession, error) {
	email := NormalizeEmail(request.Email)
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return SignedSession{}, errInvalidEmail
	}
	if err := s.limiter.Consume(ctx, signUpsPerIP, clientIP); err != nil {
		return SignedSession{}, err
	}
	passwordHash, err := s.HashPassword("password", request.Password)
	if err != nil {
		return SignedSession{}, err
	}
	user := User{
		ID:           uuid.New(),
		Email:        email,
		PasswordHash: passwordHash,
		DisplayName:  strings.TrimSpace(request.DisplayName),
		Level:        request.Level,
		Role:         api.RoleClimber,
	}
	err = s.db.WithContext(ctx).Create(&user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return SignedSession{}, errEmailTaken
	}
	if err != nil {
		return SignedSession{}, fmt.Errorf("insert user: %w", err)
	}
	return s.CreateSession(ctx, user)
}

// LogIn creates a session. Attempts are counted before the password check, so that
// concurrent guesses cannot exceed a limit, and refunded if the password is right.
func (s *Service) LogIn(ctx context.Context, clientIP string, request api.LogInRequest) (SignedSession, error) {
	email := NormalizeEmail(request.Email)
	limits := []struct {
		rule    ratelimit.Rule
		subject string
	}{
		{failuresPerEmailAndIP, email + " " + clientIP},
		{failuresPerIP, clientIP},
		{failuresPerEmail, email},
	}
	for _, limit := range limits {
		if err := s.limiter.Consume(ctx, limit.rule, limit.subject); err != nil {
			return SignedSession{}, err
		}
	}

	user, err := s.GetByEmail(ctx, email)
	if err != nil && !errors.Is(err, ErrNotFound) {
		return SignedSession{}, err
	}
	if !s.MatchPassword(user, request.Password) {
		return SignedSession{}, errInvalidCredentials
	}

	for _, limit := range limits {
		if err := s.limiter.Refund(ctx, limit.rule, limit.subject); err != nil {
			return SignedSession{}, err
		}
	}
	if user.SuspendedAt != nil {
		return SignedSession{}, errSuspended
	}
	return s.CreateSession(ctx, user)
}

// Get returns a user, or ErrNotFound.
func (s *Service) Get(ctx context.Context, userID uuid.UUID) (User, error) {
	var user User
	err := s.db.WithContext(ctx).Scopes(WhereNotDeleted).Take(&user, "id = ?", userID).Error
	return user, database.MapNotFound(err, ErrNotFound)
}

// GetByEmail returns a user, or ErrNotFound.
func (s *Service) GetByEmail(ctx context.Context, email string) (User, error) {
	var user User
	err := s.db.WithContext(ctx).Scopes(WhereNotDeleted).Take(&user, "email = ?", NormalizeEmail(email)).Error
	return user, database.MapNotFound(err, ErrNotFound)
}

// Update sets the fields in patch.
func (s *Service) Update(ctx context.Context, userID uuid.UUID, patch api.UserPatch) (User, error) {
	if patch.HomeLat.IsSpecified() != patch.HomeLng.IsSpecified() || patch.HomeLat.IsNull() != patch.HomeLng.IsNull() {
		return User{}, errIncompleteHome
	}
	changes := database.Changes{}
	database.SetTrimmedField(changes, "display_name", patch.DisplayName)
	database.SetField(changes, "level", patch.Level)
	database.SetNullableField(changes, "home_lat", roundCoordinate(patch.HomeLat))
	database.SetNullableField(changes, "home_lng", roundCoordinate(patch.HomeLng))
	database.SetNullableField(changes, "home_name", patch.HomeName)
	if err := s.db.WithContext(ctx).Model(&User{ID: userID}).Updates(changes).Error; err != nil {
		return User{}, fmt.Errorf("update user: %w", err)
	}
	return s.Get(ctx, userID)
}

// SetRole changes a user's role, with effect on their next request.
func SetRole(tx *gorm.DB, userID uuid.UUID, role api.Role) error {
	return tx.Model(&User{ID: userID}).Update("role", role).Error
}

// roundCoordinate keeps 2 decimals, about 1 km, so that no street address is stored.
func roundCoordinate(field nullable.Nullable[float64]) nullable.Nullable[float64] {
	if degrees := api.FromNullable(field); degrees != nil {
		return nullable.NewNullableWithValue(math.Round(*degrees*100) / 100)
	}
	return field
}
