import { gradeExpiredAttempts } from './grading.js';

function getAssessmentStatus(lastAttempt, currentTime) {
  if (!lastAttempt || currentTime >= lastAttempt.nextAttemptAt) {
    return 'available';
  }
  return lastAttempt.score === null ? 'in_progress' : 'completed';
}

/** Returns every track with the badge and last attempt of `userId`. */
export async function listAssessments(context, { userId }) {
  const { db, clock } = context;
  await gradeExpiredAttempts(context, { userId });
  const [assessments, lastAttempts, badges] = await Promise.all([
    db('assessments').select('id', 'track', 'passMark').orderBy('id'),
    db('assessmentAttempts')
      .where({ userId })
      .distinctOn('assessmentId')
      .orderBy('assessmentId')
      .orderBy('takenAt', 'desc')
      .select('id', 'assessmentId', 'score', 'passed')
      .select('takenAt', 'nextAttemptAt'),
    db('badges').where({ userId }),
  ]);
  const items = assessments.map(assessment => {
    const lastAttempt = lastAttempts.find(
      attempt => attempt.assessmentId === assessment.id,
    );
    const badge = badges.find(({ track }) => track === assessment.track);
    return {
      ...assessment,
      status: getAssessmentStatus(lastAttempt, clock.getCurrentTime()),
      lastAttempt: lastAttempt ?? null,
      badgeScore: badge?.score ?? null,
    };
  });
  return { items, nextCursor: null };
}
