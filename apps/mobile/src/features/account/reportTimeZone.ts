import { updateMe } from '@rafta/types/endpoints/account';
import { call } from '@/api/client';
import { deviceTimeZone } from '@/device/locale';
import { setUser, useSession } from '@/state/session';

/** The librarian's days and months follow the account's zone, which follows the reader. */
export async function reportTimeZone(): Promise<void> {
  const { user } = useSession.getState();
  const timeZone = deviceTimeZone();
  if (user && user.timeZone !== timeZone)
    await setUser(await call(updateMe, { body: { timeZone } }));
}
