import { escape } from 'es-toolkit';
import type { SampleEdition } from './editions';

type Described = Pick<SampleEdition, 'title'> & Partial<SampleEdition>;

/** A MARC record from lines as cataloguers write them: "008 …" or "245 10 $aHuzur /$cTanpınar". */
export function marcFromLines(lines: string[], leader = '00000nam a2200000 i 4500'): string {
  const fields = lines.map((line) => {
    const tag = line.slice(0, 3);
    if (tag < '010') return `<controlfield tag="${tag}">${line.slice(4)}</controlfield>`;
    const subfields = line
      .split('$')
      .slice(1)
      .map((part) => `<subfield code="${part[0]}">${escape(part.slice(1))}</subfield>`);
    return `<datafield tag="${tag}" ind1="${line[4]}" ind2="${line[5]}">${subfields.join('')}</datafield>`;
  });
  return `<record xmlns="http://www.loc.gov/MARC21/slim"><leader>${leader}</leader>${fields.join('')}</record>`;
}

/** The same lines as one binary MARC record. A blank `encodingMark` claims MARC-8. */
export function binaryMarcFromLines(lines: string[], encodingMark = 'a'): string {
  const digits = (number: number, width: number): string => String(number).padStart(width, '0');
  let [directory, data] = ['', ''];
  for (const line of lines) {
    const tag = line.slice(0, 3);
    const field = `${tag < '010' ? line.slice(4) : line.slice(4, 6) + line.slice(7).replaceAll('$', '\x1f')}\x1e`;
    directory += tag + digits(Buffer.byteLength(field), 4) + digits(Buffer.byteLength(data), 5);
    data += field;
  }
  const base = 25 + directory.length;
  const length = base + Buffer.byteLength(data) + 1;
  return `${digits(length, 5)}nam ${encodingMark}22${digits(base, 5)} i 4500${directory}\x1e${data}\x1d`;
}

/** One line of an Open Library dump. */
export function dumpLine(type: string, key: string, fields: object): string {
  const time = { type: '/type/datetime', value: '2021-03-04T05:06:07.123456' };
  const record = {
    ...fields,
    key,
    type: { key: `/type/${type}` },
    revision: 3,
    latest_revision: 3,
    created: time,
    last_modified: time,
  };
  return `/type/${type}\t${key}\t3\t${time.value}\t${JSON.stringify(record)}\n`;
}

const inverted = (name: string): string => name.replace(/^(.+) (\S+)$/, '$2, $1');

export function marcOf({ title, authors = [], language, year, ...edition }: Described): string {
  const lines = [
    `008 ${`200101s${year ?? 'uuuu'}`.padEnd(35)}${language ? { tr: 'tur', en: 'eng' }[language] : 'und'} d`,
    edition.isbn && `020    $a${edition.isbn}`,
    ...authors.map((name, place) => `${place === 0 ? 100 : 700} 1  $a${inverted(name)},$4aut`),
    edition.originalTitle && `246 3  $a${edition.originalTitle}`,
    `245 10 $a${title} /`,
    `264  1 $b${edition.publisher ?? '[s.n.]'},`,
    edition.pageCount && `300    $a${edition.pageCount} sayfa ;$c20 cm`,
    edition.translator && `700 1  $a${inverted(edition.translator)},$eçeviren.`,
  ];
  return marcFromLines(lines.flatMap((line) => line || []));
}

export const sruReply = (records: string[]): string =>
  `<?xml version="1.0" encoding="UTF-8"?><zs:searchRetrieveResponse xmlns:zs="http://www.loc.gov/zing/srw/">
  <zs:numberOfRecords>${records.length}</zs:numberOfRecords><zs:records>
  ${records.map((record) => `<zs:record><zs:recordData>${record}</zs:recordData></zs:record>`).join('')}
  </zs:records></zs:searchRetrieveResponse>`;

/** An OPDS 2 feed that searches at its own address, with covers under `covers/`. */
export const opdsFeed = (editions: Described[]): object => ({
  metadata: { title: 'Sample catalogue' },
  links: [{ rel: 'search', type: 'application/opds+json', href: '{?query}', templated: true }],
  publications: editions.map(({ title, authors, isbn, language, topics }) => ({
    metadata: { title, author: authors, identifier: `urn:isbn:${isbn}`, language, subject: topics },
    images: [{ href: `covers/${isbn}` }],
  })),
});
