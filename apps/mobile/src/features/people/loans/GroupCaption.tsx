import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@/components/text/Meta';
import { useTheme } from '@/theme';

export type LoanGroup = 'overdue' | 'out' | 'borrowed' | 'returned';

export function GroupCaption({ group }: { group: LoanGroup }): ReactElement {
  const { t } = useTranslation('loans');
  const { space } = useTheme();
  return (
    <Caption
      role="heading"
      aria-level={2}
      tone={group === 'overdue' ? 'danger' : 'muted'}
      style={{ paddingTop: space.section }}
    >
      {t(`groups.${group}`)}
    </Caption>
  );
}
