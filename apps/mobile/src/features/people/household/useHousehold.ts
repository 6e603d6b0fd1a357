import { getHousehold, type Invitation, type Member } from '@rafta/types/endpoints/household';
import { countBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { ApiError } from '@/api/client';
import { useEndpoint } from '@/api/queries';
import { useOwnerName } from '@/entities/owner/useOwnerName';
import { useRows } from '@/state/records';
import { useMyId, useSession } from '@/state/session';

/** Offline, the device knows a member's name and no more. */
export type KnownMember = Pick<Member, 'id' | 'nickname'> & Partial<Member>;

interface Household {
  /** Empty for a reader who lives alone. */
  members: readonly KnownMember[];
  invitations: readonly Invitation[];
  amHost: boolean;
  error: ApiError | null;
  retry: () => unknown;
}

/** The household as the server tells it or, until then, as the last sync left it. */
export function useHousehold(): Household {
  const { data, error, refetch } = useEndpoint(getHousehold, {});
  const housemates = useRows('housemate');
  const user = useSession((session) => session.user);
  const synced = user && housemates.length > 0 ? [user, ...housemates] : [];
  return {
    members: data?.members ?? synced,
    invitations: data?.invitations ?? [],
    amHost: data?.members.some(({ id, isHost }) => isHost && id === user?.id) ?? false,
    error,
    retry: refetch,
  };
}

export function useMemberName(members: readonly KnownMember[]): (readerId: string) => string {
  const ownerName = useOwnerName();
  return (readerId) => members.find(({ id }) => id === readerId)?.nickname ?? ownerName(readerId);
}

/** How many of the books in sight each member owns. */
export function useBookCounts(): { total: number; byOwner: Partial<Record<string, number>> } {
  const books = useRows('book');
  const myId = useMyId();
  const byOwner = useMemo(() => countBy(books, ({ ownerId }) => ownerId ?? myId), [books, myId]);
  return { total: books.length, byOwner };
}
