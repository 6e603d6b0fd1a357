import { clamp, sum, sumBy } from 'es-toolkit';
import type { Lettering } from './lettering';
import type { Alignment } from './phrases';
import type { Part, Work } from './works';

const PARTS: readonly Part[] = ['title', 'authors', 'subtitle', 'imprint'];
/** Larger numbers on a spine are the publisher's. */
const LAST_VOLUME = 30;
/** The most that another volume of the same title can score. */
const OTHER_VOLUME = 0.5;

/** What one line has to do with one work. */
export interface Account {
  line: Lettering;
  found: (Alignment & { part: Part })[];
  /** Letters that are no part of the work. */
  strayLetters: number;
  hasTitle: boolean;
  /** Numbers that are in none of its parts, and whether each follows the title or stands alone. */
  numbers: { value: string; followsTitle: boolean; isAlone: boolean }[];
}

/** Gives each letter of a line to at most one part of a work, the best alignments first. */
export function accountFor(line: Lettering, work: Work): Account {
  const isTaken = new Uint8Array(line.phrase.letters.length);
  const takenIn = (start: number, end: number): number => {
    let count = 0;
    for (let at = start; at < end; at++) count += isTaken[at]!;
    return count;
  };
  const found = PARTS.flatMap((part) =>
    line.alignedWith(work.parts[part]).map((alignment) => ({ ...alignment, part })),
  )
    .sort((a, b) => b.score - a.score)
    .filter(({ start, end }) => {
      const isFree = takenIn(start, end) < 0.4 * (end - start);
      if (isFree) isTaken.fill(1, start, end);
      return isFree;
    });
  const ofTitle = found.filter(({ part }) => part === 'title');
  const numbers = line.numbers.filter(({ start, end }) => takenIn(start, end) === 0);
  const strayLetters =
    isTaken.length - takenIn(0, isTaken.length) - sumBy(numbers, ({ start, end }) => end - start);
  return {
    line,
    found,
    strayLetters,
    hasTitle: ofTitle.length > 0,
    numbers: numbers.map(({ value, start }) => ({
      value,
      followsTitle: ofTitle.some(
        ({ end, knownEnd }) => end === start && knownEnd === work.parts.title.letters.length,
      ),
      isAlone: strayLetters <= 'volume'.length,
    })),
  };
}

/** How many letters of a part were read, each counted once however many lines repeat it. */
function lettersRead(accounts: readonly Account[], work: Work, wanted: Part): number {
  let certainty: number[] | undefined;
  for (const { found } of accounts) {
    for (const { part, knownStart, knownEnd, score } of found) {
      if (part !== wanted) continue;
      certainty ??= work.parts[part].letters.map(() => 0);
      const each = score / (knownEnd - knownStart);
      for (let at = knownStart; at < knownEnd; at++)
        if (each > certainty[at]!) certainty[at] = each;
    }
  }
  return certainty ? sum(certainty) : 0;
}

function volumeShown(accounts: readonly Account[], work: Work): 'same' | 'other' | 'none' {
  const numbers = accounts.flatMap((account) => account.numbers);
  const own = work.volume ? [work.volume] : work.seriesNumbers;
  if (numbers.some(({ value }) => own.includes(value))) return 'same';
  const isOther = accounts.some(
    (account) =>
      account.line.trust > 0.5 &&
      account.numbers.some(({ value, followsTitle, isAlone }) => {
        if (!(Number(value) >= 1 && Number(value) <= LAST_VOLUME)) return false;
        // A first volume is often catalogued without its number.
        return work.volume ? followsTitle || isAlone : followsTitle && value !== '1';
      }),
  );
  return isOther ? 'other' : 'none';
}

export interface Likeness {
  /** In letters, roughly: a full title with its author scores about 20. */
  score: number;
  /** Enough of the title was read to name the book without knowing that it should be there. */
  namesTitle: boolean;
}

/** How well a spine's lines fit a work: what they share, less what they say that it does not. */
export function likeness(accounts: readonly Account[], work: Work): Likeness {
  const [title = 0, authors = 0, subtitle = 0, imprint = 0] = PARTS.map((part) =>
    lettersRead(accounts, work, part),
  );
  const lengthOf = (part: Part): number => work.parts[part].letters.length;
  const titleShare = title / Math.max(1, lengthOf('title'));

  const worded = accounts.filter(({ line }) => line.trust > 0 && line.phrase.letters.length > 2);
  const largest = Math.max(...worded.map(({ line }) => line.size));
  // Small print is a publisher or a blurb as often as not.
  const weightOf = ({ line, strayLetters }: Account): number =>
    strayLetters * line.trust * clamp((1.6 * line.size) / largest, 0.3, 1);
  const stray = sumBy(worded, weightOf);
  const besideTitle = sumBy(worded, (account) => (account.hasTitle ? weightOf(account) : 0));

  const agreement =
    (Math.min(title, 14) + 3 * titleShare) * (0.4 + 0.6 * titleShare) +
    0.2 * title +
    0.6 * Math.min(authors, 12) +
    0.35 * Math.min(subtitle, 24) +
    0.2 * Math.min(imprint, 10);
  // What went unread counts against a work only as far as something else was read in its place.
  const contradiction =
    0.7 * Math.min(lengthOf('title') - title, stray) +
    0.3 * Math.min(lengthOf('subtitle') - subtitle, stray, 12) +
    (authors < 3 ? 0.3 * Math.min(lengthOf('authors'), stray, 12) : 0) +
    0.3 * Math.min(besideTitle, 12) +
    0.05 * Math.min(stray, 20);
  const score = agreement - contradiction;

  const volume = volumeShown(accounts, work);
  if (volume === 'other') return { score: Math.min(score, OTHER_VOLUME), namesTitle: false };
  const volumeScore = volume === 'same' ? 3 * titleShare : work.volume ? -1 : 0;
  return { score: score + volumeScore, namesTitle: titleShare >= 0.65 };
}
