import fc from 'fast-check';
import { mapValues } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { bookFormSchema, bookFormValues } from '../src/books';
import {
  asInputs,
  doubtfulInputs,
  imprintLines,
  inputsToFill,
  knownNames,
  printedIsbns,
  readImprint,
  readLineAs,
  recognisePage,
} from '../src/imprint';
import { formatIsbn, withCheckDigit } from '../src/isbn';
import { Frame } from '../src/pictures';
import { finish, shelved } from './support/shelved';

const found = (text, x, y, height = 20) => ({
  text,
  start: { x, y },
  end: { x: x + text.length * 8, y },
  height,
});

/** A line that starts with # is twice as large, and one with ## three times. */
function page(text) {
  let y = 0;
  return imprintLines(
    text.split('\n').map((line) => {
      const [, marks, words] = /^\s*(#*)(.*)/.exec(line);
      const height = 20 * (marks.length + 1);
      return found(words, 0, (y += 1.5 * height), height);
    }),
  );
}

const read = (text, known) => readImprint(page(text), 2027, known);
const valuesOf = (imprint) => mapValues(imprint, ({ value }) => value);
const doubted = (imprint) => Object.keys(doubtfulInputs(asInputs(imprint)));
const knowing = (...books) =>
  finish(knownNames(shelved(books.map((book) => ({ title: 'A', ...book }))).rows('book')));

describe('a printed ISBN', () => {
  it.each([
    ['ISBN 978-975-363-802-9', '9789753638029'],
    ['İSBN: 978 - 975 - 363 - 8O2 - 9', '9789753638029'],
    ['9 "789753"638029 >', '9789753638029'],
    ['ISBN\n975 363 802 7', '9789753638029'],
    ['17897531163802911', '9789753638029'],
    ['975-363-802-7', '9789753638029'],
    ['ISBN-10: O-8044-2957-x (pbk.)', '9780804429573'],
    ['ISBN 978-0-14-143947-1 (Tk.)\nISBN 978-0-14-144114-6 (2. c)', '9780141441146'],
    ['ISBN 978-0-14-143947-1 (ebook) ISBN 978-0-14-144114-6 (cased)', '9780141441146'],
    ['e-ISBN 978-0-14-143947-1\nISBN 978-0-14-144114-6', '9780141441146'],
  ])('is read in %j', (text, isbn) => {
    expect(printedIsbns(text.split('\n'))).toEqual([isbn]);
  });

  it.each(['ISBN 978-975-363-802-8', 'Tel: 0 141 441 143', '8690000000012', 'ISBN 975-363-802'])(
    'is not found in %j',
    (text) => expect(printedIsbns([text])).toEqual([]),
  );

  it('is never accepted with one digit misread', () => {
    const digits = fc.stringMatching(/^\d{6}$/);
    fc.assert(
      fc.property(digits, fc.nat(12), fc.integer({ min: 1, max: 9 }), (body, place, shift) => {
        const isbn = withCheckDigit(`978975${body}`);
        let at = 0;
        const misread = formatIsbn(isbn).replace(/\d/g, (digit) =>
          at++ === place ? String((Number(digit) + shift) % 10) : digit,
        );
        expect(printedIsbns([`ISBN ${formatIsbn(isbn)}`])).toEqual([isbn]);
        expect(printedIsbns([`ISBN ${misread}`])).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('a Turkish imprint page', () => {
  it('gives this printing, and the publisher and not the printer', () => {
    const imprint = read(`
      Baskı ve Cilt
      Deniz Basım Yayıncılık Ltd. Şti.
      Kumru Yayınları - 412
      Dünya Edebiyatı - 37
      Beyaz Geceler / Fyodor Dostoyevski
      Özgün adı: Belye Noçi
      Rusça aslından çevirenler: Nihal Yalaza Taluy - Ergin Altay
      Kitap editörü: Selim İleri
      © Kumru Kültür Yayıncılık A.Ş., 2003
      1. baskı: İstanbul, Mart 2004
      12. baskı: İstanbul, Ocak 2019
      Lale Cad. No: 2024 Sertifika No: 2021
      ISBN 978-975-363-802-9`);
    expect(valuesOf(imprint)).toEqual({
      title: 'Beyaz Geceler',
      authors: ['Fyodor Dostoyevski'],
      translators: ['Nihal Yalaza Taluy', 'Ergin Altay'],
      originalTitle: 'Belye Noçi',
      publisher: 'Kumru Yayınları',
      year: 2019,
      edition: '12. baskı',
      series: [{ name: 'Dünya Edebiyatı', number: '37' }],
      isbn: '9789753638029',
    });
    expect(doubted(imprint)).toEqual(['series']);
  });

  it('is read in capitals, with each value under its label', () => {
    const imprint = read(`
      MODERN KLASİKLER DİZİSİ - 21
      WILLIAM GOLDING
      SİNEKLERİN TANRISI
      ÖZGÜN ADI
      LORD OF THE FLIES
      İNGİLİZCE ASLINDAN ÇEVİREN
      MÎNA URGAN
      GÖRSEL YÖNETMEN
      ABİDİN DİNO
      © KUMRU KÜLTÜR YAYINLARI, 2001
      I. BASIM NİSAN 2001, İSTANBUL
      XIV. BASIM
      EKİM 2011, İSTANBUL
      BASKI
      YILDIZ MATBAACILIK`);
    expect(valuesOf(imprint)).toEqual({
      title: 'Sineklerin Tanrısı',
      authors: ['William Golding'],
      translators: ['Mîna Urgan'],
      originalTitle: 'Lord of the Flies',
      publisher: 'Kumru Kültür Yayınları',
      year: 2011,
      edition: 'XIV. Basım',
      series: [{ name: 'Modern Klasikler Dizisi', number: '21' }],
    });
  });

  it('is read as a table of labels and values', () => {
    const rows = [
      ['Kitabın Adı', ': Yaban'],
      ['Yazarı', ': Yakup Kadri Karaosmanoğlu'],
      ['Kapak', ': Abidin Dino'],
      ['Yayınevi', ': Kumru'],
      ['Baskı', ': 3. Baskı, 1998'],
    ];
    const cells = rows.flatMap((row, y) => row.map((text, x) => found(text, 300 * x, 30 * y)));
    expect(valuesOf(readImprint(imprintLines(cells), 2027))).toEqual({
      title: 'Yaban',
      authors: ['Yakup Kadri Karaosmanoğlu'],
      publisher: 'Kumru',
      year: 1998,
      edition: '3. Baskı',
    });
  });

  it('gives no publisher where only a printer is named', () => {
    expect(valuesOf(read('Ekin Basımevi, İstanbul 1962'))).toEqual({ year: 1962 });
  });
});

describe('an English copyright page', () => {
  it('gives this edition’s publisher and its last reprint', () => {
    const imprint = read(`
      First published in French as La Peste 1947
      First published in Great Britain by Heron & Sons 1948
      This edition published in 1989 by
      Linnet Books Ltd, 27 Mill Lane, London
      Reprinted 1990, 1992,
      1994 (twice)
      Copyright © Albert Camus, 1947
      Translation copyright © 1948 by Stuart Gilbert
      Stuart Gilbert has asserted his right to be named as the translator
      Printed in Great Britain by Riverside Press
      Copyright, Designs and Patents Act 1998
      ISBN 0 14 144114 3`);
    expect(valuesOf(imprint)).toEqual({
      authors: ['Albert Camus'],
      translators: ['Stuart Gilbert'],
      originalTitle: 'La Peste',
      publisher: 'Linnet Books',
      year: 1994,
      isbn: '9780141441146',
    });
    expect(doubted(imprint)).toEqual(['authors', 'translators', 'originalTitle']);
  });

  it('reads a cataloguing record that wraps, and takes no person for the publisher', () => {
    const imprint = read(`
      Publisher: Allen Lane
      Library of Congress Cataloging-in-Publication Data
      Title: The dispossessed : an ambiguous
      utopia / Ursula K.
      Le Guin.
      Description: New York : Linnet Press, Inc., 2020. | Includes index.
      ISBN 9780141441146`);
    expect(valuesOf(imprint)).toEqual({
      title: 'The dispossessed: an ambiguous utopia',
      authors: ['Ursula K. Le Guin'],
      publisher: 'Linnet Press',
      year: 2020,
      isbn: '9780141441146',
    });
  });

  it.each([
    ['Second edition 2004\n10 9 8 7 6 5 4 3 2 1', []],
    ['Second edition 2004\n10 9 8 7 6', ['year']],
    ['© 2004', ['year']],
  ])('in %j doubts %j', (text, fields) => {
    expect(read(text).year.value).toBe(2004);
    expect(doubted(read(text))).toEqual(fields);
  });
});

it.each([
  [
    '#SABAHATTİN ALİ\n##KÜRK MANTOLU\n##MADONNA\nRoman\nKUMRU KİTABEVİ\nİstanbul, 1943',
    {
      title: 'Kürk Mantolu Madonna',
      authors: ['Sabahattin Ali'],
      publisher: 'Kumru Kitabevi',
      year: 1943,
    },
  ],
  [
    '##DAVID COPPERFIELD\n#Charles Dickens\nLONDON\nLINNET PRESS\nMCMXXIII',
    {
      title: 'David Copperfield',
      authors: ['Charles Dickens'],
      publisher: 'Linnet Press',
      year: 1923,
    },
  ],
  [
    '##Snow\nby\n#Orhan Pamuk\nTranslated from the Turkish\nby Maureen Freely',
    { title: 'Snow', authors: ['Orhan Pamuk'], translators: ['Maureen Freely'] },
  ],
  ['George Orwell\n##1984', { title: '1984', authors: ['George Orwell'] }],
  [
    '##Good Omens\nTerry Pratchett\nNeil Gaiman',
    { title: 'Good Omens', authors: ['Terry Pratchett', 'Neil Gaiman'] },
  ],
])('reads the title page %j', (text, expected) => {
  expect(valuesOf(read(text))).toEqual(expected);
});

describe('the reader’s own names', () => {
  const known = knowing(
    { authors: ['Sâmiha Ayverdi'], publisher: 'Kumru Yayınevi' },
    { authors: ['Ahmet Altan'] },
  );

  it('tell the author from the title, and give the spelling', () => {
    const imprint = read('##SAMIHA AYVERDI\n#Mesihpaşa İmamı\nKUMRU', known);
    expect(valuesOf(imprint)).toEqual({
      title: 'Mesihpaşa İmamı',
      authors: ['Sâmiha Ayverdi'],
      publisher: 'Kumru Yayınevi',
    });
  });

  it('mend a misread letter, with a doubt, and leave another person alone', () => {
    const mended = read('Yazar: Samiha Ayvendi', known);
    expect([mended.authors.value, doubted(mended)]).toEqual([['Sâmiha Ayverdi'], ['authors']]);
    expect(read('Yazar: Mehmet Altan', known).authors.value).toEqual(['Mehmet Altan']);
  });
});

it.each([
  ['translators', 'Çeviren: TAHSİN YÜCEL', ['Tahsin Yücel']],
  ['authors', 'Copyright © 1990 by Ursula K. Le Guin', ['Ursula K. Le Guin']],
  ['title', 'By the Sea', 'By the Sea'],
  ['year', '3. Baskı: Mart 1998', 1998],
  ['edition', '3. Baskı: Mart 1998', '3. Baskı'],
  ['year', 'Roman', undefined],
])('reads a chosen line as %s: %j', (field, text, expected) => {
  const lines = page(text);
  expect(readLineAs(field, lines[0], lines)[field]?.value).toEqual(expected);
});

it('lets a second page improve on the first, and never on the reader', () => {
  const opened = bookFormValues({ publisher: 'Mine' });
  const first = inputsToFill(opened, {}, read('Huzur\n© 1949\nKumru Yayınları'));
  expect(valuesOf(first)).toEqual({ title: 'Huzur', year: '1949' });

  const typed = { ...opened, ...valuesOf(first), title: 'Huzur (ciltli)' };
  const second = inputsToFill(typed, first, read('Kitabın adı: Beş Şehir\n5. Baskı 1992'));
  expect(valuesOf(second)).toEqual({ year: '1992', edition: '5. Baskı' });
});

describe('a second look at a photo', () => {
  const broken = () => Promise.reject(new Error('The engine did not start.'));
  const lying = (text, angle) => ({
    text,
    corners: new Frame({ x: 500, y: 500 }, angle).quad({ left: 0, top: 0, right: 200, bottom: 20 }),
  });
  const textsFrom = async (engines, options = {}) =>
    (await recognisePage(engines, options)).map(({ text }) => text);

  it.each([
    [Math.PI / 2, 3],
    [Math.PI, 2],
    [-Math.PI / 2, 1],
  ])('turns a page that lies at %f radians upright', async (angle, upright) => {
    const engines = {
      readPrint: async (turns) => [
        turns === upright
          ? found('Kuyucaklı Yusuf', 0, 0)
          : { ...found('jnsnA ıpjeonAny', 0, 0), confidence: 0.5 },
      ],
      readScattered: async () => [lying('Kuyucakli Yusuf', angle)],
    };
    expect(await textsFrom(engines)).toEqual(['Kuyucaklı Yusuf']);
  });

  it('is taken at a legible page only for an ISBN', async () => {
    const engines = {
      readPrint: async () => [found('Kuyucaklı Yusuf', 0, 0)],
      readScattered: async () => [lying('ISBN978-975-363-802-9', 0)],
    };
    expect(await textsFrom(engines)).toEqual(['Kuyucaklı Yusuf']);
    expect(await textsFrom(engines, { seeksIsbn: true })).toContain('ISBN 978-975-363-802-9');
  });

  it('may fail, as long as the first did not', async () => {
    const readPrint = async () => [found('Kar', 0, 0)];
    expect(await textsFrom({ readPrint, readScattered: broken })).toEqual(['Kar']);
    await expect(textsFrom({ readPrint: broken, readScattered: broken })).rejects.toThrow();
  });
});

it('fills a form that can be saved, whatever the page holds', () => {
  const word = fc.oneof(
    fc.constantFrom(
      ...'Çeviren: Yazar by ISBN © / , - 3. Baskı 1998 Yayınları Dizisi Ali KEMAL published as İ'.split(
        ' ',
      ),
    ),
    fc.string({ unit: 'grapheme', maxLength: 6 }),
  );
  const lines = fc.array(fc.array(word, { maxLength: 8 }).map((words) => words.join(' ')));
  fc.assert(
    fc.property(lines, (texts) => {
      const filled = valuesOf(asInputs(read(texts.join('\n'))));
      const inputs = { ...bookFormValues({ title: 'A' }), ...filled };
      expect(bookFormSchema().safeParse(inputs).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 500 },
  );
});
