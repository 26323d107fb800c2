export function up(db) {
  return db.raw(`
    -- Provides the GiST operator class for uuid equality, which the exclusion constraint needs.
    CREATE EXTENSION IF NOT EXISTS btree_gist;

    CREATE TABLE mentor_profiles (
      id uuid PRIMARY KEY REFERENCES users,
      about text NOT NULL DEFAULT '',
      topics text[] NOT NULL DEFAULT '{}',
      topic_keys text[] NOT NULL DEFAULT '{}',
      price_coins int NOT NULL DEFAULT 0 CHECK (price_coins >= 0),
      price_minor bigint NOT NULL DEFAULT 0 CHECK (price_minor >= 0),
      currency text NOT NULL DEFAULT 'USD',
      beginner_friendly boolean NOT NULL DEFAULT true,
      -- NULL until the mentor first saves the profile.
      time_zone text,
      -- Weekly windows, and YYYY-MM-DD dates, in time_zone.
      slots jsonb NOT NULL DEFAULT '[]',
      dates_off text[] NOT NULL DEFAULT '{}',
      is_paused boolean NOT NULL DEFAULT false,
      is_bookable boolean GENERATED ALWAYS AS (NOT is_paused AND slots <> '[]') STORED,
      session_count int NOT NULL DEFAULT 0,
      search_vector tsvector NOT NULL DEFAULT '',
      moderation_status moderation_status,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON mentor_profiles (session_count, id) WHERE is_bookable;
    CREATE INDEX ON mentor_profiles USING gin (topic_keys);
    CREATE INDEX ON mentor_profiles USING gin (search_vector);

    CREATE TABLE bookings (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      mentor_id uuid NOT NULL REFERENCES mentor_profiles,
      mentee_id uuid NOT NULL REFERENCES users,
      start_at timestamptz(3) NOT NULL,
      end_at timestamptz(3) NOT NULL,
      duration_min int NOT NULL CHECK (duration_min IN (30, 60)),
      note text NOT NULL,
      pay_method text NOT NULL CHECK (pay_method IN ('coins', 'card')),
      price_coins int NOT NULL,
      price_minor bigint NOT NULL,
      currency text NOT NULL,
      status text NOT NULL DEFAULT 'pending_payment'
        CHECK (status IN ('pending_payment', 'confirmed', 'completed', 'cancelled', 'no_show')),
      status_reason text,
      room_name text NOT NULL DEFAULT gen_random_uuid(),
      moderation_status moderation_status,
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      confirmed_at timestamptz(3),
      UNIQUE (mentee_id, idempotency_key),
      CHECK (mentor_id <> mentee_id),
      CHECK (CASE pay_method WHEN 'coins' THEN price_minor = 0 ELSE price_coins = 0 AND price_minor > 0 END),
      CHECK ((status_reason IS NOT NULL) = (status IN ('cancelled', 'no_show')))
    );
    CREATE INDEX ON bookings (created_at) WHERE status = 'pending_payment';
    CREATE INDEX ON bookings (end_at) WHERE status = 'confirmed';
    CREATE INDEX ON bookings (mentor_id, status);

    -- One row for the mentor and one for the mentee, so that one constraint covers a member in both roles.
    CREATE TABLE booking_participants (
      booking_id uuid NOT NULL REFERENCES bookings,
      user_id uuid NOT NULL REFERENCES users,
      start_at timestamptz(3) NOT NULL,
      end_at timestamptz(3) NOT NULL,
      -- True while the booking is pending_payment or confirmed.
      is_active boolean NOT NULL DEFAULT true,
      joined_at timestamptz(3),
      connected_at timestamptz(3),
      PRIMARY KEY (booking_id, user_id),
      EXCLUDE USING gist (user_id WITH =, tstzrange(start_at, end_at) WITH &&) WHERE (is_active)
    );
    CREATE INDEX ON booking_participants (user_id, is_active, start_at, booking_id);
  `);
}

export function down(db) {
  return db.raw('DROP TABLE booking_participants, bookings, mentor_profiles');
}
