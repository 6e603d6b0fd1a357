import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { Column, Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { LibraryItems } from '@/features/library/household/LibraryItems';
import { ReadingAtHome } from '@/features/library/household/ReadingAtHome';
import { HouseholdCard } from '@/features/people/household/HouseholdCard';
import { InvitationGroup, InviteButton } from '@/features/people/household/Invitations';
import { JoinButton, JoinSheet } from '@/features/people/household/Joining';
import { MemberGroup } from '@/features/people/household/MemberGroup';
import { LeaveGroup } from '@/features/people/household/Parting';
import { SharingTerms } from '@/features/people/household/SharingTerms';
import { useHousehold } from '@/features/people/household/useHousehold';
import { PullToRefresh } from '@/features/people/PullToRefresh';
import { useFormat } from '@/i18n/useFormat';
import type { ScreenProps } from '@/lib/navigation';

interface Params {
  /** An invitation's code, which offers to join. */
  code?: string;
}

export function HouseholdScreen({
  route,
  navigation,
}: ScreenProps<Params | undefined>): ReactElement {
  const { t } = useTranslation(['household', 'common']);
  const { errorMessage } = useFormat();
  const { members, invitations, error, retry } = useHousehold();
  const livesAlone = members.length === 0;
  const isOffline = error?.code === 'offline';
  const setCode = (code?: string): void => navigation.setParams({ code });

  return (
    <Screen
      width="full"
      refreshControl={<PullToRefresh />}
      header={<TopBar title={t('title')} onBack={navigation.goBack} />}
    >
      {error && (
        <Notice
          tone={isOffline ? 'neutral' : 'danger'}
          icon={isOffline ? WifiOff : undefined}
          message={isOffline ? t('offline') : errorMessage(error)}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      <Columns>
        <Column>
          <HouseholdCard members={members}>
            <InviteButton memberCount={members.length} invitations={invitations} />
            {livesAlone && <JoinButton onCode={setCode} />}
          </HouseholdCard>
          {!livesAlone && <MemberGroup />}
          <InvitationGroup members={members} invitations={invitations} />
        </Column>
        <Column>
          <ReadingAtHome />
          <LibraryItems />
          <SharingTerms />
          {!livesAlone && <LeaveGroup />}
        </Column>
      </Columns>
      <JoinSheet code={route.params?.code} onClose={() => setCode(undefined)}>
        <LibraryItems />
      </JoinSheet>
    </Screen>
  );
}
