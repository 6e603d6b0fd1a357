import { currentBooks, yearProgress, type YearProgress } from '@rafta/logic/reading';
import Target from 'lucide-react-native/icons/target';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { Text } from '@/components/text/Text';
import { Pill } from '@/components/display/Pill';
import { makeStyles } from '@/theme';
import { useEditor } from '../useEditor';
import { useReading, type Reading } from '../useReading';
import { GoalShelf } from './GoalShelf';
import { YearCard } from './YearCard';
import { YearGoalSheet } from './YearGoalSheet';

/** This year's goal on the Reading tab, or one row that invites it. */
export function YearGoal({ library, today }: Reading): ReactElement {
  const { t } = useTranslation('yearGoal');
  const { subject, opening, sheet, open } = useEditor<{ goal: YearProgress | null }>();
  const year = Number(today.date.slice(0, 4));
  const progress = useMemo(() => yearProgress(library, year, today), [library, year, today]);
  const edit = (): void => open({ goal: progress });
  return (
    <>
      {progress ? (
        <Section title={t('title', { year })} action={{ label: t('change'), onPress: edit }}>
          <Card>
            <GoalFigures {...progress} showsPace />
            <GoalShelf progress={progress} underWay={currentBooks(library)} maxShelves={2} />
          </Card>
        </Section>
      ) : (
        <SettingsGroup>
          <SettingsItem
            icon={Target}
            tone="accent"
            label={t('set', { year })}
            description={t('invitation')}
            onPress={edit}
          />
        </SettingsGroup>
      )}
      {subject && <YearGoalSheet key={opening} year={year} {...subject} {...sheet} />}
    </>
  );
}

/** The goal among a year's cards. */
export function GoalCard({ year }: { year: string }): ReactElement | null {
  const { library, today } = useReading();
  const progress = useMemo(
    () => yearProgress(library, Number(year), today),
    [library, year, today],
  );
  if (!progress) return null;
  return (
    <YearCard kind="goal" year={year}>
      <GoalFigures {...progress} showsPace={today.date.startsWith(year)} />
      <GoalShelf progress={progress} maxShelves={3} />
    </YearCard>
  );
}

function GoalFigures({
  done,
  target,
  unit,
  ahead,
  showsPace,
}: YearProgress & { showsPace: boolean }): ReactElement {
  const { t } = useTranslation('yearGoal');
  const styles = useStyles();
  const pace =
    ahead === 0 ? t('onTrack') : t(ahead > 0 ? 'ahead' : 'behind', { count: Math.abs(ahead) });
  return (
    <View accessible style={styles.figures}>
      <Text variant="title">
        {t('progress', { done, target })} <Text>{t(`unit.${unit}`, { count: target })}</Text>
      </Text>
      <View>
        {done >= target ? (
          <Pill tone="success" label={t('reached')} />
        ) : (
          showsPace && <Pill tone={ahead < 0 ? 'neutral' : 'success'} label={pace} />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
}));
