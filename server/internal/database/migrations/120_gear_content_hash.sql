-- +goose Up
-- A hash of the row and its events, so that a pull compares items without reading them.
-- An older row keeps 0 until it is next updated. A change of an item's events also updates its row.
ALTER TABLE gear_items ADD COLUMN content_hash bigint NOT NULL DEFAULT 0;

-- +goose StatementBegin
CREATE FUNCTION set_gear_content_hash() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.content_hash := 0;
    NEW.content_hash := hashtextextended(
        concat(NEW, ARRAY(SELECT event FROM gear_events event WHERE gear_item_id = NEW.id AND deleted_at IS NULL ORDER BY id)), 0);
    RETURN NEW;
END $$;
-- +goose StatementEnd

CREATE TRIGGER set_content_hash BEFORE INSERT OR UPDATE ON gear_items
FOR EACH ROW EXECUTE FUNCTION set_gear_content_hash();

-- +goose Down
DROP FUNCTION set_gear_content_hash CASCADE;
ALTER TABLE gear_items DROP COLUMN content_hash;
