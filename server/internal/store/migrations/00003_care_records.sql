-- +goose Up
CREATE TABLE files (
    object_key text PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users,
    record_id  uuid,
    is_photo   boolean NOT NULL,
    mime       text NOT NULL,
    size_bytes bigint NOT NULL CHECK (size_bytes > 0),
    width      integer NOT NULL,
    height     integer NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (owner_id, object_key)
);
CREATE INDEX ON files (created_at) WHERE record_id IS NULL;

CREATE TABLE documents (
    id         uuid PRIMARY KEY,
    pet_id     uuid NOT NULL,
    owner_id   uuid NOT NULL,
    title      text NOT NULL CHECK (title <> ''),
    mime       text NOT NULL,
    object_key text NOT NULL UNIQUE,
    size_bytes bigint NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (pet_id, owner_id) REFERENCES pets (id, owner_id) ON DELETE CASCADE,
    FOREIGN KEY (owner_id, object_key) REFERENCES files (owner_id, object_key)
);
CREATE INDEX ON documents (owner_id, created_at, id);

CREATE TABLE photos (
    id         uuid PRIMARY KEY,
    pet_id     uuid NOT NULL,
    owner_id   uuid NOT NULL,
    object_key text NOT NULL UNIQUE,
    width      integer NOT NULL,
    height     integer NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (pet_id, owner_id) REFERENCES pets (id, owner_id) ON DELETE CASCADE,
    FOREIGN KEY (owner_id, object_key) REFERENCES files (owner_id, object_key)
);
CREATE INDEX ON photos (owner_id, created_at, id);
ALTER TABLE pets ADD FOREIGN KEY (cover_photo_id) REFERENCES photos ON DELETE SET NULL;

CREATE TABLE weight_entries (
    id            uuid PRIMARY KEY,
    pet_id        uuid NOT NULL,
    owner_id      uuid NOT NULL,
    kg            numeric(5, 2) NOT NULL CHECK (kg BETWEEN 0.05 AND 150),
    entered_value numeric(6, 3) NOT NULL,
    entered_unit  text NOT NULL CHECK (entered_unit IN ('kg', 'lb')),
    measured_on   date NOT NULL,
    created_at    timestamptz NOT NULL,
    FOREIGN KEY (pet_id, owner_id) REFERENCES pets (id, owner_id) ON DELETE CASCADE
);
CREATE INDEX ON weight_entries (owner_id, measured_on, id);

CREATE TABLE reminders (
    id              uuid PRIMARY KEY,
    pet_id          uuid NOT NULL,
    owner_id        uuid NOT NULL,
    title           text NOT NULL CHECK (title <> ''),
    type            text NOT NULL CHECK (type IN ('vet', 'vaccination', 'medication', 'other')),
    due_at          timestamptz NOT NULL,
    time_zone       text NOT NULL,
    repeat          text NOT NULL CHECK (repeat IN ('none', 'daily', 'weekly', 'monthly', 'yearly')),
    series_start_at timestamptz NOT NULL,
    completed_at    timestamptz,
    FOREIGN KEY (pet_id, owner_id) REFERENCES pets (id, owner_id) ON DELETE CASCADE
);
CREATE INDEX ON reminders (owner_id, due_at, id);
CREATE INDEX reminders_open_idx ON reminders (owner_id, due_at, id) WHERE completed_at IS NULL;
