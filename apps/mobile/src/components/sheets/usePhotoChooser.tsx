import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, type MenuItem } from './MenuSheet';
import { openCameraSettings } from '@/device/cameraPermission';
import { pickPhoto } from '@/device/photos';
import type { Photo, PhotoSource } from '@/device/photoTypes';
import { showError } from '@/state/showError';

interface Options {
  title: string;
  onPhoto: (photo: Photo) => unknown;
  /** Other ways to do the job, such as typing. They follow the gallery. */
  alternatives?: readonly MenuItem[];
}

interface PhotoChooser {
  /** Offers the camera and the gallery. */
  open: () => void;
  /** Goes straight to one of them. Where the camera can't be used, the sheet offers the rest. */
  pick: (source: PhotoSource) => Promise<void>;
  sheet: ReactElement;
}

export function usePhotoChooser({ title, onPhoto, alternatives = [] }: Options): PhotoChooser {
  const { t } = useTranslation('photos');
  const [shown, setShown] = useState<'choice' | 'denied' | 'noCamera'>();
  // iOS shows no picker while a sheet is still leaving.
  const chosen = useRef<PhotoSource>(undefined);

  async function pick(source: PhotoSource): Promise<void> {
    const outcome = await pickPhoto(source);
    if (typeof outcome === 'object') await onPhoto(outcome);
    else if (outcome === 'unreadable') showError({ code: 'invalid_image' });
    else if (outcome !== 'cancelled') setShown(outcome);
  }

  const camera = { label: t('camera'), icon: Camera, onPress: () => (chosen.current = 'camera') };
  const items: MenuItem[] = [
    ...(shown === 'choice' ? [camera] : []),
    { label: t('gallery'), icon: Images, onPress: () => (chosen.current = 'gallery') },
    ...alternatives,
    ...(shown === 'denied' && openCameraSettings
      ? [{ label: t('settings'), icon: Settings, onPress: openCameraSettings }]
      : []),
  ];

  const sheet = (
    <MenuSheet
      visible={shown !== undefined}
      title={title}
      message={shown && shown !== 'choice' ? t(shown) : undefined}
      items={items}
      onClose={() => setShown(undefined)}
      onHidden={() => {
        if (chosen.current) void pick(chosen.current);
        chosen.current = undefined;
      }}
    />
  );
  return { open: () => setShown('choice'), pick, sheet };
}
