import type { NamedPlace } from '@rafta/formats/importing';
import type { TFunction } from 'i18next';

/** A place as a file names it, before it is matched to the reader's furniture. */
export function namedPlaceText(t: TFunction<'importing'>, place: NamedPlace | null): string {
  if (!place) return '';
  const { room, bookcase, shelf, kind } = place;
  const shelfName = /^\d+$/.test(shelf) ? t('places.shelf', { number: shelf }) : shelf;
  return [room, bookcase, shelfName, kind === 'backRow' && t('places.backRow')]
    .filter(Boolean)
    .join(' › ');
}
