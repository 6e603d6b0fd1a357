import type { Row } from '@rafta/types';
import { sortBy } from 'es-toolkit';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { usePhotoChooser } from '@/components/sheets/usePhotoChooser';
import { Icon } from '@/components/text/Icon';
import type { BookPartProps } from '@/entities/book/bookPart';
import { addBookPhoto } from '@/entities/cover/saveCover';
import { useCoverUri } from '@/entities/cover/useCoverUri';
import { useNavigation } from '@/lib/navigation';
import { useChildren } from '@/state/records';
import { makeStyles } from '@/theme';

export function BookPhotos({ book, locked }: BookPartProps): ReactElement {
  const { t } = useTranslation('detail');
  const styles = useStyles();
  const photos = sortBy(useChildren('bookPhoto', book.id), ['createdAt', 'id']);
  const chooser = usePhotoChooser({
    title: t('photo.add'),
    onPhoto: ({ uri }) => addBookPhoto(book.id, uri),
  });
  return (
    <View style={styles.tiles}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          label={t('photo.numbered', { number: index + 1 })}
        />
      ))}
      {!locked && (
        <Tappable label={t('photo.add')} onPress={chooser.open} style={[styles.tile, styles.blank]}>
          <Icon icon={Camera} />
        </Tappable>
      )}
      {chooser.sheet}
    </View>
  );
}

function PhotoTile({ photo, label }: { photo: Row<'bookPhoto'>; label: string }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const uri = useCoverUri(photo);
  return (
    <Tappable
      label={label}
      onPress={() => navigation.navigate('BookPhoto', { photoId: photo.id })}
      style={styles.tile}
    >
      {uri ? (
        <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={CloudUpload} />
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    width: size.coverResultHeight,
    height: size.coverResultHeight,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    borderWidth: size.border,
    borderColor: colors.border,
  },
  blank: { borderStyle: 'dashed', borderColor: colors.outline },
}));
