import { noticePath } from '@rafta/logic/people';
import type { InboxNotice } from '@rafta/types/endpoints/notices';
import { useLinkTo } from '@react-navigation/native';

/** A notice leads where its push does. */
export function useOpenNotice(): (notice: InboxNotice) => void {
  const linkTo = useLinkTo();
  return (notice) => linkTo(`/${noticePath(notice)}`);
}
