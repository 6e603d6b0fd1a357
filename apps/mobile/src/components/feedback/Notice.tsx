import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import type { Action } from '../controls/Button';
import { Icon } from '../text/Icon';
import { Tappable } from '../controls/Tappable';
import { Text } from '../text/Text';
import { TONE_ICONS } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: LucideIcon;
  action?: Omit<Action, 'icon'>;
  style?: StyleProp<ViewStyle>;
}

/** A message that stays in the page for as long as it is true. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  style,
}: Props): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { line, text, tint } = theme.tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint, borderColor: line }, style]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} size={theme.size.iconMedium} color={text} />
      <View style={styles.words}>
        {title ? (
          <Text variant="small" style={styles.strong}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {action && (
          <Tappable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="small" tone={tone === 'neutral' ? 'accent' : tone} style={styles.strong}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ fonts, radius, size, space }) => ({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.control,
    borderRadius: radius.md,
    borderWidth: size.border,
  },
  words: { flex: 1, gap: space.xxs },
  strong: { fontFamily: fonts.textStrong },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -space.inline,
    marginBottom: -space.md,
  },
}));
