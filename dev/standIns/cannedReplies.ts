import type { NamedBook, Passage, SightedBook } from '@rafta/types/endpoints/librarian';

export interface ChatRequest {
  messages: { role: string; content: string | { image_url: { url: string } }[] }[];
}

type Material =
  | { books: NamedBook[]; unread?: NamedBook[] }
  | { passages: (Passage & { number: number })[] }
  | (NamedBook & { read: string });

const SPINES: SightedBook[] = [
  { title: 'Kürk Mantolu Madonna', authors: ['Sabahattin Ali'], publisher: '' },
  { title: 'Kambur', authors: ['Şule Gürbüz'], publisher: '' },
  { title: 'Gece Dersleri', authors: ['Latife Tekin'], publisher: '' },
  { title: 'Tutunamayanlar', authors: ['Oğuz Atay'], publisher: '' },
  { title: 'Tante Rosa', authors: [], publisher: '' },
];

const SUGGESTED = [
  {
    title: 'Saatleri Ayarlama Enstitüsü',
    authors: ['Ahmet Hamdi Tanpınar'],
    en: 'a dry comedy about a country setting its clocks by a new age',
    tr: 'saatini yeni bir çağa ayarlayan bir ülkenin ince alaylı hikâyesi',
  },
  {
    title: 'So Long, See You Tomorrow',
    authors: ['William Maxwell'],
    en: 'a short book about what memory owes to a friend',
    tr: 'belleğin bir dosta olan borcu üzerine kısa bir kitap',
  },
  {
    title: 'Stoner',
    authors: ['John Williams'],
    en: 'one quiet life, told with complete attention',
    tr: 'büyük bir dikkatle anlatılmış sessiz bir hayat',
  },
  {
    title: 'Yenişehir’de Bir Öğle Vakti',
    authors: ['Sevgi Soysal'],
    en: 'a whole city seen in a single noon',
    tr: 'tek bir öğle vaktine sığan koca bir şehir',
  },
];

/** What the stand-in says. It repeats what it was sent, so that a test can see it arrive. */
export function cannedReply({ messages: [system, user] }: ChatRequest): object {
  if (typeof user?.content !== 'string') return { books: SPINES };
  const turkish = String(system?.content).includes('in Turkish');
  const material = JSON.parse(user.content) as Material;

  if ('books' in material && material.unread) {
    const read = material.books[0]?.title;
    const reason = turkish ? `${read} üstüne iyi gider.` : `It follows well after ${read}.`;
    return { suggestions: material.unread.slice(0, 5).map((book) => ({ ...book, reason })) };
  }
  if ('books' in material) {
    const suggestions = SUGGESTED.map(({ en, tr, ...book }, at) => {
      const read = material.books[at % material.books.length]?.title;
      return {
        ...book,
        reason: turkish ? `${read} üstüne iyi gider: ${tr}.` : `After ${read}, ${en}.`,
      };
    });
    return { suggestions };
  }
  if ('passages' in material) {
    const sentences = material.passages.slice(0, 3).map(({ bookTitle, text, number }) => {
      const lead = turkish ? `${bookTitle} için şunu saklamışsın` : `From ${bookTitle} you kept`;
      return `${lead}: “${[...text].slice(0, 160).join('')}” [${number}]`;
    });
    return { answer: sentences.join('\n\n') };
  }
  const page = material.read.replace(/\D/g, '');
  const summary = turkish
    ? `${material.title}, ${page}. sayfaya kadar: başlıca kişileri ve yaşadıkları yeri tanıdın; onları yola çıkaran soru da artık ortada.\n\nBu, yerel deneme modelinin hazır yanıtıdır.`
    : `${material.title}, up to page ${page}: you have met the main characters and the place where they live, and the question that sets them moving is now in the open.\n\nThis is a canned reply from the local test model.`;
  return { known: true, summary };
}
