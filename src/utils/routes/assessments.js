export const ASSESSMENT_ROUTES = {
  list: 'Assessments',
  intro: 'AssessmentIntro', // { track }
  attempt: 'AssessmentAttempt', // { attemptId }
};
