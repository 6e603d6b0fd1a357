import * as z from 'zod';
import { id, instant } from './fields';
import { ENTITIES, type Entity, type Fields } from './records';

const fieldValues = z.record(z.string(), z.unknown());
export type FieldValues = z.infer<typeof fieldValues>;

const stamp = z.string().max(200);
const shortList = z.array(z.string().max(100)).max(20);
const replaced = shortList
  .optional()
  .describe('The ends of the ids of the changes whose text the present one has replaced.');

export const changeSchema = z
  .object({
    id,
    entity: z.enum(ENTITIES),
    entityId: id,
    at: instant,
    set: fieldValues.optional(),
    delete: z.literal(true).optional(),
    /**
     * The stamp of the text that this edit started from; empty when there was none. With `delete`,
     * a fingerprint of the edits that would go.
     */
    base: stamp.optional(),
    /** Marks housekeeping, and gives the stamp that each field had when the change was made. */
    seen: z.record(z.string(), stamp).optional(),
    isNew: z
      .literal(true)
      .optional()
      .describe('Creates the record even if one with this id was deleted earlier.'),
    madeAt: instant.optional().describe('Stands in for an "at" that lies in the future.'),
    restores: z
      .object({
        stamps: z.record(z.string(), stamp),
        entered: fieldValues.optional(),
        replaced,
        seal: z.string().max(100).optional(),
      })
      .optional()
      .describe('Sends back a pulled record after "rolledBack". "set" holds all of its fields.'),
    revives: z
      .object({ ifLost: shortList.optional().describe('Only if one of these seals was lost.') })
      .optional()
      .describe('With "restores": takes the record back though it was deleted from the trash.'),
    replaced,
  })
  .refine((change) => (change.set === undefined) !== (change.delete === undefined), {
    message: 'A change holds either "set" or "delete".',
  });
export type Change = z.infer<typeof changeSchema>;

/**
 * A change as an action states it, before it has an id and a stamp. `housekeeping` marks what the
 * app does unasked, which never beats an edit that the reader made on another device.
 */
export type Edit = {
  [E in Entity]: { entity: E; entityId: string } & (
    | { set: Partial<Fields<E>>; base?: string; housekeeping?: true }
    | { delete: true; base?: string }
  );
}[Entity];

export const syncedRecordSchema = z.object({
  entity: z.enum(ENTITIES),
  id,
  deleted: z.literal(true).optional(),
  fields: fieldValues.describe('A field that is missing has its default.'),
  entered: fieldValues
    .optional()
    .describe('The values that were entered, where a rule across fields put others in "fields".'),
  stamps: z
    .record(z.string(), z.string())
    .describe('The stamp of each field. "*" stands for every field that is not named.'),
  replaced,
  seal: z.string().optional().describe('Proof that the server stored the record like this.'),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;

export const REFUSAL_CODES = [
  'invalid_change',
  'unknown_record',
  'unknown_reference',
  'record_deleted',
  'server_too_old',
  'book_limit',
  'book_locked',
  'library_full',
  'storage_full',
  'book_full',
  'owner_only',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

export const changeResultSchema = z.object({
  id: z.string(),
  outcome: z.enum(['applied', 'refused']),
  code: z.enum(REFUSAL_CODES).optional(),
  message: z.string().optional(),
});
export type ChangeResult = z.infer<typeof changeResultSchema>;
