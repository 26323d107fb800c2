import { createTestArticle } from '@dandali/dev/testing/fixtures/content.js';
import { createTestJob } from '@dandali/dev/testing/fixtures/jobs.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import { createTestReports } from '@dandali/dev/testing/fixtures/safety.js';
import { getSignInCode } from '@dandali/dev/testing/fixtures/server.js';
import {
  fillField,
  getControl,
  getText,
  openScreen,
  pressButton,
  selectTab,
} from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { expect, test } from '../support/test.js';

test.use({ seedNames: 'programmes moderation' });

test('queue and cases', async ({ members, openApp }) => {
  const page = await openApp(members.staff);
  await openScreen(page, 'ModerationQueue');
  await captureScreen(page, 'moderation/queue');
  await pressButton(page, /embassy secret/);
  await captureScreen(page, 'moderation/case-podcast');
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'moderation/dismiss');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /Flagship phone/);
  await captureScreen(page, 'moderation/case-listing');
  await pressButton(page, 'Remove');
  await captureScreen(page, 'moderation/remove');
  await pressButton(page, 'Scam');
  await captureScreen(page, 'moderation/remove-preset');
  await pressButton(page, 'Close');
  await pressButton(page, /Nothing removed/);
  await captureScreen(page, 'moderation/record-clean');
  await pressButton(page, 'Suspend');
  await captureScreen(page, 'moderation/suspend');
});

test('verification, suspended members and the log', async ({
  members,
  openApp,
}) => {
  const page = await openApp(members.staff);
  await openScreen(page, 'ModerationQueue');
  await selectTab(page, /Programmes/);
  await captureScreen(page, 'moderation/programmes');
  const { items } = (
    await members.staff.client.get('/staff/programmes')
  ).json();
  await getText(page, items[0].title).click();
  await captureScreen(page, 'moderation/verification');
  await pressButton(page, 'Verify');
  await captureScreen(page, 'moderation/verify');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await selectTab(page, 'Suspended');
  await captureScreen(page, 'moderation/suspended');
  await pressButton(page, /Forex Mentor/);
  await captureScreen(page, 'moderation/record-suspended');
  await openScreen(page, 'StaffActionLog');
  await captureScreen(page, 'moderation/log');
});

test('a removed article', async ({ app, members, openApp }) => {
  const { article, author } = await createTestArticle(app, {
    title: 'Five-star reviews for sale',
    body: '<p>Nobody buys from an empty shop.</p><h2>Prices</h2><ul><li>Ten reviews for $5</li><li>Fifty for $20</li></ul><p>Order at <a href="https://example.com">my site</a>.</p>',
  });
  const target = { targetType: 'content', targetId: article.id };
  await createTestReports(app, { ...target, reporterCount: 1 });
  const page = await openApp(members.staff);
  await openScreen(page, 'ReportCase', target);
  await captureScreen(page, 'moderation/case-article');
  await pressButton(page, 'Remove');
  await pressButton(page, 'Spam');
  await pressButton(page, 'Remove for everyone');
  await expect(getText(page, 'the author is notified')).toBeVisible();
  await openScreen(page, 'ReportCase', target);
  await captureScreen(page, 'moderation/case-closed');

  const authorPage = await openApp(author);
  await openScreen(authorPage, 'ContentReview', target);
  await captureScreen(authorPage, 'moderation/author-removed');
});

test('an empty queue and the sign-in of a suspended member', async ({
  app,
  members,
  openApp,
}) => {
  await app.context.db('reports').update({ status: 'dismissed' });
  const staffPage = await openApp(members.staff);
  await openScreen(staffPage, 'ModerationQueue');
  await captureScreen(staffPage, 'moderation/queue-empty');

  const email = 'forex@example.com';
  const page = await openApp();
  await selectTab(page, 'Email');
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Send code');
  await expect(getText(page, 'Enter your code')).toBeVisible();
  await fillField(page, 'Six-digit code', await getSignInCode(app, email));
  await expect(getText(page, 'Your account is suspended')).toBeVisible();
  await captureScreen(page, 'moderation/sign-in-suspended');
});

test('menus of a tracking note and a company', async ({
  app,
  members,
  openApp,
}) => {
  const { order, seller } = await createTestOrder(app, {
    buyer: members.staff,
    status: 'paid',
  });
  await seller.client.post(`/orders/${order.id}/ship`, {
    trackingNote: 'Held at customs. Send the clearing fee to my number.',
  });
  const { job, employer } = await createTestJob(app);
  await employer.client.put('/me/company', {
    name: 'Central Bank Careers',
    logoUrl: null,
  });
  const page = await openApp(members.staff);
  await openScreen(page, 'Order', { orderId: order.id });
  await captureScreen(page, 'moderation/tracking-note');
  await openScreen(page, 'JobDetail', { jobId: job.id });
  await getControl(
    page,
    'button',
    'Options for Central Bank Careers',
  ).scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation/company');
  await pressButton(page, 'Options for Central Bank Careers');
  await captureScreen(page, 'moderation/staff-menu');
});
