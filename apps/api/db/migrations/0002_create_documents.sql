-- Up Migration

-- The state that the poller shares with the other replicas: one row for each name, overwritten in place.
CREATE TABLE documents (
  name text PRIMARY KEY,
  format_version integer NOT NULL,
  -- Increases with every write to the table, so that a follower can select what it has not read.
  revision bigint GENERATED ALWAYS AS IDENTITY,
  -- Not jsonb: no query reads inside a document, and jsonb rejects text that contains U+0000.
  body json NOT NULL
);

-- Down Migration

DROP TABLE documents;
