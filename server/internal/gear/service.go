package gear

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/database"
	"firnline/internal/paging"
)

const defaultPageSize = 500

var (
	// ErrNotFound answers an item that is unknown, deleted or another user's.
	ErrNotFound = apperror.NotFound("This item is no longer in your gear.")

	errInventoryFull = apperror.Conflict("inventory_full", "Your gear list can hold up to 5,000 items. Delete some to add more.")
)

// DeleteHook runs in the transaction that deletes items of ownerID. An error rolls the deletion back.
type DeleteHook func(tx *gorm.DB, ownerID uuid.UUID, itemIDs []uuid.UUID) error

// ChangeHook runs after an item's update or deletion is committed. It must not block.
type ChangeHook func(itemID uuid.UUID)

// Service owns gear items.
type Service struct {
	db          *gorm.DB
	deleteHooks []DeleteHook
	onChange    ChangeHook
}

// NewService returns a Service.
func NewService(db *gorm.DB, onChange ChangeHook) *Service {
	return &Service{db: db, onChange: onChange}
}

// OnDelete registers hooks. Call it only while wiring.
func (s *Service) OnDelete(hooks ...DeleteHook) {
	s.deleteHooks = append(s.deleteHooks, hooks...)
}

func (s *Service) queryInventory(ctx context.Context, ownerID uuid.UUID) *gorm.DB {
	return inventory{ownerID: ownerID}.queryItems(s.db.WithContext(ctx))
}

// List returns a page of the owner's inventory in id order.
func (s *Service) List(ctx context.Context, ownerID uuid.UUID, params api.ListGearItemsParams) (paging.Page[Item], error) {
	afterID, err := paging.DecodeCursor[uuid.UUID](params.Cursor)
	if err != nil {
		return paging.Page[Item]{}, err
	}
	query := s.queryInventory(ctx, ownerID).Order("id")
	if afterID != nil {
		query = query.Where("id > ?", *afterID)
	}
	return paging.FindPage(query, api.GetOrDefault(params.Limit, defaultPageSize), func(item Item) uuid.UUID { return item.ID })
}

// Get returns one of the owner's items, or ErrNotFound.
func (s *Service) Get(ctx context.Context, ownerID, itemID uuid.UUID) (Item, error) {
	var item Item
	err := s.queryInventory(ctx, ownerID).Take(&item, "id = ?", itemID).Error
	return item, database.MapNotFound(err, ErrNotFound)
}

// Create is CreateBatch for one item. It returns ErrNotFound for the id of a deleted item.
func (s *Service) Create(ctx context.Context, ownerID uuid.UUID, request api.GearItemCreate) (Item, error) {
	request.ID = new(api.GetOrDefault(request.ID, uuid.New()))
	if err := s.CreateBatch(ctx, ownerID, []api.GearItemCreate{request}); err != nil {
		return Item{}, err
	}
	return s.Get(ctx, ownerID, *request.ID)
}

// CreateBatch inserts the items whose ids are new, all or none. It returns ErrNotFound if an id
// belongs to another user.
func (s *Service) CreateBatch(ctx context.Context, ownerID uuid.UUID, requests []api.GearItemCreate) error {
	items := api.MapSlice(requests, func(request api.GearItemCreate) Item { return newItem(ownerID, request) })
	itemIDs := api.MapSlice(items, func(item Item) uuid.UUID { return item.ID })

	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUser(tx, ownerID); err != nil {
			return err
		}
		if err := insertNewItems(tx, items, itemIDs); err != nil {
			return err
		}
		if err := rejectForeignItems(tx, ownerID, itemIDs); err != nil {
			return err
		}
		var itemCount int64
		if err := tx.Model(&Item{}).Where("owner_id = ?", ownerID).Count(&itemCount).Error; err != nil {
			return fmt.Errorf("count items: %w", err)
		}
		if itemCount > api.MaxInventoryItemCount {
			return errInventoryFull
		}
		return nil
	})
}

// insertNewItems inserts, with their events, the items whose ids are not stored yet.
func insertNewItems(tx *gorm.DB, items []Item, itemIDs []uuid.UUID) error {
	var storedIDs []uuid.UUID
	if err := tx.Unscoped().Model(&Item{}).Where("id IN ?", itemIDs).Pluck("id", &storedIDs).Error; err != nil {
		return fmt.Errorf("list stored items: %w", err)
	}
	isTaken := make(map[uuid.UUID]bool, len(items))
	for _, itemID := range storedIDs {
		isTaken[itemID] = true
	}
	var newItems []Item
	var events []Event
	for _, item := range items {
		if isTaken[item.ID] {
			continue
		}
		if err := rejectFutureAge(tx, item.ManufacturedOn, item.FirstUsedOn); err != nil {
			return err
		}
		isTaken[item.ID] = true
		newItems, events = append(newItems, item), append(events, item.Events...)
	}
	if len(newItems) == 0 {
		return nil
	}
	if err := tx.Omit(clause.Associations).Clauses(clause.OnConflict{DoNothing: true}).Create(&newItems).Error; err != nil {
		return fmt.Errorf("insert items: %w", err)
	}
	insertedCount, err := insertEvents(tx, events)
	if err == nil && insertedCount < len(events) {
		return errEventIDUsed
	}
	return err
}

