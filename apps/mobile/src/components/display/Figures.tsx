import { BAR_TITLE_SCALE, TIGHT_TEXT_SCALE } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Meta } from '../text/Meta';
import { Text } from '../text/Text';

/** The most characters that fit a third of a small phone in the larger type. */
const MAX_LARGE_VALUE_LENGTH = 7;

interface Props {
  items: readonly { label: string; value: string | number }[];
  /** Leaves out the lines above and below, as inside a Card. */
  bare?: boolean;
}

/** Up to four figures across, between hairlines. */
export function Figures({ items, bare }: Props): ReactElement {
  const styles = useStyles();
  const crowded =
    items.length > 3 || items.some(({ value }) => String(value).length > MAX_LARGE_VALUE_LENGTH);
  return (
    <View style={[styles.row, !bare && styles.ruled]}>
      {items.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.figure, index > 0 && styles.divided]}>
          <Text
            variant={crowded ? 'heading' : 'title'}
            align="center"
            maxFontSizeMultiplier={crowded ? TIGHT_TEXT_SCALE : BAR_TITLE_SCALE}
          >
            {value}
          </Text>
          <Meta parts={label} align="center" maxFontSizeMultiplier={TIGHT_TEXT_SCALE} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  row: { flexDirection: 'row' },
  ruled: {
    paddingVertical: space.control,
    borderTopWidth: size.border,
    borderBottomWidth: size.border,
    borderColor: colors.border,
  },
  figure: { flex: 1, gap: space.xs, paddingHorizontal: space.xxs },
  divided: { borderLeftWidth: size.border, borderColor: colors.border },
}));
