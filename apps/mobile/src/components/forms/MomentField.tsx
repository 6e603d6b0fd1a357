import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { MomentInput } from '@/device/MomentInput';
import type { MomentInputProps } from '@/device/momentInputProps';
import { makeStyles, useTheme } from '@/theme';
import { FieldFrame } from './FieldFrame';
import { Icon } from '../text/Icon';
import { IconButton } from '../controls/IconButton';
import { Text } from '../text/Text';

export interface MomentFieldProps extends Omit<MomentInputProps, 'mode' | 'children'> {
  /** Shown while there is no value. */
  placeholder?: string;
  /** Gives the field a button that empties it. */
  onClear?: () => void;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface Props extends MomentFieldProps, Pick<MomentInputProps, 'mode'> {
  icon: LucideIcon;
  format: (value: string) => string;
}

/** What DateField and TimeField share: a field's look around the system's picker. */
export function MomentField({
  icon,
  format,
  placeholder,
  onClear,
  error,
  style,
  ...input
}: Props): ReactElement {
  const { t } = useTranslation('common');
  const { size } = useTheme();
  const styles = useStyles();
  const { label, value } = input;
  return (
    <FieldFrame label={label} error={error} style={style}>
      {() => (
        <View>
          <MomentInput {...input}>
            {(active) => (
              <View
                style={[
                  styles.box,
                  onClear && styles.clearable,
                  active && styles.active,
                  Boolean(error) && styles.invalid,
                ]}
              >
                <Icon icon={icon} size={size.iconMedium} />
                <Text variant="input" tone={value ? 'default' : 'muted'} style={styles.value}>
                  {value ? format(value) : placeholder}
                </Text>
              </View>
            )}
          </MomentInput>
          {onClear && value ? (
            <IconButton
              icon={X}
              variant="bare"
              label={`${t('clear')}: ${label}`}
              onPress={onClear}
              style={styles.clear}
            />
          ) : null}
        </View>
      )}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size, space, tones }) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.control,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: size.border,
    borderRadius: radius.md,
  },
  clearable: { paddingRight: size.touch },
  active: { borderColor: accent.text },
  invalid: { borderColor: tones.danger.text },
  value: { flex: 1 },
  clear: { position: 'absolute', top: (size.control - size.touch) / 2, right: 0 },
}));
