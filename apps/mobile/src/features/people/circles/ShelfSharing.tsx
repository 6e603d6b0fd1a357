import { isMine } from '@rafta/logic/plans';
import { locateShelves, orderedBookcases, orderedRooms } from '@rafta/logic/shelving';
import type { Circle } from '@rafta/types/endpoints/circles';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/controls/Chip';
import { ChipRow } from '@/components/controls/ChipRow';
import { Section } from '@/components/layout/Section';
import { SettingsGroup } from '@/components/lists/SettingsGroup';
import { Text } from '@/components/text/Text';
import { shelfName } from '@/entities/shelf/placeNames';
import { useLibrary } from '@/state/records';
import { ShareSwitch } from './ShareSwitch';

/** One bookcase at a time, since a large home has hundreds of shelves. */
export function ShelfSharing({ circle }: { circle: Circle }): ReactElement {
  const { t } = useTranslation('circles');
  const { t: tLibrary } = useTranslation('shelf');
  const library = useLibrary();
  const [chosen, setChosen] = useState<{ roomId?: string; bookcaseId?: string }>({});
  const rooms = orderedRooms(library).filter(({ id }) => library.count('bookcase', id) > 0);
  const roomId = chosen.roomId ?? rooms[0]?.id;
  const bookcases = roomId ? orderedBookcases(library, roomId) : [];
  const bookcaseId = chosen.bookcaseId ?? bookcases[0]?.id;

  const sharedIn = circle.sharedByMe.shelf
    .flatMap((shelfId) => library.row('shelf', shelfId)?.bookcaseId ?? [])
    .flatMap((id) => [id, library.row('bookcase', id)?.roomId]);
  const chips = (
    places: { id: string; name: string }[],
    choose: (id: string) => typeof chosen,
  ): ReactElement => (
    <ChipRow bleed>
      {places.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          count={sharedIn.filter((place) => place === id).length || undefined}
          selected={id === roomId || id === bookcaseId}
          onPress={() => setChosen(choose(id))}
        />
      ))}
    </ChipRow>
  );

  return (
    <Section title={t('sharing.shelves')}>
      {bookcaseId ? (
        <>
          <View>
            {chips(rooms, (id) => ({ roomId: id }))}
            {chips(bookcases, (id) => ({ roomId, bookcaseId: id }))}
          </View>
          <SettingsGroup note={t('sharing.shelvesNote')}>
            {locateShelves(library, bookcaseId).map((place) => (
              <ShareSwitch
                key={place.shelf.id}
                circle={circle}
                kind="shelf"
                itemId={place.shelf.id}
                label={shelfName(tLibrary, place)}
                description={tLibrary('books', {
                  count: library.children('book', place.shelf.id).filter(isMine).length,
                })}
              />
            ))}
          </SettingsGroup>
        </>
      ) : (
        <Text tone="muted">{t('sharing.noShelves')}</Text>
      )}
    </Section>
  );
}
