-- +goose Up
-- A gear item as a checklist shows it, keyed by column name. A new column of gear_items is included automatically.
CREATE FUNCTION to_item_snapshot(item gear_items) RETURNS jsonb LANGUAGE sql STABLE
AS $$ SELECT to_jsonb(item) - '{id, owner_id, quantity, notes, created_at, deleted_at}'::text[] $$;

-- NULL while the outing is planned. Completing or cancelling it stores the item.
ALTER TABLE checklist_entries ADD COLUMN item_snapshot jsonb;

UPDATE checklist_entries SET item_snapshot = jsonb_build_object(
    'name', frozen_name,
    'category', frozen_category,
    'weight_g', frozen_weight_g,
    'gear_type', frozen_gear_type,
    'is_consumable', frozen_is_consumable,
    'condition', frozen_condition,
    'expires_on', frozen_expires_on
) WHERE is_frozen;

DROP VIEW checklist_entry_details;
ALTER TABLE checklist_entries
    DROP COLUMN is_frozen,
    DROP COLUMN frozen_name,
    DROP COLUMN frozen_category,
    DROP COLUMN frozen_weight_g,
    DROP COLUMN frozen_gear_type,
    DROP COLUMN frozen_is_consumable,
    DROP COLUMN frozen_condition,
    DROP COLUMN frozen_expires_on;
