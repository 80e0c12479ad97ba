-- +goose Up
-- Each table here is an outbox. Its last five columns are the job's state.
CREATE TABLE deliveries (
    id                uuid PRIMARY KEY,
    user_id           uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    scan_event_id     uuid REFERENCES scan_events ON DELETE CASCADE,
    backup_contact_id uuid REFERENCES backup_contacts ON DELETE CASCADE,
    -- Set on each SMS that counts towards its pet's hourly limit.
    quota_pet_id      uuid REFERENCES pets ON DELETE CASCADE,
    channel           text NOT NULL CHECK (channel IN ('push', 'sms', 'email')),
    recipient         text NOT NULL,
    platform          text NOT NULL,
    title             text NOT NULL,
    body              text NOT NULL,
    route             text NOT NULL,
    created_at        timestamptz NOT NULL,
    state             text NOT NULL CHECK (state IN ('pending', 'succeeded', 'failed', 'limited', 'unavailable')),
    attempt_count     integer NOT NULL,
    next_attempt_at   timestamptz NOT NULL,
    last_attempt_at   timestamptz,
    last_error        text
);
CREATE INDEX ON deliveries (next_attempt_at) WHERE state = 'pending';
CREATE INDEX ON deliveries (user_id);
CREATE INDEX ON deliveries (scan_event_id);
CREATE INDEX ON deliveries (backup_contact_id) WHERE backup_contact_id IS NOT NULL;
CREATE INDEX ON deliveries (quota_pet_id, created_at) WHERE quota_pet_id IS NOT NULL;

CREATE TABLE escalations (
    id              uuid PRIMARY KEY,
    scan_event_id   uuid NOT NULL UNIQUE REFERENCES scan_events ON DELETE CASCADE,
    state           text NOT NULL CHECK (state IN ('pending', 'succeeded', 'failed')),
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    last_attempt_at timestamptz,
    last_error      text
);
CREATE INDEX ON escalations (next_attempt_at) WHERE state = 'pending';

CREATE TABLE chip_syncs (
    id              uuid PRIMARY KEY,
    chip_id         uuid NOT NULL REFERENCES microchips ON DELETE CASCADE,
    database        text NOT NULL,
    state           text NOT NULL CHECK (state IN ('pending', 'succeeded', 'failed')),
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    last_attempt_at timestamptz,
    last_error      text,
    UNIQUE (chip_id, database)
);
CREATE INDEX ON chip_syncs (next_attempt_at) WHERE state = 'pending';

CREATE TABLE chip_removals (
    id              uuid PRIMARY KEY,
    number          text NOT NULL,
    database        text NOT NULL,
    state           text NOT NULL CHECK (state IN ('pending', 'succeeded', 'failed')),
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    last_attempt_at timestamptz,
    last_error      text
);
CREATE INDEX ON chip_removals (next_attempt_at) WHERE state = 'pending';

CREATE TABLE file_deletions (
    id              uuid PRIMARY KEY,
    object_key      text NOT NULL,
    variants        jsonb NOT NULL,
    state           text NOT NULL CHECK (state IN ('pending', 'succeeded', 'failed')),
    attempt_count   integer NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    last_attempt_at timestamptz,
    last_error      text
);
CREATE INDEX ON file_deletions (next_attempt_at) WHERE state = 'pending';
