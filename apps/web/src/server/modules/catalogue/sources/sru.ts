import { HttpError } from '../../../platform/http/HttpError';
import { replyText } from '../../../platform/outbound/replyText';
import type { Download } from '../../../platform/outbound/download';
import type { SruSource } from '../../../platform/settings/catalogue';
import type { Listing, Query } from '../listing';
import { readMarc } from '../marc/readMarc';
import { nodesAt, parseXml, textsAt, type XmlNode } from '../xml';
import { narrowCql, plainCql, tolerantCql } from './cql';
import type { Get } from './get';

const RECORDS_PER_REQUEST = 20;

interface SruPage {
  listings: Listing[];
  /** The server found more than it sent. */
  hasMore: boolean;
}

/** A record may come as XML or as escaped text. */
const unpacked = ({ children, text }: XmlNode): XmlNode[] =>
  children.length > 0 ? children : [parseXml(text)];

/** Some servers wrap each hit in further elements, together with its holdings. */
const marcRecordsIn = (node: XmlNode): XmlNode[] =>
  nodesAt(node, 'datafield').length > 0 ? [node] : node.children.flatMap(marcRecordsIn);

const booksAmong = (records: XmlNode[]): Listing[] =>
  records.flatMap((record) => readMarc(record) ?? []);

/** The books in a reply. Throws for an error, which SRU servers send with HTTP 200. */
export function readSruReply(reply: Omit<Download, 'url'>): SruPage {
  const root = parseXml(replyText(reply));
  if (['record', 'collection'].includes(root.name))
    return { listings: booksAmong(marcRecordsIn(root)), hasMore: false };
  if (root.name !== 'searchRetrieveResponse') throw new Error('The reply is not SRU.');

  const contents = nodesAt(root, 'records', 'record', 'recordData').flatMap(unpacked);
  const records = contents.flatMap(marcRecordsIn);
  const total = Number(textsAt(root, 'numberOfRecords')[0]);
  if (records.length === 0) {
    // A diagnostic's details may repeat the reader's query, so only its number is told.
    const [uri] = [...nodesAt(root, 'diagnostics', 'diagnostic'), ...contents].flatMap((node) =>
      textsAt(node, 'uri'),
    );
    if (uri)
      throw new Error(`The server answered with SRU diagnostic ${/\d{1,4}$/.exec(uri)?.[0]}.`);
    if (total !== 0) throw new Error('The reply holds no MARC records.');
  }
  return { listings: booksAmong(records), hasMore: total > contents.length };
}

async function retrieve(source: SruSource, cql: string, get: Get): Promise<SruPage> {
  const { version, recordSchema } = source;
  const url = new URL(source.url);
  const parameters = {
    version,
    ...(version !== '2.0' && { operation: 'searchRetrieve' }),
    query: cql,
    maximumRecords: String(RECORDS_PER_REQUEST),
    recordSchema,
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return readSruReply(await get(url.href, 'application/sru+xml, application/xml, text/xml'));
}

export async function searchSru(source: SruSource, query: Query, get: Get): Promise<Listing[]> {
  const tolerant = await retrieve(source, tolerantCql(source, query), get).catch(
    (error: unknown) => {
      if (error instanceof HttpError && error.code === 'site_unavailable') throw error;
      return null;
    },
  );
  // A server that lacks `any` or truncation refuses them, or silently finds nothing.
  const isAnswered = tolerant && ('isbn' in query || tolerant.listings.length > 0);
  const page = isAnswered ? tolerant : await retrieve(source, plainCql(source, query), get);
  if ('isbn' in query || !(page.hasMore || tolerant?.hasMore)) return page.listings;

  // Servers list hits in the order of cataloguing, so the book itself may be on any page.
  const closer = await Promise.allSettled(
    narrowCql(source, query.words).map((cql) => retrieve(source, cql, get)),
  );
  return [
    ...closer.flatMap((answer) => (answer.status === 'fulfilled' ? answer.value.listings : [])),
    ...page.listings,
  ];
}
