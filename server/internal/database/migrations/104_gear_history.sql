-- +goose Up
ALTER TABLE gear_items
    ADD COLUMN manufactured_on date,
    ADD COLUMN first_used_on date,
    ADD COLUMN usage_frequency text CHECK (usage_frequency IN ('rarely', 'monthly', 'several_times_a_month', 'weekly')),
    ADD COLUMN serial_number text,
    ADD COLUMN lent_to text,
    ADD COLUMN lent_until date,
    -- These two follow from gear_events, so that a checklist can warn without reading the history.
    ADD COLUMN needs_inspection boolean NOT NULL DEFAULT false,
    ADD COLUMN has_failed_inspection boolean NOT NULL DEFAULT false;

CREATE TABLE gear_events (
    id uuid PRIMARY KEY,
    gear_item_id uuid NOT NULL REFERENCES gear_items ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('fall', 'damage', 'inspection_passed', 'inspection_failed', 'repair', 'inspection_requested')),
    occurred_on date NOT NULL,
    note text NOT NULL,
    cleared_event_ids jsonb,
    -- A deleted event keeps its row, so that a replayed create cannot revive it.
    deleted_at timestamptz
);
CREATE INDEX gear_events_gear_item_id_idx ON gear_events (gear_item_id);
