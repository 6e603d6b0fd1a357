import { readYear } from '@rafta/formats/importing';
import { toListing, type Listing } from '../listing';
import { displayName } from '../marc/people';
import { nodesAt, textsAt, type XmlNode } from '../xml';
import { absoluteUrl, isbnInIdentifier, type Feed } from './opdsFeed';

const OPDS = 'http://opds-spec.org/';
const COVER_RELATIONS = ['image', 'cover', 'image/thumbnail', 'thumbnail'].map(
  (name) => OPDS + name,
);

const linksOf = (node: XmlNode): XmlNode['attributes'][] =>
  nodesAt(node, 'link').map(({ attributes }) => attributes);

const nameOf = (person: XmlNode): string =>
  textsAt(person, 'name')[0] ?? displayName(textsAt(person, 'sort_name')[0] ?? '');

const translates = ({ attributes }: XmlNode): boolean =>
  Object.entries(attributes).some(([name, value]) => name.endsWith('role') && value === 'trl');

function readEntry(entry: XmlNode, base: string): Listing | null {
  const links = linksOf(entry);
  const isbns = [...textsAt(entry, 'identifier'), ...textsAt(entry, 'id')].map(isbnInIdentifier);
  // Any other entry only leads to another feed.
  const isBook = links.some(
    ({ rel, type }) => rel?.startsWith(`${OPDS}acquisition`) || type?.includes('type=entry'),
  );
  if (!isBook && !isbns.some(Boolean)) return null;
  const [cover] = COVER_RELATIONS.flatMap((relation) =>
    links.filter(({ rel }) => rel === relation),
  );
  return toListing({
    title: textsAt(entry, 'title')[0],
    subtitle: textsAt(entry, 'alternativeHeadline')[0],
    authors: nodesAt(entry, 'author').map(nameOf),
    translators: nodesAt(entry, 'contributor').filter(translates).map(nameOf),
    isbns,
    publisher: textsAt(entry, 'publisher')[0],
    // `published` and `updated` date the entry, not the book.
    year: readYear(textsAt(entry, 'issued')[0] ?? textsAt(entry, 'date')[0] ?? ''),
    language: textsAt(entry, 'language')[0],
    pageCount: Number(
      textsAt(entry, 'numberOfPages')[0] ??
        /\b(\d{1,5}) ?(pages|sayfa)/.exec(textsAt(entry, 'extent').join(' '))?.[1],
    ),
    subjects: nodesAt(entry, 'category').map(
      ({ attributes }) => attributes.label ?? attributes.term ?? '',
    ),
    coverUrl: absoluteUrl(cover?.href, base),
  });
}

export function readAtomFeed(root: XmlNode, base: string): Feed {
  if (root.name !== 'feed') throw new Error('The reply is not an OPDS feed.');
  return {
    listings: nodesAt(root, 'entry').flatMap((entry) => readEntry(entry, base) ?? []),
    searchLinks: linksOf(root).filter(({ rel }) => rel === 'search'),
  };
}
