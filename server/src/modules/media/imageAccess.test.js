import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { createTestBusiness } from '@dandali/dev/testing/fixtures/businesses.js';
import { createTestArticle } from '@dandali/dev/testing/fixtures/content.js';
import { createTestListing } from '@dandali/dev/testing/fixtures/listings.js';
import { uploadTestImage } from '@dandali/dev/testing/fixtures/media.js';
import { createTestOrder } from '@dandali/dev/testing/fixtures/orders.js';
import { createTestPitch } from '@dandali/dev/testing/fixtures/pitches.js';
import { createTestPost } from '@dandali/dev/testing/fixtures/posts.js';
import { buildProgramme } from '@dandali/dev/testing/fixtures/programmes.js';
import {
  createTestModerator,
  createTestReports,
  decideTestCase,
} from '@dandali/dev/testing/fixtures/safety.js';
import { callApi } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createSharedTestApp } from '@dandali/dev/testing/serverTest.js';
import { DAY_MS } from '../../lib/time.js';

const app = await createSharedTestApp();
const moderator = await createTestModerator(app);

// By report target type. Each function attaches the image at `url` to an item of `author`, and returns its id.
const ITEM_CREATORS = {
  async profile(author, url) {
    await callApi(app, author, 'PATCH', '/me', { avatarUrl: url });
    return author.id;
  },
  async company(author, url) {
    await callApi(app, author, 'PUT', '/me/company', {
      name: 'Sahel Labs',
      logoUrl: url,
    });
    return author.id;
  },
  async post(author, url) {
    const { post } = await createTestPost(app, { author, images: [url] });
    return post.id;
  },
  async listing(seller, url) {
    const { listing } = await createTestListing(app, { seller, images: [url] });
    return listing.id;
  },
  async business(owner, url) {
    const { business } = await createTestBusiness(app, { owner, logoUrl: url });
    return business.id;
  },
  async content(author, url) {
    const { article } = await createTestArticle(app, { author, coverUrl: url });
    return article.id;
  },
  async pitch(founder, url) {
    const { pitch } = await createTestPitch(app, { founder, coverUrl: url });
    return pitch.id;
  },
  async programme(provider, url) {
    const values = buildProgramme(app, { logoUrl: url });
    return (await callApi(app, provider, 'POST', '/programmes', values)).id;
  },
};

async function createItemWithImage(targetType) {
  const author = await createTestUser(app, {
    roles: ['employer', 'seller', 'founder', 'provider'],
  });
  const image = await uploadTestImage(app, author);
  const targetId = await ITEM_CREATORS[targetType](author, image.url);
  return { author, image, targetType, targetId };
}

async function removeItem({ targetType, targetId }) {
  await createTestReports(app, { targetType, targetId, reporterCount: 1 });
  await decideTestCase(app, {
    targetType,
    targetId,
    moderator,
    outcome: 'removed',
  });
}

function hideItem({ targetType, targetId }) {
  return createTestReports(app, { targetType, targetId, reporterCount: 3 });
}

async function getStatusCode(url) {
  return (await app.inject(url)).statusCode;
}

async function getCaseImageUrl({ targetType, targetId }) {
  const { content } = await callApi(
    app,
    moderator,
    'GET',
    `/staff/reports/${targetType}/${targetId}`,
  );
  return content.images[0];
}

for (const targetType of Object.keys(ITEM_CREATORS)) {
  test(`stops serving the image of a removed ${targetType}`, async () => {
    const item = await createItemWithImage(targetType);

    await removeItem(item);

    assert.equal(await getStatusCode(item.image.url), 404);
  });

  test(`stops serving the image of a hidden ${targetType} to a visitor`, async () => {
    const item = await createItemWithImage(targetType);

    await hideItem(item);

    assert.equal(await getStatusCode(item.image.url), 404);
  });
}

test('has a case for each report target with images', () => {
  const targetTypes = [...app.context.reportTargets]
    .filter(([, target]) => target.imageColumn)
    .map(([targetType]) => targetType);

  assert.deepEqual(Object.keys(ITEM_CREATORS).sort(), targetTypes.sort());
});

for (const targetType of ['post', 'listing', 'content']) {
  test(`stops serving the image of a deleted ${targetType}`, async () => {
    const { author, image, targetId } = await createItemWithImage(targetType);

    await author.client.delete(`/${targetType}s/${targetId}`);

    assert.equal(await getStatusCode(image.url), 404);
  });
}

