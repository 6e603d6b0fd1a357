import type { CheerioAPI } from 'cheerio/slim';
import type { Element } from 'domhandler';
import { NUMBER_PROPERTIES, PRODUCT_TYPE, type Claim } from './claim';
import { isFormerPrice } from './shownPrices';

const OFFER_TYPE = /offer|pricespecification/i;

export function microdataClaims($: CheerioAPI): Claim[] {
  const valueOf = (element: Element): string =>
    (element.attribs.content ?? element.attribs.value ?? $(element).text()).trim();

  /** An item's own properties and its offers', without those of its author, brand or reviews. */
  const propertiesIn = (scope: Element): Element[] =>
    $(scope)
      .children()
      .toArray()
      .flatMap((child) => {
        const { itemprop, itemscope, itemtype = '' } = child.attribs;
        if (itemprop === 'author') return [child];
        if (
          isFormerPrice(child) ||
          (itemscope !== undefined && !OFFER_TYPE.test(itemtype + itemprop))
        )
          return [];
        return [...(itemprop ? [child] : []), ...propertiesIn(child)];
      });

  const scopes = $('[itemtype]').toArray();
  const products = scopes.filter(({ attribs }) =>
    attribs.itemtype?.split(' ').some((type) => PRODUCT_TYPE.test(type)),
  );
  const offers = scopes.filter(({ attribs }) => OFFER_TYPE.test(attribs.itemtype ?? ''));
  // A tag closed too early can leave the page's one offer outside its product.
  const strays = offers.length === 1 && !$(offers).parents().is($(products)) ? offers : [];
  return [...products.slice(0, 10), ...strays].map((scope) => {
    const properties = propertiesIn(scope);
    const named = (name: string, among = properties): Element[] =>
      among
        .filter(({ attribs }) =>
          attribs.itemprop?.toLowerCase().split(' ').includes(name.toLowerCase()),
        )
        .slice(0, 10);
    const property = (name: string, among?: Element[]): string | undefined =>
      named(name, among).slice(0, 3).map(valueOf).find(Boolean);
    const [image] = named('image');
    return {
      title: property('name'),
      // A price outside the offer is often the list price.
      price:
        property('price', named('offers').flatMap(propertiesIn)) ??
        property('price') ??
        property('lowPrice'),
      currency: property('priceCurrency'),
      numbers: NUMBER_PROPERTIES.map((name) => property(name)),
      authors: named('author').map((author) =>
        valueOf($(author).find('[itemprop=name]')[0] ?? author),
      ),
      image: image?.attribs.content ?? image?.attribs.src ?? image?.attribs.href,
    };
  });
}
