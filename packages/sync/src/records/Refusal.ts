/** The engine's own reasons. An admission policy adds others. */
export type RefusalCode =
  'invalid_change' | 'unknown_record' | 'unknown_reference' | 'record_deleted' | 'server_too_old';

/** Why a change was not applied. */
export class Refusal<Code extends string = RefusalCode> {
  constructor(
    readonly code: Code,
    readonly message: string,
  ) {}
}

/** Thrown when one of several edits that are saved together is refused. */
export class RefusedError extends Error {
  readonly code: string;

  constructor({ code, message }: Refusal<string>) {
    super(message);
    this.code = code;
  }
}
