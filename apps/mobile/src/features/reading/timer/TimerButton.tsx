import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/text/Icon';
import { IconButton } from '@/components/controls/IconButton';
import { Tappable } from '@/components/controls/Tappable';
import { useIsLocked } from '@/state/plan';
import { useTimer } from '@/state/timer';
import { makeStyles, useTheme } from '@/theme';
import { TimerDigits } from './TimerDigits';
import { askToStop, timeBook, usePauseAction } from './timing';

interface Props {
  bookId: string;
  /** What stopping offers as the page. */
  suggestedPage?: number;
}

/** Starts, shows and stops a book's timer from a bar, without leaving the screen. */
export function TimerButton({ bookId, suggestedPage }: Props): ReactElement | null {
  const { t } = useTranslation('timer');
  const { accent, size } = useTheme();
  const styles = useStyles();
  const timer = useTimer((state) => state.timer);
  const locked = useIsLocked()(bookId);
  const resume = usePauseAction(timer);

  if (timer?.bookId !== bookId) {
    return locked ? null : (
      <IconButton icon={Timer} label={t('start')} onPress={() => timeBook(bookId)} />
    );
  }
  return (
    <View style={styles.controls}>
      {timer.runningSince === null && <IconButton {...resume} />}
      <Tappable
        label={t('stopTimer')}
        onPress={() => void askToStop({ suggestedPage })}
        style={styles.controls}
      >
        <View style={[styles.controls, styles.face]}>
          <Icon icon={Square} size={size.iconTiny} color={accent.text} fill={accent.text} />
          <TimerDigits timer={timer} variant="number" tone="accent" />
        </View>
      </Tappable>
    </View>
  );
}

const useStyles = makeStyles(({ accent, radius, size, space }) => ({
  controls: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.round },
  face: {
    minHeight: size.circle,
    gap: space.inline,
    paddingHorizontal: space.md,
    borderWidth: size.border,
    borderColor: accent.line,
    backgroundColor: accent.tint,
  },
}));
