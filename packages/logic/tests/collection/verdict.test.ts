import { describe, expect, it } from 'vitest';
import {
  isNamedBy,
  ownedByAuthor,
  isSameWork,
  ownershipVerdict,
  possibleWishes,
  wishForVolume,
} from '../../src/collection';
import { create, finish, libraryWith, volume } from './support';

const work = (text) => {
  const [title, author, originalTitle] = text.split(' / ');
  return { title, authors: author ? [author] : [], originalTitle: originalTitle ?? null };
};

describe('the same work', () => {
  it.each([
    ['The Hobbit / J.R.R. Tolkien', 'HOBBİT (Ciltli) / Tolkien, John Ronald Reuel'],
    ['Hobbit / JRR Tolkien', 'The Hobbit (Middle-earth, #0) / J. R. R. Tolkien'],
    ['Aşk-ı Memnu / Halid Ziya Uşaklıgil', 'Aşkı Memnu / Halit Ziya Uşaklıgil'],
    ['Budala / Fyodor Mihayloviç Dostoyevski / Идиот', 'The Idiot / Fyodor Dostoevsky / Идиот'],
    ['Martı / Anton Çehov / The Seagull', 'The Seagull / Anton Chekhov'],
    ['Anna Karenina / Lev Tolstoy', 'Anna Karenina / Leo Tolstoi'],
    ['İnce Memed 2 / Yaşar Kemal', 'İnce Memed, Cilt II / Yasar Kemal'],
    ['İnce Memed / Yaşar Kemal', 'İnce Memed 1 / Yaşar Kemal'],
    ['Bütün Şiirleri / Orhan Veli', 'Bütün Şiirleri / Orhan Veli Kanık'],
    ['Catch-22 / Joseph Heller', 'Catch 22 / Joseph Heller'],
  ])('is %s and %s', (a, b) => {
    expect([isSameWork(work(a), work(b)), isSameWork(work(b), work(a))]).toEqual([true, true]);
  });

  it.each([
    ['Öyküler / Orhan Kemal', 'Öyküler / Yaşar Kemal'],
    ['Öyküler / O. Kemal', 'Öyküler / Yaşar Kemal'],
    ['Poems / Emily Brontë', 'Poems / Anne Brontë'],
    ['Poems / B. Brontë', 'Poems / Anne Brontë'],
    ['Huzur', 'Huzur'],
    ['İnce Memed / Yaşar Kemal', 'İnce Memed 2 / Yaşar Kemal'],
    ['Sefiller 1 / Victor Hugo / Les Misérables', 'Sefiller 2 / Victor Hugo / Les Misérables'],
    ['Dune: House Atreides / Brian Herbert', 'Dune: House Corrino / Brian Herbert'],
  ])('is not %s and %s', (a, b) => {
    expect([isSameWork(work(a), work(b)), isSameWork(work(b), work(a))]).toEqual([false, false]);
  });
});

