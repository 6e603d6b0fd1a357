import {
  booksToSave,
  countHighlights,
  withTarget,
  type HighlightedBook,
  type HighlightFile,
} from '@rafta/formats/importing';
import type { Book } from '@rafta/types';
import { sumBy } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { Figures } from '@/components/display/Figures';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { LongList } from '@/components/lists/LongList';
import { useNeedsPro } from '@/entities/plan/useNeedsPro';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { runTask } from '@/lib/scheduler';
import { useBookRoom, useIsLocked } from '@/state/plan';
import { makeStyles } from '@/theme';
import { wholeLibrary } from '../../wholeLibrary';
import { importHighlights } from '../job/importHighlights';
import { PlanNotice } from '../preview/PlanNotice';
import { HighlightedBookRow } from './HighlightedBookRow';
import { TargetSheets } from './TargetSheets';

interface Props {
  fileName: string;
  file: HighlightFile;
  /** The file's books, before the reader's corrections. */
  proposed: readonly HighlightedBook[];
  /** False while a question about the file is open. */
  ready: boolean;
  onBack: () => void;
  children: ReactNode;
}

/** With fewer, ticking them one by one is no trouble. */
const MIN_BOOKS_TO_CHOOSE_ALL = 6;

export function HighlightPreview({
  fileName,
  file,
  proposed,
  ready,
  onBack,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('importing');
  const styles = useStyles();
  const [corrected, setCorrected] = useState(new Map<HighlightedBook['source'], HighlightedBook>());
  const [asked, setAsked] = useState<{ book: HighlightedBook; isOpen: boolean }>();
  const room = useBookRoom();
  const isLocked = useIsLocked();
  const books = proposed.map((book) => corrected.get(book.source) ?? book);
  const saved = new Set(booksToSave(books, room, isLocked));
  const withheld = booksToSave(books).length - saved.size;
  const anyChosen = books.some(({ isChosen }) => isChosen);

  const correct = (changed: readonly HighlightedBook[]): void =>
    setCorrected(
      (earlier) => new Map([...earlier, ...changed.map((book) => [book.source, book] as const)]),
    );
  async function retarget({ source }: HighlightedBook, target: Book | undefined): Promise<void> {
    correct([await runTask(withTarget(await wholeLibrary(), source, target))]);
  }

  const meta = [{ name: file.app.toUpperCase() }, t('highlights.books', { count: books.length })];
  return (
    <Screen
      scroll={false}
      width="readable"
      header={<TopBar title={fileName} meta={meta} onBack={onBack} />}
      footer={<ConfirmButton books={books} saved={[...saved]} withheld={withheld} ready={ready} />}
    >
      <LongList
        data={books}
        extraData={saved}
        ListHeaderComponent={
          <View style={styles.summary}>
            <Summary file={file} books={books.filter(({ isChosen }) => isChosen)} />
            {children}
            <PlanNotice
              arriving={sumBy([...saved], ({ target }) => Number(!target))}
              withheld={withheld}
            />
            {books.length >= MIN_BOOKS_TO_CHOOSE_ALL && (
              <View style={styles.chooseAll}>
                <Chip
                  label={t(anyChosen ? 'highlights.chooseNone' : 'highlights.chooseAll')}
                  onPress={() => correct(books.map((book) => ({ ...book, isChosen: !anyChosen })))}
                />
              </View>
            )}
          </View>
        }
        renderItem={({ item: book }) => (
          <HighlightedBookRow
            book={book}
            isSaved={saved.has(book)}
            onToggle={() => correct([{ ...book, isChosen: !book.isChosen }])}
            onChangeTarget={() => setAsked({ book, isOpen: true })}
          />
        )}
      />
      {asked && (
        <TargetSheets
          title={asked.book.source.title}
          visible={asked.isOpen}
          onClose={() => setAsked({ ...asked, isOpen: false })}
          onTarget={(target) => void retarget(asked.book, target)}
          onLeaveOut={() => correct([{ ...asked.book, isChosen: false }])}
        />
      )}
    </Screen>
  );
}

function Summary({
  file,
  books,
}: {
  file: HighlightFile;
  books: readonly HighlightedBook[];
}): ReactElement {
  const { t } = useTranslation('importing');
  const { formatNumber } = useFormat();
  const { quotes, notes, known, updated, long } = countHighlights(books);
  const remarks = [
    long > 0 && t('highlights.long', { count: long }),
    ...[...file.skipped].map(([cause, rows]) =>
      t(`highlights.skipped.${cause}`, { count: rows.length }),
    ),
    file.leftOut.length > 0 && t('columns.unused', { names: file.leftOut.join(', ') }),
  ].filter(Boolean);
  return (
    <>
      <Figures
        items={[
          { label: t('highlights.figures.quotes'), value: formatNumber(quotes) },
          { label: t('highlights.figures.notes'), value: formatNumber(notes) },
          { label: t('preview.here'), value: formatNumber(known + updated) },
        ]}
      />
      {remarks.length > 0 && <Notice message={remarks.join('\n')} />}
    </>
  );
}

interface ConfirmProps {
  books: readonly HighlightedBook[];
  saved: readonly HighlightedBook[];
  withheld: number;
  ready: boolean;
}

function ConfirmButton({ books, saved, withheld, ready }: ConfirmProps): ReactElement {
  const { t } = useTranslation('importing');
  const { navigate } = useNavigation();
  const count = sumBy(saved, ({ changes }) => changes.length);
  if (useNeedsPro() && withheld > 0 && saved.length === 0) {
    return <Button label={t('plan.seePro')} onPress={() => navigate('Paywall')} />;
  }
  const withoutHighlights =
    saved.length > 0 ? t('merge.confirm', { count: saved.length }) : t('preview.nothing');
  const leftOut = books.filter(({ isChosen }) => !isChosen);
  return (
    <Button
      label={count > 0 ? t('highlights.confirm', { count }) : withoutHighlights}
      disabled={!ready || saved.length === 0}
      onPress={() => importHighlights(saved, leftOut)}
    />
  );
}

const useStyles = makeStyles(({ space }) => ({
  summary: { gap: space.lg, paddingTop: space.sm },
  chooseAll: { flexDirection: 'row' },
}));
