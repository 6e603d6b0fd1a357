import { setImmediate as nextTurn } from 'node:timers/promises';
import { lacksDetails } from '@rafta/logic/catalogue';
import type { Edition } from '@rafta/types/endpoints/catalogue';
import { memoize, partition } from 'es-toolkit';
import type { ServerContext } from '../../platform/context';
import { HttpError } from '../../platform/http/HttpError';
import type { RequestScope } from '../../platform/http/scope';
import { adoptCovers } from '../media/covers';
import { editionOf, type Listing, type Query } from './listing';
import { filledFrom, mergeListings } from './merge';
import { findEditions, type StoredEdition } from './own/findEditions';
import { storeEditions } from './own/storeEditions';
import { rankListings, relevanceTo } from './rank';
import { askSource } from './sources/askSource';

interface Answers {
  listings: Listing[];
  failedSources: string[];
}

interface Outcome {
  found: Listing[];
  answers: Answers;
}

async function askSources(context: ServerContext, query: Query): Promise<Answers> {
  const sources = context.settings.RAFTA_CATALOGUE_SOURCES;
  const answers = await Promise.all(sources.map((source) => askSource(context, source, query)));
  return {
    listings: mergeListings(answers.flatMap((listings) => listings ?? [])),
    failedSources: sources.filter((_, place) => !answers[place]).map(({ name }) => name),
  };
}

/** The operator's editions, then the sources' fresh answers, then cached ones. */
function mostTrustedFirst(held: StoredEdition[], { listings }: Answers): Listing[] {
  const [loaded, kept] = partition(held, ({ origin }) => origin === 'operator');
  return [
    ...loaded.map(({ listing }) => listing),
    ...listings,
    ...kept.map(({ listing }) => listing),
  ];
}

/** The one edition with this number, under this number. A record of its own outranks its set's. */
function onlyEdition(listings: Listing[], isbn: string): Listing[] {
  const [own, shared] = partition(listings, ({ isbns }) => isbns[0] === isbn);
  return listings.length > 0 ? [{ ...[...own, ...shared].reduce(filledFrom), isbns: [isbn] }] : [];
}

async function findByIsbn(context: ServerContext, isbn: string): Promise<Outcome> {
  const held = await findEditions(context.db, { isbn });
  const answers = held.some(({ listing }) => !lacksDetails(listing))
    ? { listings: [], failedSources: [] }
    : await askSources(context, { isbn });
  return { found: onlyEdition(mostTrustedFirst(held, answers), isbn), answers };
}

/** The server's own editions are found and scored while the sources are at work. */
async function findByWords(context: ServerContext, words: string): Promise<Outcome> {
  const relevanceOf = memoize(relevanceTo(words));
  async function scoreOwn(): Promise<StoredEdition[]> {
    // SQLite holds the thread, so the requests to the sources must leave first.
    await nextTurn();
    const own = await findEditions(context.db, { words });
    for (const { listing } of own) relevanceOf(listing);
    return own;
  }
  const [answers, held] = await Promise.all([askSources(context, { words }), scoreOwn()]);
  const merged = mergeListings(mostTrustedFirst(held, answers));
  return { found: rankListings(merged, relevanceOf), answers };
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
  const { found, answers } = await ('isbn' in query
    ? findByIsbn(context, query.isbn)
    : findByWords(context, query.words));
  const { listings, failedSources } = answers;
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
