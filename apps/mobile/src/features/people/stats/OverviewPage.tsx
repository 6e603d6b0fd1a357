import { ACCENT_NAMES } from '@rafta/tokens';
import { PEOPLE_LIMITS } from '@rafta/types';
import { getStats, type CommunityStats } from '@rafta/types/endpoints/community';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndpoint } from '@/api/queries';
import { Figures } from '@/components/display/Figures';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { Card } from '@/components/layout/Card';
import { Column, Columns } from '@/components/layout/Columns';
import { Section } from '@/components/layout/Section';
import { TabPage } from '../TabPage';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { AuthorChart } from './AuthorChart';
import { ReportName } from './ReportName';
import { TopicChart } from './TopicChart';

const MAX_AUTHORS = 8;

/** As many topics as there are accent colours to tell them apart by. */
const limitToCharts = (stats: CommunityStats): CommunityStats => ({
  ...stats,
  topAuthors: stats.topAuthors.slice(0, MAX_AUTHORS),
  topTopics: stats.topTopics.slice(0, ACCENT_NAMES.length),
});

export function OverviewPage(): ReactElement {
  const query = useEndpoint(getStats, {}, { select: limitToCharts });
  return (
    <TabPage>
      <QueryView query={query}>{(stats) => <Overview stats={stats} />}</QueryView>
      {query.data && <ReportName stats={query.data} offered={query.isSuccess} />}
    </TabPage>
  );
}

const count = PEOPLE_LIMITS.group;

function Overview({ stats }: { stats: CommunityStats }): ReactElement {
  const { t } = useTranslation('community');
  const { navigate } = useNavigation();
  if (stats.readers === null) {
    return (
      <EmptyState
        icon={ChartNoAxesColumn}
        title={t('stats.fewTitle')}
        message={t('stats.fewText', { count })}
        action={{ label: t('stats.fewAction'), onPress: () => navigate('Circles') }}
      />
    );
  }
  return (
    <>
      <MonthFigures stats={stats} />
      <Columns>
        {stats.topAuthors.length > 0 && (
          <Column>
            <Section title={t('stats.authors')}>
              <AuthorChart authors={stats.topAuthors} />
            </Section>
          </Column>
        )}
        {stats.topTopics.length > 0 && (
          <Column>
            <Section title={t('stats.topics')}>
              <TopicChart topics={stats.topTopics} />
            </Section>
          </Column>
        )}
      </Columns>
      <Text variant="small" tone="muted">
        {t('stats.note', { count })}
      </Text>
    </>
  );
}

function MonthFigures({ stats }: { stats: CommunityStats }): ReactElement {
  const { t } = useTranslation('community');
  const { formatCalendar, formatNumber } = useFormat();
  const { booksRead, pagesRead, minutesRead } = stats;
  const month = formatCalendar(stats.month, 'month');
  const formatFigure = (figure: number | null): string =>
    figure === null ? '—' : formatNumber(Math.round(figure));
  return (
    <Section title={t('stats.month', { month })}>
      <Card>
        <Figures
          bare
          items={[
            { label: t('stats.books'), value: formatFigure(booksRead) },
            { label: t('stats.pages'), value: formatFigure(pagesRead) },
            { label: t('stats.hours'), value: formatFigure(minutesRead && minutesRead / 60) },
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
