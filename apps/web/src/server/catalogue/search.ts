import type { Edition } from '@rafta/types/endpoints/catalogue';
import { omit, partition } from 'es-toolkit';
import type { ServerContext } from '../context';
import { HttpError } from '../http/HttpError';
import type { RequestScope } from '../http/scope';
import { adoptCovers } from '../media/covers';
import type { Listing, Query } from './listing';
import { filledFrom, mergeListings } from './merge';
import { findEditions } from './own/findEditions';
import { storeEditions } from './own/storeEditions';
import { rankListings } from './rank';
import { askSource } from './sources/askSource';

interface Answers {
  listings: Listing[];
  failedSources: string[];
}

export const editionOf = (listing: Listing): Edition => ({
  ...omit(listing, ['isbns', 'aliases']),
  isbn: listing.isbns[0] ?? null,
});

async function askSources(context: ServerContext, query: Query): Promise<Answers> {
  const sources = context.settings.RAFTA_CATALOGUE_SOURCES;
  const answers = await Promise.all(sources.map((source) => askSource(context, source, query)));
  return {
    listings: mergeListings(answers.flatMap((listings) => listings ?? [])),
    failedSources: sources.filter((_, place) => !answers[place]).map(({ name }) => name),
  };
}

/** Nothing that a source could add is worth a scanning reader's wait. */
const isComplete = ({ authors, publisher, pageCount, coverUrl }: Listing): boolean =>
  Boolean(authors[0] && publisher && pageCount && coverUrl);

/** The one edition with this number, under this number. A record of its own outranks its set's. */
function onlyEdition(listings: Listing[], isbn: string): Listing[] {
  const [own, shared] = partition(listings, ({ isbns }) => isbns[0] === isbn);
  return listings.length > 0 ? [{ ...[...own, ...shared].reduce(filledFrom), isbns: [isbn] }] : [];
}

function keep({ db, log }: ServerContext, listings: Listing[]): void {
  storeEditions(db, 'source', listings).catch((err: unknown) =>
    log.warn({ err }, 'editions were not kept'),
  );
}

export async function searchEverywhere(
  { context, afterReply }: RequestScope,
  query: Query,
): Promise<{ results: Edition[]; failedSources: string[] }> {
  const finding = findEditions(context.db, query);
  const isSettled = 'isbn' in query && (await finding).some(({ listing }) => isComplete(listing));
  const [held, { listings, failedSources }] = await Promise.all([
    finding,
    isSettled ? { listings: [], failedSources: [] } : askSources(context, query),
  ]);

  const [loaded, kept] = partition(held, ({ origin }) => origin === 'operator');
  const all = [
    ...loaded.map(({ listing }) => listing),
    ...listings,
    ...kept.map(({ listing }) => listing),
  ];
  const found =
    'isbn' in query ? onlyEdition(all, query.isbn) : rankListings(mergeListings(all), query.words);
  const sourceCount = context.settings.RAFTA_CATALOGUE_SOURCES.length;
  if (found.length === 0 && sourceCount > 0 && failedSources.length === sourceCount) {
    throw new HttpError(
      'catalogue_unavailable',
      `No source answered: ${failedSources.join(', ')}.`,
    );
  }

  const covers = await adoptCovers(
    context,
    found.flatMap(({ coverUrl }) => coverUrl ?? []),
  );
  // No reader should wait for the disk.
  if (listings.length > 0) afterReply(() => keep(context, listings));
  return {
    results: found.map((listing) => ({
      ...editionOf(listing),
      coverUrl: covers.get(listing.coverUrl ?? '') ?? null,
    })),
    failedSources,
  };
}
