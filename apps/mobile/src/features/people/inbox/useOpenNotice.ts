import { noticePath } from '@rafta/logic/people';
import type { InboxNotice } from '@rafta/types/endpoints/notices';
import { useNavigation } from '@/lib/navigation';

const SCREEN_BY_PATH: Partial<Record<string, 'Loans' | 'Circles' | 'CommunityRules'>> = {
  loans: 'Loans',
  circles: 'Circles',
  rules: 'CommunityRules',
};

export function useOpenNotice(): (notice: InboxNotice) => void {
  const navigation = useNavigation();
  return (notice) => {
    const screen = SCREEN_BY_PATH[noticePath(notice)];
    if (screen) navigation.navigate(screen);
    else if (notice.from) navigation.navigate('Reader', { readerId: notice.from.id });
  };
}
