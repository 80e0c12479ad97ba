-- +goose Up
CREATE DOMAIN phone_number AS text CHECK (VALUE ~ '^\+[1-9][0-9]{4,19}$');

CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    auth_subject          text UNIQUE,
    email                 text NOT NULL UNIQUE,
    phone                 phone_number,
    phone_verified        boolean NOT NULL,
    display_name          text NOT NULL,
    units                 text NOT NULL CHECK (units IN ('kg', 'lb')),
    locale                text NOT NULL CHECK (locale IN ('en', 'es')),
    push_enabled          boolean NOT NULL,
    sms_enabled           boolean NOT NULL,
    contacts_confirmed_at timestamptz NOT NULL,
    created_at            timestamptz NOT NULL,
    CHECK (phone IS NOT NULL OR NOT phone_verified)
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

CREATE TABLE devices (
    token      text PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    platform   text NOT NULL CHECK (platform IN ('ios', 'android'))
);
CREATE INDEX ON devices (user_id);

CREATE TABLE verification_codes (
    subject       text PRIMARY KEY,
    user_id       uuid REFERENCES users ON DELETE CASCADE,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE backup_contacts (
    id         uuid PRIMARY KEY,
    owner_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name       text NOT NULL CHECK (name <> ''),
    channel    text NOT NULL CHECK (channel IN ('sms', 'email')),
    address    text NOT NULL,
    state      text NOT NULL CHECK (state IN ('pending', 'confirmed', 'opted_out')),
    token      text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    UNIQUE (owner_id, address)
);
