/** A failure whose message tells the operator the cause and the fix. It is printed without a stack. */
export class OperatorError extends Error {
  override readonly name: string = 'OperatorError';
}

/** Runs the body of an executable. An `OperatorError` prints its message and sets exit status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
