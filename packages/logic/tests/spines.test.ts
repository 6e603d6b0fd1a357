import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Frame, UPRIGHT } from '../src/pictures';
import { matchSpines, shelfAdvice } from '../src/spines';

const book = (title, author, more = {}) => ({ title, authors: author ? [author] : [], ...more });

function finish(task) {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}

/** A text for each strip, with " / " between its lines. One that starts with "+" has no edge before it. */
function readingOf(texts, fault = null) {
  const strips = texts.map((written, index) => {
    const left = 60 * index;
    const down = new Frame({ x: left + 30, y: 200 }, Math.PI / 2);
    const lines = written
      .replace(/^\+/, '')
      .split(' / ')
      .map((text, at) => ({
        text,
        confidence: 0.95,
        corners: down.quad({ left: 200 * at, right: 200 * at + 180, top: -15, bottom: 15 }),
      }));
    const outline = UPRIGHT.quad({ left, right: left + 60, top: 0, bottom: 1000 });
    return { lines, outline, parting: written.startsWith('+') ? 0 : 1, row: 0 };
  });
  return { width: 2000, height: 1000, strips, fault };
}

const spinesOf = (texts, candidates, expected) =>
  finish(matchSpines(readingOf(texts), candidates, expected));

/** Each spine's match, as its index among the candidates. */
const matches = (texts, candidates, expected) =>
  spinesOf(texts, candidates, expected).map(({ match }) => match && candidates.indexOf(match));

describe('with no stored order', () => {
  const library = [
    book('Çalıkuşu', 'Reşat Nuri Güntekin'),
    book('Kırmızı Saçlı Kadın', 'Orhan Pamuk'),
    book('Kar', 'Orhan Pamuk'),
    book('Karamazov Kardeşler', 'Fyodor Dostoyevski'),
    book('It', 'Stephen King'),
    book('1984', 'George Orwell'),
    book('Sapiens: A Brief History of Humankind', 'Yuval Noah Harari'),
    book('Harry Potter and the Chamber of Secrets (Harry Potter, #2)', 'J. K. Rowling'),
    book('Selected Poems', 'Emily Dickinson'),
    book('The Republic', 'Plato'),
  ];

  test.each([
    ['CALIKUSU / RESATNURIGUNTEKIN', 0],
    ['Orhan Pamuk / K1rmlz1 Sacll Kadln', 1],
    ['ORHANPAMUK / KAR', 2],
    ['KARAMAZOV KARDESLER', 3],
    ['STEPHEN KING / IT', 4],
    ['ORWELL / 1984', 5],
    ['Harari / Sapiens / VINTAGE', 6],
    ['HARRY POTTER / and the Chamber of Secrts', 7],
  ])('"%s" is named', (text, index) => {
    expect(matches([text], library)).toEqual([index]);
  });

  test.each([
    'ORHAN PAMUK / MASUMIYET MUZESI',
    'ORHAN PAMUK / KARA KITAP',
    'ORHAN PAMUK',
    'HARRY POTTER / and the Prisoner of Azkaban / J.K. ROWLING',
    'Selected Poems / Robert Frost',
    'THE REPUBLIC OF TEA / MEL ZIEGLER',
  ])('"%s" is not taken for a book that it resembles', (text) => {
    expect(matches([text], library)).toEqual([null]);
  });

  test('lines side by side are one spine, unless each is a book', () => {
    const [spine, ...others] = spinesOf(['KARAMAZOV', '+KARDESLER / DOSTOYEVSKI'], library);
    expect(spine.match).toBe(library[3]);
    expect(spine.outline.map(({ x }) => Math.round(x))).toEqual([0, 120, 120, 0]);
    expect(others).toEqual([]);
    expect(matches(['KARAMAZOV KARDESLER', '+KIRMIZI SACLI KADIN'], library)).toEqual([3, 1]);
  });
});

