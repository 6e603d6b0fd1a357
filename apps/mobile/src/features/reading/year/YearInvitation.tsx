import { monthAfter } from '@rafta/logic/dates';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Icon } from '@/components/text/Icon';
import { IconTile } from '@/components/text/IconTile';
import { RowText } from '@/components/text/RowText';
import { useNavigation } from '@/lib/navigation';
import { useToday } from '@/state/today';
import { useSummaryYears } from '../useReading';

/** Shown in December and January, while the summary is news. */
export function YearInvitation(): ReactElement | null {
  const { t } = useTranslation('year');
  const navigation = useNavigation();
  const { date } = useToday();
  const [year] = useSummaryYears();
  if (!year || !monthAfter(date, -1).startsWith(year)) return null;
  return (
    <Card
      tone="accent"
      onPress={() => navigation.navigate('YearInReading', { year })}
      style={styles.card}
    >
      <IconTile icon={PartyPopper} tone="accent" />
      <RowText label={t('ready', { year })} description={t('readyMessage')} />
      <Icon icon={ChevronRight} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center' } });
