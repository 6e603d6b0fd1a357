import { foldedWords } from '@rafta/logic/text';
import type { XmlNode } from '../xml';
import { fieldsOf, subfields, unpunctuated } from './fields';

type Role = 'authors' | 'translators' | 'others';

/** Relator codes, and the words that cataloguers use in their own languages. */
const ROLE_WORDS: [Role, RegExp][] = [
  ['authors', /\b(aut|cre|authors?|yaz|yazar\w*|yazan\w*|verfasser\w*|auteur|autor\w*|forf\w*)\b/],
  [
    'translators',
    /\b(trl|tr|trans|transl\w*|cev|cevir\w*|turkcesi|turkcelestiren|tercume|mutercim|ubers\w*|overs|overs[ae]t\w*|trad|tradu\w*)\b/,
  ],
  [
    'others',
    /\b(ed|eds|edit(ed|or\w*)|haz|hazirlayan\w*|derleyen\w*|resimleyen|sadelestiren|onsoz|ill|illus\w*|hrsg|herausg\w*|red|redi\w*|compiled|introd\w*|foreword|preface|afterword|photo\w*)\b/,
  ],
];

export function roleIn(text: string): Role | undefined {
  const words = foldedWords(text).join(' ');
  return ROLE_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** "Surname, Given (fuller form)" as "Given Surname". */
export function displayName(heading: string): string {
  const [surname, given, ...rest] = unpunctuated(heading.replace(/\([^()]*\)/g, '')).split(',');
  return [given, surname, ...rest]
    .filter((part) => part && !/\d{3}|^ ?(Sir|Mrs?\.?)$/.test(part))
    .join(' ');
}

function nameIn(field: XmlNode): string {
  const [heading = ''] = subfields([field], 'a');
  return field.attributes.ind1 === '0' ? unpunctuated(heading) : displayName(heading);
}

/** Where a field gives no role, the title page's own words do: "Dostoyevski ; çev. Mazlum Beyhan". */
function roleOf(field: XmlNode, credits: string[]): Role {
  const stated = subfields([field], 'e4').join(' ');
  if (stated) return roleIn(stated) ?? 'others';
  if (field.attributes.tag === '100') return 'authors';
  const surname = foldedWords(nameIn(field)).at(-1) ?? '';
  const place = credits.findIndex((credit) => foldedWords(credit).includes(surname));
  if (place < 0)
    return credits.length === 0 || /et al|ve başk|\.\.\./.test(credits.join())
      ? 'authors'
      : 'others';
  const credit = credits[place] ?? '';
  return roleIn(credit) ?? (place === 0 ? 'authors' : 'others');
}

export function peopleIn(record: XmlNode): Record<Role, string[]> {
  const credits = subfields(fieldsOf(record, '245'), 'c')
    .flatMap((text) => text.split(';'))
    .slice(0, 20);
  const people: Record<Role, string[]> = { authors: [], translators: [], others: [] };
  for (const field of fieldsOf(record, '100', '700').slice(0, 200)) {
    const namesAnotherWork = field.attributes.tag === '700' && subfields([field], 't').length > 0;
    if (!namesAnotherWork) people[roleOf(field, credits)].push(nameIn(field));
  }
  return people;
}