describe('volumes', () => {
  const set = [1, 2, 3].map((number) => book(`İnce Memed ${number}`, 'Yaşar Kemal'));

  test('are told apart by their numbers, against the stored order', () => {
    const texts = ['INCE MEMED 3', 'INCE MEMED / CILT 1', 'INCEMEMEDII'];
    expect(matches(texts, set, set)).toEqual([2, 0, 1]);
  });

  test.each([
    ['in its title', set[0]],
    ['in its series', book('İnce Memed', '', { series: [{ name: 'İnce Memed', number: '1' }] })],
    ['left out', book('İnce Memed', 'Yaşar Kemal')],
  ])('a later one is not taken for the first, whose number is %s', (_, first) => {
    expect(matches(['YASAR KEMAL / INCE MEMED 4'], [first], [first])).toEqual([null]);
    expect(matches(['YASAR KEMAL / INCE MEMED 1'], [first])).toEqual([0]);
  });

  test('with their numbers unread, are named only by the stored order', () => {
    const texts = set.map(() => 'YASAR KEMAL / INCE MEMED');
    expect(matches(texts, set, set)).toEqual([0, 1, 2]);
    expect(matches(texts, set)).toEqual([null, null, null]);
  });

  test('are found in a set of thirty', () => {
    const volumes = Array.from({ length: 30 }, (_, at) => book(`Türk Ansiklopedisi ${at + 1}`));
    const texts = ['TURK ANSIKLOPEDISI / 27', 'TURK ANSIKLOPEDISI / 11', 'TURK ANSIKLOPEDISI 1'];
    expect(matches(texts, volumes)).toEqual([26, 10, 0]);
  });
});

describe('copies', () => {
  const huzur = (more) => book('Huzur', 'Ahmet Hamdi Tanpınar', more);
  const SPINE = 'AHMET HAMDI TANPINAR / HUZUR';

  test('the expected one goes first, then the earliest, and none twice', () => {
    const copies = [huzur(), huzur(), huzur()];
    expect(matches(Array(4).fill(SPINE), copies, [copies[2]])).toEqual([2, 0, 1, null]);
  });

  test('in a photo of part of a shelf, the neighbours choose between two', () => {
    const shelf = [huzur(), book('Yaban'), book('Murtaza'), book('Tutunamayanlar'), huzur()];
    expect(matches(['TUTUNAMAYANLAR', SPINE], shelf, shelf)).toEqual([3, 4]);
  });

  test('editions entered differently leave no doubt, and the publisher picks one', () => {
    const editions = [huzur({ publisher: 'Yapı Kredi' }), huzur({ publisher: 'Dergâh' })];
    expect(matches([SPINE], editions)).toEqual([0]);
    expect(matches([`${SPINE} / DERGAH`], editions)).toEqual([1]);
  });
});

test('an author alone names no book, not even in its own place', () => {
  const shelf = [book('Aylak Adam', 'Yusuf Atılgan'), book('Tutunamayanlar', 'Oğuz Atay')];
  expect(matches(['YUSUF ATILGAN', 'TUTUNAMAYANLAR'], shelf, shelf)).toEqual([null, 1]);
  expect(matches(['YUSUF ATILGAN / ADAM', 'TUTUNAMAYANLAR'], shelf, shelf)).toEqual([0, 1]);
  expect(matches(['YUSUF ATILGAN', 'TUTUNAMAYANLAR'], shelf)).toEqual([null, 1]);
  const replaced = ['YUSUF ATILGAN / ANAYURT OTELI', 'TUTUNAMAYANLAR'];
  expect(matches(replaced, shelf, shelf)).toEqual([null, 1]);
});

test('advice is for a photo that gave little', () => {
  const shelf = ['Tutunamayanlar', 'Sinekli Bakkal', 'Kiralık Konak'].map((title) => book(title));
  const titles = shelf.map(({ title }) => title);
  const advice = (texts, fault) => shelfAdvice(readingOf(texts, fault), spinesOf(texts, shelf));
  expect(advice([], null)).toBe('bookless');
  expect(advice([], 'dark')).toBe('dark');
  expect(advice(['Tutunamayanlar', 'mnvw oeee'], 'blurred')).toBe('blurred');
  expect(advice(titles, 'blurred')).toBeNull();
  expect(advice(['A book that nobody owns'], null)).toBeNull();
});

test('whatever is read, each candidate is matched at most once, and spines run from the left', () => {
  const word = fc.oneof(
    fc.constantFrom('İnce', 'Memed', 'Sefiller', 'Cilt', 'II', '2', ':', '(', '𝒜', '+'),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  const text = fc.array(word, { maxLength: 4 }).map((words) => words.join(' '));
  const books = fc.array(fc.tuple(text, text).map(([title, author]) => book(title, author)));
  fc.assert(
    fc.property(books, fc.array(text), fc.nat(5), (candidates, noise, shelved) => {
      const titles = candidates.map(({ title }) => title);
      const texts = [...titles, ...noise, ...titles];
      const spines = spinesOf(texts, candidates, candidates.slice(0, shelved));
      const named = spines.flatMap(({ match }) => match ?? []);
      expect(new Set(named).size).toBe(named.length);
      const lefts = spines.map(({ outline }) => outline[0].x);
      expect(lefts).toEqual([...lefts].sort((a, b) => a - b));
    }),
    { seed: 3, numRuns: 60 },
  );
});
