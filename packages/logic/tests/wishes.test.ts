import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { libraryOf } from '../src/sync';
import {
  bookFromWish,
  editWish,
  fillBoughtBook,
  fillWish,
  mergeTwinWishes,
  isWebLink,
  linkIn,
  wishFormSchema,
  wishFromShare,
} from '../src/add';
import { pricesIn } from '../src/money';

describe('prices', () => {
  it.each([
    ['1.249,90 TL', [1249.9]],
    ['₺1.250', [1250]],
    ['118, 99 TL', [118.99]],
    ['101.360TL', [101360]],
    ['1\u00a0₺', [1]],
    ['69 TL 41.90 TL', [69, 41.9]],
    ['17,50 TRL', [17.5]],
    ['320 sayfa, poetry 2', []],
    ['1.2.3 TL', []],
  ])('reads %s', (text, prices) => {
    expect(pricesIn(text)).toEqual(prices.map((price) => ({ price, currency: 'TRY' })));
  });

  it('reads back whatever a locale writes', () => {
    const [locales, currencies] = [
      fc.constantFrom('tr', 'en', 'de', 'pl'),
      fc.constantFrom('TRY', 'EUR', 'GBP'),
    ];
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 999_999_999 }),
        locales,
        currencies,
        (cents, locale, currency) => {
          const price = cents / 100;
          expect(pricesIn(price.toLocaleString(locale, { style: 'currency', currency }))).toEqual([
            { price, currency },
          ]);
        },
      ),
      { seed: 3 },
    );
  });
});

describe('links', () => {
  it.each([
    ['Şuna bak (https://raf.test/a?b=1).', 'https://raf.test/a?b=1'],
    ['https://raf.test/Kar_(roman)', 'https://raf.test/Kar_(roman)'],
    ['İndirimde! kisa.test/x1', 'https://kisa.test/x1'],
    ['https://raf.test/ışık', 'https://raf.test/ışık'],
    ['Dr.Jekyll ve Bay Hyde', null],
    ['ftp://raf.test/a', null],
  ])('finds the link in %s', (text, link) => expect(linkIn(text)).toBe(link));

  it('opens only http and https', () => {
    const links = [
      'javascript:void(0)//https://raf.test',
      'rafta://wishes',
      'tel:1',
      'https://',
      '',
      'HTTP://raf.test',
    ];
    expect(links.filter(isWebLink)).toEqual(['HTTP://raf.test']);
  });
});

