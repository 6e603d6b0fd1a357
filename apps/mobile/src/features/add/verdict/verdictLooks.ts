import type { VerdictKind } from '@rafta/logic/collection';
import type { ToneName } from '@rafta/tokens';
import type { LucideIcon } from 'lucide-react-native';
import BookCopy from 'lucide-react-native/icons/book-copy';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Sparkles from 'lucide-react-native/icons/sparkles';

export const VERDICT_LOOKS: Record<VerdictKind, { tone: ToneName; icon: LucideIcon }> = {
  thisEdition: { tone: 'success', icon: Check },
  sameWork: { tone: 'success', icon: Check },
  otherEdition: { tone: 'warning', icon: BookCopy },
  otherTranslation: { tone: 'warning', icon: Languages },
  sameTitle: { tone: 'warning', icon: BookCopy },
  similarTitle: { tone: 'warning', icon: BookCopy },
  wished: { tone: 'want', icon: Heart },
  missingVolume: { tone: 'want', icon: Layers },
  onceOwned: { tone: 'neutral', icon: Clock },
  notOwned: { tone: 'neutral', icon: BookOpen },
  unknown: { tone: 'neutral', icon: ScanBarcode },
  new: { tone: 'reading', icon: Sparkles },
};
