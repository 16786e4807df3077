-- +goose Up
CREATE TABLE gear_items (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    category text NOT NULL CHECK (category IN ('protection', 'rope', 'clothing', 'camping', 'navigation', 'other')),
    weight_g integer NOT NULL CHECK (weight_g BETWEEN 0 AND 50000),
    quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 999),
    condition text NOT NULL CHECK (condition IN ('new', 'good', 'worn', 'retire')),
    expires_on date,
    gear_type text,
    is_consumable boolean NOT NULL,
    is_weight_estimated boolean NOT NULL,
    notes text NOT NULL,
    created_at timestamptz NOT NULL,
    -- A deleted item keeps its row, so that a replayed create cannot revive it.
    deleted_at timestamptz
);
CREATE INDEX gear_items_owner_id_idx ON gear_items (owner_id, id);

-- +goose Down
DROP TABLE gear_items;
