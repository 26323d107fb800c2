import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createLinkedItem } from '@dandali/dev/testing/fixtures/links.js';
import { createTestDraftPitch } from '@dandali/dev/testing/fixtures/pitches.js';
import { createTestReview } from '@dandali/dev/testing/fixtures/reviews.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';

const MAX_PAGE_BYTES = 15000;
const ITEM_TYPES = [
  { type: 'business', table: 'businesses', textField: 'description' },
  { type: 'listing', table: 'listings', textField: 'description' },
  { type: 'job', table: 'jobs', textField: 'description' },
  { type: 'mentor', table: 'mentorProfiles', textField: 'about' },
  { type: 'pitch', table: 'pitches', textField: 'summary' },
  { type: 'programme', table: 'programmes', textField: 'description' },
  { type: 'article', table: 'contents', textField: 'body' },
  { type: 'podcast', table: 'contents', textField: 'body' },
  { type: 'event', table: 'contents', textField: 'body' },
];

const app = await createSharedTestApp({
  environment: {
    ANDROID_DOWNLOAD_URL: 'https://store.example/android/dandali',
    IOS_DOWNLOAD_URL: 'https://store.example/ios/dandali',
  },
});
const { db, clock } = app.context;

async function fetchHtml(url, headers) {
  const response = await app.inject({ url, headers });
  assert.equal(response.statusCode, 200);
  return response.body;
}

async function fetchStatusCode(url) {
  return (await app.inject(url)).statusCode;
}

async function assertWithinSizeLimit(url) {
  const byteCount = Buffer.byteLength(await fetchHtml(url));
  assert.ok(byteCount < MAX_PAGE_BYTES, `byteCount is ${byteCount}`);
}

for (const { type, table, textField } of ITEM_TYPES) {
  test(`the ${type} page links to the same item in the app`, async () => {
    const { id, url } = await createLinkedItem(app, type);

    assert.match(
      await fetchHtml(url),
      new RegExp(`href="dandali://go/${type}/${id}"`),
    );
  });

  test(`the ${type} page is under 15 KB with long Amharic text`, async () => {
    const { url } = await createLinkedItem(app, type, {
      title: 'ፀ'.repeat(80),
      [textField]: 'ሐ'.repeat(2000),
    });

    await assertWithinSizeLimit(url);
  });

  test(`the ${type} page escapes markup in members' text`, async () => {
    const { url } = await createLinkedItem(app, type, {
      title: '"><script>',
      [textField]: '"><script></script> &lt;script&gt;',
    });

    const html = await fetchHtml(url);

    assert.match(
      html,
      /property="og:title" content="&quot;&gt;&lt;script&gt;"/,
    );
    assert.doesNotMatch(html, /<script/);
  });

  for (const moderationStatus of ['hidden', 'removed']) {
    test(`returns 404 for a ${moderationStatus} ${type}`, async () => {
      const { id, url } = await createLinkedItem(app, type);

      await db(table).where({ id }).update({ moderationStatus });

      assert.equal(await fetchStatusCode(url), 404);
    });
  }

  for (const column of ['suspendedAt', 'deletedAt']) {
    test(`returns 404 for the ${type} of a member with ${column} set`, async () => {
      const { owner, url } = await createLinkedItem(app, type);

      await db('users')
        .where({ id: owner.id })
        .update(column, clock.getCurrentTime());

      assert.equal(await fetchStatusCode(url), 404);
    });
  }
}

test('a business page with many listings is under 15 KB', async () => {
  const { owner, url } = await createLinkedItem(app, 'business', {
    title: 'ፀ'.repeat(80),
    description: 'ሐ'.repeat(2000),
    openingHours: 'ሰ'.repeat(80),
  });
  for (let index = 0; index < 6; index++) {
    await createLinkedItem(app, 'listing', {
      seller: owner,
      title: 'ፀ'.repeat(100),
    });
  }

  await assertWithinSizeLimit(url);
});

test('a programme page with two long sections is under 15 KB', async () => {
  const { url } = await createLinkedItem(app, 'programme', {
    title: 'ፀ'.repeat(120),
    organisationName: 'ሰ'.repeat(80),
    award: 'ሰ'.repeat(80),
    description: 'ሐ'.repeat(5000),
    eligibility: 'ሐ'.repeat(3000),
  });

  await assertWithinSizeLimit(url);
});

test('returns 404 for an unpublished business', async () => {
  const { url } = await createLinkedItem(app, 'business', { published: false });

  assert.equal(await fetchStatusCode(url), 404);
});

test('returns 404 for a listing that its seller has hidden', async () => {
  const { id, url } = await createLinkedItem(app, 'listing');

  await db('listings').where({ id }).update({ status: 'hidden' });

  assert.equal(await fetchStatusCode(url), 404);
});

