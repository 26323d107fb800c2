import { NotFoundError } from '../../lib/errors.js';

export function selectAttempts(db) {
  return db({ attempts: 'assessmentAttempts' })
    .join('assessments', 'assessments.id', 'attempts.assessmentId')
    .select('attempts.*', 'assessments.track', 'assessments.passMark');
}

export async function lockOwnAttempt(trx, { userId, attemptId }) {
  const attempt = await selectAttempts(trx)
    .where({ 'attempts.id': attemptId, userId })
    .forUpdate('attempts')
    .first();
  if (!attempt) {
    throw new NotFoundError(
      `Attempt ${attemptId} not found for userId ${userId}`,
    );
  }
  return attempt;
}
