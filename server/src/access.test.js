import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  PUBLIC_ROUTES,
  SHARED_EVENTS,
  SHARED_ROUTES,
} from '@dandali/dev/testing/cases/openRoutes.js';
import {
  OWNED_EVENTS,
  OWNED_ROUTES,
} from '@dandali/dev/testing/cases/ownedRequests.js';
import { RESOURCE_FACTORIES } from '@dandali/dev/testing/cases/ownedResources.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import { createAppWithRouteList } from '@dandali/dev/testing/routeList.js';
import {
  assertApiError,
  connectTestSocket,
} from '@dandali/dev/testing/serverTest.js';

const STAFF_ROUTES_WITHOUT_PREFIX = ['POST /rooms', 'PUT /rooms/:id'];
const REJECTION_STATUSES = [403, 404, 422];

const { app, routes } = await createAppWithRouteList();
const routeNames = [...new Set(routes.map(route => route.name))];
// This member has every role that members can enable, so that no role check masks a missing ownership check.
const otherMember = await createTestUser(app, {
  roles: [...app.context.roleInitializers.keys()],
});

function isStaffRoute(name) {
  return (
    name.includes(' /staff/') || STAFF_ROUTES_WITHOUT_PREFIX.includes(name)
  );
}

function buildUrl(urlPattern, id = randomUUID()) {
  return urlPattern.replace(':targetType', 'post').replace(/:\w+/g, id);
}

function sendRequest(user, name, { id, payload } = {}) {
  const [method, urlPattern] = name.split(' ');
  return user.client[method.toLowerCase()](buildUrl(urlPattern, id), payload);
}

function listCases(requestsByResource) {
  return Object.entries(requestsByResource).flatMap(([resource, requests]) =>
    Object.entries(requests).map(([name, payload]) => ({
      resource,
      name,
      payload,
    })),
  );
}

async function createResource({ resource, payload }) {
  const { id, owner } = await RESOURCE_FACTORIES[resource](app);
  return {
    id,
    owner,
    payload:
      typeof payload === 'function' ? payload(id) : (payload ?? undefined),
  };
}

function listMissingNames(names, knownNames) {
  return names.filter(name => !knownNames.includes(name));
}

describe('without an access token', () => {
  test('every route that is not on the public list returns 401', async () => {
    const unprotectedRoutes = [];

    for (const { method, url, name } of routes) {
      if (PUBLIC_ROUTES.includes(name)) {
        continue;
      }
      const response = await app.inject({ method, url: buildUrl(url) });
      if (response.statusCode !== 401) {
        unprotectedRoutes.push(`${method} ${url}`);
      }
    }

    assert.deepEqual(unprotectedRoutes, []);
  });

  test('the socket handshake fails', async testContext => {
    await assert.rejects(
      connectTestSocket(testContext, app, {}),
      error => error.data.code === 'UNAUTHORIZED',
    );
  });
});

describe('staff routes', () => {
  for (const name of routeNames.filter(isStaffRoute)) {
    test(`${name} rejects a member`, async () => {
      assertApiError(
        await sendRequest(otherMember, name),
        403,
        'ROLE_REQUIRED',
      );
    });
  }
});

describe('owned resources', () => {
  const cases = listCases(OWNED_ROUTES);
  const listedNames = [
    ...PUBLIC_ROUTES,
    ...SHARED_ROUTES,
    ...cases.map(({ name }) => name),
  ];

  test('every parameterised route has a case or is listed as public or shared', () => {
    const parameterisedNames = routeNames.filter(
      name => /[:*]/.test(name) && !isStaffRoute(name),
    );

    assert.deepEqual(listMissingNames(parameterisedNames, listedNames), []);
  });

  test('every listed route is registered', () => {
    assert.deepEqual(listMissingNames(listedNames, routeNames), []);
  });

  for (const { name, ...testCase } of cases) {
    test(`${name} rejects another member (${testCase.resource})`, async () => {
      const request = await createResource(testCase);

      const response = await sendRequest(otherMember, name, request);

      assert.ok(
        REJECTION_STATUSES.includes(response.statusCode),
        response.body,
      );
      // The owner's success proves that the caller was the only cause of the rejection.
      const ownerResponse = await sendRequest(request.owner, name, request);
      assert.ok(ownerResponse.statusCode < 300, ownerResponse.body);
    });
  }

  for (const [resource, path] of [
    ['receivedApplication', '/applications'],
    ['programmeApplication', '/programme-applications'],
  ]) {
    test(`PATCH ${path} skips the applications of another reviewer`, async () => {
      const { id, owner } = await createResource({ resource });

      const response = await otherMember.client.patch(path, {
        status: 'shortlisted',
        applicationIds: [id],
      });

      const application = (await owner.client.get(`${path}/${id}`)).json();
      assert.equal(response.statusCode, 200);
      assert.equal(application.status, 'submitted');
    });
  }
});

describe('socket events', () => {
  const cases = listCases(OWNED_EVENTS);

  test('every event has a case or is listed as shared', () => {
    const listedNames = [...SHARED_EVENTS, ...cases.map(({ name }) => name)];

    assert.deepEqual(listedNames.sort(), [...app.socketEvents.keys()].sort());
  });

  for (const { name, ...testCase } of cases) {
    test(`${name} rejects another member`, async testContext => {
      const { owner, payload } = await createResource(testCase);
      const socket = await connectTestSocket(testContext, app, otherMember);

      const { error } = await socket.emitWithAck(name, payload);

      assert.equal(error?.code, 'NOT_FOUND');
      const ownerSocket = await connectTestSocket(testContext, app, owner);
      assert.equal(
        (await ownerSocket.emitWithAck(name, payload)).error,
        undefined,
      );
    });
  }
});
