import { keepRoomsApart, planRoomJoin } from '@rafta/logic/home';
import { countBooksIn, orderedBookcases } from '@rafta/logic/shelving';
import type { Revision } from '@rafta/logic/undo';
import type { Bookcase, Room } from '@rafta/types';
import { compact } from 'es-toolkit';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BusyButton } from '@/components/controls/BusyButton';
import { Card } from '@/components/layout/Card';
import { Cluster } from '@/components/layout/Cluster';
import { ContainerRow } from '@/components/lists/ContainerRow';
import { Text } from '@/components/text/Text';
import { useNavigation } from '@/lib/navigation';
import { useIsLocked } from '@/state/plan';
import { holdRedraws, useLibrary } from '@/state/records';
import { save } from '@/state/save';
import { offerUndo, saveWithUndo } from '@/state/undo';

const namesOf = (bookcases: readonly Bookcase[]): string =>
  bookcases.map(({ name }) => name).join(', ');

export function TwinRoomsCard({ rooms }: { rooms: [Room, Room] }): ReactElement {
  const { t } = useTranslation('combine', { keyPrefix: 'rooms' });
  const { navigate } = useNavigation();
  const library = useLibrary();
  const { joined, sideBySide, steps } = planRoomJoin(library, rooms, useIsLocked());
  const outcome = compact([
    joined.length > 0 && t('joined', { names: namesOf(joined) }),
    sideBySide.length > 0 && t('sideBySide', { names: namesOf(sideBySide) }),
  ]);

  async function join(): Promise<void> {
    const revisions: Revision[] = [];
    const redraw = holdRedraws();
    let saved = true;
    for (const step of steps) saved = saved && (await save(step, revisions));
    redraw();
    if (saved) offerUndo(t('done'), revisions);
  }
  const keepApart = (): Promise<boolean> =>
    saveWithUndo(t('keptApart'), () => keepRoomsApart(rooms));

  return (
    <Card testID="twin-rooms">
      <View>
        {rooms.map(({ id, name }) => (
          <ContainerRow
            key={id}
            icon={DoorOpen}
            title={name}
            details={[namesOf(orderedBookcases(library, id)) || t('empty')]}
            meta={t('contents', { count: countBooksIn(library, 'room', id) })}
            onPress={() => navigate('Room', { roomId: id })}
          />
        ))}
      </View>
      <Text variant="small" tone="muted">
        {outcome.join(' ') || t('noneJoined')}
      </Text>
      <Cluster>
        <BusyButton compact variant="tinted" label={t('join')} onPress={join} />
        <BusyButton compact variant="bare" label={t('apart')} onPress={keepApart} />
      </Cluster>
    </Card>
  );
}
