import { languageCode, type Listing } from '../listing';

export interface FilterOptions {
  /** Codes or names, with commas between. */
  language?: string;
  /** Beginnings of ISBNs, with commas between. "975" stands for "978-975". */
  isbnPrefix?: string;
}

export type EditionFilter = (edition: Pick<Listing, 'language' | 'isbns'>) => boolean;

const itemsOf = (list?: string): string[] => list?.split(',').map((item) => item.trim()) ?? [];

/** An edition needs one of the languages or one of the prefixes, since many records lack either. */
export function editionFilter(options: FilterOptions): EditionFilter {
  const languages = itemsOf(options.language).map((name) => {
    const code = languageCode(name);
    if (!code) throw new Error(`"${name}" is not a language. Give a code such as tr.`);
    return code;
  });
  const prefixes = itemsOf(options.isbnPrefix).map((prefix) => {
    const digits = prefix.replace(/[- ]/g, '');
    if (!/^\d{1,13}$/.test(digits))
      throw new Error(`"${prefix}" is not the beginning of an ISBN. Give digits such as 978-975.`);
    return /^97[89]/.test(digits) ? digits : `978${digits}`;
  });
  if (languages.length + prefixes.length === 0) return () => true;
  return ({ language, isbns }) =>
    languages.includes(language ?? '') ||
    isbns.some((isbn) => prefixes.some((prefix) => isbn.startsWith(prefix)));
}
