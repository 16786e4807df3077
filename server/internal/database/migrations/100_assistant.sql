-- +goose Up
CREATE TABLE assistant_turns (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    role text NOT NULL CHECK (role IN ('user', 'assistant')),
    text text NOT NULL,
    kind text CHECK (kind IN ('answer', 'emergency', 'refuse_off_topic', 'refuse_dangerous', 'no_match')),
    follow_ups jsonb,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id),
    CHECK ((role = 'assistant') = (kind IS NOT NULL))
);
CREATE INDEX assistant_turns_history_idx ON assistant_turns (user_id, sequence_number);

-- One row per user, for the last UTC day on which they asked. It outlives a deleted conversation.
CREATE TABLE assistant_usages (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    day_start timestamptz NOT NULL,
    question_count integer NOT NULL
);

-- +goose Down
DROP TABLE assistant_usages;
DROP TABLE assistant_turns;
