import type { Ranked } from '@rafta/types/endpoints/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Meta } from '@/components/text/Meta';
import { Text } from '@/components/text/Text';
import { makeStyles } from '@/theme';

/** Bars lie under the names, which are too long to stand beside them on a phone. */
export function AuthorChart({ authors }: { authors: Ranked[] }): ReactElement {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const most = authors[0]?.readers ?? 1;
  return (
    <Card style={styles.chart}>
      {authors.map(({ name, readers }) => (
        <View key={name} accessible style={styles.author}>
          <View style={styles.words}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <Meta parts={t('readers', { count: readers })} />
          </View>
          <View
            style={[
              styles.bar,
              readers === most && styles.leading,
              { width: `${(100 * readers) / most}%` },
            ]}
          />
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ accent, radius, space }) => ({
  chart: { gap: space.md },
  author: { gap: space.xs },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  name: { flex: 1 },
  bar: { height: space.inline, borderRadius: radius.round, backgroundColor: accent.line },
  leading: { backgroundColor: accent.solid },
}));
