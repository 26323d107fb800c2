import { z } from 'zod';
import { getImageUrl } from '../media/urls.js';

const DELETED_MEMBER_NAME = 'Deleted member';

export const authorSchema = z.object({
  id: z.string(),
  name: z.string(),
  headline: z.string(),
  country: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  isDeleted: z.boolean(),
});

// PostgreSQL evaluates a subquery after sorting and limiting, but a join for every candidate row.
const AUTHOR_SQL = `coalesce((
  SELECT json_build_object(
    'id', id, 'name', name, 'country', country,
    'headline', CASE WHEN moderation_status <> 'hidden' THEN headline ELSE '' END,
    'avatarId', CASE WHEN moderation_status <> 'hidden' THEN avatar_id END,
    'isDeleted', deleted_at IS NOT NULL
  )
  FROM users AS author_row WHERE author_row.id = :column:
), '{}') AS :alias:`;

/**
 * Selects `row[alias]`, the input of `serializeAuthor`, for the user that the qualified `column` references.
 * A profile that reports have hidden yields no headline or avatar.
 * The user is also joined as `alias`; PostgreSQL drops that join unless the query uses it.
 */
export function joinAuthor(query, column, alias = 'author') {
  query
    .leftJoin({ [alias]: 'users' }, `${alias}.id`, column)
    .select(query.client.raw(AUTHOR_SQL, { column, alias }));
}

/** Returns the public summary of a user, or null if the joined column was NULL. */
export function serializeAuthor({
  id,
  name,
  headline,
  country,
  avatarId,
  isDeleted,
}) {
  if (!id) {
    return null;
  }
  if (isDeleted) {
    return {
      id,
      name: DELETED_MEMBER_NAME,
      headline: '',
      country: null,
      avatarUrl: null,
      isDeleted,
    };
  }
  return {
    id,
    name,
    headline,
    country,
    avatarUrl: getImageUrl(avatarId),
    isDeleted,
  };
}
