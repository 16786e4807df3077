-- +goose Up
-- The straight-line distance between two unit vectors grows with their great-circle distance,
-- so a GiST index on them orders by true distance.
CREATE FUNCTION to_unit_vector(lat double precision, lng double precision) RETURNS cube
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

CREATE TABLE guide_profiles (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    bio text NOT NULL,
    specialties jsonb NOT NULL,
    languages jsonb NOT NULL,
    day_rate_cents integer NOT NULL CHECK (day_rate_cents > 0),
    currency text NOT NULL,
    area_name text NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    radius_km integer NOT NULL CHECK (radius_km > 0),
    certificate_id uuid REFERENCES media ON DELETE SET NULL,
    status text NOT NULL CHECK (status IN ('pending', 'verified', 'rejected')),
    rejection_reason text NOT NULL,
    submitted_at timestamptz NOT NULL
);
CREATE INDEX guide_profiles_distance_idx ON guide_profiles USING gist (to_unit_vector(lat, lng)) WHERE status = 'verified';
CREATE INDEX guide_profiles_box_idx ON guide_profiles (lat, lng) WHERE status = 'verified';
CREATE INDEX guide_profiles_status_idx ON guide_profiles (status, submitted_at, user_id);
CREATE INDEX guide_profiles_certificate_id_idx ON guide_profiles (certificate_id);
-- A verified guide has the role guide or moderator.
CREATE INDEX users_guide_name_idx ON users (normalize_search_text(display_name), id) WHERE role <> 'climber';

-- +goose Down
DROP INDEX users_guide_name_idx;
DROP TABLE guide_profiles;
DROP FUNCTION to_unit_vector;
