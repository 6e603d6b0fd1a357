import { isFeeling } from '@rafta/logic/writing';
import { useTranslation } from 'react-i18next';

/** Names a review's feeling. A word of the reader's own stays as it is. */
export function useFeelingName(): (feeling: string) => string {
  const { t } = useTranslation('feelings');
  return (feeling) => (isFeeling(feeling) ? t(feeling) : feeling);
}
