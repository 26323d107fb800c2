export function up(db) {
  return db.raw(`
    CREATE TABLE provider_profiles (
      user_id uuid PRIMARY KEY REFERENCES users,
      created_at timestamptz(3) NOT NULL
    );

    CREATE TABLE programmes (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      provider_id uuid NOT NULL REFERENCES provider_profiles,
      kind text NOT NULL CHECK (kind IN ('scholarship', 'sponsorship')),
      title text NOT NULL,
      -- The organisation belongs to the programme, not the profile, so that verification covers it.
      organisation_name text NOT NULL,
      logo_id uuid REFERENCES media,
      award text NOT NULL,
      description text NOT NULL,
      eligibility text NOT NULL,
      required_documents text[] NOT NULL,
      deadline date NOT NULL,
      verified boolean NOT NULL DEFAULT false,
      -- Increases with each edit that needs verification.
      revision int NOT NULL DEFAULT 1,
      search_vector tsvector NOT NULL,
      moderation_status moderation_status,
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      UNIQUE (provider_id, idempotency_key)
    );
    CREATE INDEX ON programmes (deadline, id);
    CREATE INDEX ON programmes (deadline, id) WHERE NOT verified;
    CREATE INDEX ON programmes (provider_id, created_at, id);
    CREATE INDEX ON programmes USING gin (search_vector);

    CREATE TABLE programme_applications (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      programme_id uuid NOT NULL REFERENCES programmes,
      user_id uuid NOT NULL REFERENCES users,
      statement text NOT NULL,
      status text NOT NULL DEFAULT 'submitted'
        CHECK (status IN ('submitted', 'shortlisted', 'awarded', 'declined')),
      status_dates jsonb NOT NULL,
      private_note text NOT NULL DEFAULT '',
      moderation_status moderation_status,
      created_at timestamptz(3) NOT NULL,
      updated_at timestamptz(3) NOT NULL,
      UNIQUE (user_id, programme_id)
    );
    CREATE INDEX ON programme_applications (programme_id, created_at, id) INCLUDE (status);
    CREATE INDEX ON programme_applications (user_id, created_at, id);

    CREATE TABLE programme_documents (
      application_id uuid NOT NULL REFERENCES programme_applications,
      position int NOT NULL,
      -- The entry of required_documents at the time of applying; empty for an additional document.
      label text NOT NULL,
      media_id uuid NOT NULL REFERENCES media ON DELETE CASCADE,
      PRIMARY KEY (application_id, position)
    );
    CREATE INDEX ON programme_documents (media_id);
  `);
}

export function down(db) {
  return db.raw(
    'DROP TABLE programme_documents, programme_applications, programmes, provider_profiles',
  );
}
