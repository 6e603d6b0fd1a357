import { finishUndated, setStatus } from '@rafta/logic/bulk';
import { statusQuestion, type StatusAnswer } from '@rafta/logic/reading';
import type { BookStatus } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { currentLibrary } from '@/state/records';
import { useToday } from '@/state/today';
import { saveBulkEdit, type BulkSheetProps } from './saveBulkEdit';

const UNFINISHED = ['want', 'reading', 'paused'] as const satisfies BookStatus[];
const ANSWERS = ['newRead', 'correction'] as const satisfies StatusAnswer[];

export function StatusSheet({ books, ...sheet }: BulkSheetProps): ReactElement {
  const { t } = useTranslation(['selection', 'book']);
  const today = useToday();
  const [asking, setAsking] = useState<{ status: BookStatus; count: number }>();
  const apply = (status: BookStatus, answer?: StatusAnswer): Promise<boolean> =>
    saveBulkEdit(books, setStatus(status, today, answer));

  function choose(status: BookStatus): void {
    const ended = books.filter((book) =>
      statusQuestion(currentLibrary(), book, status, today.zone),
    );
    if (ended.length > 0) setAsking({ status, count: ended.length });
    else void apply(status);
  }

  return (
    <>
      <MenuSheet
        {...sheet}
        title={t('book:statusLabel')}
        items={[
          ...UNFINISHED.map((status) => ({
            label: t(`book:status.${status}`),
            onPress: () => choose(status),
          })),
          {
            label: t('status.today'),
            description: t('status.todayHint'),
            onPress: () => apply('finished'),
          },
          {
            label: t('status.earlier'),
            description: t('status.earlierHint'),
            onPress: () => saveBulkEdit(books, finishUndated(today)),
          },
        ]}
      />
      <MenuSheet
        visible={asking !== undefined}
        onClose={() => setAsking(undefined)}
        title={t('status.ended', { count: asking?.count ?? 0 })}
        items={ANSWERS.map((answer) => ({
          label: t(`status.${answer}`),
          description: t(`status.${answer}Hint`),
          onPress: () => asking && apply(asking.status, answer),
        }))}
      />
    </>
  );
}
