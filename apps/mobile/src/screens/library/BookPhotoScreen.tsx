import { trash } from '@rafta/logic/trash';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useCoverUri } from '@/entities/cover/useCoverUri';
import { ZoomablePhoto } from '@/features/library/detail/ZoomablePhoto';
import type { ScreenProps } from '@/lib/navigation';
import { useLoaded, useRow } from '@/state/records';
import { saveWithUndo } from '@/state/undo';

const CLOSE_ZOOM = 2.5;

export function BookPhotoScreen({
  navigation,
  route,
}: ScreenProps<{ photoId: string }>): ReactElement {
  const { t } = useTranslation(['detail', 'common']);
  const { photoId } = route.params;
  const isLoaded = useLoaded();
  const photo = useRow('bookPhoto', photoId);
  const book = useRow('book', photo?.bookId ?? '');
  const uri = useCoverUri(photo ?? { coverUrl: null });
  const [isZoomed, setIsZoomed] = useState(false);
  const [failedUri, setFailedUri] = useState<string>();
  const isShown = uri !== null && uri !== failedUri;
  const absence = uri ? 'failed' : photo ? 'unsent' : 'missing';

  async function remove(): Promise<void> {
    navigation.goBack();
    await saveWithUndo(t('photo.deleted'), (library) => trash(library, 'bookPhoto', photoId));
  }

  const actions = (
    <>
      {isShown && (
        <IconButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? 'photo.zoomOut' : 'photo.zoomIn')}
          onPress={() => setIsZoomed(!isZoomed)}
        />
      )}
      {photo && <IconButton icon={Trash} label={t('photo.delete')} onPress={remove} />}
    </>
  );
  return (
    <Screen
      width="full"
      scroll={false}
      header={
        <TopBar
          title={book?.title ?? t('photo.one')}
          onBack={navigation.goBack}
          actions={actions}
        />
      }
    >
      {isShown && (
        <ZoomablePhoto
          uri={uri}
          label={t('photo.one')}
          zoom={isZoomed ? CLOSE_ZOOM : 1}
          onError={() => setFailedUri(uri)}
        />
      )}
      {!isShown && isLoaded && (
        <EmptyState
          icon={photo ? CloudOff : ImageOff}
          title={t(`photo.${absence}.title`)}
          message={t(`photo.${absence}.message`)}
          action={
            uri ? { label: t('common:retry'), onPress: () => setFailedUri(undefined) } : undefined
          }
        />
      )}
    </Screen>
  );
}
