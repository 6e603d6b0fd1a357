import type { User } from '@rafta/types';
import { readSecret, writeSecret } from '@/device/keychain';
import { createPersistedStore } from '@/lib/persistedStore';

export interface SignedIn {
  token: string;
  user: User;
  /** The server has said that this account was deleted. */
  isDeleted?: boolean;
}

/** One keychain item, so that a token is never found beside another reader's details. */
interface SavedSession {
  current: SignedIn | null;
  /** Tokens signed out of that the server has yet to revoke. */
  retired: string[];
  /** The reader whose token was last refused. A restored server may have lost their account. */
  former?: Pick<User, 'id' | 'email'>;
}

const KEY = 'session';
const NO_SESSION: SavedSession = { current: null, retired: [] };

const keychain = createPersistedStore({ getItem: readSecret, setItem: writeSecret });

export const readSavedSession = async (): Promise<SavedSession> =>
  (await keychain.read<SavedSession>(KEY)) ?? NO_SESSION;

export const resetSavedSession = (): Promise<void> => keychain.write(KEY, NO_SESSION);

export const updateSavedSession = (
  change: (saved: SavedSession) => Partial<SavedSession>,
): Promise<void> =>
  keychain.update<SavedSession>(KEY, (stored) => {
    const saved = stored ?? NO_SESSION;
    return { ...saved, ...change(saved) };
  });

export const updateSavedUser = (user: User): Promise<void> =>
  updateSavedSession(({ current }) =>
    current?.user.id === user.id ? { current: { ...current, user } } : {},
  );