// Update sets only the fields in patch, so that edits of different fields from two devices both survive.
func (s *Service) Update(ctx context.Context, ownerID, itemID uuid.UUID, patch api.GearItemPatch) (Item, error) {
	if err := patchItem(s.db.WithContext(ctx), ownerID, itemID, patch); err != nil {
		return Item{}, err
	}
	item, err := s.Get(ctx, ownerID, itemID)
	if err == nil {
		s.onChange(itemID)
	}
	return item, err
}

func patchItem(db *gorm.DB, ownerID, itemID uuid.UUID, patch api.GearItemPatch) error {
	if err := rejectFutureAge(db, api.FromNullableDate(patch.ManufacturedOn), api.FromNullableDate(patch.FirstUsedOn)); err != nil {
		return err
	}
	if err := db.Model(&Item{}).Where("id = ? AND owner_id = ?", itemID, ownerID).Updates(toColumnValues(patch)).Error; err != nil {
		return fmt.Errorf("update item: %w", err)
	}
	return nil
}

func toColumnValues(patch api.GearItemPatch) database.Changes {
	changes := database.Changes{}
	database.SetTrimmedField(changes, "name", patch.Name)
	database.SetField(changes, "category", patch.Category)
	database.SetField(changes, "weight_g", patch.WeightG)
	database.SetField(changes, "quantity", patch.Quantity)
	database.SetField(changes, "condition", patch.Condition)
	database.SetNullableField(changes, "gear_type", patch.GearType)
	database.SetField(changes, "is_consumable", patch.IsConsumable)
	database.SetField(changes, "is_weight_estimated", patch.IsWeightEstimated)
	database.SetField(changes, "notes", patch.Notes)
	database.SetNullableDate(changes, "expires_on", patch.ExpiresOn)
	database.SetNullableDate(changes, "manufactured_on", patch.ManufacturedOn)
	database.SetNullableDate(changes, "first_used_on", patch.FirstUsedOn)
	database.SetNullableField(changes, "usage_frequency", patch.UsageFrequency)
	database.SetNullableField(changes, "serial_number", patch.SerialNumber)
	database.SetNullableField(changes, "lent_to", patch.LentTo)
	database.SetNullableDate(changes, "lent_until", patch.LentUntil)
	return changes
}

// Delete marks items deleted, all or none. It skips a deleted or unknown item, and returns
// ErrNotFound if an id belongs to another user.
func (s *Service) Delete(ctx context.Context, ownerID uuid.UUID, itemIDs ...uuid.UUID) error {
	var deletedIDs []uuid.UUID
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := rejectForeignItems(tx, ownerID, itemIDs); err != nil {
			return err
		}
		err := tx.Model(&Item{}).Clauses(database.ForUpdate).
			Where("owner_id = ? AND id IN ?", ownerID, itemIDs).Order("id").Pluck("id", &deletedIDs).Error
		if err != nil {
			return fmt.Errorf("lock items: %w", err)
		}
		if len(deletedIDs) == 0 {
			return nil
		}
		for _, hook := range s.deleteHooks {
			if err := hook(tx, ownerID, deletedIDs); err != nil {
				return err
			}
		}
		return eraseItems(tx, deletedIDs)
	})
	if err != nil {
		return err
	}
	for _, itemID := range deletedIDs {
		s.onChange(itemID)
	}
	return nil
}

// eraseItems marks items deleted and removes what the owner wrote. Their rows only block a replayed create.
func eraseItems(tx *gorm.DB, itemIDs []uuid.UUID) error {
	erasedFields := database.Changes{"deleted_at": tx.NowFunc(), "name": "", "notes": "", "serial_number": nil, "lent_to": nil}
	if err := tx.Model(&Item{}).Where("id IN ?", itemIDs).Updates(erasedFields).Error; err != nil {
		return fmt.Errorf("erase items: %w", err)
	}
	return tx.Unscoped().Delete(&Event{}, "gear_item_id IN ?", itemIDs).Error
}

// LockItems returns the set of itemIDs that are in the owner's inventory, and blocks their
// deletion until tx ends. It returns ErrNotFound if an id belongs to another user.
func LockItems(tx *gorm.DB, ownerID uuid.UUID, itemIDs []uuid.UUID) (map[uuid.UUID]bool, error) {
	var lockedIDs []uuid.UUID
	err := tx.Model(&Item{}).Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).
		Where("owner_id = ? AND id IN ?", ownerID, itemIDs).Pluck("id", &lockedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("lock items: %w", err)
	}
	isOwned := make(map[uuid.UUID]bool, len(lockedIDs))
	for _, itemID := range lockedIDs {
		isOwned[itemID] = true
	}
	if slices.ContainsFunc(itemIDs, func(itemID uuid.UUID) bool { return !isOwned[itemID] }) {
		return isOwned, rejectForeignItems(tx, ownerID, itemIDs)
	}
	return isOwned, nil
}

func rejectForeignItems(tx *gorm.DB, ownerID uuid.UUID, itemIDs []uuid.UUID) error {
	var foreignCount int64
	err := tx.Unscoped().Model(&Item{}).Where("id IN ? AND owner_id <> ?", itemIDs, ownerID).Count(&foreignCount).Error
	if err != nil {
		return fmt.Errorf("check item owners: %w", err)
	}
	if foreignCount > 0 {
		return ErrNotFound
	}
	return nil
}
