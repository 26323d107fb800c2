export function up(db) {
  return db.raw(`
    -- Time-ordered UUIDs (RFC 9562, version 7, with 12 sub-millisecond bits) keep index inserts local
    -- and break created_at ties in insertion order.
    CREATE FUNCTION generate_uuid_v7() RETURNS uuid LANGUAGE sql VOLATILE AS $$
      SELECT (
        lpad(to_hex(microseconds / 1000), 12, '0') || '7' ||
        lpad(to_hex(microseconds % 1000 * 4096 / 1000), 3, '0') ||
        right(replace(gen_random_uuid()::text, '-', ''), 16)
      )::uuid
      FROM (SELECT (extract(epoch FROM clock_timestamp()) * 1000000)::bigint AS microseconds) AS current_epoch
    $$;

    -- 'approved' is visible and exempt from automatic hiding until the next edit.
    CREATE DOMAIN moderation_status AS text NOT NULL DEFAULT 'visible'
      CHECK (VALUE IN ('visible', 'approved', 'hidden', 'removed'));

    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      email text UNIQUE,
      phone text UNIQUE,
      name text,
      country text,
      dob date,
      headline text NOT NULL DEFAULT '',
      bio text NOT NULL DEFAULT '',
      skills text[] NOT NULL DEFAULT '{}',
      roles text[] NOT NULL DEFAULT '{}',
      referral_code text NOT NULL UNIQUE,
      referred_by uuid REFERENCES users,
      moderation_status moderation_status,
      created_at timestamptz(3) NOT NULL,
      profile_completed_at timestamptz(3),
      suspended_at timestamptz(3),
      deleted_at timestamptz(3)
    );
    CREATE INDEX ON users (created_at) WHERE profile_completed_at IS NULL;
    CREATE INDEX ON users (referred_by) WHERE referred_by IS NOT NULL;
    CREATE INDEX ON users (id) WHERE suspended_at IS NOT NULL;

    CREATE TABLE blocks (
      blocker_id uuid NOT NULL REFERENCES users,
      blocked_id uuid NOT NULL REFERENCES users,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (blocker_id, blocked_id),
      CHECK (blocker_id <> blocked_id)
    );
    CREATE INDEX ON blocks (blocked_id, blocker_id);

    CREATE TABLE sign_in_codes (
      id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      destination_hmac text NOT NULL,
      code_hmac text NOT NULL,
      failed_attempt_count int NOT NULL DEFAULT 0,
      created_at timestamptz(3) NOT NULL,
      used_at timestamptz(3)
    );
    CREATE INDEX ON sign_in_codes (destination_hmac, id);

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      last_used_token_hash text,
      refreshed_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON sessions (user_id);
    CREATE INDEX ON sessions (refreshed_at);

    CREATE TABLE refresh_tokens (
      token_hash text PRIMARY KEY,
      parent_token_hash text,
      session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON refresh_tokens (session_id);
    CREATE INDEX ON refresh_tokens (created_at);

    CREATE TABLE user_devices (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      device_hmac text NOT NULL,
      PRIMARY KEY (user_id, device_hmac)
    );
    CREATE INDEX ON user_devices (device_hmac);

    CREATE TABLE media (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users,
      kind text NOT NULL CHECK (kind IN ('image', 'document')),
      file_name text,
      byte_count bigint NOT NULL,
      width int,
      height int,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON media (owner_id, created_at);
    ALTER TABLE users ADD avatar_id uuid REFERENCES media;

    -- source_id is the row that justifies the grant, such as an application.
    CREATE TABLE media_grants (
      media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      source_id uuid NOT NULL,
      PRIMARY KEY (media_id, user_id, source_id)
    );
    CREATE INDEX ON media_grants (source_id);

    CREATE TABLE notifications (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      user_id uuid NOT NULL REFERENCES users,
      actor_id uuid REFERENCES users,
      type text NOT NULL,
      params jsonb NOT NULL,
      created_at timestamptz(3) NOT NULL,
      read_at timestamptz(3)
    );
    CREATE INDEX ON notifications (user_id, created_at, id);
    CREATE INDEX ON notifications (user_id) WHERE read_at IS NULL;
    CREATE INDEX ON notifications (actor_id);

    -- @socket.io/postgres-adapter passes payloads over 8 KB through this table.
    CREATE TABLE socket_io_attachments (
      id bigserial UNIQUE,
      created_at timestamptz DEFAULT now(),
      payload bytea
    );
  `);
}

export function down(db) {
  return db.raw(`
    DROP TABLE socket_io_attachments, notifications, media_grants, media, user_devices,
      refresh_tokens, sessions, sign_in_codes, blocks, users;
    DROP DOMAIN moderation_status;
    DROP FUNCTION generate_uuid_v7;
  `);
}
