export function up(db) {
  return db.raw(`
    CREATE TABLE listings (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      seller_id uuid NOT NULL REFERENCES users,
      business_id uuid REFERENCES businesses,
      kind text NOT NULL CHECK (kind IN ('product', 'declutter', 'service', 'property')),
      title text NOT NULL,
      description text NOT NULL,
      category text NOT NULL,
      image_ids uuid[] NOT NULL,
      price_minor bigint NOT NULL CHECK (price_minor >= 0),
      price_unit text NOT NULL,
      currency text NOT NULL,
      -- The price in coins at sort_rate_micros, by which prices in different currencies are sorted.
      sort_price bigint NOT NULL DEFAULT 0,
      sort_rate_micros bigint,
      stock int NOT NULL CHECK (stock >= 0),
      country text NOT NULL,
      city text NOT NULL,
      offers_delivery boolean NOT NULL,
      delivery_fee_minor bigint NOT NULL CHECK (delivery_fee_minor >= 0),
      offers_pickup boolean NOT NULL,
      status text NOT NULL CHECK (status IN ('active', 'sold', 'hidden')),
      search_vector tsvector NOT NULL,
      moderation_status moderation_status,
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      deleted_at timestamptz(3),
      UNIQUE (seller_id, idempotency_key),
      CHECK (kind = 'product' OR stock <= 1),
      CHECK ((kind = 'declutter') = (business_id IS NULL)),
      CHECK (status = 'hidden' OR (status = 'sold') = (stock = 0)),
      CHECK (deleted_at IS NULL OR status = 'hidden')
    );
    CREATE INDEX ON listings (kind, created_at, id) WHERE status = 'active';
    CREATE INDEX ON listings (kind, category, created_at, id) WHERE status = 'active';
    CREATE INDEX ON listings (kind, country, created_at, id) WHERE status = 'active';
    CREATE INDEX ON listings (kind, sort_price, id) WHERE status = 'active';
    CREATE INDEX ON listings (business_id, kind, created_at, id) WHERE status = 'active';
    CREATE INDEX ON listings (seller_id, created_at, id);
    CREATE INDEX ON listings (currency, sort_rate_micros) WHERE status = 'active';
    CREATE INDEX ON listings USING gin (search_vector);
  `);
}

export function down(db) {
  return db.raw('DROP TABLE listings');
}
