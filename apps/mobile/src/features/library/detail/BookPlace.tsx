import { isShelvable } from '@rafta/logic/shelving';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { IconButton } from '@/components/controls/IconButton';
import { useNavigation } from '@/lib/navigation';
import { useTheme } from '@/theme';
import { usePlaceText } from '@/entities/shelf/useLocationText';
import { placeIcon } from '../placeIcon';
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
  const navigation = useNavigation();
  const editCopy = (): void => navigation.navigate('EditBook', { bookId: book.id, only: 'copy' });
  return (
    <View style={{ marginTop: -space.section }}>
      {book.shelfId ? (
        <ContainerRow
          wholeTitle
          icon={placeIcon(book)}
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
          icon={placeIcon(book)}
          title={place}
          meta={t(isShelvable(book) ? 'place.choose' : 'place.none')}
          disabled={locked}
          onPress={isShelvable(book) ? onMove : editCopy}
        />
      )}
    </View>
  );
}
