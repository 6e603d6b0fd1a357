import type { Nudge, Spot } from '@rafta/logic/room';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { formatPercent } from '@/i18n/format';

export const NUDGE_ICONS: [Nudge, LucideIcon][] = [
  ['left', ArrowLeft],
  ['back', ArrowUp],
  ['forward', ArrowDown],
  ['right', ArrowRight],
];

export const describeSpot = (t: TFunction<'room'>, { x, depth }: Spot): string =>
  t('spot', { across: formatPercent(x), back: formatPercent(depth) });
