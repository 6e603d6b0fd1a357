import Scale from 'lucide-react-native/icons/scale';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/controls/IconButton';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useNavigation } from '@/lib/navigation';
import { PullToRefresh } from './PullToRefresh';

type Props = Pick<ComponentProps<typeof TopBar>, 'title' | 'meta' | 'actions'> &
  Pick<ComponentProps<typeof Screen>, 'scroll' | 'width' | 'footer' | 'children'>;

/** A screen on which other readers appear, so the community rules are always in its bar. */
export function PeopleScreen({ title, meta, actions, ...screen }: Props): ReactElement {
  const { goBack } = useNavigation();
  const buttons = (
    <>
      <RulesButton />
      {actions}
    </>
  );
  return (
    <Screen
      width="readable"
      refreshControl={<PullToRefresh />}
      header={<TopBar title={title} meta={meta} actions={buttons} onBack={goBack} />}
      {...screen}
    />
  );
}

export function RulesButton(): ReactElement {
  const { t } = useTranslation('community');
  const { navigate } = useNavigation();
  return <IconButton icon={Scale} label={t('rules')} onPress={() => navigate('CommunityRules')} />;
}
