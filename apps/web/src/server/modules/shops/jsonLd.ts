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

function offerOf(product: unknown): Pick<Claim, 'price' | 'currency'> | undefined {
  const editions = [
    product,
    ...valuesAt(product, 'workExample'),
    ...valuesAt(product, 'hasVariant'),
  ];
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
export function jsonLdClaims($: CheerioAPI): Claim[] {
  const roots = $('script[type*="ld+json"]')
    .toArray()
    .flatMap((script) => parseLoosely($(script).text()));
  const things = [...roots, ...valuesAt(roots, '@graph')];
  return [...things, ...valuesAt(things, 'mainEntity'), ...valuesAt(things, 'dataFeedElement')]
    .filter((thing) => isOfType(thing, PRODUCT_TYPE))
    .slice(0, 50)
    .map((product) => ({
      title: textsIn(product, 'name')[0],
      numbers: NUMBER_PROPERTIES.flatMap((name) =>
        textsIn([product, ...valuesAt(product, 'workExample')], name),
      ),
      ...offerOf(product),
    }));
}
