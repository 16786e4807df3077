-- +goose Up
CREATE TABLE summits (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
    altitude_m integer NOT NULL,
    difficulty text NOT NULL CHECK (difficulty IN ('F', 'PD', 'AD', 'D', 'TD', 'ED')),
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    region text NOT NULL,
    description text NOT NULL,
    time_zone text NOT NULL,
    route_type text NOT NULL CHECK (route_type IN ('hike', 'exposed_hike', 'high_altitude_hike', 'mountaineering')),
    created_by uuid REFERENCES users ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    archived_at timestamptz
);
CREATE INDEX summits_search_name_idx ON summits (search_name, id);
CREATE INDEX summits_archived_idx ON summits (search_name, id) WHERE archived_at IS NOT NULL;
CREATE INDEX summits_search_name_trigram_idx ON summits USING gin (search_name gin_trgm_ops) WITH (fastupdate = off);
-- Filters by viewport and altitude, and returns the highest summits first without a sort.
CREATE INDEX summits_position_idx ON summits USING gist (cube(ARRAY[lng, lat, altitude_m]));
CREATE INDEX summits_created_by_idx ON summits (created_by);

-- +goose Down
DROP TABLE summits;
