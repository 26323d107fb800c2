export function up(db) {
  return db.raw(`
    CREATE TABLE reviews (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      purchase_id uuid NOT NULL UNIQUE REFERENCES purchases,
      author_id uuid NOT NULL REFERENCES users,
      -- The seller or mentor. The next three columns are the review's other subjects.
      recipient_id uuid NOT NULL REFERENCES users CHECK (recipient_id <> author_id),
      mentor_id uuid REFERENCES mentor_profiles,
      business_id uuid REFERENCES businesses,
      listing_ids uuid[] NOT NULL DEFAULT '{}',
      stars int NOT NULL CHECK (stars BETWEEN 1 AND 5),
      body text NOT NULL,
      moderation_status moderation_status,
      idempotency_key text,
      created_at timestamptz(3) NOT NULL,
      edited_at timestamptz(3),
      CHECK ((mentor_id IS NULL) = (listing_ids <> '{}'))
    );
    CREATE INDEX ON reviews (author_id);
    CREATE INDEX ON reviews (recipient_id, created_at, id);
    CREATE INDEX ON reviews (mentor_id, created_at, id) WHERE mentor_id IS NOT NULL;
    CREATE INDEX ON reviews (business_id, created_at, id) WHERE business_id IS NOT NULL;
    CREATE INDEX ON reviews USING gin (listing_ids);

    CREATE TABLE review_replies (
      id uuid PRIMARY KEY DEFAULT generate_uuid_v7(),
      review_id uuid NOT NULL UNIQUE REFERENCES reviews ON DELETE CASCADE,
      author_id uuid NOT NULL REFERENCES users,
      body text NOT NULL,
      moderation_status moderation_status,
      created_at timestamptz(3) NOT NULL,
      edited_at timestamptz(3)
    );
    CREATE INDEX ON review_replies (author_id);

    -- A subject has at most five rows, so reading a rating does not depend on the number of reviews.
    CREATE TABLE rating_counts (
      subject_type text NOT NULL,
      subject_id uuid NOT NULL,
      stars int NOT NULL,
      review_count int NOT NULL,
      PRIMARY KEY (subject_type, subject_id, stars)
    );

    CREATE FUNCTION adjust_rating_counts(review reviews, delta int) RETURNS void LANGUAGE sql AS $$
      INSERT INTO rating_counts (subject_type, subject_id, stars, review_count)
      SELECT subject.type, subject.id, review.stars, delta
      FROM (
        VALUES ('member', review.recipient_id), ('mentor', review.mentor_id), ('business', review.business_id)
        UNION ALL SELECT 'listing', unnest(review.listing_ids)
      ) AS subject (type, id)
      WHERE subject.id IS NOT NULL AND review.moderation_status IN ('visible', 'approved')
      ON CONFLICT (subject_type, subject_id, stars) DO UPDATE SET review_count = rating_counts.review_count + delta
    $$;

    -- A trigger keeps the counts exact for every writer, including moderation and account erasure.
    CREATE FUNCTION update_rating_counts() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      -- Every subject belongs to the recipient. Without this lock, edits from 4 to 5 and 5 to 4 stars could deadlock.
      PERFORM pg_advisory_xact_lock(hashtextextended('rating:' || coalesce(NEW.recipient_id, OLD.recipient_id), 0));
      IF TG_OP <> 'INSERT' THEN
        PERFORM adjust_rating_counts(OLD, -1);
      END IF;
      IF TG_OP <> 'DELETE' THEN
        PERFORM adjust_rating_counts(NEW, 1);
      END IF;
      RETURN NULL;
    END $$;
    CREATE TRIGGER update_rating_counts AFTER INSERT OR DELETE OR UPDATE OF stars, moderation_status ON reviews
      FOR EACH ROW EXECUTE FUNCTION update_rating_counts();

    ALTER TABLE users
      ADD public_record_parts text[] NOT NULL DEFAULT '{rating,orderCount,sessionCount,fundedPitchCount}';
  `);
}

export function down(db) {
  return db.raw(`
    ALTER TABLE users DROP public_record_parts;
    DROP FUNCTION adjust_rating_counts;
    DROP TABLE rating_counts, review_replies, reviews;
    DROP FUNCTION update_rating_counts;
  `);
}
