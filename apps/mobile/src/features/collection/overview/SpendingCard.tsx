import type { Overview } from '@rafta/logic/collection';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { useLanguage } from '@/i18n';
import { formatPrice } from '@/i18n/formatPrice';
import { ChartCard, Headline } from './ChartCard';
import { ColumnChart, columnsOf } from './ColumnChart';

/** A total for each currency, and the years of one currency at a time. */
export function SpendingCard({ currencies, unpriced }: Overview['spending']): ReactElement {
  const { t } = useTranslation('overview');
  const language = useLanguage();
  const [chosen, setChosen] = useState('');
  const title = t('spending.title');
  const shown = currencies.find(({ currency }) => currency === chosen) ?? currencies[0];
  if (!shown) return <ChartCard title={title} note={t('spending.none')} />;

  const noDate = t('spending.undated');
  const undated = { tick: noDate, name: noDate, amount: shown.undated, isRemainder: true };
  return (
    <ChartCard title={title} note={unpriced > 0 && t('spending.unpriced', { count: unpriced })}>
      <View>
        {currencies.map(({ currency, price, books }) => (
          <Headline
            key={currency}
            figure={formatPrice(price, currency, language)}
            label={t('spending.paidFor', { count: books.length })}
          />
        ))}
      </View>
      {currencies.length > 1 && (
        <ChipRow wrap label={t('spending.currency')}>
          {currencies.map(({ currency }) => (
            <Chip
              key={currency}
              label={currency}
              selected={currency === shown.currency}
              onPress={() => setChosen(currency)}
            />
          ))}
        </ChipRow>
      )}
      <ColumnChart
        columns={[...columnsOf(t, shown), ...(shown.undated > 0 ? [undated] : [])]}
        speak={(amount) => formatPrice(amount, shown.currency, language)}
      />
    </ChartCard>
  );
}
