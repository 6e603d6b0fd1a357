import type { WritingProblem } from '@rafta/logic/writing';
import { useTranslation } from 'react-i18next';

export function useProblemText(): (problem: string) => string {
  const { t } = useTranslation('writing');
  return (problem) => t(`problem.${problem as WritingProblem}`);
}
