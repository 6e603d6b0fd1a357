import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { IconButton } from '@/components/controls/IconButton';
import { useTheme } from '@/theme';
import { usePlaceText } from '@/entities/shelf/useLocationText';
import { useShowOnShelf } from '../useShowOnShelf';
import { useOpenLoan } from '@/entities/loan/useOpenLoan';
import type { BookPartProps } from '@/entities/book/bookPart';

/** Sits right under the figures, sharing their hairline. */
export function BookPlace({
  book,
  locked,
  onMove,
}: BookPartProps & { onMove: () => void }): ReactElement {
  const { t } = useTranslation(['detail', 'shelf']);
  const { space } = useTheme();
  const place = usePlaceText(book.id);
  const lent = useOpenLoan(book.id) && t('place.lent');
  const showOnShelf = useShowOnShelf();
  return (
    <View style={{ marginTop: -space.section }}>
      {book.shelfId ? (
        <ContainerRow
          wholeTitle
          icon={MapPin}
          tone="accent"
          title={place}
          meta={[lent, t('place.show')]}
          onPress={() => showOnShelf(book.id)}
          trailing={
            !locked && (
              <IconButton icon={ArrowRightLeft} label={t('shelf:moveTo')} onPress={onMove} />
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
