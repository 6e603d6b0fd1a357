import { libraryOf } from '@rafta/logic/sync';
import { groupBy } from 'es-toolkit';
import { encode } from 'html-entities';
import Papa from 'papaparse';
import { atOnce } from '../src/files';
import {
  booksToSave,
  highlightEdits,
  newImportRun,
  openFile,
  previewHighlights,
} from '../src/importing';
import { saveRun } from './support';

export const clipping = (name, details, text = '') =>
  `\ufeff${name}\r\n- ${details}\r\n\r\n${text}\r\n==========\r\n`;

const byBook = (marks) => Object.values(groupBy(marks, ({ title }) => title));
const html = (text) => encode(text).replaceAll('\n', '<br/>');

/** Each app's file of the same marks. `cased` is applied to the words that the app writes itself. */
export const WRITERS = {
  kindle: (marks, cased = String) =>
    marks
      .flatMap(({ title, author, page, text, note }) =>
        Object.entries({ Highlight: text, ...(note && { Note: note }) }).map(([kind, body]) =>
          clipping(
            `${title} (${author})`,
            cased(
              `Your ${kind} on page ${page} | Location ${page * 15}-${page * 15 + 2} | Added on Tuesday, March 5, 2024 9:15:00 PM`,
            ),
            body,
          ),
        ),
      )
      .join('')
      .replaceAll('\r', ''),
  koreaderClippings: (marks, cased = String) =>
    WRITERS.kindle(marks, cased).replace(/\ufeff|\| L\S+ [\d-]+ /g, ''),
  koreaderJson: (marks) =>
    JSON.stringify(
      {
        version: 'json/1.0.0',
        documents: byBook(marks).map((entries) => ({
          title: entries[0].title,
          author: entries[0].author,
          entries: entries.map(({ page, text, note }) => ({
            sort: 'highlight',
            time: 1709662500,
            page,
            text,
            note,
          })),
        })),
      },
      null,
      4,
    ),
  koreaderText: (marks, cased = String) =>
    byBook(marks)
      .map((entries) => {
        const written = entries.map(
          ({ page, text, note }) =>
            `\u3000Bölüm\n\u3000\n\u3000\u3000${cased(`-- Page: ${page}, added on Tue Mar  5 21:15:00 2024`)}\n${text}${note ? `\n---\n${note}` : ''}\n-=-=-=-=-=-\n`,
        );
        return `\u3000${entries[0].title}\n\u3000\n${written.join('')}\n`;
      })
      .join(''),
  koreaderMarkdown: (marks, cased = String) =>
    byBook(marks)
      .flatMap((entries) => [
        `# ${entries[0].title}\n##### ${entries[0].author}\n`,
        ...entries.map(
          ({ page, text, note }) =>
            `## Bölüm\n${cased(`### Page ${page} @ 05 March 2024 09:15:00 PM`)}\n*${text}*${note ? `\n\n---\n${note}` : ''}\n\n[View in book](<file:///a.epub?pos=1>)`,
        ),
      ])
      .join('\n'),
  koreaderHtml(marks) {
    const books = byBook(marks).flatMap((entries) => [
      `<h2 style="font-size:18pt">${html(entries[0].title)}</h2>\n<h5>${html(entries[0].author)}</h5>`,
      ...entries.map(
        ({
          page,
          text,
          note,
        }) => `<div><span>03/05/24</span><span style="float:right"><b>Bölüm 2</b>:  ${page}</span></div>
          <div style="font-size:12pt">\n<span>${html(text)}</span></div>${note ? `<div><span style="color:#888888">${html(note)}</span></div>` : ''}`,
      ),
    ]);
    return `\n<!DOCTYPE html>\n<html><body>${books.join('\n')}</body></html>`;
  },
  readwise: (marks, cased = String, delimiter = ',') =>
    Papa.unparse(
      [
        cased(
          'Highlight,Book Title,Book Author,Amazon Book ID,Note,Color,Tags,Location Type,Location,Highlighted at,Document tags',
        ).split(','),
        ...marks.map(({ text, title, author, note, tags, unit = 'page', page }) => [
          text,
          title,
          author,
          '',
          note,
          'yellow',
          tags,
          cased(unit),
          page,
          '2024-03-05 18:15:00.25+00:00',
          '',
        ]),
      ],
      { delimiter, newline: '\n' },
    ),
};

export async function previewOf(library, text, encoding) {
  const { highlights: file } = await openFile(Buffer.from(text), encoding);
  return { file, books: atOnce(previewHighlights(library, file)) };
}

export async function importHighlights(library, text, correct = (books) => books) {
  const books = correct((await previewOf(library, text)).books);
  const run = newImportRun(new Date('2026-01-08'));
  const leftOut = books.filter(({ isChosen }) => !isChosen);
  return saveRun(
    library,
    run,
    [...highlightEdits(library, booksToSave(books), run, leftOut)].flat(),
  );
}

export async function libraryFrom(...files) {
  const library = libraryOf();
  for (const file of files) await importHighlights(library, file);
  return library;
}

/** Every quote and note, as "title|kind|page|text". */
export const writingOf = (library) =>
  ['quote', 'note']
    .flatMap((kind) =>
      library
        .rows(kind)
        .map(({ bookId, page, text }) =>
          [library.row('book', bookId).title, kind, page, text].join('|'),
        ),
    )
    .sort();
