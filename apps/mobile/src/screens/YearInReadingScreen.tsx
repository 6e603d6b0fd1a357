import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../components/Chip';
import { ChipRow } from '../components/ChipRow';
import { Screen } from '../components/Screen';
import { TopBar } from '../components/TopBar';
import { useSummaryYears } from '../features/year/useSummaryYears';
import { YearCards } from '../features/year/YearCards';
import type { ScreenProps } from '../routes';
import { useToday } from '../state/today';

export function YearInReadingScreen({
  navigation,
  route,
}: ScreenProps<'YearInReading'>): ReactElement {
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
