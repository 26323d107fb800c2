export function up(db) {
  return db.raw(`
    CREATE TABLE reports (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      reporter_id uuid NOT NULL REFERENCES users,
      -- A key of context.reportTargets, which names the table that target_id refers to.
      target_type text NOT NULL,
      target_id uuid NOT NULL,
      author_id uuid NOT NULL REFERENCES users,
      reason text NOT NULL
        CHECK (reason IN ('scam', 'spam', 'harassment', 'inappropriate', 'impersonation', 'other')),
      details text NOT NULL,
      status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'actioned', 'dismissed')),
      created_at timestamptz(3) NOT NULL,
      CHECK (reporter_id <> author_id)
    );
    CREATE UNIQUE INDEX ON reports (target_type, target_id, reporter_id) WHERE status = 'open';
    CREATE INDEX ON reports (reporter_id, created_at);
    CREATE INDEX ON reports (author_id);
  `);
}

export function down(db) {
  return db.raw('DROP TABLE reports');
}
