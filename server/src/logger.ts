import { type DestinationStream, type Logger, pino } from 'pino';

// PostgreSQL quotes a row's values in these fields of an error: "Key (phone)=(+964…) exists".
const ROW_VALUE_PATHS = ['err.detail', 'err.where', 'err.hint', 'err.internalQuery'];

/** Writes JSON lines to `destination`, which is standard output by default. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, redact: { paths: ROW_VALUE_PATHS, remove: true } }, destination);
}
