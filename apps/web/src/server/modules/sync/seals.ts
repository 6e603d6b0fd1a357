import { createHmac } from 'node:crypto';
import type { SyncedRecord } from '@rafta/types';
import type { Queries } from '../../platform/db/database';
import { preparedQuery } from '../../platform/db/prepared';
import { sealKeys } from '../../platform/db/tables/sync';
import { digest } from '../../platform/digest';

/** 60 bits. Every record carries one, and a guess can only be tried against the server. */
const SIGNATURE_LENGTH = 10;
const VERSION_RADIX = 36;

/** A seal is a version, and a signature of it together with the reader and the record. */
export interface Seals {
  /** The record as it is stored and pulled. */
  sealedJson(record: SyncedRecord, version: number): string;
  isGenuine(record: SyncedRecord): boolean;
}

/** The version that a record's seal names, genuine or not; 0 where it names none. */
export const sealedVersion = ({ seal = '' }: Pick<SyncedRecord, 'seal'>): number =>
  parseInt(seal, VERSION_RADIX) || 0;

const unsealedJson = ({
  entity,
  id,
  deleted,
  fields,
  entered,
  stamps,
  replaced,
}: SyncedRecord): string =>
  JSON.stringify({ entity, id, deleted, fields, entered, stamps, replaced });

const keysByAge = preparedQuery((db) =>
  db
    .select({ secret: sealKeys.secret })
    .from(sealKeys)
    .orderBy(sealKeys.createdAt, sealKeys.secret)
    .prepare('seal_keys'),
);

export async function sealsFor(db: Queries, readerId: string): Promise<Seals> {
  const keys = await keysByAge(db).execute();
  const [signing] = keys;
  if (!signing) throw new Error('The database has no seal key.');

  function sealOf(json: string, version: number, secret: string): string {
    const hmac = createHmac('sha256', secret).update(`${readerId} ${version} ${json}`);
    return `${version.toString(VERSION_RADIX)}.${hmac.digest('base64url').slice(0, SIGNATURE_LENGTH)}`;
  }

  return {
    sealedJson(record, version) {
      const json = unsealedJson(record);
      return `${json.slice(0, -1)},"seal":"${sealOf(json, version, signing.secret)}"}`;
    },
    isGenuine(record) {
      if (!record.seal) return false;
      const [json, version] = [unsealedJson(record), sealedVersion(record)];
      // Digests are compared, so that the time taken tells nothing of the right seal.
      const sent = digest(record.seal);
      return keys.some(({ secret }) => digest(sealOf(json, version, secret)) === sent);
    },
  };
}
