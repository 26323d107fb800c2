function buildCountFunction(buildCondition) {
  return `
    CREATE OR REPLACE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE
        was_counted boolean := (${buildCondition('OLD')}) IS TRUE;
        is_counted boolean := (${buildCondition('NEW')}) IS TRUE;
      BEGIN
        UPDATE posts SET comment_count = comment_count + is_counted::int - was_counted::int
        WHERE id = coalesce(NEW.post_id, OLD.post_id) AND is_counted <> was_counted;
        RETURN NULL;
      END
    $$`;
}

export function up(db) {
  return db.raw(`
    ALTER TABLE comments
      ADD is_author_suspended boolean NOT NULL DEFAULT false,
      DROP CONSTRAINT comments_author_id_idempotency_key_key,
      -- The index also finds the comments of a blocked member on a post.
      ADD UNIQUE (author_id, post_id, idempotency_key);

    ${buildCountFunction(row => `${row}.moderation_status IN ('visible', 'approved') AND NOT ${row}.is_author_suspended`)};
    CREATE OR REPLACE TRIGGER update_comment_count
      AFTER INSERT OR DELETE OR UPDATE OF moderation_status, is_author_suspended ON comments
      FOR EACH ROW EXECUTE FUNCTION update_comment_count();

    UPDATE comments SET is_author_suspended = true
    WHERE author_id IN (SELECT id FROM users WHERE suspended_at IS NOT NULL);
  `);
}

export function down(db) {
  return db.raw(`
    UPDATE comments SET is_author_suspended = false WHERE is_author_suspended;

    ${buildCountFunction(row => `${row}.moderation_status IN ('visible', 'approved')`)};
    CREATE OR REPLACE TRIGGER update_comment_count AFTER INSERT OR DELETE OR UPDATE OF moderation_status ON comments
      FOR EACH ROW EXECUTE FUNCTION update_comment_count();

    ALTER TABLE comments
      DROP is_author_suspended,
      DROP CONSTRAINT comments_author_id_post_id_idempotency_key_key,
      ADD UNIQUE (author_id, idempotency_key);
  `);
}
