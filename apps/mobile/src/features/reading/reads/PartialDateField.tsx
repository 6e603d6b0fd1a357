import type { ReadDates, ReadProblem, ReadValues } from '@rafta/logic/reading';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/layout/Section';
import { PartialDateInput } from '@/entities/date/PartialDateInput';

interface Props {
  control: Control<ReadValues, unknown, ReadDates>;
  name: keyof ReadValues;
  label: string;
}

export function PartialDateField({ control, name, label }: Props): ReactElement {
  const { t } = useTranslation('reading');
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error && t(`problems.${fieldState.error.message as ReadProblem}`);
  return (
    <Section title={label}>
      <PartialDateInput label={label} value={field.value} onChange={field.onChange} error={error} />
    </Section>
  );
}
