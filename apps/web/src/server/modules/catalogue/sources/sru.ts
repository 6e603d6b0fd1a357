import { readIsbn, withCheckDigit } from '@rafta/logic/isbn';
import { replyText } from '../../../platform/outbound/replyText';
import type { Download } from '../../../platform/outbound/download';
import type { SruSource } from '../../../platform/settings/catalogue';
import type { Listing, Query } from '../listing';
import { readMarc } from '../marc/readMarc';
import { nodesAt, parseXml, textsAt, type XmlNode } from '../xml';
import type { Get } from './get';

const RECORDS_PER_REQUEST = 20;
const MAX_WORDS = 12;

const quoted = (term: string): string => `"${term.replace(/["\\*?^]/g, '\\$&')}"`;

/** Older records have only the ten digits, and older Turkish books may be filed under 979-975. */
function isbnSpellings(isbn: string): string[] {
  const reading = readIsbn(isbn);
  if (reading.kind !== 'valid' || !reading.isbn10) return [isbn];
  const misfiled = isbn.startsWith('978975') ? [withCheckDigit(`979${isbn.slice(3, 12)}`)] : [];
  return [isbn, reading.isbn10, ...misfiled];
}

function cqlOf({ wordIndexes, isbnIndex }: SruSource, query: Query): string {
  if ('isbn' in query)
    return isbnSpellings(query.isbn)
      .map((isbn) => `${isbnIndex}=${quoted(isbn)}`)
      .join(' or ');
  // One word of nothing but punctuation would empty the result.
  const words = query.words
    .split(' ')
    .filter((word) => /[\p{L}\p{N}]/u.test(word))
    .slice(0, MAX_WORDS);
  if (wordIndexes.length === 1) return `${wordIndexes[0]} all ${quoted(words.join(' '))}`;
  return words
    .map((word) => `(${wordIndexes.map((index) => `${index}=${quoted(word)}`).join(' or ')})`)
    .join(' and ');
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
export function readSruReply(reply: Omit<Download, 'url'>): Listing[] {
  const root = parseXml(replyText(reply));
  if (['record', 'collection'].includes(root.name)) return booksAmong(marcRecordsIn(root));
  if (root.name !== 'searchRetrieveResponse') throw new Error('The reply is not SRU.');

  const contents = nodesAt(root, 'records', 'record', 'recordData').flatMap(unpacked);
  const records = contents.flatMap(marcRecordsIn);
  if (records.length === 0) {
    // A diagnostic's details may repeat the reader's query, so only its number is told.
    const [uri] = [...nodesAt(root, 'diagnostics', 'diagnostic'), ...contents].flatMap((node) =>
      textsAt(node, 'uri'),
    );
    if (uri)
      throw new Error(`The server answered with SRU diagnostic ${/\d{1,4}$/.exec(uri)?.[0]}.`);
    if (textsAt(root, 'numberOfRecords')[0] !== '0')
      throw new Error('The reply holds no MARC records.');
  }
  return booksAmong(records);
}

export async function searchSru(source: SruSource, query: Query, get: Get): Promise<Listing[]> {
  const { version, recordSchema } = source;
  const url = new URL(source.url);
  const parameters = {
    version,
    ...(version !== '2.0' && { operation: 'searchRetrieve' }),
    query: cqlOf(source, query),
    maximumRecords: String(RECORDS_PER_REQUEST),
    recordSchema,
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  return readSruReply(await get(url.href, 'application/sru+xml, application/xml, text/xml'));
}
