import { toFieldError, type FieldError, type RequestIssue } from './fieldErrors.ts';

interface HttpErrorOptions extends ErrorOptions {
  type?: string;
  errors?: FieldError[];
  retryAfterSeconds?: number;
}

/** An error that the client receives as a problem document. `message` becomes its `detail`. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly status: number;
  readonly type: string;
  readonly errors?: FieldError[];
  readonly retryAfterSeconds?: number;

  constructor(status: number, message: string, options: HttpErrorOptions = {}) {
    super(message, options);
    this.status = status;
    this.type = options.type ?? 'about:blank';
    this.errors = options.errors;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createValidationError(issues: readonly RequestIssue[]): HttpError {
  const errors = issues.map(toFieldError);
  return new HttpError(422, errors.map(({ message }) => message).join('; '), { errors });
}

export function createRateLimitError(resetAt: Date): HttpError {
  const retryAfterSeconds = Math.max(1, Math.ceil((resetAt.getTime() - Date.now()) / 1000));
  return new HttpError(429, `Rate limit exceeded; retry in ${retryAfterSeconds} seconds`, {
    retryAfterSeconds,
  });
}
