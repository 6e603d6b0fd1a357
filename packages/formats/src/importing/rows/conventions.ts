import { HOUR_MS } from '@rafta/logic/dates';
import { currencyOf, DEFAULT_CURRENCY } from '@rafta/logic/money';
import { mapValues, memoize } from 'es-toolkit';
import { stepThrough, type Steps } from '../../files';
import { CHOICE_NAMED } from '../cells/choices';
import { ordersProvedBy, readDate, type DateOrder } from '../cells/dates';
import { readRating, scaleIn } from '../cells/numbers';
import { statusNamed } from '../cells/words';
import type { Field } from '../formats/format';
import type { Grid, Table } from '../table/findHeader';
import type { Conventions } from './RowCells';

const DATED_FIELDS: Field[] = [
  'startedOn',
  'finishedOn',
  'reads',
  'stoppedOn',
  'addedOn',
  'acquiredOn',
  'lentOn',
  'dueOn',
  'returned',
];
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
/** Below this share, ratings above five are slips and not a scale of ten. */
const SHARE_ABOVE_FIVE = 1 / 3;

/** Settles what no single cell can tell: the order of day and month, the ratings' scale, the currency. */
export function* conventionsOf(
  { format, columns, grid, headerIndex }: Table,
  rows: Grid,
  chosenOrder?: DateOrder,
): Steps<Conventions> {
  const positions = new Map<Field, number[]>();
  columns.forEach(
    (field, at) => field && positions.set(field, [...(positions.get(field) ?? []), at]),
  );
  const datePositions = DATED_FIELDS.flatMap((field) => positions.get(field) ?? []);
  const ratingPosition = format.app === null ? positions.get('stars')?.[0] : undefined;

  const proved = new Set<DateOrder>();
  let rated = 0;
  let aboveFive = 0;
  yield* stepThrough(rows, (cells) => {
    for (const position of datePositions) {
      const cell = cells[position];
      if (cell) for (const order of ordersProvedBy(cell.trim())) proved.add(order);
    }
    const rating = ratingPosition !== undefined && readRating(cells[ratingPosition]?.trim() ?? '');
    if (!rating || rating.outOf || rating.value === 0) return;
    rated += 1;
    if (rating.value > 5 && rating.value <= 10) aboveFive += 1;
  });

  const ratingHeader = grid[headerIndex]?.[ratingPosition ?? -1] ?? '';
  const priceHeader = grid[headerIndex]?.[positions.get('price')?.[0] ?? -1] ?? '';
  const looksOutOfTen = aboveFive > 1 && aboveFive > rated * SHARE_ABOVE_FIVE;
  return {
    format,
    positions,
    dateOrder: chosenOrder ?? (proved.size === 1 ? [...proved][0] : undefined),
    ratingScale: scaleIn(ratingHeader.normalize('NFKC')) ?? (looksOutOfTen ? 10 : 5),
    currency: currencyOf(/\((.*)\)/.exec(priceHeader)?.[1] ?? '') ?? DEFAULT_CURRENCY,
    lastDate: new Date(Date.now() + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10),
    header: grid[headerIndex] ?? [],
    lastCells: columns.map(() => ''),
    lastTexts: columns.map(() => ''),
    statusNamed: memoize(statusNamed),
    choiceNamed: mapValues(CHOICE_NAMED, (named) => memoize(named)),
    readDate: memoize(readDate),
  };
}
