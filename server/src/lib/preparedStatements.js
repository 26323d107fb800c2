// Bounds the memory of each PostgreSQL backend. Further statements run unprepared.
const MAX_STATEMENT_COUNT = 1000;

const statementNames = new Map();
let lastStatementNumber = 0;

function getStatementName(sql) {
  if (!statementNames.has(sql) && statementNames.size < MAX_STATEMENT_COUNT) {
    lastStatementNumber += 1;
    statementNames.set(sql, `statement_${lastStatementNumber}`);
  }
  return statementNames.get(sql);
}

/** PostgreSQL rejects a prepared `SELECT *` once a migration has changed the columns of its table. */
function isStaleStatementError(error) {
  return error?.routine === 'RevalidateCachedQuery';
}

function canPrepare(connection, { text, values }) {
  return (
    values?.length > 0 &&
    // A stale statement would abort a transaction, and could not be retried.
    connection.getTransactionStatus() === 'I' &&
    // The best plan for a text search depends on the frequency of its words.
    !text.includes('::tsquery')
  );
}

/** Makes the pg client `connection` name the statements of knex, so that PostgreSQL reuses their plans. */
export function enablePreparedStatements(connection) {
  const sendQuery = connection.query.bind(connection);

  function sendPreparedQuery(config, callback) {
    const name = getStatementName(config.text);
    sendQuery({ name, ...config }, (error, result) => {
      if (isStaleStatementError(error)) {
        statementNames.delete(config.text);
        sendQuery(config, callback);
      } else {
        callback(error, result);
      }
    });
  }

  connection.query = (config, ...args) =>
    canPrepare(connection, config)
      ? sendPreparedQuery(config, ...args)
      : sendQuery(config, ...args);
}
