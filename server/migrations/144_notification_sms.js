export function up(db) {
  return db.raw(`
    -- Set when the row is sent by email or SMS, or skipped because of a preference.
    ALTER TABLE notifications RENAME email_handled_at TO fallback_handled_at;
    ALTER TABLE users ADD notification_sms_sent_at timestamptz(3);
  `);
}

export function down(db) {
  return db.raw(`
    ALTER TABLE users DROP notification_sms_sent_at;
    ALTER TABLE notifications RENAME fallback_handled_at TO email_handled_at;
  `);
}
