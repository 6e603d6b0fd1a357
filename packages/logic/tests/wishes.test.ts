import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { libraryOf } from '../src/sync';
import { editWish, fillWish, isWebLink, linkIn, wishFormSchema, wishFromShare } from '../src/add';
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