describe('shares', () => {
  const share = (id, text) => ({ id, text, receivedAt: 0 });
  const page = { title: 'Huzur', store: 'Raf', price: 250, currency: 'TRY', isbn: null };

  it('saves at once, fills in around what the reader typed, and renews on a second share', () => {
    const library = libraryOf([]);
    const wish = () => library.rows('wishItem')[0];
    library.edit([
      wishFromShare(library, share('1', 'Şuna bak: https://www.raf.test/huzur?utm_source=a')),
    ]);
    expect(wish()).toMatchObject({
      title: 'Şuna bak',
      store: 'raf.test',
      price: null,
      unread: true,
    });

    library.edit(
      editWish(wish(), wishFormSchema.parse({ ...wish(), title: 'Hediye', price: '1.249,90 TL' })),
    );
    library.edit(fillWish(library, wish(), page));
    expect(wish()).toMatchObject({ title: 'Hediye', store: 'Raf', price: 1249.9, unread: false });

    library.edit([wishFromShare(library, share('2', 'https://raf.test/huzur/?gclid=b#yorum'))]);
    library.edit(fillWish(library, wish(), page));
    expect(library.rows('wishItem')).toMatchObject([{ title: 'Hediye', price: 250 }]);
  });

  const FULL = 'https://www.raf.test/Huzur-Tanpinar/dp/9754180083/ref=sr_1?keywords=huzur';
  const details = { authors: ['Tanpınar'], coverUrl: '/api/media/covers/1', isbn: '9789754180084' };
  const bookPage = { ...page, ...details, pageUrl: 'https://raf.test/dp/9754180083?psc=1' };
  function shareAndRead(library, id, text, read = bookPage) {
    const edit = wishFromShare(library, share(id, text));
    library.edit([edit]);
    library.edit(fillWish(library, library.row('wishItem', edit.entityId), read));
    library.edit(mergeTwinWishes(library));
  }

  it.each([
    ['https://kisa.test/x', FULL],
    [FULL, 'https://kisa.test/x'],
    ['https://kisa.test/x', 'https://kisa.test/y'],
  ])('makes one wish of %s and %s, and keeps what was typed', (first, second) => {
    for (const ids of ['12', '21']) {
      const library = libraryOf([]);
      shareAndRead(library, ids[0], first);
      const [wish] = library.rows('wishItem');
      library.edit(editWish(wish, { ...wish, title: 'Hediye' }));
      shareAndRead(library, ids[1], second);
      expect(library.rows('wishItem')).toMatchObject([{ title: 'Hediye', price: 250, ...details }]);
      expect(mergeTwinWishes(library)).toEqual([]);
    }
  });

  it('keeps the same wish on two devices that shared one link before they synced', () => {
    const shares = ['phone', 'tablet'].map((id) => wishFromShare(libraryOf([]), share(id, FULL)));
    const [onPhone, onTablet] = [shares, [...shares].reverse()].map((edits) => {
      const library = libraryOf([]);
      library.edit(edits);
      library.edit(library.rows('wishItem').flatMap((wish) => fillWish(library, wish, null)));
      library.edit(mergeTwinWishes(library));
      return library.rows('wishItem').map(({ id }) => id);
    });
    expect(onPhone).toHaveLength(1);
    expect(onTablet).toEqual(onPhone);
  });

  it('keeps the shared titles of links that all lead to a sign-in page', () => {
    const library = libraryOf([]);
    const signIn = { ...page, title: '', price: null };
    shareAndRead(library, '1', 'Huzur https://kisa.test/x', signIn);
    shareAndRead(library, '2', 'Kar https://kisa.test/y', signIn);
    expect(
      library
        .rows('wishItem')
        .map(({ title }) => title)
        .sort(),
    ).toEqual(['Huzur', 'Kar']);
  });

  it.each([
    ['Şuna bak', 'Huzur'],
    ['Annemin kitabı', 'Annemin kitabı'],
  ])('fills a book bought before its page was read, now called %s', (present, title) => {
    const library = libraryOf([]);
    library.edit([wishFromShare(library, share('1', `Şuna bak ${FULL}`))]);
    const [wish] = library.rows('wishItem');
    library.edit([
      {
        entity: 'book',
        entityId: wish.id,
        set: { ...bookFromWish(wish, 'Adsız'), title: present },
      },
    ]);
    library.edit(fillBoughtBook(library, wish.id, bookPage, wish.title));
    expect(library.rows('book')).toMatchObject([
      { title, copyNote: FULL, price: null, ...details },
    ]);
  });

  it('makes one valid item of any text, however often the inbox gives it', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary', size: 'large' }),
        fc.option(fc.webUrl()),
        (text, url) => {
          const library = libraryOf([]);
          const receive = () =>
            library.edit([wishFromShare(library, share('1', `a${text} ${url}`))]);
          receive();
          receive();
          expect(library.rows('wishItem')).toHaveLength(1);
        },
      ),
      { seed: 3 },
    );
  });
});

it('takes a wish’s currency from its price, where one is typed there', () => {
  const typed = { title: 'Dune', store: '', currency: 'EUR', url: '' };
  const parse = (price) => wishFormSchema.parse({ ...typed, price });
  expect(parse('$12.99')).toMatchObject({ price: 12.99, currency: 'USD' });
  expect(parse('12,99')).toMatchObject({ price: 12.99, currency: 'EUR' });
});
