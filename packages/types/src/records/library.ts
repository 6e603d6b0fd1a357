import * as z from 'zod';
import { currency, id, instant, label, page, partialDate, price, text } from '../fields';
import { IN_ROOM, OF_BOOK, recordKind } from './kind';

export const BOOK_STATUSES = ['want', 'reading', 'finished', 'paused'] as const;
export type BookStatus = (typeof BOOK_STATUSES)[number];

const BOOK_FORMATS = ['print', 'ebook', 'audiobook'] as const;
const OWNERSHIPS = ['owned', 'borrowed', 'givenAway', 'sold', 'lost', 'neverOwned'] as const;
const BINDINGS = ['paperback', 'hardcover', 'leather', 'spiral', 'other'] as const;
const CONDITIONS = ['new', 'likeNew', 'veryGood', 'good', 'fair', 'poor'] as const;

export const MAX_SERIES_PER_BOOK = 10;

const seriesEntry = z.object({
  name: label(200),
  /** "3", "2.5" or "1–3". */
  number: z
    .string()
    .regex(/^\d{1,5}(\.\d{1,2})?([-–]\d{1,5}(\.\d{1,2})?)?$/)
    .nullable(),
});
export type SeriesEntry = z.infer<typeof seriesEntry>;

/** It leaves with the household, unless the reader's books stand in it. */
const fromHousemate = z.boolean();

export const room = recordKind(
  { name: label(80), order: z.int(), fromHousemate },
  { defaults: { order: 0 }, sparseDefaults: { fromHousemate: false } },
);

export const BOOKCASE_KINDS = ['shelves', 'pile', 'box'] as const;
export type BookcaseKind = (typeof BOOKCASE_KINDS)[number];

export const SHELF_SORTS = ['author', 'title', 'series', 'publisher', 'topic', 'color'] as const;
export type ShelfSort = (typeof SHELF_SORTS)[number];

/** Whatever holds books in a room. A pile or a box has one shelf, which the reader never sees. */
export const bookcase = recordKind(
  {
    roomId: id,
    name: label(80),
    order: z.int(),
    kind: z.enum(BOOKCASE_KINDS),
    /** The order that its reader keeps it in. */
    sortedBy: z.enum(SHELF_SORTS).nullable(),
    fromHousemate,
  },
  {
    defaults: { order: 0 },
    sparseDefaults: { kind: 'shelves', sortedBy: null, fromHousemate: false },
    references: [IN_ROOM],
  },
);

/** One row of books. A shelf with an empty label is called by its position: "Raf 2". */
export const shelf = recordKind(
  {
    bookcaseId: id,
    label: text(80).trim(),
    order: z.int(),
    /** Makes it the back row of that shelf, for as long as both are in one bookcase. */
    behindId: id.nullable(),
    /** When its record was last compared with the books that stand on it. */
    checkedAt: instant.nullable(),
  },
  {
    defaults: { label: '', order: 0 },
    sparseDefaults: { behindId: null, checkedAt: null },
    references: [
      { entity: 'bookcase', field: 'bookcaseId', onDelete: 'cascade', refuseIfDeleted: true },
    ],
  },
);

/** Where a book stood before it was packed. It holds no reference, so it outlives that furniture. */
const packedFrom = z.object({
  /** Shared by the books that were packed in one go, which `position` puts in order. */
  packingId: id,
  position: z.int(),
  bookcaseId: id,
  bookcaseName: label(80),
  shelfId: id,
  shelfNumber: z.int().min(1),
  isBackRow: z.boolean(),
});
export type PackedFrom = z.infer<typeof packedFrom>;

