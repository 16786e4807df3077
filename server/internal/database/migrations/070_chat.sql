-- +goose Up
-- An outing's thread has the outing's id. A direct thread has two users, in the order of their ids.
CREATE TABLE threads (
    id uuid PRIMARY KEY,
    outing_id uuid UNIQUE REFERENCES outings ON DELETE CASCADE CHECK (outing_id = id),
    first_user_id uuid REFERENCES users ON DELETE SET NULL,
    second_user_id uuid REFERENCES users ON DELETE SET NULL,
    last_sequence integer NOT NULL DEFAULT 0,
    last_message_at timestamptz,
    UNIQUE (first_user_id, second_user_id),
    CHECK (first_user_id < second_user_id)
);
CREATE INDEX threads_second_user_id_idx ON threads (second_user_id);

CREATE VIEW thread_members (thread_id, user_id) AS
SELECT id, first_user_id FROM threads WHERE first_user_id IS NOT NULL
UNION ALL
SELECT id, second_user_id FROM threads WHERE second_user_id IS NOT NULL
UNION ALL
SELECT threads.id, participations.user_id
FROM threads JOIN participations USING (outing_id) WHERE participations.status = 'accepted';

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    -- Counts from 1 in each thread, in commit order.
    sequence integer NOT NULL,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body text NOT NULL,
    media_id uuid REFERENCES media ON DELETE SET NULL,
    sent_at timestamptz NOT NULL,
    UNIQUE (thread_id, sequence)
);
CREATE INDEX messages_author_id_idx ON messages (author_id);
CREATE INDEX messages_media_id_idx ON messages (media_id) WHERE media_id IS NOT NULL;

CREATE TABLE thread_reads (
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    read_sequence integer NOT NULL,
    PRIMARY KEY (thread_id, user_id)
);
CREATE INDEX thread_reads_user_id_idx ON thread_reads (user_id);

-- +goose Down
DROP VIEW thread_members;
DROP TABLE thread_reads, messages, threads;
