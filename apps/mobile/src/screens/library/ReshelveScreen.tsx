import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { useScreenFocused } from '@/components/layout/useScreenFocused';
import { MissingRecord } from '@/entities/MissingRecord';
import { useGuide } from '@/features/library/sorting/guide';
import { GuideSteps } from '@/features/library/sorting/GuideSteps';

export function ReshelveScreen(): ReactElement {
  const { t } = useTranslation('sorting');
  const { guide } = useGuide();
  const isFocused = useScreenFocused();
  if (guide) return <GuideSteps guide={guide} />;
  // Either the guide is still being read, or it has just ended and the screen is sliding away.
  if (guide === undefined || !isFocused) return <Screen />;
  return (
    <MissingRecord icon={ArrowDownAZ} title={t('guide.noneTitle')} message={t('guide.none')} />
  );
}
