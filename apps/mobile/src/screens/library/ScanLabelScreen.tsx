import { createBarcodeDebouncer } from '@rafta/logic/catalogue';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { usePhotoChooser } from '@/components/sheets/usePhotoChooser';
import { Text } from '@/components/text/Text';
import { barcodesInPhoto } from '@/device/barcodes';
import { deliverLabel, useLabelReader } from '@/entities/shelf/labelScan';
import { Viewfinder } from '@/features/add/scan/Viewfinder';
import type { ScreenProps } from '@/lib/navigation';
import { showToast } from '@/state/toasts';

type Props = ScreenProps<{ purpose?: 'destination' } | undefined>;

export function ScanLabelScreen({ route, navigation }: Props): ReactElement {
  const { t } = useTranslation('labels');
  const [newCodes] = useState(createBarcodeDebouncer);
  const isPicking = route.params?.purpose === 'destination';
  const choose = (shelfId: string): void => {
    navigation.goBack();
    deliverLabel(shelfId);
  };
  const readLabel = useLabelReader(isPicking ? choose : undefined);
  const { pick } = usePhotoChooser({
    title: t('photo'),
    async onPhoto({ uri }) {
      const codes = await barcodesInPhoto(uri).catch(() => []);
      if (!readLabel(codes)) showToast(t('notALabel'), { tone: 'warning' });
    },
  });
  return (
    <Screen header={<TopBar title={t('scan')} onBack={navigation.goBack} />}>
      <Viewfinder
        troubleText={t('noCamera')}
        onFrame={(codes) => readLabel(newCodes(codes, Date.now()))}
        otherWays={[{ label: t('photo'), icon: Images, onPress: () => pick('gallery') }]}
      />
      <Text tone="muted" align="center">
        {t(isPicking ? 'scanToPick' : 'scanToOpen')}
      </Text>
    </Screen>
  );
}
