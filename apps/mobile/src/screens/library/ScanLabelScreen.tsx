import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { deliverLabel, useLabelReader } from '@/entities/shelf/labelScan';
import { QrScanner } from '@/features/add/scan/QrScanner';
import type { ScreenProps } from '@/lib/navigation';

type Props = ScreenProps<{ purpose?: 'destination' } | undefined>;

export function ScanLabelScreen({ route, navigation }: Props): ReactElement {
  const { t } = useTranslation('labels');
  const isPicking = route.params?.purpose === 'destination';
  const choose = (shelfId: string): void => {
    navigation.goBack();
    deliverLabel(shelfId);
  };
  const readLabel = useLabelReader(isPicking ? choose : undefined);
  return (
    <Screen header={<TopBar title={t('scan')} onBack={navigation.goBack} />}>
      <QrScanner
        read={readLabel}
        hint={t(isPicking ? 'scanToPick' : 'scanToOpen')}
        noCameraText={t('noCamera')}
        notFoundText={t('notALabel')}
      />
    </Screen>
  );
}
