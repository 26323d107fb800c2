// The entry point of the process that `startPeerServer` forks.
import { startWorker } from '@dandali/server/src/worker.js';
import { buildDevelopmentApp } from '../../app.js';
import { createRemoteGateway } from './remoteGateway.js';

process.on('disconnect', () => process.exit());

const { environment, gatewayUrl, startTime, hasWorker } = JSON.parse(
  process.argv[2],
);
const app = await buildDevelopmentApp({
  environment,
  dependencies: { paymentGateway: createRemoteGateway(gatewayUrl) },
});
const { clock } = app.context;
clock.setTime(startTime);

app.addHook('onRequest', async request => {
  const time = new Date(request.headers['x-fake-time']);
  if (time > clock.getCurrentTime()) {
    clock.setTime(time);
  }
});

app.post('/dev/tasks/:name', { config: { isPublic: true } }, async request => {
  const task = app.periodicTasks.find(
    ({ name }) => name === request.params.name,
  );
  await task(app.context);
  return {};
});

if (hasWorker) {
  await startWorker(app);
}
await app.listen({ host: '127.0.0.1', port: 0 });
process.send({ listeningOrigin: app.listeningOrigin });
