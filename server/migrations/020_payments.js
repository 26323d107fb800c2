export function up(db) {
  return db.raw(`
    -- NULL means the currency of the member's country.
    ALTER TABLE users ADD currency text;
    CREATE INDEX users_staff_index ON users (id) WHERE 'moderator' = ANY(roles);

    -- rate_micros is millionths of one major unit per US dollar.
    CREATE TABLE exchange_rates (
      currency text PRIMARY KEY CHECK (currency <> 'USD'),
      rate_micros bigint NOT NULL CHECK (rate_micros > 0),
      updated_at timestamptz(3) NOT NULL,
      expires_at timestamptz(3) NOT NULL,
      reminded_at timestamptz(3)
    );

    -- The money side of an order, booking or backing, whose id it shares.
    CREATE TABLE purchases (
      id uuid PRIMARY KEY,
      type text NOT NULL CHECK (type IN ('order', 'booking', 'backing')),
      source_id uuid NOT NULL,
      buyer_id uuid NOT NULL REFERENCES users,
      payee_id uuid NOT NULL REFERENCES users CHECK (payee_id <> buyer_id),
      title text,
      price_minor bigint NOT NULL CHECK (price_minor >= 0),
      price_currency text NOT NULL,
      coins_used bigint NOT NULL CHECK (coins_used >= 0),
      charge_minor bigint NOT NULL CHECK (charge_minor >= 0),
      charge_currency text NOT NULL,
      -- The rates of price_currency and charge_currency at creation, in micros.
      rates jsonb NOT NULL,
      payout_coins bigint NOT NULL CHECK (payout_coins >= coins_used),
      status text NOT NULL DEFAULT 'unpaid'
        CHECK (status IN ('unpaid', 'paid', 'paid_out', 'cancelled', 'refunded')),
      created_at timestamptz(3) NOT NULL,
      expires_at timestamptz(3) NOT NULL,
      paid_at timestamptz(3),
      payout_due_at timestamptz(3)
    );
    CREATE INDEX ON purchases (buyer_id);
    CREATE INDEX ON purchases (payee_id, paid_at, id) INCLUDE (payout_coins) WHERE status = 'paid';
    CREATE INDEX ON purchases (payout_due_at) WHERE status = 'paid';

    -- One attempt to pay the charge of a purchase. id is the reference that the gateway receives.
    CREATE TABLE payments (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      purchase_id uuid NOT NULL REFERENCES purchases,
      amount_minor bigint NOT NULL CHECK (amount_minor >= 0),
      currency text NOT NULL,
      status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed', 'abandoned')),
      checkout_url text,
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      next_attempt_at timestamptz(3) NOT NULL,
      UNIQUE (purchase_id, idempotency_key)
    );
    CREATE UNIQUE INDEX ON payments (purchase_id) WHERE status = 'pending';
    CREATE INDEX ON payments (next_attempt_at) WHERE status = 'pending';
    ALTER TABLE purchases
      ADD payment_id uuid UNIQUE REFERENCES payments,
      ADD CHECK ((payment_id IS NOT NULL) = (charge_minor > 0 AND paid_at IS NOT NULL));

    -- A refund is whole, so it shares the id of its payment.
    CREATE TABLE refunds (
      id uuid PRIMARY KEY REFERENCES payments,
      status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed')),
      attempt_count int NOT NULL DEFAULT 0,
      created_at timestamptz(3) NOT NULL,
      next_attempt_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON refunds (next_attempt_at) WHERE status = 'pending';
    CREATE INDEX ON refunds (created_at, id) WHERE status = 'failed';

    -- A purchase has at most one dispute, which shares its id.
    CREATE TABLE disputes (
      id uuid PRIMARY KEY REFERENCES purchases,
      reason text NOT NULL,
      status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'refunded', 'released')),
      response text,
      note text,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON disputes (created_at, id) WHERE status = 'open';

    ALTER TABLE coin_ledger ADD purchase_id uuid REFERENCES purchases;
    CREATE INDEX ON coin_ledger (purchase_id) WHERE purchase_id IS NOT NULL;

    CREATE TABLE staff_actions (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      actor_id uuid NOT NULL REFERENCES users,
      action text NOT NULL,
      target_id text NOT NULL,
      reason text NOT NULL,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON staff_actions (target_id);
    CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON staff_actions
      EXECUTE FUNCTION reject_modification();
  `);
}

export function down(db) {
  return db.raw(`
    ALTER TABLE coin_ledger DROP purchase_id;
    ALTER TABLE users DROP currency;
    DROP INDEX users_staff_index;
    DROP TABLE staff_actions, disputes, refunds, payments, purchases, exchange_rates;
  `);
}
