package participation

import (
	"context"
	"crypto/rand"
	"errors"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/apperror"
	"firnline/internal/auth"
	"firnline/internal/database"
	"firnline/internal/outings"
	"firnline/internal/ratelimit"
)

// codeLength characters of base32 carry 50 random bits.
const codeLength = 10

var (
	errUnknownCode = apperror.InvalidField("code", "This code doesn't open an outing. Check it, or ask the organizer for a new one.")

	userCodeRule    = ratelimit.Rule{Name: "invitation-code-user", MaxAttempts: 10, Window: 15 * time.Minute}
	addressCodeRule = ratelimit.Rule{Name: "invitation-code-address", MaxAttempts: 300, Window: 15 * time.Minute}

	// Base32 has no 0, 1 or 8, so these digits can only be misread letters.
	lookalikeReplacer = strings.NewReplacer("0", "O", "1", "I", "8", "B")
)

// CreateInvitation gives the outing a code, unless it has one.
func (s *Service) CreateInvitation(ctx context.Context, organizerID, outingID uuid.UUID) (outings.View, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		detail, err := outings.LockAsOrganizer(tx, organizerID, outingID)
		if err != nil || detail.InvitationCode != nil {
			return err
		}
		if err := s.requireJoinable(detail.Outing); err != nil {
			return err
		}
		return tx.Model(&detail.Outing).Update("invitation_code", rand.Text()[:codeLength]).Error
	})
	if err != nil {
		return outings.View{}, err
	}
	return s.outings.Get(ctx, organizerID, outingID)
}

// RevokeInvitation removes the outing's code.
func (s *Service) RevokeInvitation(ctx context.Context, organizerID, outingID uuid.UUID) (outings.View, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		detail, err := outings.LockAsOrganizer(tx, organizerID, outingID)
		if err != nil {
			return err
		}
		return tx.Model(&detail.Outing).Update("invitation_code", nil).Error
	})
	if err != nil {
		return outings.View{}, err
	}
	return s.outings.Get(ctx, organizerID, outingID)
}

// RedeemInvitation asks to join the outing that has code. It returns a 422 error for an
// unknown code, and a 429 error after too many of those.
func (s *Service) RedeemInvitation(ctx context.Context, userID uuid.UUID, code string) (outings.View, error) {
	if err := s.limiter.Consume(ctx, userCodeRule, userID.String()); err != nil {
		return outings.View{}, err
	}
	if err := s.limiter.Consume(ctx, addressCodeRule, auth.GetClientIP(ctx)); err != nil {
		return outings.View{}, err
	}
	var outing outings.Outing
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUser(tx, userID); err != nil {
			return err
		}
		if err := tx.Clauses(database.ForUpdate).Take(&outing, "invitation_code = ?", normalizeCode(code)).Error; err != nil {
			return database.MapNotFound(err, errUnknownCode)
		}
		status, err := outings.FindParticipationStatus(tx, outing.ID, userID)
		if err != nil {
			return err
		}
		return s.addRequest(tx, outing, userID, status)
	})
	if !errors.Is(err, errUnknownCode) {
		err = errors.Join(err, s.limiter.Refund(ctx, userCodeRule, userID.String()), s.limiter.Refund(ctx, addressCodeRule, auth.GetClientIP(ctx)))
	}
	if err != nil {
		return outings.View{}, err
	}
	return s.outings.Get(ctx, userID, outing.ID)
}

// normalizeCode keeps the letters and digits of code, in upper case.
func normalizeCode(code string) string {
	groups := strings.FieldsFunc(code, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	return lookalikeReplacer.Replace(strings.ToUpper(strings.Join(groups, "")))
}
