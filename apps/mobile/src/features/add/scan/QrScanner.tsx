import { createBarcodeDebouncer } from '@rafta/logic/catalogue';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoChooser } from '@/components/sheets/usePhotoChooser';
import { Text } from '@/components/text/Text';
import { barcodesInPhoto } from '@/device/barcodes';
import { showToast } from '@/state/toasts';
import { Viewfinder } from './Viewfinder';

interface Props {
  /** Says whether any of the codes was of use. */
  read: (codes: readonly string[]) => boolean;
  hint: string;
  noCameraText: string;
  notFoundText: string;
}

/** Looks for one of Rafta's own QR codes, through the camera or in a photo. */
export function QrScanner({ read, hint, noCameraText, notFoundText }: Props): ReactElement {
  const { t } = useTranslation('labels');
  const [newCodes] = useState(createBarcodeDebouncer);
  const { pick } = usePhotoChooser({
    title: t('photo'),
    async onPhoto({ uri }) {
      const codes = await barcodesInPhoto(uri).catch(() => []);
      if (!read(codes)) showToast(notFoundText, { tone: 'warning' });
    },
  });
  return (
    <>
      <Viewfinder
        troubleText={noCameraText}
        onFrame={(codes) => read(newCodes(codes, Date.now()))}
        otherWays={[{ label: t('photo'), icon: Images, onPress: () => pick('gallery') }]}
      />
      <Text tone="muted" align="center">
        {hint}
      </Text>
    </>
  );
}
