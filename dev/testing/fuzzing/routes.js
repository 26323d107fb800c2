import { z } from 'zod';
import { forbidQueriesInsideTransactions } from '../poolGuard.js';
import { serializeJson } from './extremeValues.js';
import { buildExamples, generateMutations } from './inputs.js';
import { FIELD_VALUES_BY_URL } from './scenario.js';

const REQUEST_PARTS = ['params', 'querystring', 'body'];

let requestCount = 0;

function buildParamsSchema(url) {
  const names = url.match(/(?<=:)\w+|\*/g);
  return (
    names && z.object(Object.fromEntries(names.map(name => [name, z.string()])))
  );
}

/** Describes the path parameters of a route that does not validate them. */
export function addDefaultParamsSchema(route) {
  const schema = { params: buildParamsSchema(route.url), ...route.schema };
  return { ...route, schema };
}

function encodeUrlValue(value) {
  const text = typeof value === 'string' ? value : serializeJson(value);
  return encodeURIComponent(text.toWellFormed());
}

function buildUrl(pattern, { params, querystring }) {
  const path = pattern.replace(/:(\w+)|\*/g, (match, name = '*') =>
    encodeUrlValue(params?.[name]),
  );
  const pairs = Object.entries(
    querystring?.constructor === Object ? querystring : {},
  )
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeUrlValue(value)}`);
  return `${path}?${pairs.join('&')}`;
}

/**
 * Services query the pool concurrently, whereas the one connection of a transaction takes a query at a time.
 * Returns a function that restores `client`, because knex rejects a ROLLBACK that is deferred.
 */
function serializeQueries({ client }) {
  const sendQuery = client.query.bind(client);
  let previousQuery;
  client.query = (...args) => {
    previousQuery = Promise.allSettled([previousQuery]).then(() =>
      sendQuery(...args),
    );
    return previousQuery;
  };
  return () => {
    client.query = sendQuery;
  };
}

/** Sends `request` in a transaction that is rolled back, so that every request reads the same rows. */
export async function sendAndRollBack(app, route, request) {
  const { db } = app.context;
  const trx = await db.transaction();
  forbidQueriesInsideTransactions(trx);
  const restoreClient = serializeQueries(trx);
  app.context.db = trx;
  try {
    return await app.inject({
      method: route.method,
      // Some routes have a low rate limit per address.
      remoteAddress: `192.0.2.${requestCount++ % 256}`,
      url: buildUrl(route.url, request),
      headers: {
        authorization: `Bearer ${request.user.accessToken}`,
        'content-type': 'application/json',
      },
      payload: route.method === 'GET' ? undefined : serializeJson(request.body),
    });
  } finally {
    app.context.db = db;
    restoreClient();
    await trx.rollback();
  }
}

function listCandidateIds(url, { rowsBySegment }) {
  const segment = url.match(/([\w-]+)\/:id/)?.[1];
  if (!segment) {
    return [undefined];
  }
  const rows = rowsBySegment[segment] ?? Object.values(rowsBySegment).flat();
  return rows.map(row => row.id);
}

/** Tries each user and id until the route accepts `body`. If none does, the result has `isAccepted: false`. */
async function findAcceptedRequest(app, route, scenario, body) {
  const { params: paramsSchema, querystring: querySchema } = route.schema;
  const [querystring] = buildExamples(querySchema, scenario.fieldValues);
  const [params] = buildExamples(paramsSchema, scenario.fieldValues);
  const requests = listCandidateIds(route.url, scenario).flatMap(id =>
    scenario.users.map(user => ({
      user,
      params: id ? { ...params, id } : params,
      querystring,
      body,
    })),
  );
  for (const request of requests) {
    const response = await sendAndRollBack(app, route, request);
    if (response.statusCode < 400) {
      return { ...request, isAccepted: true };
    }
  }
  return { ...requests[0], isAccepted: false };
}

/** Returns a valid request for each alternative of the route's body. */
export async function findBaseRequests(app, route, scenario) {
  const fieldValues = {
    ...scenario.fieldValues,
    ...FIELD_VALUES_BY_URL[route.url],
  };
  const requests = [];
  for (const body of buildExamples(route.schema.body, fieldValues)) {
    requests.push(
      await findAcceptedRequest(app, route, { ...scenario, fieldValues }, body),
    );
  }
  return requests;
}

export function mutateRequest(route, request) {
  return REQUEST_PARTS.flatMap(part =>
    generateMutations(route.schema[part], request[part]).map(input => ({
      ...request,
      [part]: input,
    })),
  );
}
