import type { ReadingTimer } from '@rafta/logic/reading';
import { BAR_TITLE_SCALE } from '@rafta/tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Meta } from '@/components/text/Meta';
import { Pill } from '@/components/display/Pill';
import { Text } from '@/components/text/Text';
import { useRow } from '@/state/records';
import { makeStyles, useLayout } from '@/theme';
import { BookCover } from '@/entities/book/BookCover';
import { useGoalProgress } from '../useReading';
import { TimerDigits } from './TimerDigits';

/** The cover's width as a share of the window's height, so that short phones need no scrolling. */
const COVER_SHARE = 0.19;

export function TimerFace({ timer }: { timer: ReadingTimer }): ReactElement {
  const { t } = useTranslation('timer');
  const styles = useStyles();
  const { height } = useLayout();
  const book = useRow('book', timer.bookId);
  const { minutes, dailyMinutes } = useGoalProgress();
  const running = timer.runningSince !== null;
  return (
    <View style={styles.face}>
      {book && <BookCover book={book} width={Math.round(height * COVER_SHARE)} />}
      <View style={styles.group}>
        <Text
          variant="title"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={BAR_TITLE_SCALE}
        >
          {book?.title ?? timer.title}
        </Text>
        <Meta
          parts={book?.authors.map((name) => ({ name })) ?? []}
          align="center"
          numberOfLines={1}
        />
      </View>
      <View style={styles.group}>
        <TimerDigits timer={timer} variant="colossal" tone={running ? 'default' : 'muted'} />
        <Pill label={t(running ? 'running' : 'paused')} tone={running ? 'accent' : 'neutral'} />
      </View>
      <Meta
        align="center"
        parts={[
          timer.fromPage > 0 && t('fromPage', { page: timer.fromPage }),
          minutes > 0 && t('earlier', { minutes }),
          t('goal', { minutes: dailyMinutes }),
        ]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xl },
  group: { maxWidth: '100%', alignItems: 'center', gap: space.xs },
}));
