import Flame from 'lucide-react-native/icons/flame';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/text/Icon';
import { ProgressRing } from '@/components/display/Progress';
import { Section } from '@/components/layout/Section';
import { Text } from '@/components/text/Text';
import { makeStyles, useTheme } from '@/theme';
import { GoalSheet } from '../GoalSheet';
import { useBestStreak, useGoalProgress } from '../useReading';

export function TodayCard(): ReactElement {
  const { t } = useTranslation('reading');
  const { size, tones } = useTheme();
  const styles = useStyles();
  const [changing, setChanging] = useState(false);
  const { minutes, dailyMinutes, met, streakDays } = useGoalProgress();
  const best = useBestStreak();
  const ember = streakDays > 0 ? { color: tones.paused.text, fill: tones.paused.tint } : undefined;
  return (
    <Section
      title={t('goal.today')}
      action={{ label: t('goal.change'), onPress: () => setChanging(true) }}
    >
      <Card style={styles.card}>
        <Dial
          title={met ? t('goal.met') : t('goal.toGo', { count: dailyMinutes - minutes })}
          detail={t('goal.progress', { minutes, goal: dailyMinutes })}
        >
          <ProgressRing
            value={minutes / dailyMinutes}
            label={t('goal.title')}
            tone={met ? 'success' : 'accent'}
          >
            <Text variant="title" allowFontScaling={false}>
              {minutes}
            </Text>
          </ProgressRing>
        </Dial>
        <View style={styles.rule} />
        <Dial
          title={streakDays > 0 ? t('goal.streakDays', { count: streakDays }) : t('goal.noStreak')}
          detail={
            best > 0 ? t('goal.best', { days: t('days', { count: best }) }) : t('goal.howToStart')
          }
        >
          <ProgressRing value={best && streakDays / best} label={t('goal.streak')} tone="paused">
            <Icon icon={Flame} size={size.iconLarge} {...ember} />
          </ProgressRing>
        </Dial>
      </Card>
      <GoalSheet visible={changing} onClose={() => setChanging(false)} />
    </Section>
  );
}

function Dial({
  title,
  detail,
  children,
}: {
  title: string;
  detail: string;
  children: ReactElement;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.dial}>
      {children}
      <Text variant="bodyStrong" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="small" tone="muted" align="center">
        {detail}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  card: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.sm },
  rule: { width: size.border, backgroundColor: colors.border },
  dial: { flex: 1, alignItems: 'center' },
  title: { marginTop: space.md },
}));
