export function up(db) {
  return db.raw(`
    ALTER TABLE media
      ADD file_extension text,
      ADD duration_seconds int CHECK (duration_seconds > 0),
      DROP CONSTRAINT media_kind_check,
      ADD CONSTRAINT media_kind_check CHECK (kind IN ('image', 'document', 'audio'));
  `);
}

export function down(db) {
  return db.raw(`
    DELETE FROM media WHERE kind = 'audio';
    ALTER TABLE media
      DROP file_extension,
      DROP duration_seconds,
      DROP CONSTRAINT media_kind_check,
      ADD CONSTRAINT media_kind_check CHECK (kind IN ('image', 'document'));
  `);
}
