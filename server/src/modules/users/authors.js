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

/**
 * Joins the user that `column` references and selects `row[alias]`, the input of `serializeAuthor`.
 * A profile that reports have hidden yields no headline or avatar.
 */
export function joinAuthor(query, column, alias = 'author') {
  query.leftJoin({ [alias]: 'users' }, `${alias}.id`, column).select(
    query.client.raw(
      `json_build_object(
        'id', :alias:.id, 'name', :alias:.name, 'country', :alias:.country,
        'headline', CASE WHEN :alias:.moderation_status <> 'hidden' THEN :alias:.headline ELSE '' END,
        'avatarId', CASE WHEN :alias:.moderation_status <> 'hidden' THEN :alias:.avatar_id END,
        'isDeleted', :alias:.deleted_at IS NOT NULL
      ) AS :alias:`,
      { alias },
    ),
  );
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
