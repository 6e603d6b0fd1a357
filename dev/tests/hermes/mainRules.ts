import { atOnce } from '@rafta/formats/files';
import { createBookSorter, nextVolume, parseBookField } from '@rafta/logic/books';
import { yearSummary } from '@rafta/logic/reading';
import { booksBetween, layOutRoom } from '@rafta/logic/room';
import { knownNames, readImprint } from '@rafta/logic/imprint';
import { searchLibrary } from '@rafta/logic/search';
import { devicePolicies, openReplica } from '@rafta/logic/sync';
import { OBJECT_MODELS } from '@rafta/mobile/features/room/walk/models/objects';
import { geometryOf } from '@rafta/mobile/features/room/walk/models/parts';
import { mapValues, sum } from 'es-toolkit';
import { previewFile } from '../../bench/work/importWork';
import { tabFigures } from '../../bench/work/readingWork';

/** Saves the edits, and gives the library that a restart finds. */
async function commitAndReopen(edits) {
  const values = {};
  const storage = {
    getAllKeys: async () => Object.keys(values),
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values[key] ?? null])),
    setMany: async (entries) => void Object.assign(values, entries),
    removeMany: async (keys) => keys.forEach((key) => delete values[key]),
  };
  async function open() {
    const replica = await openReplica({ storage, now: () => Date.UTC(2027, 0, 1), onChange() {} });
    await replica.loadRest();
    return replica;
  }
  await (await open()).commit(() => edits, devicePolicies(null));
  return (await open()).library;
}

const IMPRINT = [
  'SİNEKLERİN TANRISI / WILLIAM GOLDING',
  'Çeviren: Mîna Urgan',
  '© Kumru Yayınları, 2001',
  'Üçüncü basım: Ekim 2011',
  'ISBN 975-363-8O2-7',
].map((text, row) => ({ text, y: 30 * row, height: 20 }));

function modelSummary(model) {
  const { array } = geometryOf(model(0)).getAttribute('position');
  // The engines' sines differ in the last digits.
  return { numbers: array.length, total: sum(Array.from(array, Math.abs)).toFixed(2) };
}

export default async function mainRules({ edits, queries, csv, workbook }) {
  const library = await commitAndReopen(edits);
  const books = library.rows('book');
  const entriesOf = async (file) => (await previewFile(new Uint8Array(file))).groups.all;
  return {
    books,
    found: queries.map((query) => atOnce(searchLibrary(library, query, { limit: 10 }))),
    sorted: ['title', 'author'].map((order) => atOnce(createBookSorter(order)(books))),
    typed: [
      ...['1317 H.', 'MÖ 400', 'MCMXXIII'].map((text) => parseBookField('year', text)),
      parseBookField('pageCount', 'xvi, 1.574 s.'),
      parseBookField('price', '1.249,90 TL'),
      nextVolume({ ...books[0], title: 'Tarih-i Cevdet, CİLT 3' }),
    ],
    imprint: readImprint(IMPRINT, 2027, atOnce(knownNames(books))),
    csv: await entriesOf(csv),
    workbook: await entriesOf(workbook),
    reading: [tabFigures(library), yearSummary(library, '2026', 'Europe/Istanbul')],
    shelved: booksBetween(layOutRoom(library, library.rows('room')[0].id), 0, 30),
    models: mapValues(OBJECT_MODELS, modelSummary),
  };
}
