import { sumBy, zip } from 'es-toolkit';
import { fold } from '../text';
import { inOrder } from './inOrder';
import type { Sighting } from './sightings';

/** Shorter lettering is too often a publisher's mark. */
const MIN_TELLING_TEXT = 8;

type Pair = [Sighting | undefined, Sighting | undefined];

const identityOf = ({ bookId, text }: Sighting): string | null =>
  bookId ?? (text.length >= MIN_TELLING_TEXT ? fold(text) : null);

const reversed = <Item>(items: readonly Item[]): Item[] => [...items].reverse();

const disagree = ([a, b]: Pair): boolean =>
  Boolean(a?.bookId && b?.bookId && a.bookId !== b.bookId);

/** Lays two parts over each other by the spines that both show. Null if they do not overlap. */
function align(left: Sighting[], right: Sighting[]): Pair[] | null {
  const [leftIds, rightIds] = [left.map(identityOf), right.map(identityOf)];
  const onlyIndex = (ids: typeof leftIds, id: string | null): number =>
    id !== null && ids.indexOf(id) === ids.lastIndexOf(id) ? ids.indexOf(id) : -1;
  const shared = leftIds
    .map((id) => ({ inLeft: onlyIndex(leftIds, id), inRight: onlyIndex(rightIds, id) }))
    .filter(({ inLeft, inRight }) => inLeft >= 0 && inRight >= 0);
  const anchors = inOrder(shared, ({ inRight }) => inRight);
  const [first] = anchors;
  if (!first) return null;
  const pairs: Pair[] = [
    ...reversed(
      zip(reversed(left.slice(0, first.inLeft)), reversed(right.slice(0, first.inRight))),
    ),
    ...anchors.flatMap(({ inLeft, inRight }, nth) => {
      const next = anchors[nth + 1];
      return zip(left.slice(inLeft, next?.inLeft), right.slice(inRight, next?.inRight));
    }),
  ];
  // Two copies of a title look like an overlap, but their neighbours differ.
  return sumBy(pairs, (pair) => Number(disagree(pair))) < anchors.length ? pairs : null;
}

function joinTwo(left: Sighting[], right: Sighting[]): Sighting[] {
  const pairs = align(left, right);
  if (!pairs) return [...left, ...right];
  return pairs.flatMap((pair) => {
    const [a, b] = pair;
    if (!a || !b) return a ?? b ?? [];
    if (disagree(pair)) return [a, b];
    // A photo's edge may cut the spine that stands at it.
    const isAtEdge = a === left[0] || a === left.at(-1);
    const prefersRight = a.bookId === b.bookId ? isAtEdge : !a.bookId;
    const [kept, other] = prefersRight ? [b, a] : [a, b];
    // The earlier key stays, since the reader's corrections go by it.
    return { ...kept, key: a.key, appearances: [...kept.appearances, ...other.appearances] };
  });
}

/** One shelf from the photos of its parts. What two of them show counts once. */
export const joinParts = (parts: readonly Sighting[][]): Sighting[] => parts.reduce(joinTwo, []);
