import { isUntitled, moveOwnedCopyToScan } from '@rafta/logic/catalogue';
import { isMine } from '@rafta/logic/plans';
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
import { putBack, recordScan, type Scan, type ScanRun } from '../scanRun';
import { useOwnedCopy } from '@/entities/book/useOwnedCopy';
import { removeBook } from '@/entities/book/removeBook';
import { useLookups } from './lookUpScans';
import { WishedNotice } from './WishedNotice';

interface Props {
  book: Book;
  run: ScanRun;
  /** None for a book from an earlier visit. It may have gained notes, so one tap can't undo it. */
  scan: Scan | undefined;
}

export function ScannedRow({ book, run, scan }: Props): ReactElement {
  const { t } = useTranslation(['scan', 'shelf']);
  const navigation = useNavigation();
  const { id, title } = book;
  const lookup = useLookups((all) => all[book.isbn ?? '']) ?? 'looking';
  const position = useLibraryValue((library) => locate(library, id)?.position);
  const other = useOwnedCopy(book.isbn, id);
  const wasOwned = scan?.formerShelfId !== undefined;

  async function takeOwnedCopy(copy: Book): Promise<void> {
    const saved = await saveMove((library) => [
      ...moveOwnedCopyToScan(library, id, copy.id),
      ...trash(library, 'book', id),
    ]);
    if (saved) recordScan(run, { bookId: copy.id, formerShelfId: copy.shelfId }, id);
  }

  return (
    <ResultRow
      testID="scanned"
      book={book}
      onPress={() => navigation.navigate('EditBook', { bookId: id })}
      trailing={
        scan &&
        (wasOwned || isMine(book)) && (
          <IconButton
            icon={Undo2}
            variant="bare"
            label={t('undo', { title })}
            onPress={() => (wasOwned ? putBack(run, scan) : removeBook(id))}
          />
        )
      }
      below={
        scan &&
        !wasOwned &&
        (other ? (
          <OwnedNotice
            copy={other}
            action={
              isMine(book)
                ? { label: t('sameCopy'), onPress: () => takeOwnedCopy(other) }
                : undefined
            }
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
      {wasOwned && <Meta tone="accent" parts={t('ownedAlready')} />}
      {position !== undefined && (
        <Meta parts={t('shelf:fromLeft', { count: position, ordinal: true })} />
      )}
    </ResultRow>
  );
}
