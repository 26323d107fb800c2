export function up(db) {
  return db.raw(`
    CREATE TABLE threads (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      kind text NOT NULL CHECK (kind IN ('room', 'enquiry', 'direct')),
      -- The sorted ids of the two members, so that a pair has one direct thread.
      direct_key text UNIQUE CHECK ((direct_key IS NOT NULL) = (kind = 'direct')),
      -- Every message updates these two columns. An index on either would prevent heap-only updates.
      last_sequence int NOT NULL DEFAULT 0,
      last_activity_at timestamptz(3) NOT NULL
    );

    CREATE TABLE thread_members (
      thread_id uuid NOT NULL REFERENCES threads,
      user_id uuid NOT NULL REFERENCES users,
      last_read_sequence int NOT NULL DEFAULT 0,
      is_muted boolean NOT NULL DEFAULT false,
      PRIMARY KEY (thread_id, user_id)
    );
    CREATE INDEX ON thread_members (user_id);

    CREATE TABLE messages (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      thread_id uuid NOT NULL REFERENCES threads,
      sequence int NOT NULL,
      author_id uuid NOT NULL REFERENCES users,
      -- Empty for a message that stands for a room post.
      body text NOT NULL,
      post_id uuid,
      moderation_status moderation_status,
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      UNIQUE (thread_id, sequence),
      CONSTRAINT messages_idempotency_key UNIQUE (author_id, thread_id, idempotency_key)
    );
  `);
}

export function down(db) {
  return db.raw('DROP TABLE messages, thread_members, threads');
}
