import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { DateTimeInput, type DateTimeInputProps } from '@/device/DateTimeInput';
import { useFormat } from '@/i18n/useFormat';
import { makeStyles, useTheme } from '@/theme';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { FieldFrame } from './FieldFrame';

interface DateTimeFieldProps extends Omit<DateTimeInputProps, 'mode' | 'children'> {
  /** Shown while there is no value. */
  placeholder?: string;
  /** Gives the field a button that empties it. */
  onClear?: () => void;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface Props extends DateTimeFieldProps, Pick<DateTimeInputProps, 'mode'> {
  icon: LucideIcon;
  format: (value: string) => string;
}

/** What DateField and TimeField share: a field's look around the system's picker. */
export function DateTimeField({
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
          <DateTimeInput {...input}>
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
          </DateTimeInput>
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

/** A date, as "2027-01-07". Typing can get past `min` and `max`, so check them on saving. */
export function DateField(props: DateTimeFieldProps): ReactElement {
  const { formatDate } = useFormat();
  return <DateTimeField mode="date" icon={Calendar} format={formatDate} {...props} />;
}

/** A time of day, as "21:30". */
export function TimeField(props: Omit<DateTimeFieldProps, 'min' | 'max'>): ReactElement {
  return <DateTimeField mode="time" icon={Clock} format={String} {...props} />;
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
