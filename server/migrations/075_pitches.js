export function up(db) {
  return db.raw(`
    CREATE TABLE founder_profiles (
      user_id uuid PRIMARY KEY REFERENCES users,
      created_at timestamptz(3) NOT NULL
    );

    CREATE TABLE pitches (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      founder_id uuid NOT NULL REFERENCES founder_profiles,
      title text NOT NULL,
      summary text NOT NULL,
      cover_id uuid REFERENCES media,
      currency text NOT NULL,
      goal_minor bigint NOT NULL CHECK (goal_minor > 0),
      -- The sum of the succeeded backings, and the number of members who made them.
      raised_minor bigint NOT NULL DEFAULT 0 CHECK (raised_minor >= 0),
      backer_count int NOT NULL DEFAULT 0,
      -- The part of raised_minor that was returned when the pitch closed.
      refunded_minor bigint NOT NULL DEFAULT 0,
      progress_permille int GENERATED ALWAYS AS (least(raised_minor, goal_minor) * 1000 / goal_minor) STORED,
      deadline date NOT NULL,
      status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'live', 'funded', 'closed')),
      search_vector tsvector NOT NULL,
      moderation_status moderation_status,
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      published_at timestamptz(3) CHECK ((published_at IS NULL) = (status = 'draft')),
      -- Set when the payouts are scheduled or the refunds are requested.
      settled_at timestamptz(3) CHECK (settled_at IS NULL OR status IN ('funded', 'closed')),
      UNIQUE (founder_id, idempotency_key)
    );
    CREATE INDEX ON pitches (published_at, id) WHERE status <> 'draft' AND settled_at IS NULL;
    CREATE INDEX ON pitches (deadline, id) WHERE status <> 'draft' AND settled_at IS NULL;
    CREATE INDEX ON pitches (progress_permille, id) WHERE status = 'live';
    CREATE INDEX ON pitches (published_at, id) WHERE status = 'funded';
    CREATE INDEX ON pitches (founder_id, created_at, id);
    CREATE INDEX ON pitches USING gin (search_vector);

    -- The purchases row with the same id holds the amount in the backer's currency.
    CREATE TABLE backings (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      pitch_id uuid NOT NULL REFERENCES pitches,
      backer_id uuid NOT NULL REFERENCES users,
      -- In the currency of the pitch.
      amount_minor bigint NOT NULL CHECK (amount_minor > 0),
      status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'refunded', 'cancelled')),
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      UNIQUE (backer_id, idempotency_key)
    );
    CREATE INDEX ON backings (pitch_id, created_at, id);
    CREATE INDEX ON backings (pitch_id, backer_id) INCLUDE (amount_minor) WHERE status = 'succeeded';
    CREATE INDEX ON backings (backer_id, created_at, id);
    CREATE INDEX ON backings (created_at) WHERE status = 'pending';

    CREATE TABLE pitch_updates (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      pitch_id uuid NOT NULL REFERENCES pitches,
      author_id uuid NOT NULL REFERENCES users,
      body text NOT NULL,
      is_announced boolean NOT NULL DEFAULT false,
      moderation_status moderation_status,
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      UNIQUE (author_id, idempotency_key)
    );
    CREATE INDEX ON pitch_updates (pitch_id, created_at, id);
    CREATE INDEX ON pitch_updates (pitch_id) WHERE NOT is_announced;
  `);
}

export function down(db) {
  return db.raw(
    'DROP TABLE pitch_updates, backings, pitches, founder_profiles',
  );
}
