import type { ToneName } from '@rafta/tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from '../text/Icon';
import { IconTile } from '../text/IconTile';
import { Meta, type MetaParts } from '../text/Meta';
import { Tappable } from '../controls/Tappable';
import { Text } from '../text/Text';

interface Props {
  title: string;
  onPress: () => unknown;
  /** Lines under the title. Empty ones are left out. */
  details?: readonly string[];
  meta?: MetaParts;
  icon?: LucideIcon;
  tone?: ToneName;
  /** Takes the icon tile's place. */
  leading?: ReactNode;
  /** Takes the chevron's place. It lies beside the row's control, so it may be a button. */
  trailing?: ReactNode;
  /** The accent row that ends a list and adds to it. */
  create?: boolean;
  /** For a title whose end matters most, and so is never cut short. */
  wholeTitle?: boolean;
  /** Grows to its cell's height in a SpreadList. */
  fill?: boolean;
  disabled?: boolean;
}

/** A row for something that holds other things. */
export function ContainerRow({
  title,
  onPress,
  details = [],
  meta,
  icon,
  tone,
  leading,
  trailing,
  create,
  wholeTitle,
  fill,
  ...control
}: Props): ReactElement {
  const { size } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.row, !create && styles.ruled, fill && styles.fill]}>
      <Tappable onPress={() => onPress()} style={styles.control} {...control}>
        {leading ?? (icon && <IconTile icon={icon} tone={create ? 'accent' : tone} />)}
        <View style={styles.words}>
          <Text
            variant="bodyStrong"
            tone={create ? 'accent' : 'default'}
            numberOfLines={wholeTitle ? undefined : 2}
          >
            {title}
          </Text>
          {details.filter(Boolean).map((line) => (
            <Text key={line} variant="small" tone="muted" numberOfLines={2}>
              {line}
            </Text>
          ))}
          {meta ? <Meta parts={meta} numberOfLines={2} /> : null}
        </View>
        {!create && !trailing && <Icon icon={ChevronRight} size={size.iconSmall} />}
      </Tappable>
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fill: { flexGrow: 1 },
  ruled: { borderBottomWidth: size.border, borderColor: colors.border },
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.control,
    paddingVertical: space.md,
    borderRadius: radius.md,
  },
  words: { flex: 1, gap: space.xxs },
}));
