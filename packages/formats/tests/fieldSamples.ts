import { BOOK_FIELD_NAMES, BOOK_FIELDS, CHOICE_NAMES } from '@rafta/logic/books';
import { RECORD_KINDS } from '@rafta/types';

/** Values of each type. Those of a field with a companion are pairs. */
const SAMPLES = {
  text: ['Çalıkuşu, "Dağ"; Taş', '1984', '=Eşit değil'],
  names: [['Oğuz Atay'], ['King, Jr.'], ['Le Guin, Ursula K.', 'İhsan Oktay Anar']],
  tags: [['imzalı'], ['ilk baskı', 'sahaf']],
  isbn: ['9789754180084'],
  year: [[1955], [-400], [1899, '1317 H.'], [1923, '[1923?]']],
  pages: [[1], [96], [1574, 'xvi+1574']],
  money: [
    [0, 'EUR'],
    [1249.9, 'TRY'],
    [1250, 'ISK'],
    [12.99, 'USD'],
  ],
  paragraph: ['"Anneme"; mavi mürekkeple.\nSırtı yıpranmış.'],
  series: [
    [{ name: 'C#; Adım #5', number: null }],
    [{ name: 'Dune', number: '2.5' }],
    [
      { name: '1001 Temel Eser', number: '1–3' },
      { name: 'Modern Klasikler', number: '14' },
    ],
  ],
  flag: [true],
  date: ['1987', '2019-03', '2019-03-04'],
  language: ['tr', 'de'],
  topics: [Object.keys(CHOICE_NAMES.en.topics), ['classics', 'poetry']],
};

/** For every row of the table of fields: its name, and what entering a sample value sets. */
export const FIELD_CASES = BOOK_FIELD_NAMES.flatMap((name) => {
  const { type, companion } = BOOK_FIELDS[name];
  const isNotDefault = (choice) => choice !== RECORD_KINDS.book.defaults[name];
  const values =
    type === 'choice' ? Object.keys(CHOICE_NAMES.en[name]).filter(isNotDefault) : SAMPLES[type];
  return values.map((value) => [
    name,
    companion
      ? { [name]: value[0], ...(value[1] && { [companion]: value[1] }) }
      : { [name]: value },
  ]);
});
