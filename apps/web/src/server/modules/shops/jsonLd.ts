import { pageKey } from '@rafta/logic/add';
import type { CheerioAPI } from 'cheerio/slim';
import { attempt } from 'es-toolkit';
import { textsIn, valuesAt } from '../catalogue/looseJson';
import { NUMBER_PROPERTIES, PRODUCT_TYPE, type Claim } from './claim';

/** Shops leave line breaks in strings, commas before brackets and comment marks around it all. */
function parseLoosely(script: string): unknown {
  const json = script
    .replace(/\s+/g, ' ')
    .replace(/(\/[/*] ?)?(<!\[CDATA\[|\]\]>|<!--|-->)( ?\*\/)?|, ?(?=[\]}])/g, '')
    .trim();
  return attempt(() => JSON.parse(json.replace(/;$/, '')))[1];
}

const isOfType = (thing: unknown, type: RegExp): boolean =>
  textsIn(thing, '@type').some((name) => type.test(name));

/** A book may list all its bindings. The one at the page's own address stands for it. */
function editionsOf(product: unknown, pages: string[]): unknown[] {
  const variants = [...valuesAt(product, 'workExample'), ...valuesAt(product, 'hasVariant')].slice(
    0,
    100,
  );
  const shown = variants.find((variant) =>
    textsIn(variant, 'url').some((url) => pages.includes(pageKey(url))),
  );
  return shown ? [shown, product] : [product, ...variants];
}

/** A property that is a text, or a thing that holds the text under `key`. */
const textsOrThings = (things: unknown[], property: string, key: string): string[] => [
  ...textsIn(things, property),
  ...textsIn(things, property, key),
];

function offerOf(editions: unknown[]): Pick<Claim, 'price' | 'currency'> | undefined {
  const offers = [
    ...valuesAt(editions, 'offers'),
    ...valuesAt(editions, 'offers', 'offers'),
  ].flatMap((offer) => {
    const specified = valuesAt(offer, 'priceSpecification').filter(
      (part) => !/list|strike|srp/i.test(textsIn(part, 'priceType').join()),
    );
    const [price] = [...textsIn([offer, ...specified], 'price'), ...textsIn(offer, 'lowPrice')];
    const isSoldOut = /OutOfStock|SoldOut/.test(textsIn(offer, 'availability').join());
    return price
      ? { price, currency: textsIn([offer, ...specified], 'priceCurrency')[0], isSoldOut }
      : [];
  });
  return offers.find(({ isSoldOut }) => !isSoldOut) ?? offers[0];
}

/** Products in lists, such as "others also bought", are left out. */
export function jsonLdClaims($: CheerioAPI, address = ''): Claim[] {
  const roots = $('script[type*="ld+json"]')
    .toArray()
    .flatMap((script) => parseLoosely($(script).text()));
  const things = [...roots, ...valuesAt(roots, '@graph')];
  const lastCrumb = valuesAt(
    things.filter((thing) => isOfType(thing, /BreadcrumbList/)),
    'itemListElement',
  ).slice(-1);
  const pages = [address, ...textsOrThings(lastCrumb, 'item', '@id')].map(pageKey);
  return [...things, ...valuesAt(things, 'mainEntity'), ...valuesAt(things, 'dataFeedElement')]
    .filter((thing) => isOfType(thing, PRODUCT_TYPE))
    .slice(0, 50)
    .map((product) => {
      const editions = editionsOf(product, pages);
      return {
        title: textsIn(product, 'name')[0],
        numbers: NUMBER_PROPERTIES.flatMap((name) => textsIn(editions, name)),
        authors: textsOrThings(editions, 'author', 'name'),
        image: textsOrThings(editions, 'image', 'url')[0],
        ...offerOf(editions),
      };
    });
}
