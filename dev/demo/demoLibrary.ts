import { derivedId } from '@rafta/logic/ids';
import type { Edit, Fields, RoomObjectType } from '@rafta/types';
import { findKey } from 'es-toolkit';
import { seededRandom, type Random } from './random';
import { REAL_TITLES, type RealTitle } from './titles';

interface DemoRoom {
  name: string;
  /** How many books stand on each shelf of each bookcase. A pair has a back row. */
  bookcases: Record<string, (number | [front: number, back: number])[]>;
  onFloor?: { kind: 'pile' | 'box'; name: string; books: number };
  objects: { type: RoomObjectType; x: number; depth: number }[];
}

const ROOMS: DemoRoom[] = [
  {
    name: 'Salon',
    bookcases: { 'Pencere yanı': [13, 14, 13, 16], 'Ceviz kitaplık': [11, [12, 12], 11, 10] },
    objects: [
      { type: 'fireplace', x: 0.82, depth: 0.85 },
      { type: 'armchair', x: 0.3, depth: 0.4 },
      { type: 'cat', x: 0.6, depth: 0.2 },
      { type: 'plant', x: 0.08, depth: 0.7 },
    ],
  },
  {
    name: 'Çalışma odası',
    bookcases: { 'Masa arkası': [11, 10, 11, 9] },
    onFloor: { kind: 'box', name: 'Koli 1', books: 12 },
    objects: [
      { type: 'clock', x: 0, depth: 0.7 },
      { type: 'armchair', x: 0.57, depth: 0.45 },
      { type: 'plant', x: 0.27, depth: 0.7 },
    ],
  },
  {
    name: 'Yatak odası',
    bookcases: { Başucu: [11, 9] },
    onFloor: { kind: 'pile', name: 'Sıradakiler', books: 8 },
    objects: [
      { type: 'cat', x: 0.35, depth: 0.3 },
      { type: 'plant', x: 0.6, depth: 0.75 },
    ],
  },
];

const BEGUN: Record<string, Pick<Fields<'book'>, 'status' | 'currentPage'>> = {
  'Saatleri Ayarlama Enstitüsü': { status: 'reading', currentPage: 148 },
  'Puslu Kıtalar Atlası': { status: 'reading', currentPage: 80 },
  'The Dispossessed': { status: 'reading', currentPage: 291 },
  Tutunamayanlar: { status: 'paused', currentPage: 212 },
  Ulysses: { status: 'paused', currentPage: 64 },
};

const volume = (name: string, number: number): Partial<Fields<'book'>> => ({
  series: [{ name, number: String(number) }],
});

const INCE_MEMED: Partial<Fields<'book'>> = {
  publisher: 'Yapı Kredi Yayınları',
  binding: 'paperback',
  acquiredOn: '2019-11',
  acquiredFrom: 'Kitap fuarı',
  price: 38,
  currency: 'TRY',
};

/** The Hainish Cycle has gaps. */
const COLLECTED: Record<string, Partial<Fields<'book'>>> = {
  'İnce Memed 1': { ...INCE_MEMED, ...volume('İnce Memed', 1) },
  'İnce Memed 2': { ...INCE_MEMED, ...volume('İnce Memed', 2) },
  'İnce Memed 3': { ...INCE_MEMED, ...volume('İnce Memed', 3) },
  'İnce Memed 4': { ...INCE_MEMED, ...volume('İnce Memed', 4) },
  'The Fellowship of the Ring': volume('The Lord of the Rings', 1),
  'The Two Towers': volume('The Lord of the Rings', 2),
  'The Return of the King': volume('The Lord of the Rings', 3),
  'The Left Hand of Darkness': volume('Hainish Cycle', 4),
  'The Dispossessed': {
    ...volume('Hainish Cycle', 6),
    acquiredOn: '2023',
    price: 9.99,
    currency: 'GBP',
  },
  'Esir Şehrin İnsanları': volume('Esir Şehir', 1),
  'Suç ve Ceza': { originalTitle: 'Преступление и наказание', binding: 'hardcover' },
  Huzur: {
    publisher: 'Remzi Kitabevi',
    edition: '1. baskı',
    binding: 'leather',
    condition: 'good',
    acquiredOn: '2016-05-14',
    acquiredFrom: 'Sahaflar Çarşısı',
    price: 1250,
    currency: 'TRY',
    copyNote: 'Sonradan ciltlenmiş. İlk sayfada eski sahibinin mührü var.',
  },
};

