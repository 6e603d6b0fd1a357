import type { Topic } from '../books';
import { foldedWords } from '../text';

/** Whole words and phrases of English and Turkish subject headings, folded. */
const KEYWORDS: Record<Topic, string> = {
  fiction: 'fiction, novel, novels, romanlar, romani, romanlari, kurgu, kurmaca',
  classics: 'classics, klasik, klasikler, klasikleri',
  shortStories:
    'short stories, oyku, oykuler, oykusu, oykuleri, hikaye, hikayeler, hikayesi, hikayeleri',
  poetry: 'poetry, poems, siir, siiri, siirler, siirleri',
  drama: 'drama, plays, theater, theatre, tiyatro, tiyatrosu, piyes',
  essays: 'essay, deneme, denemeler, denemesi, denemeleri',
  mystery: 'mysteries, detective, thriller, thrillers, suspense, polisiye, gerilim',
  scienceFiction:
    'science fiction, sci fi, dystopias, dystopian, bilim kurgu, bilimkurgu, distopya',
  fantasy: 'fantastik, fantezi',
  romance: 'love stories, romantik, ask romanlari',
  comics: 'comic, graphic novel, graphic novels, manga, cizgi roman, cizgi romanlar, karikatur',
  children:
    'childrens, juvenile, cocuk edebiyati, cocuk kitaplari, cocuk romanlari, cocuk hikayeleri, masal, masallar',
  biography:
    'biographies, autobiography, memoir, memoirs, biyografi, otobiyografi, ani, anilar, hatirat',
  history: 'tarih, tarihi',
  philosophy: 'ethics, felsefe, felsefesi',
  psychology: 'psychoanalysis, psikoloji, psikolojisi, psikanaliz',
  society:
    'sociology, politics, social science, social sciences, political science, sosyoloji, toplum, siyaset, politika, siyaset bilimi',
  religion: 'theology, islam, christianity, judaism, sufism, din, dinler, tasavvuf',
  science:
    'physics, biology, chemistry, mathematics, astronomy, bilim, fizik, biyoloji, kimya, matematik',
  technology:
    'engineering, computers, computer science, programming, teknoloji, bilgisayar, muhendislik',
  business: 'economics, finance, management, ekonomi, iktisat, isletme, finans',
  selfHelp: 'self help, self improvement, kisisel gelisim',
  art: 'arts, music, painting, architecture, photography, cinema, sanat, sanati, muzik, mimarlik, sinema',
  travel: 'travels, guidebooks, gezi, seyahat, seyahatname',
  cooking: 'cookery, cookbooks, recipes, yemek, mutfagi, gastronomi',
};

/** Phrases whose words would mislead. */
const IGNORED_PHRASES =
  'non fiction, kurgu disi, history and criticism, tarih ve elestiri, language arts, romance languages';

const TOPIC_OF = new Map<string, Topic | null>([
  ...(Object.entries(KEYWORDS) as [Topic, string][]).flatMap(([topic, keywords]) =>
    [topic.toLowerCase(), ...keywords.split(', ')].map((keyword) => [keyword, topic] as const),
  ),
  ...IGNORED_PHRASES.split(', ').map((phrase) => [phrase, null] as const),
  ['tarihi roman', 'fiction'],
]);

// The longest come first, so that "science fiction" is not science.
const ANY_KEYWORD = new RegExp(
  `\\b(${[...TOPIC_OF.keys()].sort((a, b) => b.length - a.length).join('|')})\\b`,
  'g',
);

/** These count only as the last word, which rules out "Roman law" and "çocuk psikolojisi". */
const TOPIC_OF_LAST_WORD = new Map<string | undefined, Topic>([
  ['roman', 'fiction'],
  ['cocuk', 'children'],
]);

const MAX_TOPICS = 4;

/** The app's topics for a source's subject headings. */
export function topicsOf(subjects: readonly string[]): Topic[] {
  const found = subjects.flatMap((subject) => {
    const words = foldedWords(subject);
    const keywords: string[] = words.join(' ').match(ANY_KEYWORD) ?? [];
    if (keywords.length === 0) return TOPIC_OF_LAST_WORD.get(words.at(-1)) ?? [];
    return keywords.flatMap((keyword) => TOPIC_OF.get(keyword) ?? []);
  });
  return [...new Set(found)].slice(0, MAX_TOPICS);
}
