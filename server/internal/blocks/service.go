// Package blocks records which users have blocked each other.
package blocks

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/apperror"
	"firnline/internal/database"
)

const maxBlockCount = 1000

var (
	errSelfBlock     = apperror.Invalid("You can't block yourself.", nil)
	errTooManyBlocks = apperror.Conflict("too_many_blocks", "You can block up to 1,000 people. Unblock someone first.")
)

// Block is a row of blocks.
type Block struct {
	BlockerID uuid.UUID
	BlockedID uuid.UUID
	CreatedAt time.Time
}

// ExistsBetween reports whether either user has blocked the other. Lists use the view block_pairs.
func ExistsBetween(db *gorm.DB, userID, otherUserID uuid.UUID) (bool, error) {
	return database.Exists(db.Table("block_pairs").Where("user_id = ? AND other_user_id = ?", userID, otherUserID))
}

// ChangeHook runs in the transaction that blocks or unblocks blockedID.
type ChangeHook func(tx *gorm.DB, blockerID, blockedID uuid.UUID) error

// Service owns blocks.
type Service struct {
	db       *gorm.DB
	onChange ChangeHook
}

// NewService returns a Service.
func NewService(db *gorm.DB, onChange ChangeHook) *Service {
	return &Service{db: db, onChange: onChange}
}

// ListBlockedUsers returns the active users whom blockerID has blocked, by name.
func (s *Service) ListBlockedUsers(ctx context.Context, blockerID uuid.UUID) ([]account.PublicUser, error) {
	var users []account.PublicUser
	err := s.db.WithContext(ctx).
		Joins("JOIN blocks ON blocks.blocked_id = users.id AND blocks.blocker_id = ?", blockerID).
		Scopes(account.WhereActive).
		Order("lower(users.display_name), users.id").Find(&users).Error
	return users, err
}

// Block is idempotent. It returns account.ErrNotFound for an unknown blockedID.
func (s *Service) Block(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	if blockerID == blockedID {
		return errSelfBlock
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUser(tx, blockerID); err != nil {
			return err
		}
		if err := tx.Take(&account.PublicUser{}, "id = ?", blockedID).Error; err != nil {
			return database.MapNotFound(err, account.ErrNotFound)
		}
		block := Block{BlockerID: blockerID, BlockedID: blockedID}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&block).Error; err != nil {
			return fmt.Errorf("insert block: %w", err)
		}
		var blockCount int64
		if err := tx.Model(&Block{}).Where("blocker_id = ?", blockerID).Count(&blockCount).Error; err != nil {
			return fmt.Errorf("count blocks: %w", err)
		}
		if blockCount > maxBlockCount {
			return errTooManyBlocks
		}
		return s.onChange(tx, blockerID, blockedID)
	})
}

// Unblock is idempotent, and leaves a block in the other direction in force.
func (s *Service) Unblock(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := tx.Delete(&Block{}, "blocker_id = ? AND blocked_id = ?", blockerID, blockedID)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return s.onChange(tx, blockerID, blockedID)
	})
}
