import { passagesFit } from '@rafta/types/endpoints/librarian';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { newId } from '../src/ids';
import {
  booksRead,
  checkCitations,
  choosePassages,
  findOwned,
  indexPassages,
  latestPassages,
  splitAtCitations,
  sureEdition,
} from '../src/librarian';
import { libraryOf } from '../src/sync';

function finish(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

const row = (entity, set) => ({ entity, entityId: newId(), set });

const notesIn = (books) =>
  libraryOf(
    Object.entries(books).flatMap(([title, texts]) => {
      const book = row('book', { title });
      return [book, ...texts.map((text) => row('note', { bookId: book.entityId, text }))];
    }),
  );

describe('choosing passages', () => {
  const library = notesIn({
    Tutunamayanlar: ['Selim’in yalnızlığı bir oyun gibi', 'Kitabı aşkla okudum', 'IŞIK ve gölge'],
    Dune: ['Fear passes through him', 'Water is what the desert people count', 'He loved the sea'],
  });
  const index = finish(indexPassages(library));

  it.each([
    ['Yalnızlık hakkında ne yazmışım?', ['Selim’in yalnızlığı bir oyun gibi']],
    ["Selim'e dair notlarım", ['Selim’in yalnızlığı bir oyun gibi']],
    ['aşkın anlamı', ['Kitabı aşkla okudum']],
    ['isik', ['IŞIK ve gölge']],
    ['What did I note about loving?', ['He loved the sea']],
    ['What are my fears?', ['Fear passes through him']],
    ['What did I write?', []],
    ['(.*) [', []],
  ])('%s', (question, texts) => {
    expect(choosePassages(index, question).map(({ text }) => text)).toEqual(texts);
  });

  it('takes a book’s notes when the question names it, the closest first', () => {
    const chosen = choosePassages(index, 'Deserts in Dune');
    expect(chosen.map(({ bookTitle }) => bookTitle)).toEqual(['Dune', 'Dune', 'Dune']);
    expect(chosen[0].text).toContain('desert');
  });

  it('proposes whole passages, and never more than can be sent', () => {
    const texts = [1, 2, 3].map((n) => `deniz ${String(n).repeat(15_000)}`).concat('kısa deniz');
    const chosen = choosePassages(finish(indexPassages(notesIn({ Huzur: texts }))), 'deniz');
    expect(chosen.map(({ text }) => text.length).sort()).toEqual([10, 15_006]);
    expect(passagesFit(chosen)).toBe(true);
  });

  it('lists the latest first', () => {
    expect(latestPassages(library, 2).map(({ text }) => text.slice(0, 5))).toEqual([
      'He lo',
      'Water',
    ]);
  });
});

describe('citations', () => {
  it('keeps those of what was sent, and leaves a year alone', () => {
    expect(checkCitations('One [2, 9]. Two [7]. In [1984] too [1][0].', 2)).toEqual({
      answer: 'One [2]. Two. In [1984] too [1].',
      citations: [1, 2],
    });
  });

  it('leaves no mark that leads nowhere', () => {
    const text = fc.string({
      unit: fc.constantFrom('[', ']', '[9]', '1', '2', '7', ',', ' ', 'a'),
    });
    fc.assert(
      fc.property(text, fc.integer({ min: 1, max: 3 }), (written, sent) => {
        const { answer, citations } = checkCitations(written, sent);
        const marks = splitAtCitations(answer).filter((piece) => typeof piece === 'number');
        expect(new Set(marks)).toEqual(new Set(citations));
        expect(citations.filter((number) => number < 1 || number > sent)).toEqual([]);
      }),
      { seed: 5, numRuns: 2000, examples: [['[7[9]]', 1]] },
    );
  });
});

describe('matching', () => {
  it('finds an owned copy by title and author, however they are written', () => {
    const books = [
      { id: 'a', title: 'İnce Memed', authors: ['Yaşar Kemal'] },
      { id: 'b', title: 'Şiirler', authors: ['Orhan Kemal'] },
      { id: 'c', title: 'The Hobbit', authors: ['J. R. R. Tolkien'] },
    ];
    const named = [
      { title: 'INCE MEMED', authors: ['Kemal, Yaşar'] },
      { title: 'İnce Memed 2', authors: ['Yaşar Kemal'] },
      { title: 'Şiirler', authors: ['Yahya Kemal'] },
      { title: 'Hobbit', authors: ['Tolkien'] },
      { title: 'Şiirler', authors: [] },
    ];
    expect(finish(findOwned(books, named)).map((book) => book?.id)).toEqual([
      'a',
      undefined,
      undefined,
      'c',
      'b',
    ]);
  });

  it('is sure of an edition only when the spine leaves one', () => {
    const huzur = { title: 'Huzur', authors: ['Ahmet Hamdi Tanpınar'] };
    const editions = [
      { ...huzur, publisher: 'Dergâh Yayınları' },
      { ...huzur, publisher: 'Yapı Kredi' },
    ];
    expect(sureEdition({ ...huzur, publisher: 'DERGAH' }, editions)).toBe(editions[0]);
    expect(sureEdition({ ...huzur, publisher: '' }, editions)).toBeUndefined();
    expect(sureEdition({ ...huzur, publisher: '' }, editions.slice(1))).toBe(editions[1]);
    expect(sureEdition({ ...huzur, publisher: 'Dergâh' }, editions.slice(1))).toBeUndefined();
    expect(
      sureEdition({ ...huzur, authors: [], publisher: '' }, editions.slice(1)),
    ).toBeUndefined();
  });
});

it('offers the books read, the latest first', () => {
  const [old, recent, undated, unread] = ['finished', 'finished', 'finished', 'want'].map(
    (status, at) => row('book', { title: String(at), status }),
  );
  const read = (book, finishedOn) =>
    row('read', { bookId: book.entityId, finishedOn, finished: true });
  const library = libraryOf([
    undated,
    old,
    recent,
    unread,
    read(old, '2014'),
    read(recent, '2026-05'),
  ]);
  expect(booksRead(library).map(({ title }) => title)).toEqual(['1', '0', '2']);
});
