import { Logger, parseCronItems, run } from 'graphile-worker';

const LOG_METHODS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
};

/** Runs each of `app.periodicTasks` once a minute, in one of the processes that share the database. */
export function startWorker({ context, periodicTasks, log }) {
  return run({
    connectionString: context.config.DATABASE_URL,
    concurrency: 2,
    maxPoolSize: 3,
    noHandleSignals: true,
    // Only batched job updates are retried after a lost connection; unbatched ones end in an unhandled rejection.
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
