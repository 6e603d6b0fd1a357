import { storeOf } from '@rafta/logic/add';
import { currencyOf, DEFAULT_CURRENCY, pricesIn, readAmount, type Money } from '@rafta/logic/money';
import { foldedWords } from '@rafta/logic/text';
import type { Product } from '@rafta/types/endpoints/wishes';
import { minBy, round } from 'es-toolkit';
import { matchKey } from '../catalogue/listing';
import { authorsOf, imageOf, isbnOf } from './bookDetails';
import type { Claim } from './claim';
import { jsonLdClaims } from './jsonLd';
import { microdataClaims } from './microdata';
import { openGraphClaim } from './openGraph';
import { headingOf, namesNoProduct, plain, storeName, withoutStore } from './pageNames';
import { parsePage } from './parsePage';
import { likeliestPrice, shownPrices, type ShownPrice } from './shownPrices';

const MIN_SHARED_WORDS = 0.7;
const MAX_URL_LENGTH = 4000;

/** What a bare "$" means, by the country of a shop's domain or language. */
const LOCAL_DOLLARS = new Map(
  'ARS AUD CAD CLP HKD MXN NZD SGD TWD UYU'.split(' ').map((code) => [code.slice(0, 2), code]),
);

function declaredPrice(
  { price = '', currency = '' }: Claim,
  shown: ShownPrice[],
): Money | undefined {
  // One property may hold the list price beside the reduced one.
  const written = minBy(pricesIn(plain(price, 100)), (money) => money.price);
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

/** A declared price wins, unless the page strikes it out. Of several, the one that the page shows does. */
function chosenPrice(claimed: Money[], shown: ShownPrice[]): Money | undefined {
  const visible = likeliestPrice(shown);
  const declared = claimed.find(({ price }) => price === visible?.price) ?? claimed[0];
  if (!declared) return visible;
  const same = shown.filter(({ price, score }) => price === declared.price && score > 0);
  const isStruckOut = same.length > 0 && same.every(({ isFormer }) => isFormer);
  if (!isStruckOut) return declared;
  return visible && visible.price < declared.price ? visible : undefined;
}

function inLocalDollars(shown: ShownPrice[], host: string, language = ''): ShownPrice[] {
  const currency = [host.split('.').at(-1), language.split(/[-_]/).slice(1).at(-1)]
    .map((country = '') => LOCAL_DOLLARS.get(country.toUpperCase()))
    .find(Boolean);
  // In Spanish or Chinese, it could be any of a dozen currencies.
  const isUnknown = !currency && /^(es|zh)\b(?!-us)/i.test(language);
  return shown.map((money) =>
    money.hasBareDollar
      ? { ...money, currency: currency ?? money.currency, score: isUnknown ? 0 : money.score }
      : money,
  );
}

/** Other products are marked up too, so only those count that the page is most nearly named after. */
function ownClaims(claims: Claim[], headline: string, pageTitles: string): Claim[] {
  const pageWords = new Set(foldedWords(`${headline} ${pageTitles}`));
  const scores = claims.map(({ title }) => {
    const words = foldedWords(plain(title));
    if (words.length === 0 || (!headline && claims.length === 1)) return MIN_SHARED_WORDS;
    const shared = words.filter((word) => pageWords.has(word)).length / words.length;
    return shared + Number(words.join('') === matchKey(headline));
  });
  const best = Math.max(MIN_SHARED_WORDS, ...scores);
  return claims.filter(({ title }, place) => scores[place] === best || !title);
}

/** Such as "/" or "/tr/". */
const isFrontPage = (link = ''): boolean =>
  /^\/([a-z]{2}([-_][a-z]{2})?\/?)?$/i.test(URL.parse(link)?.pathname ?? '');

/** The canonical address says which parameters matter. Careless shops give all their pages the same one. */
function ownAddress(link: string | undefined, canonical: string | undefined): string | undefined {
  const visited = URL.parse(link ?? '');
  const named = visited && canonical ? URL.parse(canonical, visited.href) : null;
  const isThisPage =
    named &&
    named.origin === visited?.origin &&
    named.pathname === visited.pathname &&
    /\d/.test(named.pathname);
  const address = (isThisPage ? named : visited)?.href;
  return address && address.length <= MAX_URL_LENGTH ? address : undefined;
}

/**
 * What a shop's page sells. Markup meant for machines comes first, and a doubtful price is none.
 * `coverUrl` is still the shop's.
 */
export async function readProduct(html: string, link?: string): Promise<Product> {
  const $ = await parsePage(html);
  const graph = openGraphClaim($);
  const pageTitle = plain($('title').first().text());
  const pageTitles = `${pageTitle} ${plain(graph.title)}`;
  const { element: heading, text: headline = '' } = headingOf($, pageTitles) ?? {};
  const store = storeName(graph, headline, link);
  const address = link ?? graph.url;

  const marked = [jsonLdClaims($, address), microdataClaims($)].flatMap((some) =>
    ownClaims(some, withoutStore(headline, store), pageTitles),
  );
  const claims = [...marked, graph];
  const titles = [...claims.map(({ title }) => plain(title)), headline, pageTitle]
    .map((text) => withoutStore(text, store))
    .filter(Boolean);
  const [title = ''] = titles;
  const isUnmarked = marked.length === 0 && !graph.price;
  if (
    isUnmarked &&
    (!title || [title, titles.at(-1) ?? ''].some((text) => namesNoProduct(text, store)))
  )
    return { title: '', store, price: null, currency: DEFAULT_CURRENCY, isbn: null };

  const shown = inLocalDollars(
    shownPrices($.root().contents().toArray(), heading),
    storeOf(address ?? ''),
    $('html[lang]').attr('lang'),
  );
  const declared = claims.flatMap((claim) => declaredPrice(claim, shown) ?? []);
  const money = chosenPrice(declared, shown);
  const isbn = isbnOf($, claims);
  return {
    title,
    store,
    price: money?.price ?? null,
    currency: money?.currency ?? DEFAULT_CURRENCY,
    isbn,
    authors: authorsOf($, claims, heading),
    coverUrl: imageOf($, claims, title, address),
    // Many expired links may lead to one front page, which must not make them one wish.
    pageUrl:
      (money || isbn || !isUnmarked) && !isFrontPage(link)
        ? ownAddress(link, graph.url)
        : undefined,
  };
}
