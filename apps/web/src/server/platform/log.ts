import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

/**
 * An error without its message, which may quote a query's values, an address or a reader's text.
 * Only the operating system's own messages are kept.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, syscall } = error as NodeJS.ErrnoException;
  return {
    type: error.name,
    code,
    message: syscall && error.message,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

/** JSON lines on standard output. Log a failure as `log.error({ err }, 'what failed')`. */
export const createLog = (settings: Settings, destination?: DestinationStream): Logger =>
  pino(
    {
      level: settings.RAFTA_LOG_LEVEL,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError },
      hooks: {
        // Given no text of its own, pino would use the error's message.
        logMethod([fields, text = '', ...values], write) {
          write.call(this, fields, text, ...values);
        },
      },
    },
    destination,
  );
