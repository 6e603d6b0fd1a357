import { z } from 'zod';

/** A field that holds the id of a record of the kind `entity`, or null. */
export interface Reference<Target extends string> {
  readonly field: string;
  readonly entity: Target;
  /** What deleting the target does: delete this record too, or empty `field`. */
  readonly onDelete: 'cascade' | 'detach';
  /** Refuses a change that names a deleted target, so the reader can still recover what it holds. */
  readonly refuseIfDeleted?: true;
}

export interface RecordKind<Target extends string, Shape extends z.ZodRawShape = z.ZodRawShape> {
  readonly schema: z.ZodObject<Shape, z.core.$strict>;
  /** What a create may leave out. */
  readonly defaults: Partial<z.output<z.ZodObject<Shape>>>;
  readonly references: readonly Reference<Target>[];
}

export function recordKind<Shape extends z.ZodRawShape, const Target extends string = never>(
  shape: Shape,
  {
    defaults,
    references = [],
  }: {
    defaults: NoInfer<RecordKind<Target, Shape>['defaults']>;
    references?: readonly Reference<Target>[];
  },
): RecordKind<Target, Shape> {
  const schema = z.strictObject(shape) as RecordKind<Target, Shape>['schema'];
  return { schema, defaults, references };
}

export const OF_BOOK: Reference<'book'> = {
  field: 'bookId',
  entity: 'book',
  onDelete: 'cascade',
  refuseIfDeleted: true,
};
export const IN_ROOM: Reference<'room'> = { field: 'roomId', entity: 'room', onDelete: 'cascade' };
