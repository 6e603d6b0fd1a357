import { listNotices } from '@rafta/types/endpoints/notices';
import { useEndpoint } from '@/api/queries';

/** A follow request counts until it is answered, since answering takes its notice away. */
export function useUnseenCount(): number {
  const notices = useEndpoint(listNotices, {}).data?.notices ?? [];
  return notices.filter(({ seen, kind }) => !seen || kind === 'follow_requested').length;
}
