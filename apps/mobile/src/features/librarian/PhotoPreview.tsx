import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Photo } from '@/device/photoTypes';
import { makeStyles } from '@/theme';

/** The whole picture, never cropped, since all of it will be sent. */
export function PhotoPreview({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation('librarian');
  const styles = useStyles();
  return (
    <Image
      accessible
      accessibilityLabel={t('shelf_photo.photo')}
      source={{ uri: photo.uri }}
      cachePolicy="none"
      contentFit="contain"
      style={[styles.photo, { aspectRatio: Math.max(1, photo.width / photo.height) }]}
    />
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  photo: { width: '100%', borderRadius: radius.lg, backgroundColor: colors.muted },
}));
