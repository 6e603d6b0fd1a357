import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { useNavigation } from '@/lib/navigation';

export function RulesButton(): ReactElement {
  const { t } = useTranslation('community');
  const { navigate } = useNavigation();
  return <IconButton icon={Scale} label={t('rules')} onPress={() => navigate('CommunityRules')} />;
}
