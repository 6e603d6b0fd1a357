import type { BookFilter } from '@rafta/logic/books';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { makeStyles } from '@/theme';

export interface LeadsToBooks {
  onShowBooks: (filter: BookFilter) => void;
}

interface Props {
  title: string;
  /** What the chart cannot show, such as how many books lack its value. */
  note?: string | false;
  children?: ReactNode;
}

export function ChartCard({ title, note, children }: Props): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {children}
        {note ? (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        ) : null}
      </Card>
    </Section>
  );
}

export function Headline({ figure, label }: { figure: string; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.headline}>
      <Text variant="title">{figure}</Text>
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
}));
