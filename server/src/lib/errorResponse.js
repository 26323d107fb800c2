import { ApiError, ServiceUnavailableError } from './errors.js';

const FRAMEWORK_ERROR_CODES = {
  404: 'NOT_FOUND',
  413: 'PAYLOAD_TOO_LARGE',
  429: 'RATE_LIMITED',
};

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];
// SQLSTATEs for a failed connection, exhausted resources, a shutdown, a deadlock and an idle transaction.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|53|57P|40P01|25P03)/;
// Callers of SMTP and of the adapters convert their own errors, so a network error here comes from PostgreSQL.
const NETWORK_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'EPIPE',
  'ETIMEDOUT',
];
// pg reports a lost connection without a code.
const LOST_CONNECTION_PATTERN = /Connection terminated|is not queryable/;

function isTransientDatabaseError({ name, code, message }) {
  return (
    name === 'KnexTimeoutError' ||
    TRANSIENT_SQLSTATE_PATTERN.test(code) ||
    NETWORK_CODES.includes(code) ||
    LOST_CONNECTION_PATTERN.test(message)
  );
}

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(
      error.statusCode,
      FRAMEWORK_ERROR_CODES[error.statusCode] ?? 'MALFORMED_REQUEST',
      error.message,
    );
  }
  if (DISK_FULL_CODES.includes(error.code)) {
    return new ApiError(
      507,
      'STORAGE_FULL',
      `MEDIA_DIRECTORY has no free space (${error.code})`,
    );
  }
  if (isTransientDatabaseError(error)) {
    return new ServiceUnavailableError(
      'DATABASE_UNAVAILABLE',
      `PostgreSQL did not complete the request (${error.code ?? error.name})`,
    );
  }
  return new ApiError(500, 'INTERNAL_ERROR', 'Internal server error');
}

/** Returns `{ statusCode, body }` for an HTTP reply or a socket acknowledgement, and logs server faults. */
export function buildErrorResponse(error, log) {
  const { statusCode, code, message, details } = convertToApiError(error);
  if (statusCode === 500) {
    log.error({ err: error }, 'Unhandled error');
  } else if (statusCode > 500) {
    log.warn({ code }, message);
  }
  return { statusCode, body: { code, message, details } };
}
