/** A problem of the developer's machine. It is reported as its fix, without a stack trace. */
export class SetupError extends Error {
  constructor(problem: string, fix: string) {
    super(`${problem}\n\n  ${fix}\n`);
    this.stack = this.message;
  }
}

export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
