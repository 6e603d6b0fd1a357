import { newId } from '@rafta/logic/ids';
import { currentBooks, sessionFormSchema } from '@rafta/logic/reading';
import type { Book } from '@rafta/types';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Card } from '@/components/layout/Card';
import { Gutters } from '@/components/layout/Gutters';
import { Text } from '@/components/text/Text';
import { useBusy } from '@/components/controls/useBusy';
import { useFormat } from '@/i18n/useFormat';
import { useIsLocked } from '@/state/plan';
import type { EditPlan } from '@/state/save';
import { currentToday } from '@/state/today';
import { saveWithUndo } from '@/state/undo';
import { useTheme } from '@/theme';
import { useReading } from '../useReading';
import { sessionEdits } from './sessionEdits';

const COMMON_MINUTES = [10, 15, 20, 30, 45, 60];
const MAX_BOOKS = 4;

interface Entry {
  book: Book;
  date: string;
  minutes: number;
}

function timeOnly({ book, date, minutes }: Entry): EditPlan {
  const { zone } = currentToday();
  const page = String(book.currentPage);
  const { pageCount, ...entry } = sessionFormSchema(book, { now: Date.now(), zone }).parse({
    date,
    time: null,
    minutes: String(minutes),
    fromPage: page,
    toPage: page,
    pageCount: '',
  });
  return sessionEdits({ ...entry, id: newId(), bookId: book.id }, pageCount);
}

/** Logs a past day's time with a book that is being read, in one tap. */
export function QuickLog({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation(['reading', 'book']);
  const { space } = useTheme();
  const { library, today, loaded } = useReading();
  const isLocked = useIsLocked();
  const [chosenId, setChosenId] = useState<string>();
  const books = currentBooks(library)
    .filter(({ id }) => !isLocked(id))
    .slice(0, MAX_BOOKS);
  const book = books.find(({ id }) => id === chosenId) ?? books[0];
  if (!loaded || !book || date >= today.date) return null;

  return (
    <Gutters>
      <Card style={{ gap: space.xs, marginTop: space.sm }}>
        <Text variant="bodyStrong">{t('history.quickLog')}</Text>
        <ChipRow wrap label={t('book:pick')}>
          {books.map(({ id, title }) => (
            <Chip
              key={id}
              label={title}
              selected={id === book.id}
              onPress={() => setChosenId(id)}
            />
          ))}
        </ChipRow>
        <ChipRow wrap label={t('history.quickLog')}>
          {COMMON_MINUTES.map((minutes) => (
            <LogChip key={minutes} book={book} date={date} minutes={minutes} />
          ))}
        </ChipRow>
      </Card>
    </Gutters>
  );
}

function LogChip(entry: Entry): ReactElement {
  const { t } = useTranslation('timer');
  const time = useFormat().formatTimeSpent(entry.minutes * 60);
  const [busy, log] = useBusy(() => saveWithUndo(t('end.saved', { time }), timeOnly(entry)));
  return <Chip icon={Plus} label={time} disabled={busy} onPress={() => void log()} />;
}
