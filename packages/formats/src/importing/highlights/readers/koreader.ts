import { attempt, chunk, isPlainObject } from 'es-toolkit';
import { decode } from 'html-entities';
import { FileError, stepThrough, type Steps } from '../../../files';
import { withPlainLineEnds } from '../../cells/text';
import { inLowerCase, isJson } from '../../table/json';
import { HighlightFile, type BookName } from './HighlightFile';

const topOf = (text: string): string => withPlainLineEnds(text.slice(0, 20_000));

/** In text and Markdown, a rule parts a passage from the note on it. */
function splitAtRule(body: string): { passage: string; note: string } {
  const [passage = '', ...note] = body.split('\n---\n');
  return { passage: passage.trim(), note: note.join('\n---\n') };
}

export const isKoreaderJson = (text: string): boolean =>
  isJson(text) && /"(entries|documents)"\s*:\s*\[|"sort"\s*:\s*"highlight"/i.test(topOf(text));

const objectsIn = (value: unknown): Record<string, unknown>[] =>
  [value].flat(2).filter(isPlainObject).map(inLowerCase);

const textOf = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : '';

/** One book, or several under `documents`. Older versions write a book a line, with numbered entries. */
export function* readKoreaderJson(text: string): Steps<HighlightFile> {
  const [, parsed] = attempt((): unknown => JSON.parse(`[${text.replace(/\}[\r\n]+\{/g, '},{')}]`));
  if (!parsed) throw new FileError('file_cut_short');
  const file = new HighlightFile('KOReader');
  let row = 0;
  for (const book of objectsIn(parsed).flatMap((top) => objectsIn(top.documents ?? top))) {
    const title = textOf(book.title) || (textOf(book.file).split('/').at(-1) ?? '');
    const name = { title, author: textOf(book.author) };
    yield* stepThrough(
      objectsIn(book.entries ?? Object.values(book).filter(Array.isArray)),
      (entry) => {
        row += 1;
        if (/^bookmark$/i.test(textOf(entry.sort))) return file.skip(row, 'bookmark');
        file.add(row, name, {
          passage: withPlainLineEnds(textOf(entry.text)),
          note: withPlainLineEnds(textOf(entry.note)),
          page: textOf(entry.page),
          date: textOf(entry.time),
        });
      },
    );
  }
  return file;
}

const TEXT_SEPARATOR = /\n-=-=-=-=-=-\n?/;
/** "-- Page: 12, added on …", in the device's language. */
const TEXT_DETAILS = /^[\u3000 ]{0,8}-- ([^,，\n]*)(.*)\n?/m;

export const isKoreaderText = (text: string): boolean =>
  TEXT_SEPARATOR.test(topOf(text)) && TEXT_DETAILS.test(topOf(text));

/** It names no authors. A title differs from a chapter's name only by the empty line before it. */
export function* readKoreaderText(text: string): Steps<HighlightFile> {
  const file = new HighlightFile('KOReader');
  const name: BookName = { title: '', author: '' };
  yield* stepThrough(withPlainLineEnds(text).split(TEXT_SEPARATOR), (entry, index) => {
    if (!entry.trim()) return;
    const details = TEXT_DETAILS.exec(entry);
    if (!details) return file.skip(index + 1, 'unreadable');
    const above = `${index === 0 ? '\n' : ''}\n${entry.slice(0, details.index)}`;
    const bookStart = above.lastIndexOf('\n\n');
    if (bookStart >= 0) name.title = above.slice(bookStart).trim().split('\n')[0] || name.title;
    file.add(index + 1, name, {
      ...splitAtRule(entry.slice(details.index + details[0].length)),
      page: /(?:^|[\s:：])(\d+)/.exec(details[1] ?? '')?.[1],
      date: details[2],
    });
  });
  return file;
}

const MARKDOWN_BOOK = /^# (.*)\n+##### (.*)$/m;
/** With the chapter's heading, if one starts here. */
const MARKDOWN_ENTRY = /^(?:## .*\n+)?### Page:? ([^@\n]*)@(.*)$/im;
const BACKLINK = /\n\[[^\]\n]*\]\(<file:.*>\)\s*$/;
/** What each style of marking may be wrapped in. */
const EMPHASES = ['**_ _**', '** **', '* *', '== ==', '++ ++', '~~ ~~', '<u> </u>'].map(
  (pair) => pair.split(' ') as [string, string],
);

export const isKoreaderMarkdown = (text: string): boolean =>
  /^\s*# /.test(text) && MARKDOWN_BOOK.test(topOf(text)) && MARKDOWN_ENTRY.test(topOf(text));

function withoutEmphasis(text: string): string {
  const marks = EMPHASES.find(([open, close]) => text.startsWith(open) && text.endsWith(close));
  return marks ? text.slice(marks[0].length, -marks[1].length) : text;
}

/** For each match of a heading with two groups: those groups, and the text up to the next one. */
function sectionsOf(text: string, heading: RegExp): [string, string, string][] {
  return chunk(text.split(heading).slice(1), 3) as [string, string, string][];
}

export function* readKoreaderMarkdown(text: string): Steps<HighlightFile> {
  const file = new HighlightFile('KOReader');
  let row = 0;
  for (const [title, author, entries] of sectionsOf(withPlainLineEnds(text), MARKDOWN_BOOK)) {
    yield* stepThrough(sectionsOf(entries, MARKDOWN_ENTRY), ([page, date, body]) => {
      const { passage, note } = splitAtRule(body.replace(BACKLINK, ''));
      file.add(++row, { title, author }, { passage: withoutEmphasis(passage), note, page, date });
    });
    yield;
  }
  return file;
}

// The page has no classes, so its parts are known by their order and styles.
const HTML_BOOK = /<h2[^<>]*>([^<]*)<\/h2>\s*<h5[^<>]*>([^<]*)<\/h5>/i;
const HTML_ENTRY =
  /<span>([^<]*)<\/span>\s*<span style="float:right">(?:<b>.{0,500}?<\/b>:)?([^<]*)<\/span>/i;
const HTML_PASSAGE = /font-size:12pt">\s*<span>([^<]*)/i;
const HTML_NOTE = /<span style="color:#888888">([^<]*)/i;

export const isKoreaderHtml = (text: string): boolean =>
  /^\s*</.test(text) && HTML_BOOK.test(topOf(text)) && HTML_ENTRY.test(topOf(text));

export function* readKoreaderHtml(text: string): Steps<HighlightFile> {
  if (!/<\/html>/i.test(text.slice(-1000))) throw new FileError('file_cut_short');
  const file = new HighlightFile('KOReader');
  const html = withPlainLineEnds(text).replace(/<br ?\/?>/gi, '\n');
  let row = 0;
  for (const [title, author, entries] of sectionsOf(html, HTML_BOOK)) {
    const name = { title: decode(title), author: decode(author) };
    yield* stepThrough(sectionsOf(entries, HTML_ENTRY), ([date, page, body]) => {
      const [passage, note] = [HTML_PASSAGE, HTML_NOTE].map((part) => decode(part.exec(body)?.[1]));
      file.add(++row, name, { passage, note, page: page.replace(/page/i, ''), date });
    });
    yield;
  }
  return file;
}
