import { fetchApplicationDetail } from './queries.js';

/** Lets the reviewer of an application of `type` report it, and lets its two sides message each other. */
export function registerApplicationType(
  context,
  type,
  { table, textColumn, selectApplications },
) {
  async function isReviewer(db, { viewerId, row }) {
    const application = await selectApplications(db, viewerId)
      .where(`${table}.id`, row.id)
      .first();
    return application?.reviewerId === viewerId;
  }

  async function getOtherMemberId({ db }, { userId, sourceId }) {
    const application = await fetchApplicationDetail(
      selectApplications(db, userId),
      {
        table,
        viewerId: userId,
        applicationId: sourceId,
      },
    );
    return application.userId === userId
      ? application.reviewerId
      : application.userId;
  }

  context.reportTargets.set(type, {
    table,
    authorColumn: 'userId',
    textColumn,
    canView: isReviewer,
  });
  context.directThreadReasons.set(type, getOtherMemberId);
}