const color = z.string().regex(/^#[0-9a-f]{6}$/);

/** The proportions of a spine that was cut from a photo. */
const spineShape = z.object({
  /** Its thickness over its height. */
  aspect: z.number().min(0).max(1),
  /** Its height over that of the tallest book in the photo. */
  height: z.number().min(0).max(1),
});
export type SpineShape = z.infer<typeof spineShape>;

export const book = recordKind(
  {
    title: label(500),
    authors: z.array(label(200)).max(50),
    translators: z.array(label(200)).max(50),
    isbn: label(32).nullable(),
    publisher: label(200).nullable(),
    year: z.int().min(-3000).max(9999).nullable(),
    language: z
      .string()
      .regex(/^[a-z]{2}$/)
      .nullable(),
    pageCount: page.min(1).nullable(),
    coverUrl: label(2000).nullable(),
    coverColor: color.nullable(),
    topics: z.array(label(60)).max(30),
    tags: z.array(label(100)).max(100),
    shelfId: id.nullable(),
    shelfOrder: z.int(),
    packedFrom: packedFrom.nullable(),
    status: z.enum(BOOK_STATUSES),
    currentPage: page,
    addedAt: instant,
    /** Fingerprint of the row that the book was imported from. */
    sourceKey: label(100).nullable(),
    series: z.array(seriesEntry).max(MAX_SERIES_PER_BOOK),
    originalTitle: label(500).nullable(),
    edition: label(100).nullable(),
    /** `year` as the book prints it, where that is more than a number: "1317 H.". */
    printedYear: label(40).nullable(),
    /** Likewise for `pageCount`: "xvi+1574". */
    pagination: label(40).nullable(),
    format: z.enum(BOOK_FORMATS),
    ownership: z.enum(OWNERSHIPS),
    binding: z.enum(BINDINGS).nullable(),
    condition: z.enum(CONDITIONS).nullable(),
    signed: z.boolean(),
    /** For looking things up in, not for reading through. */
    reference: z.boolean(),
    acquiredOn: partialDate.nullable(),
    acquiredFrom: label(200).nullable(),
    /** When the reader parted with it or gave it back, and to whom. */
    partedOn: partialDate.nullable(),
    partedTo: label(200).nullable(),
    /** The book that took this one's place. It counts only if set by the change that trashed it. */
    mergedInto: id.nullable(),
    price: price.nullable(),
    currency: currency.nullable(),
    copyNote: label(2000).nullable(),
    /** The housemate who owns it. Null for the reader's own. */
    ownerId: id.nullable(),
    /** Its owner's word on a housemate's like entry: that is this very copy, or another. */
    twinClaim: z.object({ bookId: id, isSameCopy: z.boolean() }).nullable(),
    /** Hides it from housemates. */
    onlyMe: z.boolean(),
    /** Lets housemates see when this reader is reading it. */
    showsReading: z.boolean(),
    /** The housemates who show that they are reading it. */
    readBy: z.array(id).max(10),
    /** When a housemate's book went out of sight and left this one, to hold the reader's work. */
    keptAt: instant.nullable(),
    /** The reader had this book too before joining. JSON of their values where those differed. */
    ownDetails: text(100_000).nullable(),
    /** Set as soon as a spine is kept. Its picture and colour follow the upload, as a cover's do. */
    spineShape: spineShape.nullable(),
    spineUrl: label(2000).nullable(),
    spineColor: color.nullable(),
    /** The reader prefers the drawn spine to the photographed one. */
    spineDrawn: z.boolean(),
  },
  {
    defaults: {
      authors: [],
      translators: [],
      isbn: null,
      publisher: null,
      year: null,
      language: null,
      pageCount: null,
      coverUrl: null,
      coverColor: null,
      topics: [],
      tags: [],
      shelfId: null,
      shelfOrder: 0,
      status: 'want',
      currentPage: 0,
      sourceKey: null,
    },
    sparseDefaults: {
      packedFrom: null,
      series: [],
      originalTitle: null,
      edition: null,
      printedYear: null,
      pagination: null,
      format: 'print',
      ownership: 'owned',
      binding: null,
      condition: null,
      signed: false,
      reference: false,
      acquiredOn: null,
      acquiredFrom: null,
      partedOn: null,
      partedTo: null,
      mergedInto: null,
      price: null,
      currency: null,
      copyNote: null,
      ownerId: null,
      twinClaim: null,
      onlyMe: false,
      showsReading: false,
      readBy: [],
      keptAt: null,
      ownDetails: null,
      spineShape: null,
      spineUrl: null,
      spineColor: null,
      spineDrawn: false,
    },
    references: [{ entity: 'shelf', field: 'shelfId', onDelete: 'detach', reportIfDetached: true }],
  },
);

/** A further picture of a copy, such as its inscription. It is sent and stored as a cover is. */
export const bookPhoto = recordKind(
  { bookId: id, coverUrl: label(2000).nullable(), createdAt: instant },
  { defaults: { coverUrl: null }, references: [OF_BOOK] },
);
