export function up(db) {
  return db.raw(`
    ALTER TABLE users ADD notification_preferences jsonb NOT NULL DEFAULT '{}';

    -- email_handled_at is set when the row is emailed, or skipped because of a preference or a missing address.
    -- source_id is the post, order or other row that a deduplicated notification is about.
    ALTER TABLE notifications ADD email_handled_at timestamptz(3), ADD source_id uuid;
    CREATE INDEX ON notifications (type, created_at) WHERE read_at IS NULL AND email_handled_at IS NULL;
    CREATE UNIQUE INDEX ON notifications (source_id, type, user_id, actor_id) WHERE source_id IS NOT NULL;
    CREATE UNIQUE INDEX ON notifications (source_id, type, user_id)
      WHERE source_id IS NOT NULL AND read_at IS NULL;
  `);
}

export function down(db) {
  return db.raw(`
    ALTER TABLE notifications DROP email_handled_at, DROP source_id;
    ALTER TABLE users DROP notification_preferences;
  `);
}
