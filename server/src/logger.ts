import { destination, pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

interface SerializedError {
  type: string;
  code?: unknown;
  frames?: string[];
  cause?: SerializedError;
}

/** Omits the message and other properties: pg and nodemailer put row values and addresses there. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const messageLineCount = error.message.split('\n').length;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    frames: error.stack
      ?.split('\n')
      .slice(messageLineCount)
      .map((frame) => frame.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Standard output, written in blocks instead of one system call per request. Flushed on exit. */
function createBufferedOutput(): DestinationStream {
  return destination({ sync: false, minLength: 4_096, periodicFlush: 200 });
}

/** Log a failure as `logger.error({ error }, 'Message')`. */
export function createLogger(level: string, output = createBufferedOutput()): Logger {
  return pino({ level, serializers: { error: serializeError } }, output);
}
