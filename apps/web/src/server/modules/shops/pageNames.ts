import { clip } from '@rafta/formats/importing';
import { storeOf } from '@rafta/logic/add';
import { typedLine } from '@rafta/logic/books';
import { foldedWords } from '@rafta/logic/text';
import { load, type CheerioAPI } from 'cheerio/slim';
import { isTag, isText, type AnyNode, type Element } from 'domhandler';
import { dropRightWhile, maxBy } from 'es-toolkit';
import { matchKey } from '../catalogue/listing';
import type { OpenGraphClaim } from './openGraph';
import { isHidden } from './shownPrices';

/** Whole titles, folded. A book may be called "Felsefeye Giriş". */
const NOT_A_PRODUCT = new RegExp(
  `^(${[
    '40[34]|error|hata|forbidden|access denied|erisim engellendi',
    'robot check|captcha|just a moment|attention required|guvenlik (kontrolu|dogrulamasi)',
    '(customer |account )?(sign|log) ?(in|on)( (or|to) .*)?',
    'giris( yap\\w*)?( (veya |ya da )?(uye|kayit) ol\\w*)?|(uye|kullanici) girisi?|oturum ac\\w*',
    'ana ?sayfa|home ?page',
  ].join('|')})$|(page|404) not found|(sayfa|urun) bulunamadi`,
);

/** Shops escape entities in JSON too, and twice in attributes. */
export const plain = (text = '', max = 500): string =>
  clip(
    typedLine(load(text.slice(0, 2000).replaceAll('<', '&lt;')).text()).replace(
      /[\p{Cc}\p{Cs}]/gu,
      '',
    ),
    max,
  );

interface Heading {
  element: Element;
  text: string;
}

function visibleText(node: AnyNode): string {
  if (isText(node)) return node.data.replace(/\s+/g, ' ');
  return isTag(node) && !isHidden(node) ? node.children.map(visibleText).join('') : '';
}

/**
 * The heading that the page's own title repeats, since a logo or another product may be an h1 too. Its
 * last parts go if the title lacks them, as it does a binding and a date.
 */
export function headingOf($: CheerioAPI, pageTitle: string): Heading | undefined {
  const titleKey = matchKey(pageTitle);
  const isRepeated = (text: string): boolean =>
    titleKey.includes(matchKey(text.slice(0, 100)).slice(0, 12));
  const headingsBy = (tag: 'h1' | 'h2'): Heading[] =>
    $(tag)
      .toArray()
      .slice(0, 10)
      .map((element) => {
        const parts = element.children.slice(0, 50).map(visibleText);
        const repeated = dropRightWhile(parts, (part) => !part.trim() || !isRepeated(part)).join(
          '',
        );
        const isTitle = matchKey(repeated) !== '' && titleKey.includes(matchKey(repeated));
        return { element, text: plain(isTitle ? repeated : parts.join('')) };
      })
      .filter(({ text }) => matchKey(text));
  const headings = headingsBy('h1');
  const repeated = headings.filter(({ text }) => isRepeated(text));
  return (
    maxBy(repeated, ({ text }) => text.length) ??
    headingsBy('h2').find(({ text }) => titleKey.startsWith(matchKey(text))) ??
    headings[0]
  );
}

/** "dukkan" for "dukkan.example". */
const brandOf = (store: string): string => matchKey(store.split('.', 1).join());

/** The site's name for itself, unless that is an address, a slogan or the page's own title. */
export function storeName(graph: OpenGraphClaim, headline: string, link?: string): string {
  const host = [link, graph.url, graph.site].map((url) => storeOf(url ?? '')).find(Boolean) ?? '';
  const parts = plain(graph.site).split(/ [|–-] /);
  const [first = ''] = parts;
  const isLikeHost = (part: string): boolean =>
    brandOf(part) !== '' && host.split('.').map(matchKey).includes(brandOf(part));
  const isProduct = headline !== '' && matchKey(first).startsWith(matchKey(headline).slice(0, 8));
  const name = parts.find(isLikeHost) ?? (isProduct ? '' : first);
  return (/^(http|www\.)|.{41}/.test(name) ? '' : name) || host;
}

export function withoutStore(title: string, store: string): string {
  const isStore = (part: string): boolean =>
    store !== '' &&
    [matchKey(store), brandOf(store)].includes(matchKey(part).replace(/^www|(com|net)(tr)?$/g, ''));
  const [, first = '', rest = ''] = /^(.*?)(?: [|–—-]|:) (.*)$/.exec(title) ?? [];
  const [, start = '', last = ''] = /^(.*)(?: [|–—-]|:) (.*)$/.exec(title) ?? [];
  const own = (isStore(first) ? rest : isStore(last) ? start : title).split(' | ', 1).join().trim();
  return isStore(own) || !matchKey(own) ? '' : own;
}

/** Whether this titles an error, a robot check or a sign-in form. */
export const namesNoProduct = (title: string, store: string): boolean =>
  NOT_A_PRODUCT.test(
    foldedWords(title.split(/ [–—-] /, 1).join())
      .filter((word) => word !== brandOf(store))
      .join(' '),
  );
