import { readMarc } from '../marc/readMarc';
import { nodesAt, xmlReader } from '../xml';
import type { FileRecord } from './fileRecord';

/** Every MARC record, whether in a collection or wrapped as SRU and OAI-PMH wrap them. */
export async function* marcRecords(text: AsyncIterable<string>): AsyncGenerator<FileRecord> {
  const found: FileRecord[] = [];
  let record = 0;
  const reader = xmlReader((node) => {
    if (node.name !== 'record') return false;
    if (nodesAt(node, 'datafield').length > 0)
      found.push({ record: ++record, listing: readMarc(node), problems: [] });
    return true;
  });
  for await (const chunk of text) {
    reader.write(chunk);
    yield* found.splice(0);
  }
  reader.end();
}
