import i18next from 'i18next';

/** A failure that the app can explain: `code` is a key under `errors` in the locale files. */
export class AppError extends Error {
  constructor({ code, message, details = {}, statusCode }) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
    this.statusCode = statusCode;
  }
}

export function convertAxiosError(error) {
  const { response, message } = error;
  if (response) {
    // A proxy's error page, or the reply to a HEAD request, has no API error body.
    const body = response.data?.code
      ? response.data
      : { code: 'INTERNAL_ERROR', message };
    return new AppError({ ...body, statusCode: response.status });
  }
  const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
  return new AppError({
    code: isTimeout ? 'TIMEOUT' : 'NETWORK_ERROR',
    message,
  });
}

/** A deletion that gets a 404 has already succeeded, on another phone or with a lost reply. */
export function ignoreNotFound(error) {
  if (error.code !== 'NOT_FOUND') {
    throw error;
  }
}

export function translateError(error) {
  return i18next.t([`errors.${error.code}`, 'errors.UNKNOWN'], {
    ...error.details,
  });
}

export function translateFieldError({ code, ...values }) {
  return i18next.t(
    [`fieldErrors.${code}`, 'fieldErrors.INVALID_FORMAT'],
    values,
  );
}
