-- +goose Up
-- The ids in these columns have no foreign key: an id that no longer resolves is ignored.
ALTER TABLE assistant_turns
    ADD COLUMN card jsonb,
    ADD COLUMN situation_ids jsonb,
    ADD COLUMN topic jsonb,
    ADD COLUMN attached_summit_id uuid;

-- +goose Down
ALTER TABLE assistant_turns
    DROP COLUMN card,
    DROP COLUMN situation_ids,
    DROP COLUMN topic,
    DROP COLUMN attached_summit_id;
