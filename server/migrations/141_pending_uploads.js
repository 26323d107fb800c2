export function up(db) {
  return db.raw(`
    -- An upload that may have a directory, and has no media row yet.
    CREATE TABLE pending_uploads (
      id uuid PRIMARY KEY,
      created_at timestamptz(3) NOT NULL
    );
  `);
}

export function down(db) {
  return db.raw('DROP TABLE pending_uploads');
}
