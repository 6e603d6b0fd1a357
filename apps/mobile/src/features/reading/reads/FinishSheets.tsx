import { readsOf } from '@rafta/logic/reading';
import type { Revision } from '@rafta/logic/undo';
import type { Book } from '@rafta/types';
import Calendar from 'lucide-react-native/icons/calendar';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Meta } from '@/components/text/Meta';
import { Sheet } from '@/components/sheets/Sheet';
import { SideBySide } from '@/components/layout/SideBySide';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { useRow } from '@/state/records';
import { undo } from '@/state/undo';
import { makeStyles, useTheme } from '@/theme';
import { BookCover } from '@/entities/book/BookCover';
import { saveStatus } from '@/entities/book/saveStatus';
import { BookPace } from '../history/BookPace';
import { NextOffer } from '../upNext/NextOffer';
import { useEditor } from '../useEditor';
import { useReading } from '../useReading';
import { describeRead, ReadSheet, type ReadSubject } from './ReadSheet';
import { endFinishing, useFinishing } from '@/entities/book/finishing';

/** The end of a book: the offer to mark it finished, then its dates and the way to its review. */
export function FinishSheets(): ReactElement | null {
  const { t } = useTranslation(['reading', 'common', 'book']);
  const navigation = useNavigation();
  const { bookId, stage, revisions } = useFinishing();
  const book = useRow('book', bookId);
  if (!book) return null;

  const review = (): void => {
    endFinishing();
    navigation.navigate('Review', { bookId: book.id });
  };
  return (
    <>
      <ConfirmSheet
        visible={stage === 'offered'}
        onClose={endFinishing}
        title={t('book:progress.lastPage')}
        message={book.title}
        confirmLabel={t('book:progress.finish')}
        cancelLabel={t('finish.notYet')}
        onConfirm={() => saveStatus(book.id, 'finished')}
      />
      <Sheet
        visible={stage === 'done'}
        onClose={endFinishing}
        title={t('finish.title')}
        footer={
          <>
            <Button icon={Heart} label={t('finish.review')} onPress={review} />
            <SideBySide>
              <Button
                variant="bare"
                label={t('common:undo')}
                onPress={() => undo(revisions).then(endFinishing)}
              />
              <Button variant="bare" label={t('common:done')} onPress={endFinishing} />
            </SideBySide>
          </>
        }
      >
        <FinishedBook book={book} revisions={revisions} />
        <BookPace book={book} />
        <NextOffer finished={book} onLeave={endFinishing} />
      </Sheet>
    </>
  );
}

function FinishedBook({ book, revisions }: { book: Book; revisions: Revision[] }): ReactElement {
  const { t } = useTranslation('reading');
  const { size } = useTheme();
  const styles = useStyles();
  const { library, today } = useReading();
  const { subject, opening, sheet, open } = useEditor<ReadSubject>();
  const readId = revisions.find(({ after }) => after.entity === 'read')?.after.id;
  const read = readsOf(library, book, today.zone).findLast(({ id }) => id === (readId ?? id));
  const title = t('finish.changeDate');
  return (
    <View style={styles.book}>
      <BookCover book={book} width={size.heroOverlap} />
      <View style={styles.words}>
        <Text variant="subtitle" numberOfLines={3}>
          {book.title}
        </Text>
        {read && <Meta parts={describeRead(read, t)} tone="finished" />}
        {read && (
          <Button
            compact
            variant="muted"
            icon={Calendar}
            label={title}
            onPress={() => open({ read, title, partOf: revisions })}
          />
        )}
      </View>
      {subject && <ReadSheet key={opening} {...subject} {...sheet} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  book: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, alignItems: 'flex-start', gap: space.sm },
}));
