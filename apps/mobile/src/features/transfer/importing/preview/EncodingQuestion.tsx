import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ENCODINGS, type Encoding, type ReadFile } from '../useChosenFile';
import { Question } from './Question';

interface Props {
  file: ReadFile;
  /** Text of the file with letters that could not be read. */
  sample: string | undefined;
  onAnswer: (encoding: Encoding) => void;
}

export function EncodingQuestion({ file, sample, onAnswer }: Props): ReactElement | null {
  const { t } = useTranslation('importing');
  if (!sample && !file.encoding) return null;
  return (
    <Question
      title={t(file.encoding ? 'encoding.answered' : 'encoding.title')}
      message={file.encoding ? t('encoding.check') : t('encoding.message', { sample })}
      answers={ENCODINGS.map((value) => ({ value, label: t(`encoding.${value}`) }))}
      answer={file.encoding}
      onAnswer={onAnswer}
    />
  );
}
