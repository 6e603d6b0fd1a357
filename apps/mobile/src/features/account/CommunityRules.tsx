import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { SettingsItem } from '@/components/lists/SettingsItem';

const RULES = [
  ['respect', HeartHandshake],
  ['honesty', UserRound],
  ['privacy', EyeOff],
  ['content', BookOpen],
  ['moderation', Flag],
] as const;

export function CommunityRules(): ReactElement {
  const { t } = useTranslation('rules');
  return (
    <SettingsGroup>
      {RULES.map(([rule, icon]) => (
        <SettingsItem
          key={rule}
          icon={icon}
          tone="accent"
          label={t(`${rule}.title`)}
          description={t(`${rule}.text`)}
        />
      ))}
    </SettingsGroup>
  );
}
