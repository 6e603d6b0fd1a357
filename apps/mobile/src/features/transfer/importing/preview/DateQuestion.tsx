import { readDate, type DateOrder } from '@rafta/formats/importing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/useFormat';
import { Question } from './Question';

interface Props {
  /** A date of the file that reads both ways. */
  sample: string;
  order: DateOrder | undefined;
  onChoose: (order: DateOrder) => void;
}

const ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

export function DateQuestion({ sample, order, onChoose }: Props): ReactElement {
  const { t } = useTranslation('importing');
  const { formatDate } = useFormat();
  const readings = readDate(sample);
  return (
    <Question
      title={t('dates.title', { sample })}
      message={t('dates.message')}
      answers={ORDERS.map((value) => ({ value, label: formatDate(readings[value]) }))}
      answer={order}
      onAnswer={onChoose}
    />
  );
}
