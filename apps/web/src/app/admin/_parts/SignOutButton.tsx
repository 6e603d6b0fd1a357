'use client';

import { staffSignOut } from '@rafta/types/endpoints/moderation';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { Failure } from './ui';
import { useStaffRequest } from './useStaffRequest';
import type { Strings } from './strings.en';

export function SignOutButton({ strings }: { strings: Strings }): ReactNode {
  const { busy, failure, send } = useStaffRequest(strings);
  // A full load, so that no page stays in the router's cache.
  const signOut = async (): Promise<unknown> =>
    (await send(staffSignOut, {})) && location.replace('/admin/sign-in');
  return (
    <>
      <Failure text={failure} />
      <button
        disabled={busy}
        onClick={signOut}
        className="type-smallStrong flex min-h-11 shrink-0 cursor-pointer items-center gap-2"
      >
        <LogOut aria-hidden className="size-4" />
        {strings.signOut}
      </button>
    </>
  );
}
