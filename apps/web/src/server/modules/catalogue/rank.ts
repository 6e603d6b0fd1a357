import { foldedWords } from '@rafta/logic/text';
import { exactNames, isTurkish, matchKey, searchWords, type Listing } from './listing';

const MAX_RESULTS = 40;

type Relevance = (listing: Listing) => number;

/** 3 for the very title or author, 2 for the whole title and more, 1 for every word, else 0. */
export function relevanceTo(text: string): Relevance {
  const asked = foldedWords(text);
  const key = matchKey(text);
  return (listing) => {
    if (exactNames(listing).includes(key)) return 3;
    const words = searchWords(listing);
    if (!asked.every((start) => words.some((word) => word.startsWith(start)))) return 0;
    return foldedWords(listing.title).every((word) => asked.includes(word)) ? 2 : 1;
  };
}

const detailsOf = ({ isbns, coverUrl, pageCount, publisher }: Listing): number =>
  [isbns[0], coverUrl, pageCount, publisher].filter(Boolean).length;

/** The closest editions. Of those that hold every word, the Turkish ones come first. */
export function rankListings(listings: readonly Listing[], relevanceOf: Relevance): Listing[] {
  return listings
    .map((listing) => ({
      listing,
      relevance: relevanceOf(listing),
      turkish: Number(isTurkish(listing)),
      details: detailsOf(listing),
    }))
    .sort((a, b) => b.relevance - a.relevance || b.turkish - a.turkish || b.details - a.details)
    .slice(0, MAX_RESULTS)
    .sort((a, b) => Math.sign(b.relevance) - Math.sign(a.relevance) || b.turkish - a.turkish)
    .map(({ listing }) => listing);
}
