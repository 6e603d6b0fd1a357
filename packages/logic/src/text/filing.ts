import { fold } from './fold';
import { sortKey } from './sortKey';

/** "An Gelir" is Turkish, and "A is for Alibi" begins with a letter. */
const ENGLISH_ARTICLE = /^(the |an (?=[aeiouh\d])|a (?!is |to |& |. ))/i;

/** "Die" and "O" are ordinary words elsewhere, so these count only in a book of that language. */
const ARTICLES: Record<string, RegExp> = {
  de: /^(der|die|das|eine?) /i,
  es: /^(el|l[ao]s|la|una?) /i,
  fr: /^((les?|la|une?) |l['’])/i,
  it: /^((il?|l[aeo]|gli|un[ao]?) |(l|un)['’])/i,
  nl: /^(de|het|een) /i,
  pt: /^([ao]s?|uma?) /i,
  tr: /^the /i,
};

/** A `sortKey` without the leading article: "The Hobbit" is filed under H. */
export function titleKey(title: string, language?: string | null): string {
  const article = ARTICLES[language ?? ''] ?? ENGLISH_ARTICLE;
  return sortKey(title.replace(/^["'“‘«([]+/, '').replace(article, '')) || sortKey(title);
}

const AFTER_NAME = /(\s*\([^()]*\)|[\s,]+([JS][Rr]|I{2,3}|IV|Ph\.? ?D|MD|fils|père|vd|et al)\.?)$/;
/** Part of the surname however they are written: "le Carré", "du Maurier". */
const FIXED_PARTICLES = new Set(['le', 'la', 'du', 'des', 'ibn', 'ibn-i', 'ibni', 'st.', 'saint']);
/** Part of it only with a capital: "De Quincey" is under D, and "de Balzac" under B. */
const CAPITAL_PARTICLE = /^(D[aeiAEI]|Del|Della|Den|Der|Dos|El|Mac|Van|VAN|Von)$/;

function surnameFirst(written: string): string {
  const name = written.trim().replace(AFTER_NAME, '').replace(AFTER_NAME, '');
  if (name.includes(',')) return name;
  const words = name.split(/\s+/);
  // A first word such as "Van" or "Della" is a given name.
  const isParticle = (word: string, at: number): boolean =>
    FIXED_PARTICLES.has(fold(word)) || (at > 0 && CAPITAL_PARTICLE.test(word));
  let start = words.length - 1;
  while (start > 0 && isParticle(words[start - 1] ?? '', start - 1)) start--;
  return `${words.slice(start).join(' ')},${words.slice(0, start).join(' ')}`;
}

/** A `sortKey` by surname, the same for "Ursula K. Le Guin" and "Le Guin, Ursula K.". */
export function surnameKey(name: string): string {
  // Two spaces, so that "Ali, Sabahattin" comes before "Ali Bey, Direktör".
  return surnameFirst(name).split(',').map(sortKey).join('  ').trim() || sortKey(name);
}
