import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useSummaryYears } from '@/features/reading/useReading';
import { YearCards } from '@/features/reading/year/YearCards';
import type { ScreenProps } from '@/lib/navigation';
import { useToday } from '@/state/today';

interface Params {
  /** Defaults to the latest year that has a summary. */
  year?: string;
}

export function YearInReadingScreen({
  navigation,
  route,
}: ScreenProps<Params | undefined>): ReactElement {
  const { t } = useTranslation('year');
  const years = useSummaryYears();
  const thisYear = useToday().date.slice(0, 4);
  const year = route.params?.year?.match(/^(19|20)\d\d$/)?.[0] ?? years[0] ?? thisYear;
  return (
    <Screen
      width="full"
      header={<TopBar title={t('title')} meta={year} onBack={navigation.goBack} />}
    >
      {years.some((other) => other !== year) && (
        <ChipRow bleed label={t('title')}>
          {years.map((each) => (
            <Chip
              key={each}
              label={each}
              selected={each === year}
              onPress={() => navigation.setParams({ year: each })}
            />
          ))}
        </ChipRow>
      )}
      <YearCards key={year} year={year} />
    </Screen>
  );
}
