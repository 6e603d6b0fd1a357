import type { FindingKind } from '@rafta/logic/checking';
import type { ToneName } from '@rafta/tokens';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import Layers2 from 'lucide-react-native/icons/layers-2';
import Plus from 'lucide-react-native/icons/plus';

export const FINDING_LOOKS: Record<FindingKind, { tone: ToneName; icon: LucideIcon }> = {
  inPlace: { tone: 'success', icon: Check },
  moved: { tone: 'warning', icon: ArrowRightLeft },
  otherShelf: { tone: 'want', icon: ArrowDownToLine },
  unplaced: { tone: 'reading', icon: Inbox },
  otherRow: { tone: 'neutral', icon: Layers2 },
  unknown: { tone: 'neutral', icon: Plus },
};
