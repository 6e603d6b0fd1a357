import type { Circle } from '@rafta/types/endpoints/circles';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gutters } from '@/components/layout/Gutters';
import { ListAction } from '@/components/lists/ListAction';
import { UnderlineTabs } from '@/components/controls/UnderlineTabs';
import { useNavigation } from '@/lib/navigation';
import { CircleLoans } from './CircleLoans';
import { CircleMembers } from './CircleMembers';
import { SharedBookList } from './SharedBookList';

const TABS = ['books', 'loans', 'members'] as const;

export function CircleTabs({ circle }: { circle: Circle }): ReactElement {
  const { t } = useTranslation('circles');
  const { navigate } = useNavigation();
  const circleId = circle.id;
  // Alone in a circle, the next thing to do is to invite someone.
  const [tab, setTab] = useState<(typeof TABS)[number]>(
    circle.members.length > 1 ? 'books' : 'members',
  );
  return (
    <>
      <Gutters>
        <UnderlineTabs
          value={tab}
          onChange={setTab}
          options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        />
      </Gutters>
      {tab === 'books' && <SharedBookList circleId={circleId} />}
      {tab === 'loans' && <CircleLoans circleId={circleId} />}
      {tab === 'members' && <CircleMembers circle={circle} />}
      <ListAction
        variant={tab === 'books' ? 'solid' : 'muted'}
        icon={LibraryBig}
        label={t('sharing.action')}
        onPress={() => navigate('CircleSharing', { circleId })}
      />
    </>
  );
}
