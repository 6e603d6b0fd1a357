import type { User } from '@rafta/types';
import { limitAsync } from 'es-toolkit';
import { readSecret, writeSecret } from '@/device/keychain';

export interface SignedIn {
  token: string;
  user: User;
}

/** One keychain item, so that a token is never found beside another reader's details. */
interface SavedSession {
  current: SignedIn | null;
  /** Tokens signed out of that the server has yet to revoke. */
  retired: string[];
  /** Whose token was last refused. Their store is on this device, even if a restore lost them. */
  former?: Pick<User, 'id' | 'email'>;
}

const NAME = 'session';
const NO_SESSION: SavedSession = { current: null, retired: [] };

export async function readSavedSession(): Promise<SavedSession> {
  const saved = await readSecret(NAME);
  return saved ? (JSON.parse(saved) as SavedSession) : NO_SESSION;
}

export const resetSavedSession = (): Promise<void> => writeSecret(NAME, JSON.stringify(NO_SESSION));

/** Updates run one at a time, so that a slow one cannot undo a later one. */
export const updateSavedSession = limitAsync(
  async (change: (saved: SavedSession) => Partial<SavedSession>): Promise<void> => {
    const saved = await readSavedSession();
    await writeSecret(NAME, JSON.stringify({ ...saved, ...change(saved) }));
  },
  1,
);

export const updateSavedUser = (user: User): Promise<void> =>
  updateSavedSession(({ current }) =>
    current?.user.id === user.id ? { current: { ...current, user } } : {},
  );
