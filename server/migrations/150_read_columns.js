export function up(db) {
  return db.raw(`
    -- The size of the file that a data export holds. byte_count is the size of the upload.
    ALTER TABLE media ADD stored_byte_count bigint;
    UPDATE media SET stored_byte_count = byte_count;
    ALTER TABLE media ALTER stored_byte_count SET NOT NULL;
    CREATE INDEX media_owner_index ON media (owner_id, created_at) INCLUDE (stored_byte_count);
    DROP INDEX media_owner_id_created_at_idx;

    -- A copy of users.country, so that one index serves Talent Search by track and country.
    ALTER TABLE badges ADD member_country text;
    UPDATE badges SET member_country = country FROM users WHERE users.id = user_id;
    CREATE INDEX badges_country_index ON badges (track, member_country, score, user_id);

    CREATE FUNCTION sum_coin_sources(member_id uuid, end_time timestamptz) RETURNS jsonb STABLE
    RETURN (
      SELECT coalesce(jsonb_agg(sources ORDER BY coins DESC), '[]') FROM (
        SELECT reason, sum(delta) AS coins FROM coin_ledger
        WHERE user_id = member_id AND delta > 0 AND reason <> 'reversal' AND created_at <= end_time
        GROUP BY reason
      ) AS sources
    );
    -- The member's earnings up to the request. The ledger is append-only, so they never change.
    ALTER TABLE withdrawals ADD coin_sources jsonb NOT NULL DEFAULT '[]';
    UPDATE withdrawals SET coin_sources = sum_coin_sources(user_id, created_at);
    CREATE INDEX withdrawals_account_index ON withdrawals (account_number, user_id);
    DROP INDEX withdrawals_account_number_idx;

    -- The counts of new applicants.
    CREATE INDEX applications_submitted_index ON applications (job_id)
      INCLUDE (user_id, moderation_status) WHERE status = 'submitted';
    CREATE INDEX programme_applications_submitted_index ON programme_applications (programme_id)
      INCLUDE (user_id, moderation_status) WHERE status = 'submitted';

    -- A search reads every row that its index matches, so each index holds only the rows of one list.
    CREATE INDEX jobs_search_index ON jobs USING gin (search_vector) WHERE status = 'open';
    CREATE INDEX articles_search_index ON contents USING gin (search_vector) WHERE kind = 'article';
    CREATE INDEX podcasts_search_index ON contents USING gin (search_vector) WHERE kind = 'podcast';
    CREATE INDEX events_search_index ON contents USING gin (search_vector) WHERE kind = 'event';
    DROP INDEX jobs_search_vector_idx, contents_search_vector_idx;
  `);
}

export function down(db) {
  return db.raw(`
    DROP INDEX withdrawals_account_index, applications_submitted_index, programme_applications_submitted_index,
      jobs_search_index, articles_search_index, podcasts_search_index, events_search_index;
    ALTER TABLE media DROP stored_byte_count;
    ALTER TABLE badges DROP member_country;
    ALTER TABLE withdrawals DROP coin_sources;
    DROP FUNCTION sum_coin_sources;
    CREATE INDEX ON media (owner_id, created_at);
    CREATE INDEX ON withdrawals (account_number);
    CREATE INDEX ON jobs USING gin (search_vector);
    CREATE INDEX ON contents USING gin (search_vector);
  `);
}
