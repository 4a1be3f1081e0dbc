import { pino, type Logger } from 'pino';

interface LoggedError {
  stack: string;
  code?: unknown;
  cause?: LoggedError;
}

// Errors of pg and nodemailer carry row values and recipients, so only these fields are kept.
function serializeError(error: unknown): LoggedError {
  const text = error instanceof Error ? (error.stack ?? error.message) : String(error);
  const stack = text.replaceAll(/[\w.+'-]+@[\w-]+\.[\w.-]+/g, '[e-mail address]');
  if (!(error instanceof Error)) return { stack };
  return {
    stack,
    code: 'code' in error ? error.code : undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `{ error }`, which removes e-mail addresses from it. */
export function createLogger(level: string): Logger {
  return pino({ level, serializers: { error: serializeError } });
}
