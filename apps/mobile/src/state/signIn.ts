import type { ReplyOf } from '@rafta/types';
import { deleteMe, signOut as revokeToken } from '@rafta/types/endpoints/account';
import { call, setCredentials } from '@/api/client';
import { queryClient } from '@/api/queries';
import { errorCode } from '@/i18n/errors';
import { closeAccount, eraseAccount, openAccount } from './openAccount';
import {
  readSavedSession,
  resetSavedSession,
  updateSavedSession,
  type SignedIn,
} from './savedSession';
import { refreshUser, useSession, type Session } from './session';
import { showError } from './showError';

const DELETION_TIMEOUT_MS = 120_000;

/** During a deletion, a refused token means only that the deletion succeeded. */
let isDeleting = false;

async function openSession({ token, user }: SignedIn): Promise<void> {
  setCredentials({ token, onRejected: () => void expireSession().catch(showError) });
  useSession.setState({ user });
  const outcome = await openAccount(user.id).then(
    (): Partial<Session> => ({ phase: 'ready', expired: undefined }),
    (failure: unknown): Partial<Session> => ({ phase: 'failed', failure }),
  );
  // The server may have refused the token while the store was opening.
  if (useSession.getState().user) useSession.setState(outcome);
}

async function closeSession(expired?: Session['expired']): Promise<void> {
  setCredentials(null);
  useSession.setState({ phase: 'signedOut', user: null, expired });
  queryClient.clear();
  await closeAccount();
}

/** The store and its waiting changes stay, for this reader's next sign-in. */
async function expireSession(): Promise<void> {
  if (isDeleting) return;
  await Promise.all([
    closeSession(useSession.getState().user ?? undefined),
    updateSavedSession(({ current }) =>
      current ? { current: null, former: { id: current.user.id, email: current.user.email } } : {},
    ),
  ]);
}

async function revokeRetiredTokens(): Promise<void> {
  for (const token of (await readSavedSession()).retired) {
    await call(revokeToken, {}, { token }).catch((error: unknown) => {
      if (errorCode(error) !== 'unauthorized') throw error;
    });
    await updateSavedSession(({ retired }) => ({ retired: retired.filter((t) => t !== token) }));
  }
}

/** Revokes signed-out tokens and refreshes the user. What fails is tried again next time. */
export async function catchUpSession(): Promise<void> {
  await Promise.allSettled([refreshUser(), revokeRetiredTokens()]);
}

/** Opens the library of whoever was signed in. It waits for no network. */
export async function resumeSession(): Promise<void> {
  try {
    const { current } = await readSavedSession();
    if (current) await openSession(current);
    else useSession.setState({ phase: 'signedOut' });
  } catch (failure) {
    useSession.setState({ phase: 'failed', failure });
  }
  void catchUpSession();
}

export async function beginSession(signedIn: SignedIn): Promise<void> {
  await updateSavedSession(({ former }) => ({
    current: signedIn,
    former: former?.email === signedIn.user.email ? undefined : former,
  }));
  await openSession(signedIn);
}

/** Works offline too: the token is kept aside until the server has revoked it. */
export async function signOut(): Promise<void> {
  await updateSavedSession(({ current, retired }) => ({
    current: null,
    retired: current ? [...retired, current.token] : retired,
  }));
  await closeSession();
  void catchUpSession();
}

/** The way out when the keychain's item can no longer be read, as after Android loses its key. */
export async function abandonSession(): Promise<void> {
  await resetSavedSession();
  await closeSession();
}

/** Deletes the account on the server, and then all that this device holds of it. */
export async function deleteAccount(): Promise<ReplyOf<typeof deleteMe>> {
  isDeleting = true;
  try {
    const deleted = await call(deleteMe, {}, { timeoutMs: DELETION_TIMEOUT_MS });
    await removeFromDevice();
    return deleted;
  } finally {
    isDeleting = false;
  }
}

export async function removeFromDevice(): Promise<void> {
  const { user } = useSession.getState();
  await signOut();
  if (user) await eraseAccount(user.id);
}
