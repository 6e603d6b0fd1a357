import type { CheerioAPI } from 'cheerio/slim';
import { compact } from 'es-toolkit';
import type { Claim } from './claim';

export interface OpenGraphClaim extends Claim {
  site?: string;
  url?: string;
}

export function openGraphClaim($: CheerioAPI): OpenGraphClaim {
  const tags = $('meta[content]')
    .toArray()
    .map(({ attribs }) => attribs);
  const meta = (...names: string[]): string | undefined =>
    names
      .map((name) => tags.find((tag) => (tag.property ?? tag.name) === name)?.content?.trim())
      .find(Boolean);
  return {
    title: meta('og:title', 'twitter:title'),
    price: meta('product:sale_price:amount', 'product:price:amount', 'og:price:amount'),
    currency: meta('product:sale_price:currency', 'product:price:currency', 'og:price:currency'),
    numbers: [meta('book:isbn', 'books:isbn', 'og:isbn', 'product:isbn', 'product:ean')],
    authors: compact([meta('book:author', 'books:author')]),
    image: meta('og:image', 'twitter:image'),
    site: meta('og:site_name', 'application-name'),
    url: $('link[rel=canonical]').attr('href') ?? meta('og:url'),
  };
}
