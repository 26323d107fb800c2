// Writes that job applications and programme applications share. A `workflow` describes one of the two:
// - `table`, the `textColumn` that the applicant writes, and `transitions`;
// - `selectApplications(db, viewerId)`, whose rows include `reviewerId`;
// - `impliedStatuses`, which any decision dates if the application skipped them;
// - `buildNotification(application, status)`, which returns `{ type, params }`.
import { canTransition } from '@dandali/common/transitions.js';
import { NotFoundError } from '../../lib/errors.js';
import { assertTransition } from '../../lib/transitions.js';
import { sendNotification } from '../notifications/service.js';

/** Returns the inserted row, or undefined if the member has already applied. */
export async function insertApplication(trx, { table, values, currentTime }) {
  const [application] = await trx(table)
    .insert({
      ...values,
      statusDates: { submitted: currentTime },
      createdAt: currentTime,
      updatedAt: currentTime,
    })
    .onConflict()
    .ignore()
    .returning(['id', 'userId']);
  return application;
}

export function lockApplications(trx, workflow, { viewerId, applicationIds }) {
  const { table, selectApplications } = workflow;
  // Locking in id order prevents a deadlock between two overlapping selections.
  return selectApplications(trx, viewerId)
    .whereIn(`${table}.id`, applicationIds)
    .orderBy(`${table}.id`)
    .forUpdate(table);
}

export async function updateApplicationStatuses(
  trx,
  { table, applicationIds, status, impliedStatuses = [], currentTime },
) {
  const impliedDates = Object.fromEntries(
    impliedStatuses.map(impliedStatus => [impliedStatus, currentTime]),
  );
  await trx(table)
    .whereIn('id', applicationIds)
    .update({
      status,
      statusDates: trx.raw('?::jsonb || status_dates || ?::jsonb', [
        JSON.stringify(impliedDates),
        JSON.stringify({ [status]: currentTime }),
      ]),
      updatedAt: currentTime,
    });
}

async function lockReviewedApplication(
  trx,
  workflow,
  { reviewerId, applicationId },
) {
  const [application] = await lockApplications(trx, workflow, {
    viewerId: reviewerId,
    applicationIds: [applicationId],
  });
  if (application?.reviewerId !== reviewerId) {
    throw new NotFoundError(
      `Application ${applicationId} not found for reviewerId ${reviewerId}`,
    );
  }
  return application;
}

async function recordDecision(
  context,
  trx,
  { workflow, applications, status },
) {
  await updateApplicationStatuses(trx, {
    table: workflow.table,
    applicationIds: applications.map(application => application.id),
    status,
    impliedStatuses: workflow.impliedStatuses,
    currentTime: context.clock.getCurrentTime(),
  });
  for (const application of applications) {
    await sendNotification(context, trx, {
      userId: application.userId,
      actorId: application.reviewerId,
      ...workflow.buildNotification(application, status),
    });
  }
}

export async function decideApplication(
  context,
  workflow,
  { reviewerId, applicationId, status },
) {
  await context.db.transaction(async trx => {
    const application = await lockReviewedApplication(trx, workflow, {
      reviewerId,
      applicationId,
    });
    // A retry after a lost reply succeeds without a second notification.
    if (application.status === status) {
      return;
    }
    assertTransition(workflow.transitions, application.status, status);
    await recordDecision(context, trx, {
      workflow,
      applications: [application],
      status,
    });
  });
}

/** Skips each application that cannot take `status`, such as one that was withdrawn after it was selected. */
export function decideApplications(
  context,
  workflow,
  { reviewerId, applicationIds, status },
) {
  return context.db.transaction(async trx => {
    const rows = await lockApplications(trx, workflow, {
      viewerId: reviewerId,
      applicationIds,
    });
    const applications = rows.filter(
      row =>
        row.reviewerId === reviewerId &&
        canTransition(workflow.transitions, row.status, status),
    );
    await recordDecision(context, trx, { workflow, applications, status });
    return { updatedCount: applications.length };
  });
}

export async function savePrivateNote(
  { db },
  workflow,
  { reviewerId, applicationId, privateNote },
) {
  await db.transaction(async trx => {
    await lockReviewedApplication(trx, workflow, { reviewerId, applicationId });
    await trx(workflow.table)
      .where({ id: applicationId })
      .update({ privateNote });
  });
  return { privateNote };
}
