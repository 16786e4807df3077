-- +goose Up
ALTER TABLE safety_plans ADD COLUMN preview jsonb NOT NULL DEFAULT '{}';

-- +goose Down
ALTER TABLE safety_plans DROP COLUMN preview;
