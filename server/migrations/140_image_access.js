export const IMAGE_COLUMNS = {
  businesses: 'logo_id',
  contents: 'cover_id',
  employer_profiles: 'logo_id',
  listings: 'image_ids',
  pitches: 'cover_id',
  posts: 'image_ids',
  programmes: 'logo_id',
  users: 'avatar_id',
};

export async function up(db) {
  await db.raw(`
    -- True once an item has stopped showing the image. Only then does a read need to look for other references.
    ALTER TABLE media ADD was_detached boolean NOT NULL DEFAULT false;

    -- The argument names a column of type uuid or uuid[].
    CREATE FUNCTION mark_detached_images() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        EXECUTE format(
          'UPDATE media SET was_detached = true WHERE id = ANY(ARRAY[]::uuid[] || ($1).%I) AND NOT was_detached',
          TG_ARGV[0]
        ) USING OLD;
        RETURN NULL;
      END
    $$;
    CREATE TRIGGER detach_images_on_soft_delete AFTER UPDATE OF deleted_at ON listings
      FOR EACH ROW EXECUTE FUNCTION mark_detached_images('image_ids');
  `);
  for (const [table, column] of Object.entries(IMAGE_COLUMNS)) {
    await db.raw(`
      CREATE TRIGGER detach_images_on_delete AFTER DELETE ON ${table}
        FOR EACH ROW EXECUTE FUNCTION mark_detached_images('${column}');
      CREATE TRIGGER detach_images_on_update AFTER UPDATE OF ${column}, moderation_status ON ${table}
        FOR EACH ROW WHEN (NEW.${column} IS DISTINCT FROM OLD.${column} OR NEW.moderation_status = 'removed')
        EXECUTE FUNCTION mark_detached_images('${column}');
    `);
  }
}

export function down(db) {
  return db.raw(`
    DROP FUNCTION mark_detached_images CASCADE;
    ALTER TABLE media DROP was_detached;
  `);
}
