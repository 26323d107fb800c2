export function up(db) {
  return db.raw(`
    CREATE TABLE cart_items (
      user_id uuid NOT NULL REFERENCES users,
      listing_id uuid NOT NULL REFERENCES listings,
      qty int NOT NULL CHECK (qty > 0),
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, listing_id)
    );

    -- The purchases row with the same id holds the coins, the card payment and the payout.
    CREATE TABLE orders (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      number bigint NOT NULL GENERATED ALWAYS AS IDENTITY (START WITH 1001),
      buyer_id uuid NOT NULL REFERENCES users,
      seller_id uuid NOT NULL REFERENCES users,
      -- A snapshot of each listing at checkout, with its quantity.
      items jsonb NOT NULL,
      listing_ids uuid[] NOT NULL,
      delivery_fee_minor bigint NOT NULL CHECK (delivery_fee_minor >= 0),
      total_minor bigint NOT NULL CHECK (total_minor >= delivery_fee_minor),
      currency text NOT NULL,
      fulfilment text NOT NULL CHECK (fulfilment IN ('delivery', 'pickup')),
      address jsonb,
      tracking_note text NOT NULL DEFAULT '',
      status text NOT NULL DEFAULT 'pending_payment'
        CHECK (status IN ('pending_payment', 'paid', 'shipped', 'delivered', 'cancelled', 'refunded')),
      -- Maps each status that the order has reached to its ISO 8601 timestamp.
      status_dates jsonb NOT NULL,
      -- When the current status times out.
      due_at timestamptz(3),
      cancellation_reason text,
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      UNIQUE (buyer_id, idempotency_key),
      CHECK ((due_at IS NOT NULL) = (status IN ('pending_payment', 'paid', 'shipped'))),
      CHECK ((cancellation_reason IS NOT NULL) = (status IN ('cancelled', 'refunded')))
    );
    CREATE INDEX ON orders (buyer_id, created_at, id) INCLUDE (status);
    CREATE INDEX ON orders (seller_id, created_at, id) INCLUDE (status);
    CREATE INDEX ON orders (status, due_at) WHERE due_at IS NOT NULL;
    CREATE INDEX ON orders USING gin (listing_ids);
  `);
}

export function down(db) {
  return db.raw('DROP TABLE orders, cart_items');
}
