import { LIMITS, type Book, type Edit, type Row } from '@rafta/types';
import { isMine, lapseOf } from '../plans';
import { OWNER_ONLY_FIELDS } from './sharing';

/** Whether the reader may set this field of this book. */
export const maySetField = (book: Pick<Book, 'ownerId'> | undefined, field: string): boolean =>
  !book || isMine(book) || !OWNER_ONLY_FIELDS.some((each) => each === field);

/** Whether these edits do to a housemate's book what only its owner may. */
export const needsOwner = (book: Book, edits: readonly Edit[]): boolean =>
  edits.some(
    (edit) =>
      edit.entityId === book.id &&
      'set' in edit &&
      Object.keys(edit.set).some((field) => !maySetField(book, field)),
  );

/** Whether a housemate's plan holds this many more books. */
export const hasRoomFor = (housemate: Row<'housemate'>, count: number, now: number): boolean =>
  lapseOf(housemate, now) === null || housemate.openBookIds.length + count <= LIMITS.freeBooks;
