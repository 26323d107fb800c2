export function up(db) {
  return db.raw(`
    CREATE TABLE businesses (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      owner_id uuid NOT NULL UNIQUE REFERENCES users,
      name text NOT NULL DEFAULT '',
      description text NOT NULL DEFAULT '',
      category text,
      country text NOT NULL,
      city text NOT NULL DEFAULT '',
      opening_hours text NOT NULL DEFAULT '',
      logo_id uuid REFERENCES media,
      published boolean NOT NULL DEFAULT false,
      search_vector tsvector NOT NULL DEFAULT '',
      moderation_status moderation_status,
      created_at timestamptz(3) NOT NULL,
      CHECK (NOT published OR (name <> '' AND description <> '' AND category IS NOT NULL))
    );
    CREATE INDEX ON businesses (created_at, id) WHERE published;
    CREATE INDEX ON businesses (category, created_at, id) WHERE published;
    CREATE INDEX ON businesses (country, created_at, id) WHERE published;
    CREATE INDEX ON businesses USING gin (search_vector);
  `);
}

export function down(db) {
  return db.raw('DROP TABLE businesses');
}
