import * as z from 'zod';
import { instant, text } from '../fields';

/** Every kind has these. They have no default, so they take no room until a record is trashed. */
const TRASH_SHAPE = {
  trashedAt: instant.nullable().optional(),
  /** The changes in the record and its contents that the deleting device had seen. */
  seenAtTrash: text(50_000).nullable().optional(),
  /** The reader did not delete it: it went as part of another action. */
  autoTrashed: z.boolean().nullable().optional(),
};
type Trashable<Shape extends z.ZodRawShape> = Shape & typeof TRASH_SHAPE;

/** A field that holds the id of a record of the kind `entity`, or null. */
export interface Reference<Target extends string> {
  readonly field: string;
  readonly entity: Target;
  /** What trashing or deleting the target does: take this record along, or empty `field`. */
  readonly onDelete: 'cascade' | 'detach';
  /** Refuses a change that names a deleted target, so the reader can still recover what it holds. */
  readonly refuseIfDeleted?: true;
  /** With `detach`: such a change is accepted, and its device lists this field alone as refused. */
  readonly reportIfDetached?: true;
}

export interface RecordKind<Target extends string, Shape extends z.ZodRawShape = z.ZodRawShape> {
  readonly schema: z.ZodObject<Shape, z.core.$strict>;
  /** What a create may leave out. */
  readonly defaults: Partial<z.output<z.ZodObject<Shape>>>;
  readonly references: readonly Reference<Target>[];
  /** Fields that a record holds only once they are set. Until then its row shows the default. */
  readonly sparseFields: readonly string[];
}

export function recordKind<Shape extends z.ZodRawShape, const Target extends string = never>(
  shape: Shape,
  {
    defaults: storedDefaults,
    sparseDefaults = {},
    references = [],
  }: {
    /** For details that most records lack, and which should take no room in those. */
    sparseDefaults?: NoInfer<RecordKind<Target, Shape>['defaults']>;
    defaults: NoInfer<RecordKind<Target, Shape>['defaults']>;
    references?: readonly Reference<Target>[];
  },
): RecordKind<Target, Trashable<Shape>> {
  const schema = z.strictObject({ ...shape, ...TRASH_SHAPE });
  const defaults = { ...storedDefaults, ...sparseDefaults };
  const sparseFields: readonly string[] = Object.keys(sparseDefaults);
  return { schema, defaults, sparseFields, references } as RecordKind<Target, Trashable<Shape>>;
}

export const OF_BOOK: Reference<'book'> = {
  field: 'bookId',
  entity: 'book',
  onDelete: 'cascade',
  refuseIfDeleted: true,
};
export const IN_ROOM: Reference<'room'> = {
  field: 'roomId',
  entity: 'room',
  onDelete: 'cascade',
  refuseIfDeleted: true,
};
