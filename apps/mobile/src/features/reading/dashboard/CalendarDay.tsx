import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Tappable } from '@/components/controls/Tappable';
import { useFormat } from '@/i18n/useFormat';
import { useNavigation } from '@/lib/navigation';
import { DayDisc } from './DayDisc';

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
