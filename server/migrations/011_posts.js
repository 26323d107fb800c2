export function up(db) {
  return db.raw(`
    CREATE TABLE posts (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      author_id uuid NOT NULL REFERENCES users,
      -- NULL for a post in the Square. The migration that creates rooms adds the foreign key.
      room_id uuid,
      type text NOT NULL CHECK (type IN ('post', 'question', 'work')),
      body text NOT NULL,
      image_ids uuid[] NOT NULL DEFAULT '{}' CHECK (cardinality(image_ids) <= 4),
      -- Width divided by height of the first image, which is all that the layout of a card needs.
      image_aspect_ratio real,
      like_count int NOT NULL DEFAULT 0 CHECK (like_count >= 0),
      comment_count int NOT NULL DEFAULT 0 CHECK (comment_count >= 0),
      moderation_status moderation_status,
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      edited_at timestamptz(3),
      UNIQUE (author_id, idempotency_key)
    );
    CREATE INDEX ON posts (created_at, id) WHERE room_id IS NULL;
    CREATE INDEX ON posts (type, created_at, id) WHERE room_id IS NULL;
    CREATE INDEX ON posts (author_id, created_at, id);

    CREATE TABLE post_likes (
      post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      PRIMARY KEY (post_id, user_id)
    );
    CREATE INDEX ON post_likes (user_id);

    CREATE TABLE comments (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
      author_id uuid NOT NULL REFERENCES users,
      body text NOT NULL,
      moderation_status moderation_status,
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      edited_at timestamptz(3),
      UNIQUE (author_id, idempotency_key)
    );
    CREATE INDEX ON comments (post_id, created_at, id);

    -- Triggers keep both counters exact for every writer, including moderation and account erasure.
    CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        UPDATE posts SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
        WHERE id = coalesce(NEW.post_id, OLD.post_id);
        RETURN NULL;
      END
    $$;
    CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON post_likes
      FOR EACH ROW EXECUTE FUNCTION update_like_count();

    CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE
        was_counted boolean := (OLD.moderation_status IN ('visible', 'approved')) IS TRUE;
        is_counted boolean := (NEW.moderation_status IN ('visible', 'approved')) IS TRUE;
      BEGIN
        UPDATE posts SET comment_count = comment_count + is_counted::int - was_counted::int
        WHERE id = coalesce(NEW.post_id, OLD.post_id) AND is_counted <> was_counted;
        RETURN NULL;
      END
    $$;
    CREATE TRIGGER update_comment_count AFTER INSERT OR DELETE OR UPDATE OF moderation_status ON comments
      FOR EACH ROW EXECUTE FUNCTION update_comment_count();
  `);
}

export function down(db) {
  return db.raw(`
    DROP TABLE comments, post_likes, posts;
    DROP FUNCTION update_comment_count, update_like_count;
  `);
}
