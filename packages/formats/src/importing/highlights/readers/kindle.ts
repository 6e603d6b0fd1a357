import { memoize } from 'es-toolkit';
import { stepThrough, type Steps } from '../../../files';
import { withPlainLineEnds } from '../../cells/text';
import { HighlightFile, type BookName } from './HighlightFile';

// An entry of "My Clippings.txt" is the book's name, a line of details in the device's language,
// and the text. KOReader can write the same.

const SEPARATOR = '\n==========';
const DETAILS_START = '\n- ';
const MAX_DETAILS_LENGTH = 200;
const FIRST_ENTRY = /[\r\n]- [^\r\n]{0,120}\|[^\r\n]{0,120}\d\d[^\r\n]{0,60}[\r\n]/;

// These match lower case, and spell out no "i", which Turkish capitals would change.
const NOTE = /\bnot|заметка|メモ|笔记|筆記/;
const BOOKMARK =
  /bookmark|leseze|gnet\b|marcador|segnal|bladw|yer |закладка|ブックマーク|书签|書籤/;
const LOCATION =
  /(?:(?:loc|pos|empl|konum|мест|позиц)\S*\s+|位置\D{0,6})(\d{1,9})(?:(?:[-–]| t\/m )(\d{1,9}))?/;
const PAGE = /(?:p[aá]g\S*|se\S{1,2}te|страниц\S*|sayfa)\s(\d+)/;
const PAGE_AFTER_NUMBER = /(\d+)(?:-\d+)?\.? ?(?:ページ|页|頁|sayfa)/;
/** What stands for the text once the publisher's share of a book has been clipped. */
const LIMIT_NOTICE =
  /<[^<>]{0,120}(?:l[iíİ]m[iİ]e?t|grenze|m[aá]x[iİ]m|лимит|предел|максим|上限|限制)[^<>]{0,120}>$/i;

export const isClippings = (text: string): boolean =>
  FIRST_ENTRY.test(text.slice(0, 20_000)) && /[\r\n]={10}/.test(text);

/** The author is in the last brackets, which may hold brackets themselves. */
function nameOf(line: string): BookName {
  let depth = 0;
  for (let at = line.endsWith(')') ? line.length - 1 : 0; at > 0; at--) {
    if (line[at] === ')') depth += 1;
    if (line[at] === '(' && --depth === 0) {
      const author = line.slice(at + 1, -1);
      // A year or a volume ends a title that has no author.
      if (/^\d+$|#\d/.test(author)) break;
      return { title: line.slice(0, at), author };
    }
  }
  return { title: line, author: '' };
}

/** Older devices shorten a range: "448-49". */
function rangeEnd(from: string, to = from): number {
  return Math.max(Number(from), Number(from.slice(0, -to.length) + to));
}

export function* readClippings(source: string): Steps<HighlightFile> {
  const file = new HighlightFile('Kindle');
  const cachedName = memoize(nameOf);
  yield* stepThrough(withPlainLineEnds(source).split(SEPARATOR), (written, index) => {
    const row = index + 1;
    const entry = `${written.trim()}\n`;
    if (entry === '\n') return;
    const start = entry.indexOf(DETAILS_START);
    const end = entry.indexOf('\n', start + 1);
    if (start < 0 || end - start > MAX_DETAILS_LENGTH) return file.skip(row, 'unreadable');

    const lastBar = entry.lastIndexOf('|', end);
    const dateStart = lastBar > start ? lastBar : end;
    const details = entry.slice(start, dateStart).toLowerCase();
    const body = entry.slice(end).trim();
    const text = body.endsWith('>') ? body.replace(LIMIT_NOTICE, '') : body;
    if (BOOKMARK.test(details)) return file.skip(row, 'bookmark');
    if (text !== body) file.skip(row, 'clippingLimit');
    if (body && !text) return;

    const location = LOCATION.exec(details);
    const isNote = NOTE.test(details);
    file.add(row, cachedName(entry.slice(0, start).trim()), {
      passage: isNote ? '' : text,
      note: isNote ? text : '',
      page: (PAGE.exec(details) ?? PAGE_AFTER_NUMBER.exec(details))?.[1],
      from: location?.[1] ? Number(location[1]) : null,
      to: location?.[1] ? rangeEnd(location[1], location[2]) : null,
      date: entry.slice(dateStart, end),
    });
  });
  return file;
}
