import URI from 'fast-uri';

const MAX_LINK_LENGTH = 4000;
const WITH_SCHEME = /https?:\/\/[^\s<>"“”«»\0]+/i;
const WITHOUT_SCHEME =
  /(?<![^\s(])(?:www\.[a-z\d-]+\.[a-z]{2,}|(?:[a-z\d-]+\.)+[a-z]{2,}\/)[^\s<>"“”«»\0]*/i;
const TRACKING = /^(utm_\w+|adj(ust)?_\w+|[gf]b?clid|srsltid|igshid|ref_?|social_share)=/i;
/** A marketplace's article number, which it surrounds with a changing title and the search that led there. */
const ARTICLE_PATH = /\/(?:dp|gp\/product|gp\/aw\/d)\/([A-Z\d]{10})(?:\/|$)/;

function hostOf(link: string): string | undefined {
  const { scheme, host, error } = URI.parse(link);
  return !error && /^https?$/i.test(scheme ?? '') && !/[\s\\]/.test(link)
    ? host || undefined
    : undefined;
}

/** The app opens only http and https links. */
export const isWebLink = (link: string): boolean => hostOf(link) !== undefined;

/** A shop's name until its page gives a better one. */
export const storeOf = (link: string): string =>
  hostOf(link)
    ?.replace(/^(www|m)\./, '')
    .slice(0, 200) ?? '';

/** The first web link in shared or pasted text, without the sentence's punctuation. */
export function linkIn(text: string): string | null {
  const bare = WITHOUT_SCHEME.exec(text)?.[0];
  const found = WITH_SCHEME.exec(text)?.[0] ?? (bare && `https://${bare}`);
  if (!found || found.length > MAX_LINK_LENGTH) return null;
  const link = found.replace(found.includes('(') ? /[.,;:!?'’…]+$/ : /[.,;:!?'’…)\]]+$/, '');
  return isWebLink(link) ? link : null;
}

export const withoutLink = (text: string): string =>
  text.replace(WITH_SCHEME, ' ').replace(WITHOUT_SCHEME, ' ');

/** Identifies a page regardless of tracking parameters. */
export function pageKey(link: string): string {
  const { port, path = '', query = '', fragment = '' } = URI.parse(link);
  const article = ARTICLE_PATH.exec(path)?.[1];
  if (article) return `${storeOf(link)} ${article}`;
  const parameters = query
    .split('&')
    .filter((pair) => pair && !TRACKING.test(pair))
    .sort();
  const route = /^[!/]/.test(fragment) ? fragment : '';
  return [storeOf(link), port, path.replace(/\/(ref=[^/]*)?$/, ''), route, ...parameters].join(' ');
}
