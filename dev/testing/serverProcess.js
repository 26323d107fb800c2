// The child process behind the app tests, because Jest cannot import the ES-module server.
// Over IPC it calls any function that fixtures/*.js exports, with the app as first argument.
import { readdir } from 'node:fs/promises';
import { createTestApp } from './testApp.js';

const fixtureDirectory = new URL('fixtures/', import.meta.url);
const fileNames = await readdir(fixtureDirectory);
const fixtures = Object.assign(
  {},
  ...(await Promise.all(
    fileNames.map(fileName => import(new URL(fileName, fixtureDirectory))),
  )),
);
const app = await createTestApp();

process.on('message', async ({ callId, fixtureName, args }) => {
  try {
    process.send({ callId, result: await fixtures[fixtureName](app, ...args) });
  } catch (error) {
    process.send({
      callId,
      errorMessage: `Fixture ${fixtureName} failed: ${error.message}`,
    });
  }
});
process.on('disconnect', () => app.destroy());
process.send({ url: app.listeningOrigin });
