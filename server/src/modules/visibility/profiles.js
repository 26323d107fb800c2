import { buildUserSearchVector } from '../users/search.js';

const BLANK_PROFILE = { headline: '', bio: '', skills: [], avatarId: null };

// A member cannot create a second profile, so a removal blanks this one and makes it visible again.
async function resetProfileIfRemoved(context, trx, user) {
  if (user.moderationStatus !== 'removed') {
    return;
  }
  await trx('users')
    .where({ id: user.id })
    .update({
      ...BLANK_PROFILE,
      searchVector: buildUserSearchVector({ ...user, ...BLANK_PROFILE }),
      moderationStatus: 'visible',
    });
}

export const PROFILE_REPORT_TARGET = {
  table: 'users',
  authorColumn: 'id',
  titleColumn: 'headline',
  textColumn: 'bio',
  detailColumns: ['skills'],
  imageColumn: 'avatarId',
  canView: (db, { row }) => row.profileCompletedAt && !row.deletedAt,
  onStatusChange: resetProfileIfRemoved,
};
