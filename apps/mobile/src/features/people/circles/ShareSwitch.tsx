import type { RequestOf } from '@rafta/types';
import { share, unshare, type Circle } from '@rafta/types/endpoints/circles';
import type { ReactElement } from 'react';
import { SettingsItem } from '@/components/lists/SettingsItem';
import { syncNow, useSyncStatus } from '@/state/syncStatus';
import { mutatePeople } from '../peopleQueries';
import { useServerToggle } from '../useServerToggle';

type SharedItem = RequestOf<typeof share>['params'];

export async function setShared(params: SharedItem, shared: boolean): Promise<void> {
  // The server can share only what it has, and the book may have been added a moment ago.
  if (shared && useSyncStatus.getState().waiting > 0) await syncNow();
  await mutatePeople(shared ? share : unshare, { params });
}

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
