const SEARCHED_TABLES = ['contents', 'jobs', 'listings', 'users'];

async function setSearchStatisticsTarget(db, target) {
  for (const table of SEARCHED_TABLES) {
    await db.raw(
      `ALTER TABLE ${table} ALTER search_vector SET STATISTICS ${target}`,
    );
  }
}

export async function up(db) {
  await db.raw(`
    -- Counts and lookups that would otherwise read every row of an active member.
    CREATE INDEX applications_status_index ON applications (user_id, status) INCLUDE (moderation_status);
    CREATE INDEX applications_last_cv_index ON applications (user_id, created_at, id) WHERE cv_id IS NOT NULL;
    CREATE INDEX bookings_mentee_status_index ON bookings (mentee_id, status);
    CREATE INDEX jobs_employer_status_index ON jobs (employer_id, status, created_at, id) INCLUDE (moderation_status);
    CREATE INDEX listings_seller_status_index ON listings (seller_id, status, created_at, id) INCLUDE (moderation_status);
    CREATE INDEX orders_seller_status_index ON orders (seller_id, status);
    CREATE INDEX pitches_founder_status_index ON pitches (founder_id, status) INCLUDE (moderation_status, deadline);
    CREATE INDEX purchases_buyer_index ON purchases (buyer_id, created_at);
    DROP INDEX purchases_buyer_id_idx;

    -- Orders of lists.
    CREATE INDEX listings_country_price_index ON listings (kind, country, sort_price, id) WHERE status = 'active';
    CREATE INDEX contents_start_index ON contents (kind, starts_at, id);
    DROP INDEX contents_starts_at_id_idx;
    CREATE INDEX users_suspension_index ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;

    -- Only mentors and the talent pool are searched.
    CREATE INDEX users_mentor_search_index ON users USING gin (search_vector) WHERE 'mentor' = ANY(roles);
    CREATE INDEX users_talent_search_index ON users USING gin (search_vector) WHERE talent_visible;
    DROP INDEX users_search_vector_idx;

    CREATE INDEX reports_case_index ON reports (target_type, target_id) INCLUDE (author_id) WHERE status = 'open';

    -- Without this the planner multiplies the selectivities, expects few open pitches and sorts them all.
    CREATE STATISTICS pitches_state_statistics (mcv) ON status, settled_at FROM pitches;
  `);
  // Knowing the frequency of more words lets the planner choose between the GIN index and an ordered scan.
  await setSearchStatisticsTarget(db, 500);
}

export async function down(db) {
  await setSearchStatisticsTarget(db, -1);
  await db.raw(`
    DROP STATISTICS pitches_state_statistics;
    DROP INDEX applications_status_index, applications_last_cv_index, bookings_mentee_status_index,
      jobs_employer_status_index, listings_seller_status_index, orders_seller_status_index,
      pitches_founder_status_index, purchases_buyer_index, listings_country_price_index, users_suspension_index,
      contents_start_index, users_mentor_search_index, users_talent_search_index, reports_case_index;
    CREATE INDEX ON contents (starts_at, id) WHERE kind = 'event';
    CREATE INDEX ON users USING gin (search_vector);
    CREATE INDEX ON purchases (buyer_id);
  `);
}
