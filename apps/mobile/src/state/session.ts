import type { User } from '@rafta/types';
import { getMe } from '@rafta/types/endpoints/account';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { call } from '@/api/client';
import { updateSavedUser } from './savedSession';

export interface Session {
  /**
   * `failed`: the keychain or the reader's store would not open.
   * `deleted`: the account is gone, and its store is open only to be exported.
   */
  phase: 'starting' | 'signedOut' | 'ready' | 'failed' | 'deleted';
  user: User | null;
  failure?: unknown;
  /** The reader whose token the server stopped accepting. */
  expired?: User;
}

export const useSession = create<Session>(() => ({ phase: 'starting', user: null }));

/** Empty while signed out. */
export const useMyId = (): string => useSession(({ user }) => user?.id ?? '');

/** Updates the signed-in user from a server reply, and saves it for offline starts. */
export async function setUser(user: User): Promise<void> {
  const current = useSession.getState().user;
  if (current?.id !== user.id || shallow(current, user)) return;
  useSession.setState({ user });
  await updateSavedUser(user);
}

/** Never fails: without a reply, the saved user stays. */
export async function refreshUser(): Promise<void> {
  if (!useSession.getState().user) return;
  await call(getMe, {})
    .then(setUser)
    .catch(() => undefined);
}
