import type { StatusAnswer } from '@rafta/logic/reading';
import Repeat from 'lucide-react-native/icons/repeat';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { useStatusQuestion } from '@/entities/book/statusQuestion';

/** Asks whether a change of status takes back a mistake, or is another read. */
export function StatusQuestionSheet(): ReactElement | null {
  const { t } = useTranslation('reading', { keyPrefix: 'question' });
  const { asked, visible } = useStatusQuestion();
  if (!asked) return null;
  const { book, status, question, page, onAnswer } = asked;
  const answer = (chosen: StatusAnswer) => (): unknown => onAnswer(chosen, page);
  const isLater = question !== 'emptyReread' && status !== 'reading';
  return (
    <MenuSheet
      visible={visible}
      onClose={() => useStatusQuestion.setState({ visible: false })}
      title={t(`${question}.title`)}
      message={book.title}
      items={[
        {
          icon: Undo,
          label: t(`${question}.correction`),
          description:
            page > 0 && question !== 'emptyReread'
              ? t('backTo', { page })
              : t(`${question}.corrected`),
          onPress: answer('correction'),
        },
        {
          icon: Repeat,
          label: t(isLater ? 'againLater' : `${question}.newRead`),
          description: t(`${question}.kept`),
          onPress: answer('newRead'),
        },
      ]}
    />
  );
}
