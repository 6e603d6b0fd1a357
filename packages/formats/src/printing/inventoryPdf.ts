import type { BookFieldName } from '@rafta/logic/books';
import type {
  Inventory,
  InventoryEntry,
  InventorySection,
  Spending,
} from '@rafta/logic/collection';
import { DEFAULT_CURRENCY, type Money } from '@rafta/logic/money';
import type { ShelfLocation } from '@rafta/logic/shelving';
import type { Book } from '@rafta/types';
import { compact } from 'es-toolkit';
import { stage, type OnStep } from '../files';
import { createPrintout, type PrintOptions } from './printout';
import { TABLE_WIDTH, TablePages, type FooterWords, type TableRow } from './TablePages';
import type { TextStyle } from './Typesetter';

export interface InventoryWords extends FooterWords {
  date: string;
  /** Under the summary: what the figures mean, and what they leave out. */
  note: string;
  labels: Record<
    'room' | 'books' | 'unpriced' | 'paid' | 'total' | 'copy' | 'signed' | 'unplaced' | 'digital',
    string
  >;
  number: (value: number) => string;
  money: (money: Money) => string;
  place: (location: ShelfLocation) => string;
  /** Empty for a field that holds only its default. */
  detail: (book: Book, name: BookFieldName) => string;
  translatedBy: (names: string) => string;
  lentTo: (name: string) => string;
  /** Says whose a housemate's book is. */
  ownedBy?: (ownerId: string) => string;
  /** Such as "Salon: 40 books, 3 without a price". */
  sectionTotal: (name: string, spending: Spending) => string;
}

const TITLE: TextStyle = { weight: 'strong', size: 24 };
const HEADING: TextStyle = { weight: 'strong', size: 15 };
const STRONG: TextStyle = { weight: 'strong', size: 9 };
const PLAIN: TextStyle = { weight: 'regular', size: 9 };
const SMALL: TextStyle = { weight: 'regular', size: 7.5, grey: 0.35 };
const LIGHT_RULE = { rule: 0.85 };
const DARK_RULE = { rule: 0.3 };

const WHOLE = { left: 0, width: TABLE_WIDTH };
const POSITION = { left: 0, width: 30 };
const BOOK = { left: 30, width: 250 };
const COPY = { left: 290, width: 130 };
const PRICE = { left: 420, width: TABLE_WIDTH - 420, alignsRight: true };
const NAME = { left: 0, width: 250 };
const COUNT = { left: 250, width: 55, alignsRight: true };
const UNPRICED = { left: 305, width: 85, alignsRight: true };
const SUM = { left: 390, width: TABLE_WIDTH - 390, alignsRight: true };
const BEFORE_SUM = { left: 0, width: SUM.left };

/** How many of the file's objects are written between two frames. */
const OBJECTS_PER_TICK = 20;

const joined = (parts: (string | false | undefined)[]): string => compact(parts).join(' · ');

const nameOf = ({ room }: InventorySection, { labels }: InventoryWords): string =>
  typeof room === 'string' ? labels[room] : room.name;

/** One line a currency. */
const sums = (
  { totals }: Spending,
  words: InventoryWords,
  style: TextStyle,
): [string, TextStyle][] =>
  totals.length > 0 ? totals.map((total) => [words.money(total), style]) : [['–', style]];

function addSummary(pages: TablePages, inventory: Inventory, words: InventoryWords): void {
  const { labels } = words;
  const figures = (name: string, spending: Spending, style: TextStyle): TableRow =>
    pages.row(
      [
        [NAME, [name, style]],
        [COUNT, [words.number(spending.books), style]],
        [UNPRICED, [words.number(spending.unpriced), style]],
        [SUM, ...sums(spending, words, style)],
      ],
      style === STRONG ? DARK_RULE : LIGHT_RULE,
    );
  const captions = pages.row(
    [
      [NAME, [labels.room, SMALL]],
      [COUNT, [labels.books, SMALL]],
      [UNPRICED, [labels.unpriced, SMALL]],
      [SUM, [labels.paid, SMALL]],
    ],
    { ...DARK_RULE, spaceAbove: 12 },
  );
  pages.add(captions);
  pages.header = [captions];
  for (const section of inventory.sections) {
    pages.add(figures(nameOf(section, words), section.spending, PLAIN));
  }
  pages.add(
    figures(labels.total, inventory.spending, STRONG),
    pages.row([[WHOLE, [words.note, SMALL]]]),
  );
}

