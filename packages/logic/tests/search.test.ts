import { RECORD_KINDS } from '@rafta/types';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { derivedId } from '../src/ids';
import { excerpt, parseQuery, searchLibrary } from '../src/search';
import { libraryOf } from '../src/sync';

const book = (title, fields = {}) => ({
  entity: 'book',
  entityId: derivedId(title),
  set: { title, ...fields },
});
const writing = (entity, title, text) => ({
  entity,
  entityId: derivedId(text),
  set: { bookId: derivedId(title), text },
});

function find(library, query, options) {
  const steps = searchLibrary(library, query, { limit: Infinity, ...options });
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

function searchOver(edits) {
  const library = libraryOf(edits);
  /** A close match has a tilde before it. */
  const titles = (query) =>
    find(library, query).hits.map(
      (hit) => (hit.isClose ? '~' : '') + library.row('book', hit.bookId).title,
    );
  return { library, titles };
}

const rowOf = (title, id) => ({ ...RECORD_KINDS.book.defaults, id: `${id}`, title });
const hitsAmong = (rows, query) => find({ rows: () => rows }, query, { entities: ['book'] }).hits;

describe('searching the library', () => {
  const { library, titles } = searchOver([
    book("Efrâsiyâb'ın Hikâyeleri"),
    book('İnce Memed', { authors: ['Yaşar Kemal'], isbn: '9789754180084', tags: ['imzalı'] }),
    book('Işık'),
    book('The Idiot'),
    book('L’Étranger'),
    book('Harp 1914-1918'),
    book('Kemal ve Arkadaşları'),
    book('Kemal'),
    book('Kıyamet Gösterisi', {
      authors: ['Terry Pratchett', 'Neil Gaiman'],
      translators: ['Niran Elçi'],
    }),
    writing('note', 'The Idiot', 'Kemal lent me this on the ferry.'),
    writing('quote', 'Işık', 'Vapur sisin içinden çıktı.'),
  ]);

  it.each([
    ['efrasiyabin hikayeleri', "Efrâsiyâb'ın Hikâyeleri"],
    ["efrasiyab'ın", "Efrâsiyâb'ın Hikâyeleri"],
    ['Efrâsiyâb’ın', "Efrâsiyâb'ın Hikâyeleri"],
    ['ince', 'İnce Memed'],
    ['isik', 'Işık'],
    ['IŞIK', 'Işık'],
    ['idiot', 'The Idiot'],
    ['etranger', 'L’Étranger'],
    ['mem yas inc', 'İnce Memed'],
    ['imzali', 'İnce Memed'],
    ['9754180083', 'İnce Memed'],
    ['975-418', 'İnce Memed'],
    ['ISBN 978-975-418-008-4', 'İnce Memed'],
    ['1914-1918', 'Harp 1914-1918'],
    ['pratchett', 'Kıyamet Gösterisi'],
    ['gaiman', 'Kıyamet Gösterisi'],
    ['elci', 'Kıyamet Gösterisi'],
    ['cikti vapur', 'Işık'],
  ])('%s finds %s', (query, title) => {
    expect(titles(query)).toEqual([title]);
  });

  it.each(['', '  ', '.*', '#', 'ince idiot', '9'])('%j finds nothing', (query) => {
    expect(titles(query)).toEqual([]);
  });

  it('ranks the exact title, longer titles, authors and then notes', () => {
    expect(titles('kemal')).toEqual(['Kemal', 'Kemal ve Arkadaşları', 'İnce Memed', 'The Idiot']);
  });

  it('puts the title whose words were typed in order before its mirror', () => {
    const mirrored = searchOver([book('Ateş ve Fener'), book('Fener ve Ateş')]);
    expect(mirrored.titles('fener ve ates')).toEqual(['Fener ve Ateş', 'Ateş ve Fener']);
    expect(mirrored.titles('ates fen')).toEqual(['Ateş ve Fener', 'Fener ve Ateş']);
  });

  it('puts a note that has the word before a book that nearly has it', () => {
    expect(titles('ferry')).toEqual(['The Idiot', '~Kıyamet Gösterisi']);
  });

  it('counts the hits past its limit, and can keep to one kind', () => {
    expect(find(library, 'kemal', { limit: 1 })).toMatchObject({
      hits: [{ entity: 'book' }],
      total: 4,
    });
    expect(find(library, 'kemal', { limit: 9, entities: ['note'] }).total).toBe(1);
  });

  it('agrees with a plain scan after any edits, additions and deletions', () => {
    const step = fc.tuple(
      fc.oneof(fc.nat(1300), fc.constantFrom(0, 499, 500)),
      fc.nat(2),
      fc.nat(2),
    );
    const property = fc.property(fc.array(step, { maxLength: 8 }), (steps) => {
      let made = 0;
      const newRows = (length) =>
        Array.from({ length }, () => rowOf(++made % 3 ? 'Kar' : 'Gece', made));
      let rows = newRows(1200);
      for (const [at, removed, added] of steps) {
        rows = rows.toSpliced(at, removed, ...newRows(added));
        expect(hitsAmong(rows, 'gece').map(({ id }) => id)).toEqual(
          rows.filter(({ title }) => title === 'Gece').map(({ id }) => id),
        );
      }
    });
    fc.assert(property, { seed: 3, numRuns: 40 });
  });
});

describe('a forgiving search', () => {
  const { titles } = searchOver([
    book('Aşk-ı Memnu', { publisher: 'Özgür Yayınları' }),
    book('Kur’an-ı Kerim'),
    book('Kürk Mantolu Madonna', { isbn: '0-8044-2957-X' }),
    book('Çalıkuşu', { authors: ['Reşat Nuri Güntekin'] }),
    book('İnce Memed', { isbn: '9789754180084' }),
    book('İki Kule', {
      authors: ['J. R. R. Tolkien'],
      series: [{ name: 'Yüzüklerin Efendisi', number: '2' }],
    }),
    book('Narnia', { authors: ['CS Lewis'] }),
    book('Kar', { authors: ['Orhan Pamuk'] }),
    book('Budala', { authors: ['Fyodor Dostoyevski'] }),
    book('Notes from Underground', { translators: ['Dostoyevsky Society'] }),
    book('A Little Life'),
    book('Solaris', { authors: ['Stanisław Lem', 'Jo Nesbø'] }),
    book('Война и мир'),
    writing('quote', 'Solaris', 'Hiçbir şey\nkarşılıksız değildir.'),
  ]);

  it.each([
    ['aski memnu', 'Aşk-ı Memnu'],
    ['ozgur', 'Aşk-ı Memnu'],
    ['kurani kerim', 'Kur’an-ı Kerim'],
    ["kur'an", 'Kur’an-ı Kerim'],
    ['cali kusu', 'Çalıkuşu'],
    ['resat cali ku', 'Çalıkuşu'],
    ['incememed', 'İnce Memed'],
    ['incemehmed', '~İnce Memed'],
    ['memed 975-418-008-3', 'İnce Memed'],
    ['978 975 418', 'İnce Memed'],
    ['9780804429573', 'Kürk Mantolu Madonna'],
    ['madonna isbn 0-8044-2957-x', 'Kürk Mantolu Madonna'],
    ['jrr tolkien', 'İki Kule'],
    ["tolkein's", '~İki Kule'],
    ['yuzuklerin efendisi 2', 'İki Kule'],
    ['c. s. lewis', 'Narnia'],
    ["pamuk'un", 'Kar'],
    ['pamukun', '~Kar'],
    ['stanislaw nesbo', 'Solaris'],
    ['hic bir sey', 'Solaris'],
    ['karsiliksz', '~Solaris'],
    ['ВОЙНА', 'Война и мир'],
  ])('%s finds %s', (query, title) => {
    expect(titles(query)).toEqual([title]);
  });

  it.each(['kor', 'kula', 'ali', 'kusu', '9789754180085', 'memnukur', '\0'])(
    '%j finds nothing',
    (query) => {
      expect(titles(query)).toEqual([]);
    },
  );

  it('puts an exact hit first, even in a lesser field', () => {
    expect(titles('dostoyevsky')).toEqual(['Notes from Underground', '~Budala']);
  });

  const letter = fc.constantFrom(...'abc');
  const word = (minLength, maxLength) => fc.string({ unit: letter, minLength, maxLength });
  const slipsOf = (text) =>
    [...text, ''].flatMap((held, at) => {
      const [before, after] = [text.slice(0, at), text.slice(at + 1)];
      return [
        before + after,
        before + after.slice(0, 1) + held + after.slice(1),
        ...[...'abc'].flatMap((other) => [before + other + after, before + other + held + after]),
      ];
    });

  it('forgives one slip, never two, and none in a short word', () => {
    const cases = word(2, 9).chain((query) => {
      const near = [query, ...slipsOf(query)];
      const title = fc
        .tuple(fc.constantFrom(...near), fc.option(fc.nat(), { freq: 2 }), word(0, 1))
        .map(
          ([text, again, end]) =>
            (again === null ? text : slipsOf(text).at(again % (8 * text.length))) + end,
        );
      return fc.tuple(fc.constant(query), fc.array(title, { minLength: 10, maxLength: 20 }));
    });
    const property = fc.property(cases, ([query, texts]) => {
      const isSlip = (text) =>
        query.length >= 5 &&
        slipsOf(query).some((slip) => (query.length > 5 ? text.startsWith(slip) : text === slip));
      const hits = hitsAmong(texts.map(rowOf), query);
      expect(texts.map((_, at) => hits.find(({ id }) => id === `${at}`)?.isClose)).toEqual(
        texts.map((text) => (text.startsWith(query) ? false : isSlip(text) || undefined)),
      );
      expect(hits).toEqual(hits.toSorted((a, b) => a.isClose - b.isClose));
      const [{ fragments }] = parseQuery(query);
      for (const { id } of hits)
        expect(fragments.some((part) => texts[id].includes(part))).toBe(true);
    });
    fc.assert(property, { seed: 6, numRuns: 600 });
  });

  it('finds a title with any of its words joined or any of them split', () => {
    const breaks = fc.constantFrom(' ', '-', '. ', '’');
    const piece = fc.tuple(word(1, 5), breaks, fc.boolean());
    const property = fc.property(fc.array(piece, { minLength: 1, maxLength: 6 }), (pieces) => {
      const apart = pieces.map(([text, mark]) => text + mark).join('');
      const joined = pieces.map(([text, , kept]) => text + (kept ? ' ' : '')).join('');
      for (const [title, query] of [
        [apart, joined],
        [joined, apart],
      ]) {
        const written = title.replaceAll('c', 'Ç').replaceAll('a', 'â');
        const typed = query.replaceAll('’', ' ');
        expect(hitsAmong([rowOf(written, 0)], typed)).toMatchObject([{ isClose: false }]);
        expect(
          excerpt(written, typed).filter((part) => /\p{L}/u.test(part.text) && !part.matched),
        ).toEqual([]);
      }
    });
    fc.assert(property, { seed: 7, numRuns: 600 });
  });
});

describe('a query that is being typed', () => {
  const text = (maxLength) => fc.string({ unit: fc.constantFrom(...`aakkun  '`), maxLength });

  it('gives what a first search would, whatever was typed before and whatever the limit', () => {
    const agrees = fc.property(
      fc.array(text(12), { minLength: 1, maxLength: 40 }),
      fc.array(fc.record({ erased: fc.nat(1), typed: text(3) }), { minLength: 8 }),
      fc.nat(40),
      (titles, keystrokes, limit) => {
        // More rows than one block holds.
        const shelve = () =>
          Array.from({ length: 600 }, (_, id) =>
            rowOf(titles[Math.floor((id * titles.length) / 600)], id),
          );
        const rows = shelve();
        let query = '';
        for (const { erased, typed } of keystrokes) {
          query = query.slice(0, query.length - erased) + typed;
          const all = hitsAmong(shelve(), query);
          const { hits, total } = find({ rows: () => rows }, query, { entities: ['book'], limit });
          expect({ hits, total }).toEqual({ hits: all.slice(0, limit), total: all.length });
        }
      },
    );
    fc.assert(agrees, { seed: 1, numRuns: 15 });
  });
});

describe('an excerpt', () => {
  const shown = (parts) =>
    parts.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('');

  it('marks words as they were written', () => {
    expect(shown(excerpt('“İstanbul’da\nIŞIK var.”', 'isik istanbulda'))).toBe(
      '“[İstanbul’da] [IŞIK] var.”',
    );
  });

  it('marks what a forgiving search found', () => {
    expect(
      shown(excerpt('Bir de İnce Memed’i ve Dostoyevski okudu.', 'incememed dostoyevsky')),
    ).toBe('Bir de [İnce] [Memed’i] ve [Dostoyevski] okudu.');
  });

  it('opens shortly before a match deep in a long text', () => {
    const text = `${'önce '.repeat(200)}vapur${' sonra'.repeat(200)}`;
    expect(shown(excerpt(text, 'vap'))).toMatch(/^…(önce ){5}\[vapur\]( sonra){27}…$/);
  });
});
