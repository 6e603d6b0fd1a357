import { fulfilWishes } from '@rafta/logic/collection';
import type { Book, Edit } from '@rafta/types';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback/Notice';
import { useLibrary } from '@/state/records';
import { saveWithUndo } from '@/state/undo';

/** A scanned book is shelved before its title is known, so its wish is recognized afterwards. */
export function WishedNotice({ book }: { book: Book }): ReactElement | null {
  const { t } = useTranslation('verdict');
  const {
    book: { series },
    edits,
  } = fulfilWishes(useLibrary(), book);
  if (edits.length === 0) return null;
  const numbering: Edit[] =
    series === book.series ? [] : [{ entity: 'book', entityId: book.id, set: { series } }];
  const fulfil = (): Promise<boolean> =>
    saveWithUndo(t('fulfilled', { title: book.title }), () => [...numbering, ...edits]);
  return (
    <Notice
      icon={Heart}
      message={t('headline.wished')}
      action={{ label: t('takeOff'), onPress: fulfil }}
    />
  );
}
