import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Handshake from 'lucide-react-native/icons/handshake';
import LibraryBig from 'lucide-react-native/icons/library-big';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';

const TERMS = [
  {
    side: 'shared',
    tone: 'accent',
    items: [
      ['books', LibraryBig],
      ['loans', Handshake],
    ],
  },
  {
    side: 'private',
    tone: 'neutral',
    items: [
      ['reading', BookOpen],
      ['writing', NotebookPen],
      ['hidden', EyeOff],
    ],
  },
] as const;

/** What housemates see of a reader's library, and what they never do. */
export function SharingTerms(): ReactElement[] {
  const { t } = useTranslation('household', { keyPrefix: 'terms' });
  return TERMS.map(({ side, tone, items }) => (
    <SettingsGroup key={side} title={t(side)}>
      {items.map(([key, icon]) => (
        <SettingsItem
          key={key}
          icon={icon}
          tone={tone}
          label={t(`${key}.label`)}
          description={t(`${key}.text`)}
        />
      ))}
    </SettingsGroup>
  ));
}
