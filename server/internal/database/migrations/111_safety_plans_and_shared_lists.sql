-- +goose Up
CREATE TABLE safety_plans (
    id uuid PRIMARY KEY,
    outing_id uuid NOT NULL REFERENCES outings ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    page_token text NOT NULL UNIQUE,
    contact_name text NOT NULL,
    contact_email text NOT NULL,
    contact_phone text NOT NULL,
    climber_phone text NOT NULL,
    car text NOT NULL,
    note text NOT NULL,
    alarm_at timestamptz NOT NULL,
    armed_at timestamptz NOT NULL,
    state text NOT NULL CHECK (state IN ('armed', 'checked_in', 'declined', 'ended')),
    checked_in_at timestamptz,
    is_removed boolean NOT NULL,
    last_mail text NOT NULL,
    last_mail_at timestamptz,
    is_move_unannounced boolean NOT NULL,
    is_mail_refused boolean NOT NULL,
    mail_due_at timestamptz,
    mail_leased_until timestamptz,
    CHECK (state <> 'armed' OR NOT is_removed)
);
CREATE UNIQUE INDEX safety_plans_current_idx ON safety_plans (outing_id, user_id) WHERE NOT is_removed;
CREATE INDEX safety_plans_outing_id_idx ON safety_plans (outing_id);
CREATE INDEX safety_plans_user_id_idx ON safety_plans (user_id);
CREATE INDEX safety_plans_mail_due_at_idx ON safety_plans (mail_due_at) WHERE mail_due_at IS NOT NULL;

-- The contact that a user set last, which fills in the next outing's form.
CREATE TABLE home_contacts (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    contact_name text NOT NULL,
    contact_email text NOT NULL,
    contact_phone text NOT NULL,
    climber_phone text NOT NULL,
    car text NOT NULL
);

CREATE TABLE shared_lists (
    outing_id uuid NOT NULL REFERENCES outings ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    page_token text NOT NULL UNIQUE,
    content jsonb NOT NULL,
    shared_at timestamptz NOT NULL,
    PRIMARY KEY (outing_id, user_id, kind)
);
CREATE INDEX shared_lists_user_id_idx ON shared_lists (user_id);

-- +goose Down
DROP TABLE shared_lists, home_contacts, safety_plans;
