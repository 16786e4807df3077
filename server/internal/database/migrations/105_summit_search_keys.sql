-- +goose Up
-- A JSON array of names, or NULL for none.
ALTER TABLE summits ADD COLUMN alternate_names jsonb;
CREATE INDEX summits_point_idx ON summits USING gist (point(lng, lat));

-- Each name of a summit from each of its words on, without spaces: "Mount St. Helens" has
-- mountsthelens, sthelens and helens. A search reads a bounded range of these keys.
CREATE TABLE summit_search_keys (
    summit_id uuid NOT NULL REFERENCES summits ON DELETE CASCADE,
    key text COLLATE "C" NOT NULL,
    -- A copy of the summit's, so that personal summits cannot fill a range and hide the catalog's.
    is_personal boolean NOT NULL,
    PRIMARY KEY (summit_id, key)
);
CREATE INDEX summit_search_keys_key_idx ON summit_search_keys (is_personal, key) INCLUDE (summit_id);

-- +goose StatementBegin
CREATE FUNCTION store_summit_search_keys() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        DELETE FROM summit_search_keys WHERE summit_id = NEW.id;
    END IF;
    INSERT INTO summit_search_keys (summit_id, key, is_personal)
    SELECT DISTINCT NEW.id, array_to_string(words[first_index:], ''), NEW.is_personal
    FROM jsonb_array_elements_text(coalesce(NEW.alternate_names, '[]') || to_jsonb(NEW.name)) AS name,
        string_to_array(normalize_search_text(name), ' ') AS words,
        generate_subscripts(words, 1) AS first_index;
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER store_search_keys AFTER INSERT OR UPDATE OF name, alternate_names, is_personal ON summits
FOR EACH ROW EXECUTE FUNCTION store_summit_search_keys();

-- Runs the trigger for the existing summits.
UPDATE summits SET name = name;

-- +goose Down
DROP FUNCTION store_summit_search_keys CASCADE;
DROP TABLE summit_search_keys;
DROP INDEX summits_point_idx;
ALTER TABLE summits DROP COLUMN alternate_names;
