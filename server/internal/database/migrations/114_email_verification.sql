-- +goose Up
ALTER TABLE users ADD COLUMN is_email_verified boolean NOT NULL DEFAULT true;
-- The accounts that exist count as verified.
ALTER TABLE users ALTER COLUMN is_email_verified SET DEFAULT false;

UPDATE users SET display_name = regexp_replace(display_name, '[\u0001-\u001f\u007f-\u009f\u2028\u2029]+', ' ', 'g')
WHERE display_name ~ '[\u0001-\u001f\u007f-\u009f\u2028\u2029]';

CREATE TABLE email_verifications (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- A password change ends all other sessions, so a session with this flag set the current password.
ALTER TABLE sessions ADD COLUMN has_changed_password boolean NOT NULL DEFAULT false;

-- +goose Down
ALTER TABLE sessions DROP COLUMN has_changed_password;
DROP TABLE email_verifications;
ALTER TABLE users DROP COLUMN is_email_verified;
