import { coverIdOf } from '@rafta/types/endpoints/media';
import { serverAddress } from '@/device/serverAddress';
import { useWaitingCovers } from './waitingCovers';

export const onOurServer = (coverUrl: string): string =>
  serverAddress.replace(/\/$/, '') + coverUrl;

/** Where a book's picture is. An address on any other server is ignored: fetching it would identify the reader. */
export function useCoverUri({
  id = '',
  coverUrl,
}: {
  id?: string;
  coverUrl: string | null;
}): string | null {
  const waiting = useWaitingCovers((all) => all[id]?.uri);
  return waiting ?? (coverUrl && coverIdOf(coverUrl) ? onOurServer(coverUrl) : null);
}
