export function up(db) {
  return db.raw(`
    -- A room shares its id with its thread, and its members are the thread's.
    CREATE TABLE rooms (
      id uuid PRIMARY KEY REFERENCES threads,
      name text NOT NULL,
      topic text NOT NULL,
      icon text NOT NULL,
      member_count int NOT NULL DEFAULT 0 CHECK (member_count >= 0)
    );
    CREATE UNIQUE INDEX rooms_name_key ON rooms (lower(name));

    -- Deferred, so that an unknown room fails the membership check before it fails this constraint.
    ALTER TABLE posts ADD FOREIGN KEY (room_id) REFERENCES rooms DEFERRABLE INITIALLY DEFERRED;
    ALTER TABLE messages ADD FOREIGN KEY (post_id) REFERENCES posts ON DELETE SET NULL;
    CREATE INDEX messages_post_index ON messages (post_id) WHERE post_id IS NOT NULL;

    WITH default_rooms AS (
      INSERT INTO rooms (id, name, topic, icon)
      SELECT generate_uuid_v7(), * FROM (VALUES
        ('Jobs', 'Openings, CV feedback, interviews and what to ask for pay.', 'work'),
        ('Tech', 'Code, data and the tools we build with. Beginners welcome.', 'code'),
        ('Business', 'Customers, suppliers, paperwork and trading across borders.', 'shop'),
        ('Relocation', 'Visas, rent and settling in, from people who have made the move.', 'travel'),
        ('Freelancing', 'Finding clients, setting rates and getting paid on time.', 'laptop'),
        ('Creatives', 'Design, photography, fashion, writing and craft.', 'design'),
        ('Funding', 'Grants, loans and investors, and how to approach them.', 'money'),
        ('Agribusiness', 'Growing, storing, processing and selling food.', 'farming'),
        ('Scholarships', 'Deadlines, essays and life as a student.', 'study')
      ) AS room
      RETURNING id
    )
    INSERT INTO threads (id, kind, last_activity_at) SELECT id, 'room', now() FROM default_rooms;
  `);
}

export function down(db) {
  return db.raw(`
    DROP INDEX messages_post_index;
    ALTER TABLE messages DROP CONSTRAINT messages_post_id_fkey;
    DROP TABLE rooms CASCADE;
    DELETE FROM posts WHERE room_id IS NOT NULL;
    DELETE FROM messages USING threads WHERE threads.id = thread_id AND kind = 'room';
    DELETE FROM thread_members USING threads WHERE threads.id = thread_id AND kind = 'room';
    DELETE FROM threads WHERE kind = 'room';
  `);
}
