import { clamp, sum, sumBy } from 'es-toolkit';
import type { Lettering, PrintedNumber } from './lettering';
import type { Alignment, Phrase } from './phrases';
import type { Part, Work } from './works';

const PARTS: readonly Part[] = ['title', 'authors', 'subtitle', 'imprint'];
/** Larger numbers on a spine are the publisher's. */
const LAST_VOLUME = 30;
const SHORT_WORD = 3;
/** How many letters next to an alignment may be misread ones, if it scores more than chance would. */
const MISREAD = 2;
const BEYOND_CHANCE = 4;

/** What one line has to do with one work. */
export interface Account {
  line: Lettering;
  found: (Alignment & { part: Part })[];
  /** Letters that are no part of the work. */
  strayLetters: number;
  hasTitle: boolean;
  /** Numbers that are in none of its parts. */
  numbers: (PrintedNumber & { followsTitle: boolean })[];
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
  // Where an alignment stops inside a word, the line's next letters are the rest of it, misread.
  for (const { part, start, end, knownStart, knownEnd, score } of found) {
    if (score < BEYOND_CHANCE) continue;
    const { breaks } = work.parts[part];
    const before = Math.min(MISREAD, knownStart - breaks.lastIndexOf(true, knownStart), start);
    const after = Math.min(MISREAD, breaks.indexOf(true, knownEnd) - knownEnd);
    isTaken.fill(1, start - before, end + after);
  }
  const ofTitle = found.filter(({ part }) => part === 'title');
  const titleEnds = ofTitle
    .filter(({ knownEnd }) => knownEnd === work.parts.title.letters.length)
    .map(({ end }) => end);
  const numbers = line.numbers
    .filter(({ start, end }) => takenIn(start, end) === 0)
    .map((number) => ({ ...number, followsTitle: titleEnds.includes(number.start) }))
    .filter(({ endsWord, followsTitle }) => followsTitle || !endsWord);
  const strayLetters =
    isTaken.length - takenIn(0, isTaken.length) - sumBy(numbers, ({ start, end }) => end - start);
  return {
    line,
    found,
    strayLetters,
    hasTitle: ofTitle.length > 0,
    numbers,
  };
}

/** How surely each letter of a part was read, however many lines repeat it. Empty if none was. */
function certainties(accounts: readonly Account[], work: Work, wanted: Part): number[] {
  let certainty: number[] | undefined;
  for (const { found } of accounts) {
    for (const { part, knownStart, knownEnd, score } of found) {
      if (part !== wanted) continue;
      certainty ??= work.parts[part].letters.map(() => 0);
      const each = score / (knownEnd - knownStart);
      for (let at = knownStart; at < knownEnd; at++) {
        if (each > certainty[at]!) certainty[at] = each;
      }
    }
  }
  return certainty ?? [];
}

/** The share read of a title's longer words. Spines set "the" and "of" small, or leave them out. */
function shareOfLongWords({ words }: Phrase, certainty: readonly number[]): number {
  let [start, read, length] = [0, 0, 0];
  for (const word of certainty.length > 0 ? words : []) {
    if (word.length > SHORT_WORD) {
      read += sum(certainty.slice(start, start + word.length));
      length += word.length;
    }
    start += word.length;
  }
  return read / Math.max(1, length);
}

function volumeShown(accounts: readonly Account[], work: Work): 'same' | 'other' | 'none' {
  const numbers = accounts.flatMap((account) => account.numbers);
  const own = work.volume ? [work.volume] : work.seriesNumbers;
  if (numbers.some(({ value }) => own.includes(value))) return 'same';
  const isOther = accounts.some(
    (account) =>
      account.line.trust > 0.5 &&
      account.numbers.some(({ value, followsTitle, isAlone, isLabelled }) => {
        if (!(Number(value) >= 1 && Number(value) <= LAST_VOLUME)) return false;
        // A first volume is often catalogued without its number.
        if (!work.volume && value === '1') return false;
        return followsTitle || (work.volume && (isLabelled || isAlone));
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

const UNLIKE: Likeness = { score: 0, namesTitle: false };

/** A spine's letters that are no part of a work, weighed by how likely they are a title or a name. */
function strayLettering(accounts: readonly Account[]): { stray: number; besideTitle: number } {
  const worded = accounts.filter(({ line }) => line.trust > 0 && line.phrase.letters.length > 2);
  const largest = Math.max(...worded.map(({ line }) => line.size));
  let stray = 0;
  let besideTitle = 0;
  for (const { line, strayLetters, hasTitle } of worded) {
    // A run may also have been read the wrong way up. The reading that fits is the one that counts.
    const fitting = accounts.filter(
      (other) => other.line.run === line.run && other.found.length > 0,
    );
    const letters = Math.min(strayLetters, ...fitting.map((other) => other.strayLetters));
    const size = line.size / largest;
    const prominence = clamp(line.isAtEnd ? size - 0.4 : 2.2 * size, 0.3, 1);
    stray += letters * line.trust * prominence;
    if (hasTitle) besideTitle += letters * line.trust * prominence;
  }
  return { stray, besideTitle };
}

/**
 * How well a spine's lines fit a work: what they share, less what they say that it does not.
 * The weights were tuned on photos, as docs/camera.md describes.
 */
export function likeness(accounts: readonly Account[], work: Work): Likeness {
  const read = PARTS.map((part) => certainties(accounts, work, part));
  const [title = 0, authors = 0, subtitle = 0, imprint = 0] = read.map(sum);
  // An author's name fits their other books too, and one of those may stand in this one's place.
  if (title + subtitle === 0) return UNLIKE;
  const lengthOf = (part: Part): number => work.parts[part].letters.length;
  const titleShare = Math.max(
    title / Math.max(1, lengthOf('title')),
    authors < 5 ? 0 : 0.85 * shareOfLongWords(work.parts.title, read[0]!),
  );
  const agreement =
    (Math.min(title, 14) + 3 * titleShare) * (0.4 + 0.6 * titleShare) +
    0.2 * title +
    0.6 * Math.min(authors, 12) +
    0.35 * Math.min(subtitle, 24) +
    0.2 * Math.min(imprint, 10);

  // What went unread counts against a work only as far as something else was read in its place.
  const { stray, besideTitle } = strayLettering(accounts);
  const replaced = Math.min(lengthOf('title') * (1 - titleShare), stray);
  const tolerated = Math.max(6, title === 0 ? 0 : 0.4 * lengthOf('title')) + subtitle / 3;
  const otherTitle = (title === 0 ? stray : replaced) / tolerated;
  const otherAuthor = authors < Math.min(3, lengthOf('authors')) ? Math.min(stray, 12) : 0;
  const contradiction =
    0.3 * replaced +
    0.3 * otherAuthor +
    0.3 * Math.min(lengthOf('subtitle') - subtitle, stray, 12) +
    (authors < 3 ? 0.6 : 0.3) * Math.min(besideTitle, 12) +
    0.05 * Math.min(stray, 20);
  const score = agreement * (1 - Math.min(1, otherTitle) ** 2) - contradiction;

  const volume = volumeShown(accounts, work);
  if (volume === 'other') return UNLIKE;
  const isRead = titleShare >= 0.6 || subtitle >= 30;
  return {
    score: score + (volume === 'same' ? 3 * titleShare : work.volume ? -1 : 0),
    // Many authors have written a "Selected Poems".
    namesTitle: isRead && (otherAuthor < 9 || title + subtitle >= 16),
  };
}
