-- +goose Up
CREATE TABLE kits (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    -- A deleted kit keeps its row, so that a replayed create cannot revive it.
    deleted_at timestamptz
);
CREATE INDEX kits_owner_id_idx ON kits (owner_id, id);

CREATE TABLE kit_entries (
    kit_id uuid NOT NULL REFERENCES kits ON DELETE CASCADE,
    gear_item_id uuid NOT NULL REFERENCES gear_items ON DELETE CASCADE,
    quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 999),
    worn_quantity integer NOT NULL CHECK (worn_quantity BETWEEN 0 AND quantity),
    PRIMARY KEY (kit_id, gear_item_id)
);
CREATE INDEX kit_entries_gear_item_id_idx ON kit_entries (gear_item_id);

-- +goose Down
DROP TABLE kit_entries;
DROP TABLE kits;
