-- +goose Up
CREATE TABLE bookings (
    id uuid PRIMARY KEY,
    guide_id uuid REFERENCES users ON DELETE SET NULL,
    client_id uuid REFERENCES users ON DELETE SET NULL,
    summit_id uuid NOT NULL REFERENCES summits ON DELETE RESTRICT,
    outing_id uuid REFERENCES outings ON DELETE SET NULL,
    date date NOT NULL,
    -- The midnights that begin and end date in the summit's time zone.
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    party_size integer NOT NULL CHECK (party_size BETWEEN 1 AND 20),
    message text NOT NULL,
    amount_cents integer NOT NULL CHECK (amount_cents > 0),
    currency text NOT NULL,
    status text NOT NULL CHECK (status IN ('requested', 'accepted', 'declined', 'paid', 'cancelled', 'completed')),
    close_reason text,
    -- The current payment. Any other payment of the booking is released.
    payment_id uuid,
    -- The next timed transition, and NULL once the booking is closed.
    due_at timestamptz,
    created_at timestamptz NOT NULL,
    -- NULL in a draft, which the guide does not see.
    authorized_at timestamptz,
    accepted_at timestamptz,
    paid_at timestamptz,
    closed_at timestamptz,
    CHECK (guide_id <> client_id),
    CHECK ((due_at IS NOT NULL) = (status IN ('requested', 'accepted', 'paid')))
);
CREATE UNIQUE INDEX bookings_guide_day_key ON bookings (guide_id, date) WHERE status IN ('accepted', 'paid', 'completed');
CREATE INDEX bookings_guide_id_idx ON bookings (guide_id, starts_at, id);
CREATE INDEX bookings_client_id_idx ON bookings (client_id, starts_at, id);
CREATE INDEX bookings_open_guide_id_idx ON bookings (guide_id, starts_at, id) WHERE due_at IS NOT NULL;
CREATE INDEX bookings_summit_id_idx ON bookings (summit_id);
CREATE INDEX bookings_outing_id_idx ON bookings (outing_id);
CREATE INDEX bookings_payment_id_idx ON bookings (payment_id);
CREATE INDEX bookings_due_at_idx ON bookings (due_at) WHERE due_at IS NOT NULL;

-- One row per hold. A status that ends in "ing" is an operation that was committed before the
-- processor was called, and that is repeated until its answer is committed too.
CREATE TABLE payments (
    id uuid PRIMARY KEY,
    booking_id uuid NOT NULL REFERENCES bookings ON DELETE RESTRICT,
    status text NOT NULL CHECK (status IN (
        'authorizing', 'authorized', 'capturing', 'captured', 'voiding', 'voided', 'refunding', 'refunded', 'declined', 'lapsed')),
    -- Empty once no further authorization can need it.
    card_token text NOT NULL,
    reference text NOT NULL,
    is_declined boolean NOT NULL,
    key_version integer NOT NULL,
    failure_count integer NOT NULL,
    retry_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK ((retry_at IS NOT NULL) = (status IN ('authorizing', 'capturing', 'voiding', 'refunding')))
);
CREATE UNIQUE INDEX payments_charge_key ON payments (booking_id) WHERE status IN ('capturing', 'captured', 'refunding', 'refunded');
CREATE INDEX payments_booking_id_idx ON payments (booking_id);
CREATE INDEX payments_retry_at_idx ON payments (retry_at) WHERE retry_at IS NOT NULL;

ALTER TABLE bookings ADD FOREIGN KEY (payment_id) REFERENCES payments ON DELETE RESTRICT;

-- +goose Down
DROP TABLE payments, bookings;
