import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/controls/IconButton';
import { Meta } from '@/components/text/Meta';
import { Tappable } from '@/components/controls/Tappable';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { useRow } from '@/state/records';
import { useTimer } from '@/state/timer';
import { makeStyles, useTheme } from '@/theme';
import { BookCover } from '@/entities/book/BookCover';
import { TimerDigits } from './TimerDigits';
import { askToStop, usePauseAction } from './timing';

/** Keeps a timer within reach at the foot of every tab. */
export function TimerBar({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation('timer');
  const styles = useStyles();
  const navigation = useNavigation();
  const timer = useTimer((state) => state.timer);
  const book = useRow('book', timer?.bookId);
  const pause = usePauseAction(timer);
  const { size } = useTheme();
  if (!timer) return null;

  const title = book?.title ?? timer.title;
  const running = timer.runningSince !== null;
  return (
    <View style={[styles.bar, style]}>
      <Tappable
        label={t('open')}
        onPress={() => navigation.navigate('Timer')}
        style={styles.summary}
      >
        {book && <BookCover plain book={book} width={size.iconLarge} />}
        <View style={styles.words}>
          <Text variant="smallStrong" numberOfLines={1}>
            {title}
          </Text>
          <Meta parts={t(running ? 'running' : 'paused')} numberOfLines={1} />
        </View>
        <TimerDigits timer={timer} variant="heading" tone={running ? 'accent' : 'muted'} />
      </Tappable>
      <IconButton {...pause} />
      <IconButton
        icon={Square}
        variant="solid"
        label={t('stopTimer')}
        onPress={askToStop}
        style={styles.stop}
      />
    </View>
  );
}

const useStyles = makeStyles(({ accent, colors, size, space }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: size.border,
    borderColor: accent.line,
    backgroundColor: colors.card,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingLeft: space.xl,
    outlineOffset: -size.focusRing,
  },
  words: { flex: 1 },
  stop: { marginRight: space.lg },
}));
