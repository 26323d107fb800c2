import { fetchPage } from '../../lib/pagination.js';
import { joinAuthor, serializeAuthor } from '../users/authors.js';

/** Lists staff actions, newest first: all of them, or those that concern `memberId`. */
export function listStaffActions({ db }, { cursor, memberId }) {
  const query = db('staffActions')
    .select('staffActions.*')
    .modify(joinAuthor, 'staffActions.actorId', 'actor')
    .modify(joinAuthor, 'staffActions.memberId', 'member');
  if (memberId) {
    query.where('staffActions.memberId', memberId);
  }
  return fetchPage(query, {
    cursor,
    sortColumn: 'staffActions.createdAt',
    idColumn: 'staffActions.id',
    serializeRow: row => ({
      ...row,
      actor: serializeAuthor(row.actor),
      member: serializeAuthor(row.member),
    }),
  });
}
