import type { RefusalCode } from '@rafta/types';

const REASONS: Record<RefusalCode, string> = {
  invalid_change: 'The change does not fit the schema.',
  unknown_record: 'There is no such record, and the change lacks what a new one needs.',
  unknown_reference: 'The change refers to a record that this reader does not have.',
  record_deleted: 'The record, or the book that it belongs to, has been deleted.',
  book_limit: 'The free plan holds no more books.',
  book_locked: 'The book is locked on the free plan.',
  library_full: 'The library holds the most books that it can.',
};

/** Why a change was not applied. */
export class Refusal {
  constructor(
    readonly code: RefusalCode,
    readonly message: string = REASONS[code],
  ) {}
}

/** A refusal of one of several changes that stand or fall together. */
export class RefusedError extends Error {
  readonly code: RefusalCode;

  constructor({ code, message }: Refusal) {
    super(message);
    this.code = code;
  }
}
