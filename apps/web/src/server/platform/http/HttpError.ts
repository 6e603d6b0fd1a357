import type { ErrorCode } from '@rafta/types';

/** A refusal that the client is told about. The app translates `code`; `message` is for developers. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly code: ErrorCode;
  readonly resetsAt: string | undefined;

  constructor(
    code: ErrorCode,
    message = `The request failed: ${code.replaceAll('_', ' ')}.`,
    options: ErrorOptions & { resetsAt?: string } = {},
  ) {
    super(message, options);
    this.code = code;
    this.resetsAt = options.resetsAt;
  }

  // The server's entry and Next's routes are bundled apart, each with a copy of this class.
  static override [Symbol.hasInstance](value: unknown): boolean {
    return value instanceof Error && value.name === 'HttpError' && 'resetsAt' in value;
  }
}
