export function up(db) {
  return db.raw(`
    CREATE TABLE coin_ledger (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      user_id uuid NOT NULL REFERENCES users,
      delta bigint NOT NULL CHECK (delta <> 0),
      reason text NOT NULL CHECK (
        reason IN ('referral', 'activity', 'purchase', 'mentor', 'withdrawal', 'reversal', 'sale', 'backing')
      ),
      ref_id text NOT NULL,
      counterparty_id uuid REFERENCES users,
      created_at timestamptz(3) NOT NULL,
      UNIQUE (user_id, reason, ref_id)
    );
    CREATE INDEX ON coin_ledger (user_id, created_at, id) INCLUDE (delta);
    CREATE INDEX ON coin_ledger (counterparty_id) WHERE counterparty_id IS NOT NULL;

    CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        RAISE EXCEPTION 'Table % is append-only: % rejected', TG_TABLE_NAME, TG_OP;
      END
    $$;
    CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON coin_ledger
      EXECUTE FUNCTION reject_modification();

    -- HMACs of the devices and contact addresses that have paid a referral. They outlast account deletion.
    CREATE TABLE referral_claims (identity_hmac text PRIMARY KEY);
  `);
}

export function down(db) {
  return db.raw(
    'DROP TABLE referral_claims, coin_ledger; DROP FUNCTION reject_modification;',
  );
}
