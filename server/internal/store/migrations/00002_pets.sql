-- +goose Up
-- Tables with pet_id and owner_id reference both columns, so that no record can be attached to
-- another owner's pet. The same holds for object_key and owner_id.
CREATE TABLE pets (
    id                      uuid PRIMARY KEY,
    owner_id                uuid NOT NULL REFERENCES users,
    public_id               text NOT NULL UNIQUE CHECK (length(public_id) = 8),
    name                    text NOT NULL CHECK (name <> ''),
    species                 text NOT NULL CHECK (species IN ('dog', 'cat', 'bird', 'rabbit', 'other')),
    breed                   text,
    sex                     text CHECK (sex IN ('male', 'female')),
    birth_date              date,
    colour                  text,
    medical_notes           text,
    public_fields           jsonb NOT NULL,
    care_flags              jsonb NOT NULL,
    status                  text NOT NULL CHECK (status IN ('safe', 'lost')),
    lost_since              timestamptz,
    lost_last_seen          text,
    lost_note               text,
    lost_show_phone         boolean NOT NULL,
    lost_show_medical_notes boolean NOT NULL,
    cover_photo_id          uuid,
    contact_phone           phone_number,
    contact_email           text,
    contact_show_phone      boolean NOT NULL,
    contact_show_email      boolean NOT NULL,
    created_at              timestamptz NOT NULL,
    updated_at              timestamptz NOT NULL,
    UNIQUE (id, owner_id),
    CHECK ((status = 'lost') = (lost_since IS NOT NULL))
);
CREATE INDEX ON pets (owner_id, created_at, id);
CREATE INDEX ON pets (cover_photo_id) WHERE cover_photo_id IS NOT NULL;

CREATE TABLE tags (
    id         uuid PRIMARY KEY,
    pet_id     uuid,
    owner_id   uuid,
    code       text NOT NULL UNIQUE CHECK (length(code) = 10),
    state      text NOT NULL CHECK (state IN ('unassigned', 'active', 'deactivated')),
    label      text NOT NULL,
    colour     text NOT NULL,
    caption    text NOT NULL,
    created_at timestamptz NOT NULL,
    FOREIGN KEY (pet_id, owner_id) REFERENCES pets (id, owner_id) MATCH FULL,
    CHECK (state = 'deactivated' OR (state = 'active') = (pet_id IS NOT NULL))
);
CREATE INDEX ON tags (owner_id, created_at, id);

CREATE TABLE microchips (
    id            uuid PRIMARY KEY,
    pet_id        uuid NOT NULL,
    owner_id      uuid NOT NULL,
    number        text NOT NULL UNIQUE CHECK (number ~ '^([0-9]{15}|[0-9A-Z]{9,10})$'),
    brand         text NOT NULL,
    registered_at timestamptz NOT NULL,
    FOREIGN KEY (pet_id, owner_id) REFERENCES pets (id, owner_id)
);
CREATE INDEX ON microchips (owner_id, registered_at, id);
