import { completeTestAttempt } from '../../testing/fixtures/assessments.js';

// Member key, track, score and days ago.
const RESULTS = [
  ['amara', 'design', 90, 48],
  ['amara', 'marketing', 75, 12],
  ['amara', 'data', 55, 6],
  ['tunde', 'frontend', 95, 20],
  ['tunde', 'data', 70, 64],
  ['thabo', 'data', 100, 33],
  ['aminata', 'marketing', 95, 9],
  ['aminata', 'sales', 80, 41],
  ['nakato', 'support', 90, 15],
  ['nakato', 'design', 80, 4],
  ['kwame', 'design', 70, 27],
  ['tsehay', 'sales', 85, 52],
  ['marie', 'support', 75, 18],
  ['youssef', 'frontend', 90, 70],
];
const TALENT_POOL_KEYS = [
  'amara',
  'tunde',
  'thabo',
  'aminata',
  'nakato',
  'tsehay',
  'marie',
  'baraka',
];

export default async function seedAssessments({
  app,
  callApi,
  members,
  setHoursAgo,
}) {
  for (const [memberKey, track, score, daysAgo] of RESULTS) {
    setHoursAgo(daysAgo * 24);
    await completeTestAttempt(app, members[memberKey], { track, score });
  }
  for (const memberKey of TALENT_POOL_KEYS) {
    await callApi(members[memberKey], 'PATCH', '/me', { talentVisible: true });
  }
}
