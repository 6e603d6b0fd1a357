import { once } from 'es-toolkit';
import type { SearchText } from '../library';
import { columnKindsOf, type Block, type SearchedEntity } from './blocks';
import { Column, RowMatcher } from './matching';

/** Neither an id nor a text in search form holds one. */
const LINE_BREAK = '\n';

/** A block with its texts already folded, so that it can be searched without its rows. */
export const textOfBlock = ({ labels, columns }: Block): string => {
  const { ids, bookIds, brevity } = labels();
  const lines = [ids.join(), bookIds === ids ? '' : bookIds.join(), JSON.stringify(brevity)];
  return [...lines, ...columns.map((column) => column.prepare())].join(LINE_BREAK);
};

const parsed = new WeakMap<SearchText, Block>();

export function blockOfText(entity: SearchedEntity, stored: SearchText): Block {
  const known = parsed.get(stored);
  if (known) return known;
  const [idLine = '', bookIdLine, brevityLine = '', ...texts] = stored.join('').split(LINE_BREAK);
  const brevity = JSON.parse(brevityLine) as number[];
  const columns = columnKindsOf(entity).map((kind, index) => new Column(texts[index] ?? '', kind));
  const labels = once(() => {
    const ids = idLine.split(',');
    return { ids, bookIds: bookIdLine ? bookIdLine.split(',') : ids, brevity };
  });
  const block = { labels, columns, matcher: new RowMatcher(brevity.length, columns) };
  parsed.set(stored, block);
  return block;
}
