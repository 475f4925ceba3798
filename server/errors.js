/** An expected failure. Its `message` is shown to the user, and `details` join the error body. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

export class UnauthenticatedError extends ApiError {
  constructor() {
    super(401, 'unauthenticated', 'Sign in to continue.');
  }
}

export class ForbiddenError extends ApiError {
  constructor(message, code = 'forbidden') {
    super(403, code, message);
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName) {
    super(404, 'not_found', `This ${resourceName} isn't available.`);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message, details) {
    super(409, code, message, details);
  }
}

export class FieldError extends ApiError {
  constructor(field, message, code = 'invalid') {
    super(422, code, message, { fields: { [field]: message } });
  }
}

export class UnavailableError extends ApiError {
  constructor(message, cause) {
    super(503, 'unavailable', message);
    this.cause = cause;
  }
}
