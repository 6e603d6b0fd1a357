import type { CheerioAPI } from 'cheerio/slim';
import type { Claim } from './claim';

export function openGraphClaim($: CheerioAPI): Claim & { site?: string; url?: string } {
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
    site: meta('og:site_name', 'application-name'),
    url: meta('og:url'),
  };
}
