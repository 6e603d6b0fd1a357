import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from './ReportSheet';

interface Props {
  visible: boolean;
  /** The librarian's text, which is all that moderators are sent. */
  answer: string;
  onClose: () => void;
}

export function ReportAnswerSheet({ answer, ...sheet }: Props): ReactElement {
  const { t } = useTranslation('community');
  return (
    <ReportSheet
      {...sheet}
      title={t('report.answer')}
      message={t('report.answerText')}
      subject={{ kind: 'answer', answer }}
    />
  );
}
