function buildAdjustmentFunction(condition) {
  return `
    CREATE OR REPLACE FUNCTION adjust_rating_counts(review reviews, delta int) RETURNS void LANGUAGE sql AS $$
      INSERT INTO rating_counts (subject_type, subject_id, stars, review_count)
      SELECT subject.type, subject.id, review.stars, delta
      FROM (
        VALUES ('member', review.recipient_id), ('mentor', review.mentor_id), ('business', review.business_id)
        UNION ALL SELECT 'listing', unnest(review.listing_ids)
      ) AS subject (type, id)
      WHERE subject.id IS NOT NULL AND review.moderation_status IN ('visible', 'approved') AND ${condition}
      ON CONFLICT (subject_type, subject_id, stars) DO UPDATE SET review_count = rating_counts.review_count + delta
    $$`;
}

export function up(db) {
  return db.raw(`
    -- A free purchase can be repeated at no cost, so its review counts in no rating.
    ALTER TABLE reviews ADD is_free boolean NOT NULL DEFAULT false;
    UPDATE reviews SET is_free = true FROM purchases WHERE purchases.id = purchase_id AND payout_coins = 0;
    SELECT adjust_rating_counts(reviews, -1) FROM reviews WHERE is_free;
    ${buildAdjustmentFunction('NOT review.is_free')};

    CREATE INDEX orders_sale_count_index ON orders (seller_id) WHERE status = 'delivered' AND total_minor > 0;
  `);
}

export function down(db) {
  return db.raw(`
    DROP INDEX orders_sale_count_index;
    ${buildAdjustmentFunction('true')};
    SELECT adjust_rating_counts(reviews, 1) FROM reviews WHERE is_free;
    ALTER TABLE reviews DROP is_free;
  `);
}
