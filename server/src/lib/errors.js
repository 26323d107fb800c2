/** An error that the API returns as `{ code, message, details }`. `message` must hold no personal data. */
export class ApiError extends Error {
  constructor(statusCode, code, message, details = {}) {
    super(message);
    this.name = this.constructor.name;
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

/** `fields` is a list of `{ path, code, ...values }`; the app shows each at its form field. */
export class ValidationError extends ApiError {
  constructor(fields) {
    const summary = fields
      .map(field => `${field.path || 'payload'} (${field.code})`)
      .join(', ');
    super(400, 'VALIDATION_FAILED', `Invalid fields: ${summary}`, { fields });
  }
}

export class UnauthorizedError extends ApiError {
  constructor(code, message) {
    super(401, code, message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code, message, details) {
    super(403, code, message, details);
  }
}

export class NotFoundError extends ApiError {
  constructor(message) {
    super(404, 'NOT_FOUND', message);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message, details) {
    super(409, code, message, details);
  }
}

export class PayloadTooLargeError extends ApiError {
  constructor(code, message, details) {
    super(413, code, message, details);
  }
}

export class BusinessRuleError extends ApiError {
  constructor(code, message, details) {
    super(422, code, message, details);
  }
}

export class RateLimitError extends ApiError {
  constructor(code, message, details) {
    super(429, code, message, details);
  }
}

export class ServiceUnavailableError extends ApiError {
  constructor(code, message) {
    super(503, code, message);
  }
}

/** A configuration or connection failure that a command reports in one line, without a stack trace. */
export class StartupError extends Error {}
