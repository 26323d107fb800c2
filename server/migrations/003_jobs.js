export function up(db) {
  return db.raw(`
    CREATE TABLE employer_profiles (
      user_id uuid PRIMARY KEY REFERENCES users,
      company_name text NOT NULL,
      logo_id uuid REFERENCES media
    );

    CREATE TABLE jobs (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      employer_id uuid NOT NULL REFERENCES employer_profiles,
      title text NOT NULL,
      description text NOT NULL,
      type text NOT NULL CHECK (type IN ('full', 'part', 'contract')),
      remote boolean NOT NULL,
      country text NOT NULL,
      salary_text text NOT NULL,
      skills text[] NOT NULL,
      status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
      search_vector tsvector NOT NULL,
      moderation_status moderation_status,
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      UNIQUE (employer_id, idempotency_key)
    );
    CREATE INDEX ON jobs (created_at, id) WHERE status = 'open';
    CREATE INDEX ON jobs (country, created_at, id) WHERE status = 'open';
    CREATE INDEX ON jobs (employer_id, created_at, id);
    CREATE INDEX ON jobs USING gin (search_vector);

    CREATE TABLE saved_jobs (
      user_id uuid NOT NULL REFERENCES users,
      job_id uuid NOT NULL REFERENCES jobs,
      PRIMARY KEY (user_id, job_id)
    );

    CREATE TABLE applications (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      job_id uuid NOT NULL REFERENCES jobs,
      user_id uuid NOT NULL REFERENCES users,
      cover_note text NOT NULL,
      cv_id uuid REFERENCES media,
      status text NOT NULL DEFAULT 'submitted'
        CHECK (status IN ('submitted', 'viewed', 'shortlisted', 'rejected', 'hired', 'withdrawn')),
      -- Maps each status that the application has reached to its ISO 8601 timestamp.
      status_dates jsonb NOT NULL,
      private_note text NOT NULL DEFAULT '',
      moderation_status moderation_status,
      created_at timestamptz(3) NOT NULL,
      updated_at timestamptz(3) NOT NULL,
      UNIQUE (user_id, job_id)
    );
    CREATE INDEX ON applications (job_id, created_at, id) INCLUDE (status);
    CREATE INDEX ON applications (user_id, created_at, id);
  `);
}

export function down(db) {
  return db.raw('DROP TABLE applications, saved_jobs, jobs, employer_profiles');
}
