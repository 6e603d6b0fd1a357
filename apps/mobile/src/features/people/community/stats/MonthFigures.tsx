import { PEOPLE_LIMITS } from '@rafta/types';
import type { CommunityStats } from '@rafta/types/endpoints/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/Card';
import { Figures } from '@/components/display/Figures';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { formatCalendar, formatNumber } from '@/i18n/format';

const shown = (figure: number | null): string =>
  figure === null ? '—' : formatNumber(Math.round(figure));

export function MonthFigures({ stats }: { stats: CommunityStats }): ReactElement {
  const { t } = useTranslation('community');
  const { booksRead, pagesRead, minutesRead } = stats;
  const month = formatCalendar(stats.month, 'month');
  return (
    <Section title={t('stats.month', { month })}>
      <Card>
        <Figures
          bare
          items={[
            { label: t('stats.books'), value: shown(booksRead) },
            { label: t('stats.pages'), value: shown(pagesRead) },
            { label: t('stats.hours'), value: shown(minutesRead && minutesRead / 60) },
          ]}
        />
      </Card>
      {[booksRead, pagesRead, minutesRead].includes(null) && (
        <Text variant="small" tone="muted">
          {t('stats.dash', { count: PEOPLE_LIMITS.group })}
        </Text>
      )}
    </Section>
  );
}
