import { dayOf } from '@rafta/logic/dates';
import { latestFirst, loggedDays, readingLog } from '@rafta/logic/reading';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Action } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LongList } from '@/components/lists/LongList';
import { BooksSkeleton } from '@/entities/book/BooksSkeleton';
import { useReading } from '../useReading';
import { DayHeading } from './DayHeading';
import { SessionRow } from './SessionRow';
import type { SessionSubject } from './SessionSheet';

interface Props {
  /** Only this day's. */
  date?: string;
  add: Action;
  onEdit: (subject: SessionSubject) => void;
}

export function SessionList({ date, add, onEdit }: Props): ReactElement {
  const { t } = useTranslation('reading', { keyPrefix: 'history' });
  const { library, today, loaded } = useReading();
  const log = readingLog(library, today.zone);
  const lines = useMemo(
    () =>
      loggedDays(log)
        .filter(({ day }) => !date || day === dayOf(date))
        .flatMap((logged) => [logged, ...latestFirst(logged.sessions)]),
    [log, date],
  );
  if (loaded && lines.length === 0) {
    return (
      <EmptyState
        icon={Hourglass}
        title={t(date ? 'emptyDay' : 'emptyTitle')}
        message={t('emptyMessage')}
        action={add}
      />
    );
  }
  return (
    <LongList
      data={lines}
      keyExtractor={(line) => ('id' in line ? line.id : String(line.day))}
      getItemType={(line) => ('id' in line ? 'session' : 'day')}
      renderItem={({ item }) =>
        'id' in item ? (
          <SessionRow session={item} under="day" onEdit={onEdit} />
        ) : (
          <DayHeading logged={item} />
        )
      }
      ListEmptyComponent={<BooksSkeleton />}
    />
  );
}
