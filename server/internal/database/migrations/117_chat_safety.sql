-- +goose Up
-- NULL unless the message waited on its author's phone.
ALTER TABLE messages ADD COLUMN written_at timestamptz;

ALTER TABLE thread_reads
    ADD COLUMN is_muted boolean NOT NULL DEFAULT false,
    ADD COLUMN has_left boolean NOT NULL DEFAULT false;

CREATE OR REPLACE VIEW thread_members (thread_id, user_id) AS
SELECT id, first_user_id FROM threads WHERE first_user_id IS NOT NULL
UNION ALL
SELECT id, second_user_id FROM threads WHERE second_user_id IS NOT NULL
UNION ALL
SELECT threads.id, participations.user_id
FROM threads JOIN participations USING (outing_id)
WHERE participations.status = 'accepted' AND NOT EXISTS (
    SELECT FROM thread_reads WHERE thread_id = threads.id AND user_id = participations.user_id AND has_left
);

-- In the thread of a closed outing, a block hides the messages of author_id from user_id.
CREATE VIEW hidden_authors (thread_id, user_id, author_id) AS
SELECT outings.id, block_pairs.user_id, block_pairs.other_user_id
FROM outings CROSS JOIN block_pairs WHERE outings.status <> 'planned';

-- The pairs with an open booking, in both directions. A block leaves their direct thread open.
CREATE VIEW open_booking_pairs (user_id, other_user_id) AS
SELECT guide_id, client_id FROM bookings WHERE due_at IS NOT NULL AND authorized_at IS NOT NULL
UNION ALL
SELECT client_id, guide_id FROM bookings WHERE due_at IS NOT NULL AND authorized_at IS NOT NULL;

CREATE VIEW closed_direct_pairs (user_id, other_user_id) AS
SELECT user_id, other_user_id FROM block_pairs WHERE NOT EXISTS (
    SELECT FROM open_booking_pairs AS booked
    WHERE booked.user_id = block_pairs.user_id AND booked.other_user_id = block_pairs.other_user_id
);

ALTER TABLE report_cases
    DROP COLUMN target_id,
    DROP CONSTRAINT report_cases_target_type_check,
    ADD COLUMN message_id uuid REFERENCES messages ON DELETE CASCADE;
ALTER TABLE report_cases
    ADD COLUMN target_id uuid NOT NULL
        GENERATED ALWAYS AS (coalesce(post_id, comment_id, message_id, reported_user_id)) STORED,
    ADD CONSTRAINT report_cases_target_type_check CHECK (target_type IN ('post', 'comment', 'message', 'user')),
    ADD CHECK ((target_type = 'message') = (message_id IS NOT NULL));
CREATE UNIQUE INDEX report_cases_open_target_key ON report_cases (target_id, target_type) WHERE status = 'open';
CREATE INDEX report_cases_message_id_idx ON report_cases (message_id);

-- +goose Down
DELETE FROM report_cases WHERE target_type = 'message';
ALTER TABLE report_cases DROP COLUMN target_id, DROP COLUMN message_id;
ALTER TABLE report_cases
    ADD COLUMN target_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(post_id, comment_id, reported_user_id)) STORED;
CREATE UNIQUE INDEX report_cases_open_target_key ON report_cases (target_id, target_type) WHERE status = 'open';

DROP VIEW closed_direct_pairs, open_booking_pairs, hidden_authors;
CREATE OR REPLACE VIEW thread_members (thread_id, user_id) AS
SELECT id, first_user_id FROM threads WHERE first_user_id IS NOT NULL
UNION ALL
SELECT id, second_user_id FROM threads WHERE second_user_id IS NOT NULL
UNION ALL
SELECT threads.id, participations.user_id
FROM threads JOIN participations USING (outing_id) WHERE participations.status = 'accepted';
ALTER TABLE thread_reads DROP COLUMN is_muted, DROP COLUMN has_left;
ALTER TABLE messages DROP COLUMN written_at;
