import { uniq } from 'es-toolkit';
import { bareIsbn, normalIsbn } from '../isbn';
import { restStandsAfterSlip } from './letters';
import { searchForm } from './searchForm';

// How well a term fits a text. All above CLOSE are exact hits.
export const NO_FIT = 0;
export const CLOSE = 1;
const WORD_START = 2;
const WHOLE_WORD = 3;

/** One way for a term to occur in a text that is in search form, with a space at either end. */
export interface Probe {
  /** Found with `indexOf`, which is many times quicker than a loop or a pattern on Hermes. */
  anchor: string;
  fitAt: (text: string, at: number) => number;
  /** How many letters a hit covers, from the anchor's first. */
  reach: number;
}

/** A word of a query. */
export interface Term {
  /** Equal for two terms only if they fit the same texts equally well. */
  key: string;
  /** Typed before the others. */
  isFirst: boolean;
  probes: Probe[];
  isbnProbes: Probe[];
  /** A text that fits holds one of these once its spaces are removed. */
  fragments: string[];
}

const MAX_TERMS = 16;
const MIN_LETTERS_FOR_SLIP = 5;
/** A word that is still being typed needs one more, or nearly anything would be close to it. */
const MIN_LETTERS_FOR_SLIP_IN_START = 6;
/** Fewer must end with a word, or "ali" would find "A Little Life". */
const MIN_LETTERS_ACROSS_BREAK = 5;

