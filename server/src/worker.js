import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';
import pg from 'pg';

const RESTART_DELAY_MS = 1000;

const LOG_METHODS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
};

function createPool({ context, log }) {
  function logError(error) {
    log.warn({ err: error }, 'Task worker lost a database connection');
  }
  return new pg.Pool({
    connectionString: context.config.DATABASE_URL,
    keepAlive: true,
    max: 3,
  })
    .on('error', logError)
    .on('connect', client => client.on('error', logError));
}

function startRunner({ context, periodicTasks, log }, { pgPool, events }) {
  return run({
    pgPool,
    events,
    concurrency: 2,
    noHandleSignals: true,
    // A job update that fails stops the runner if it is batched, and is an unhandled rejection otherwise.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(
      () => (level, message) => log[LOG_METHODS[level]](message),
    ),
    taskList: Object.fromEntries(
      periodicTasks.map(task => [
        task.name,
        async () => {
          await task(context);
        },
      ]),
    ),
    parsedCronItems: parseCronItems(
      // Each run processes all due rows, so a failed run needs no retry and runs must not accumulate.
      periodicTasks.map(({ name }) => ({
        task: name,
        match: '* * * * *',
        options: { maxAttempts: 1, jobKey: name },
      })),
    ),
  });
}

/**
 * Runs each of `app.periodicTasks` once a minute, in one of the processes that share the database.
 * A runner that stops after losing its connection is replaced. Returns `{ events, addJob, stopWorker }`.
 */
export async function startWorker(app) {
  const pgPool = createPool(app);
  const events = new EventEmitter();
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort');
  let runner = await startRunner(app, { pgPool, events });

  async function restartRunner() {
    await sleep(RESTART_DELAY_MS);
    try {
      runner = await startRunner(app, { pgPool, events });
    } catch (error) {
      app.log.error({ err: error }, 'Cannot restart the task worker');
    }
  }

  async function superviseRunner() {
    await Promise.race([runner.promise, stopRequest]);
    while (!stopController.signal.aborted) {
      await restartRunner();
      await Promise.race([runner.promise, stopRequest]);
    }
    // runner.stop rejects if the runner has already stopped.
    await Promise.allSettled([runner.stop()]);
    await pgPool.end();
  }

  const supervision = superviseRunner();
  return {
    events,
    addJob: taskName => runner.addJob(taskName),
    stopWorker() {
      stopController.abort();
      return supervision;
    },
  };
}
