import type { PageField } from '@rafta/logic/collection';
import type { LucideIcon } from 'lucide-react-native';
import Feather from 'lucide-react-native/icons/feather';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import Stamp from 'lucide-react-native/icons/stamp';

export const FIELD_ICONS: Record<PageField, LucideIcon> = {
  series: Layers,
  authors: Feather,
  translators: Languages,
  publisher: Stamp,
};
