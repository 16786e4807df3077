-- +goose Up
-- A case groups the reports about one target until a moderator resolves it.
CREATE TABLE report_cases (
    id uuid PRIMARY KEY,
    target_type text NOT NULL CHECK (target_type IN ('post', 'comment', 'user')),
    target_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(post_id, comment_id, reported_user_id)) STORED,
    post_id uuid REFERENCES posts ON DELETE CASCADE,
    comment_id uuid REFERENCES comments ON DELETE CASCADE,
    -- The target itself, or its author.
    reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('open', 'actioned', 'dismissed')),
    created_at timestamptz NOT NULL,
    CHECK ((target_type = 'post') = (post_id IS NOT NULL)),
    CHECK ((target_type = 'comment') = (comment_id IS NOT NULL))
);
CREATE UNIQUE INDEX report_cases_open_target_key ON report_cases (target_id, target_type) WHERE status = 'open';
CREATE INDEX report_cases_queue_idx ON report_cases (created_at, id) WHERE status = 'open';
CREATE INDEX report_cases_post_id_idx ON report_cases (post_id);
CREATE INDEX report_cases_comment_id_idx ON report_cases (comment_id);
CREATE INDEX report_cases_reported_user_id_idx ON report_cases (reported_user_id);

CREATE TABLE reports (
    case_id uuid NOT NULL REFERENCES report_cases ON DELETE CASCADE,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (case_id, reporter_id)
);
CREATE INDEX reports_reporter_id_idx ON reports (reporter_id);

-- +goose Down
DROP TABLE reports, report_cases;
