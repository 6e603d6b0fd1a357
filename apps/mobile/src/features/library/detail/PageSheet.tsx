import {
  isPastLastPage,
  percentRead,
  typedPage,
  typedPosition,
  type PageUnit,
} from '@rafta/logic/books';
import { giveUp, overshootingSession, updatePage, type PageEntry } from '@rafta/logic/reading';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { PromptSheet } from '@/components/sheets/PromptSheet';
import type { BookSheetProps } from '@/entities/book/bookPart';
import { offerToFinish } from '@/entities/book/finishing';
import { PageUnitSwitch } from '@/entities/book/PageUnitSwitch';
import { currentLibrary } from '@/state/records';
import { currentToday } from '@/state/today';
import { saveWithUndo } from '@/state/undo';

interface Props extends BookSheetProps {
  /** The page is where the reader gave the book up. */
  givingUp?: boolean;
}

const savePage = (
  rule: typeof updatePage,
  bookId: string,
  entry: PageEntry,
  message: string,
): Promise<boolean> =>
  saveWithUndo(message, (library) =>
    rule(library, bookId, entry, { now: Date.now(), zone: currentToday().zone }),
  );

/**
 * Asks for the current page. One past the end leads on to correcting the page count, and one
 * inside the last session to correcting that session.
 */
export function PageSheet({ book, givingUp, visible, onClose }: Props): ReactElement {
  const { t } = useTranslation(['book', 'common']);
  const [unit, setUnit] = useState<PageUnit>('page');
  const [{ step, page }, setStage] = useState<{ step?: 'count' | 'session'; page: number }>({
    page: 0,
  });
  const reached = unit === 'page' ? book.currentPage : percentRead(book);
  const initialValue = book.status === 'finished' ? '' : String(reached || '');

  function close(): void {
    setStage({ page });
    onClose();
  }

  async function store(entry: PageEntry): Promise<void> {
    const message = t(givingUp ? 'statusChanged' : 'common:edited');
    if (!(await savePage(givingUp ? giveUp : updatePage, book.id, entry, message))) return;
    close();
    if (!givingUp) offerToFinish(book.id);
  }

  /** A percentage that was left as shown must not round the page. */
  const pageOf = (text: string): number | null =>
    text !== '' && text === initialValue ? book.currentPage : typedPosition(text, book, unit);

  async function submit(text: string): Promise<void> {
    const typed = pageOf(text) ?? 0;
    if (isPastLastPage(book, typed)) setStage({ step: 'count', page: typed });
    else if (overshootingSession(currentLibrary(), book, typed, currentToday().zone)) {
      setStage({ step: 'session', page: typed });
    } else await store({ page: typed });
  }

  return (
    <>
      <PromptSheet
        visible={visible && !step}
        onClose={close}
        title={t(givingUp ? 'giveUp.title' : 'progress.update')}
        message={givingUp ? t('giveUp.message') : undefined}
        label={t(unit === 'page' ? 'progress.field' : 'progress.percentField')}
        inputMode="numeric"
        initialValue={initialValue}
        validate={(text) =>
          pageOf(text) === null
            ? t(unit === 'page' ? 'progress.invalid' : 'progress.invalidPercent')
            : undefined
        }
        onSubmit={submit}
      >
        <PageUnitSwitch book={book} value={unit} onChange={setUnit} />
      </PromptSheet>
      <PromptSheet
        visible={visible && step === 'count'}
        onClose={close}
        title={t('progress.pastTitle')}
        message={t('progress.pastMessage', { page, pages: book.pageCount ?? 0 })}
        label={t('progress.pageCount')}
        inputMode="numeric"
        initialValue={String(page)}
        validate={(text) =>
          (typedPage(text) ?? 0) < page ? t('progress.tooFew', { page }) : undefined
        }
        onSubmit={(text) => store({ page, pageCount: typedPage(text) })}
      />
      <MenuSheet
        visible={visible && step === 'session'}
        onClose={close}
        title={t('overshoot.title')}
        message={t('overshoot.message', { page: book.currentPage })}
        items={[
          {
            icon: Pencil,
            label: t('overshoot.correct'),
            description: t('overshoot.corrected', { page }),
            onPress: () => store({ page, correctsSession: true }),
          },
          {
            icon: Undo,
            label: t('overshoot.wentBack'),
            description: t('overshoot.kept'),
            onPress: () => store({ page }),
          },
        ]}
      />
    </>
  );
}
