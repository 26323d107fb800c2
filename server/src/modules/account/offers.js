// Each function closes one kind of a member's offers, and deletes nothing.
import { getUtcDate } from '@dandali/common/deadlines.js';
import { DAY_MS, getCutoffTime } from '../../lib/time.js';
import { selectOpenJobs, selectOpenProgrammes } from './deletion/queries.js';

export function unpublishBusiness({ db }, userId) {
  return db('businesses')
    .where({ ownerId: userId })
    .update({ published: false });
}

export function pauseMentorProfile({ db }, userId) {
  return db('mentorProfiles').where({ id: userId }).update({ isPaused: true });
}

export function closeJobs(context, userId) {
  return selectOpenJobs(context, userId).update({ status: 'closed' });
}

/** A programme has no status. It is closed once its deadline has passed. */
export function closeProgrammes(context, userId) {
  const currentDate = getUtcDate(context.clock.getCurrentTime());
  return selectOpenProgrammes(context, userId, currentDate).update({
    deadline: getUtcDate(getCutoffTime(context.clock, DAY_MS)),
  });
}
