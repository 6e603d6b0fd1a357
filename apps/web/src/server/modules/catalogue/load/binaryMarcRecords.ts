import { sortBy } from 'es-toolkit';
import { readMarc } from '../marc/readMarc';
import type { XmlNode } from '../xml';
import { splitAt } from './catalogueFile';
import type { FileRecord } from './fileRecord';

const [RECORD_END, FIELD_END, SUBFIELD_START, ESCAPE] = ['\x1d', '\x1e', '\x1f', '\x1b'] as const;
const LEADER_AND_DIRECTORY = /^(\d{5}.{19})((?:\w{3}\d{9})+)$/;
const ENCODING_POSITION = 9;

const element = (name: string, parts: Partial<XmlNode>): XmlNode => ({
  name,
  attributes: {},
  children: [],
  text: '',
  ...parts,
});

function fieldOf(tag: string, text: string): XmlNode {
  if (tag < '010') return element('controlfield', { attributes: { tag }, text });
  const [[ind1, ind2] = '', ...subfields] = text.split(SUBFIELD_START);
  const children = subfields.map((subfield) =>
    element('subfield', { attributes: { code: subfield[0] }, text: subfield.slice(1) }),
  );
  return element('datafield', { attributes: { tag, ind1, ind2 }, children });
}

/** Goes by terminators, since the directory's lengths are wrong in any file that was re-encoded as text. */
function asMarcXml(text: string): XmlNode | null {
  const [head = '', ...contents] = text.split(FIELD_END).slice(0, -1);
  const [, leader, directory] = LEADER_AND_DIRECTORY.exec(head) ?? [];
  const entries = directory?.match(/.{12}/g);
  if (entries?.length !== contents.length) return null;
  const fields = sortBy(
    entries.map((entry) => ({ tag: entry.slice(0, 3), offset: entry.slice(7) })),
    ['offset'],
  ).map(({ tag }, place) => fieldOf(tag, contents[place] ?? ''));
  return element('record', { children: [element('leader', { text: leader }), ...fields] });
}

/** The records of an ISO 2709 file. Many in UTF-8 claim MARC-8, so the leader alone does not decide. */
export async function* binaryMarcRecords(file: AsyncIterable<string>): AsyncGenerator<FileRecord> {
  let record = 0;
  for await (const piece of splitAt(file, RECORD_END)) {
    const text = piece.trimStart();
    if (!/\w/.test(text)) continue;
    record += 1;
    const isUndecodable = text.includes('\ufffd');
    if (text[ENCODING_POSITION] === ' ' && (isUndecodable || text.includes(ESCAPE))) {
      throw new Error(
        `Record ${record} is marked as MARC-8, and is not UTF-8. Export the file as UTF-8, or convert it: yaz-marcdump -f marc8 -t utf8 -l 9=97 -o marc FILE`,
      );
    }
    const marc = isUndecodable ? null : asMarcXml(text);
    const problem = isUndecodable
      ? 'It has bytes that are not UTF-8.'
      : 'It is damaged or cut short.';
    yield { record, listing: marc && readMarc(marc), problems: marc ? [] : [problem] };
  }
}
