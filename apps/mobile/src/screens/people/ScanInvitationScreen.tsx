import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useInvitationReader } from '@/entities/useInvitationReader';
import { QrScanner } from '@/features/add/scan/QrScanner';
import type { ScreenProps } from '@/lib/navigation';

export function ScanInvitationScreen({ navigation }: ScreenProps): ReactElement {
  const { t } = useTranslation('household', { keyPrefix: 'scan' });
  const readInvitation = useInvitationReader();
  return (
    <Screen header={<TopBar title={t('title')} onBack={navigation.goBack} />}>
      <QrScanner
        read={readInvitation}
        hint={t('hint')}
        noCameraText={t('noCamera')}
        notFoundText={t('notFound')}
      />
    </Screen>
  );
}
