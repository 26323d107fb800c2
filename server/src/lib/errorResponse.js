import { ApiError } from './errors.js';

const FRAMEWORK_ERROR_CODES = {
  404: 'NOT_FOUND',
  413: 'PAYLOAD_TOO_LARGE',
  429: 'RATE_LIMITED',
};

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
