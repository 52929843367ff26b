-- Up Migration

CREATE TABLE device_registrations (
  device_id uuid PRIMARY KEY,
  push_token text NOT NULL,
  session_id uuid,
  updated_at timestamptz NOT NULL
);

CREATE INDEX device_registrations_updated_at_index ON device_registrations (updated_at);

-- Down Migration

DROP TABLE device_registrations;
