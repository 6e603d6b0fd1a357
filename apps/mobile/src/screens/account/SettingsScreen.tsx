import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { AppearanceGroup } from '@/features/account/settings/AppearanceGroup';
import { LanguageGroup } from '@/features/account/settings/LanguageGroup';
import type { ScreenProps } from '@/lib/navigation';
import { SoundsGroup } from '@/features/sounds/SoundsGroup';
import { ReminderGroup } from '@/features/reading/ReminderGroup';
import { LockScreenGroup } from '@/features/reading/widgets/LockScreenGroup';
import { RequestsGroup } from '@/features/people/community/RequestsGroup';

export function SettingsScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen width="full" header={<TopBar title={t('title')} onBack={navigation.goBack} />}>
      <Columns>
        <Column>
          <AppearanceGroup />
          <LanguageGroup />
        </Column>
        <Column>
          <SoundsGroup />
          <ReminderGroup />
          <LockScreenGroup />
          <RequestsGroup />
        </Column>
      </Columns>
    </Screen>
  );
}
