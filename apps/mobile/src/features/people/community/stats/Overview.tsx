import { PEOPLE_LIMITS } from '@rafta/types';
import type { CommunityStats } from '@rafta/types/endpoints/community';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Columns } from '@/components/layout/Columns';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { AuthorChart } from './AuthorChart';
import { MonthFigures } from './MonthFigures';
import { TopicChart } from './TopicChart';

const count = PEOPLE_LIMITS.group;

export function Overview({ stats }: { stats: CommunityStats }): ReactElement {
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
