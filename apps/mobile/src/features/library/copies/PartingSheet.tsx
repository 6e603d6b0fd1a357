import { parseBookField } from '@rafta/logic/books';
import { partWith } from '@rafta/logic/copies';
import { field } from '@rafta/types';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BusyButton } from '@/components/controls/BusyButton';
import { Checkbox } from '@/components/controls/Checkbox';
import { Segmented } from '@/components/controls/Segmented';
import { Notice } from '@/components/feedback/Notice';
import { DateField } from '@/components/forms/DateTimeField';
import { Sheet } from '@/components/sheets/Sheet';
import type { BookSheetProps } from '@/entities/book/bookPart';
import { BookFieldEditor } from '@/entities/book/form/BookFieldEditor';
import { useOpenLoan } from '@/entities/loan/useOpenLoan';
import { useLoaded } from '@/state/records';
import { useToday } from '@/state/today';
import { saveWithUndo } from '@/state/undo';

const WAYS = ['givenAway', 'sold', 'lost'] as const;

interface Draft {
  way?: (typeof WAYS)[number];
  to?: string;
  on?: string;
  finished?: boolean;
}

/** Gives away, sells or loses a book of the reader's own, or gives back a borrowed one. */
export function PartingSheet({ book, ...sheet }: BookSheetProps): ReactElement {
  const { t } = useTranslation('copies');
  const today = useToday();
  const loaded = useLoaded();
  const loan = useOpenLoan(book.id);
  const [draft, setDraft] = useState<Draft>({});
  const change = (part: Draft): void => setDraft({ ...draft, ...part });

  const isBorrowed = book.ownership === 'borrowed';
  const way = draft.way ?? 'givenAway';
  const ownership = isBorrowed ? 'neverOwned' : way;
  const partedOn = draft.on ?? today.date;
  const isDateValid = field.calendarDate.safeParse(partedOn).success && partedOn <= today.date;
  const to = draft.to ?? (isBorrowed ? book.acquiredFrom : loan?.borrowerName) ?? '';
  const { set, error } = parseBookField('partedTo', ownership === 'lost' ? '' : to);

  async function confirm(): Promise<void> {
    const parting = {
      ownership,
      partedOn,
      partedTo: set?.partedTo ?? null,
      finished: draft.finished,
    } as const;
    const message = t(`parting.done.${ownership}`);
    if (await saveWithUndo(message, (now) => partWith(now, book.id, parting, today)))
      sheet.onClose();
  }

  return (
    <Sheet
      {...sheet}
      title={t(isBorrowed ? 'borrowed.giveBack' : 'parting.title')}
      message={t('parting.message')}
      dirty={Boolean(draft.to)}
      onHidden={() => setDraft({})}
      footer={
        <BusyButton
          label={t(`parting.confirm.${ownership}`)}
          disabled={!loaded || !set || !isDateValid}
          onPress={confirm}
        />
      }
    >
      {!isBorrowed && (
        <Segmented
          label={t('parting.how')}
          options={WAYS.map((value) => ({ value, label: t(`parting.way.${value}`) }))}
          value={way}
          onChange={(value) => change({ way: value })}
        />
      )}
      {ownership !== 'lost' && (
        <BookFieldEditor
          name="partedTo"
          value={to}
          errorCode={error}
          onChange={(text) => change({ to: String(text) })}
        />
      )}
      <DateField
        label={t('parting.when')}
        value={partedOn}
        max={today.date}
        error={isDateValid ? undefined : t('parting.badDate')}
        onChange={(on) => change({ on })}
      />
      {book.status === 'reading' && (
        <Checkbox
          label={t('parting.finished')}
          description={t('parting.finishedHint')}
          checked={draft.finished ?? false}
          onChange={(finished) => change({ finished })}
        />
      )}
      {loan && <Notice message={t('parting.loanEnds', { name: loan.borrowerName })} />}
    </Sheet>
  );
}
