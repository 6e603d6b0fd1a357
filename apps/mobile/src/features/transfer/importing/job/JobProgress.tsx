import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { ProgressRing } from '@/components/display/Progress';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/text/Text';
import { TopBar } from '@/components/layout/TopBar';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { makeStyles, useTheme } from '@/theme';
import { cancelJob, useImportJob, type Work } from './importJob';

export function JobProgress({ work }: { work: Work }): ReactElement {
  const { t } = useTranslation(['importing', 'common']);
  const navigation = useNavigation();
  const styles = useStyles();
  // Not at the foot, where a second tap on the button that began the work would land.
  const cancel = <Button label={t('common:cancel')} variant="muted" onPress={cancelJob} />;
  return (
    <Screen
      header={<TopBar title={t('title')} onBack={() => navigation.goBack()} />}
      contentStyle={styles.middle}
    >
      <Ring label={t(`job.${work}`)} />
      <Text role="heading" aria-level={2} variant="subtitle" align="center">
        {t(`job.${work}`)}
      </Text>
      {work !== 'undoing' && cancel}
    </Screen>
  );
}

function Ring({ label }: { label: string }): ReactElement {
  const { formatPercent } = useFormat();
  const { size } = useTheme();
  const progress = useImportJob((job) => job.progress);
  return (
    <ProgressRing value={progress} label={label} size={2 * size.ring}>
      <Text variant="title">{formatPercent(progress)}</Text>
    </ProgressRing>
  );
}

const useStyles = makeStyles(() => ({
  middle: { alignItems: 'center', justifyContent: 'center' },
}));
