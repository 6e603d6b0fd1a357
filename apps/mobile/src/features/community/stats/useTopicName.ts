import { isTopic } from '@rafta/logic/books';
import { useTranslation } from 'react-i18next';

/** Our own topics are translated; any other is shown as its readers wrote it. */
export function useTopicName(): (topic: string) => string {
  const { t } = useTranslation('topics');
  return (topic) => (isTopic(topic) ? t(topic) : topic);
}
