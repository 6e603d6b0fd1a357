import type { Room } from '@rafta/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Measured } from '@/components/layout/Measured';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useLibrary } from '@/state/records';
import { OptionsButton } from '../furniture/OptionsButton';
import { useFurnitureMenu } from '../furniture/useFurnitureMenu';
import { roomCounts } from '@/entities/shelf/placeNames';
import { BookcaseGrid, type RoomPreviewSlot } from './BookcaseGrid';

interface Props {
  room: Room;
  /** Drawn above the bookcases. */
  Preview: RoomPreviewSlot;
  /** Left out where the room stands beside the list of rooms. */
  onBack?: () => void;
}

export function RoomPane({ room: { id, name }, Preview, onBack }: Props): ReactElement {
  const { t } = useTranslation('shelf');
  const library = useLibrary();
  const menu = useFurnitureMenu();
  const header = (
    <TopBar
      title={name}
      meta={roomCounts(t, library, id)}
      onBack={onBack}
      actions={
        <OptionsButton piece={{ entity: 'room', id, name, onDeleted: onBack }} onMenu={menu.open} />
      }
    />
  );
  return (
    <Screen header={header} scroll={false}>
      <Measured>
        {(width) => <BookcaseGrid roomId={id} width={width} Preview={Preview} onMenu={menu.open} />}
      </Measured>
      {menu.sheets}
    </Screen>
  );
}
