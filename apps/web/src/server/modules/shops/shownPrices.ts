import { fold } from '@rafta/logic/text';
import { pricesIn, type Money } from '@rafta/logic/money';
import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { maxBy, uniq } from 'es-toolkit';

export interface ShownPrice extends Money {
  /** Above zero, it is more likely the product's price than not. */
  score: number;
  isFormer: boolean;
  /** Its currency is only a "$", which many countries use. */
  hasBareDollar: boolean;
}

const words = (list: string): RegExp => new RegExp(`\\b(${list.replaceAll(' ', '|')})\\b`);

const HIDDEN_TAG = /^(script|style|noscript|template|svg|title|select|textarea)$/;
const PRICE = /price|fiyat|prc|preis|prix|precio|prezzo/;
const FORMER = words(
  'old oldprice was strike\\w* through crossed barred list listprice rrp msrp compare original previous eski piyasa',
);
const STRUCK = /\b(strike(through|d)?|barred|line through)\b/;
const CURRENT = words(
  'our ourprice sale saleprice sales special current final now new deal dealprice discounted buying buybox pay main selected satis indirimli',
);
const ELSEWHERE = words(
  'nav footer aside related similar sims recommend\\w* carousel slider upsell crosssell sponsored recently minicart comparison benzer',
);
const OTHER_SUM = words(
  'shipping delivery kargo\\w* taksit\\w* installments? month per unit save savings? kazanc\\w* coupon kupon\\w* over uzeri was rrp msrp list liste piyasa',
);
const SURCHARGE = /(^ ?\+|\([+−-]) ?\D?\d/;
const BUY_BOX = /buy ?box|core price/;
const PRICE_TO_PAY = /price to pay/;
const SOLD_OUT =
  /^\W*((urun |stok\w* )?tukendi|stok\w* yok|temin edilem\w+|satis\w* (yok|degil|disi)|baskisi yok|sold out|out of (stock|print)|currently unavailable)\W*$/;
const OTHER_PRODUCTS =
  /^\W*((benzer|ilgili|onerilen|yazarin diger) (urun|kitap|eser)|(bunlar da )?ilgini|cok satan|(similar|related|recommended) (item|product|book|title)|you (may|might) also|customers (who|also))/;

const MAX_PRICE_LENGTH = 32;
const MAX_LINE_LENGTH = 80;
const MAX_CARD_LENGTH = 400;

/** An element's tag, id and classes as plain words. */
const namesOf = ({ name, attribs }: Element): string =>
  [name, attribs.id, attribs.class, attribs['data-testid'], attribs['data-test-id']]
    .join(' ')
    .slice(0, 300)
    .replace(/([a-z])(?=[A-Z])/g, '$1 ')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ');

export function isFormerPrice(element: Element): boolean {
  const { name, attribs } = element;
  if (/^(del|s|strike)$/.test(name) || attribs.style?.includes('line-through')) return true;
  const names = `${namesOf(element)} ${Object.keys(attribs)
    .filter((key) => key.includes('strike'))
    .join(' ')}`;
  return STRUCK.test(namesOf(element)) || (PRICE.test(names) && FORMER.test(names));
}

export const isHidden = ({ name, attribs }: Element): boolean =>
  HIDDEN_TAG.test(name) || 'hidden' in attribs || /display: ?none/.test(attribs.style ?? '');

interface Surroundings {
  /** The names of the nearest elements around. */
  names: string[];
  isElsewhere: boolean;
  isInBuyBox: boolean;
  isFormer: boolean;
}

const isOutgoingLink = ({ name, attribs }: Element): boolean =>
  name === 'a' && /^(?!#|javascript)./.test(attribs.href ?? '');

/** One of a row of like elements, as the cards of other products are. */
const hasSimilarSibling = ({ name, attribs, prev, next }: Element): boolean =>
  [prev, prev?.prev, next, next?.next].some(
    (other) =>
      other &&
      isTag(other) &&
      other.name === name &&
      other.attribs.class?.split(' ')[0] === attribs.class?.split(' ')[0] &&
      !other.attribs.id?.match(/^\D+$/),
  );

/** Every sum of money that a visitor sees, scored by its names, its label and its place. */
export function shownPrices(nodes: AnyNode[], heading: Element | undefined): ShownPrice[] {
  const found: (ShownPrice & { at: number; line: string; minPlace: number })[] = [];
  // Where the product is said to be sold out, and where other products begin.
  let [soldOutAt, othersAt] = [Infinity, Infinity];
  let isPastHeading = false;
  let [position, headingAt, links, pictures] = [0, 0, 0, 0];

  /** Gives the node's text, cut off once it is too long to be one line. */
  function visit(node: AnyNode, around: Surroundings): string {
    if (isText(node)) {
      const { length } = node.data.trim();
      position += length;
      const isLabel = isPastHeading && length > 0 && length <= MAX_PRICE_LENGTH;
      if (isLabel && SOLD_OUT.test(fold(node.data.trim())))
        soldOutAt = Math.min(soldOutAt, position);
      return node.data;
    }
    if (!isTag(node) || isHidden(node)) return ' ';
    if (node === heading) headingAt = position;
    const own = /^(html|body)$/.test(node.name) ? '' : namesOf(node);
    const here = {
      isFormer: around.isFormer || isFormerPrice(node),
      names: [own, ...around.names.slice(0, 2)],
      isInBuyBox: around.isInBuyBox || BUY_BOX.test(own),
      isElsewhere: around.isElsewhere || (ELSEWHERE.test(own) && !holdsHeading.has(node)),
    };
    const before = found.length;
    const start = { position, links, pictures };
    links += Number(isOutgoingLink(node));
    pictures += Number(node.name === 'img');
    let text = '';
    for (const child of node.children) {
      const piece = visit(child, here).replace(/\s+/g, ' ');
      // Cents are often raised beside the whole number, with no mark between.
      const isCents = isTag(child) && /^\d\d(?!\d|[.,%])/.test(piece) && /\d$/.test(text);
      if (text.length <= MAX_LINE_LENGTH)
        text = `${text}${isCents ? ',' : ''}${piece}`.replace('  ', ' ');
    }
    // So may the mark stand in an element of its own.
    text = text.replace(/(\d) ?([.,]) {1,2}(\d\d)(?!\d)/, '$1$2$3');

    const isTitle = /^h[1-6]$/.test(node.name) || /title|heading|baslik/.test(own);
    const beginsOthers =
      (isTitle && OTHER_PRODUCTS.test(fold(text))) ||
      (start.position >= soldOutAt && (isTitle || isOutgoingLink(node)));
    if (isPastHeading && beginsOthers && !holdsHeading.has(node))
      othersAt = Math.min(othersAt, start.position);
    isPastHeading ||= node === heading;

    const isInnermost =
      text.length <= MAX_PRICE_LENGTH &&
      found.slice(before).every(({ isFormer }) => isFormer && !here.isFormer);
    const money = isInnermost && !SURCHARGE.test(text) ? pricesIn(text).at(-1) : undefined;
    if (money && !here.isElsewhere) {
      const names = here.names.join(' ');
      const score =
        (PRICE.test(names) ? 3 : 0) + (CURRENT.test(names) ? 1 : 0) - (OTHER_SUM.test(own) ? 4 : 0);
      // A buy box in a column of its own may be any way off from the heading.
      const minPlace = PRICE_TO_PAY.test(names)
        ? 2
        : here.isInBuyBox && PRICE.test(names)
          ? -1.5
          : -Infinity;
      const hasBareDollar = /(?<![A-Z])\$/.test(text) && !text.includes('US');
      found.push({
        ...money,
        score,
        hasBareDollar,
        minPlace,
        isFormer: here.isFormer,
        at: position,
        line: text,
      });
    }
    const isSmallAndLinked =
      links > start.links &&
      pictures > start.pictures &&
      position - start.position < MAX_CARD_LENGTH;
    const isCard =
      isSmallAndLinked &&
      !holdsHeading.has(node) &&
      (node.name === 'li' || hasSimilarSibling(node));
    if (isCard) found.length = before;
    // Their words must not count as part of the element around them.
    if (isCard || here.isElsewhere || here.isFormer !== around.isFormer) return ' ';
    const only = found.length === before + 1 ? found.at(-1) : undefined;
    if (only && text.length <= MAX_LINE_LENGTH && !/\p{L}{4}/u.test(only.line)) only.line = text;
    return /^(div|p|li|td|tr|br|h\d)$/.test(node.name) ? ` ${text} ` : text;
  }

  const holdsHeading = new Set<AnyNode>();
  for (let node: AnyNode | null | undefined = heading; node; node = node.parent)
    holdsHeading.add(node);
  for (const node of nodes)
    visit(node, { names: [], isElsewhere: false, isInBuyBox: false, isFormer: false });

  return found
    .filter(({ at }) => at <= othersAt)
    .map(({ score, at, line, minPlace, ...shown }) => {
      const distance = at - headingAt;
      const place = Math.max(minPlace, distance < 0 ? -2.5 + distance / 400 : 1 - distance / 600);
      const label = fold(line).replace(/(free|ucretsiz) \w+|kargo bedava/g, '');
      // Among many numbers, a sum is part of an offer's terms.
      const isSentence = uniq(line.match(/\d[\d.,]*(?= ?\p{L})/gu) ?? []).length > 2;
      const wording = (PRICE.test(label) ? 1 : 0) - (OTHER_SUM.test(label) || isSentence ? 5 : 0);
      return { ...shown, score: score + place + wording - (heading ? 0 : 1) };
    });
}

/** A sum that nothing calls a price counts only where it has no rival. */
export function likeliestPrice(shown: ShownPrice[]): Money | undefined {
  const likely = shown.filter(({ score, isFormer }) => score > 0 && !isFormer);
  const best = maxBy(likely, ({ score }) => score);
  return best && (best.score > 1 || likely.every(({ price }) => price === best.price))
    ? best
    : undefined;
}
