import { sendTestMessage } from '../../testing/fixtures/messaging.js';

// Amara's threads with employers, by the title of the job. Each message is [hoursAgo, member key, text].
const THREADS = {
  'Brand Illustrator': [
    [
      0.9,
      'amara',
      'Good afternoon! Would you like to see my textile patterns as well as the logos?',
    ],
  ],
  'Design Systems Lead': [
    [
      26,
      'youssef',
      'Thank you for applying. Have you worked on a right-to-left product?',
    ],
    [
      25.5,
      'amara',
      'Once, a savings app in Arabic and French. I can walk you through it.',
    ],
  ],
  'Mobile App Designer': [
    [
      2.9,
      'idrissa',
      'Hello Amara. The whole team liked your portfolio, especially the offline flows.',
    ],
    [
      2.6,
      'amara',
      'Thank you! Those came from two weeks of riding along with delivery drivers.',
    ],
    [2.58, 'amara', 'I’d be glad to show you the research.'],
    [
      0.5,
      'idrissa',
      'Please do. Are you free for a call on Thursday at 10:00, Dakar time?',
    ],
    [0.48, 'idrissa', 'Our head of dispatch will join us.'],
  ],
};

export default async function seedMessages({
  app,
  callApi,
  members,
  setHoursAgo,
}) {
  const { items: applications } = await callApi(
    members.amara,
    'GET',
    '/applications',
  );
  for (const [jobTitle, messages] of Object.entries(THREADS)) {
    const application = applications.find(({ job }) => job.title === jobTitle);
    const thread = await callApi(members.amara, 'POST', '/direct-threads', {
      reason: 'application',
      sourceId: application.id,
    });
    for (const [hoursAgo, authorKey, body] of messages) {
      setHoursAgo(hoursAgo);
      await sendTestMessage(app, members[authorKey], thread.id, body);
    }
  }
}
