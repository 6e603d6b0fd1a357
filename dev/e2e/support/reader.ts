import { randomUUID } from 'node:crypto';
import type { Edit } from '@rafta/types';
import type { Client, SignedInReader } from '../../harness/client';
import { pushEdits } from '../../harness/pushEdits';

export interface Reader extends SignedInReader {
  email: string;
  /** Sends edits through the API, as another of the reader's devices would. */
  seed(edits: readonly Edit[]): Promise<void>;
}

export async function createReader(server: Client, nickname?: string): Promise<Reader> {
  const name = `okur-${randomUUID().slice(0, 8)}`;
  const email = `${name}@example.com`;
  const signedIn = await server.signIn(email, nickname ?? name);
  return { ...signedIn, email, seed: (edits) => pushEdits(signedIn, edits) };
}
