export function up(db) {
  return db.raw("ALTER TABLE users ADD language text NOT NULL DEFAULT 'en'");
}

export function down(db) {
  return db.raw('ALTER TABLE users DROP language');
}
