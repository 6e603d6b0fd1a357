import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContainerRow } from '../../../components/ContainerRow';
import { IconButton } from '../../../components/IconButton';
import { useTheme } from '../../../theme';
import { useLocationText } from '../../library/useLocationText';
import { useShowOnShelf } from '../../library/useShowOnShelf';
import type { BookPartProps } from './bookPart';

/** Sits right under the figures, sharing their hairline. */
export function BookPlace({
  book,
  locked,
  onMove,
}: BookPartProps & { onMove: () => void }): ReactElement {
  const { t } = useTranslation(['bookDetail', 'library']);
  const { space } = useTheme();
  const place = useLocationText(book.id);
  const showOnShelf = useShowOnShelf();
  return (
    <View style={{ marginTop: -space.section }}>
      {book.shelfId ? (
        <ContainerRow
          icon={MapPin}
          tone="accent"
          title={place}
          meta={t('place.show')}
          onPress={() => showOnShelf(book.id)}
          trailing={
            !locked && (
              <IconButton icon={ArrowRightLeft} label={t('library:move.to')} onPress={onMove} />
            )
          }
        />
      ) : (
        <ContainerRow
          icon={Inbox}
          title={place}
          meta={t('place.choose')}
          disabled={locked}
          onPress={onMove}
        />
      )}
    </View>
  );
}
