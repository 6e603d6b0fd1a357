import { z } from 'zod';

interface ParentLink {
  readonly entity: 'room' | 'bookcase' | 'shelf' | 'book';
  readonly field: string;
  /** What the parent's deletion does: remove this record too, or empty `field`. */
  readonly onDelete: 'cascade' | 'detach';
}

/** All that sync needs to know about one kind of record. */
export interface RecordKind<Shape extends z.ZodRawShape = z.ZodRawShape> {
  readonly schema: z.ZodObject<Shape, z.core.$strict>;
  /** What a create may leave out. */
  readonly defaults: Partial<z.output<z.ZodObject<Shape>>>;
  readonly parent?: ParentLink;
  /** Its `text` is the reader's own writing, so a concurrent rewrite is kept as a note. */
  readonly prose?: true;
}

export function recordKind<Shape extends z.ZodRawShape>(
  shape: Shape,
  rules: NoInfer<Omit<RecordKind<Shape>, 'schema'>>,
): RecordKind<Shape> {
  return { schema: z.strictObject(shape) as RecordKind<Shape>['schema'], ...rules };
}

export const OF_BOOK: ParentLink = { entity: 'book', field: 'bookId', onDelete: 'cascade' };
export const IN_ROOM: ParentLink = { entity: 'room', field: 'roomId', onDelete: 'cascade' };
