import { isUntitled, moveOwnedCopyToScan } from '@rafta/logic/catalogue';
import { locate } from '@rafta/logic/shelving';
import { trash } from '@rafta/logic/trash';
import type { Book } from '@rafta/types';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { useLibraryValue } from '@/state/records';
import { saveMove } from '@/state/undo';
import { OwnedNotice } from '../OwnedNotice';
import { ResultRow } from '../ResultRow';
import { useOwnedCopy } from '@/entities/book/useOwnedCopy';
import { removeBook } from '@/entities/book/removeBook';
import { useLookups } from './lookUpScans';
import { WishedNotice } from './WishedNotice';

interface Props {
  book: Book;
  /** Scanned just now. An earlier scan may have gained notes, so it can't be undone with one tap. */
  isNew: boolean;
}

export function ScannedRow({ book, isNew }: Props): ReactElement {
  const { t } = useTranslation(['scan', 'shelf']);
  const navigation = useNavigation();
  const { id, title } = book;
  const lookup = useLookups((all) => all[book.isbn ?? '']) ?? 'looking';
  const position = useLibraryValue((library) => locate(library, id)?.position);
  const other = useOwnedCopy(book.isbn, id);
  return (
    <ResultRow
      testID="scanned"
      book={book}
      onPress={() => navigation.navigate('EditBook', { bookId: id })}
      trailing={
        isNew && (
          <IconButton
            icon={Undo2}
            variant="bare"
            label={t('undo', { title })}
            onPress={() => removeBook(id)}
          />
        )
      }
      below={
        isNew &&
        (other ? (
          <OwnedNotice
            copy={other}
            action={{
              label: t('sameCopy'),
              onPress: () =>
                saveMove((library) => [
                  ...moveOwnedCopyToScan(library, id, other.id),
                  ...trash(library, 'book', id),
                ]),
            }}
          />
        ) : (
          <WishedNotice book={book} />
        ))
      }
    >
      {isUntitled(book) && (
        <Text variant="small" tone={lookup === 'unknown' ? 'warning' : 'muted'}>
          {t(`lookup.${lookup}`)}
        </Text>
      )}
      {position !== undefined && (
        <Meta parts={t('shelf:fromLeft', { count: position, ordinal: true })} />
      )}
    </ResultRow>
  );
}
