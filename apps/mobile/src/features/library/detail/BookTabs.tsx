import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnderlineTabs } from '@/components/controls/UnderlineTabs';
import { useCount } from '@/state/records';
import { useTheme } from '@/theme';
import { BookHistory } from '@/features/reading/BookHistory';
import { BookNotes, BookQuotes } from '@/features/writing/BookPassages';
import { BookReview } from '@/features/writing/BookReview';
import type { BookPartProps } from '@/entities/book/bookPart';

interface BookTab {
  value: string;
  label: string;
  count?: number;
  Panel: ComponentType<BookPartProps>;
}

export function BookTabs(part: BookPartProps): ReactElement {
  const { t } = useTranslation('writing');
  const { space } = useTheme();
  const [chosen, setChosen] = useState('review');
  const quotes = useCount('quote', part.book.id) || undefined;
  const notes = useCount('note', part.book.id) || undefined;
  const tabs: BookTab[] = [
    { value: 'review', label: t('review.tab'), Panel: BookReview },
    { value: 'quotes', label: t('quote.tab'), count: quotes, Panel: BookQuotes },
    { value: 'notes', label: t('note.tab'), count: notes, Panel: BookNotes },
    { value: 'history', label: t('historyTab'), Panel: BookHistory },
  ];
  return (
    <View style={{ gap: space.lg }}>
      <UnderlineTabs options={tabs} value={chosen} onChange={setChosen} />
      {tabs.map(({ value, Panel }) => value === chosen && <Panel key={value} {...part} />)}
    </View>
  );
}
