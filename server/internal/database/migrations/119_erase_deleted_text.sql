-- +goose Up
-- A deleted row only blocks a replayed create, so it keeps nothing that its owner wrote.
UPDATE gear_items SET name = '', notes = '' WHERE deleted_at IS NOT NULL;
UPDATE kits SET name = '' WHERE deleted_at IS NOT NULL;

-- +goose Down
