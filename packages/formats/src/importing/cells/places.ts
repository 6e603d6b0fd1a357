import { fold } from '@rafta/logic/text';
import { vocabulary } from './text';

/** Any part may be empty. */
export type PlaceNames = Record<'room' | 'bookcase' | 'shelf', string>;

/** A pile or a box is named in `bookcase`. */
export type NamedPlace = PlaceNames & { kind?: 'backRow' | 'pile' | 'box' };

/** "SALON" and "Salon." are one room. */
export const placeKey = (name: string): string => fold(name.normalize('NFKC')).replace(/\.$/, '');

const NUMBERED_SHELF =
  /^(?:raf|shelf)?[ -]?(?:no[.:]? ?|#|: ?)?(\d+)(?:[.,]0*|st|nd|rd|th)? ?(?:raf|shelf)?$/;

/** "2", "Raf 2", "2. raf" and "2nd shelf" all mean the second from the top. NaN for a name. */
export const shelfNumberOf = (name: string): number =>
  Number(NUMBERED_SHELF.exec(placeKey(name))?.[1]);

const LEVELS: [words: RegExp, level: number][] = [
  [/^(en ust|top)( raf| shelf)?$/, -2],
  [/^(ust|upper)( raf| shelf)?$/, -1],
  [/^(alt|lower)( raf| shelf)?$/, 1],
  [/^(en alt|bottom)( raf| shelf)?$/, 2],
];

/** How low a shelf's name puts it: below zero for the top, above for the bottom. */
export function shelfLevelOf(name: string): number {
  const key = placeKey(name);
  return LEVELS.find(([words]) => words.test(key))?.[1] ?? 0;
}

const BETWEEN_STEPS = /[›>/\\,;|→]| [-–] /;
/** "Salon Raf 2" and "Salon 2. raf" need no separator. */
const BEFORE_SHELF = / (?=(?:raf|shelf) \d+$|\d+(?:\.|st|nd|rd|th) ?(?:raf|shelf)$)/i;

const namesShelf = (step: string): boolean =>
  shelfNumberOf(step) > 0 || shelfLevelOf(step) !== 0 || /\b(rafi?|shelf)\b/.test(placeKey(step));

const namesBookcase = (step: string): boolean =>
  /\b(kitapli[kg]|dola[pb]|bookcase|bookshelf|cabinet)/.test(placeKey(step));

/** Completes `known` from a path such as "Salon › Pencere yanı › Raf 2", which may skip a level. */
function readPath(path: string, known: PlaceNames): PlaceNames {
  const steps = path
    .split(BETWEEN_STEPS)
    .flatMap((step) => step.trim().split(BEFORE_SHELF))
    .filter((step) => step && !Object.values(known).includes(step));
  const shelf = known.shelf || (namesShelf(steps.at(-1) ?? '') ? steps.pop() : '');
  const skipsRoom = steps.length === 1 && !known.bookcase && namesBookcase(steps[0] ?? '');
  const room = known.room || (skipsRoom ? '' : (steps.shift() ?? ''));
  const bookcase = known.bookcase || steps.splice(0, shelf ? steps.length : 1).join(', ');
  return { room, bookcase, shelf: shelf || steps.join(', ') };
}

export const rowNamed = vocabulary({
  back: 'back, back row, behind, arka, arkada, arka sıra',
  front: 'front, front row, ön, önde, ön sıra',
});

/** "Raf 2, arka sıra", "Shelf 2 (back row)" or "2 arka". */
const ROW_AT_END =
  /(?:^|[\s,(›>/–-]{1,4})((?:arka|[öo]n)(?: s[ıiİ]ra)?|(?:back|front)(?: row)?)\)?$/i;

const containerNamed = vocabulary({
  box: 'box, carton, koli, kolisi, kutu, kutusu',
  pile: 'pile, stack, yığın, yığını',
});

/** "Koli 1" and "Bedside pile" are containers, and "Box room" is not. */
export function containerKindOf(name: string): 'box' | 'pile' | undefined {
  const words = placeKey(name)
    .replace(/ ?(no\.? ?|#|-)?\d+$| [a-z]$/, '')
    .split(' ');
  return containerNamed(words.at(-1) ?? '');
}

function asContainer({ room, bookcase, shelf }: PlaceNames): NamedPlace | undefined {
  const kind = containerKindOf(shelf || bookcase || room);
  if (!kind) return undefined;
  if (!shelf && !bookcase) return { room: '', bookcase: room, shelf, kind };
  // An exported table has the bare word "Box" under Shelf, beside the box's name.
  const names = bookcase && containerNamed(shelf) ? [bookcase] : [bookcase, shelf];
  return { room, bookcase: names.filter(Boolean).join(', '), shelf: '', kind };
}

/** What a row's Room, Bookcase, Shelf, Location and Row cells say together. */
export function readPlaceCells(names: PlaceNames, path: string, row: string): NamedPlace {
  const rows = [row, ROW_AT_END.exec(names.shelf)?.[1], ROW_AT_END.exec(path)?.[1]];
  const place = readPath(path.replace(ROW_AT_END, ''), {
    ...names,
    shelf: names.shelf.replace(ROW_AT_END, ''),
  });
  const isBehind = rows.some((word) => word && rowNamed(word) === 'back');
  return asContainer(place) ?? (isBehind ? { ...place, kind: 'backRow' } : place);
}
