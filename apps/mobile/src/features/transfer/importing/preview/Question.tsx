import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { RowText } from '@/components/text/RowText';
import { makeStyles } from '@/theme';

interface Props<Answer> {
  title: string;
  message: string;
  answers: readonly { value: Answer; label: string }[];
  answer: Answer | undefined;
  onAnswer: (answer: Answer) => void;
}

/** Something that only the reader can tell about a file. It stays, so the answer can be changed. */
export function Question<Answer extends string>(props: Props<Answer>): ReactElement {
  const { title, message, answers, answer, onAnswer } = props;
  const styles = useStyles();
  return (
    <Card tone={answer ? undefined : 'warning'} style={styles.card}>
      <View style={styles.words}>
        <RowText label={title} description={message} />
      </View>
      <ChipRow wrap label={title}>
        {answers.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={value === answer}
            onPress={() => onAnswer(value)}
          />
        ))}
      </ChipRow>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { gap: space.xs, paddingBottom: space.sm },
  words: { flexDirection: 'row' },
}));
