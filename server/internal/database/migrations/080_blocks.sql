-- +goose Up
CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked_id_idx ON blocks (blocked_id, blocker_id);

-- A block applies in both directions.
CREATE VIEW block_pairs (user_id, other_user_id) AS
SELECT blocker_id, blocked_id FROM blocks
UNION ALL
SELECT blocked_id, blocker_id FROM blocks;

-- +goose Down
DROP VIEW block_pairs;
DROP TABLE blocks;
