import type { Book } from '@rafta/types';
import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layout/Section';
import { BookChecklist } from './BookChecklist';

interface Props {
  title: string;
  books: readonly Book[];
  ticked: string[];
  onChange: (ticked: string[]) => void;
  /** Ticks the first so many books. */
  shortcut: { label: string; count: number };
  detailOf?: (book: Book) => string;
}

/** A checklist under a title, which one tap fills or clears. */
export function BookSection({ title, onChange, shortcut, ...list }: Props): ReactElement {
  const { t } = useTranslation('common');
  const { books, ticked } = list;
  const tickFirst = (): void => onChange(books.slice(0, shortcut.count).map(({ id }) => id));
  const action =
    ticked.length > 0
      ? { label: t('clear'), onPress: () => onChange([]) }
      : { label: shortcut.label, onPress: tickFirst };
  return (
    <Section title={title} action={action}>
      <BookChecklist {...list} onToggle={(id) => onChange(xor(ticked, [id]))} />
    </Section>
  );
}
