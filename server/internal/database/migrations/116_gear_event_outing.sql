-- +goose Up
-- outing_id has no foreign key, so that a fall is stored even if its outing never was.
ALTER TABLE gear_events ADD COLUMN outing_id uuid;
