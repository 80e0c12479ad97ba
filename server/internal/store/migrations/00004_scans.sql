-- +goose Up
CREATE TABLE scan_events (
    id                 uuid PRIMARY KEY,
    pet_id             uuid NOT NULL,
    owner_id           uuid NOT NULL,
    tag_id             uuid REFERENCES tags,
    browser_id         uuid NOT NULL,
    source             text NOT NULL CHECK (source IN ('tag', 'chip', 'web')),
    scanned_at         timestamptz NOT NULL,
    consent            boolean NOT NULL,
    lat                double precision CHECK (lat BETWEEN -90 AND 90),
    lng                double precision CHECK (lng BETWEEN -180 AND 180),
    accuracy_m         double precision CHECK (accuracy_m >= 0),
    location_shared_at timestamptz,
    finder_message     text,
    finder_phone       phone_number,
    reported_found_at  timestamptz,
    last_activity_at   timestamptz NOT NULL,
    opened_at          timestamptz,
    FOREIGN KEY (pet_id, owner_id) REFERENCES pets (id, owner_id) ON DELETE CASCADE,
    CHECK (num_nonnulls(lat, lng, accuracy_m, location_shared_at) = CASE WHEN consent THEN 4 ELSE 0 END)
);
CREATE INDEX ON scan_events (owner_id, scanned_at, id);
CREATE INDEX ON scan_events (pet_id, scanned_at, id) WHERE location_shared_at IS NOT NULL;
-- With pet_id in front, the planner would use this index for a pet's list and sort all of its events.
CREATE INDEX ON scan_events (browser_id);
CREATE INDEX ON scan_events (tag_id, scanned_at) WHERE tag_id IS NOT NULL;
CREATE INDEX ON scan_events (owner_id) WHERE opened_at IS NULL;

CREATE TABLE scan_messages (
    id            uuid PRIMARY KEY,
    scan_event_id uuid NOT NULL REFERENCES scan_events ON DELETE CASCADE,
    sender        text NOT NULL CHECK (sender IN ('finder', 'owner')),
    text          text NOT NULL CHECK (text <> ''),
    created_at    timestamptz NOT NULL,
    read_at       timestamptz
);
CREATE INDEX ON scan_messages (scan_event_id, created_at);
