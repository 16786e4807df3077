-- +goose Up
-- NULL means that the organizer has not set the value.
ALTER TABLE outings
    ADD COLUMN route_name text NOT NULL DEFAULT '',
    ADD COLUMN difficulty text CHECK (difficulty IN ('F', 'PD', 'AD', 'D', 'TD', 'ED')),
    -- HH:MM on the last day, in the summit's time zone.
    ADD COLUMN expected_return_time text CHECK (expected_return_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
    ADD COLUMN has_snow boolean,
    ADD COLUMN has_glacier boolean,
    ADD COLUMN has_avalanche_terrain boolean,
    ADD COLUMN overnight text CHECK (overnight IN ('none', 'hut', 'tent', 'bivouac'));

-- +goose Down
ALTER TABLE outings
    DROP COLUMN route_name,
    DROP COLUMN difficulty,
    DROP COLUMN expected_return_time,
    DROP COLUMN has_snow,
    DROP COLUMN has_glacier,
    DROP COLUMN has_avalanche_terrain,
    DROP COLUMN overnight;
