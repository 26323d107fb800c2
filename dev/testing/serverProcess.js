// A child process that hosts test apps for callers that cannot import the ES-module server, such as Jest.
// remoteApp.js is its client.
import { readdir } from 'node:fs/promises';
import Fastify from 'fastify';
import { createTestApp } from './testApp.js';

const fixtureDirectory = new URL('fixtures/', import.meta.url);
const fileNames = await readdir(fixtureDirectory);
const fixtures = Object.assign(
  {},
  ...(await Promise.all(
    fileNames.map(fileName => import(new URL(fileName, fixtureDirectory))),
  )),
);
const appsById = new Map();
const host = Fastify();

host.post('/apps', async request => {
  const app = await createTestApp();
  appsById.set(request.id, app);
  return { appId: request.id, url: app.listeningOrigin };
});

host.post('/apps/:appId/fixtures/:fixtureName', async ({ params, body }) => {
  const app = appsById.get(params.appId);
  return { result: await fixtures[params.fixtureName](app, ...body.args) };
});

host.post('/apps/:appId/destroy', async ({ params }) => {
  await appsById.get(params.appId).destroy();
  appsById.delete(params.appId);
  return {};
});

process.on('disconnect', async () => {
  await Promise.all([...appsById.values()].map(app => app.destroy()));
  await host.close();
});
process.send({ hostUrl: await host.listen({ host: '127.0.0.1', port: 0 }) });
