import { buildAppUrl, buildLinkUrl } from '@dandali/common/links.js';
import { buildCodeEmail } from '@dandali/server/src/modules/auth/codeEmail.js';
import { getText } from '../support/actions.js';
import { captureScreen } from '../support/capture.js';
import { expect, test } from '../support/test.js';

test.use({
  seedNames: 'jobs businesses shop content mentors pitches programmes',
});

test.beforeAll(({ app }) => {
  Object.assign(app.context.config, {
    ANDROID_DOWNLOAD_URL: 'https://store.example/android/dandali',
    IOS_DOWNLOAD_URL: 'https://store.example/ios/dandali',
  });
});

const SEEDED_ITEMS = [
  { type: 'business', table: 'businesses', filter: { published: true } },
  {
    type: 'listing',
    table: 'listings',
    filter: { kind: 'product', status: 'active' },
  },
  { type: 'job', table: 'jobs', filter: { status: 'open' } },
  { type: 'mentor', table: 'mentorProfiles', filter: { isBookable: true } },
  { type: 'pitch', table: 'pitches', filter: { status: 'live' } },
  { type: 'programme', table: 'programmes', filter: { verified: false } },
  { type: 'article', table: 'contents', filter: { kind: 'article' } },
  { type: 'podcast', table: 'contents', filter: { kind: 'podcast' } },
  { type: 'event', table: 'contents', filter: { kind: 'event' } },
];

async function listLinks(app, member) {
  const links = [
    { type: 'invitation', id: member.referralCode },
    { type: 'profile', id: member.id },
  ];
  for (const { type, table, filter } of SEEDED_ITEMS) {
    const { id } = await app.context
      .db(table)
      .where(filter)
      .orderBy('id')
      .first('id');
    links.push({ type, id });
  }
  return links;
}

for (const locale of ['en', 'fr']) {
  test(`public pages (${locale})`, async ({ app, members, browser }) => {
    const page = await browser.newPage({ locale });
    for (const link of await listLinks(app, members.amara)) {
      const response = await page.goto(buildLinkUrl(app.listeningOrigin, link));
      expect(response.status()).toBe(200);
      await captureScreen(page, `links/${link.type}-${locale}`);
    }
    await page.goto(`${app.listeningOrigin}/go/job/unknown`);
    await captureScreen(page, `links/not-found-${locale}`);
    await page.close();
  });
}

test('listings on a business page', async ({ app, members, page }) => {
  const { id } = await app.context
    .db('businesses')
    .where({ ownerId: members.fuseina.id })
    .first('id');
  await page.goto(buildLinkUrl(app.listeningOrigin, { type: 'business', id }));
  await page
    .getByRole('heading', { name: 'What we offer' })
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, 'links/business-listings');
});

test('sign-in code email', async ({ page }) => {
  const { html } = buildCodeEmail('en', { code: '042917', minutes: 10 });
  await page.goto(`data:text/html,${encodeURIComponent(html)}`);
  await captureScreen(page, 'emails/sign-in-code');
});

test('sign-in after a link', async ({ members, openApp, previewUrl }) => {
  const { id, referralCode } = members.amara;
  const page = await openApp();
  await page.goto(`${previewUrl}#${buildAppUrl({ type: 'profile', id })}`);
  await getText(page, "we'll open your link").waitFor();
  await captureScreen(page, 'links/sign-in');
  await page.goto(
    `${previewUrl}#${buildAppUrl({ type: 'invitation', id: referralCode })}`,
  );
  await getText(page, 'Filled in from your invitation').waitFor();
  await captureScreen(page, 'links/sign-in-invitation');
});
