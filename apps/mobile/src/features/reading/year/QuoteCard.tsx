import type { YearSummary } from '@rafta/logic/reading';
import Quote from 'lucide-react-native/icons/quote';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/text/Icon';
import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/text/Text';
import { useRow } from '@/state/records';
import { useTheme } from '@/theme';
import { Fact } from './CardFigures';
import { YearCard } from './YearCard';

const MAX_LARGE_TEXT_LENGTH = 180;

export function QuoteCard({ year, quotes }: YearSummary): ReactElement | null {
  const { t } = useTranslation('year');
  const [turn, setTurn] = useState(0);
  const quote = quotes[turn % quotes.length];
  const book = useRow('book', quote?.bookId);
  if (!quote) return null;
  return (
    <YearCard
      kind="quote"
      year={year}
      action={
        quotes.length > 1 && (
          <IconButton
            variant="bare"
            icon={RefreshCw}
            label={t('anotherQuote')}
            onPress={() => setTurn(turn + 1)}
          />
        )
      }
    >
      <QuoteMark />
      <Text variant={quote.text.length > MAX_LARGE_TEXT_LENGTH ? 'number' : 'title'}>
        {quote.text}
      </Text>
      {book && <Fact label={book.authors.join(', ')} value={book.title} />}
    </YearCard>
  );
}

function QuoteMark(): ReactElement {
  const { accent, size } = useTheme();
  return <Icon icon={Quote} size={size.circle} color={accent.text} />;
}