const ISBN_START = /^\d{5,17}[\dX]?$/;
const APOSTROPHE = /['`´‘’ʻʼʾʿ]/;
/** A number keeps its hyphens, and a word its apostrophes. */
const TYPED_WORD = /\d+(?:[-‐-―](?:\d+x?|x\b))+|[\p{L}\p{N}][\p{L}\p{N}\p{M}\u00ad'`´‘’]*/giu;
/** Turkish case endings, for a name typed without its apostrophe: "pamukun", "tolkienden". */
const CASE_ENDING = /^(.{4,}?)(?:n?[iu]n|[dt][ae]n?|y[aeiu])$/;

const lettersOf = (typed: string): string => searchForm(typed).replace(/[ \0]/g, '');
const wordStartAt = (text: string, at: number): number => text.lastIndexOf(' ', at) + 1;
const fitEndingAt = (text: string, end: number): number =>
  text[end] === ' ' ? WHOLE_WORD : WORD_START;
const maySlip = (letters: string): boolean =>
  letters.length >= MIN_LETTERS_FOR_SLIP && !/\d/.test(letters);

/** The letters from the start of a word. A stem must also end with one. */
function wordProbes(letters: string, isStem: boolean): Probe[] {
  const reach = letters.length;
  const forgiving = maySlip(letters);
  const slipsInWholeWord = isStem || reach < MIN_LETTERS_FOR_SLIP_IN_START;
  const wanted = letters.split('');

  /** For a word whose first `from` letters are known to end `offset` after the anchor's start. */
  const fitAfter =
    (offset: number, from: number): Probe['fitAt'] =>
    (text, anchorAt) => {
      const at = anchorAt + offset;
      let end = at;
      for (let place = at, index = from; index < reach; place++) {
        const found = text[place];
        if (found === wanted[index]) {
          end = place + 1;
          index++;
        } else if (found !== ' ') {
          const isClose =
            forgiving && restStandsAfterSlip(text, end, wanted, index, slipsInWholeWord);
          return isClose ? CLOSE : NO_FIT;
        }
      }
      if (text[end] === ' ') return isStem ? WORD_START : WHOLE_WORD;
      const isInOneWord = end - at === reach - from;
      if (!isStem) return isInOneWord || reach >= MIN_LETTERS_ACROSS_BREAK ? WORD_START : NO_FIT;
      // The stem may lack the word's last letter.
      return forgiving && text[end + 1] === ' ' ? CLOSE : NO_FIT;
    };
  const firstTwo = letters.slice(0, 2);
  const known = firstTwo.length;
  const probes = [{ anchor: ` ${firstTwo}`, fitAt: fitAfter(1 + known, known), reach }];
  if (reach > 1) probes.push({ anchor: ` ${letters[0]} `, fitAt: fitAfter(2, 1), reach });
  if (forgiving) {
    const fitAtStart = fitAfter(0, 0);
    // A slip in the first two letters leaves all from the fourth as they are, after the third or second.
    probes.push({
      anchor: letters.slice(3) + (slipsInWholeWord ? ' ' : ''),
      fitAt: (text, at) => {
        const before = text[at - 1];
        if (before !== wanted[2] && before !== wanted[1]) return NO_FIT;
        const start = wordStartAt(text, at);
        const isEarly = at - start <= 4 && !text.startsWith(firstTwo, start);
        return isEarly && fitAtStart(text, start) !== NO_FIT ? CLOSE : NO_FIT;
      },
      reach: 1,
    });
  }
  return probes;
}

/** Inside a word that begins with what was typed before: "kusu" after "cali" in "Çalıkuşu". */
function continuationProbe(letters: string, earlier: string[]): Probe {
  const [previous = ''] = earlier.slice(-1);
  const typed = earlier.join('');
  const anchor = previous + letters;
  const fitAt = (text: string, at: number): number =>
    typed.endsWith(text.slice(wordStartAt(text, at), at + previous.length))
      ? fitEndingAt(text, at + anchor.length)
      : NO_FIT;
  return { anchor, fitAt, reach: 1 };
}

/** The 13-digit numbers, or their starts, that these digits may stand for. */
function isbnForms(letters: string): string[] {
  const digits = letters.toUpperCase();
  if (!ISBN_START.test(digits)) return [];
  const longForm = digits.length < 10 ? `978${digits}` : normalIsbn(digits);
  return uniq([letters, longForm?.toLowerCase() ?? letters]);
}

/** A slip leaves whole either what is before the middle letter or what is after it. */
function fragmentsOf(letters: string): string[] {
  const middle = letters.length >> 1;
  return maySlip(letters) ? [letters.slice(0, middle), letters.slice(middle + 1)] : [letters];
}

function termOf(parts: string[], earlier: string[]): Term {
  const letters = parts.join('');
  const isbns = isbnForms(letters);
  const probes = wordProbes(letters, false);
  const fragments = [...fragmentsOf(letters), ...isbns];
  if (earlier.length > 0) probes.push(continuationProbe(letters, earlier));

  // What follows the last apostrophe may be an ending: "Pamuk'un", "Tolkien's".
  const stem = parts.slice(0, -1).join('');
  const guessedStem = CASE_ENDING.exec(letters)?.[1];
  if (stem.length > 1) {
    probes.push(...wordProbes(stem, true));
    fragments.push(...fragmentsOf(stem));
  } else if (guessedStem) {
    const word = ` ${guessedStem} `;
    probes.push({
      anchor: word.slice(0, 3),
      fitAt: (text, at) => (text.startsWith(word, at) ? CLOSE : NO_FIT),
      reach: 1,
    });
    fragments.push(guessedStem);
  }
  const isbnProbes = isbns.map((isbn) => ({
    anchor: ` ${isbn}`,
    fitAt: () => WHOLE_WORD,
    reach: 1,
  }));
  const key = [...earlier, parts.join("'")].join(' ');
  return { key, isFirst: earlier.length === 0, probes, isbnProbes, fragments: uniq(fragments) };
}

function typedWords(query: string): string[] {
  const digits = bareIsbn(query);
  // No ISBN's first group has four digits, so "1984 2001" is two words.
  const isIsbn = ISBN_START.test(digits) && !/^\s*\d{4}\s/.test(query);
  return isIsbn ? [digits] : (query.replace(/\bisbn\b(?=[\s:]*\d)/i, '').match(TYPED_WORD) ?? []);
}

/** The longest word comes first, since it rules out the most. */
export function parseQuery(query: string): Term[] {
  const words = typedWords(query)
    .slice(0, MAX_TERMS)
    .map((word) => word.split(APOSTROPHE).map(lettersOf).filter(Boolean))
    .filter((parts) => parts.length > 0);
  const spelled = words.map((parts) => parts.join(''));
  return words
    .map((parts, at) => ({
      term: termOf(parts, spelled.slice(0, at)),
      size: parts.join('').length,
    }))
    .sort((a, b) => b.size - a.size)
    .map(({ term }) => term);
}
