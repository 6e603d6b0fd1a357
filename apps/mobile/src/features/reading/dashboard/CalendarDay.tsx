import { TIGHT_TEXT_SCALE } from '@rafta/tokens';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { makeStyles, useTheme } from '@/theme';

interface Props extends ComponentProps<typeof DayDisc> {
  date: string;
  seconds: number;
  disabled: boolean;
  style: StyleProp<ViewStyle>;
}

export function CalendarDay(props: Props): ReactElement {
  const { formatDate, formatTimeSpent } = useFormat();
  const { date, seconds, disabled, style, ...disc } = props;
  const { t } = useTranslation('reading');
  const navigation = useNavigation();
  const spent = `${formatDate(date)}, ${formatTimeSpent(seconds)}`;
  return (
    <Tappable
      label={disc.met ? `${spent}, ${t('goal.met')}` : spent}
      disabled={disabled}
      onPress={() => navigation.navigate('ReadingHistory', { date })}
      style={style}
    >
      <DayDisc {...disc} />
    </Tappable>
  );
}

interface DayDiscProps {
  number: number;
  met: boolean;
  read: boolean;
  isToday: boolean;
}

/** A day of the calendar: solid where the goal was met, tinted where there was some reading. */
function DayDisc({ number, met, read, isToday }: DayDiscProps): ReactElement {
  const { accent } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.disc, read && styles.read, met && styles.met, isToday && styles.today]}>
      <Text
        variant="number"
        tone={read ? 'accent' : 'muted'}
        maxFontSizeMultiplier={TIGHT_TEXT_SCALE}
        style={met && { color: accent.onSolid }}
      >
        {number}
      </Text>
    </View>
  );
}

export function DayKey({ kind, label }: { kind: 'met' | 'read'; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.key}>
      <View style={[styles.disc, styles.sample, styles[kind]]} />
      <Text variant="small" tone="muted">
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, radius, size, space }) => ({
  disc: {
    justifyContent: 'center',
    alignItems: 'center',
    width: size.circle,
    height: size.circle,
    borderWidth: size.border,
    borderColor: colors.clear,
    borderRadius: radius.round,
  },
  read: { backgroundColor: accent.tint, borderColor: accent.line },
  met: { backgroundColor: accent.solid, borderColor: accent.solid },
  today: { borderWidth: size.focusRing, borderColor: colors.text },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.inline },
  sample: { width: size.iconTiny, height: size.iconTiny },
}));
