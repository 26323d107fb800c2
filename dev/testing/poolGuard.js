import { AsyncLocalStorage } from 'node:async_hooks';

const transactionStorage = new AsyncLocalStorage();

/**
 * Makes a query on `db` fail inside one of its own transactions. Such a query needs a second connection,
 * so as many concurrent requests as the pool has connections would all wait for each other.
 */
export function forbidQueriesInsideTransactions({ client }) {
  const startTransaction = client.transaction.bind(client);
  const acquireConnection = client.acquireConnection.bind(client);
  client.transaction = (callback, ...options) =>
    startTransaction(
      trx => transactionStorage.run(trx, callback, trx),
      ...options,
    );
  client.acquireConnection = async () => {
    if (transactionStorage.getStore()?.isCompleted() === false) {
      throw new Error('A query inside db.transaction uses db instead of trx');
    }
    return acquireConnection();
  };
}
