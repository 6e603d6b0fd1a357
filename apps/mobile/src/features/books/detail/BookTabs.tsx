import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { useCount } from '../../../state/records';
import { useTheme } from '../../../theme';
import { BookHistory } from '../../reading/BookHistory';
import { BookNotes, BookQuotes } from '../../writing/BookPassages';
import { BookReview } from '../../writing/BookReview';
import { AboutBook } from './AboutBook';
import type { BookPartProps } from './bookPart';

interface BookTab {
  value: string;
  label: string;
  count?: number;
  Panel: ComponentType<BookPartProps>;
}

export function BookTabs(part: BookPartProps): ReactElement {
  const { t } = useTranslation(['bookDetail', 'writing']);
  const { space } = useTheme();
  const [chosen, setChosen] = useState('about');
  const quotes = useCount('quote', part.book.id) || undefined;
  const notes = useCount('note', part.book.id) || undefined;
  const tabs: BookTab[] = [
    { value: 'about', label: t('about.tab'), Panel: AboutBook },
    { value: 'review', label: t('writing:review.tab'), Panel: BookReview },
    { value: 'quotes', label: t('writing:quote.tab'), count: quotes, Panel: BookQuotes },
    { value: 'notes', label: t('writing:note.tab'), count: notes, Panel: BookNotes },
    { value: 'history', label: t('writing:historyTab'), Panel: BookHistory },
  ];
  return (
    <View style={{ gap: space.lg }}>
      <UnderlineTabs options={tabs} value={chosen} onChange={setChosen} />
      {tabs.map(({ value, Panel }) => value === chosen && <Panel key={value} {...part} />)}
    </View>
  );
}
