import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatIsbn, normalIsbn, readIsbn, withCheckDigit } from '../src/isbn';

const isbns = fc
  .integer({ min: 0, max: 99_999 })
  .map((n) => withCheckDigit(`9780141${String(n).padStart(5, '0')}`));

describe('reading an ISBN', () => {
  it.each([
    '9789754180084',
    '9754180083',
    '975-418-008-3',
    ' 978 975 418 008 4\n',
    'ISBN 978-975-418-008-4',
    'isbn-10: 9754180083',
    'ISBN-13: 978\u2010975\u2011418\u2013008\u22124',
    'ISBN9789754180084',
    '9754180083 (pbk.)',
    '\u200e978-9754180084',
    '９７８９７５４１８００８４',
    '978975418008490000',
    '9789754180084 07',
  ])('takes %j as one number', (typed) => {
    expect(readIsbn(typed)).toEqual({ kind: 'valid', isbn: '9789754180084', isbn10: '9754180083' });
  });

  it('takes a small x as the check digit', () => {
    expect(normalIsbn('0-8044-2957-x')).toBe('9780804429573');
  });

  it.each(['9791038704022', '979-8-88890-450-3'])('finds %s valid, with no ISBN-10', (typed) => {
    expect(readIsbn(typed)).toEqual({
      kind: 'valid',
      isbn: typed.replaceAll('-', ''),
      isbn10: null,
    });
  });

  it('reads an older Turkish 979-975 number as its ISBN', () => {
    expect(readIsbn('9799758364038')).toMatchObject({ kind: 'valid', isbn10: '9758364030' });
  });

  it.each(['8690000000012', '9771234567003', '9790260000438'])('knows %s is no book', (typed) => {
    expect(readIsbn(typed)).toEqual({ kind: 'otherBarcode' });
  });

  it.each(['', '978975', 'Huzur', '97897541800844'])('finds %j malformed', (typed) => {
    expect(readIsbn(typed)).toEqual({ kind: 'malformed' });
  });

  it('gives one number for both forms, with or without hyphens', () => {
    const property = fc.property(isbns, (isbn) => {
      expect(normalIsbn(formatIsbn(isbn))).toBe(isbn);
      expect(normalIsbn(readIsbn(isbn).isbn10)).toBe(isbn);
    });
    fc.assert(property, { seed: 1 });
  });

  it('doubts any number with one wrong digit, and keeps it', () => {
    const slips = [fc.integer({ min: 3, max: 12 }), fc.integer({ min: 1, max: 9 })];
    const property = fc.property(isbns, ...slips, (isbn, at, by) => {
      const wrong = isbn.slice(0, at) + ((Number(isbn[at]) + by) % 10) + isbn.slice(at + 1);
      expect(readIsbn(wrong)).toEqual({ kind: 'doubtful', isbn: wrong });
    });
    fc.assert(property, { seed: 2 });
  });
});
