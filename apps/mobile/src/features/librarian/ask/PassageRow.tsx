import type { Passage } from '@rafta/types/endpoints/librarian';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meta } from '@/components/text/Meta';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { Tick } from '@/components/controls/Tick';
import { makeStyles } from '@/theme';
import { passageSource } from '../PayloadItems';

interface Props {
  passage: Passage;
  onPress: () => void;
  /** Makes it a checkbox. */
  checked?: boolean;
  leading?: ReactNode;
}

export function PassageRow({ passage, onPress, checked, leading }: Props): ReactElement {
  const { t } = useTranslation('librarian');
  const styles = useStyles();
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={onPress}
      style={styles.card}
    >
      {checked === undefined ? leading : <Tick checked={checked} />}
      <View style={styles.words}>
        <Text numberOfLines={3}>{passage.text}</Text>
        <Meta parts={[{ name: passageSource(t, passage) }]} numberOfLines={2} />
      </View>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.control,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: space.inline },
}));
