export function up(db) {
  return db.raw(`
    CREATE TABLE withdrawals (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      user_id uuid NOT NULL REFERENCES users,
      coins bigint NOT NULL CHECK (coins > 0),
      bank_name text NOT NULL,
      account_number text NOT NULL,
      account_name text NOT NULL,
      status text NOT NULL DEFAULT 'requested' CHECK (status IN ('requested', 'approved', 'paid', 'rejected')),
      -- The bank reference when paid, or the reason when rejected.
      note text CHECK ((note IS NOT NULL) = (status IN ('paid', 'rejected'))),
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      approved_at timestamptz(3),
      updated_at timestamptz(3) NOT NULL,
      UNIQUE (user_id, idempotency_key)
    );
    CREATE INDEX ON withdrawals (user_id, created_at, id);
    CREATE INDEX ON withdrawals (status, updated_at, id);
    CREATE INDEX ON withdrawals (account_number);
  `);
}

export function down(db) {
  return db.raw('DROP TABLE withdrawals');
}
