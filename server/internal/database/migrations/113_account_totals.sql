-- +goose Up
ALTER TABLE media ADD COLUMN size_bytes integer NOT NULL DEFAULT 0;

UPDATE gear_items SET name = '', notes = '', serial_number = NULL, lent_to = NULL WHERE deleted_at IS NOT NULL;
DELETE FROM gear_events USING gear_items WHERE gear_items.id = gear_item_id AND gear_items.deleted_at IS NOT NULL;
