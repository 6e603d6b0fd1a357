import { normalIsbn } from '@rafta/logic/isbn';
import { sortBy } from 'es-toolkit';
import { toListing, type Listing } from '../listing';
import { nodesAt, type XmlNode } from '../xml';
import { fieldsOf, subfields, unpunctuated } from './fields';
import { peopleIn } from './people';

const OF_A_SET = /\b(set|tk|tak[ıi]m)\b/i;
const NUMBER = /97[89](?:[- ]?\d){10}|\d(?:[- ]?\d){8}[- ]?[\dX]/i;
const NO_PUBLISHER = /^(s\W+n|y\W+y|yayl\W+y)\.?$|not identified/i;
const PAGES =
  /((?:\[?\d{1,5}\]?[\s,+-]{0,3}){1,6})(?:p|pp|pages?|s|sf|syf|sayfa|seiten|sider|sidor|leaves|yaprak)(?!\p{L})/iu;
const ORIGINAL_TITLE_NOTE =
  /^(?:translation of ?:|original ?tit\w+|(?:(?:eserin|kitabın) )?(?:özgün|ori?jinal) (?:eser )?adı)[ :]+(.+)/i;
const COLLECTIVE_TITLE =
  /^(works|selections|poems|plays|novels|essays|short stories|correspondence)\W*$/i;

/** Holdings, discs and serials come back from the same searches as books. */
function isBook(record: XmlNode): boolean {
  const leader = nodesAt(record, 'leader')[0]?.text.padStart(24);
  return leader === undefined || /^.{6}[at][^sb]/.test(leader);
}

function isbnsIn(record: XmlNode): (string | null)[] {
  const fields = sortBy(fieldsOf(record, '020'), [
    (field) => Number(OF_A_SET.test(subfields([field], 'aq').join(' '))),
  ]);
  return subfields(fields, 'a').map((text) => normalIsbn(NUMBER.exec(text)?.[0] ?? ''));
}

/** The largest number in the list before a word for pages: "XXXIII, 512, 21 p." is 512. */
export function pagesIn(extent: string): number {
  const list = PAGES.exec(extent.slice(0, 120))?.[1] ?? '';
  return Math.max(...(list.match(/\d+/g) ?? []).map(Number));
}

/** A Hijri year may stand before the Gregorian one. */
export const yearIn = (text: string): number =>
  Number(/(?<!\d)(1[5-9]|20)\d\d(?!\d)/.exec(text)?.[0]);

export const publisherAmong = (names: string[]): string | undefined =>
  names.map((name) => unpunctuated(name)).find((name) => !NO_PUBLISHER.test(name));

/** As the book prints them or, failing that, as the library files them. One field may hold a subseries too. */
function seriesIn(record: XmlNode): { name: string; number?: string }[] {
  const printed = fieldsOf(record, '440', '490');
  const series: { name: string; number?: string }[] = [];
  for (const field of printed.length > 0 ? printed : fieldsOf(record, '800', '830')) {
    const nameCode = field.attributes.tag === '800' ? 't' : 'a';
    let entry: (typeof series)[number] | undefined;
    for (const { attributes, text } of field.children) {
      if (attributes.code === nameCode) series.push((entry = { name: unpunctuated(text) }));
      else if (attributes.code === 'v' && entry) entry.number ??= unpunctuated(text);
    }
  }
  return series;
}

/** A uniform title is the original's only in a translation, and may name a mere collection of works. */
function originalTitleIn(record: XmlNode, hasTranslator: boolean): string | undefined {
  const uniform = fieldsOf(record, '130', '240');
  const isTranslation =
    hasTranslator ||
    [...subfields(uniform, 'l'), ...subfields(fieldsOf(record, '041'), 'h')].length > 0;
  const remarks = fieldsOf(record, '246', '500').map((field) => subfields([field], 'ia').join(' '));
  return [
    ...subfields(fieldsOf(record, '765'), 't'),
    ...remarks.map((remark) => ORIGINAL_TITLE_NOTE.exec(remark.normalize())?.[1]),
    ...subfields(isTranslation ? uniform : [], 'a').filter(
      (title) => !COLLECTIVE_TITLE.test(title),
    ),
  ].find(Boolean);
}

/** Null for anything but a book described in MARC 21. */
export function readMarc(record: XmlNode): Listing | null {
  if (!isBook(record)) return null;
  const title = fieldsOf(record, '245').slice(0, 1);
  const [main = '', subtitle] = ['a', 'b'].map((code) => subfields(title, code)[0]);
  const isParallel = main.trimEnd().endsWith('=');
  const coded = fieldsOf(record, '008')[0]?.text ?? '';
  const codedLanguage = /^(?!und|mul|zxx)[a-z]{3}/.exec(coded.slice(35))?.[0];
  const imprint = [
    ...fieldsOf(record, '264').filter(({ attributes }) => attributes.ind2 === '1'),
    ...fieldsOf(record, '260'),
  ];
  const { authors, translators } = peopleIn(record);
  return toListing({
    authors,
    translators,
    title: unpunctuated(main),
    subtitle: isParallel ? null : unpunctuated(subtitle),
    part: subfields(title, 'np').map(unpunctuated).join(', '),
    isbns: isbnsIn(record),
    publisher: publisherAmong(subfields(imprint, 'b')),
    year: yearIn([coded.slice(7, 11), ...subfields(imprint, 'c')].join(' ')),
    language: codedLanguage ?? subfields(fieldsOf(record, '041'), 'a')[0]?.slice(0, 3),
    pageCount: pagesIn(subfields(fieldsOf(record, '300'), 'a').join(' ')),
    subjects: subfields(fieldsOf(record, '600', '650', '651', '653', '655'), 'avx'),
    series: seriesIn(record),
    originalTitle: unpunctuated(originalTitleIn(record, translators.length > 0)),
    aliases: [
      ...subfields(fieldsOf(record, '130', '240', '246'), 'a'),
      ...subfields(fieldsOf(record, '765'), 't'),
      ...(isParallel ? [subtitle] : []),
    ].map((alias) => unpunctuated(alias)),
    coverUrl: subfields(
      fieldsOf(record, '856').filter((link) =>
        /\b(cover|kapak)\b/i.test(subfields([link], '3yz').join(' ')),
      ),
      'u',
    )[0]?.trim(),
  });
}
