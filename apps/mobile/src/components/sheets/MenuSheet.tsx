import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { Icon } from '../text/Icon';
import { IconTile } from '../text/IconTile';
import { RowText } from '../text/RowText';
import { Sheet, type SheetProps } from './Sheet';
import { Tappable } from '../controls/Tappable';

export interface MenuItem {
  label: string;
  /** Runs just after `onClose`, so it may open another sheet. */
  onPress: () => unknown;
  description?: string;
  icon?: LucideIcon;
  /** Set on every item of a menu that picks one. */
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

interface Props extends Pick<SheetProps, 'visible' | 'onClose' | 'onHidden' | 'title' | 'message'> {
  items: readonly MenuItem[];
}

export function MenuSheet({ items, ...sheet }: Props): ReactElement {
  const { accent } = useTheme();
  const styles = useStyles();
  return (
    <Sheet {...sheet}>
      <View>
        {items.map(
          ({ label, description, icon, selected, destructive, disabled, onPress }, index) => {
            const tone = destructive ? 'danger' : selected ? 'accent' : undefined;
            return (
              <Tappable
                key={index}
                role={selected === undefined ? 'button' : 'radio'}
                aria-checked={selected}
                disabled={disabled}
                onPress={() => {
                  sheet.onClose();
                  onPress();
                }}
                style={styles.item}
              >
                {icon && <IconTile icon={icon} size="small" tone={tone} />}
                <RowText label={label} description={description} tone={tone} />
                {selected && <Icon icon={Check} color={accent.text} />}
              </Tappable>
            );
          },
        )}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ radius, size, space }) => ({
  item: {
    minHeight: size.control + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
}));