describe('the verdict', () => {
  const [OWNED, SOLD, WISHED, OTHER] = [
    '9789754180084',
    '9780141441146',
    '9780141439471',
    '9786053755111',
  ];
  const dune = { authors: ['Frank Herbert'] };
  const library = libraryWith(
    {
      ...work('Budala / Dostoyevski / The Idiot'),
      isbn: '9754180083',
      language: 'tr',
      translators: ['Ergin Altay'],
    },
    { ...work('Jane Eyre / Charlotte Brontë'), isbn: SOLD, ownership: 'sold' },
    { ...work('Kar / Orhan Pamuk'), ownership: 'borrowed' },
    work('Yaban / Yakup Kadri'),
    work('Huzur'),
    work('“Sapiens” / Yuval Noah Harari'),
    volume('Harry Potter', '2', work('Sırlar Odası / J. K. Rowling')),
    volume('The Witcher', '2', work('Kader Kılıcı / Andrzej Sapkowski')),
    work('Yüzüklerin Efendisi: İki Kule / Tolkien'),
    volume('İnce Memed', '1–2'),
    volume('İnce Memed', '4', { title: 'İnce Memed' }),
    work('Sefiller 1 / Victor Hugo'),
    work('Henry IV / Shakespeare'),
    volume('Dune', '1', { title: 'Dune', ...dune }),
    volume('Dune', '3', { title: 'Dune Çocukları', ...dune }),
  );
  library.edit([
    create('wishItem', { title: 'Frankenstein', isbn: WISHED, url: '' }),
    create('wishItem', { url: 'https://shop.example/unread' }),
    wishForVolume(library, { name: 'Dune', number: '2' }),
  ]);

  it.each([
    ['thisEdition', { isbn: OWNED }],
    ['onceOwned', { isbn: SOLD }],
    ['wished', { isbn: WISHED }],
    ['unknown', { isbn: OTHER }],
    ['otherEdition', work('Budala / Fyodor Dostoyevski')],
    ['otherTranslation', { ...work('Budala / Dostoyevski'), translators: ['Mazlum Beyhan'] }],
    ['otherTranslation', { ...work('The Idiot / Dostoevsky'), language: 'en' }],
    ['sameWork', work('Yaban / Yakup Kadri Karaosmanoğlu')],
    ['sameWork', work('İnce Memed 2 / Yaşar Kemal')],
    ['sameWork', work('İnce Memed IV / Yaşar Kemal')],
    ['sameWork', work('Children of Dune (Dune, #3) / Frank Herbert')],
    ['sameTitle', work('Huzur / Ahmet Hamdi Tanpınar')],
    ['wished', work('Frankenstein / Mary Shelley')],
    ['wished', work('Dune Messiah (Dune, #2) / Frank Herbert')],
    ['missingVolume', work('İnce Memed 3 / Yaşar Kemal')],
    ['missingVolume', work('Sefiller, Cilt II / Victor Hugo')],
    ['onceOwned', work('Jane Eyre / Charlotte Bronte')],
    ['notOwned', work('Kar / Orhan Pamuk')],
    ['missingVolume', work('Witcher / Andrzej Sapkowski')],
    ['similarTitle', work('Sapiens: Hayvanlardan Tanrılara / Yuval Harari')],
    ['similarTitle', work('Sırlar Odası - 2 / J.K. Rowling')],
    ['new', work('Yüzüklerin Efendisi: Kralın Dönüşü / Tolkien')],
    ['new', work('Henry V / Shakespeare')],
    ['new', work('Yaban / Cheryl Strayed')],
  ])('is %s for %j', (kind, sought) => {
    expect(ownershipVerdict(library, { isbn: OTHER, ...sought }).kind).toBe(kind);
  });

  it('finds another edition offline, through a copy that was sold', () => {
    const jane = work('Jane Eyre / Charlotte Brontë');
    const replaced = libraryWith(
      { ...jane, isbn: SOLD, ownership: 'sold' },
      { ...jane, isbn: OTHER },
    );
    expect(ownershipVerdict(replaced, { isbn: SOLD })).toMatchObject({
      kind: 'otherEdition',
      copies: [{ isbn: OTHER }],
    });
  });

  it('counts the author’s books under the reader’s own spelling', () => {
    const owned = (author) => finish(ownedByAuthor(library.rows('book'), [author]));
    expect(owned('Fyodor Dostoevsky')).toEqual({ name: 'Dostoyevski', count: 1 });
    expect(owned('Charlotte Brontë')).toBeNull();
  });

  it('takes a search for a book only when it spells out the title', () => {
    const named = (query) => isNamedBy(query, work('Kara Kitap / Orhan Pamuk'));
    expect(
      ['kar', 'pamuk', 'KARA KİTAP', 'pamuk kara kitap', 'kara kitap 2'].filter(named),
    ).toEqual(['KARA KİTAP', 'pamuk kara kitap']);
  });

  it('offers the author’s wished volumes for a title that names none', () => {
    expect(possibleWishes(library, { title: 'Dune Mesihi', ...dune })).toMatchObject([
      { title: 'Dune 2' },
    ]);
    expect(possibleWishes(library, { title: 'Dune 5', ...dune })).toEqual([]);
  });
});
