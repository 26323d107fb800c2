import { STAR_VALUES } from '@dandali/common/reviews.js';
import { z } from 'zod';

/** Null for a subject without reviews. */
export const ratingSchema = z
  .object({ average: z.number(), count: z.int() })
  .nullable();

const RATING_SQL = `(
  SELECT json_build_object(
    'average', round(sum(stars * review_count)::numeric / sum(review_count), 1),
    'count', sum(review_count)
  )
  FROM rating_counts
  WHERE subject_type = :subjectType AND subject_id = :idColumn:
  HAVING sum(review_count) > 0
) AS rating`;

/** Selects `row.rating` for the subject of `subjectType` that `idColumn` references. */
export function selectRating(query, subjectType, idColumn) {
  query.select(query.client.raw(RATING_SQL, { subjectType, idColumn }));
}

/** Returns the number of reviews for each of STAR_VALUES. */
export async function getStarCounts(db, { subjectType, subjectId }) {
  const rows = await db('ratingCounts').where({ subjectType, subjectId });
  return STAR_VALUES.map(
    stars => rows.find(row => row.stars === stars)?.reviewCount ?? 0,
  );
}
