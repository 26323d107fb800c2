export function up(db) {
  return db.raw(`
    -- When deleteUnusedUploads last found a reference to the upload.
    ALTER TABLE media ADD checked_at timestamptz(3);
    CREATE INDEX media_check_index ON media ((coalesce(checked_at, created_at)));

    -- Deleting a media row looks up each foreign key that refers to it.
    CREATE INDEX users_avatar_index ON users (avatar_id) WHERE avatar_id IS NOT NULL;
    CREATE INDEX employer_profiles_logo_index ON employer_profiles (logo_id) WHERE logo_id IS NOT NULL;
    CREATE INDEX applications_cv_index ON applications (cv_id) WHERE cv_id IS NOT NULL;
    CREATE INDEX businesses_logo_index ON businesses (logo_id) WHERE logo_id IS NOT NULL;
    CREATE INDEX pitches_cover_index ON pitches (cover_id) WHERE cover_id IS NOT NULL;
    CREATE INDEX programmes_logo_index ON programmes (logo_id) WHERE logo_id IS NOT NULL;
  `);
}

export function down(db) {
  return db.raw(`
    DROP INDEX users_avatar_index, employer_profiles_logo_index, applications_cv_index,
      businesses_logo_index, pitches_cover_index, programmes_logo_index;
    ALTER TABLE media DROP checked_at;
  `);
}
