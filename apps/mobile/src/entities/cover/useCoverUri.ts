import { coverIdOf } from '@rafta/types/endpoints/media';
import { serverAddress } from '@/device/serverAddress';
import { useWaitingCovers } from './waitingCovers';

export const onOurServer = (coverUrl: string): string =>
  serverAddress.replace(/\/$/, '') + coverUrl;

/** An address on any other server is ignored: fetching it would identify the reader. */
const sentUri = (coverUrl: string | null): string | null =>
  coverUrl && coverIdOf(coverUrl) ? onOurServer(coverUrl) : null;

interface Pictured {
  id?: string;
  coverUrl: string | null;
}

/** Where a book's picture is. */
export const useCoverUri = ({ id = '', coverUrl }: Pictured): string | null =>
  useWaitingCovers((all) => all[id]?.uri) ?? sentUri(coverUrl);

export const currentCoverUri = ({ id = '', coverUrl }: Pictured): string | null =>
  useWaitingCovers.getState()[id]?.uri ?? sentUri(coverUrl);
