import { readYear } from '@rafta/formats/importing';
import { isPlainObject, maxBy } from 'es-toolkit';
import { textsIn, valuesAt } from '../looseJson';
import { toListing, type Listing } from '../listing';
import { absoluteUrl, isbnInIdentifier, type Feed } from './opdsFeed';

function readPublication(publication: unknown, base: string): Listing | null {
  const [metadata] = valuesAt(publication, 'metadata');
  const [language = ''] = textsIn(metadata, 'language');

  /** A name is a string, a map of languages to strings, or an object with either as its `name`. */
  const spellings = (value: unknown): string[] => {
    if (!isPlainObject(value)) return textsIn(value);
    return 'name' in value
      ? spellings(value.name)
      : textsIn([value[language], ...Object.values(value)]);
  };
  const names = (key: string): string[] =>
    valuesAt(metadata, key).flatMap((value) => spellings(value).slice(0, 1));

  const [title, ...aliases] = valuesAt(metadata, 'title').flatMap(spellings);
  const largest = maxBy(
    valuesAt(publication, 'images'),
    (image) => Number(textsIn(image, 'width')[0]) || 0,
  );
  return toListing({
    title,
    aliases,
    subtitle: names('subtitle')[0],
    authors: names('author'),
    translators: names('translator'),
    isbns: [['identifier'], ['altIdentifier'], ['altIdentifier', 'value']]
      .flatMap((path) => textsIn(metadata, ...path))
      .map(isbnInIdentifier),
    publisher: names('publisher')[0] ?? names('imprint')[0],
    year: readYear(textsIn(metadata, 'published')[0] ?? ''),
    language,
    pageCount: Number(textsIn(metadata, 'numberOfPages')[0]),
    subjects: names('subject'),
    coverUrl: absoluteUrl(textsIn(largest, 'href')[0], base),
  });
}

export function readJsonFeed(feed: unknown, base: string): Feed {
  const publications = [
    ...valuesAt(feed, 'publications'),
    ...valuesAt(feed, 'groups', 'publications'),
  ];
  if (publications.length + valuesAt(feed, 'metadata').length === 0)
    throw new Error('The reply is not an OPDS feed.');
  return {
    listings: publications.flatMap((publication) => readPublication(publication, base) ?? []),
    searchLinks: valuesAt(feed, 'links')
      .filter((link) => textsIn(link, 'rel').includes('search'))
      .map((link) => ({ href: textsIn(link, 'href')[0], type: textsIn(link, 'type')[0] })),
  };
}
