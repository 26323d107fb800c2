export function up(db) {
  return db.raw(`
    -- The text of an enquiry is the first message of its thread.
    CREATE TABLE enquiries (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      business_id uuid NOT NULL REFERENCES businesses,
      listing_id uuid REFERENCES listings,
      from_user_id uuid NOT NULL REFERENCES users,
      thread_id uuid NOT NULL UNIQUE REFERENCES threads,
      contact_preference text NOT NULL CHECK (contact_preference IN ('chat', 'phone', 'email')),
      contact_detail text CHECK (contact_detail IS NULL OR contact_preference <> 'chat'),
      status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'answered', 'closed')),
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      last_message_at timestamptz(3) NOT NULL,
      UNIQUE (from_user_id, idempotency_key)
    );
    CREATE INDEX ON enquiries (business_id, last_message_at, id) INCLUDE (status);
    CREATE INDEX ON enquiries (from_user_id, last_message_at, id);
  `);
}

export function down(db) {
  return db.raw('DROP TABLE enquiries');
}
