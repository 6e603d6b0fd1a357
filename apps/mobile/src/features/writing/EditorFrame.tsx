import type { Book } from '@rafta/types';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useBusy } from '@/components/controls/useBusy';
import { useNavigation } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { useRow } from '@/state/records';
import { BookPickerSheet } from '@/entities/book/BookPickerSheet';
import { MissingBook } from '@/entities/book/MissingBook';
import { PaywallRedirect } from '@/entities/plan/PaywallRedirect';
import { suppressDraftReminder } from './DraftReminder';
import { SourceLine } from '@/entities/book/SourceLine';

interface Props {
  title: string;
  bookId: string;
  /** It opens with a stored draft, which is shown even if the book is locked or deleted. */
  restored: boolean;
  /** Hides the notice that a draft was restored. */
  quiet?: boolean;
  /** Gets the book, or the one chosen in its place if it has been deleted meanwhile. */
  onSave: (book: Book) => Promise<void>;
  children: ReactNode;
}

export function EditorFrame({
  title,
  bookId,
  restored,
  quiet,
  onSave,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(['writing', 'common']);
  const navigation = useNavigation();
  const book = useRow('book', bookId);
  const isLocked = useIsLocked();
  // Once the form has been shown it stays, whatever becomes of the book.
  const [shown, setShown] = useState(restored);
  if (!shown && book && !isLocked(bookId)) setShown(true);
  const [choosing, setChoosing] = useState(false);
  const [busy, submit] = useBusy(() => (book ? onSave(book) : setChoosing(true)));
  useEffect(() => suppressDraftReminder(), []);

  if (!shown) return book ? <PaywallRedirect bookId={bookId} /> : <MissingBook />;
  return (
    <Screen
      header={
        <TopBar title={title} onClose={navigation.goBack}>
          {book && <SourceLine>{book.title}</SourceLine>}
        </TopBar>
      }
      footer={
        <Button label={t(book ? 'common:save' : 'orphan.action')} loading={busy} onPress={submit} />
      }
    >
      {!book && <Notice tone="warning" message={t('orphan.message')} />}
      {book && restored && !quiet && <Notice message={t('draft.restored')} />}
      {children}
      <BookPickerSheet
        visible={choosing}
        offers={({ id }) => !isLocked(id)}
        onClose={() => setChoosing(false)}
        onPick={(other) => {
          setChoosing(false);
          void onSave(other);
        }}
      />
    </Screen>
  );
}
