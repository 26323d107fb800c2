import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { describe, test } from 'node:test';
import { buildLinkUrl, LINK_TYPES } from '@dandali/common/links.js';
import {
  createReporters,
  PRIVATE_ITEM_CASES,
  SHARED_ITEM_CASES,
} from '@dandali/dev/testing/cases/reportTargets.js';
import {
  createTestModerator,
  decideTestCase,
} from '@dandali/dev/testing/fixtures/safety.js';
import { callApi } from '@dandali/dev/testing/fixtures/server.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createAppWithRouteList } from '@dandali/dev/testing/routeList.js';
import { assertApiError } from '@dandali/dev/testing/serverTest.js';

const { app, routes } = await createAppWithRouteList();
const moderator = await createTestModerator(app);

async function createTarget(targetType, createItem) {
  const text = `marker${randomBytes(8).toString('hex')}`;
  const item = await createItem(app, text);
  return {
    relatedIds: [],
    ...item,
    targetType,
    text,
    reporters: item.reporters ?? (await createReporters(app)),
  };
}

async function sendReports({ targetType, targetId }, reporters) {
  for (const reporter of reporters) {
    await callApi(app, reporter, 'POST', '/reports', {
      targetType,
      targetId,
      reason: 'scam',
    });
  }
}

/** Returns the case's own URLs, and every GET route and public link with each id of `target`. */
function listAllUrls({ targetId, relatedIds, urls }) {
  const getRoutes = routes.filter(({ method }) => method === 'GET');
  const derivedUrls = [targetId, ...relatedIds].flatMap(id => [
    ...getRoutes.map(({ url }) => url.replace(':id', id)),
    ...LINK_TYPES.map(type => buildLinkUrl('', { type, id })),
  ]);
  return [...new Set([...urls, ...derivedUrls])].filter(
    url => url !== '/openapi.json',
  );
}

/** Returns those of `urls` whose response to a reporter contains the text of `target`. */
async function listExposingUrls({ reporters: [viewer], text }, urls) {
  const responses = await Promise.all(urls.map(url => viewer.client.get(url)));
  return urls.filter((url, index) => responses[index].body.includes(text));
}

async function assertVisible(target) {
  assert.deepEqual(await listExposingUrls(target, target.urls), target.urls);
}

async function assertHiddenEverywhere(target) {
  assert.deepEqual(await listExposingUrls(target, listAllUrls(target)), []);
}

test('has a case for each registered target type', () => {
  const caseTypes = [...SHARED_ITEM_CASES, ...PRIVATE_ITEM_CASES].map(
    ([, targetType]) => targetType,
  );

  assert.deepEqual(
    new Set(caseTypes),
    new Set(app.context.reportTargets.keys()),
  );
});

for (const [name, targetType, createItem] of SHARED_ITEM_CASES) {
  describe(`hiding: ${name}`, () => {
    test('three reporters hide it everywhere', async () => {
      const target = await createTarget(targetType, createItem);

      await sendReports(target, target.reporters);

      await assertHiddenEverywhere(target);
    });

    test('a dismissal restores it', async () => {
      const target = await createTarget(targetType, createItem);
      await sendReports(target, target.reporters);

      await decideTestCase(app, { ...target, moderator, outcome: 'dismissed' });

      await assertVisible(target);
    });
  });
}

for (const [name, targetType, createItem] of [
  ...SHARED_ITEM_CASES,
  ...PRIVATE_ITEM_CASES,
]) {
  describe(`one reporter: ${name}`, () => {
    test('three reports do not hide it', async () => {
      const target = await createTarget(targetType, createItem);
      const [reporter] = target.reporters;

      await sendReports(target, [reporter, reporter, reporter]);

      await assertVisible(target);
    });

    test('staff can read it', async () => {
      const target = await createTarget(targetType, createItem);
      await sendReports(target, target.reporters.slice(0, 1));

      const response = await moderator.client.get(
        `/staff/reports/${targetType}/${target.targetId}`,
      );

      assert.ok(JSON.stringify(response.json().content).includes(target.text));
    });

    test('a removal hides it', async () => {
      const target = await createTarget(targetType, createItem);
      await sendReports(target, target.reporters.slice(0, 1));

      await decideTestCase(app, { ...target, moderator, outcome: 'removed' });

      assert.deepEqual(await listExposingUrls(target, target.urls), []);
    });
  });
}

for (const [name, targetType, createItem] of PRIVATE_ITEM_CASES) {
  test(`rejects a report on a ${name} from anyone but its recipient`, async () => {
    const { targetId } = await createTarget(targetType, createItem);
    const otherMember = await createTestUser(app);

    const response = await otherMember.client.post('/reports', {
      targetType,
      targetId,
      reason: 'scam',
    });

    assertApiError(response, 404, 'NOT_FOUND');
  });
}
