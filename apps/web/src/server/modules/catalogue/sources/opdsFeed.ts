import { normalIsbn, readIsbn } from '@rafta/logic/isbn';
import type { Listing } from '../listing';

export interface FeedLink {
  href?: string;
  type?: string;
}

/** What both versions of OPDS come to. */
export interface Feed {
  listings: Listing[];
  searchLinks: FeedLink[];
}

/** Other identifiers can have ten digits too, so an unlabelled one must check out. */
export function isbnInIdentifier(identifier: string): string | null {
  const [, labelled] = identifier.split(/^(?:urn:)?isbn:/i);
  if (labelled) return normalIsbn(labelled);
  const reading = readIsbn(identifier);
  return reading.kind === 'valid' ? reading.isbn : null;
}

export const absoluteUrl = (href: string | undefined, base: string): string | undefined =>
  href && URL.parse(href, base)?.href;
