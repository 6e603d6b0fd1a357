import type { ToneName } from '@rafta/tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from '../text/Icon';
import { IconTile } from '../text/IconTile';
import { RowText } from '../text/RowText';
import { Switch } from '../controls/Switch';
import { Tappable } from '../controls/Tappable';
import { Text } from '../text/Text';

interface Props {
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Colours the tile; `danger` colours the label too. */
  tone?: ToneName;
  /** The current choice, at the right. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => unknown;
  /** Makes the whole row a switch. */
  toggle?: { checked: boolean; onChange: (checked: boolean) => unknown };
  disabled?: boolean;
  /** Controls under the row, such as a Segmented. */
  children?: ReactNode;
}

export function SettingsItem({ children, ...row }: Props): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Row {...row} />
      {children ? <View style={styles.below}>{children}</View> : null}
    </>
  );
}

function Row({
  label,
  description,
  icon,
  tone,
  value,
  trailing,
  onPress,
  toggle,
  ...control
}: Omit<Props, 'children'>): ReactElement {
  const { size } = useTheme();
  const styles = useStyles();
  const tile = icon && <IconTile icon={icon} size="small" tone={tone} />;
  if (toggle)
    return (
      <Switch
        label={label}
        description={description}
        leading={tile}
        style={styles.row}
        {...toggle}
        {...control}
      />
    );

  const content = (
    <>
      {tile}
      <RowText
        label={label}
        description={description}
        tone={tone === 'danger' ? tone : undefined}
      />
      {value ? (
        <Text variant="small" tone="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} style={styles.row} {...control}>
      {content}
      {tone !== 'danger' && <Icon icon={ChevronRight} size={size.iconSmall} />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  row: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.control,
    borderRadius: radius.md,
    outlineOffset: -size.focusRing,
  },
  value: { maxWidth: '45%' },
  below: { gap: space.md, paddingHorizontal: space.control, paddingBottom: space.control },
}));
