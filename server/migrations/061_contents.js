export function up(db) {
  return db.raw(`
    CREATE TABLE contents (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      author_id uuid NOT NULL REFERENCES users,
      kind text NOT NULL CHECK (kind IN ('article', 'podcast', 'event')),
      title text NOT NULL,
      -- Sanitized HTML for an article, and plain text otherwise.
      body text NOT NULL,
      -- The body without markup.
      plain_text text NOT NULL,
      excerpt text,
      reading_minutes int,
      cover_id uuid REFERENCES media,
      audio_id uuid REFERENCES media,
      starts_at timestamptz(3),
      ends_at timestamptz(3),
      location text NOT NULL DEFAULT '',
      online_url text NOT NULL DEFAULT '',
      search_vector tsvector NOT NULL,
      moderation_status moderation_status,
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      UNIQUE (author_id, idempotency_key),
      CHECK ((kind = 'article') = (excerpt IS NOT NULL AND reading_minutes IS NOT NULL)),
      CHECK ((kind = 'podcast') = (audio_id IS NOT NULL)),
      CHECK ((kind = 'event') = (starts_at IS NOT NULL AND ends_at IS NOT NULL)),
      CHECK ((kind = 'event') = (location <> '' OR online_url <> '')),
      CHECK (ends_at > starts_at)
    );
    CREATE INDEX ON contents (kind, created_at, id);
    CREATE INDEX ON contents (author_id, kind, created_at, id);
    CREATE INDEX ON contents (starts_at, id) WHERE kind = 'event';
    CREATE INDEX ON contents (audio_id) WHERE audio_id IS NOT NULL;
    CREATE INDEX ON contents (cover_id) WHERE cover_id IS NOT NULL;
    CREATE INDEX ON contents USING gin (search_vector);

    CREATE TABLE rsvps (
      content_id uuid NOT NULL REFERENCES contents ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, content_id)
    );
    CREATE INDEX ON rsvps (content_id, created_at, user_id);
  `);
}

export function down(db) {
  return db.raw('DROP TABLE rsvps, contents');
}
