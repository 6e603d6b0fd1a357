import { parseTemplate } from 'url-template';
import type { Download } from '../../../platform/outbound/download';
import { replyText } from '../../../platform/outbound/replyText';
import type { OpdsSource } from '../../../platform/settings/catalogue';
import type { Listing, Query } from '../listing';
import { relevanceTo } from '../rank';
import { nodesAt, parseXml } from '../xml';
import type { Get } from './get';
import { readAtomFeed } from './opdsAtom';
import type { Feed, FeedLink } from './opdsFeed';
import { readJsonFeed } from './opdsJson';

const FEEDS = 'application/opds+json, application/atom+xml, */*;q=0.1';

type SearchUrl = (terms: string) => string;

/** Finding a catalogue's search takes two requests, so it is kept until it fails. */
const searchUrls = new WeakMap<OpdsSource, SearchUrl>();

export function readFeed(reply: Download): Feed {
  const text = replyText(reply);
  return text.trimStart().startsWith('{')
    ? readJsonFeed(JSON.parse(text), reply.url)
    : readAtomFeed(parseXml(text), reply.url);
}

function templateAmong(links: FeedLink[], base: string): SearchUrl | undefined {
  const href = links.find(
    ({ href, type = 'opds' }) => href?.includes('{') && /atom|opds|json/.test(type),
  )?.href;
  if (!href) return undefined;
  // OpenSearch's optional and prefixed parameters may stay empty. What is left is an RFC 6570 template.
  const template = parseTemplate(
    href.replace('{searchTerms?}', '{searchTerms}').replace(/\{(\w+:\w+\??|\w+\?)\}/g, ''),
  );
  return (terms) =>
    new URL(
      template.expand({ searchTerms: terms, query: terms, startPage: 1, startIndex: 1 }),
      base,
    ).href;
}

async function describedSearch(
  links: FeedLink[],
  base: string,
  get: Get,
): Promise<SearchUrl | undefined> {
  const { href, type = '' } =
    links.find((link) => link.type?.includes('opensearchdescription')) ?? {};
  if (!href) return undefined;
  const description = await get(new URL(href, base).href, `${type}, */*;q=0.1`);
  const urls = nodesAt(parseXml(replyText(description)), 'Url').map(({ attributes }) => ({
    href: attributes.template,
    type: attributes.type,
  }));
  return templateAmong(urls, description.url);
}

export async function searchOpds(source: OpdsSource, query: Query, get: Get): Promise<Listing[]> {
  let searchUrl = searchUrls.get(source);
  if (!searchUrl) {
    const root = await get(source.url, FEEDS);
    const { listings, searchLinks } = readFeed(root);
    searchUrl =
      templateAmong(searchLinks, root.url) ?? (await describedSearch(searchLinks, root.url, get));
    // Search is optional in OPDS. Without one, the feed's own books are all that there is.
    if (!searchUrl) return 'isbn' in query ? listings : listings.filter(relevanceTo(query.words));
    searchUrls.set(source, searchUrl);
  }
  try {
    return readFeed(await get(searchUrl('isbn' in query ? query.isbn : query.words), FEEDS))
      .listings;
  } catch (error) {
    searchUrls.delete(source);
    throw error;
  }
}