function entryRow(pages: TablePages, entry: InventoryEntry, words: InventoryWords): TableRow {
  const { book, position, lentTo } = entry;
  const { price, currency } = book;
  const detail = (name: BookFieldName): string => words.detail(book, name);
  const edition = joined([
    detail('authors'),
    book.translators.length > 0 && words.translatedBy(detail('translators')),
    detail('series'),
    detail('publisher'),
    detail('year'),
    detail('edition'),
    detail('isbn'),
  ]);
  const copy = joined([
    detail('format'),
    detail('binding'),
    detail('condition'),
    book.signed && words.labels.signed,
    detail('acquiredOn'),
    detail('acquiredFrom'),
    book.ownerId !== null && words.ownedBy?.(book.ownerId),
    lentTo && words.lentTo(lentTo),
  ]);
  return pages.row(
    [
      [POSITION, [String(position), SMALL]],
      [BOOK, [book.title, PLAIN], [edition, SMALL]],
      [COPY, [copy, SMALL], [detail('copyNote'), SMALL]],
      [
        PRICE,
        [
          price === null ? '' : words.money({ price, currency: currency ?? DEFAULT_CURRENCY }),
          PLAIN,
        ],
      ],
    ],
    LIGHT_RULE,
  );
}

async function addSection(
  pages: TablePages,
  section: InventorySection,
  words: InventoryWords,
  onEntry: () => Promise<void>,
): Promise<void> {
  const { labels } = words;
  const name = nameOf(section, words);
  const total = pages.row([
    [BEFORE_SUM, [words.sectionTotal(name, section.spending), STRONG]],
    [SUM, ...sums(section.spending, words, STRONG)],
  ]);
  const lastEntry = section.places.at(-1)?.entries.at(-1);
  // Headings wait for the first book under them, so that none is left at the foot of a page.
  const headings = [pages.row([[WHOLE, [name, HEADING]]], { spaceAbove: 18 })];
  for (const { location, entries } of section.places) {
    const caption = pages.row(
      [
        [
          { left: 0, width: BOOK.left + BOOK.width },
          [location ? words.place(location) : name, STRONG],
        ],
        [COPY, [labels.copy, STRONG]],
        [PRICE, [labels.paid, STRONG]],
      ],
      { ...DARK_RULE, spaceAbove: 7 },
    );
    headings.push(caption);
    pages.header = [];
    for (const entry of entries) {
      const rows = [...headings.splice(0), entryRow(pages, entry, words)];
      pages.add(...rows, ...(entry === lastEntry ? [total] : []));
      pages.header = [caption];
      await onEntry();
    }
  }
}

/** A summary of the rooms, and then each room's books by place, with totals by currency. */
export async function inventoryPdf(
  inventory: Inventory,
  words: InventoryWords,
  options: PrintOptions,
  onStep?: OnStep,
): Promise<Uint8Array> {
  const printout = await createPrintout(options);
  await onStep?.(0);
  const pages = new TablePages(printout);
  pages.add(pages.row([[WHOLE, [options.title, TITLE], [words.date, PLAIN]]]));
  addSummary(pages, inventory, words);
  const onListing = stage(onStep, 0, 0.9);
  let listed = 0;
  for (const section of inventory.sections) {
    await addSection(pages, section, words, () => onListing(++listed / inventory.spending.books));
  }
  await pages.finish(words, stage(onStep, 0.9, 0.98));
  return printout.document.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}
