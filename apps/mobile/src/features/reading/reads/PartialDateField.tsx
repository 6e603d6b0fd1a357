import {
  DATE_PRECISIONS,
  datePartsOf,
  type DateParts,
  type ReadDates,
  type ReadProblem,
  type ReadValues,
} from '@rafta/logic/reading';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { DateField } from '@/components/forms/DateTimeField';
import { Field } from '@/components/forms/Field';
import { Section } from '@/components/layout/Section';
import { Segmented } from '@/components/controls/Segmented';
import { useFormat } from '@/i18n/useFormat';
import { useToday } from '@/state/today';

const MONTHS = range(1, 13).map((month) => String(month).padStart(2, '0'));

interface Props {
  control: Control<ReadValues, unknown, ReadDates>;
  name: keyof ReadValues;
  label: string;
}

/** A date known to the day, the month, the year or not at all. */
export function PartialDateField({ control, name, label }: Props): ReactElement {
  const { t } = useTranslation('reading');
  const { formatCalendar } = useFormat();
  const { date: today } = useToday();
  const { field, fieldState } = useController({ control, name });
  const { precision, year, month, date } = field.value;
  const change = (parts: Partial<DateParts>): void => field.onChange({ ...field.value, ...parts });
  const error = fieldState.error && t(`problems.${fieldState.error.message as ReadProblem}`);
  const nameOf = (part: 'month' | 'year'): string =>
    t('read.part', { label, part: t(`read.precision.${part}`) });

  return (
    <Section title={label}>
      <Segmented
        label={label}
        options={DATE_PRECISIONS.map((value) => ({ value, label: t(`read.precision.${value}`) }))}
        value={precision}
        onChange={(chosen) => change({ precision: chosen })}
      />
      {precision === 'day' && (
        <DateField
          label={t('session.date')}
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
          label={t('read.precision.year')}
          aria-label={nameOf('year')}
          value={year}
          error={error}
          onChangeText={(typed) => change({ year: typed })}
        />
      )}
    </Section>
  );
}
