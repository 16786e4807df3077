-- +goose Up
-- An entry with an unowned_item has no row in gear_items, until its user creates one with that id.
-- A gear item's row is removed only with its owner, whose entries then go by user_id.
ALTER TABLE checklist_entries
    DROP CONSTRAINT checklist_entries_gear_item_id_fkey,
    ADD COLUMN unowned_item jsonb,
    ADD COLUMN outcome text CHECK (outcome IN ('unused', 'damaged', 'fall', 'lost', 'used_up'));

CREATE TABLE dismissed_suggestions (
    outing_id uuid NOT NULL REFERENCES outings ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    essential_id text NOT NULL,
    PRIMARY KEY (outing_id, user_id, essential_id)
);
CREATE INDEX dismissed_suggestions_user_id_idx ON dismissed_suggestions (user_id);

ALTER TABLE outings
    ADD COLUMN closed_at timestamptz,
    ADD COLUMN outcome text CHECK (outcome IN ('summited', 'turned_back')),
    ADD COLUMN conditions_note text NOT NULL DEFAULT '';

-- The closing time of earlier outings was not stored, so their end stands for it.
UPDATE outings SET closed_at = LEAST(ends_at, now()) WHERE status <> 'planned';
