import { omit } from 'es-toolkit';
import type * as z from 'zod';
import { TRASH_FIELDS } from './trashFields';
import type { Change, FieldValues, SyncedRecord } from './types';

/** A field that holds the id of a record of the kind `entity`, or null. */
export interface Reference<E extends string> {
  readonly field: string;
  readonly entity: E;
  /**
   * What deleting the target does: delete this record too, or empty `field`. Trashing the target
   * looks the same and changes nothing: this record is hidden, or shows `field` as empty.
   */
  readonly onDelete: 'cascade' | 'detach';
  /** Refuses a change that names a deleted target. By default, `onDelete` is applied to it. */
  readonly refuseIfDeleted?: true;
  /** With `detach`: such a change is accepted, and its device lists this field alone as refused. */
  readonly reportIfDetached?: true;
}

export interface RecordKind<E extends string> {
  readonly schema: { readonly shape: z.ZodRawShape };
  /** What a create may leave out. */
  readonly defaults: FieldValues;
  /** Fields that a record holds only once they are set. Until then its row shows the default. */
  readonly sparseFields?: readonly string[];
  readonly references: readonly Reference<E>[];
}

/** The version of a text that lost to a concurrent rewrite. */
export interface LosingText {
  text: unknown;
  changeId: string;
  at: string;
}

/** How one kind merges, beyond "the later stamp wins". Must be pure: devices and server run it. */
export interface KindPolicy<E extends string> {
  /** Takes the time of the change that creates the record, unless that change sets it. */
  readonly createdAtField?: string;
  /** Takes the time of every change that does not set it. */
  readonly updatedAtField?: string;
  /** Fields that only a create can set. */
  readonly immutableFields?: readonly string[];
  /** A text that is never overwritten unseen. `keepLoser` gives the change that saves the loser. */
  readonly protectedText?: {
    readonly field: string;
    keepLoser(record: SyncedRecord<E>, loser: LosingText): Change<E>;
  };
  /** The field that orders these records when they are sent again to a server that lost them. */
  readonly replayOrderField?: string;
  /** Fields that mean something only together. An edit of one sets all, so they merge as one. */
  readonly fieldGroups?: readonly (readonly string[])[];
  /**
   * A rule across one record's fields. Gives the values to show in place of those that break it.
   * The entered ones are kept, and show again once they fit.
   */
  constrain?(entered: FieldValues): FieldValues | null;
  /** A rule across the records that share the target of the reference `field`. */
  readonly siblingRule?: {
    readonly field: string;
    /** Runs after one of them changes, and gives those that it corrects. */
    reconcile(siblings: SyncedRecord<E>[]): SyncedRecord<E>[];
  };
}

interface ModelKind<E extends string> extends RecordKind<E>, KindPolicy<E> {
  /** The defaults of all but the sparse fields. */
  readonly storedDefaults: FieldValues;
  /** Those that a new record must name. */
  readonly requiredFields: readonly string[];
  readonly referencedBy: readonly { entity: E; reference: Reference<E> }[];
}

interface ModelBase<E extends string> {
  /** Checks all of a change except the fields that it sets. */
  readonly changeSchema: z.ZodType<Change<E>>;
  readonly idSchema: z.ZodType<string>;
  newId(): string;
  /** Must give the same id for the same parts, on every device. */
  derivedId(...parts: string[]): string;
}

/** All that the engine knows of an app's records. */
export interface Model<E extends string> extends ModelBase<E> {
  /** Each stands after the kinds that it refers to. */
  readonly entities: readonly E[];
  readonly kinds: Readonly<Record<E, ModelKind<E>>>;
}

interface ModelDefinition<E extends string> extends ModelBase<E> {
  kinds: Record<E, RecordKind<NoInfer<E>>>;
  policies: NoInfer<Partial<Record<E, KindPolicy<E>>>>;
}

export function defineModel<E extends string>({
  kinds,
  policies,
  ...base
}: ModelDefinition<E>): Model<E> {
  const entities = Object.keys(kinds) as E[];
  const links = entities.flatMap((entity) =>
    kinds[entity].references.map((reference) => ({ entity, reference })),
  );
  // Replays create records in this order, and cascades rely on there being no circle.
  for (const { entity, reference } of links) {
    if (!entities.slice(0, entities.indexOf(entity)).includes(reference.entity)) {
      throw new Error(`"${reference.entity}" must be listed before "${entity}".`);
    }
  }
  const modelKinds = {} as Record<E, ModelKind<E>>;
  for (const entity of entities) {
    const referencedBy = links.filter(({ reference }) => reference.entity === entity);
    const { schema, defaults, sparseFields = [] } = kinds[entity];
    modelKinds[entity] = {
      ...kinds[entity],
      ...policies[entity],
      storedDefaults: omit(defaults, sparseFields),
      requiredFields: Object.keys(omit(schema.shape, [...Object.keys(defaults), ...TRASH_FIELDS])),
      referencedBy,
    };
  }
  return { ...base, entities, kinds: modelKinds };
}

/** The id that a reference's field holds. */
export function targetId(fields: FieldValues | undefined, field: string): string | null {
  const id = fields?.[field];
  return typeof id === 'string' ? id : null;
}

/** The ids of all the records that these fields refer to. */
export const targetIds = (kind: RecordKind<string>, fields: FieldValues | undefined): string[] =>
  kind.references.flatMap(({ field }) => targetId(fields, field) ?? []);

/** The targets among whose children a row is listed. `null` stands for the lack of a first reference. */
export function groupsOf(
  { references }: RecordKind<string>,
  row: FieldValues | undefined,
): (string | null)[] {
  if (!row) return [];
  if (references.length === 0) return [null];
  return references
    .map(({ field }) => targetId(row, field))
    .filter((target, index) => target !== null || index === 0);
}
