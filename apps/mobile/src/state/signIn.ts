import { MINUTE_MS } from '@rafta/logic/dates';
import { deleteMe, signOut as revokeToken } from '@rafta/types/endpoints/account';
import { call, setCredentials } from '@/api/client';
import { queryClient } from '@/api/queries';
import { errorCode, errorMessage } from '@/i18n/errors';
import { closeAccount, eraseAccount, openAccount } from './openAccount';
import {
  readSavedSession,
  resetSavedSession,
  updateSavedSession,
  type SignedIn,
} from './savedSession';
import { refreshUser, useSession, type Session } from './session';
import { useSettings } from './settings';
import { showError } from './showError';
import { closeOrders } from './storeOrders';
import { showToast } from './toasts';

const DELETION_TIMEOUT_MS = 120_000;
/** A deletion that is heard of later than this after the reader asked may be another one. */
const DELETION_CONSENT_MS = 10 * MINUTE_MS;

/** During a deletion, a refused token means only that the deletion succeeded. */
let isDeleting = false;
let deletionAskedAt = -Infinity;
let opening: Promise<void> | undefined;

async function openStore({ user, isDeleted }: SignedIn): Promise<void> {
  const outcome = await openAccount(user.id).then(
    (): Partial<Session> => ({ phase: isDeleted ? 'deleted' : 'ready', expired: undefined }),
    (failure: unknown): Partial<Session> => ({ phase: 'failed', failure }),
  );
  // The server may have refused the token while the store was opening.
  if (useSession.getState().user) useSession.setState(outcome);
}

function openSession(signedIn: SignedIn): Promise<void> {
  const { token, user } = signedIn;
  deletionAskedAt = -Infinity;
  setCredentials({
    token,
    userId: user.id,
    onRejected: () => void expireSession().catch(showError),
    onDeleted: () => void handleDeletion().catch(showError),
  });
  useSession.setState({ user });
  return (opening = openStore(signedIn));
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
    // The first screen is drawn in the stored language and theme.
    const [{ current }] = await Promise.all([readSavedSession(), useSettings.loaded]);
    if (current) await openSession(current);
    else useSession.setState({ phase: 'signedOut' });
  } catch (failure) {
    useSession.setState({ phase: 'failed', failure });
  }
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

export async function removeFromDevice(): Promise<void> {
  const { user } = useSession.getState();
  await signOut();
  if (user) await eraseAccount(user.id);
}

/** What the account paid for on this device can then be restored to another. */
export async function eraseDeletedAccount(): Promise<void> {
  const { user } = useSession.getState();
  await removeFromDevice();
  if (user) await closeOrders(user.id);
}

/** Deletes the account on the server, and then all that this device holds of it. */
export async function deleteAccount(): Promise<{ stillListedAtApple?: boolean }> {
  isDeleting = true;
  deletionAskedAt = Date.now();
  try {
    const deleted = await call(deleteMe, {}, { timeoutMs: DELETION_TIMEOUT_MS }).catch(
      (error: unknown) => {
        if (errorCode(error) !== 'account_deleted') throw error;
        return {};
      },
    );
    await eraseDeletedAccount();
    return deleted;
  } finally {
    isDeleting = false;
    // If only the reply was lost, the refusal of this request confirms the deletion.
    void refreshUser();
  }
}

/** Unless the reader has just asked for it here, nothing is erased before they could export it. */
async function handleDeletion(): Promise<void> {
  if (isDeleting) return;
  setCredentials(null);
  if (Date.now() - deletionAskedAt < DELETION_CONSENT_MS) {
    await eraseDeletedAccount();
    return showToast(errorMessage({ code: 'account_deleted' }));
  }
  await updateSavedSession(({ current }) => ({
    current: current && { ...current, isDeleted: true },
  }));
  await opening;
  if (useSession.getState().phase === 'ready') useSession.setState({ phase: 'deleted' });
}
