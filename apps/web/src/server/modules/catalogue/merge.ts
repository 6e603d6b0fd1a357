import { memoize, union } from 'es-toolkit';
import { matchKey, optionalFields, type Listing } from './listing';

/** What tells editions apart where they have no number. */
export const imprintKey = ({ title, authors, publisher, year, language }: Listing): string =>
  [matchKey(title), matchKey(authors[0] ?? ''), matchKey(publisher ?? ''), year, language].join(
    '/',
  );

/** The first listing, with its empty fields filled from the second. */
export function filledFrom(first: Listing, second: Listing): Listing {
  const translators = first.translators.length > 0 ? first.translators : second.translators;
  const named = first.authors.length > 0 ? first.authors : second.authors;
  // A source without roles lists the translator among the authors.
  const authors = named.filter((name, place) => place === 0 || !translators.includes(name));
  return {
    title: first.title,
    authors,
    translators,
    isbns: union(first.isbns, second.isbns),
    publisher: first.publisher ?? second.publisher,
    year: first.year ?? second.year,
    language: first.language ?? second.language,
    pageCount: first.pageCount ?? second.pageCount,
    topics: union(first.topics, second.topics),
    aliases: union(first.aliases, [...second.aliases, second.title])
      .filter((alias) => alias !== first.title)
      .slice(0, 20),
    coverUrl: first.coverUrl ?? second.coverUrl,
    ...optionalFields(second),
    ...optionalFields(first),
  };
}

/** One listing per edition, in the order in which each was first named. */
export function mergeListings(listings: readonly Listing[]): Listing[] {
  const imprintOf = memoize(imprintKey);
  const editions: { listing: Listing; first: Listing }[] = [];
  for (const listing of listings) {
    const [isbn] = listing.isbns;
    const same = editions.find(({ listing: { isbns }, first }) =>
      // Volumes share their set's number, so it must be the foremost number of one of the two.
      isbn && isbns[0]
        ? isbns.includes(isbn) || listing.isbns.includes(isbns[0])
        : imprintOf(first) === imprintOf(listing),
    );
    if (same) same.listing = filledFrom(same.listing, listing);
    else editions.push({ listing, first: listing });
  }
  return editions.map(({ listing }) => listing);
}