test('stops serving an image that an edit removes from its post', async () => {
  const { author, image, targetId } = await createItemWithImage('post');

  await author.client.patch(`/posts/${targetId}`, { images: [] });

  assert.equal(await getStatusCode(image.url), 404);
});

test('stops serving the link preview of a removed listing', async () => {
  const item = await createItemWithImage('listing');
  const previewUrl = `/previews/${item.image.id}.jpg`;
  await app.inject(previewUrl);

  await removeItem(item);

  assert.equal(await getStatusCode(previewUrl), 404);
});

test('serves the image of a deleted post that another item shows', async () => {
  const { author, image, targetId } = await createItemWithImage('post');
  await ITEM_CREATORS.listing(author, image.url);

  await author.client.delete(`/posts/${targetId}`);

  assert.equal(await getStatusCode(image.url), 200);
});

test('serves the image of a deleted listing that an order shows', async () => {
  const { author, image, targetId } = await createItemWithImage('listing');
  await createTestOrder(app, { listing: { id: targetId }, status: 'paid' });

  await callApi(app, author, 'DELETE', `/listings/${targetId}`);

  assert.equal(await getStatusCode(image.url), 200);
});

test('stops serving the image of a removed listing that an order shows', async () => {
  const item = await createItemWithImage('listing');
  await createTestOrder(app, {
    listing: { id: item.targetId },
    status: 'paid',
  });

  await removeItem(item);

  assert.equal(await getStatusCode(item.image.url), 404);
});

describe('the image of a hidden listing', () => {
  let item;
  let buyer;

  before(async () => {
    item = await createItemWithImage('listing');
    ({ buyer } = await createTestOrder(app, {
      listing: { id: item.targetId },
      status: 'paid',
    }));
    await hideItem(item);
  });

  test('is served to its author', async () => {
    const response = await item.author.client.get(item.image.url);

    assert.equal(response.statusCode, 200);
  });

  test('is served to staff', async () => {
    const response = await moderator.client.get(item.image.url);

    assert.equal(response.statusCode, 200);
  });

  test('is served to a member who has ordered it', async () => {
    const response = await buyer.client.get(item.image.url);

    assert.equal(response.statusCode, 200);
  });

  test('is not served to another member', async () => {
    const member = await createTestUser(app);

    const response = await member.client.get(item.image.url);

    assert.equal(response.statusCode, 404);
  });

  test('is excluded from shared caches', async () => {
    const response = await item.author.client.get(item.image.url);

    assert.equal(response.headers['cache-control'], 'private');
  });
});

test('serves an image again after staff dismiss the reports that hid it', async () => {
  const { image, targetType, targetId } = await createItemWithImage('post');
  await hideItem({ targetType, targetId });

  await decideTestCase(app, {
    targetType,
    targetId,
    moderator,
    outcome: 'dismissed',
  });

  assert.equal(await getStatusCode(image.url), 200);
});

test('serves a public image to a request with an invalid access token', async () => {
  const { image } = await createItemWithImage('post');

  const response = await app.inject({
    url: image.url,
    headers: { authorization: 'Bearer expired' },
  });

  assert.equal(response.statusCode, 200);
});

test('serves a removed image to staff through its case', async () => {
  const item = await createItemWithImage('post');

  await removeItem(item);

  assert.equal(await getStatusCode(await getCaseImageUrl(item)), 200);
});

test('serves a removed image to its author through the decision', async () => {
  const item = await createItemWithImage('post');
  await removeItem(item);

  const { images } = await callApi(
    app,
    item.author,
    'GET',
    `/me/moderation/post/${item.targetId}`,
  );

  assert.equal(await getStatusCode(images[0]), 200);
});

test('rejects a signature after two days', async () => {
  const item = await createItemWithImage('post');
  await removeItem(item);
  const signedUrl = await getCaseImageUrl(item);

  app.context.clock.advanceTime(2 * DAY_MS);

  assert.equal(await getStatusCode(signedUrl), 404);
});

test('rejects the signature of another image', async () => {
  const item = await createItemWithImage('post');
  const otherItem = await createItemWithImage('post');
  await removeItem(item);
  await removeItem(otherItem);

  const signedUrl = await getCaseImageUrl(item);

  assert.equal(
    await getStatusCode(signedUrl.replace(item.image.id, otherItem.image.id)),
    404,
  );
});
