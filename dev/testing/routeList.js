import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { createSharedTestApp } from './serverTest.js';

const INITIALIZATION_CHANNEL = 'fastify.initialization';

/**
 * Returns `{ app, routes }`: a shared test app, and each `{ method, url, schema, name }` that the shipped server
 * registers on it. `name` is "GET /jobs/:id", also for the HEAD route that Fastify derives from a GET route.
 */
export async function createAppWithRouteList() {
  const routes = [];

  function recordRoute({ method: methods, url, schema }) {
    for (const method of [methods].flat()) {
      routes.push({
        method,
        url,
        schema,
        name: `${method === 'HEAD' ? 'GET' : method} ${url}`,
      });
    }
  }

  function handleInitialization({ fastify }) {
    fastify.addHook('onRoute', recordRoute);
  }

  subscribe(INITIALIZATION_CHANNEL, handleInitialization);
  const app = await createSharedTestApp();
  unsubscribe(INITIALIZATION_CHANNEL, handleInitialization);
  return { app, routes: routes.filter(({ url }) => !url.startsWith('/dev/')) };
}
