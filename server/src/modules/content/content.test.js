import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildArticle,
  buildEvent,
  createTestArticle,
} from '@dandali/dev/testing/fixtures/content.js';
import { uploadTestImage } from '@dandali/dev/testing/fixtures/media.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  assertApiError,
  createSharedTestApp,
  getItemIds,
} from '@dandali/dev/testing/serverTest.js';

const app = await createSharedTestApp();
const reader = await createTestUser(app);

for (const [description, body, expectedBody] of [
  ['a script', '<p>Hi</p><script>alert(1)</script>', '<p>Hi</p>'],
  [
    'an event handler and a style',
    '<p onclick="alert(1)" style="color:red">Hi</p>',
    '<p>Hi</p>',
  ],
  [
    'a remote image and a frame',
    '<p>Hi<img src="https://example.com/a.png"></p><iframe src="https://example.com"></iframe>',
    '<p>Hi</p>',
  ],
  ['a script link', '<p><a href="javascript:alert(1)">Hi</a></p>', '<p>Hi</p>'],
  [
    'a link that dials a number',
    '<p><a href="tel:*737#">Hi</a></p>',
    '<p>Hi</p>',
  ],
  ['a relative link', '<p><a href="/me">Hi</a></p>', '<p>Hi</p>'],
  ['an empty paragraph', '<p>Hi</p><p><br></p>', '<p>Hi</p>'],
  [
    'a wrapper around a list',
    '<div><ul><li>Hi</li></ul></div>',
    '<ul><li>Hi</li></ul>',
  ],
]) {
  test(`removes ${description} from an article`, async () => {
    const { article } = await createTestArticle(app, { body });

    assert.equal(article.body, expectedBody);
  });
}

test('keeps the formatting that the editor offers', async () => {
  const body =
    '<h2>One</h2><blockquote>Two</blockquote><ol><li><strong>Three</strong></li></ol><p><a href="https://example.com">Four</a></p>';

  const { article } = await createTestArticle(app, { body });

  assert.equal(article.body, body);
});

test('keeps a link that follows a removed link', async () => {
  const { article } = await createTestArticle(app, {
    body: '<p><a href="/me">One</a> <a href="https://example.com">Two</a></p>',
  });

  assert.equal(
    article.body,
    '<p>One <a href="https://example.com">Two</a></p>',
  );
});

test('sanitizes an edit', async () => {
  const { article, author } = await createTestArticle(app);

  const response = await author.client.put(
    `/contents/${article.id}`,
    buildArticle({ body: '<p>New<script>alert(1)</script></p>' }),
  );

  assert.equal(response.json().body, '<p>New</p>');
});

test('rejects an article that has no text after sanitizing', async () => {
  const response = await reader.client.post(
    '/contents',
    buildArticle({ body: '<p>&nbsp;</p><script>alert(1)</script>' }),
  );

  assert.deepEqual(response.json().details.fields, [
    { path: 'body', code: 'REQUIRED' },
  ]);
});

test('keeps markup in a title as text', async () => {
  const { article } = await createTestArticle(app, {
    title: 'Why <b> is not <strong>',
  });

  assert.equal(article.title, 'Why <b> is not <strong>');
});

test('builds the excerpt from the text without markup', async () => {
  const { article } = await createTestArticle(app, {
    body: '<h2>R&amp;D</h2><p>Cost &lt; <b>price</b>.</p>',
  });

  assert.equal(article.excerpt, 'R&D Cost < price.');
});

test('rounds the reading time up at 200 words a minute', async () => {
  const { article } = await createTestArticle(app, {
    body: 'word '.repeat(401),
  });

  assert.equal(article.readingMinutes, 3);
});

test('finds an article by a word of its body', async () => {
  const { article } = await createTestArticle(app, {
    body: '<p>Dyeing àdìrẹ cloth</p>',
  });

  const response = await reader.client.get('/contents?kind=article&q=adire');

  assert.deepEqual(getItemIds(response), [article.id]);
});

test("lists only the caller's items under mine", async () => {
  await createTestArticle(app);
  const { article, author } = await createTestArticle(app);

  const response = await author.client.get('/contents?kind=article&mine=true');

  assert.deepEqual(getItemIds(response), [article.id]);
});

test('leaves the body out of a list', async () => {
  await createTestArticle(app);

  const response = await reader.client.get('/contents?kind=article');

  assert.equal(response.json().items[0].body, undefined);
});

test('publishes once for a repeated idempotency key', async () => {
  const { article, author } = await createTestArticle(app, {
    idempotencyKey: 'key-1',
  });

  const response = await author.client.post(
    '/contents',
    buildArticle({ idempotencyKey: 'key-1' }),
  );

  assert.equal(response.json().id, article.id);
});

test("rejects another member's upload as a cover", async () => {
  const { url } = await uploadTestImage(app, await createTestUser(app));

  const response = await reader.client.post(
    '/contents',
    buildArticle({ coverUrl: url }),
  );

  assertApiError(response, 422, 'MEDIA_INVALID');
});

test('rejects an edit by another member', async () => {
  const { article } = await createTestArticle(app);

  assertApiError(
    await reader.client.put(`/contents/${article.id}`, buildArticle()),
    404,
    'NOT_FOUND',
  );
});

test('rejects an edit that changes the kind', async () => {
  const { article, author } = await createTestArticle(app);

  assertApiError(
    await author.client.put(`/contents/${article.id}`, buildEvent(app)),
    404,
    'NOT_FOUND',
  );
});

test('rejects a deletion by another member', async () => {
  const { article } = await createTestArticle(app);

  assertApiError(
    await reader.client.delete(`/contents/${article.id}`),
    404,
    'NOT_FOUND',
  );
});

test('deletes an item for its author', async () => {
  const { article, author } = await createTestArticle(app);

  await author.client.delete(`/contents/${article.id}`);

  assertApiError(
    await reader.client.get(`/contents/${article.id}`),
    404,
    'NOT_FOUND',
  );
});

test('hides the items of a blocked author from search', async () => {
  const { author } = await createTestArticle(app, { title: 'Kente' });

  await reader.client.put(`/me/blocks/${author.id}`);

  assert.deepEqual(
    getItemIds(await reader.client.get('/contents?kind=article&q=kente')),
    [],
  );
});

test('closes the open reports of a deleted item', async () => {
  const { article, author } = await createTestArticle(app);
  await reader.client.post('/reports', {
    targetType: 'content',
    targetId: article.id,
    reason: 'spam',
  });

  await author.client.delete(`/contents/${article.id}`);

  const report = await app.context
    .db('reports')
    .where({ targetId: article.id })
    .first();
  assert.equal(report.status, 'dismissed');
});
