import { fetchColumnValues } from '../../lib/database.js';
import { processEachIdInTransaction } from '../../lib/tasks.js';
import { sendNotification } from '../notifications/service.js';
import { grantBadge } from './badges.js';
import { lockOwnAttempt } from './queries.js';

export function isAttemptRunning(attempt, currentTime) {
  return attempt.score === null && currentTime < attempt.expiresAt;
}

/** Stores the answers and score of the locked `attempt`, unless it has a score. Returns the graded attempt. */
export async function gradeAttempt(trx, attempt) {
  if (attempt.score !== null) {
    return attempt;
  }
  const { id, userId, track, answers, answerKey, passMark } = attempt;
  const correctCount = answers.filter(
    (answer, index) => answer === answerKey[index],
  ).length;
  const score = Math.round((100 * correctCount) / answerKey.length);
  const passed = score >= passMark;
  await trx('assessmentAttempts')
    .where({ id })
    .update({ answers, score, passed });
  if (passed) {
    await grantBadge(trx, { userId, track, score });
  }
  return { ...attempt, score, passed };
}

async function gradeExpiredAttempt(context, trx, attemptId) {
  const { userId } = await trx('assessmentAttempts')
    .where({ id: attemptId })
    .first('userId');
  const attempt = await lockOwnAttempt(trx, { userId, attemptId });
  if (attempt.score === null) {
    await gradeAttempt(trx, attempt);
    await sendNotification(context, trx, {
      userId,
      type: 'assessment_graded',
      params: { attemptId },
    });
  }
}

/** Grades each expired attempt from its saved answers. `conditions` restricts the attempts, for example to one userId. */
export async function gradeExpiredAttempts(context, conditions = {}) {
  const { db, clock } = context;
  const attemptIds = await fetchColumnValues(
    db('assessmentAttempts')
      .where({ ...conditions, score: null })
      .where('expiresAt', '<=', clock.getCurrentTime()),
    'id',
  );
  await processEachIdInTransaction(context, attemptIds, (trx, attemptId) =>
    gradeExpiredAttempt(context, trx, attemptId),
  );
}
