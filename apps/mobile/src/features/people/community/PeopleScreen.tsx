import type { ComponentProps, ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useNavigation } from '@/lib/navigation';
import { RulesButton } from './RulesButton';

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
      header={<TopBar title={title} meta={meta} actions={buttons} onBack={goBack} />}
      {...screen}
    />
  );
}
