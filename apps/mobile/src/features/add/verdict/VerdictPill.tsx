import type { VerdictKind } from '@rafta/logic/collection';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/display/Pill';
import { VERDICT_LOOKS } from './verdictLooks';

export function VerdictPill({ kind }: { kind: VerdictKind }): ReactElement | null {
  const { t } = useTranslation('verdict');
  if (kind === 'new' || kind === 'unknown') return null;
  return <Pill {...VERDICT_LOOKS[kind]} label={t(`tag.${kind}`)} />;
}
