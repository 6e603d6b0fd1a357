import type { Circle } from '@rafta/types/endpoints/circles';
import type { ReactElement } from 'react';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { useServerToggle } from '../community/useServerToggle';
import { setShared, type SharedItem } from './setShared';

interface Props extends Omit<SharedItem, 'circleId'> {
  circle: Circle;
  label: string;
  description: string;
}

export function ShareSwitch({ circle, kind, itemId, ...words }: Props): ReactElement {
  const toggle = useServerToggle(circle.sharedByMe[kind].includes(itemId), (shared) =>
    setShared({ circleId: circle.id, kind, itemId }, shared),
  );
  return <SettingsItem {...words} toggle={toggle} />;
}
