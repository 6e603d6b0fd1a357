import { DATE_PRECISIONS, datePartsOf, type DateParts } from '@rafta/logic/reading';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Segmented } from '@/components/controls/Segmented';
import { DateField } from '@/components/forms/DateTimeField';
import { Field } from '@/components/forms/Field';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/state/today';

const MONTHS = range(1, 13).map((month) => String(month).padStart(2, '0'));

interface Props {
  label: string;
  value: DateParts;
  onChange: (value: DateParts) => void;
  error?: string;
}

/** A date known to the day, the month, the year or not at all. Its parent draws the label. */
export function PartialDateInput({ label, value, onChange, error }: Props): ReactElement {
  const { t } = useTranslation('common');
  const { formatCalendar } = useFormat();
  const { date: today } = useToday();
  const { precision, year, month, date } = value;
  const change = (parts: Partial<DateParts>): void => onChange({ ...value, ...parts });
  const nameOf = (part: 'month' | 'year'): string => `${label}: ${t(`partialDate.${part}`)}`;

  return (
    <>
      <Segmented
        label={label}
        options={DATE_PRECISIONS.map((each) => ({ value: each, label: t(`partialDate.${each}`) }))}
        value={precision}
        onChange={(chosen) => change({ precision: chosen })}
      />
      {precision === 'day' && (
        <DateField
          label={t('partialDate.date')}
          value={date}
          max={today}
          error={error}
          onChange={(chosen) => change(datePartsOf(chosen, today))}
        />
      )}
      {precision === 'month' && (
        <ChipRow wrap label={nameOf('month')}>
          {MONTHS.map((each) => (
            <Chip
              key={each}
              label={formatCalendar(`2000-${each}`, 'shortMonth')}
              selected={each === month}
              onPress={() => change({ month: each })}
            />
          ))}
        </ChipRow>
      )}
      {(precision === 'month' || precision === 'year') && (
        <Field
          selectTextOnFocus
          inputMode="numeric"
          label={t('partialDate.year')}
          aria-label={nameOf('year')}
          value={year}
          error={error}
          onChangeText={(typed) => change({ year: typed })}
        />
      )}
    </>
  );
}
