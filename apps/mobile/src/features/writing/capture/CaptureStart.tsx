import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Keyboard from 'lucide-react-native/icons/keyboard';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import type { PhotoSource } from '@/device/photoTypes';

const TONES = { start: 'accent', blank: 'warning', failed: 'danger' } as const;

interface Props {
  header: ReactElement;
  step: keyof typeof TONES;
  onPhoto: (source: PhotoSource) => unknown;
  onType: () => void;
}

/** The three ways to a quote: offered at first, and again after a photo that gave no text. */
export function CaptureStart({ header, step, onPhoto, onType }: Props): ReactElement {
  const { t } = useTranslation(['writing', 'photos']);
  const ways = (
    <>
      <Button icon={Camera} label={t('photos:camera')} onPress={() => onPhoto('camera')} />
      <Button
        variant="muted"
        icon={Images}
        label={t('photos:gallery')}
        onPress={() => onPhoto('gallery')}
      />
      <Button variant="bare" icon={Keyboard} label={t('capture.type')} onPress={onType} />
    </>
  );
  return (
    <Screen width="form" header={header} footer={ways}>
      <EmptyState
        icon={ScanText}
        tone={TONES[step]}
        title={t(`capture.${step}Title`)}
        message={t(`capture.${step}Message`)}
      />
    </Screen>
  );
}
