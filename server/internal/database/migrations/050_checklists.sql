-- +goose Up
CREATE TABLE checklist_entries (
    outing_id uuid NOT NULL REFERENCES outings ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    gear_item_id uuid NOT NULL REFERENCES gear_items ON DELETE CASCADE,
    quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 999),
    packed boolean NOT NULL,
    worn_quantity integer NOT NULL CHECK (worn_quantity BETWEEN 0 AND quantity),
    is_team boolean NOT NULL,
    carrier_id uuid REFERENCES users ON DELETE SET NULL CHECK (carrier_id IS NULL OR is_team),
    created_at timestamptz NOT NULL,
    -- Completing or cancelling the outing copies the item into the frozen columns.
    is_frozen boolean NOT NULL DEFAULT false,
    frozen_name text,
    frozen_category text,
    frozen_weight_g integer,
    frozen_gear_type text,
    frozen_is_consumable boolean,
    frozen_condition text,
    frozen_expires_on date,
    PRIMARY KEY (outing_id, user_id, gear_item_id)
);
CREATE INDEX checklist_entries_user_id_idx ON checklist_entries (user_id);
CREATE INDEX checklist_entries_gear_item_id_idx ON checklist_entries (gear_item_id);
CREATE INDEX checklist_entries_carrier_id_idx ON checklist_entries (carrier_id) WHERE carrier_id IS NOT NULL;

-- Each entry with its item: live while the outing is planned, frozen afterwards.
CREATE VIEW checklist_entry_details AS
SELECT entry.outing_id, entry.user_id, entry.gear_item_id, entry.quantity, entry.packed,
    entry.worn_quantity, entry.is_team, entry.carrier_id, entry.created_at,
    CASE WHEN entry.is_frozen THEN entry.frozen_name ELSE item.name END AS name,
    CASE WHEN entry.is_frozen THEN entry.frozen_category ELSE item.category END AS category,
    CASE WHEN entry.is_frozen THEN entry.frozen_weight_g ELSE item.weight_g END AS weight_g,
    CASE WHEN entry.is_frozen THEN entry.frozen_gear_type ELSE item.gear_type END AS gear_type,
    CASE WHEN entry.is_frozen THEN entry.frozen_is_consumable ELSE item.is_consumable END AS is_consumable,
    CASE WHEN entry.is_frozen THEN entry.frozen_condition ELSE item.condition END AS condition,
    CASE WHEN entry.is_frozen THEN entry.frozen_expires_on ELSE item.expires_on END AS expires_on
FROM checklist_entries entry
JOIN gear_items item ON item.id = entry.gear_item_id;

-- +goose Down
DROP VIEW checklist_entry_details;
DROP TABLE checklist_entries;