const AUTHORS_BY_PUBLISHER: Record<string, string[]> = {
  'Yapı Kredi Yayınları': ['Sabahattin Ali', 'Orhan Pamuk', 'Yaşar Kemal', 'Nâzım Hikmet'],
  'İletişim Yayınları': ['Oğuz Atay', 'İhsan Oktay Anar', 'Yakup Kadri Karaosmanoğlu'],
  'Dergâh Yayınları': ['Ahmet Hamdi Tanpınar'],
  'İnkılâp Kitabevi': ['Reşat Nuri Güntekin'],
  'Can Yayınları': ['Halide Edib Adıvar', 'Yusuf Atılgan'],
  'Ötüken Neşriyat': ['Peyami Safa'],
  Gollancz: ['Ursula K. Le Guin'],
};

const FIRST_YEAR = 2012;
const BOOKS_PER_YEAR = 13;

/** The library grew in the order of its titles, and the latest books have no date. */
function provenance({ authors }: RealTitle, index: number): Partial<Fields<'book'>> {
  const year = FIRST_YEAR + Math.floor(index / BOOKS_PER_YEAR);
  const publishes = (theirs: string[]): boolean => theirs.includes(authors[0] ?? '');
  return {
    publisher: findKey(AUTHORS_BY_PUBLISHER, publishes) ?? null,
    acquiredOn: year <= 2025 ? String(year) : null,
  };
}

const NOTES: Record<string, { text: string; page: number }> = {
  'Saatleri Ayarlama Enstitüsü': {
    text: 'Nuri Efendi saatlerden insanlardan söz eder gibi söz ediyor. Kulüpte bunu konuşalım.',
    page: 34,
  },
  'Puslu Kıtalar Atlası': {
    text: 'Uzun İhsan Efendi dünyayı evinden çıkmadan, düş görerek haritalıyor.',
    page: 46,
  },
  'The Dispossessed': {
    text: 'The wall from the first page keeps coming back. Which side is inside depends on who looks.',
    page: 120,
  },
};

function readingState(random: Random, { title, pageCount }: RealTitle): Partial<Fields<'book'>> {
  return BEGUN[title] ?? (random.chance(45) ? { status: 'finished', currentPage: pageCount } : {});
}

/** Three furnished rooms of real books. The few that do not fit stay Unplaced. */
export function demoLibrary(): Edit[] {
  const random = seededRandom(1923);
  const edits: Edit[] = [];
  const places: Pick<Fields<'book'>, 'shelfId' | 'shelfOrder'>[] = [];
  const addShelf = (shelfId: string, set: Partial<Fields<'shelf'>>, books: number): void => {
    edits.push({ entity: 'shelf', entityId: shelfId, set });
    for (let place = 1; place <= books; place++)
      places.push({ shelfId, shelfOrder: place * 65_536 });
  };

  ROOMS.forEach((room, roomOrder) => {
    const roomId = random.id();
    edits.push({ entity: 'room', entityId: roomId, set: { name: room.name, order: roomOrder } });
    for (const object of room.objects) {
      edits.push({ entity: 'roomObject', entityId: random.id(), set: { roomId, ...object } });
    }
    Object.entries(room.bookcases).forEach(([name, shelves], order) => {
      const bookcaseId = random.id();
      edits.push({ entity: 'bookcase', entityId: bookcaseId, set: { roomId, name, order } });
      shelves.forEach((books, shelf) => {
        const shelfId = random.id();
        const [front = 0, back] = [books].flat();
        const set = { bookcaseId, order: shelf };
        addShelf(shelfId, set, front);
        if (back) addShelf(derivedId('back row', shelfId), { ...set, behindId: shelfId }, back);
      });
    });
    if (room.onFloor) {
      const { kind, name, books } = room.onFloor;
      const bookcaseId = derivedId(kind, roomId);
      const order = Object.keys(room.bookcases).length;
      edits.push({ entity: 'bookcase', entityId: bookcaseId, set: { roomId, name, kind, order } });
      addShelf(derivedId('shelf', bookcaseId), { bookcaseId }, books);
    }
  });

  REAL_TITLES.forEach((work, index) => {
    const bookId = random.id();
    const tags = random.chance(12) ? [random.pick(['hediye', 'sahaf', 'kitap kulübü'])] : [];
    const set = {
      ...work,
      ...provenance(work, index),
      ...COLLECTED[work.title],
      tags,
      ...readingState(random, work),
      ...places[index],
    };
    edits.push({ entity: 'book', entityId: bookId, set });
    const note = NOTES[work.title];
    if (note) edits.push({ entity: 'note', entityId: random.id(), set: { bookId, ...note } });
  });
  return edits;
}
