-- +goose Up
-- A trusted extension: the database's owner can create it.
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- date is the first of day_count consecutive days, and ends_at ends the last.
ALTER TABLE bookings
    ADD COLUMN day_count integer NOT NULL DEFAULT 1 CHECK (day_count BETWEEN 1 AND 14),
    ADD COLUMN payment_mode text NOT NULL DEFAULT 'card' CHECK (payment_mode IN ('card', 'direct')),
    ALTER COLUMN amount_cents TYPE bigint,
    DROP CONSTRAINT bookings_status_check,
    DROP CONSTRAINT bookings_check1,
    ADD CONSTRAINT bookings_status_check CHECK (
        status IN ('requested', 'declined', 'cancelled', 'completed')
        OR (payment_mode = 'card' AND status IN ('accepted', 'paid'))
        OR (payment_mode = 'direct' AND status = 'confirmed')),
    ADD CONSTRAINT bookings_due_at_check CHECK ((due_at IS NOT NULL) = (status IN ('requested', 'accepted', 'confirmed', 'paid'))),
    -- Every stored row has one day and satisfies bookings_guide_day_key, so it satisfies this.
    ADD CONSTRAINT bookings_guide_days_excl EXCLUDE USING gist (guide_id WITH =, daterange(date, date + day_count) WITH &&)
        WHERE (status IN ('accepted', 'confirmed', 'paid', 'completed'));
DROP INDEX bookings_guide_day_key;

CREATE TABLE guide_blocked_days (
    guide_id uuid NOT NULL REFERENCES guide_profiles ON DELETE CASCADE,
    date date NOT NULL,
    PRIMARY KEY (guide_id, date)
);

ALTER TABLE guide_profiles
    ADD COLUMN max_party_size integer CHECK (max_party_size BETWEEN 1 AND 20),
    DROP CONSTRAINT guide_profiles_status_check,
    ADD CONSTRAINT guide_profiles_status_check CHECK (status IN ('pending', 'verified', 'rejected', 'revoked'));

-- Only its notification distinguishes a stored revocation from a rejection.
UPDATE guide_profiles SET status = 'revoked'
WHERE status = 'rejected' AND EXISTS (
    SELECT FROM notifications WHERE recipient_id = user_id AND kind = 'guide_revoked' AND created_at >= submitted_at);

-- +goose Down
UPDATE guide_profiles SET status = 'rejected' WHERE status = 'revoked';
ALTER TABLE guide_profiles
    DROP COLUMN max_party_size,
    DROP CONSTRAINT guide_profiles_status_check,
    ADD CONSTRAINT guide_profiles_status_check CHECK (status IN ('pending', 'verified', 'rejected'));
DROP TABLE guide_blocked_days;
CREATE UNIQUE INDEX bookings_guide_day_key ON bookings (guide_id, date) WHERE status IN ('accepted', 'paid', 'completed');
ALTER TABLE bookings
    DROP CONSTRAINT bookings_guide_days_excl,
    DROP CONSTRAINT bookings_due_at_check,
    DROP CONSTRAINT bookings_status_check,
    DROP COLUMN day_count,
    DROP COLUMN payment_mode,
    ALTER COLUMN amount_cents TYPE integer,
    ADD CONSTRAINT bookings_status_check CHECK (status IN ('requested', 'accepted', 'declined', 'paid', 'cancelled', 'completed')),
    ADD CONSTRAINT bookings_check1 CHECK ((due_at IS NOT NULL) = (status IN ('requested', 'accepted', 'paid')));
DROP EXTENSION btree_gist;
