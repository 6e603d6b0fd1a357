import HardDrive from 'lucide-react-native/icons/hard-drive';
import Scale from 'lucide-react-native/icons/scale';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Columns } from '@/components/layout/Columns';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { AccountCard } from '@/features/account/AccountCard';
import { RemoveFromDeviceItem } from '@/features/account/RemoveFromDeviceItem';
import { SignOutItem } from '@/features/account/SignOutItem';
import { PlanItem } from '@/features/account/plan/PlanItem';
import { SyncRow } from '@/features/account/sync/SyncSummary';
import type { ScreenProps } from '@/lib/navigation';
import { ReadingGroup } from '@/features/reading/ReadingGroup';
import { PeopleGroup } from '@/features/people/community/PeopleGroup';
import { HouseholdItem } from '@/features/people/household/HouseholdItem';
import { TransferItems } from '@/features/transfer/exporting/TransferItems';
import { TrashLink } from '@/features/trash/TrashLink';
import { AccountItems } from '@/features/account/AccountItems';
import { LegalItems } from '@/features/account/LegalLinks';

export interface MeParams {
  /** Opens the sheet that changes it. */
  edit?: 'nickname';
}

interface Props extends Pick<ScreenProps<MeParams>, 'navigation'> {
  route: { params?: MeParams };
}

export function MeScreen({ route, navigation }: Props): ReactElement {
  const { t } = useTranslation(['account', 'shell', 'settings', 'rules', 'storage']);
  const { navigate } = navigation;
  return (
    <Screen width="full" header={<Header title={t('shell:tabs.Me')} />}>
      <AccountCard
        renaming={route.params?.edit === 'nickname'}
        onRenamingChange={(renaming) =>
          navigation.setParams({ edit: renaming ? 'nickname' : undefined })
        }
      />
      <Columns>
        <Column>
          <SettingsGroup title={t('groups.plan')}>
            <PlanItem />
          </SettingsGroup>
          <ReadingGroup />
          <PeopleGroup />
        </Column>
        <Column>
          <SettingsGroup title={t('groups.library')}>
            <HouseholdItem />
            <SyncRow />
            <TransferItems />
            <TrashLink />
            <SettingsItem
              icon={HardDrive}
              label={t('storage:title')}
              onPress={() => navigate('Storage')}
            />
          </SettingsGroup>
          <SettingsGroup title={t('groups.app')}>
            <SettingsItem
              icon={Settings}
              label={t('settings:title')}
              onPress={() => navigate('Settings')}
            />
            <SettingsItem
              icon={Scale}
              label={t('rules:title')}
              onPress={() => navigate('CommunityRules')}
            />
            <LegalItems />
          </SettingsGroup>
          <SettingsGroup title={t('groups.account')}>
            <AccountItems />
            <RemoveFromDeviceItem />
            <SignOutItem />
          </SettingsGroup>
        </Column>
      </Columns>
    </Screen>
  );
}
