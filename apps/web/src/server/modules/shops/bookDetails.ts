import { readNames } from '@rafta/formats/importing';
import { readIsbn } from '@rafta/logic/isbn';
import type { CheerioAPI } from 'cheerio/slim';
import type { Element } from 'domhandler';
import { uniqBy } from 'es-toolkit';
import { matchKey } from '../catalogue/listing';
import { roleIn } from '../catalogue/marc/people';
import type { Claim } from './claim';
import { plain } from './pageNames';

const PRINTED_ISBN = /(?:ISBN(?:-13)?|Barkod)\D{0,20}(97[89](?:-?\d){10})/i;
const BYLINE = '.author, .yazar, .writer, a[href*="/yazar/"], a[href*="/author/"]';
/** How many elements around the heading are searched for a byline. */
const BYLINE_LEVELS = 3;
const MAX_AUTHORS = 10;
const MAX_IMAGES = 300;
const MAX_IMAGE_URL_LENGTH = 2000;

export function isbnOf($: CheerioAPI, claims: Claim[]): string | null {
  $('script, style').empty();
  const printed = PRINTED_ISBN.exec($.text().replace(/\s+/g, ' '))?.[1];
  const readings = [...claims.flatMap(({ numbers }) => numbers), printed].flatMap((text) =>
    // One in eleven ten-digit stock numbers would pass for an ISBN.
    text?.startsWith('97') ? readIsbn(text) : [],
  );
  return readings.find((reading) => reading.kind === 'valid')?.isbn ?? null;
}

/** The people named beside the heading, but for those with another role: "Nur Ak (Çevirmen)". */
function byline($: CheerioAPI, heading: Element | undefined): string[] {
  const credits = $(heading)
    .parents(':not(html, body)')
    .toArray()
    .slice(0, BYLINE_LEVELS)
    .map((around) => $(around).find(BYLINE).toArray().slice(0, MAX_AUTHORS))
    .find((found) => found.length > 0);
  return (credits ?? []).flatMap((credit) => {
    const text = plain($(credit).text().replace(/\s+/g, ' '));
    const role = /\((.*)\)/.exec(text)?.[1];
    const isNested = $(credit).parents(BYLINE).length > 0;
    if (isNested || (role && roleIn(role) !== 'authors')) return [];
    return $(credit).find('a').first().text().trim() || text.replace(/^.*:|\(.*/g, '');
  });
}

export function authorsOf($: CheerioAPI, claims: Claim[], heading: Element | undefined): string[] {
  const written = [...claims.map(({ authors }) => authors), byline($, heading)]
    // Open Graph gives the address of an author's page.
    .map((texts) =>
      texts
        .slice(0, MAX_AUTHORS)
        .map((text) => plain(text, 200))
        .filter((text) => text && !text.includes('://')),
    )
    .find((texts) => texts.length > 0);
  return uniqBy(written?.flatMap((text) => readNames(text, 'any')) ?? [], matchKey).slice(
    0,
    MAX_AUTHORS,
  );
}

/** The declared picture, or else the one whose description is the title. */
export function imageOf(
  $: CheerioAPI,
  claims: Claim[],
  title: string,
  pageUrl?: string,
): string | undefined {
  const described = $('img[alt]')
    .toArray()
    .slice(0, MAX_IMAGES)
    .filter(
      ({ attribs }) => attribs.alt?.includes(title.slice(0, 3)) && plain(attribs.alt) === title,
    )
    .flatMap(({ attribs }) => [attribs['data-src'], attribs.src]);
  return [...claims.map(({ image }) => image), ...described]
    .map((address) =>
      address ? URL.parse(address.trim(), URL.parse(pageUrl ?? '')?.href)?.href : '',
    )
    .find(
      (url) =>
        url &&
        /^https?:/.test(url) &&
        url.length <= MAX_IMAGE_URL_LENGTH &&
        !/\blogo\b[^/]*$/i.test(url),
    );
}
