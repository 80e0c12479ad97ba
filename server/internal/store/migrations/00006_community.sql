-- +goose Up
CREATE TABLE posts (
    id         uuid PRIMARY KEY,
    author_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text       text NOT NULL CHECK (length(text) BETWEEN 1 AND 2000),
    photo_key  text UNIQUE,
    pet_id     uuid REFERENCES pets ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (author_id, photo_key) REFERENCES files (owner_id, object_key) ON DELETE CASCADE
);
CREATE INDEX ON posts (created_at, id);
CREATE INDEX ON posts (author_id, created_at, id);
CREATE INDEX ON posts (pet_id) WHERE pet_id IS NOT NULL;

CREATE TABLE comments (
    id         uuid PRIMARY KEY,
    post_id    uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text       text NOT NULL CHECK (text <> ''),
    created_at timestamptz NOT NULL
);
CREATE INDEX ON comments (post_id, created_at, id);
CREATE INDEX ON comments (author_id);

CREATE TABLE messages (
    id         uuid PRIMARY KEY,
    from_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    to_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text       text NOT NULL CHECK (text <> ''),
    read       boolean NOT NULL,
    created_at timestamptz NOT NULL,
    CHECK (from_id <> to_id)
);
CREATE INDEX ON messages (from_id, to_id, created_at, id);
CREATE INDEX ON messages (to_id, from_id, created_at, id);
CREATE INDEX ON messages (to_id, from_id) WHERE NOT read;

-- A push repeats its message's text, so it is deleted with the message.
ALTER TABLE deliveries ADD COLUMN message_id uuid REFERENCES messages ON DELETE CASCADE;
CREATE INDEX ON deliveries (message_id) WHERE message_id IS NOT NULL;

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX ON blocks (blocked_id);

CREATE TABLE reports (
    id               uuid PRIMARY KEY,
    reporter_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    target_type      text NOT NULL CHECK (target_type IN ('user', 'post', 'comment')),
    target_id        uuid NOT NULL,
    -- A copy, so that the report outlives a deleted post or comment.
    target_text      text NOT NULL,
    reason           text NOT NULL,
    details          text NOT NULL,
    created_at       timestamptz NOT NULL
);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (reported_user_id);
