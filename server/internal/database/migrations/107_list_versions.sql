-- +goose Up
-- What a session was sent of a list, so that its next pull holds only the differences.
-- The rows are a cache: without them, a phone downloads the list again.
CREATE TABLE list_versions (
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    list_name text NOT NULL,
    -- A hash of row_revisions.
    version text NOT NULL,
    -- 16 bytes of id and 4 of revision for each row, in id order.
    row_revisions bytea NOT NULL,
    -- True for the state between two pages of one pull.
    is_partial boolean NOT NULL,
    PRIMARY KEY (session_id, list_name, version)
);

-- +goose Down
DROP TABLE list_versions;