test('returns 404 for a draft pitch', async () => {
  const { pitch } = await createTestDraftPitch(app);

  assert.equal(await fetchStatusCode(`/go/pitch/${pitch.id}`), 404);
});

test('returns 404 for a mentor who has not saved a profile', async () => {
  const mentor = await createTestUser(app, { roles: ['mentor'] });

  assert.equal(await fetchStatusCode(`/go/mentor/${mentor.id}`), 404);
});

test('returns 404 for an event under the article path', async () => {
  const { id } = await createLinkedItem(app, 'event');

  assert.equal(await fetchStatusCode(`/go/article/${id}`), 404);
});

for (const path of [
  '/go/',
  '/go/job/019b9f',
  '/go/order/1',
  '/go/invitation/0000000',
]) {
  test(`returns an HTML 404 page for ${path}`, async () => {
    const response = await app.inject(path);

    assert.equal(response.statusCode, 404);
    assert.match(response.body, /<h1>This page isn&#39;t available<\/h1>/);
  });
}

test('links the 404 page to the app', async () => {
  const response = await app.inject('/go/job/019b9f');

  assert.match(response.body, /href="dandali:\/\/go">Open Dandali</);
});

test("omits an event's online link", async () => {
  const { url } = await createLinkedItem(app, 'event', {
    onlineUrl: 'https://meet.example/private-room',
  });

  assert.doesNotMatch(await fetchHtml(url), /private-room/);
});

for (const [country, expectedTime] of [
  ['KE', '20:00 (UTC+3)'],
  ['IN', '22:30 (UTC+5:30)'],
  ['CD', '17:00 (UTC)'],
]) {
  test(`shows 17:00 UTC as ${expectedTime} for an event hosted from ${country}`, async () => {
    clock.setTime(Date.parse('2027-03-01T00:00:00Z'));
    const { owner, url } = await createLinkedItem(app, 'event', {
      startsAt: '2027-03-06T17:00:00Z',
    });
    await owner.client.patch('/me', { country });

    assert.ok((await fetchHtml(url)).includes(expectedTime));
  });
}

test("shows a listing's rating", async () => {
  const { listing } = await createTestReview(app, { stars: 4 });

  assert.match(
    await fetchHtml(`/go/listing/${listing.id}`),
    /4 out of 5 · 1 review/,
  );
});

test('shows that a closed job accepts no applications', async () => {
  const { id, owner, url } = await createLinkedItem(app, 'job');

  await owner.client.patch(`/jobs/${id}`, { status: 'closed' });

  assert.match(await fetchHtml(url), /Applications have closed/);
});

test('warns about an unverified programme in the link preview', async () => {
  const { url } = await createLinkedItem(app, 'programme');

  assert.match(
    await fetchHtml(url),
    /property="og:description" content="Not verified · /,
  );
});

test('the page of a post is identical to that of an unknown id', async () => {
  const author = await createTestUser(app);
  const post = (
    await author.client.post('/posts', { type: 'post', body: 'Members only' })
  ).json();
  const unknownId = randomUUID();

  const html = await fetchHtml(`/go/post/${post.id}`);

  assert.equal(
    html.replaceAll(post.id, unknownId),
    await fetchHtml(`/go/post/${unknownId}`),
  );
});

test("the page of a profile omits the member's name", async () => {
  const user = await createTestUser(app, { name: 'Tendai Moyo' });

  assert.doesNotMatch(await fetchHtml(`/go/profile/${user.id}`), /Tendai|Moyo/);
});

test("an invitation shows only the referrer's first name", async () => {
  const { referralCode } = await createTestUser(app, { name: 'Tendai Moyo' });

  const html = await fetchHtml(`/go/invitation/${referralCode}`);

  assert.match(html, /<h1>Tendai invites you to Dandali<\/h1>/);
  assert.doesNotMatch(html, /Moyo/);
});

for (const [acceptLanguage, expectedLabel] of [
  ['wo-SN, fr-SN;q=0.9, en;q=0.5', 'Postuler dans Dandali'],
  ['sw-KE', 'Apply in Dandali'],
]) {
  test(`shows "${expectedLabel}" for Accept-Language ${acceptLanguage}`, async () => {
    const { url } = await createLinkedItem(app, 'job');

    const html = await fetchHtml(url, { 'accept-language': acceptLanguage });

    assert.ok(html.includes(expectedLabel));
  });
}

test("links to the operator's download pages", async () => {
  const html = await fetchHtml(`/go/post/${randomUUID()}`);

  assert.deepEqual(html.match(/https:\/\/store\.example[^"]+/g), [
    'https://store.example/android/dandali',
    'https://store.example/ios/dandali',
  ]);
});
