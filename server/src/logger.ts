import { destination as createDestination, pino, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  constraint?: unknown;
  frames?: string[] | undefined;
  cause?: SerializedError | undefined;
}

/** Omits the message: database and SMTP errors repeat query parameters and addresses in it. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm) ?? undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** A synchronous write costs less than handing each line to the thread pool, and survives a crash. */
export function createLogger(
  level: string,
  destination: DestinationStream = createDestination({ sync: true }),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
