import type { Opening, PassageKind } from '@rafta/logic/writing';
import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { limitAsync } from 'es-toolkit';
import { accountStorage } from '@/state/openAccount';
import { useSession } from '@/state/session';
import { showError } from '@/state/showError';

/** What is being written. A new passage, and any review, has no `id`. */
export interface Subject {
  entity: PassageKind | 'review';
  bookId: string;
  id?: string;
}

export type Draft<Values> = Subject & Opening<Values> & { values: Values };

const PREFIX = 'draft/';
const draftKey = ({ entity, bookId, id }: Subject): string => `${PREFIX}${entity}/${id ?? bookId}`;

// AsyncStorage may reorder calls that overlap.
const oneAtATime = limitAsync(<Result>(work: () => Promise<Result>) => work(), 1);

async function inTurn<Result>(
  work: (storage: AsyncStorage) => Promise<Result>,
): Promise<Result | undefined> {
  const { user } = useSession.getState();
  if (!user) return undefined;
  return oneAtATime(() => work(accountStorage(user.id))).catch(
    () => void showError({ code: 'save_failed' }),
  );
}

async function stored<Value>(storage: AsyncStorage, key?: string): Promise<Value | undefined> {
  const json = key && (await storage.getItem(key));
  return json ? (JSON.parse(json) as Value) : undefined;
}

export const readDraft = <Values>(subject: Subject): Promise<Draft<Values> | undefined> =>
  inTurn((storage) => stored<Draft<Values>>(storage, draftKey(subject)));

export const anyDraft = (): Promise<Subject | undefined> =>
  inTurn(async (storage) => {
    const key = (await storage.getAllKeys()).find((name) => name.startsWith(PREFIX));
    return stored<Subject>(storage, key);
  });

export const keepDraft = <Values>(draft: Draft<Values>): Promise<void> =>
  inTurn((storage) => storage.setItem(draftKey(draft), JSON.stringify(draft)));

export const dropDraft = (subject: Subject): Promise<void> =>
  inTurn((storage) => storage.removeItem(draftKey(subject)));
