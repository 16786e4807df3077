-- +goose Up
CREATE TABLE media (
    id uuid PRIMARY KEY,
    -- A row outlives its owner until the cleanup has deleted its files.
    owner_id uuid REFERENCES users ON DELETE SET NULL,
    purpose text NOT NULL CHECK (purpose IN ('post', 'chat', 'profile', 'certificate')),
    content_type text NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL,
    created_at timestamptz NOT NULL,
    -- NULL while the upload is attached to a record.
    expires_at timestamptz
);
CREATE INDEX media_owner_id_idx ON media (owner_id);
CREATE INDEX media_expires_at_idx ON media (expires_at) WHERE expires_at IS NOT NULL;

-- +goose Down
DROP TABLE media;
