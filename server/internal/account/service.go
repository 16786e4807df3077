package account

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/clock"
	"firnline/internal/database"
	"firnline/internal/mail"
	"firnline/internal/ratelimit"
)

// logInTimeout replaces the request's timeout, so that a burst of sign-ins can wait for bcrypt.
const logInTimeout = time.Minute

var (
	// ErrNotFound answers an unknown or deleted account.
	ErrNotFound = apperror.NotFound("This account could not be found.")

	errIncompleteHome = apperror.InvalidField("homeLat", "A home area needs both a latitude and a longitude.")
	errSuspended      = apperror.New(http.StatusForbidden, "account_suspended", "This account has been suspended.")

	// signUpsPerIP allows for many people who share one connection.
	signUpsPerIP = ratelimit.Rule{Name: "signup_ip", MaxAttempts: 500, Window: time.Hour}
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
	codes    *CodeStore
	outbox   *mail.Outbox
	config   Config
	onLogOut LogOutHook
	// hashSemaphore bounds the concurrent bcrypt work.
	hashSemaphore *semaphore.Weighted
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, limiter *ratelimit.Limiter, codes *CodeStore, outbox *mail.Outbox, config Config, onLogOut LogOutHook) *Service {
	return &Service{
		db: db, clock: clock, limiter: limiter, codes: codes, outbox: outbox,
		config: config, onLogOut: onLogOut, hashSemaphore: newHashSemaphore(),
	}
}

// SignUp creates a climber with a first session, and mails the code that verifies their address.
func (s *Service) SignUp(ctx context.Context, clientIP string, request api.SignUpRequest) (SignedSession, error) {
	if err := s.limiter.Consume(ctx, signUpsPerIP, clientIP); err != nil {
		return SignedSession{}, err
	}
	user, err := s.CreateUser(ctx, request)
	if err != nil {
		return SignedSession{}, err
	}
	// An address that has had its limit of codes still signs up, and can ask for one later.
	if err := s.RequestVerificationCode(ctx, user.ID); err != nil && !ratelimit.IsExceeded(err) {
		return SignedSession{}, err
	}
	return s.CreateSession(ctx, user)
}

// CreateUser stores an unverified climber. It returns a 409 error if the email is taken.
func (s *Service) CreateUser(ctx context.Context, request api.SignUpRequest) (User, error) {
	email, err := parseEmail(request.Email)
	if err != nil {
		return User{}, err
	}
	displayName, err := ParseName("displayName", request.DisplayName)
	if err != nil {
		return User{}, err
	}
	passwordHash, err := s.HashPassword(ctx, "password", request.Password)
	if err != nil {
		return User{}, err
	}
	user := User{
		ID:           uuid.New(),
		Email:        email,
		PasswordHash: passwordHash,
		DisplayName:  displayName,
		Level:        request.Level,
		Role:         api.RoleClimber,
	}
	err = s.db.WithContext(ctx).Create(&user).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return User{}, errEmailTaken
	}
	if err != nil {
		return User{}, fmt.Errorf("insert user: %w", err)
	}
	return user, nil
}

// LogIn creates a session. It returns the errors of VerifyCredentials, and a 403 error for a suspended account.
func (s *Service) LogIn(ctx context.Context, clientIP string, request api.LogInRequest) (SignedSession, error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), logInTimeout)
	defer cancel()
	user, err := s.VerifyCredentials(ctx, clientIP, request.Email, request.Password)
	if err != nil {
		return SignedSession{}, err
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
	if patch.DisplayName != nil {
		displayName, err := ParseName("displayName", *patch.DisplayName)
		if err != nil {
			return User{}, err
		}
		changes["display_name"] = displayName
	}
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
