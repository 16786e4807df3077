-- +goose Up
ALTER TABLE participations
    DROP CONSTRAINT participations_status_check,
    ADD CONSTRAINT participations_status_check CHECK (status IN ('invited', 'requested', 'accepted', 'declined', 'left')),
    -- True if the status changed from accepted to declined.
    ADD COLUMN was_removed boolean NOT NULL DEFAULT false;
CREATE INDEX participations_unanswered_idx ON participations (outing_id) WHERE status IN ('invited', 'requested');

UPDATE participations SET was_removed = true
WHERE status = 'declined' AND 'participant_removed' = (
    SELECT kind FROM notifications
    WHERE recipient_id = participations.user_id AND subject_id = participations.outing_id
        AND kind IN ('participant_removed', 'join_declined')
    ORDER BY created_at DESC LIMIT 1);

ALTER TABLE outings ADD COLUMN required_gear jsonb;
CREATE INDEX outings_planned_idx ON outings (ends_at) WHERE status = 'planned';

CREATE TABLE guests (
    id uuid PRIMARY KEY,
    outing_id uuid NOT NULL REFERENCES outings ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX guests_outing_id_idx ON guests (outing_id);
CREATE INDEX guests_author_id_idx ON guests (author_id);

-- Distinguishes a removed guest from an unknown id, for writes that were queued before the removal.
CREATE TABLE removed_guests (
    outing_id uuid NOT NULL REFERENCES outings ON DELETE CASCADE,
    id uuid NOT NULL,
    PRIMARY KEY (outing_id, id)
);

ALTER TABLE checklist_entries
    ADD COLUMN guest_carrier_id uuid REFERENCES guests ON DELETE SET NULL CHECK (guest_carrier_id IS NULL OR is_team);
CREATE INDEX checklist_entries_guest_carrier_id_idx ON checklist_entries (guest_carrier_id) WHERE guest_carrier_id IS NOT NULL;

-- The team gear that a guest brings. item has the keys of to_item_snapshot.
CREATE TABLE guest_entries (
    outing_id uuid NOT NULL REFERENCES outings ON DELETE CASCADE,
    gear_item_id uuid NOT NULL,
    guest_id uuid NOT NULL REFERENCES guests ON DELETE CASCADE,
    item jsonb NOT NULL,
    quantity integer NOT NULL CHECK (quantity BETWEEN 1 AND 999),
    packed boolean NOT NULL,
    carrier_id uuid REFERENCES users ON DELETE SET NULL,
    guest_carrier_id uuid REFERENCES guests ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (outing_id, gear_item_id)
);
CREATE INDEX guest_entries_guest_id_idx ON guest_entries (guest_id);
CREATE INDEX guest_entries_carrier_id_idx ON guest_entries (carrier_id);
CREATE INDEX guest_entries_guest_carrier_id_idx ON guest_entries (guest_carrier_id);

-- The team gear of active participants and of guests. owner_id and carrier_id are a user's or
-- a guest's. author_id is the user who edits the entry.
CREATE VIEW team_entries AS
SELECT entry.outing_id, entry.user_id AS owner_id, entry.gear_item_id, entry.user_id AS author_id,
    COALESCE(entry.carrier_id, entry.guest_carrier_id, entry.user_id) AS carrier_id,
    entry.quantity, entry.packed, entry.created_at,
    COALESCE(entry.item_snapshot, to_item_snapshot(gear_items), entry.unowned_item) AS item
FROM checklist_entries entry
JOIN participations USING (outing_id, user_id)
LEFT JOIN gear_items ON gear_items.id = entry.gear_item_id AND gear_items.owner_id = entry.user_id
WHERE entry.is_team AND participations.status = 'accepted'
    AND NOT EXISTS (SELECT FROM inactive_users WHERE inactive_users.id = entry.user_id)
UNION ALL
SELECT entry.outing_id, entry.guest_id, entry.gear_item_id, guests.author_id,
    COALESCE(entry.carrier_id, entry.guest_carrier_id, entry.guest_id),
    entry.quantity, entry.packed, entry.created_at, entry.item
FROM guest_entries entry
JOIN guests ON guests.id = entry.guest_id;

-- Each team entry as the party last knew it. A difference from team_entries is a notice to send.
CREATE TABLE announced_entries (
    outing_id uuid NOT NULL REFERENCES outings ON DELETE CASCADE,
    owner_id uuid NOT NULL,
    gear_item_id uuid NOT NULL,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    carrier_id uuid NOT NULL,
    quantity integer NOT NULL,
    gear_type text NOT NULL,
    category text NOT NULL,
    warning text NOT NULL DEFAULT '',
    PRIMARY KEY (outing_id, owner_id, gear_item_id)
);
CREATE INDEX announced_entries_author_id_idx ON announced_entries (author_id);

INSERT INTO announced_entries (outing_id, owner_id, gear_item_id, author_id, carrier_id, quantity, gear_type, category)
SELECT outing_id, owner_id, gear_item_id, author_id, carrier_id, quantity, COALESCE(item->>'gear_type', ''), item->>'category'
FROM team_entries WHERE outing_id IN (SELECT id FROM outings WHERE status = 'planned');

-- Partners see a new entry at once, so its removal is news even before the first comparison.
-- +goose StatementBegin
CREATE FUNCTION insert_announced_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO announced_entries (outing_id, owner_id, gear_item_id, author_id, carrier_id, quantity, gear_type, category)
    SELECT outing_id, owner_id, gear_item_id, author_id, owner_id, quantity, COALESCE(item->>'gear_type', ''), item->>'category'
    FROM team_entries WHERE outing_id = NEW.outing_id AND gear_item_id = NEW.gear_item_id
    ON CONFLICT DO NOTHING;
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER announce_inserted_entry AFTER INSERT ON checklist_entries
    FOR EACH ROW WHEN (NEW.is_team) EXECUTE FUNCTION insert_announced_entry();
CREATE TRIGGER announce_shared_entry AFTER UPDATE OF is_team ON checklist_entries
    FOR EACH ROW WHEN (NEW.is_team AND NOT OLD.is_team) EXECUTE FUNCTION insert_announced_entry();
CREATE TRIGGER announce_inserted_entry AFTER INSERT ON guest_entries
    FOR EACH ROW EXECUTE FUNCTION insert_announced_entry();
