-- +goose Up
CREATE TABLE outings (
    id uuid PRIMARY KEY,
    summit_id uuid NOT NULL REFERENCES summits ON DELETE RESTRICT,
    organizer_id uuid REFERENCES users ON DELETE SET NULL,
    start_at timestamptz NOT NULL,
    ends_on date,
    -- The midnight that ends the last day, in the summit's time zone.
    ends_at timestamptz NOT NULL CHECK (ends_at > start_at),
    activity_type text NOT NULL CHECK (activity_type IN ('alpinism', 'rock', 'ice', 'ski-touring', 'hiking')),
    meeting_point text NOT NULL,
    max_participants integer NOT NULL CHECK (max_participants BETWEEN 1 AND 20),
    visibility text NOT NULL CHECK (visibility IN ('private', 'open')),
    status text NOT NULL CHECK (status IN ('planned', 'completed', 'cancelled')),
    notes text NOT NULL,
    invitation_code text,
    created_at timestamptz NOT NULL
);
CREATE INDEX outings_summit_id_idx ON outings (summit_id, start_at, id);
CREATE INDEX outings_open_idx ON outings (start_at, id) WHERE visibility = 'open' AND status = 'planned';
CREATE UNIQUE INDEX outings_invitation_code_key ON outings (invitation_code) WHERE invitation_code IS NOT NULL;
CREATE INDEX outings_organizer_id_idx ON outings (organizer_id);

-- The organizer has an accepted row.
CREATE TABLE participations (
    outing_id uuid NOT NULL REFERENCES outings ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('requested', 'accepted', 'declined', 'left')),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (outing_id, user_id)
);
CREATE INDEX participations_user_id_idx ON participations (user_id, status);

-- +goose Down
DROP TABLE participations, outings;
