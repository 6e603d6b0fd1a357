'use client';

import { staffSignOut } from '@rafta/types/endpoints/moderation';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { Failure } from './Failure';
import { useStaffRequest } from './useStaffRequest';
import type { Words } from './words.en';

export function SignOutButton({ words }: { words: Words }): ReactNode {
  const { busy, failure, send } = useStaffRequest(words);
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
        {words.signOut}
      </button>
    </>
  );
}
