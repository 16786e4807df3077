-- +goose Up
CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    actor_id uuid REFERENCES users ON DELETE SET NULL,
    kind text NOT NULL,
    category text NOT NULL,
    -- The wording, with placeholders, so that the row holds no person's name.
    template text NOT NULL,
    subject_type text NOT NULL,
    subject_id uuid NOT NULL,
    subject_name text NOT NULL,
    detail text NOT NULL,
    is_read boolean NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX notifications_recipient_id_idx ON notifications (recipient_id, created_at, id);
CREATE INDEX notifications_unread_idx ON notifications (recipient_id) WHERE NOT is_read;
CREATE INDEX notifications_actor_id_idx ON notifications (actor_id);
CREATE INDEX notifications_created_at_idx ON notifications (created_at);

-- A row switches off the mail of one category.
CREATE TABLE mail_opt_outs (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    category text NOT NULL,
    PRIMARY KEY (user_id, category)
);

-- +goose Down
DROP TABLE mail_opt_outs, notifications;
