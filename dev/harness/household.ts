import { createInvitation, joinHousehold } from '@rafta/types/endpoints/household';
import type { SignedInReader } from './client';

type Reader = Pick<SignedInReader, 'call'>;

/** Each of the others accepts an invitation from the host. */
export async function moveIn(host: Reader, ...others: Reader[]): Promise<void> {
  for (const { call } of others) {
    const { code } = await host.call(createInvitation);
    await call(joinHousehold, { body: { code } });
  }
}
