-- +goose Up
-- A row is deleted when its job succeeds or is abandoned.
CREATE TABLE jobs (
    id uuid PRIMARY KEY,
    kind text NOT NULL,
    payload jsonb NOT NULL,
    attempt_count integer NOT NULL,
    -- The next attempt. While one is running, the end of its lease.
    run_at timestamptz NOT NULL
);
CREATE INDEX jobs_run_at_idx ON jobs (run_at);

-- +goose Down
DROP TABLE jobs;
