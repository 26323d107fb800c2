export function up(db) {
  return db.raw(`
    ALTER TABLE users
      ADD talent_visible boolean NOT NULL DEFAULT false,
      ADD search_vector tsvector NOT NULL DEFAULT '';
    CREATE INDEX ON users USING gin (search_vector);
  `);
}

export function down(db) {
  return db.raw('ALTER TABLE users DROP talent_visible, DROP search_vector');
}
