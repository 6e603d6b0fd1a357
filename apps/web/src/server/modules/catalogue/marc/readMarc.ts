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
function pagesIn(extent: string): number {
  const list = PAGES.exec(extent.slice(0, 120))?.[1] ?? '';
  return Math.max(...(list.match(/\d+/g) ?? []).map(Number));
}

/** A Hijri year may stand before the Gregorian one. */
const yearIn = (text: string): number => Number(/(?<!\d)(1[5-9]|20)\d\d(?!\d)/.exec(text)?.[0]);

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
    publisher: subfields(imprint, 'b')
      .map(unpunctuated)
      .find((name) => !NO_PUBLISHER.test(name)),
    year: yearIn([coded.slice(7, 11), ...subfields(imprint, 'c')].join(' ')),
    language: codedLanguage ?? subfields(fieldsOf(record, '041'), 'a')[0]?.slice(0, 3),
    pageCount: pagesIn(subfields(fieldsOf(record, '300'), 'a').join(' ')),
    subjects: subfields(fieldsOf(record, '600', '650', '651', '653', '655'), 'avx'),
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
