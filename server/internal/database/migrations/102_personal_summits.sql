-- +goose Up
ALTER TABLE summits
    ALTER COLUMN difficulty DROP NOT NULL,
    ALTER COLUMN route_type DROP NOT NULL,
    -- NULL where no place is near enough to tell.
    ADD COLUMN country_code text CHECK (country_code ~ '^[A-Z]{2}$'),
    -- A personal summit belongs to created_by, and is not part of the catalog.
    ADD COLUMN is_personal boolean NOT NULL DEFAULT false,
    ADD COLUMN proposal_status text CHECK (proposal_status IN ('pending', 'declined')),
    ADD CHECK (is_personal OR proposal_status IS NULL);
CREATE INDEX summits_personal_idx ON summits (created_by) WHERE is_personal;
CREATE INDEX summits_proposed_idx ON summits (created_at, id) WHERE proposal_status = 'pending';

-- The ids of deleted and merged summits, so that a late write revives neither, and follows a merge.
CREATE TABLE removed_summits (
    id uuid PRIMARY KEY,
    merged_into_id uuid REFERENCES summits ON DELETE SET NULL
);
CREATE INDEX removed_summits_merged_into_id_idx ON removed_summits (merged_into_id);

-- +goose Down
DROP TABLE removed_summits;
ALTER TABLE summits
    DROP COLUMN proposal_status,
    DROP COLUMN is_personal,
    DROP COLUMN country_code,
    ALTER COLUMN route_type SET NOT NULL,
    ALTER COLUMN difficulty SET NOT NULL;
