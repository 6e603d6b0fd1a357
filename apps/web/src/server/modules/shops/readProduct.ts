import { typedLine } from '@rafta/logic/books';
import { clip } from '@rafta/formats/importing';
import { readIsbn } from '@rafta/logic/isbn';
import { currencyOf, DEFAULT_CURRENCY, pricesIn, readAmount, type Money } from '@rafta/logic/money';
import { storeOf } from '@rafta/logic/add';
import type { Product } from '@rafta/types/endpoints/wishes';
import { load, type CheerioAPI } from 'cheerio/slim';
import type { Element } from 'domhandler';
import { maxBy, round, sortBy } from 'es-toolkit';
import { matchKey } from '../catalogue/listing';
import type { Claim } from './claim';
import { jsonLdClaims } from './jsonLd';
import { microdataClaims } from './microdata';
import { parsePage } from './parsePage';
import { likeliestPrice, shownPrices, type ShownPrice } from './shownPrices';

const ERROR_PAGE =
  /^(40[34]|error|hata|forbidden|access denied|robot check|captcha|just a moment|attention required|erişim engellendi|güvenlik (kontrolü|doğrulaması))\W*$|(page|404) not found|(sayfa|ürün) bulunamadı/i;
const PRINTED_ISBN = /(?:ISBN(?:-13)?|Barkod)\D{0,20}(97[89](?:-?\d){10})/i;

/** Shops escape entities in JSON too, and twice in attributes. */
const plain = (text = '', max = 500): string =>
  clip(
    typedLine(load(text.slice(0, 2000).replaceAll('<', '&lt;')).text()).replace(
      /[\p{Cc}\p{Cs}]/gu,
      '',
    ),
    max,
  );

function openGraphClaim($: CheerioAPI): Claim & { site?: string; url?: string } {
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

/** The heading that the page's own title repeats, since a logo may be an h1 too. */
function headingOf($: CheerioAPI, pageTitle: string): Element | undefined {
  const headings = $('h1')
    .toArray()
    .slice(0, 10)
    .map((element) => ({ element, key: matchKey($(element).text().trim().slice(0, 300)) }))
    .filter(({ key }) => key);
  const repeated = headings.filter(({ key }) => matchKey(pageTitle).includes(key.slice(0, 12)));
  return (maxBy(repeated, ({ key }) => key.length) ?? headings[0])?.element;
}

function withoutStore(title: string, store: string): string {
  const storeKey = matchKey(store.split('.', 1).join());
  const isStore = (part: string): boolean =>
    storeKey !== '' && matchKey(part).replace(/^www|(com|net)(tr)?$/g, '') === storeKey;
  const [, first = '', rest = ''] = /^(.*?)(?: [|–—-]|:) (.*)$/.exec(title) ?? [];
  const [, start = '', last = ''] = /^(.*)(?: [|–—-]|:) (.*)$/.exec(title) ?? [];
  const own = isStore(first) ? rest : isStore(last) ? start : title;
  return isStore(own) ? '' : own.split(' | ', 1).join().trim();
}

function declaredPrice(
  { price = '', currency = '' }: Claim,
  shown: ShownPrice[],
): Money | undefined {
  const written = pricesIn(price.slice(0, 100)).at(-1);
  const readings = new Set(
    (written ? [written.price] : [round(Number(price), 2), readAmount(price)]).filter(
      (amount) => amount > 0 && amount < 1e9,
    ),
  );
  // "1.250" is one and a quarter by the standard, but a Turkish shop may mean 1250.
  const seen = shown.find((money) => readings.has(money.price));
  const [amount] = readings.size === 1 ? readings : [seen?.price];
  const sign = currencyOf(currency) ?? (written ?? seen ?? shown[0])?.currency ?? DEFAULT_CURRENCY;
  return amount ? { price: amount, currency: sign } : undefined;
}

/** The declared price wins, unless the page itself strikes that price out. */
function chosenPrice(declared: Money | undefined, shown: ShownPrice[]): Money | undefined {
  const visible = likeliestPrice(shown);
  if (!declared) return visible;
  const same = shown.filter(({ price, score }) => price === declared.price && score > 0);
  const isStruckOut = same.length > 0 && same.every(({ isFormer }) => isFormer);
  if (!isStruckOut) return declared;
  return visible && visible.price < declared.price ? visible : undefined;
}

function isbnAmong(numbers: Claim['numbers']): string | undefined {
  // One in eleven ten-digit stock numbers would pass for an ISBN.
  const readings = numbers.flatMap((text) => (text?.startsWith('97') ? readIsbn(text) : []));
  return readings.find((reading) => reading.kind === 'valid')?.isbn;
}

/** What a shop's page sells. Markup meant for machines comes first, and a doubtful price is none. */
export async function readProduct(html: string, link?: string): Promise<Product> {
  const $ = await parsePage(html);
  const graph = openGraphClaim($);
  const site = plain(graph.site?.split(/ [|–-] /, 1).join(), 200);
  const hosts = [link, $('link[rel=canonical]').attr('href'), graph.url, site].map((url) =>
    storeOf(url ?? ''),
  );
  const store = (/^(http|www\.)|.{41}/.test(site) ? '' : site) || (hosts.find(Boolean) ?? '');

  const pageTitle = plain($('title').first().text());
  const heading = headingOf($, `${pageTitle} ${plain(graph.title)}`);
  const headline = plain(heading && $(heading).text().trim());
  const matchesPageTitle = ({ title }: Claim): boolean =>
    matchKey(`${pageTitle} ${headline}`).includes(matchKey(plain(title)).slice(0, 12));
  // Of several products, only one that the page is named after can be trusted.
  const claims = [jsonLdClaims($), microdataClaims($)].flatMap((some) =>
    some.length > 2 ? some.filter(matchesPageTitle) : some,
  );
  const ordered = [...sortBy(claims, [(claim) => Number(!matchesPageTitle(claim))]), graph];

  const titles = [...ordered.map(({ title }) => plain(title)), headline, pageTitle];
  const title = titles.map((text) => withoutStore(text, store)).find(Boolean) ?? '';
  if (claims.length === 0 && ERROR_PAGE.test(title))
    return { title: '', store, price: null, currency: DEFAULT_CURRENCY, isbn: null };

  const shown = shownPrices($.root().contents().toArray(), heading);
  const [declared] = ordered.flatMap((claim) => declaredPrice(claim, shown) ?? []);
  const money = chosenPrice(declared, shown);
  $('script, style').empty();
  const printed = PRINTED_ISBN.exec($.text().replace(/\s+/g, ' '))?.[1];
  const isbn = isbnAmong([...ordered.flatMap(({ numbers }) => numbers), printed]) ?? null;
  return {
    title,
    store,
    price: money?.price ?? null,
    currency: money?.currency ?? DEFAULT_CURRENCY,
    isbn,
  };
}
