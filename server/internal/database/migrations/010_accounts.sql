-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    password_hash text NOT NULL,
    display_name text NOT NULL,
    level text NOT NULL CHECK (level IN ('beginner', 'intermediate', 'advanced', 'expert')),
    role text NOT NULL CHECK (role IN ('climber', 'guide', 'moderator')),
    photo_url text,
    home_lat double precision,
    home_lng double precision,
    home_name text,
    created_at timestamptz NOT NULL,
    suspended_at timestamptz,
    deletion_requested_at timestamptz,
    CHECK ((home_lat IS NULL) = (home_lng IS NULL))
);
-- The address of a deleted account can sign up again before the purge.
CREATE UNIQUE INDEX users_email_key ON users (email) WHERE deletion_requested_at IS NULL;
CREATE INDEX users_deletion_requested_at_idx ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

CREATE TABLE rate_limits (
    key_hash text PRIMARY KEY,
    attempt_count integer NOT NULL,
    resets_at timestamptz NOT NULL
);
CREATE INDEX rate_limits_resets_at_idx ON rate_limits (resets_at);

-- +goose Down
DROP TABLE rate_limits, sessions, users;
