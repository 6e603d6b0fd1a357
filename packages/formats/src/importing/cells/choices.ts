import { CHOICE_NAMES } from '@rafta/logic/books';
import { mapValues } from 'es-toolkit';
import { vocabulary } from './text';

type Names = Partial<Record<string, string>>;

const BINDING_WORDS = {
  paperback:
    'softcover, softback, trade paperback, mass market paperback, pb, karton, ciltsiz, ince kapak, paper back, Taschenbuch, broché, poche, tapa blanda, capa comum',
  hardcover:
    'hardback, hardbound, cloth, library binding, hc, sert kapak, bez cilt, board book, gebundene Ausgabe, relié, tapa dura, capa dura',
  leather: 'leather bound, deri, deri ciltli',
  spiral: 'spiral bound',
};

/** What other apps and people write, besides our own names. */
const OTHER_WORDS: Record<keyof typeof CHOICE_NAMES.en, Names> = {
  format: {
    print:
      'printed, physical, paper, book, paper book, comic book, unknown binding, kitap, basılı kitap, fiziksel',
    ebook:
      'digital, Kindle, Kindle edition, Nook, Kobo, EPUB, KEPUB, MOBI, AZW, AZW3, PDF, dijital',
    audiobook: 'audio, Audible, Audible audio, audio CD, MP3 CD, audio cassette, sesli',
  },
  ownership: {
    owned: 'own, mine, bende',
    borrowed: 'ödünç, emanet',
    givenAway: 'donated, gave away, gifted, bağışlandı',
    sold: 'sattım',
    lost: 'kayboldu',
  },
  binding: BINDING_WORDS,
  condition: {
    new: 'sıfır',
    likeNew: 'as new, fine, mint, excellent',
    fair: 'acceptable',
    poor: 'worn, kötü',
  },
  topics: {},
};

/** For each field with a fixed list of values, looks up the one that a word means. */
export const CHOICE_NAMED = mapValues(OTHER_WORDS, (others, field) => {
  const [en, tr]: [Names, Names] = [CHOICE_NAMES.en[field], CHOICE_NAMES.tr[field]];
  return vocabulary<string>(
    mapValues(en, (name, key) => [key, name, tr[key], others[key]].filter(Boolean).join(', ')),
  );
});
