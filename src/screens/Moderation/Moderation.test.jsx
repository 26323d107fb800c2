import { screen } from '@testing-library/react-native';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
  selectTab,
} from '../../test/actions';
import { renderApp, renderAppForNewUser } from '../../test/renderApp';
import { signInByEmail } from '../../test/signIn';
import { setUpTestServer } from '../../test/testServer';
import { JOB_ROUTES } from '../../utils/routes/jobs';
import { MODERATION_ROUTES } from '../../utils/routes/moderation';
import { SAFETY_ROUTES } from '../../utils/routes/safety';
import { ORDER_ROUTES } from '../../utils/routes/shop';

const server = setUpTestServer();

async function createReportedPost(body) {
  const { post, author } = await server.callFixture('createTestPost', { body });
  const target = { targetType: 'post', targetId: post.id };
  await server.callFixture('createTestReports', target);
  return { post, author, target };
}

async function openStaffScreen(routeName, params) {
  await renderAppForNewUser(server, {
    name: 'Zola Ndlovu',
    roles: ['moderator'],
  });
  await openScreen(routeName, params);
}

function getContentReview(author, { targetId }) {
  return server.callFixture(
    'callApi',
    author,
    'GET',
    `/me/moderation/post/${targetId}`,
  );
}

async function reportFromMenu(title) {
  await pressButton(`Options for ${title}`);
  await pressButton('Report');
  await pressControl('radio', 'Scam or fraud');
  await pressButton('Send report');
}

test('removes a post from the queue with a preset reason', async () => {
  const { author, target } = await createReportedPost('Double your money.');
  await openStaffScreen(MODERATION_ROUTES.queue);
  await pressButton('3 reports');

  await pressButton('Remove');
  await pressButton('Spam');
  await pressButton('Remove for everyone');

  await screen.findByText('Removed, and the author is notified');
  expect(await getContentReview(author, target)).toMatchObject({
    moderationStatus: 'removed',
    note: 'This is repeated or unwanted promotion.',
  });
});

test('restores a hidden post by dismissing its reports', async () => {
  const { author, target } = await createReportedPost(
    'Bootcamps cost too much.',
  );
  await openStaffScreen(MODERATION_ROUTES.reportCase, target);

  await pressButton('Dismiss');
  await fillField('Reason', 'An opinion.');
  await pressButton('Dismiss reports');

  await screen.findByText('Reports dismissed');
  expect(await getContentReview(author, target)).toMatchObject({
    moderationStatus: 'approved',
    note: 'An opinion.',
  });
});

test('shows the new text when the author edits during the review', async () => {
  const { post, author, target } = await createReportedPost('Harmless.');
  await openStaffScreen(MODERATION_ROUTES.reportCase, target);
  await pressButton('Dismiss');
  await server.callFixture('callApi', author, 'PATCH', `/posts/${post.id}`, {
    body: 'Send me the fee.',
  });

  await pressButton('Within the rules');
  await pressButton('Dismiss reports');

  expect(await screen.findByText(/The author edited this/)).toBeOnTheScreen();
  expect(await screen.findByText('Send me the fee.')).toBeOnTheScreen();
});

test('plays a reported podcast', async () => {
  const { podcast } = await server.callFixture('createTestPodcast');
  const target = { targetType: 'content', targetId: podcast.id };
  await server.callFixture('createTestReports', target);
  await openStaffScreen(MODERATION_ROUTES.reportCase, target);

  await pressButton('Play Pricing your first project');

  expect(
    await screen.findAllByRole('button', {
      name: 'Pause Pricing your first project',
    }),
  ).not.toHaveLength(0);
});

test('shows the author why their post was removed', async () => {
  const { author, target } = await createReportedPost('Buy followers.');
  await server.callFixture('decideTestCase', {
    ...target,
    outcome: 'removed',
    note: 'Selling followers is not allowed.',
  });
  await renderApp(server, { user: author });

  await openScreen(SAFETY_ROUTES.contentReview, target);

  expect(
    await screen.findByText('Selling followers is not allowed.'),
  ).toBeOnTheScreen();
});

test("adds a suspension to the member's record", async () => {
  const { id: userId } = await server.callFixture('createTestUser');
  await openStaffScreen(MODERATION_ROUTES.memberRecord, { userId });

  await pressButton('Suspend');
  await pressButton('Fraud');
  await pressButton('Suspend account');

  expect(await screen.findByText('Suspended a member')).toBeOnTheScreen();
  expect(screen.getByText(/By Zola Ndlovu/)).toBeOnTheScreen();
});

test('reinstates a member from the list of suspended members', async () => {
  const member = await server.callFixture('createTestUser', {
    name: 'Omar Sy',
  });
  await server.callFixture('suspendTestMember', member);
  await openStaffScreen(MODERATION_ROUTES.queue);
  await selectTab('Suspended');
  await pressButton('Omar Sy');

  await pressButton('Reinstate');
  await pressButton('Appeal accepted');
  await pressButton('Reinstate account');

  expect(await screen.findByText('Reinstated a member')).toBeOnTheScreen();
});

test('shows a suspended member the reason at their next sign-in', async () => {
  const { user } = await renderAppForNewUser(server);
  await server.callFixture('waitUntilConnected', user);

  await server.callFixture('suspendTestMember', user, {
    note: 'You sold stolen phones.',
  });
  await signInByEmail(server, user.email);

  expect(await screen.findByText(/You sold stolen phones\./)).toBeOnTheScreen();
});

test('verifies a programme from the queue', async () => {
  await server.callFixture('createTestProgramme');
  await openStaffScreen(MODERATION_ROUTES.queue);
  await selectTab('Programmes 1');
  await pressButton('Solar Scholarship');

  await pressButton('Verify');
  await pressButton('Official website');
  await pressButton('Mark as verified');

  expect(await screen.findByText('Nothing to verify')).toBeOnTheScreen();
});

test('reports a tracking note', async () => {
  const { order, buyer, seller } = await server.callFixture('createTestOrder', {
    status: 'paid',
  });
  await server.callFixture(
    'callApi',
    seller,
    'POST',
    `/orders/${order.id}/ship`,
    { trackingNote: 'Pay customs to my number.' },
  );
  await renderApp(server, { user: buyer });
  await openScreen(ORDER_ROUTES.order, { orderId: order.id });

  await reportFromMenu('Tracking note');

  expect(
    await screen.findByText('Thank you. Our team will review it.'),
  ).toBeOnTheScreen();
});

test('reports a company', async () => {
  const { job, employer } = await server.callFixture('createTestJob');
  await server.callFixture('callApi', employer, 'PUT', '/me/company', {
    name: 'Central Bank',
    logoUrl: null,
  });
  await renderAppForNewUser(server);
  await openScreen(JOB_ROUTES.detail, { jobId: job.id });

  await reportFromMenu('Central Bank');

  expect(
    await screen.findByText('Thank you. Our team will review it.'),
  ).toBeOnTheScreen();
});

test('shows the author a hidden article in its paragraphs', async () => {
  const { article, author } = await server.callFixture('createTestArticle', {
    body: '<h2>Prices</h2><p>Ten reviews for $5</p>',
  });
  const target = { targetType: 'content', targetId: article.id };
  await server.callFixture('createTestReports', target);
  await renderApp(server, { user: author });

  await openScreen(SAFETY_ROUTES.contentReview, target);

  expect(await screen.findByText('Ten reviews for $5')).toBeOnTheScreen();
});
