-- +goose Up
-- Accounts whose posts, comments and likes are hidden.
CREATE VIEW inactive_users AS
SELECT id FROM users WHERE suspended_at IS NOT NULL OR deletion_requested_at IS NOT NULL;
CREATE INDEX users_inactive_idx ON users (id) WHERE suspended_at IS NOT NULL OR deletion_requested_at IS NOT NULL;

-- A deleted post keeps its row, without content, so that a repeated create cannot revive it.
CREATE TABLE posts (
    id uuid PRIMARY KEY,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    summit_id uuid NOT NULL REFERENCES summits ON DELETE RESTRICT,
    outing_id uuid REFERENCES outings ON DELETE SET NULL,
    caption text NOT NULL,
    created_at timestamptz NOT NULL,
    -- Set while reports hide the post pending review.
    hidden_at timestamptz,
    deleted_at timestamptz
);
CREATE INDEX posts_created_at_idx ON posts (created_at, id) WHERE deleted_at IS NULL;
CREATE INDEX posts_author_id_idx ON posts (author_id, created_at, id);
CREATE INDEX posts_summit_id_idx ON posts (summit_id);
CREATE INDEX posts_outing_id_idx ON posts (outing_id) WHERE outing_id IS NOT NULL;

-- The posts that every user may see, blocks aside.
CREATE VIEW visible_posts AS
SELECT * FROM posts
WHERE deleted_at IS NULL AND hidden_at IS NULL
    AND NOT EXISTS (SELECT FROM inactive_users WHERE inactive_users.id = posts.author_id);

CREATE TABLE post_photos (
    media_id uuid PRIMARY KEY REFERENCES media ON DELETE CASCADE,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    position integer NOT NULL CHECK (position BETWEEN 0 AND 9),
    UNIQUE (post_id, position)
);

CREATE TABLE post_likes (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX post_likes_user_id_idx ON post_likes (user_id);

CREATE TABLE comments (
    id uuid PRIMARY KEY,
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    body text NOT NULL,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz
);
CREATE INDEX comments_post_id_idx ON comments (post_id, created_at, id);
CREATE INDEX comments_author_id_idx ON comments (author_id);

-- +goose Down
DROP VIEW visible_posts, inactive_users;
DROP TABLE comments, post_likes, post_photos, posts;
DROP INDEX users_inactive_idx;
